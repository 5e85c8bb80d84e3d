/** "2.4" and "2,40" are 240. Anything that could be misread, such as "1,250", is NaN. */
export function parseHundredths(text: string): number {
  const match = /^(-?)(?=[.,]?\d)(\d*)(?:[.,](\d{0,2}))?$/.exec(text.trim());
  if (!match) return Number.NaN;
  const [, sign, whole, fraction = ''] = match;
  return Number(`${sign}${whole}${fraction.padEnd(2, '0')}`);
}

export const showHundredths = (value: number) => (value / 100).toFixed(2);
