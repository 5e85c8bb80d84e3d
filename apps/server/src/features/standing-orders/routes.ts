import type { Routes } from '../../http/handler.ts';
import { listStandingOrders } from './read-standing.ts';
import { createStandingOrder, endStandingOrder, updateStandingOrder } from './save-standing.ts';

export const standingOrderRoutes = {
  listStandingOrders: async (context, { profile }) => ({
    items: await listStandingOrders(context, profile),
    next_cursor: null,
  }),
  createStandingOrder: (context, { profile, body }) => createStandingOrder(context, profile, body),
  updateStandingOrder: (context, { profile, params, body }) =>
    updateStandingOrder(context, profile, params.id, body),
  endStandingOrder: (context, { profile, params }) => endStandingOrder(context, profile, params.id),
} satisfies Routes;
