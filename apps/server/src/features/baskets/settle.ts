import { monthOf, OPEN_STATUSES, settleBaskets } from '@food-basket/rules';
import { type Context, read, write } from '../../context.ts';
import { chunks } from '../../db/bulk.ts';
import type { Sql } from '../../db/database.ts';
import { prepared } from '../../db/prepared.ts';
import type { Services } from '../../services.ts';
import { addRepeats } from './add-repeats.ts';

/**
 * Brings these members' statuses and free marks up to date. Call it before reading their baskets in
 * a write, and again after adding, cancelling or reinstating any. Store a new or reinstated basket
 * as cancellable, and let this decide.
 */
export async function settleMembers(context: Context, memberIds: readonly string[]): Promise<void> {
  const { tx, now } = context;
  for (const members of chunks([...new Set(memberIds)])) {
    const ofMembers = tx.selectFrom('basket').where('member_id', 'in', members);
    const { earliestOpen } = await ofMembers
      .select((eb) => eb.fn.min<string | null>('delivery_date').as('earliestOpen'))
      .where('status', 'in', OPEN_STATUSES)
      .executeTakeFirstOrThrow();
    if (!earliestOpen) continue;

    const stored = await ofMembers
      .select(['id', 'member_id', 'delivery_date', 'edit_cutoff', 'status', 'is_free'])
      .where('delivery_date', '>=', monthOf(earliestOpen))
      .execute();
    const before = new Map(stored.map((basket) => [basket.id, basket]));
    const changed = [...Map.groupBy(stored, (basket) => basket.member_id).values()]
      .flatMap((baskets) => settleBaskets(baskets, now))
      .filter(
        ({ id, status, is_free }) =>
          status !== before.get(id)?.status || is_free !== before.get(id)?.is_free,
      );

    for (const alike of Map.groupBy(
      changed,
      (basket) => `${basket.status} ${basket.is_free}`,
    ).values()) {
      for (const baskets of chunks(alike)) {
        await tx
          .updateTable('basket')
          .set({ status: baskets[0]?.status, is_free: baskets[0]?.is_free })
          .where(
            'id',
            'in',
            baskets.map((basket) => basket.id),
          )
          .execute();
      }
    }
    const noLongerCancellable = changed.filter(
      ({ id, status }) => status !== 'cancellable' && before.get(id)?.status === 'cancellable',
    );
    await addRepeats(
      context,
      noLongerCancellable.map(({ id }) => id),
    );
  }
}

/** The members who have a basket whose cutoff has passed since it was last settled. */
function dueAt(tx: Sql, now: string) {
  return tx
    .selectFrom('basket')
    .select('member_id')
    .distinct()
    .where('status', 'in', OPEN_STATUSES)
    .where('edit_cutoff', '<=', now);
}

const selectDueAmong = prepared((tx, { ids, now }: { ids: string[]; now: string }) =>
  dueAt(tx, now).where('member_id', 'in', ids),
);

export async function membersDue({ tx, now }: Context, among?: string[]): Promise<string[]> {
  const rows = await (among ? selectDueAmong(tx, { ids: among, now }) : dueAt(tx, now).execute());
  return rows.map((row) => row.member_id);
}

/** Enough before a change to baskets, since only a cutoff unsettles them by itself. */
export async function settleThoseDue(
  context: Context,
  memberIds: readonly string[],
): Promise<void> {
  for (const members of chunks(memberIds))
    await settleMembers(context, await membersDue(context, members));
}

/** Settles everyone, inside a staff action that reads or changes many members' baskets. */
export async function settleEveryone(context: Context): Promise<void> {
  await settleMembers(context, await membersDue(context));
}

/** Settles everyone in short transactions: hourly, and before a report. Writes nothing if nobody is due. */
export async function settleDueBaskets(services: Services): Promise<void> {
  for (const members of chunks(await read(services, membersDue), 100)) {
    await write(services, (context) => settleMembers(context, members));
  }
}
