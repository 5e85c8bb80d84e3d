import { wholeList } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';
import { getProfile } from '../accounts/profiles.ts';
import { getBasket, listBaskets } from '../baskets/read-baskets.ts';
import { readSettled } from '../baskets/read-settled.ts';
import { listOrders } from '../orders/read-orders.ts';
import { listStandingOrders } from '../standing-orders/read-standing.ts';
import { cancelBasketFor, memberOf, reinstateBasket, saveBasketFor } from './baskets.ts';
import { placeOrderFor } from './orders.ts';

export const actingForRoutes = {
  listBasketsFor: {
    direct: ({ services, params: { id } }) =>
      readSettled(services, id, async (context) => {
        await getProfile(context, id, 'member');
        return wholeList(await listBaskets(context, id));
      }),
  },
  getBasketFor: {
    async direct({ services, read, params: { id } }) {
      const memberId = await read((context) => memberOf(context, id));
      return readSettled(services, memberId, (context) => getBasket(context, memberId, id));
    },
  },
  saveBasketFor: (context, { params, body }) => saveBasketFor(context, params.id, body),
  cancelBasketFor: (context, { params }) => cancelBasketFor(context, params.id),
  reinstateBasket: (context, { params }) => reinstateBasket(context, params.id),

  async listOrdersFor(context, { params, query }) {
    await getProfile(context, params.id, 'trade');
    return listOrders(context, params.id, query.cursor);
  },
  listStandingOrdersFor: async (context, { params }) =>
    wholeList(await listStandingOrders(context, await getProfile(context, params.id, 'trade'))),
  placeOrderFor: (context, { params, body }) => placeOrderFor(context, params.id, body),
} satisfies Routes;
