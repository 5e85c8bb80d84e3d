import { basketDetail, basketEndpoints, basketExtras } from '../app/baskets.ts';
import { chefRoutineEndpoints } from '../app/chef-routines.ts';
import { orderShape, placed, wantedLines } from '../app/orders.ts';
import { defineEndpoints } from '../endpoint.ts';
import { pricesByProduct } from '../fields.ts';
import { date, type Infer, id, listOf, nothing, object, pageQuery, partial } from '../schema.ts';

const phonedOrder = object({
  lines: wantedLines,
  ...partial({ pickup_point_id: id, pickup_date: date, expected_prices: pricesByProduct }),
});
export type PhonedOrder = Infer<typeof phonedOrder>;

/** What staff do for someone who phones. Each change sends that person a notice. */
export const actingForEndpoints = defineEndpoints({
  listBasketsFor: {
    method: 'GET',
    path: '/staff/people/:id/baskets',
    access: 'staff',
    summary: 'A member’s baskets from today on',
    query: object(pageQuery),
    answer: basketEndpoints.listBaskets.answer,
  },
  getBasketFor: {
    method: 'GET',
    path: '/staff/baskets/:id',
    access: 'staff',
    summary: 'Any member’s basket, with its lines',
    answer: basketDetail,
  },
  saveBasketFor: {
    method: 'POST',
    path: '/staff/baskets/:id/save',
    access: 'staff',
    summary: 'Set the extras of a member’s editable basket',
    body: basketExtras,
    answer: basketDetail,
  },
  cancelBasketFor: {
    method: 'POST',
    path: '/staff/baskets/:id/cancel',
    access: 'staff',
    summary: 'Cancel a basket whose day is not over, even the editable one or one past its cutoff',
    body: nothing,
    answer: basketDetail,
  },
  reinstateBasket: {
    method: 'POST',
    path: '/staff/baskets/:id/reinstate',
    access: 'staff',
    summary: 'Bring back a cancelled basket whose day is not over, without its extras',
    body: nothing,
    answer: basketDetail,
  },
  listOrdersFor: {
    method: 'GET',
    path: '/staff/people/:id/orders',
    access: 'staff',
    summary: 'A trade client’s orders, newest first',
    query: object(pageQuery),
    answer: listOf(object(orderShape)),
  },
  listStandingOrdersFor: {
    method: 'GET',
    path: '/staff/people/:id/standing-orders',
    access: 'staff',
    summary: 'A trade client’s standing orders',
    query: object(pageQuery),
    answer: chefRoutineEndpoints.listStandingOrders.answer,
  },
  placeOrderFor: {
    method: 'POST',
    path: '/staff/people/:id/orders',
    access: 'staff',
    summary: 'Place an order for a trade client, all or nothing; their saved order stays',
    body: phonedOrder,
    answer: placed,
  },
});
