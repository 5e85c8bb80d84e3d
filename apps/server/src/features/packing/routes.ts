import { addDays } from '@food-basket/rules';
import { wholeList } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';
import { settleDueBaskets } from '../baskets/settle.ts';
import { listClaims } from './claims.ts';
import { daysWithSales } from './day.ts';
import { getPackingList } from './packing-list.ts';
import { getPlacedOrder, listComingOrders, listPastOrders } from './placed-orders.ts';
import { setProgress } from './set-progress.ts';
import { setShortage } from './set-shortage.ts';

export const packingRoutes = {
  listPlacedOrders: async (context, { query }) =>
    query.past ? listPastOrders(context, query.cursor) : wholeList(await listComingOrders(context)),
  getPlacedOrder: (context, { params }) => getPlacedOrder(context, params.id),
  setOrderProgress: (context, { body }) => setProgress(context, body),

  listPackingDays: async (context) =>
    wholeList(await daysWithSales(context, context.today, addDays(context.today, 27))),
  getPackingList: {
    async direct({ services, query, read }) {
      // A cutoff that has just passed adds the next baskets' repeating extras.
      await settleDueBaskets(services);
      return read((context) => getPackingList(context, query.date));
    },
  },

  listClaims: async (context, { query }) =>
    wholeList(await listClaims(context, query.date, query.product_id)),
  setShortage: (context, { body }) => setShortage(context, body),
} satisfies Routes;
