import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseHundredths, showHundredths } from '../src/data/hundredths.ts';

test.each([
  ['2', 200],
  ['2.4', 240],
  [' 2,40 ', 240],
  [',5', 50],
  ['19.99', 1999],
  ['-3.10', -310],
])('a typed %j is %i cents', (text, cents) => {
  expect(parseHundredths(text)).toBe(cents);
});

test.each(['', '.', '-', '1,250', '1.250,00', '1 250', '1e3', '2.4.0'])(
  '%j is not guessed at',
  (text) => {
    expect(parseHundredths(text)).toBeNaN();
  },
);

test('an amount that is shown reads back the same', () => {
  const amounts = fc.integer({ min: -100_000_000, max: 100_000_000 });
  fc.assert(fc.property(amounts, (cents) => parseHundredths(showHundredths(cents)) === cents));
});
