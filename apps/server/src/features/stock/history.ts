import type { List } from '@food-basket/api';
import type { StockMovement } from '@food-basket/api/staff';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { newestFirst } from '../../db/paging.ts';

/** A product's movements, newest first, each with who made it and the stock that it left. */
export async function listMovements(
  context: Context,
  productId: string,
  cursor: string | undefined,
): Promise<List<StockMovement>> {
  const movements = context.tx
    .selectFrom('stock_movement as movement')
    .leftJoin('account', 'account.id', 'movement.actor_id')
    .leftJoin('profile', 'profile.id', 'movement.actor_id')
    .select(['movement.id', 'movement.created_at', 'delta', 'kind', 'reason'])
    .select((eb) => eb.fn.coalesce('display_name', 'staff_name').as('actor_name'))
    .where('product_id', '=', productId);
  const page = await newestFirst(movements, {
    cursor,
    by: ['movement.created_at', 'movement.id'],
    keyOf: (row) => [row.created_at, row.id],
  });

  const [newest] = page.items;
  let stock = newest ? await stockAfter(context, productId, newest) : 0;
  const items = page.items.map((movement) => {
    const stock_after = stock;
    stock -= movement.delta;
    return { ...movement, stock_after };
  });
  return { ...page, items };
}

/** Counted back from today's stock, so the cost does not grow with the product's history. */
async function stockAfter(
  { tx }: Context,
  productId: string,
  { created_at, id }: { created_at: string; id: string },
) {
  const since = tx
    .selectFrom('stock_movement')
    .select(sql<number>`coalesce(sum(delta), 0)`.as('moved'))
    .where('product_id', '=', productId)
    .where(sql<boolean>`(created_at, id) > (${created_at}, ${id})`);
  const { stock, moved } = await tx
    .selectFrom('product')
    .select(['stock', since.as('moved')])
    .where('id', '=', productId)
    .executeTakeFirstOrThrow();
  return stock - Number(moved);
}
