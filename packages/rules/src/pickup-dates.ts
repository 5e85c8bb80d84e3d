import { addDays, dateOf, weekdayOf } from './dates.ts';

export interface PickupSchedule {
  /** 1 is Monday and 7 is Sunday. */
  weekdays: readonly number[];
  /** Orders close this many days before pickup, at `cutoff_time` (`24:00` is the day's end). */
  lead_days: number;
  cutoff_time: string;
}

export interface ClosedDays {
  from_date: string;
  to_date: string;
}

/** How far ahead an order may be placed, counted from the earliest open date. */
const OFFERED_DAYS = 28;
const SEARCHED_DAYS = 400;

/** The wall time at which orders for a date close. */
export function orderCutoff(
  schedule: Pick<PickupSchedule, 'lead_days' | 'cutoff_time'>,
  date: string,
): string {
  return `${addDays(date, -schedule.lead_days)}T${schedule.cutoff_time}`;
}

export function isClosed(closures: readonly ClosedDays[], date: string): boolean {
  return closures.some((closure) => closure.from_date <= date && date <= closure.to_date);
}

export function isOpenForOrders(
  schedule: PickupSchedule,
  closures: readonly ClosedDays[],
  date: string,
  wallNow: string,
): boolean {
  return (
    schedule.weekdays.includes(weekdayOf(date)) &&
    wallNow < orderCutoff(schedule, date) &&
    !isClosed(closures, date)
  );
}

export function earliestPickupDate(
  schedule: PickupSchedule,
  closures: readonly ClosedDays[],
  wallNow: string,
): string | undefined {
  for (let ahead = schedule.lead_days; ahead < SEARCHED_DAYS; ahead++) {
    const date = addDays(dateOf(wallNow), ahead);
    if (isOpenForOrders(schedule, closures, date, wallNow)) return date;
  }
  return undefined;
}

/** The dates that an order placed now can be picked up on, earliest first. */
export function openPickupDates(
  schedule: PickupSchedule,
  closures: readonly ClosedDays[],
  wallNow: string,
): string[] {
  const earliest = earliestPickupDate(schedule, closures, wallNow);
  if (!earliest) return [];
  return Array.from({ length: OFFERED_DAYS }, (_, ahead) => addDays(earliest, ahead)).filter(
    (date) => isOpenForOrders(schedule, closures, date, wallNow),
  );
}
