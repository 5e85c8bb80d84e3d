import type { Coop } from '@food-basket/api';

const LOCALE = 'en-GB';
const DAY = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const TIME = { hour: '2-digit', minute: '2-digit' } as const;

/** Plain dates and wall times are read as UTC and shown as UTC, so no zone can shift them. */
function dateFormat(options: Intl.DateTimeFormatOptions, timeZone = 'UTC') {
  const format = new Intl.DateTimeFormat(LOCALE, { ...options, timeZone });
  return (text: string) => format.format(new Date(text));
}

export function createFormat({ currency, time_zone }: Pick<Coop, 'currency' | 'time_zone'>) {
  const money = new Intl.NumberFormat(LOCALE, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    maximumFractionDigits: 2,
  });
  const dayAndTime = dateFormat({ ...DAY, ...TIME });
  const date = dateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  // Swedish is written in the ISO order.
  const iso = new Intl.DateTimeFormat('sv', {
    dateStyle: 'short',
    timeStyle: 'short',
    timeZone: time_zone,
  });
  return {
    /** 2026-10-06T20:00, from an instant */
    toWallTime: (instant: string) => iso.format(new Date(instant)).replace(' ', 'T'),
    currencySign: money.formatToParts(0).find(({ type }) => type === 'currency')?.value ?? currency,
    /** €12.40 */
    money: (cents: number) => money.format(cents / 100),
    number: new Intl.NumberFormat(LOCALE).format,
    /** 8 Oct 2026 */
    date,
    /** Thu 8 Oct */
    day: dateFormat(DAY),
    /** Thursday 8 October 2026 */
    longDate: dateFormat({ dateStyle: 'full' }),
    /** October 2026, from YYYY-MM or a date */
    month: dateFormat({ month: 'long', year: 'numeric' }),
    /** Tue 6 Oct, 20:00, from the co-op's wall time */
    wallTime: (text: string) => dayAndTime(`${text}Z`),
    /** 6 Oct 2026, 20:00, in the co-op's zone */
    instant: dateFormat({ day: 'numeric', month: 'short', year: 'numeric', ...TIME }, time_zone),
  };
}

export type Format = ReturnType<typeof createFormat>;
