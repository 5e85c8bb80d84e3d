import type { WantedLine } from '@food-basket/api';
import { cleanNote, linesTotal } from '@food-basket/rules';
import type { Insertable } from 'kysely';
import type { Context } from '../../context.ts';
import { insertAll } from '../../db/bulk.ts';
import type { Tables } from '../../db/tables/index.ts';
import type { Shelf } from '../stock/shelf.ts';

type OrderHead = Omit<Insertable<Tables['trade_order']>, 'total_cents' | 'line_count' | 'dated_at'>;

/** Stores an order whose lines keep today's name, unit, price and tax rate. Returns its total. */
export async function storeOrder(
  { tx, now }: Context,
  head: OrderHead,
  wanted: readonly WantedLine[],
  shelf: Shelf,
): Promise<number> {
  const lines = wanted.map(({ product_id, qty, note }, position) => {
    const { name, unit, price_cents, tax_rate } = shelf.product(product_id);
    return {
      order_id: head.id,
      product_id,
      position,
      name,
      unit,
      qty,
      supplied_qty: qty,
      unit_price_cents: price_cents,
      tax_rate,
      note: cleanNote(note),
    };
  });
  const total_cents = linesTotal(lines);
  await insertAll(tx, 'trade_order', [
    { ...head, total_cents, line_count: lines.length, dated_at: now },
  ]);
  await insertAll(tx, 'order_line', lines);
  return total_cents;
}
