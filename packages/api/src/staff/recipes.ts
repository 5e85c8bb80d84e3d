import { recipeFields } from '../app/recipes.ts';
import { defineEndpoints } from '../endpoint.ts';
import { type Infer, id, listOf, nothing, object, oneOf, pageQuery, partial } from '../schema.ts';

/** `edited` is a bundled recipe that the co-op has changed. */
const staffRecipe = object({ id, ...recipeFields, source: oneOf(['bundled', 'edited', 'own']) });
export type StaffRecipe = Infer<typeof staffRecipe>;

const { title, category, ingredients, instructions, ...details } = recipeFields;
const newRecipe = object({ title, category, ingredients, instructions, ...partial(details) });
export type NewRecipe = Infer<typeof newRecipe>;

export const staffRecipeEndpoints = defineEndpoints({
  listStaffRecipes: {
    method: 'GET',
    path: '/staff/recipes',
    access: 'staff',
    summary: 'The bundled recipes and the co-op’s own, hidden ones too',
    query: object(pageQuery),
    answer: listOf(staffRecipe),
  },
  createRecipe: {
    method: 'POST',
    path: '/staff/recipes',
    access: 'staff',
    summary: 'Add a recipe',
    body: newRecipe,
    answer: staffRecipe,
  },
  updateRecipe: {
    method: 'PATCH',
    path: '/staff/recipes/:id',
    access: 'staff',
    summary: 'Change or hide a recipe, bundled or not',
    body: object(partial(recipeFields)),
    answer: staffRecipe,
  },
  removeRecipe: {
    method: 'DELETE',
    path: '/staff/recipes/:id',
    access: 'staff',
    summary: 'Delete one of the co-op’s recipes, or bring back a bundled one as it came',
    answer: nothing,
  },
});
