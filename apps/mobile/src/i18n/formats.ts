import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/**
 * Dates (`2026-10-01`) and wall times (`2026-10-06T20:00`) are the co-op's already. Reading and
 * writing them as UTC keeps the phone's own zone out of it.
 */
function calendar(locale: string, options: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  return (text: string) => {
    format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return format.format(dayjs.utc(text).toDate());
  };
}

/** Spanish and French write days and months in lower case, except where they begin a line. */
const asTitle = (format: (text: string) => string) => (text: string) =>
  format(text).replace(/^./, (first) => first.toUpperCase());

export function createFormats(locale: string, currency: string) {
  const money = new Intl.NumberFormat(locale, { style: 'currency', currency });
  const weekday = calendar(locale, { weekday: 'long' });
  const shortWeekday = calendar(locale, { weekday: 'short' });
  // 1 January 2024 was a Monday.
  const dateOfWeekday = (number: number) => `2024-01-0${number}`;
  const shortDay = { weekday: 'short', day: 'numeric', month: 'short' } as const;
  const clock = { hour: 'numeric', minute: '2-digit' } as const;
  const day = calendar(locale, { weekday: 'long', day: 'numeric', month: 'long' });
  return {
    money: (cents: number) => money.format(cents / 100),
    /** €2.40 / kg */
    pricePer: (cents: number, unit: string) => money.format(cents / 100) + (unit && ` / ${unit}`),
    /** 4%, from hundredths of a percent */
    percent: (rate: number) =>
      (rate / 10_000).toLocaleString(locale, { style: 'percent', maximumFractionDigits: 2 }),
    /** Thursday 1 October */
    day,
    dayTitle: asTitle(day),
    /** Thu 1 Oct */
    shortDay: calendar(locale, shortDay),
    /** 1 October 2026 */
    date: calendar(locale, { day: 'numeric', month: 'long', year: 'numeric' }),
    /** October 2026, from a date or `2026-10` */
    month: asTitle(calendar(locale, { month: 'long', year: 'numeric' })),
    /** Tue 6 Oct, 20:00 */
    dayAndTime: calendar(locale, { ...shortDay, ...clock }),
    time: calendar(locale, clock),
    /** 1 is Monday. */
    weekday: (number: number) => weekday(dateOfWeekday(number)),
    shortWeekday: (number: number) => shortWeekday(dateOfWeekday(number)),
  };
}

export type Formats = ReturnType<typeof createFormats>;
