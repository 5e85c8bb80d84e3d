import { addDays, dateOf } from './dates.ts';
import { orderCutoff, type PickupSchedule } from './pickup-dates.ts';

type Deadline = Pick<PickupSchedule, 'lead_days' | 'cutoff_time'>;

/** Late enough to leave time for changes, and early enough to outlast a night's downtime. */
export const STANDING_LEAD_HOURS = 12;

/** The wall time from which a standing order for a date is placed. */
export function standingPlacedAt(deadline: Deadline, date: string): string {
  const cutoff = Date.parse(`${orderCutoff(deadline, date)}Z`);
  return new Date(cutoff - STANDING_LEAD_HOURS * 3_600_000).toISOString().slice(0, 16);
}

/** The last pickup date whose standing orders are due by now. */
export function standingDueThrough(deadline: Deadline, wallNow: string): string {
  let date = addDays(dateOf(wallNow), deadline.lead_days + 1);
  while (standingPlacedAt(deadline, date) > wallNow) date = addDays(date, -1);
  return date;
}
