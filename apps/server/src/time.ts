import { addDays, dateOf } from '@food-basket/rules';
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

// Lists convert the same few minutes over and over, and a conversion is slow.
const wallTimes = new LRUCache<string, string, { instant: string; zone: string }>({
  max: 20_000,
  memoMethod: (_key, _stale, { context }) =>
    Temporal.Instant.from(context.instant)
      .toZonedDateTimeISO(context.zone)
      .toPlainDateTime()
      .toString({ smallestUnit: 'minute' }),
});

/** An instant as `YYYY-MM-DDTHH:mm` on the zone's clocks. */
export function toWallTime(instant: string, zone: string): string {
  return wallTimes.memo(instant.slice(0, 16) + zone, { context: { instant, zone } });
}

/** The instant at which the zone's clocks show a wall time, where `24:00` is the day's end. */
export function toInstant(wallTime: string, zone: string): string {
  const plain = wallTime.endsWith('T24:00') ? addDays(dateOf(wallTime), 1) : wallTime;
  return new Date(
    Temporal.PlainDateTime.from(plain).toZonedDateTime(zone).epochMilliseconds,
  ).toISOString();
}

export function addTime(instant: string, ms: number): string {
  return new Date(Date.parse(instant) + ms).toISOString();
}
