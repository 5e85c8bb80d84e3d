import type { Claim } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { byName } from '../../texts/by-name.ts';
import { basketsOn, ordersOn } from './day.ts';

const PERSON = ['profile.id as person_id', 'display_name as person_name'] as const;

export type BasketClaim = Awaited<ReturnType<typeof basketClaims>>[number];
export type OrderClaim = Awaited<ReturnType<typeof orderClaims>>[number];

/** One product's lines in a date's baskets. */
export async function basketClaims(context: Context, date: string, productId: string) {
  const lines = await basketsOn(context, date)
    .innerJoin('basket_line', 'basket_id', 'basket.id')
    .innerJoin('profile', 'profile.id', 'member_id')
    .selectAll('basket_line')
    .select(['basket.id', ...PERSON])
    .where('product_id', '=', productId)
    .execute();
  return lines.map((line) => ({
    ...line,
    kind: 'basket' as const,
    qty: line.default_qty + line.added_qty,
    missing_qty: line.missing_default_qty + line.missing_added_qty,
    note: null,
  }));
}

/** One product's lines in a date's orders. */
export async function orderClaims(context: Context, date: string, productId: string) {
  const lines = await ordersOn(context, date)
    .innerJoin('order_line', 'order_id', 'trade_order.id')
    .innerJoin('profile', 'profile.id', 'client_id')
    .selectAll('order_line')
    .select(['trade_order.id', ...PERSON])
    .where('product_id', '=', productId)
    .execute();
  return lines.map((line) => ({
    ...line,
    kind: 'order' as const,
    missing_qty: line.qty - line.supplied_qty,
  }));
}

/** Orders first, then baskets, each by name. */
export async function listClaims(
  context: Context,
  date: string,
  productId: string,
): Promise<Claim[]> {
  const toClaim = (line: BasketClaim | OrderClaim): Claim => ({
    kind: line.kind,
    id: line.id,
    person_id: line.person_id,
    name: line.person_name,
    qty: line.qty,
    missing_qty: line.missing_qty,
    substitute_id: line.missing_qty > 0 ? line.substitute_id : null,
    note: line.note,
  });
  return [
    ...(await orderClaims(context, date, productId)).map(toClaim).sort(byName),
    ...(await basketClaims(context, date, productId)).map(toClaim).sort(byName),
  ];
}
