import { type Product, Refusal, type Role } from '@food-basket/api';
import type { StaffProduct } from '@food-basket/api/staff';
import type { Allergen } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { found } from '../../refusals.ts';
import { byName } from '../../texts/by-name.ts';
import { SOLD_TO } from '../stock/shelf.ts';

export function withAllergens<Row extends { allergens: string }>(
  row: Row,
): Omit<Row, 'allergens'> & { allergens: Allergen[] } {
  return { ...row, allergens: JSON.parse(row.allergens) };
}

export async function listProductsOnSale({ tx }: Context, role: Role): Promise<Product[]> {
  const rows = await tx
    .selectFrom('product')
    .select([
      'id',
      'name',
      'unit',
      'price_cents',
      'category_id',
      'stock',
      'for_baskets',
      'for_trade',
      'active',
      'picture',
      'description',
      'origin',
      'allergens',
    ])
    .where('active', '=', true)
    .where(SOLD_TO[role], '=', true)
    .execute();
  return rows.sort(byName).map(withAllergens);
}

export async function listAllProducts({ tx }: Context): Promise<StaffProduct[]> {
  return (await tx.selectFrom('product').selectAll().execute()).sort(byName).map(withAllergens);
}

export async function getProduct({ tx }: Context, id: string): Promise<StaffProduct> {
  return withAllergens(
    found(
      await tx.selectFrom('product').selectAll().where('id', '=', id).executeTakeFirst(),
      'product',
    ),
  );
}

/** For default contents, which staff may fill with any product that exists. */
export async function requireProducts(
  { tx }: Context,
  lines: readonly { product_id: string }[],
): Promise<void> {
  const ids = lines.map((line) => line.product_id);
  if (ids.length === 0) return;
  const known = await tx.selectFrom('product').select('id').where('id', 'in', ids).execute();
  const unknown = ids.filter((id) => !known.some((product) => product.id === id));
  if (unknown.length > 0)
    throw new Refusal('invalid', 'Some of these products do not exist', { product_ids: unknown });
}
