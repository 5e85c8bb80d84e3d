import { type OrderDetail, Refusal } from '@food-basket/api';
import { soldOn } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { chunks } from '../../db/bulk.ts';
import { notify } from '../notices/send-notices.ts';
import { movementsBetween, moveStock } from '../stock/ledger.ts';
import { findOrder, getOrder } from './read-orders.ts';

/** Voids one order and tells its client. Voiding twice changes nothing. */
export async function voidOrder(context: Context, id: string): Promise<OrderDetail> {
  const order = await findOrder(context, id);
  if (!order.pickup_date) throw new Refusal('not_placed', 'Only a placed order can be voided');
  if (!order.voided_at) {
    await voidOrders(context, [id]);
    await notify(context, [
      {
        recipient_id: order.client_id,
        audience: 'trade',
        kind: 'order_voided',
        params: { date: order.pickup_date },
      },
    ]);
  }
  return getOrder(context, id);
}

/** Voids placed orders and returns their stock. What fell short or was collected does not go back on sale. */
export async function voidOrders(context: Context, orderIds: readonly string[]): Promise<void> {
  const { tx, now } = context;
  for (const ids of chunks(orderIds)) {
    const lines = await tx
      .selectFrom('order_line')
      .innerJoin('trade_order', 'trade_order.id', 'order_id')
      .selectAll('order_line')
      .where('order_id', 'in', ids)
      .where('voided_at', 'is', null)
      .where('progress', '!=', 'collected')
      .execute();
    await moveStock(
      context,
      lines.flatMap((line) => movementsBetween(soldOn(line), [], 'void', line.order_id)),
    );
    await tx
      .updateTable('trade_order')
      .set({ voided_at: now, is_charged: false })
      .where('id', 'in', ids)
      .where('voided_at', 'is', null)
      .execute();
  }
}
