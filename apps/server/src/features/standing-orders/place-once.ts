import type { Profile } from '@food-basket/api';
import { fitToStock, shortfall } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import type { NoticeContent } from '../notices/kinds/index.ts';
import { placeLines } from '../orders/place-order.ts';
import { takeShelf } from '../stock/shelf.ts';
import { standingLines } from './read-standing.ts';

/** Places a standing order for one date, as far as stock goes. Returns what to tell the client. */
export async function placeOnce(
  context: Context,
  client: Profile,
  id: string,
  date: string,
): Promise<NoticeContent> {
  const wanted = await standingLines(context, [id]);
  const lines = fitToStock(wanted, (await takeShelf(context, 'trade', wanted)).stockOf);
  if (lines.length === 0) {
    return { kind: 'standing_sold_out', params: { date, names: wanted.map(({ name }) => name) } };
  }
  const { total_cents: total } = await placeLines(context, client, {
    lines,
    pickup_date: date,
    whenShort: 'fit',
  });

  const repriced = lines.filter((line) => line.unit_price_cents !== line.known_price_cents);
  for (const { product_id, unit_price_cents } of repriced) {
    await context.tx
      .updateTable('standing_line')
      .set({ known_price_cents: unit_price_cents })
      .where('standing_order_id', '=', id)
      .where('product_id', '=', product_id)
      .execute();
  }

  const { removed, reduced } = shortfall(wanted, lines);
  const details = [
    ...removed.map(({ name }) => ({ text: 'removed', name })),
    ...reduced.map(({ name, qty, placed_qty }) => ({
      text: 'reduced',
      name,
      from: qty,
      to: placed_qty,
    })),
    ...repriced.map((line) => ({
      text: 'repriced',
      name: line.name,
      from: line.known_price_cents,
      to: line.unit_price_cents,
    })),
  ];
  return details.length > 0
    ? { kind: 'standing_changed', params: { date, total, details } }
    : { kind: 'standing_placed', params: { date, total } };
}
