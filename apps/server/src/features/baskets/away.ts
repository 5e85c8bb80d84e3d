import { type AwayPeriod, type NewAwayPeriod, Refusal } from '@food-basket/api';
import { awayEffect, isAwayTooLong, MAX_AWAY_DAYS } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { chunks } from '../../db/bulk.ts';
import { newId } from '../../db/ids.ts';
import { found, wrongField } from '../../refusals.ts';
import { cancelBaskets } from './cancel-baskets.ts';
import { listBaskets } from './read-baskets.ts';
import { settleMembers } from './settle.ts';

const MAX_PERIODS = 24;

export function listAwayPeriods({ tx, today }: Context, memberId: string): Promise<AwayPeriod[]> {
  return tx
    .selectFrom('away_period')
    .select(['id', 'from_date', 'to_date'])
    .where('member_id', '=', memberId)
    .where('to_date', '>=', today)
    .orderBy('from_date')
    .execute();
}

/** Cancels the cancellable baskets of a date range, never the editable one, and remembers the range. */
export async function createAwayPeriod(
  context: Context,
  memberId: string,
  { expected_basket_ids: expected, ...range }: NewAwayPeriod,
): Promise<AwayPeriod> {
  if (range.to_date < range.from_date)
    throw wrongField('to_date', 'The last day is before the first');
  if (range.to_date < context.today) throw wrongField('to_date', 'These dates are over');
  if (isAwayTooLong(range))
    throw wrongField('to_date', `A time away lasts at most ${MAX_AWAY_DAYS} days`);
  if ((await listAwayPeriods(context, memberId)).length >= MAX_PERIODS) {
    throw new Refusal('invalid', `At most ${MAX_PERIODS} times away can be planned at once`);
  }

  await settleMembers(context, [memberId]);
  const { cancelled } = awayEffect(await listBaskets(context, memberId), range);
  if (
    expected &&
    (expected.length !== cancelled.length || cancelled.some(({ id }) => !expected.includes(id)))
  ) {
    throw new Refusal('conflict', 'The baskets of these dates have changed. Check them again.');
  }
  await cancelBaskets(context, cancelled, 'away');
  const period = { id: newId(), ...range };
  await context.tx
    .insertInto('away_period')
    .values({ ...period, member_id: memberId })
    .execute();
  return period;
}

export async function deleteAwayPeriod(
  { tx }: Context,
  memberId: string,
  id: string,
): Promise<void> {
  const deleted = await tx
    .deleteFrom('away_period')
    .where('member_id', '=', memberId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  found(deleted, 'time away');
}

/**
 * Of baskets that have just appeared on a date, cancels those whose member will be away, and gives
 * their ids. Call it before settling, which could make one of them editable.
 */
export async function skipAwayBaskets(
  context: Context,
  basketIds: readonly string[],
): Promise<Set<string>> {
  const skipped = [];
  for (const ids of chunks(basketIds)) {
    const away = await context.tx
      .selectFrom('basket')
      .innerJoin('away_period', 'away_period.member_id', 'basket.member_id')
      .select(['basket.id', 'basket.member_id', 'status'])
      .distinct()
      .where('basket.id', 'in', ids)
      .where('delivery_date', '>=', context.today)
      .whereRef('from_date', '<=', 'delivery_date')
      .whereRef('to_date', '>=', 'delivery_date')
      .execute();
    // Given the status, SQLite would go through every member's cancellable baskets.
    skipped.push(...away.filter(({ status }) => status === 'cancellable'));
  }
  await cancelBaskets(context, skipped, 'away');
  return new Set(skipped.map(({ id }) => id));
}
