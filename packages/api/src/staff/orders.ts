import { ORDER_PROGRESS, orderDetail, orderLine, orderShape } from '../app/orders.ts';
import { defineEndpoints } from '../endpoint.ts';
import {
  anyInteger,
  anyText,
  array,
  date,
  type Infer,
  id,
  listOf,
  nothing,
  object,
  oneOf,
  optional,
  pageQuery,
  queryFlag,
} from '../schema.ts';

const placedOrderShape = {
  ...orderShape,
  pickup_date: date,
  client_name: anyText,
  client_phone: anyText,
};

export const placedOrder = object(placedOrderShape);
export type PlacedOrder = Infer<typeof placedOrder>;

export const placedOrderDetail = object({ ...placedOrderShape, lines: array(orderLine) });
export type PlacedOrderDetail = Infer<typeof placedOrderDetail>;

const progressChange = object({
  order_ids: array(id, (list) => list.min(1).max(5000).unique()),
  progress: oneOf(ORDER_PROGRESS),
});
export type ProgressChange = Infer<typeof progressChange>;

export const staffOrderEndpoints = defineEndpoints({
  listPlacedOrders: {
    method: 'GET',
    path: '/staff/orders',
    access: 'staff',
    summary: 'Every client’s orders from today on, soonest first; or the past ones, latest first',
    query: object({ ...pageQuery, past: optional(queryFlag) }),
    answer: listOf(placedOrder),
  },
  getPlacedOrder: {
    method: 'GET',
    path: '/staff/orders/:id',
    access: 'staff',
    summary: 'Any client’s placed order, with its lines',
    answer: placedOrderDetail,
  },
  setOrderProgress: {
    method: 'POST',
    path: '/staff/orders/progress',
    access: 'staff',
    summary: 'Mark orders new, packed, ready or collected; becoming ready tells the client',
    body: progressChange,
    answer: object({ orders: anyInteger, clients_told: anyInteger }),
  },
  voidOrder: {
    method: 'POST',
    path: '/staff/orders/:id/void',
    access: 'staff',
    summary: 'Void a placed order and return its stock, once',
    body: nothing,
    answer: orderDetail,
  },
});
