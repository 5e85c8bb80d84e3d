/** "1 basket", "1,500 baskets". */
export function count(amount: number, one: string, many = `${one}s`) {
  return `${amount.toLocaleString('en')} ${amount === 1 ? one : many}`;
}

/** "Leeks (bunch)". */
export function withUnit({ name, unit }: { name: string; unit: string }) {
  return unit ? `${name} (${unit})` : name;
}

/** Monday first. Weekday 1 is Monday and 7 is Sunday, so its name is `WEEKDAYS[weekday - 1]`. */
export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

/** "2 × Leeks (bunch), 1 × Eggs (box)". */
export const unitsInWords = (lines: readonly { name: string; unit: string; qty: number }[]) =>
  lines.map((line) => `${line.qty} × ${withUnit(line)}`).join(', ');
