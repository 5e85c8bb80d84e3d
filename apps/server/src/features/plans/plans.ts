import type { NewPlan, Plan, PlanChanges } from '@food-basket/api/staff';
import { addDays, deliveryIn, planOn, searchKey, weekOf } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { newId } from '../../db/ids.ts';
import { found, wrongField } from '../../refusals.ts';
import { byName } from '../../texts/by-name.ts';
import type { NoticeContent } from '../notices/kinds/index.ts';
import { notify } from '../notices/send-notices.ts';
import type { StoredChange } from './change-and-follow.ts';
import { activeMemberships } from './read-memberships.ts';

/** For each plan, the members who have it today or will have it. */
async function membersByPlan(context: Context): Promise<Map<string, string[]>> {
  const { today } = context;
  const byMember = Map.groupBy(
    await activeMemberships(context).execute(),
    (period) => period.member_id,
  );
  const current = [...byMember.values()].flatMap((periods) =>
    periods.filter(
      (period) => period.start_date > today || planOn(periods, today) === period.plan_id,
    ),
  );
  return new Map(
    [...Map.groupBy(current, (period) => period.plan_id)].map(([planId, periods]) => [
      planId,
      [...new Set(periods.map((period) => period.member_id))],
    ]),
  );
}

export async function listPlans(context: Context): Promise<Plan[]> {
  const members = await membersByPlan(context);
  const plans = await context.tx.selectFrom('plan').selectAll().execute();
  return plans
    .sort(byName)
    .map((plan) => ({ ...plan, members: members.get(plan.id)?.length ?? 0 }));
}

/** An import finds a plan by its name, whatever the case and accents. */
async function requireFreeName({ tx }: Context, name: string, ownId: string) {
  const others = await tx.selectFrom('plan').select('name').where('id', '!=', ownId).execute();
  if (others.some((plan) => searchKey(plan.name) === searchKey(name)))
    throw wrongField('name', `There is already a plan called ${name}`, 'conflict');
}

export async function createPlan(context: Context, input: NewPlan): Promise<Plan> {
  const id = newId();
  await requireFreeName(context, input.name, id);
  const plan = await context.tx
    .insertInto('plan')
    .values({ ...input, id, anchor_date: input.anchor_date ?? context.today })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...plan, members: 0 };
}

export async function updatePlan(
  context: Context,
  id: string,
  changes: PlanChanges,
): Promise<StoredChange<Plan>> {
  const { tx, today } = context;
  const before = found(
    await tx.selectFrom('plan').selectAll().where('id', '=', id).executeTakeFirst(),
    'plan',
  );
  const plan = { ...before, ...changes };
  await requireFreeName(context, plan.name, id);
  // Not the whole plan: setting its id would make SQLite check every basket.
  await tx
    .updateTable('plan')
    .set({ ...changes, name: plan.name })
    .where('id', '=', id)
    .execute();
  const members = (await membersByPlan(context)).get(id) ?? [];

  const tell = (content: NoticeContent) =>
    notify(
      context,
      members.map((recipient_id) => ({ ...content, recipient_id, audience: 'member' })),
    );
  const rhythm = (each: typeof plan) =>
    [
      each.weekday,
      each.every_weeks,
      each.lead_days,
      each.cutoff_time,
      deliveryIn(each, weekOf(today)),
    ].join();
  if (plan.price_cents !== before.price_cents)
    await tell({
      kind: 'plan_repriced',
      params: { plan: plan.name, before: before.price_cents, after: plan.price_cents },
    });
  if (rhythm(plan) !== rhythm(before))
    await tell({
      kind: 'plan_rescheduled',
      params: { plan: plan.name, date: addDays(weekOf(today), plan.weekday - 1) },
    });
  return { answer: { ...plan, members: members.length }, memberIds: members };
}
