import { defineEndpoints } from '../endpoint.ts';
import { note, pricesByProduct, productLines, quantity } from '../fields.ts';
import {
  anyInteger,
  anyText,
  array,
  date,
  type Infer,
  id,
  instant,
  nothing,
  nullable,
  object,
  oneOf,
  optional,
  pageQuery,
  typed,
  wallTime,
} from '../schema.ts';
import { substituteShape } from './substitutes.ts';

export const ORDER_PROGRESS = ['new', 'packed', 'ready', 'collected'] as const;
export type OrderProgress = (typeof ORDER_PROGRESS)[number];

export const orderShape = {
  id,
  client_id: id,
  status: oneOf(['saved', 'placed']),
  progress: oneOf(ORDER_PROGRESS),
  voided_at: nullable(instant),
  pickup_point_id: nullable(id),
  pickup_point_name: nullable(anyText),
  pickup_date: nullable(date),
  total_cents: anyInteger,
  line_count: anyInteger,
  created_at: instant,
  placed_at: nullable(instant),
  /** When it was placed, or saved while it is not. */
  dated_local: wallTime,
  duplicated_from: nullable(id),
};
const order = object(orderShape);
export type Order = Infer<typeof order>;

export const orderLine = object({
  product_id: id,
  name: anyText,
  unit: anyText,
  qty: anyInteger,
  /** Differs from `qty` only after a shortage. */
  supplied_qty: anyInteger,
  unit_price_cents: anyInteger,
  note: nullable(anyText),
  ...substituteShape,
});
export type OrderLine = Infer<typeof orderLine>;

export const orderDetail = object({ ...orderShape, lines: array(orderLine) });
export type OrderDetail = Infer<typeof orderDetail>;

const wantedLine = object({ product_id: id, qty: quantity, note: optional(note) });
export type WantedLine = Infer<typeof wantedLine>;

/** Lines with a quantity of 0 are dropped, and at least one must remain. */
export const wantedLines = typed<WantedLine[]>(
  productLines(wantedLine).custom((lines: WantedLine[], helpers) => {
    const wanted = lines.filter((line) => line.qty > 0);
    return wanted.length > 0
      ? wanted
      : helpers.message({ custom: 'An order needs at least one product' });
  }),
);

export const placing = object(
  {
    order_id: optional(id),
    edited_lines: optional(wantedLines),
    lines: optional(wantedLines),
    pickup_point_id: optional(nullable(id)),
    pickup_date: optional(date),
    expected_prices: optional(pricesByProduct),
  },
  (schema) =>
    schema
      .xor('order_id', 'lines')
      .with('edited_lines', 'order_id')
      .description('Either order_id, with edited_lines if it was changed, or lines'),
);
export type Placing = Infer<typeof placing>;

export const placed = object({
  order_id: id,
  removed: array(id),
  /** The lines that were clamped, each with the quantity that was placed. */
  reduced: array(object({ product_id: id, qty: quantity })),
  pickup_date: date,
  total_cents: anyInteger,
});
export type Placed = Infer<typeof placed>;

const savedOrder = object({ order_id: id });

export const orderEndpoints = defineEndpoints({
  listOrders: {
    method: 'GET',
    path: '/orders',
    access: 'trade',
    summary: 'The caller’s saved and placed orders, newest first',
    query: object(pageQuery),
    answer: object({
      items: array(order),
      next_cursor: nullable(anyText),
      /** On whichever page it is. */ saved_order_id: nullable(id),
    }),
  },
  getOrder: {
    method: 'GET',
    path: '/orders/:id',
    access: 'trade',
    summary: 'One order with its lines',
    answer: orderDetail,
  },
  saveOrder: {
    method: 'POST',
    path: '/orders/save',
    access: 'trade',
    summary: 'Replace the saved order, under a new id; nothing is reserved',
    body: object({ lines: wantedLines }),
    answer: savedOrder,
  },
  placeOrder: {
    method: 'POST',
    path: '/orders/place',
    access: 'trade',
    summary: 'Place lines, all or nothing, or the saved order as far as stock goes',
    body: placing,
    answer: placed,
  },
  duplicateOrder: {
    method: 'POST',
    path: '/orders/:id/duplicate',
    access: 'trade',
    summary: 'Replace the saved order with a copy of a placed one',
    body: nothing,
    answer: savedOrder,
  },
});
