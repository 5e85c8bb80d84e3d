export const MAX_PRICE_CENTS = 100_000_000;

export function linesTotal(lines: readonly { qty: number; unit_price_cents: number }[]): number {
  return lines.reduce((total, line) => total + line.qty * line.unit_price_cents, 0);
}

export function extrasTotal(
  lines: readonly { added_qty: number; unit_price_cents: number | null }[],
): number {
  return lines.reduce((total, line) => total + line.added_qty * (line.unit_price_cents ?? 0), 0);
}

/** A free basket's own price is 0; its extras are still charged. */
export function basketTotals(basket: {
  price_cents: number;
  is_free: boolean;
  extras_cents: number;
}) {
  const price_cents = basket.is_free ? 0 : basket.price_cents;
  return {
    price_cents,
    extras_cents: basket.extras_cents,
    total_cents: price_cents + basket.extras_cents,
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
