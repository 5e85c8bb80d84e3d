import { MAX_STOCK } from '@food-basket/api';
import { MAX_PRICE_CENTS } from '@food-basket/rules';
import { type Cell, type Reader, textOf, Unreadable } from './cell.ts';
import { eitherSpelling, type Readings } from './spellings.ts';

const SIGN = `(?:US|CA?|AU?|NZ|R)?(?!¢)\\p{Sc}|euros?|s?fr\\.?|kr\\.?|zł|kč|${Intl.supportedValuesOf('currency').join('|')}`;
const CURRENCY = new RegExp(`^(?:${SIGN}) ?| ?(?:${SIGN})$`, 'iu');

const WITH_POINT = /^[+-]?(?=\.?\d)(\d*|[1-9]\d{0,2}([, '’]\d{3})+)(\.\d*)?$/;
const WITH_COMMA = /^[+-]?(?=,?\d)(\d*|[1-9]\d{0,2}([. '’]\d{3})+)(,\d*)?$/;

export const currencyOf = (cell: Cell) => CURRENCY.exec(textOf(cell))?.[0].trim();

function numbers(bare: (text: string) => string): Reader<number> {
  function readBothWays(cell: Cell): Readings<number> {
    if (typeof cell !== 'string') return [cell.number, cell.number];
    const text = bare(cell).replace('−', '-');
    return [
      WITH_POINT.test(text) ? Number(text.replace(/[, '’]/g, '')) : undefined,
      WITH_COMMA.test(text) ? Number(text.replace(/[. '’]/g, '').replace(',', '.')) : undefined,
    ];
  }
  return eitherSpelling(readBothWays, 'is not a number');
}

/** Whole units, or whole hundredths, from 0 to `max`. */
function scaled(reader: Reader<number>, scale: 1 | 100, max: number): Reader<number> {
  return (column) => {
    const read = reader(column);
    return (cell) => {
      const value = read(cell);
      if (value instanceof Unreadable) return value;
      const whole = Math.abs(Math.round(value * scale));
      if (value < 0) return new Unreadable('is below 0');
      if (!(whole <= max)) return new Unreadable(`is above ${max / scale}`);
      if (Math.abs(value * scale - whole) < 1e-4) return whole;
      return new Unreadable(scale === 1 ? 'is not a whole number' : 'has more than two decimals');
    };
  };
}

/** German and Dutch lists write a round price as "3,-", and French ones write "2€40". */
const barePrice = (text: string) =>
  text
    .replace(CURRENCY, '')
    .replace(/([.,])[-–]{1,2}$/, '$1')
    .replace(/^(\d+) ?€ ?(\d\d)$/, '$1,$2');

/** In cents. */
export const price = scaled(numbers(barePrice), 100, MAX_PRICE_CENTS);

const units = scaled(
  numbers((text) => text),
  1,
  MAX_STOCK,
);

/** Whole numbers cannot show what the point in 1.200 is, but the prices in the same file can. */
export const count: Reader<number> = (column, prices = []) =>
  units([
    ...column,
    ...[...new Set(prices)].filter((cell) => typeof cell === 'string').map(barePrice),
  ]);

const hundredths = scaled(
  numbers((text) => text.replace(/ ?%$/, '')),
  100,
  10_000,
);

/** In hundredths of a percent. */
export const percentage: Reader<number> = (column) => {
  const read = hundredths(column);
  return (cell) => {
    const rate = read(cell);
    if (rate instanceof Unreadable || rate === 0 || rate >= 100 || textOf(cell).endsWith('%'))
      return rate;
    return new Unreadable(
      `could be read in two ways, as ${rate}% or as ${rate / 100}%. Write the one that you mean`,
    );
  };
};
