import { addDays, daysBetween, standingPlacedAt, weekdayOf } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { readClosedDays } from '../calendar/closed-days.ts';
import { listPickupPoints } from '../calendar/pickup-points.ts';
import { isOnWeekdays, selectActiveStanding } from './read-standing.ts';

const MAX_DAYS = 366;

/** The orders that standing orders have yet to place for pickup between two dates. */
export async function comingTurns(context: Context, from: string, to: string) {
  const length = Math.min(daysBetween(from, to) + 1, MAX_DAYS);
  const dates = Array.from({ length }, (_, days) => addDays(from, days));
  const points = await listPickupPoints(context);
  const isShut = await readClosedDays(context);
  const rows = await selectActiveStanding(context).execute();
  return rows.flatMap((row) => {
    const point = points.find(({ id, active }) => active && id === row.pickup_point_id);
    if (!point) return [];
    return dates
      .filter((date) => date > row.handled_through && isOnWeekdays(row, date))
      .filter((date) => point.weekdays.includes(weekdayOf(date)) && !isShut(date, point.id))
      .map((date) => ({ ...row, date, point, placed_at_local: standingPlacedAt(point, date) }));
  });
}
