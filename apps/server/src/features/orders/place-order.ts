import {
  type Placed,
  type Placing,
  type Profile,
  Refusal,
  type WantedLine,
} from '@food-basket/api';
import { fitToStock, shortfall } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { newId } from '../../db/ids.ts';
import { activePickupPoint } from '../calendar/pickup-points.ts';
import { queueMail } from '../outbox/queue-mail.ts';
import { moveStock, outOfStock } from '../stock/ledger.ts';
import { takeShelf } from '../stock/shelf.ts';
import { findOrder, type OrderRow, orderLines } from './read-orders.ts';
import { deleteSavedOrder } from './saved-order.ts';
import { storeOrder } from './store-order.ts';

/** Places `lines`, all or nothing, or turns the saved order into a placed one as far as stock goes. */
export async function placeOrder(
  context: Context,
  client: Profile,
  { order_id, edited_lines, lines = [], ...terms }: Placing,
): Promise<Placed> {
  if (!order_id) return placeLines(context, client, { ...terms, lines, whenShort: 'refuse' });

  const saved = await findOrder(context, order_id, client.id);
  if (saved.status !== 'saved')
    throw new Refusal('not_saved', 'This order has already been placed');
  const wanted = edited_lines ?? (await orderLines(context, order_id));
  await deleteSavedOrder(context, client.id);
  return placeLines(context, client, { ...terms, lines: wanted, whenShort: 'fit', saved });
}

export interface LinesToPlace
  extends Pick<Placing, 'pickup_point_id' | 'pickup_date' | 'expected_prices'> {
  lines: WantedLine[];
  /** `fit` drops what is sold out and clamps the rest. */
  whenShort: 'refuse' | 'fit';
  /** The saved order whose place this one takes. */
  saved?: OrderRow;
}

export async function placeLines(
  context: Context,
  client: Profile,
  order: LinesToPlace,
): Promise<Placed> {
  const point = await activePickupPoint(context, order.pickup_point_id ?? client.pickup_point_id);
  const pickup_date = order.pickup_date ?? point.pickup_dates[0];
  if (!pickup_date || !point.pickup_dates.includes(pickup_date)) {
    throw new Refusal('date_closed', `${point.name} takes no orders for that date`);
  }

  const shelf = await takeShelf(context, 'trade', order.lines);
  if (order.whenShort === 'refuse') shelf.requireStock(order.lines);
  const lines = fitToStock(order.lines, shelf.stockOf);
  if (lines.length === 0) throw outOfStock(order.lines.map((line) => line.product_id));
  shelf.requirePrices(lines, order.expected_prices);

  const { id = newId(), created_at = context.now, duplicated_from = null } = order.saved ?? {};
  await moveStock(
    context,
    lines.map(({ product_id, qty }) => ({
      product_id,
      delta: -qty,
      kind: 'order',
      subject_id: id,
    })),
  );
  const head = {
    id,
    client_id: client.id,
    pickup_point_id: point.id,
    pickup_date,
    created_at,
    placed_at: context.now,
    duplicated_from,
  };
  const total_cents = await storeOrder(context, { ...head, status: 'placed' }, lines, shelf);

  await queueMail(context, [{ account_id: client.id, kind: 'order', subject_id: id }]);

  const { removed, reduced } = shortfall(order.lines, lines);
  return {
    order_id: id,
    removed: removed.map((line) => line.product_id),
    reduced: reduced.map(({ product_id, placed_qty }) => ({ product_id, qty: placed_qty })),
    pickup_date,
    total_cents,
  };
}
