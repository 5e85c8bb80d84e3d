import { defineEndpoints } from '../endpoint.ts';
import { pricesByProduct, quantity, weekdays } from '../fields.ts';
import {
  anyInteger,
  anyText,
  array,
  date,
  flag,
  type Infer,
  id,
  listOf,
  nothing,
  nullable,
  object,
  pageQuery,
  partial,
  wallTime,
} from '../schema.ts';
import { wantedLines } from './orders.ts';

export const MAX_STANDING_ORDERS = 20;

/** A product that the client orders often, with the quantity and note of the last time. */
const usual = object({ product_id: id, qty: quantity, note: nullable(anyText) });
export type Usual = Infer<typeof usual>;

const standingOrder = object({
  id,
  weekdays,
  paused: flag,
  /** At today's prices. */
  lines: array(
    object({
      product_id: id,
      name: anyText,
      unit: anyText,
      qty: quantity,
      unit_price_cents: anyInteger,
      note: nullable(anyText),
    }),
  ),
  /** Null while it is paused, or the client's pickup point is shut on its weekdays. */
  next: nullable(object({ pickup_date: date, placed_at_local: wallTime })),
});
export type StandingOrder = Infer<typeof standingOrder>;

const newStandingOrder = object({
  weekdays,
  lines: wantedLines,
  ...partial({
    /** It starts after this date, such as that of the order which it repeats. */
    after: date,
    expected_prices: pricesByProduct,
  }),
});
export type NewStandingOrder = Infer<typeof newStandingOrder>;

const standingChange = object(
  partial({ weekdays, lines: wantedLines, paused: flag, expected_prices: pricesByProduct }),
);
export type StandingChange = Infer<typeof standingChange>;

export const chefRoutineEndpoints = defineEndpoints({
  listUsuals: {
    method: 'GET',
    path: '/usuals',
    access: 'trade',
    summary: 'What the caller has ordered most of late, most often first',
    query: object(pageQuery),
    answer: listOf(usual),
  },
  listStandingOrders: {
    method: 'GET',
    path: '/standing-orders',
    access: 'trade',
    summary: 'The caller’s standing orders, oldest first',
    query: object(pageQuery),
    answer: listOf(standingOrder),
  },
  createStandingOrder: {
    method: 'POST',
    path: '/standing-orders',
    access: 'trade',
    summary: 'Have the server place these lines for pickup on these weekdays',
    body: newStandingOrder,
    answer: standingOrder,
  },
  updateStandingOrder: {
    method: 'PATCH',
    path: '/standing-orders/:id',
    access: 'trade',
    summary: 'Edit, pause or resume a standing order; what it has placed stays',
    body: standingChange,
    answer: standingOrder,
  },
  endStandingOrder: {
    method: 'DELETE',
    path: '/standing-orders/:id',
    access: 'trade',
    summary: 'End a standing order; what it has placed stays',
    answer: nothing,
  },
});
