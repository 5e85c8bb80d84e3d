import type { Context } from '../../../context.ts';
import { insertAll } from '../../../db/bulk.ts';
import { listCategories } from '../../catalog/categories.ts';
import { moveStock } from '../../stock/ledger.ts';
import type { Named } from '../named.ts';
import { changedMeanwhile, type InSteps, stockMoved } from '../storing.ts';
import { readCatalog, type StoredProduct } from './stored.ts';

export interface ProductChanges {
  kind: 'products';
  /** Of the catalog against which they were worked out. */
  version: string;
  categories: Named[];
  added: StoredProduct[];
  changed: Omit<StoredProduct, 'stock'>[];
  counts: { id: string; seen: number; count: number }[];
}

const reason = 'Import';

export async function storeProducts(context: Context, changes: ProductChanges, inSteps: InSteps) {
  const { tx } = context;
  const { products, version } = await readCatalog(context);
  if (version !== changes.version) throw changedMeanwhile();
  const seen = new Map(changes.counts.map((count) => [count.id, count.seen]));
  const moved = products.filter(({ id, stock }) => (seen.get(id) ?? stock) !== stock);
  if (moved.length > 0) throw stockMoved(moved);

  const lastSort = (await listCategories(context)).at(-1)?.sort ?? 0;
  await inSteps(
    changes.categories.map((category, index) => ({ ...category, sort: lastSort + index + 1 })),
    (some) => insertAll(tx, 'category', some),
  );
  await inSteps(changes.changed, (some) => insertAll(tx, 'product', some, { orUpdateBy: 'id' }));
  await inSteps(changes.added, async (some) => {
    await insertAll(
      tx,
      'product',
      some.map((product) => ({ ...product, stock: 0 })),
    );
    await moveStock(
      context,
      some.map(({ id, stock }) => ({ product_id: id, delta: stock, kind: 'opening', reason })),
    );
  });
  await inSteps(changes.counts, (some) =>
    moveStock(
      context,
      some.map(({ id, seen, count }) => ({
        product_id: id,
        delta: count - seen,
        kind: 'count',
        reason,
      })),
    ),
  );
}
