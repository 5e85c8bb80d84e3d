import type { Context } from '../../context.ts';
import { chunks, insertAll } from '../../db/bulk.ts';
import { wrongField } from '../../refusals.ts';

export interface MembershipChange {
  member_id: string;
  /** Null leaves the member with no plan at all. */
  plan_id: string | null;
  /** Left out, these stay as they are on the same plan, and are today and never on another. */
  start_date?: string | undefined;
  end_date?: string | null | undefined;
}

/**
 * Sets members' plans only; `generateBaskets` then makes their baskets follow.
 * The same plan again corrects its dates. Another plan takes over on its start date.
 */
export async function storeMemberships(
  context: Context,
  changes: readonly MembershipChange[],
): Promise<void> {
  const { tx, today } = context;
  const plans = await tx.selectFrom('plan').select(['id', 'name', 'active']).execute();
  for (const some of chunks(changes)) {
    const ids = some.map((change) => change.member_id);
    const members = await tx
      .selectFrom('profile')
      .select('id')
      .where('id', 'in', ids)
      .where('role', '=', 'member')
      .execute();
    if (members.length < ids.length) throw wrongField('member_ids', 'Only members can have a plan');
    const stored = Map.groupBy(
      await tx
        .selectFrom('membership')
        .selectAll()
        .where('member_id', 'in', ids)
        .orderBy('start_date')
        .execute(),
      (period) => period.member_id,
    );

    const periods = some.flatMap(({ member_id, plan_id, ...dates }) => {
      if (!plan_id) return [];
      const earlier = stored.get(member_id) ?? [];
      const corrected = earlier.at(-1)?.plan_id === plan_id ? earlier.pop() : undefined;
      const plan = plans.find((each) => each.id === plan_id);
      if (!plan) throw wrongField('plan_id', 'There is no such plan');
      if (!plan.active && !corrected) throw wrongField('plan_id', `${plan.name} is archived`);

      const {
        start_date = corrected?.start_date ?? today,
        end_date = corrected?.end_date ?? null,
      } = dates;
      if (end_date && end_date < start_date)
        throw wrongField('end_date', 'The end cannot lie before the start');
      return [
        ...earlier.filter((period) => period.start_date < start_date),
        { member_id, start_date, end_date, plan_id },
      ];
    });
    await tx.deleteFrom('membership').where('member_id', 'in', ids).execute();
    await insertAll(tx, 'membership', periods);
  }
}
