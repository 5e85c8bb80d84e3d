import type { Coop } from '@food-basket/api';
import { dateOf } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import type { Routes } from '../../http/handler.ts';
import { toWallTime } from '../../time.ts';
import type { Settings } from './settings.ts';

function toCoop({ name, time_zone, currency }: Settings, { now, sendsMail }: Context): Coop {
  return {
    name,
    time_zone,
    currency,
    today: dateOf(toWallTime(now, time_zone)),
    sends_mail: sendsMail,
  };
}

export const settingsRoutes = {
  getCoop: async (context) => toCoop(context.settings, context),

  async updateSettings(context, { body }) {
    const { tx, settings } = context;
    const updated = { ...settings, ...body };
    await tx.updateTable('settings').set(updated).execute();
    return toCoop(updated, context);
  },
} satisfies Routes;
