import { addDays, daysBetween, lastDayOf, monthOf, weekOf } from './dates.ts';

export interface PlanSchedule {
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
  every_weeks: number;
  /** Any day of a week with a delivery, from which fortnights are counted. */
  anchor_date: string;
}

export interface MembershipPeriod {
  plan_id: string;
  start_date: string;
  end_date: string | null;
}

const DAYS_AHEAD = 42;

/** The last day that has its baskets. It ends a month, so that the free basket is known. */
export function generatedUntil(today: string): string {
  return lastDayOf(monthOf(addDays(today, DAYS_AHEAD)));
}

/** The Mondays of the weeks that these dates span. */
export function weeksBetween(from: string, to: string): string[] {
  const weeks = [];
  for (let week = weekOf(from); week <= to; week = addDays(week, 7)) weeks.push(week);
  return weeks;
}

/** A plan's delivery date in the week that starts on this Monday, if it has one. */
export function deliveryIn(plan: PlanSchedule, week: string): string | undefined {
  const weeksApart = daysBetween(weekOf(plan.anchor_date), week) / 7;
  return weeksApart % plan.every_weeks === 0 ? addDays(week, plan.weekday - 1) : undefined;
}

/** The id of the plan that a member has on a date. A later period takes over from an earlier one. */
export function planOn(periods: readonly MembershipPeriod[], date: string): string | undefined {
  let current: MembershipPeriod | undefined;
  for (const period of periods) {
    if (period.start_date <= date && period.start_date > (current?.start_date ?? ''))
      current = period;
  }
  return current && date <= (current.end_date ?? date) ? current.plan_id : undefined;
}

type DefaultLines = readonly { product_id: string; default_qty: number }[];

/** Whether two baskets include the same, whatever the order of their lines. */
export function isSameContents(a: DefaultLines, b: DefaultLines): boolean {
  const spell = (lines: DefaultLines) =>
    lines
      .filter((line) => line.default_qty > 0)
      .map((line) => `${line.product_id} ${line.default_qty}`)
      .sort()
      .join();
  return spell(a) === spell(b);
}
