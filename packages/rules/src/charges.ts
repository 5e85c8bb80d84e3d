import { basketTotals } from './money.ts';
import { type ExtrasLine, type Sold, type SuppliedLine, soldExtras, soldOn } from './supply.ts';

export const CHARGE_LINE_KINDS = ['basket', 'free_basket', 'product', 'shortage', 'other'] as const;

/** Prices include tax. A credit has a negative price, and a line that is taken back a negative `qty`. */
export interface ChargeLine {
  kind: (typeof CHARGE_LINE_KINDS)[number];
  product_id?: string;
  name?: string;
  qty: number;
  unit_price_cents: number;
  /** In hundredths of a percent. */
  tax_rate: number;
}

type Named = Record<'name' | 'unit', string> &
  Record<'substitute_name' | 'substitute_unit', string | null>;
type ChargedBasket = Parameters<typeof basketTotals>[0] & { status: string; tax_rate: number };

const withUnit = (name: string | null, unit: string | null) =>
  unit ? `${name} (${unit})` : (name ?? '');

function productLines<Line extends Named & { product_id: string }>(
  lines: readonly Line[],
  soldOf: (line: Line) => Sold[],
): ChargeLine[] {
  return lines.flatMap((line) =>
    soldOf(line).map((sold) => ({
      ...sold,
      kind: 'product',
      name:
        sold.product_id === line.product_id
          ? withUnit(line.name, line.unit)
          : withUnit(line.substitute_name, line.substitute_unit),
    })),
  );
}

/** What a basket costs, line by line. It adds up to the total that the app shows. */
export function basketCharge(
  basket: ChargedBasket,
  lines: readonly (ExtrasLine & Named)[],
): ChargeLine[] {
  if (basket.status === 'cancelled') return [];
  const { price_cents, credit_cents } = basketTotals(basket);
  const own = (kind: ChargeLine['kind'], unit_price_cents: number) => ({
    kind,
    qty: 1,
    unit_price_cents,
    tax_rate: basket.tax_rate,
  });
  return [
    own(basket.is_free ? 'free_basket' : 'basket', price_cents),
    ...(credit_cents > 0 ? [own('shortage', -credit_cents)] : []),
    ...productLines(lines, soldExtras),
  ];
}

export function orderCharge(
  order: { voided_at: string | null },
  lines: readonly (SuppliedLine & Named)[],
): ChargeLine[] {
  return order.voided_at ? [] : productLines(lines, soldOn);
}

export function takenBack(lines: readonly ChargeLine[]): ChargeLine[] {
  return lines.map((line) => ({ ...line, qty: -line.qty }));
}

/** The lines that turn what statements have charged into what is right now. */
export function correction(
  charged: readonly ChargeLine[],
  right: readonly ChargeLine[],
): ChargeLine[] {
  const net = new Map<string, ChargeLine>();
  for (const line of [...takenBack(charged), ...right]) {
    const key = [line.kind, line.product_id, line.unit_price_cents, line.tax_rate].join();
    net.set(key, { ...line, qty: line.qty + (net.get(key)?.qty ?? 0) });
  }
  return [...net.values()].filter((line) => line.qty !== 0);
}

export interface TaxTotal {
  tax_rate: number;
  /** With the tax. */
  gross_cents: number;
  tax_cents: number;
}

/** The tax within some lines, rounded once for each rate. A refund rounds as its charge did. */
export function taxByRate(lines: readonly ChargeLine[]): TaxTotal[] {
  const gross = new Map<number, number>();
  for (const { tax_rate, qty, unit_price_cents } of lines)
    gross.set(tax_rate, (gross.get(tax_rate) ?? 0) + qty * unit_price_cents);
  return [...gross]
    .sort(([a], [b]) => a - b)
    .map(([tax_rate, gross_cents]) => {
      const tax = Math.round((Math.abs(gross_cents) * tax_rate) / (10_000 + tax_rate));
      return { tax_rate, gross_cents, tax_cents: gross_cents < 0 ? 0 - tax : tax };
    });
}
