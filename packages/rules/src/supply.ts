// A line keeps what was ordered. A shortage marks some of its units as missing, and may replace
// each of those with one unit of a substitute.

interface Substituted {
  substitute_id?: string | null;
  /** Never above the line's own price. */
  substitute_price_cents?: number | null;
  substitute_tax_rate?: number | null;
}

interface Priced extends Substituted {
  product_id: string;
  unit_price_cents: number | null;
  tax_rate?: number | null;
}

export interface ExtrasLine extends Priced {
  added_qty: number;
  missing_added_qty?: number;
}

export interface SuppliedLine extends Priced {
  qty: number;
  supplied_qty: number;
}

/** Units that a buyer gets and pays for, and that have left the stock. */
export interface Sold {
  product_id: string;
  qty: number;
  unit_price_cents: number;
  tax_rate: number;
}

/** What is sold on an order line: the units supplied, then their substitutes. */
export function soldOn(line: SuppliedLine): Sold[] {
  const sold = [
    {
      product_id: line.product_id,
      qty: line.supplied_qty,
      unit_price_cents: line.unit_price_cents ?? 0,
      tax_rate: line.tax_rate ?? 0,
    },
  ];
  if (line.substitute_id) {
    sold.push({
      product_id: line.substitute_id,
      qty: line.qty - line.supplied_qty,
      unit_price_cents: line.substitute_price_cents ?? 0,
      tax_rate: line.substitute_tax_rate ?? 0,
    });
  }
  return sold.filter(({ qty }) => qty > 0);
}

/** The same for a basket line. Its default units come with the basket, and are not sold. */
export function soldExtras(line: ExtrasLine): Sold[] {
  const supplied_qty = line.added_qty - (line.missing_added_qty ?? 0);
  return soldOn({ ...line, qty: line.added_qty, supplied_qty });
}

/** Lowering extras gives up the missing ones first, so that those never go back on sale. */
export function withExtras<Line extends ExtrasLine>(line: Line, added_qty: number): Line {
  const lowered = Math.max(0, line.added_qty - added_qty);
  const missing_added_qty = Math.max(0, (line.missing_added_qty ?? 0) - lowered);
  return { ...line, added_qty, missing_added_qty };
}

/** How stock changes when what is sold goes from `before` to `after`. */
export function stockChanges(before: readonly Sold[], after: readonly Sold[]) {
  const deltas = new Map<string, number>();
  for (const { product_id, qty } of before)
    deltas.set(product_id, (deltas.get(product_id) ?? 0) + qty);
  for (const { product_id, qty } of after)
    deltas.set(product_id, (deltas.get(product_id) ?? 0) - qty);
  return [...deltas].map(([product_id, delta]) => ({ product_id, delta }));
}
