import type { Category } from '@food-basket/api';
import type { Context } from '../../context.ts';
import { newId } from '../../db/ids.ts';
import { byName } from '../../texts/by-name.ts';

export async function listCategories({ tx }: Context): Promise<Category[]> {
  const categories = await tx.selectFrom('category').selectAll().execute();
  return categories.sort((a, b) => a.sort - b.sort || byName(a, b));
}

export async function createCategory(
  context: Context,
  { name, sort, picture = null }: Pick<Category, 'name'> & Partial<Category>,
): Promise<Category> {
  const last = (await listCategories(context)).at(-1);
  const category = { id: newId(), name, sort: sort ?? (last?.sort ?? 0) + 1, picture };
  await context.tx.insertInto('category').values(category).execute();
  return category;
}
