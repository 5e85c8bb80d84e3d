import { addDays, generatedUntil, planOn, weekOf, weeksBetween } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { activeMemberships } from './read-memberships.ts';
import { readSchedule, type Terms } from './schedule.ts';

export type StoredBasket = Awaited<ReturnType<typeof basketsSince>>[number];

export interface Differences {
  missing: (Terms & { member_id: string; pickup_point_id: string | null })[];
  outdated: { basket: StoredBasket; terms: Terms }[];
  unwanted: StoredBasket[];
}

function basketsSince({ tx }: Context, memberIds: readonly string[], date: string) {
  return tx
    .selectFrom('basket')
    .select([
      'id',
      'member_id',
      'plan_id',
      'delivery_date',
      'edit_cutoff',
      'price_cents',
      'tax_rate',
      'cancel_cause',
      'extras_cents',
    ])
    .where('member_id', 'in', memberIds)
    .where('delivery_date', '>=', date)
    .execute();
}

/**
 * Gives the comparison of some members' baskets with their plans. A member has at most one plan
 * basket a week, so a new weekday moves it, with its extras or its cancellation, and adds none.
 */
export async function prepareComparison(context: Context) {
  const { now, today } = context;
  const until = generatedUntil(today);
  const schedule = [...(await readSchedule(context, weeksBetween(today, addDays(until, 7))))].map(
    ([monday, deliveries]) => ({ monday, sunday: addDays(monday, 6), deliveries }),
  );

  return async (memberIds: readonly string[]): Promise<Differences> => {
    const byMember = <Row extends { member_id: string }>(rows: Row[]) =>
      Map.groupBy(rows, (row) => row.member_id);
    const memberships = byMember(
      await activeMemberships(context).where('member_id', 'in', memberIds).execute(),
    );
    const stored = byMember(await basketsSince(context, memberIds, weekOf(today)));
    const differences: Differences = { missing: [], outdated: [], unwanted: [] };

    for (const member_id of memberIds) {
      const periods = memberships.get(member_id) ?? [];
      for (const { monday, sunday, deliveries } of schedule) {
        const inWeek = (stored.get(member_id) ?? []).filter(
          (basket) => monday <= basket.delivery_date && basket.delivery_date <= sunday,
        );
        const due = deliveries.find(
          (terms) => planOn(periods, terms.delivery_date) === terms.plan_id,
        );
        const onDay = inWeek.find((basket) => basket.delivery_date === due?.delivery_date);
        const basket =
          inWeek.find((each) => each.plan_id) ?? (onDay?.cancel_cause ? onDay : undefined);

        if (!basket) {
          if (due && !onDay && due.edit_cutoff > now && due.delivery_date <= until) {
            const pickup_point_id = periods[0]?.pickup_point_id ?? null;
            differences.missing.push({ ...due, member_id, pickup_point_id });
          }
        } else if (basket.edit_cutoff > now) {
          if (!due) differences.unwanted.push(basket);
          else {
            const canMove = due.edit_cutoff > now && (onDay ?? basket) === basket;
            const { delivery_date, edit_cutoff } = basket;
            const terms = canMove ? due : { ...due, delivery_date, edit_cutoff };
            if (differs(basket, terms)) differences.outdated.push({ basket, terms });
          }
        }
      }
    }
    return differences;
  };
}

function differs(basket: StoredBasket, terms: Terms): boolean {
  return (Object.keys(terms) as (keyof Terms)[]).some((key) => basket[key] !== terms[key]);
}
