import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@food-basket/api';
import type { NewProduct, ProductEdits, StaffProduct } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { newId } from '../../db/ids.ts';
import { wrongField } from '../../refusals.ts';
import { requirePicture } from '../pictures/photos.ts';
import { moveStock } from '../stock/ledger.ts';
import { findCategory } from './categories.ts';
import { getProduct } from './products.ts';

export async function createProduct(
  context: Context,
  { stock, ...fields }: NewProduct,
): Promise<StaffProduct> {
  const product = { ...fields, id: newId() };
  await requireFit(context, product);
  await requirePicture(context, product.picture);
  await context.tx
    .insertInto('product')
    .values({ ...product, allergens: JSON.stringify(product.allergens) })
    .execute();
  await moveStock(context, [{ product_id: product.id, delta: stock, kind: 'opening' }]);
  return getProduct(context, product.id);
}

export async function updateProduct(
  context: Context,
  id: string,
  changes: ProductEdits,
  seen: ProductEdits = {},
): Promise<StaffProduct> {
  const stored = await getProduct(context, id);
  requireAsSeen(stored, changes, seen);
  const product = { ...stored, ...changes };
  await requireFit(context, product);
  await requirePicture(context, changes.picture);
  await context.tx
    .updateTable('product')
    .set({ ...changes, allergens: JSON.stringify(product.allergens) })
    .where('id', '=', id)
    .execute();
  return product;
}

/** Two people may edit one product at once, unless they give the same field different values. */
function requireAsSeen(stored: StaffProduct, changes: ProductEdits, seen: ProductEdits) {
  const overtaken = (Object.keys(seen) as (keyof ProductEdits)[]).filter((field) =>
    [seen, changes].every((values) => !isDeepStrictEqual(values[field], stored[field])),
  );
  if (overtaken.length === 0) return;
  const fields = Object.fromEntries(
    overtaken.map((field) => [field, 'Someone else has just changed this']),
  );
  throw new Refusal('conflict', `Someone else has just changed ${stored.name}`, { fields });
}

/** A product is known by its code, or by its name and unit when it has none. */
async function requireFit(
  context: Context,
  {
    id,
    code,
    name,
    unit,
    category_id,
  }: Pick<NewProduct, 'code' | 'name' | 'unit' | 'category_id'> & { id: string },
) {
  if (!(await findCategory(context, category_id)))
    throw wrongField('category_id', 'There is no such category');

  const twin = await context.tx
    .selectFrom('product')
    .select('id')
    .where((eb) => eb.and(code ? { code } : { code: null, name, unit }))
    .where('id', '!=', id)
    .executeTakeFirst();
  if (twin && code) throw wrongField('code', `Another product has the code ${code}`, 'conflict');
  if (twin)
    throw wrongField('name', `Another product is called ${name} and has the same unit`, 'conflict');
}
