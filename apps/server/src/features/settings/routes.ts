import type { Coop } from '@food-basket/api';
import { dateOf } from '@food-basket/rules';
import type { Routes } from '../../http/handler.ts';
import { toWallTime } from '../../time.ts';
import type { Settings } from './settings.ts';

function toCoop({ name, time_zone, currency }: Settings, now: string): Coop {
  return { name, time_zone, currency, today: dateOf(toWallTime(now, time_zone)) };
}

export const settingsRoutes = {
  getCoop: async ({ settings, now }) => toCoop(settings, now),

  async updateSettings({ tx, settings, now }, { body }) {
    const updated = { ...settings, ...body };
    await tx.updateTable('settings').set(updated).execute();
    return toCoop(updated, now);
  },
} satisfies Routes;
