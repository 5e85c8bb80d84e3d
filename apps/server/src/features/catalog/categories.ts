import type { Category } from '@food-basket/api';
import type { Context } from '../../context.ts';
import { newId } from '../../db/ids.ts';
import { found, wrongField } from '../../refusals.ts';
import { byName } from '../../texts/by-name.ts';
import { requirePicture } from '../pictures/photos.ts';

export async function listCategories({ tx }: Context): Promise<Category[]> {
  const categories = await tx.selectFrom('category').selectAll().execute();
  return categories.sort((a, b) => a.sort - b.sort || byName(a, b));
}

export function findCategory({ tx }: Context, id: string): Promise<Category | undefined> {
  return tx.selectFrom('category').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function createCategory(
  context: Context,
  { name, sort, picture = null }: Pick<Category, 'name'> & Partial<Category>,
): Promise<Category> {
  await requirePicture(context, picture);
  const last = (await listCategories(context)).at(-1);
  const category = { id: newId(), name, sort: sort ?? (last?.sort ?? 0) + 1, picture };
  await context.tx.insertInto('category').values(category).execute();
  return category;
}

export async function updateCategory(
  context: Context,
  id: string,
  changes: Partial<Pick<Category, 'name' | 'picture'>>,
): Promise<Category> {
  const category = { ...found(await findCategory(context, id), 'category'), ...changes };
  await requirePicture(context, changes.picture);
  await context.tx.updateTable('category').set(category).where('id', '=', id).execute();
  return category;
}

/** One that someone else has just added is not among `ids`, and goes last. */
export async function orderCategories(context: Context, ids: string[]): Promise<Category[]> {
  const places = new Map(ids.map((id, index) => [id, index]));
  const placeOf = ({ id }: Category) => places.get(id) ?? ids.length;
  const categories = (await listCategories(context)).sort((a, b) => placeOf(a) - placeOf(b));
  for (const [index, category] of categories.entries()) {
    if (category.sort === index + 1) continue;
    category.sort = index + 1;
    await context.tx.updateTable('category').set(category).where('id', '=', category.id).execute();
  }
  return categories;
}

export async function removeCategory(context: Context, id: string, moveTo: string | undefined) {
  const { tx } = context;
  found(await findCategory(context, id), 'category');
  const products = tx.selectFrom('product').select('id').where('category_id', '=', id).limit(1);
  if (await products.executeTakeFirst()) {
    if (!moveTo || moveTo === id || !(await findCategory(context, moveTo))) {
      throw wrongField('move_to', 'Choose another category for its products');
    }
    await tx
      .updateTable('product')
      .set({ category_id: moveTo })
      .where('category_id', '=', id)
      .execute();
  }
  await tx.deleteFrom('category').where('id', '=', id).execute();
}
