import type { List, Order, OrderDetail, OrderLine } from '@food-basket/api';
import type { InferResult } from 'kysely';
import type { Context } from '../../context.ts';
import { chunks } from '../../db/bulk.ts';
import { newestFirst } from '../../db/paging.ts';
import { found } from '../../refusals.ts';
import { toWallTime } from '../../time.ts';
import { SUBSTITUTE_COLUMNS, withSubstitute } from '../catalog/substitutes.ts';

export function selectOrders({ tx }: Context) {
  return tx
    .selectFrom('trade_order')
    .leftJoin('pickup_point', 'pickup_point.id', 'trade_order.pickup_point_id')
    .select([
      'trade_order.id',
      'client_id',
      'status',
      'progress',
      'voided_at',
      'trade_order.pickup_point_id',
      'pickup_point.name as pickup_point_name',
      'pickup_date',
      'total_cents',
      'line_count',
      'trade_order.created_at',
      'placed_at',
      'dated_at',
      'duplicated_from',
    ]);
}

export type OrderRow = InferResult<ReturnType<typeof selectOrders>>[number];

export function toOrder<Row extends OrderRow>({ settings }: Context, { dated_at, ...row }: Row) {
  return { ...row, dated_local: toWallTime(dated_at, settings.time_zone) };
}

/** Staff, who may see any client's order, give no client. */
export async function findOrder(
  context: Context,
  id: string,
  clientId?: string,
): Promise<OrderRow> {
  const order = await selectOrders(context).where('trade_order.id', '=', id).executeTakeFirst();
  return found(clientId && order?.client_id !== clientId ? undefined : order, 'order');
}

/** Each order's lines, by its id. */
export async function linesOfOrders(
  { tx }: Context,
  orderIds: readonly string[],
): Promise<Map<string, OrderLine[]>> {
  const byOrder = new Map(orderIds.map((id): [string, OrderLine[]] => [id, []]));
  for (const ids of chunks(orderIds)) {
    const lines = await tx
      .selectFrom('order_line')
      .leftJoin('product as substitute', 'substitute.id', 'substitute_id')
      .select(['order_id', 'product_id', 'order_line.name', 'order_line.unit', 'qty'])
      .select(['supplied_qty', 'unit_price_cents', 'note', ...SUBSTITUTE_COLUMNS])
      .where('order_id', 'in', ids)
      .orderBy('position')
      .execute();
    for (const { order_id, ...line } of lines)
      byOrder.get(order_id)?.push(withSubstitute(line, line.qty - line.supplied_qty));
  }
  return byOrder;
}

export async function orderLines(context: Context, orderId: string): Promise<OrderLine[]> {
  return (await linesOfOrders(context, [orderId])).get(orderId) ?? [];
}

export async function getOrder(
  context: Context,
  id: string,
  clientId?: string,
): Promise<OrderDetail> {
  return {
    ...toOrder(context, await findOrder(context, id, clientId)),
    lines: await orderLines(context, id),
  };
}

export async function listOrders(
  context: Context,
  clientId: string,
  cursor: string | undefined,
): Promise<List<Order>> {
  const page = await newestFirst(selectOrders(context).where('client_id', '=', clientId), {
    cursor,
    by: ['dated_at', 'trade_order.id'],
    keyOf: (row) => [row.dated_at, row.id],
  });
  return { ...page, items: page.items.map((row) => toOrder(context, row)) };
}
