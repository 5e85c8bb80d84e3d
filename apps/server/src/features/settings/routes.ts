import type { Coop } from '@food-basket/api';
import { dateOf } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import type { Routes } from '../../http/handler.ts';
import { toWallTime } from '../../time.ts';
import { generateBaskets } from '../plans/generate.ts';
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

/** A plan's cutoff is wall time, so in another zone its open baskets close at another instant. */
async function moveCutoffs(before: Context, settings: Settings) {
  const wallNow = toWallTime(before.now, settings.time_zone);
  const context = { ...before, settings, wallNow, today: dateOf(wallNow) };
  const members = await context.tx.selectFrom('membership').select('member_id').execute();
  await generateBaskets(
    context,
    members.map((row) => row.member_id),
  );
}

export const settingsRoutes = {
  getCoop: async (context) => toCoop(context.settings, context),

  async updateSettings(context, { body }) {
    const { tx, settings } = context;
    const updated = { ...settings, ...body };
    await tx.updateTable('settings').set(updated).execute();
    if (updated.time_zone !== settings.time_zone) await moveCutoffs(context, updated);
    return toCoop(updated, context);
  },
} satisfies Routes;
