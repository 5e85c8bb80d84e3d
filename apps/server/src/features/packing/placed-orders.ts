import type { List } from '@food-basket/api';
import type { PlacedOrder, PlacedOrderDetail } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { newestFirst } from '../../db/paging.ts';
import { found } from '../../refusals.ts';
import { linesOfOrders, selectOrders, toOrder } from '../orders/read-orders.ts';

export function selectPlacedOrders(context: Context) {
  return selectOrders(context)
    .innerJoin('profile', 'profile.id', 'client_id')
    .select(['display_name as client_name', 'phone as client_phone'])
    .where('pickup_date', 'is not', null)
    .$narrowType<{ pickup_date: string }>();
}

type PlacedOrders = ReturnType<typeof selectPlacedOrders>;

export async function listComingOrders(context: Context): Promise<PlacedOrder[]> {
  const rows = await selectPlacedOrders(context)
    .where('pickup_date', '>=', context.today)
    .orderBy('pickup_date')
    .orderBy('dated_at', 'desc')
    .orderBy('trade_order.id', 'desc')
    .execute();
  return rows.map((row) => toOrder(context, row));
}

export async function listPastOrders(
  context: Context,
  cursor: string | undefined,
): Promise<List<PlacedOrder>> {
  const page = await newestFirst(
    selectPlacedOrders(context).where('pickup_date', '<', context.today),
    { cursor, by: ['pickup_date', 'trade_order.id'], keyOf: (row) => [row.pickup_date, row.id] },
  );
  return { ...page, items: page.items.map((row) => toOrder(context, row)) };
}

export async function withLines(
  context: Context,
  orders: PlacedOrders,
): Promise<PlacedOrderDetail[]> {
  const rows = await orders.execute();
  const lines = await linesOfOrders(
    context,
    rows.map(({ id }) => id),
  );
  return rows.map((row) => ({ ...toOrder(context, row), lines: lines.get(row.id) ?? [] }));
}

export async function getPlacedOrder(context: Context, id: string): Promise<PlacedOrderDetail> {
  const wanted = selectPlacedOrders(context).where('trade_order.id', '=', id);
  const [order] = await withLines(context, wanted);
  return found(order, 'order');
}
