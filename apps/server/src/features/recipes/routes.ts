import { wholeList } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';

export const recipeRoutes = {
  async listRecipes({ tx }) {
    const rows = await tx.selectFrom('recipe').selectAll().orderBy('id').execute();
    return wholeList(rows.map((row) => ({ ...row, ingredients: JSON.parse(row.ingredients) })));
  },
} satisfies Routes;
