import { defineEndpoints } from '../endpoint.ts';
import { quantity } from '../fields.ts';
import {
  anyInteger,
  anyText,
  array,
  date,
  flag,
  type Infer,
  id,
  listOf,
  nullable,
  object,
  oneOf,
  optional,
  pageQuery,
} from '../schema.ts';

const MAX_CUTS = 10_000;

/** One basket's or order's share of a product. */
const claim = object({
  kind: oneOf(['basket', 'order']),
  id,
  person_id: id,
  name: anyText,
  qty: anyInteger,
  missing_qty: anyInteger,
  substitute_id: nullable(id),
  note: nullable(anyText),
});
export type Claim = Infer<typeof claim>;

const cut = object({
  /** A basket's or an order's. */
  id,
  /** In all, so 0 takes an earlier shortage back. A basket's extras go before its default units. */
  missing_qty: quantity,
  without_substitute: optional(flag),
});
export type Cut = Infer<typeof cut>;

const shortage = object({
  date,
  product_id: id,
  /** Baskets and orders that are left out stay as they are. */
  /** None confirms that there is enough for everyone as things stand. */
  cuts: array(cut, (list) => list.max(MAX_CUTS)),
  /** One unit of it replaces each missing unit. */
  substitute_id: optional(nullable(id)),
  /** Also counts the product's remaining stock as 0. */
  stop_selling: optional(flag),
});
export type Shortage = Infer<typeof shortage>;

export const shortageEndpoints = defineEndpoints({
  listClaims: {
    method: 'GET',
    path: '/staff/shortages/claims',
    access: 'staff',
    summary: 'The baskets and orders of one date that hold a product, and what each is missing',
    query: object({ ...pageQuery, date, product_id: id }),
    answer: listOf(claim),
  },
  setShortage: {
    method: 'POST',
    path: '/staff/shortages',
    access: 'staff',
    summary:
      'Reduce or substitute a product that fell short, change the charges and tell those people',
    body: shortage,
    bodyLimit: 1024 * 1024,
    answer: object({ people_told: anyInteger }),
  },
});
