import type { Context } from '../../context.ts';
import { chunks } from '../../db/bulk.ts';
import { readClosedDays } from '../calendar/closed-days.ts';
import { notify } from '../notices/send-notices.ts';
import { skipAwayBaskets } from './away.ts';
import { cancelBaskets } from './cancel-baskets.ts';
import { settleMembers, settleThoseDue } from './settle.ts';

/**
 * Call it after open baskets have moved to another day or pickup point, or a closure has gone.
 * Those now on a closed day are cancelled, and those that no longer are come back.
 */
export async function followClosures(
  context: Context,
  memberIds: readonly string[],
): Promise<void> {
  const { tx, today } = context;
  const isShut = await readClosedDays(context);
  for (const members of chunks(memberIds)) {
    const baskets = await tx
      .selectFrom('basket')
      .select(['id', 'member_id', 'delivery_date', 'pickup_point_id', 'cancel_cause'])
      .where('member_id', 'in', members)
      .where('delivery_date', '>=', today)
      .where((eb) => {
        const closureThatDay = eb
          .selectFrom('closure')
          .select('closure.id')
          .whereRef('from_date', '<=', 'delivery_date')
          .whereRef('to_date', '>=', 'delivery_date');
        return eb.or([
          eb('cancel_cause', '=', 'closure'),
          eb('status', '!=', 'cancelled').and(eb.exists(closureThatDay)),
        ]);
      })
      .orderBy('delivery_date')
      .execute();
    const changing = baskets.filter(
      (basket) =>
        isShut(basket.delivery_date, basket.pickup_point_id) !==
        (basket.cancel_cause === 'closure'),
    );
    if (changing.length === 0) continue;

    const shut = changing.filter((basket) => !basket.cancel_cause);
    const reopened = changing.filter((basket) => basket.cancel_cause);
    await settleThoseDue(
      context,
      changing.map((basket) => basket.member_id),
    );
    await cancelBaskets(context, shut, 'closure');
    await tellClosure(context, 'baskets_closed', shut);
    for (const ids of chunks(reopened.map((basket) => basket.id))) {
      await tx
        .updateTable('basket')
        .set({ status: 'cancellable', cancel_cause: null })
        .where('id', 'in', ids)
        .execute();
    }
    const away = await skipAwayBaskets(
      context,
      reopened.map((basket) => basket.id),
    );
    await settleMembers(
      context,
      reopened.map((basket) => basket.member_id),
    );
    await tellClosure(
      context,
      'baskets_reopened',
      reopened.filter((basket) => !away.has(basket.id)),
    );
  }
}

/** One notice for each member, however many of their baskets it concerns. */
export function tellClosure(
  context: Context,
  kind: 'baskets_closed' | 'baskets_reopened',
  baskets: readonly { member_id: string; delivery_date: string }[],
  reason = '',
): Promise<void> {
  return notify(
    context,
    [...Map.groupBy(baskets, (basket) => basket.member_id)].map(([recipient_id, own]) => ({
      recipient_id,
      audience: 'member',
      kind,
      params: closureParams(
        own.map((basket) => basket.delivery_date),
        reason,
      ),
    })),
  );
}

export function closureParams(dates: string[], reason: string) {
  return { dates: [...new Set(dates)], count: dates.length, reason: reason && `\n\n${reason}` };
}
