import type { OrderLine, Product, WantedLine } from '@food-basket/api';

/** A selected product. It remembers its name and price, in case the product leaves the catalog. */
export type Line = Omit<OrderLine, 'supplied_qty'>;

export const toLine = ({ id, name, unit, price_cents }: Product): Line => ({
  product_id: id,
  name,
  unit,
  unit_price_cents: price_cents,
  qty: 0,
  note: null,
});

/** A line with no units is kept only for its note, and is never sent. */
export const withUnits = (lines: Line[]) => lines.filter((line) => line.qty > 0);

export function withLine(lines: Line[], changed: Line): Line[] {
  const isIt = (line: Line) => line.product_id === changed.product_id;
  const next = lines.some(isIt)
    ? lines.map((line) => (isIt(line) ? changed : line))
    : [...lines, changed];
  return next.filter((line) => line.qty > 0 || line.note);
}

export const toWanted = (lines: Line[]): WantedLine[] =>
  withUnits(lines).map(({ product_id, qty, note }) => ({ product_id, qty, note }));

export const sameLines = (some: Line[], others: Line[]) =>
  some.length === others.length &&
  some.every(({ product_id, qty, note }) =>
    others.some(
      (other) => other.product_id === product_id && other.qty === qty && other.note === note,
    ),
  );

/** The prices that the screen shows, which are the only ones the client may be charged. */
export const pricesOf = (lines: Line[]) =>
  Object.fromEntries(lines.map((line) => [line.product_id, line.unit_price_cents]));

export const inWords = (lines: Line[]) =>
  withUnits(lines)
    .map(({ qty, name }) => `${qty} × ${name}`)
    .join(', ');

const GIST_LINES = 4;

/** Enough to tell one order from another. */
export const gistOf = (lines: Line[]) =>
  inWords(lines.slice(0, GIST_LINES)) + (lines.length > GIST_LINES ? '…' : '');
