import type { PickupPoint } from '@food-basket/api';
import { WEEKDAYS } from '../../data/words.ts';

export const shortWeekday = (weekday: number) => WEEKDAYS[weekday - 1]?.slice(0, 3);

export function weekdayWords({ weekdays }: PickupPoint) {
  return weekdays.length === 7 ? 'Every day' : weekdays.toSorted().map(shortWeekday).join(', ');
}

export function leadWords(days: number) {
  return ['the same day', 'the day before'][days] ?? `${days} days before`;
}

export const timeWords = (time: string) => (time === '24:00' ? 'Midnight' : time);
