import { wholeList } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';
import {
  createRecipe,
  listAllRecipes,
  listRecipesForMembers,
  removeRecipe,
  updateRecipe,
} from './recipes.ts';

export const recipeRoutes = {
  listRecipes: async (context) => wholeList(await listRecipesForMembers(context)),

  listStaffRecipes: async (context) => wholeList(await listAllRecipes(context)),
  createRecipe: (context, { body }) => createRecipe(context, body),
  updateRecipe: (context, { params, body }) => updateRecipe(context, params.id, body),

  async removeRecipe(context, { params }) {
    await removeRecipe(context, params.id);
    return {};
  },
} satisfies Routes;
