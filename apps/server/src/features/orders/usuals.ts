import type { Usual } from '@food-basket/api';
import type { Context } from '../../context.ts';

/** Only recent orders count, so that the usuals follow the menu and the season. */
const RECENT_ORDERS = 24;
const MAX_USUALS = 20;

export async function listUsuals({ tx }: Context, clientId: string): Promise<Usual[]> {
  const recent = tx
    .selectFrom('trade_order')
    .select(['id', 'dated_at'])
    .where('client_id', '=', clientId)
    .where('status', '=', 'placed')
    .where('voided_at', 'is', null)
    .orderBy('dated_at', 'desc')
    .orderBy('id', 'desc')
    .limit(RECENT_ORDERS);
  const lines = await tx
    .selectFrom(recent.as('recent'))
    .innerJoin('order_line', 'order_id', 'recent.id')
    .innerJoin('product', 'product.id', 'product_id')
    .select(['product_id', 'qty', 'note'])
    .where('qty', '>', 0)
    .where('product.active', '=', true)
    .where('for_trade', '=', true)
    .orderBy('recent.dated_at', 'desc')
    .orderBy('recent.id', 'desc')
    .orderBy('position')
    .execute();
  return [...Map.groupBy(lines, (line) => line.product_id).values()]
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_USUALS)
    .flatMap((times) => times.slice(0, 1));
}
