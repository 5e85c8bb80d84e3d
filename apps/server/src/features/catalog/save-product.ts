import type { NewProduct, StaffProduct } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { newId } from '../../db/ids.ts';
import { wrongField } from '../../refusals.ts';
import { moveStock } from '../stock/ledger.ts';
import { getProduct } from './products.ts';

export async function createProduct(
  context: Context,
  { stock, ...fields }: NewProduct,
): Promise<StaffProduct> {
  const product = { ...fields, id: newId() };
  await requireFit(context, product);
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
  changes: Partial<Omit<NewProduct, 'stock'>>,
): Promise<StaffProduct> {
  const product = { ...(await getProduct(context, id)), ...changes };
  await requireFit(context, product);
  await context.tx
    .updateTable('product')
    .set({ ...changes, allergens: JSON.stringify(product.allergens) })
    .where('id', '=', id)
    .execute();
  return product;
}

/** A product is known by its code, or by its name and unit when it has none. */
async function requireFit(
  { tx }: Context,
  {
    id,
    code,
    name,
    unit,
    category_id,
  }: Pick<NewProduct, 'code' | 'name' | 'unit' | 'category_id'> & { id: string },
) {
  const category = await tx
    .selectFrom('category')
    .select('id')
    .where('id', '=', category_id)
    .executeTakeFirst();
  if (!category) throw wrongField('category_id', 'There is no such category');

  const twin = await tx
    .selectFrom('product')
    .select('id')
    .where((eb) => eb.and(code ? { code } : { code: null, name, unit }))
    .where('id', '!=', id)
    .executeTakeFirst();
  if (twin && code) throw wrongField('code', `Another product has the code ${code}`, 'conflict');
  if (twin)
    throw wrongField('name', `Another product is called ${name} and has the same unit`, 'conflict');
}
