// What people owe, worked out as docs/billing.md says and with none of the product's code.

export const sum = (items, amountOf) => items.reduce((total, item) => total + amountOf(item), 0);

/** `sold` units cost `price` each, and `short` of them did not come. Nor did `shortIncluded` default units. */
const NO_LINE = { sold: 0, price: 0, short: 0, shortIncluded: 0, credit: 0, substitutePrice: 0 };

function lineOf(sale, product) {
  sale.lines[product.id] ??= { ...NO_LINE };
  return sale.lines[product.id];
}

export function sell(sale, product, qty) {
  const line = lineOf(sale, product);
  if (line.sold === 0) line.price = product.price_cents;
  if (qty < line.sold) line.short = Math.max(0, line.short - (line.sold - qty));
  line.sold = qty;
}

export function cut(sale, product, missing, substitute) {
  const line = lineOf(sale, product);
  if (missing === line.short + line.shortIncluded && substitute === line.substitute) return;
  line.short = Math.min(missing, line.sold);
  line.shortIncluded = missing - line.short;
  line.substitute = substitute;
  line.substitutePrice = Math.min(substitute?.price_cents ?? 0, line.price);
  line.credit = substitute ? 0 : product.price_cents;
}

/** Of a basket, or of an order, which is a sale with no price of its own. */
export function costOf({ isCancelled, isFree, price = 0, lines }) {
  if (isCancelled) return 0;
  const all = Object.values(lines);
  const credit = sum(all, (line) => line.shortIncluded * line.credit);
  return (
    (isFree ? 0 : Math.max(0, price - credit)) +
    sum(all, (line) => (line.sold - line.short) * line.price + line.short * line.substitutePrice)
  );
}

export function accountOf({ sales, entries }, person, today) {
  const recorded = (kind) =>
    sum(entries, (entry) =>
      entry.person === person && entry.kind === kind && !entry.isUndone ? entry.cents : 0,
    );
  const sold = sum(sales, (sale) =>
    sale.person === person && sale.date < today ? costOf(sale) : 0,
  );
  return {
    charges: sold + recorded('fee') - recorded('credit'),
    payments: recorded('payment') - recorded('refund'),
  };
}
