import { type ExtrasLine, type SuppliedLine, soldExtras, soldOn } from './supply.ts';

export const MAX_PRICE_CENTS = 100_000_000;

export function linesTotal(lines: readonly { qty: number; unit_price_cents: number }[]): number {
  return lines.reduce((total, line) => total + line.qty * line.unit_price_cents, 0);
}

/** A placed order's total, after shortages. */
export function suppliedTotal(lines: readonly SuppliedLine[]): number {
  return linesTotal(lines.flatMap(soldOn));
}

export function extrasTotal(lines: readonly ExtrasLine[]): number {
  return linesTotal(lines.flatMap(soldExtras));
}

/** What a basket's missing default units are worth. Those that were substituted are worth nothing. */
export function missingTotal(
  lines: readonly { missing_default_qty: number; unit_credit_cents: number }[],
): number {
  return lines.reduce(
    (total, line) => total + line.missing_default_qty * line.unit_credit_cents,
    0,
  );
}

/**
 * A free basket's own price is 0; its extras are still charged. Missing default units are credited
 * up to the basket's own price, so a free basket gets no credit.
 */
export function basketTotals(basket: {
  price_cents: number;
  is_free: boolean;
  extras_cents: number;
  missing_cents: number;
}) {
  const price_cents = basket.is_free ? 0 : basket.price_cents;
  const credit_cents = Math.min(basket.missing_cents, price_cents);
  return {
    price_cents,
    extras_cents: basket.extras_cents,
    credit_cents,
    total_cents: price_cents - credit_cents + basket.extras_cents,
  };
}

/** The current prices of the products whose buyer was shown another one. */
export function changedPrices(
  products: readonly { id: string; price_cents: number }[],
  shown: Record<string, number> = {},
): Record<string, number> {
  return Object.fromEntries(
    products
      .filter(({ id, price_cents }) => (shown[id] ?? price_cents) !== price_cents)
      .map(({ id, price_cents }) => [id, price_cents]),
  );
}
