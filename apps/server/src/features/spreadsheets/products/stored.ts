import type { Selectable } from 'kysely';
import type { Context } from '../../../context.ts';
import type { Tables } from '../../../db/tables/index.ts';
import { digest } from '../../accounts/secrets.ts';

export type StoredProduct = Omit<Selectable<Tables['product']>, 'picture'>;

/** `version` changes with anything here but stock, which sales move all day. */
export async function readCatalog({ tx }: Context) {
  const categories = await tx.selectFrom('category').select(['id', 'name']).orderBy('id').execute();
  const products: StoredProduct[] = await tx
    .selectFrom('product')
    .select([
      'id',
      'code',
      'name',
      'unit',
      'price_cents',
      'tax_rate',
      'category_id',
      'stock',
      'for_baskets',
      'for_trade',
      'active',
      'description',
      'origin',
      'allergens',
    ])
    .orderBy('id')
    .execute();
  const version = digest(
    JSON.stringify([categories, products.map((product) => ({ ...product, stock: 0 }))]),
  );
  return { categories, products, version };
}
