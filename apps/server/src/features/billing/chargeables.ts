import { basketCharge, type ChargeLine, isOpen, orderCharge } from '@food-basket/rules';
import { type SqlBool, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { byName } from '../../texts/by-name.ts';
import { settleMembers } from '../baskets/settle.ts';

/** A basket or an order, with what it costs now. */
export interface Chargeable {
  id: string;
  person_id: string;
  date: string;
  lines: ChargeLine[];
}

const SUBSTITUTE_NAME = [
  'substitute.name as substitute_name',
  'substitute.unit as substitute_unit',
] as const;

// Spelt as in the partial indexes, or SQLite would not use them.
const UNCHARGED = sql<SqlBool>`not is_charged`;

/** The ids of the baskets and orders whose day is over, and that are new or changed since they were charged. */
export async function findDue({ tx, today }: Context, personId?: string) {
  const baskets = await tx
    .selectFrom('basket')
    .select('id')
    .where(UNCHARGED)
    .where('delivery_date', '<', today)
    .where((eb) => eb.and({ member_id: personId }))
    .orderBy('member_id')
    .execute();
  const orders = await tx
    .selectFrom('trade_order')
    .select('id')
    .where(UNCHARGED)
    .where('pickup_date', '<', today)
    .where('status', '=', 'placed')
    .where((eb) => eb.and({ client_id: personId }))
    .orderBy('client_id')
    .execute();
  return { baskets: baskets.map(({ id }) => id), orders: orders.map(({ id }) => id) };
}

export async function priceBaskets(context: Context, ids: string[]): Promise<Chargeable[]> {
  const { tx } = context;
  // Whether a basket is free is fixed only once it is settled.
  const statuses = await tx
    .selectFrom('basket')
    .select(['member_id', 'status'])
    .where('id', 'in', ids)
    .execute();
  await settleMembers(
    context,
    statuses.filter(isOpen).map((basket) => basket.member_id),
  );

  const baskets = await tx.selectFrom('basket').selectAll().where('id', 'in', ids).execute();
  const extras = await tx
    .selectFrom('basket_line')
    .innerJoin('product', 'product.id', 'product_id')
    .leftJoin('product as substitute', 'substitute.id', 'substitute_id')
    .selectAll('basket_line')
    .select(['product.name', 'product.unit', ...SUBSTITUTE_NAME])
    .where('basket_id', 'in', ids)
    .where('added_qty', '>', 0)
    .execute();
  const byBasket = Map.groupBy(extras, (line) => line.basket_id);
  return baskets.map((basket) => ({
    id: basket.id,
    person_id: basket.member_id,
    date: basket.delivery_date,
    lines: basketCharge(basket, byBasket.get(basket.id)?.sort(byName) ?? []),
  }));
}

export async function priceOrders({ tx }: Context, ids: string[]): Promise<Chargeable[]> {
  const orders = await tx
    .selectFrom('trade_order')
    .select(['id', 'client_id as person_id', 'pickup_date as date', 'voided_at'])
    .where('id', 'in', ids)
    .$narrowType<{ date: string }>()
    .execute();
  const lines = await tx
    .selectFrom('order_line')
    .leftJoin('product as substitute', 'substitute.id', 'substitute_id')
    .selectAll('order_line')
    .select(SUBSTITUTE_NAME)
    .where('order_id', 'in', ids)
    .orderBy('position')
    .execute();
  const byOrder = Map.groupBy(lines, (line) => line.order_id);
  return orders.map((order) => ({
    ...order,
    lines: orderCharge(order, byOrder.get(order.id) ?? []),
  }));
}
