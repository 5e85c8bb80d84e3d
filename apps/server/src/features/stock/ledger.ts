import { Refusal } from '@food-basket/api';
import { type Sold, stockChanges } from '@food-basket/rules';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { chunks, insertAll } from '../../db/bulk.ts';
import { isPostgres } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { prepared } from '../../db/prepared.ts';
import type { MovementKind } from '../../db/tables/catalog.ts';

export interface Movement {
  product_id: string;
  delta: number;
  kind: MovementKind;
  /** The order or the basket that moves it. */
  subject_id?: string;
  reason?: string | undefined;
}

/** The movements that follow when what a basket or an order has bought changes. */
export function movementsBetween(
  before: readonly Sold[],
  after: readonly Sold[],
  kind: MovementKind,
  subject_id: string,
): Movement[] {
  return stockChanges(before, after).map((change) => ({ ...change, kind, subject_id }));
}

export function outOfStock(productIds: string[]): Refusal {
  return new Refusal('out_of_stock', 'There is not enough of some products', {
    product_ids: productIds,
  });
}

// Locking in the order of the ids keeps two buyers from waiting for each other.
const lockProducts = prepared((tx, { ids }: { ids: string[] }) =>
  tx.selectFrom('product').select('id').where('id', 'in', ids).orderBy('id').forNoKeyUpdate(),
);

const addToStock = prepared((tx, { ids, deltas }: { ids: string[]; deltas: number[] }) => {
  const cases = ids.map((id, index) => sql`when ${id} then cast(${deltas[index]} as integer)`);
  const stock = sql<number>`stock + case id ${sql.join(cases, sql` `)} end`;
  return tx
    .updateTable('product')
    .set({ stock })
    .where('id', 'in', ids)
    .where(stock, '>=', 0)
    .returning('id');
});

/**
 * The only way in which stock changes, so a product's stock is always the sum of its movements.
 * Refuses, naming the products, if any would go below 0.
 */
export async function moveStock(
  { tx, actorId, now }: Context,
  movements: readonly Movement[],
): Promise<void> {
  const moving = movements.filter((movement) => movement.delta !== 0);
  const totals = new Map<string, number>();
  for (const { product_id, delta } of moving)
    totals.set(product_id, (totals.get(product_id) ?? 0) + delta);

  const short = [];
  for (const ids of chunks([...totals.keys()].sort(), 100)) {
    if (isPostgres(tx)) await lockProducts(tx, { ids });
    const moved = await addToStock(tx, { ids, deltas: ids.map((id) => totals.get(id) ?? 0) });
    if (moved.length < ids.length)
      short.push(...ids.filter((id) => !moved.some((row) => row.id === id)));
  }
  if (short.length > 0) throw outOfStock(short);

  await insertAll(
    tx,
    'stock_movement',
    moving.map(({ product_id, delta, kind, subject_id, reason }) => ({
      id: newId(),
      product_id,
      delta,
      kind,
      subject_id: subject_id ?? null,
      actor_id: actorId,
      reason: reason || null,
      created_at: now,
    })),
  );
}
