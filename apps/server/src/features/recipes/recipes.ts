import { isDeepStrictEqual } from 'node:util';
import type { CoopRecipe } from '@food-basket/api';
import type { NewRecipe, StaffRecipe } from '@food-basket/api/staff';
import { bundledRecipes } from '@food-basket/recipes';
import type { Context } from '../../context.ts';
import { newId } from '../../db/ids.ts';
import { found } from '../../refusals.ts';
import { byName } from '../../texts/by-name.ts';
import { requirePicture } from '../pictures/photos.ts';

const BLANK = { picture: null, servings: null, minutes: null, hidden: false };

const bundled = new Map<string, CoopRecipe>(
  bundledRecipes.map(({ image, seasons: _, ...recipe }) => [
    recipe.id,
    { ...BLANK, ...recipe, picture: image },
  ]),
);

async function listStored({ tx }: Context, filter: { id?: string } = {}): Promise<CoopRecipe[]> {
  const rows = await tx
    .selectFrom('recipe')
    .selectAll()
    .where((eb) => eb.and(filter))
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, ingredients: JSON.parse(row.ingredients) }));
}

function withSource(recipe: CoopRecipe): StaffRecipe {
  const original = bundled.get(recipe.id);
  if (!original) return { ...recipe, source: 'own' };
  const isUnchanged = isDeepStrictEqual({ ...recipe, hidden: false }, original);
  return { ...recipe, source: isUnchanged ? 'bundled' : 'edited' };
}

/** The app needs a hidden recipe only to drop the bundled one that it carries. */
export async function listRecipesForMembers(context: Context): Promise<CoopRecipe[]> {
  return (await listStored(context)).filter(({ id, hidden }) => !hidden || bundled.has(id));
}

export async function listAllRecipes(context: Context): Promise<StaffRecipe[]> {
  const recipes = new Map(bundled);
  for (const recipe of await listStored(context)) recipes.set(recipe.id, recipe);
  return [...recipes.values()]
    .map(withSource)
    .sort((a, b) => byName({ name: a.title }, { name: b.title }));
}

async function getRecipe(context: Context, id: string): Promise<CoopRecipe> {
  return found((await listStored(context, { id }))[0] ?? bundled.get(id), 'recipe');
}

export async function createRecipe(context: Context, fields: NewRecipe): Promise<StaffRecipe> {
  return storeRecipe(context, { ...BLANK, ...fields, id: newId() });
}

export async function updateRecipe(context: Context, id: string, changes: Partial<NewRecipe>) {
  const recipe = { ...(await getRecipe(context, id)), ...changes };
  await removeRecipe(context, id);
  return storeRecipe(context, recipe);
}

export async function removeRecipe(context: Context, id: string): Promise<void> {
  await getRecipe(context, id);
  await context.tx.deleteFrom('recipe').where('id', '=', id).execute();
}

/** A bundled recipe that is back as it came is not stored, so it gets later releases' corrections. */
async function storeRecipe(context: Context, recipe: CoopRecipe): Promise<StaffRecipe> {
  await requirePicture(context, recipe.picture);
  if (!isDeepStrictEqual(recipe, bundled.get(recipe.id))) {
    const row = { ...recipe, ingredients: JSON.stringify(recipe.ingredients) };
    await context.tx.insertInto('recipe').values(row).execute();
  }
  return withSource(recipe);
}
