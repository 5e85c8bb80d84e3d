import { type Delivery, MAX_PLANNER_DAYS } from '@food-basket/api/staff';
import {
  addDays,
  daysBetween,
  generatedUntil,
  planOn,
  weekOf,
  weeksBetween,
} from '@food-basket/rules';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { wrongField } from '../../refusals.ts';
import { byName } from '../../texts/by-name.ts';
import { toWallTime } from '../../time.ts';
import { readClosedDays } from '../calendar/closed-days.ts';
import { activeMemberships } from './read-memberships.ts';
import { type Terms, termsIn } from './schedule.ts';

/** Deliveries that have baskets are shown as those are, whatever their plan has become since. */
export async function listDeliveries(
  context: Context,
  from: string,
  to: string,
): Promise<Delivery[]> {
  if (to < from || daysBetween(from, to) > MAX_PLANNER_DAYS)
    throw wrongField('to', `Ask for at most ${MAX_PLANNER_DAYS} days, the earlier date first`);
  const { tx, now, today, settings } = context;
  const [monday, sunday] = [weekOf(from), addDays(weekOf(to), 6)];
  const until = generatedUntil(today);

  const plans = (await tx.selectFrom('plan').selectAll().execute()).sort(byName);
  const generated = await tx
    .selectFrom('basket')
    .select((eb) => [
      'plan_id',
      'delivery_date',
      eb.fn.max('edit_cutoff').as('edit_cutoff'),
      eb.fn.max('price_cents').as('price_cents'),
      sql<number>`count(*) - count(cancel_cause)`.as('baskets'),
    ])
    .where('delivery_date', '>=', monday)
    .where('delivery_date', '<=', sunday)
    .where('plan_id', 'is not', null)
    .groupBy(['delivery_date', 'plan_id'])
    .orderBy('delivery_date')
    .execute();
  const lines = await tx
    .selectFrom('plan_line')
    .innerJoin('product', 'product.id', 'product_id')
    .innerJoin('category', 'category.id', 'category_id')
    .select(['plan_id', 'week', 'product_id', 'product.name', 'unit', 'price_cents'])
    .select(['active', 'default_qty'])
    .select((eb) => eb.fn.coalesce('product.picture', 'category.picture').as('picture'))
    .where('week', '>=', monday)
    .where('week', '<=', sunday)
    .execute();
  const contents = Map.groupBy(lines.sort(byName), (line) => line.plan_id + line.week);
  const isShut = await readClosedDays(context);
  const memberships = sunday > until ? await activeMemberships(context).execute() : [];
  const members = [...Map.groupBy(memberships, (period) => period.member_id).values()];
  const expected = ({ plan_id, delivery_date: date }: Terms) =>
    date <= until
      ? 0
      : members.filter(
          (periods) =>
            planOn(periods, date) === plan_id && !isShut(date, periods[0]?.pickup_point_id ?? null),
        ).length;

  return weeksBetween(from, to).flatMap((week) =>
    plans.flatMap((plan) => {
      const stored = generated.filter(
        (row) => row.plan_id === plan.id && weekOf(row.delivery_date) === week,
      );
      const planned = termsIn(context, plan, week);
      const terms = stored.at(-1) ?? planned;
      if (!terms) return [];
      const baskets = stored.reduce(
        (sum, row) => sum + row.baskets,
        planned ? expected(planned) : 0,
      );
      const canGetBaskets = plan.active && terms.edit_cutoff > now;
      if (stored.length === 0 && baskets === 0 && !canGetBaskets) return [];
      return {
        plan_id: plan.id,
        plan_name: plan.name,
        date: terms.delivery_date,
        cutoff_local: toWallTime(terms.edit_cutoff, settings.time_zone),
        is_open: terms.delivery_date >= today,
        is_closed_day: isShut(terms.delivery_date, null),
        price_cents: terms.price_cents,
        baskets,
        lines: (contents.get(plan.id + week) ?? []).map(
          ({ plan_id: _plan, week: _week, ...line }) => line,
        ),
      };
    }),
  );
}
