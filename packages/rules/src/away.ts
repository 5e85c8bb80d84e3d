import type { BasketState } from './basket-status.ts';
import { daysBetween } from './dates.ts';

export const MAX_AWAY_DAYS = 366;

interface DateRange {
  from_date: string;
  to_date: string;
}

export function isAwayTooLong({ from_date, to_date }: DateRange): boolean {
  return daysBetween(from_date, to_date) >= MAX_AWAY_DAYS;
}

/** What being away, both dates included, does to a member's upcoming baskets. */
export function awayEffect<B extends BasketState>(upcoming: readonly B[], range: DateRange) {
  const within = upcoming.filter(
    ({ delivery_date }) => range.from_date <= delivery_date && delivery_date <= range.to_date,
  );
  const cancelled = within.filter(({ status }) => status === 'cancellable');
  return {
    cancelled,
    /** Too late to cancel. */
    kept: within.filter(({ status }) => status === 'editable' || status === 'delivered'),
  };
}
