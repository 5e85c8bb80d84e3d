import { wholeList } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';
import { cancelOwnBasket } from './cancel-baskets.ts';
import { createBasket } from './create-basket.ts';
import { getBasket, listBaskets } from './read-baskets.ts';
import { readSettled } from './read-settled.ts';
import { saveBasket } from './save-basket.ts';

export const basketRoutes = {
  listBaskets: {
    direct: ({ services, profile }) =>
      readSettled(services, profile.id, async (context) =>
        wholeList(await listBaskets(context, profile.id)),
      ),
  },
  getBasket: {
    direct: ({ services, profile, params }) =>
      readSettled(services, profile.id, (context) => getBasket(context, profile.id, params.id)),
  },
  saveBasket: (context, { profile, params, body }) =>
    saveBasket(context, profile.id, params.id, body),
  cancelBasket: (context, { profile, params }) => cancelOwnBasket(context, profile.id, params.id),
  createBasket: (context, { body }) => createBasket(context, body),
} satisfies Routes;
