import { orderDetail } from '../app/orders.ts';
import { defineEndpoints } from '../endpoint.ts';
import { nothing } from '../schema.ts';

export const staffOrderEndpoints = defineEndpoints({
  voidOrder: {
    method: 'POST',
    path: '/staff/orders/:id/void',
    access: 'staff',
    summary: 'Void a placed order and return its stock, once',
    body: nothing,
    answer: orderDetail,
  },
});
