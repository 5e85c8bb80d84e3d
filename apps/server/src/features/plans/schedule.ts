import { deliveryIn, orderCutoff } from '@food-basket/rules';
import type { Selectable } from 'kysely';
import type { Context } from '../../context.ts';
import type { Tables } from '../../db/tables/index.ts';
import { toInstant } from '../../time.ts';

export type PlanRow = Selectable<Tables['plan']>;

/** What a basket takes from its plan. */
export interface Terms {
  plan_id: string;
  delivery_date: string;
  edit_cutoff: string;
  price_cents: number;
  tax_rate: number;
}

export function termsIn({ settings }: Context, plan: PlanRow, week: string): Terms | undefined {
  const delivery_date = deliveryIn(plan, week);
  if (!delivery_date) return undefined;
  return {
    plan_id: plan.id,
    delivery_date,
    edit_cutoff: toInstant(orderCutoff(plan, delivery_date), settings.time_zone),
    price_cents: plan.price_cents,
    tax_rate: plan.tax_rate,
  };
}

/** Every plan's delivery in each of these weeks, latest first. */
export async function readSchedule(
  context: Context,
  weeks: string[],
): Promise<Map<string, Terms[]>> {
  const plans = await context.tx
    .selectFrom('plan')
    .selectAll()
    .orderBy('weekday', 'desc')
    .execute();
  return new Map(
    weeks.map((week) => [week, plans.flatMap((plan) => termsIn(context, plan, week) ?? [])]),
  );
}
