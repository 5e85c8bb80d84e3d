import { wholeList } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';
import { createAwayPeriod, deleteAwayPeriod, listAwayPeriods } from './away.ts';
import { cancelOwnBasket } from './cancel-baskets.ts';
import { createBasket } from './create-basket.ts';
import { moveOneBasket, pickupPointsFor } from './move-one-basket.ts';
import { findBasket, getBasket, listBaskets } from './read-baskets.ts';
import { nextChange, readSettled } from './read-settled.ts';
import { listReminders } from './reminders.ts';
import { listRepeats, stopRepeats } from './repeats.ts';
import { saveBasket } from './save-basket.ts';

export const basketRoutes = {
  listBaskets: {
    direct: ({ services, profile, cached }) =>
      cached({ key: profile.id, until: ({ items }, now) => nextChange(items, now) }, () =>
        readSettled(services, profile.id, async (context) =>
          wholeList(await listBaskets(context, profile.id)),
        ),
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

  async listBasketPickupPoints(context, { profile, params }) {
    const basket = await findBasket(context, profile.id, params.id);
    return wholeList(await pickupPointsFor(context, basket));
  },
  moveBasket: (context, { profile, params, body }) =>
    moveOneBasket(context, profile.id, params.id, body.pickup_point_id),

  listReminders: async (context, { profile }) =>
    wholeList(await listReminders(context, profile.id)),

  listRepeats: async (context, { profile }) => wholeList(await listRepeats(context, profile.id)),
  async stopRepeat(context, { profile, params }) {
    await stopRepeats(context, profile.id, [params.id]);
    return {};
  },

  listAwayPeriods: async (context, { profile }) =>
    wholeList(await listAwayPeriods(context, profile.id)),
  createAwayPeriod: (context, { profile, body }) => createAwayPeriod(context, profile.id, body),
  async deleteAwayPeriod(context, { profile, params }) {
    await deleteAwayPeriod(context, profile.id, params.id);
    return {};
  },
} satisfies Routes;
