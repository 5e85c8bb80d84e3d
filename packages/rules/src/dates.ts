// Dates are plain `YYYY-MM-DD` strings, and wall times `YYYY-MM-DDTHH:mm`, in the co-op's zone.
// Both sort as text. UTC appears here only as a calendar without daylight saving.

const DAY_MS = 86_400_000;

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** `YYYY-MM`, which sorts before every date of that month. */
export function monthOf(date: string): string {
  return date.slice(0, 7);
}

export function dateOf(wallTime: string): string {
  return wallTime.slice(0, 10);
}

export function isDate(text: string): boolean {
  return (
    /^2\d{3}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text
  );
}

/** The Monday of a date's week. */
export function weekOf(date: string): string {
  return addDays(date, 1 - weekdayOf(date));
}

export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

export function lastDayOf(month: string): string {
  return addDays(`${addMonths(month, 1)}-01`, -1);
}
