import type { Routes } from '../../http/handler.ts';
import { placeOrder } from './place-order.ts';
import { getOrder, listOrders } from './read-orders.ts';
import { duplicateOrder, savedOrderId, saveOrder } from './saved-order.ts';
import { listUsuals } from './usuals.ts';
import { voidOrder } from './void-orders.ts';

export const orderRoutes = {
  listOrders: {
    direct: ({ profile, query, cached, read }) =>
      cached({ key: profile.id }, () =>
        read(async (context) => ({
          ...(await listOrders(context, profile.id, query.cursor)),
          saved_order_id: await savedOrderId(context, profile.id),
        })),
      ),
  },
  getOrder: (context, { profile, params }) => getOrder(context, params.id, profile.id),
  saveOrder: (context, { profile, body }) => saveOrder(context, profile, body.lines),
  placeOrder: (context, { profile, body }) => placeOrder(context, profile, body),
  duplicateOrder: (context, { profile, params }) => duplicateOrder(context, profile, params.id),
  listUsuals: async (context, { profile }) => ({
    items: await listUsuals(context, profile.id),
    next_cursor: null,
  }),
  voidOrder: (context, { params }) => voidOrder(context, params.id),
} satisfies Routes;
