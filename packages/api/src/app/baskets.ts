import { BASKET_STATUSES } from '@food-basket/rules';
import { defineEndpoints } from '../endpoint.ts';
import { allergens, picture, pricesByProduct, productLines, quantity } from '../fields.ts';
import {
  anyInteger,
  anyText,
  array,
  date,
  flag,
  type Infer,
  id,
  instant,
  listOf,
  nothing,
  nullable,
  object,
  oneOf,
  optional,
  pageQuery,
  wallTime,
} from '../schema.ts';
import { pickupPoint } from './calendar.ts';
import { substituteShape } from './substitutes.ts';

export const CANCEL_CAUSES = ['member', 'staff', 'closure', 'away'] as const;
export type CancelCause = (typeof CANCEL_CAUSES)[number];

export const basketShape = {
  id,
  member_id: id,
  delivery_date: date,
  /** `delivered` from the cutoff on; until its day is over, such a basket is being prepared. */
  status: oneOf(BASKET_STATUSES),
  cancel_cause: nullable(oneOf(CANCEL_CAUSES)),
  is_free: flag,
  pickup_point_id: nullable(id),
  pickup_point_name: nullable(anyText),
  edit_cutoff: instant,
  edit_cutoff_local: wallTime,
  /** Set while the basket is cancellable. */
  cancellable_until_local: nullable(wallTime),
  /** What it costs when it is not free. */
  full_price_cents: anyInteger,
  price_cents: anyInteger,
  extras_cents: anyInteger,
  /** For missing default units, up to `price_cents`. */
  credit_cents: anyInteger,
  total_cents: anyInteger,
};
const basket = object(basketShape);
export type Basket = Infer<typeof basket>;

const basketLine = object({
  product_id: id,
  name: anyText,
  unit: anyText,
  category_id: id,
  picture,
  allergens,
  default_qty: quantity,
  added_qty: quantity,
  /** Fixed while the line has extras; otherwise the product's price today. */
  unit_price_cents: anyInteger,
  /** These two are present after a shortage. */
  missing_default_qty: optional(quantity),
  missing_added_qty: optional(quantity),
  ...substituteShape,
});
export type BasketLine = Infer<typeof basketLine>;

export const basketDetail = object({ ...basketShape, lines: array(basketLine) });
export type BasketDetail = Infer<typeof basketDetail>;

export const basketExtras = object({
  lines: productLines(
    object({
      product_id: id,
      added_qty: quantity,
      /** True repeats these extras in every later basket, false stops that, and left out changes nothing. */
      repeat: optional(flag),
    }),
  ),
  expected_prices: optional(pricesByProduct),
});
export type BasketExtras = Infer<typeof basketExtras>;

export const basketEndpoints = defineEndpoints({
  listBaskets: {
    method: 'GET',
    path: '/baskets',
    access: 'member',
    summary: 'The caller’s baskets from today on, by delivery date',
    query: object(pageQuery),
    answer: listOf(basket),
  },
  getBasket: {
    method: 'GET',
    path: '/baskets/:id',
    access: 'member',
    summary: 'One basket with its lines',
    answer: basketDetail,
  },
  saveBasket: {
    method: 'POST',
    path: '/baskets/:id/save',
    access: 'member',
    summary: 'Set the extras of the editable basket; lines left out stay as they are',
    body: basketExtras,
    answer: basketDetail,
  },
  listBasketPickupPoints: {
    method: 'GET',
    path: '/baskets/:id/pickup-points',
    access: 'member',
    summary: 'The pickup points that are open on a basket’s day',
    query: object(pageQuery),
    answer: listOf(pickupPoint),
  },
  moveBasket: {
    method: 'POST',
    path: '/baskets/:id/move',
    access: 'member',
    summary: 'Pick one basket up somewhere else, until its cutoff',
    body: object({ pickup_point_id: id }),
    answer: basketDetail,
  },
  cancelBasket: {
    method: 'POST',
    path: '/baskets/:id/cancel',
    access: 'member',
    summary: 'Cancel a cancellable basket',
    body: nothing,
    answer: basketDetail,
  },
});
