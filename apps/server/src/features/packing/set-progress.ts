import { Refusal } from '@food-basket/api';
import type { ProgressChange } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { chunks } from '../../db/bulk.ts';
import { notify } from '../notices/send-notices.ts';
import { selectPlacedOrders } from './placed-orders.ts';

/** Any step may be taken back. A client is told when an order becomes ready, unless it was collected. */
export async function setProgress(context: Context, { order_ids, progress }: ProgressChange) {
  const changed = [];
  for (const ids of chunks(order_ids)) {
    const orders = await selectPlacedOrders(context).where('trade_order.id', 'in', ids).execute();
    if (orders.length < ids.length) throw new Refusal('not_found', 'There is no such order');
    const voided = orders.find((order) => order.voided_at);
    if (voided) throw new Refusal('conflict', `The order of ${voided.client_name} has been voided`);
    await context.tx.updateTable('trade_order').set({ progress }).where('id', 'in', ids).execute();
    changed.push(...orders.filter((order) => order.progress !== progress));
  }

  const nowReady = changed.filter(
    (order) => progress === 'ready' && order.progress !== 'collected',
  );
  await notify(
    context,
    nowReady.map((order) => ({
      recipient_id: order.client_id,
      audience: 'trade',
      kind: 'order_ready',
      params: { date: order.pickup_date, place: order.pickup_point_name ?? '' },
    })),
  );
  return {
    orders: changed.length,
    clients_told: new Set(nowReady.map((order) => order.client_id)).size,
  };
}
