import { defineEndpoints } from '../endpoint.ts';
import { name, picture } from '../fields.ts';
import {
  array,
  flag,
  type Infer,
  id,
  integer,
  listOf,
  nullable,
  object,
  pageQuery,
  text,
  textOrEmpty,
} from '../schema.ts';

export const recipeFields = {
  title: name,
  category: name,
  picture,
  ingredients: array(object({ name, measure: textOrEmpty(100) }), (list) => list.max(60)),
  instructions: text(10_000),
  servings: nullable(integer(1, 100)),
  minutes: nullable(integer(1, 10_000)),
  hidden: flag,
};

/** One that has a bundled recipe's id replaces that recipe, or hides it. */
export const coopRecipe = object({ id, ...recipeFields });
export type CoopRecipe = Infer<typeof coopRecipe>;

export const recipeEndpoints = defineEndpoints({
  listRecipes: {
    method: 'GET',
    path: '/recipes',
    access: 'member',
    summary: 'The co-op’s own recipes',
    query: object(pageQuery),
    answer: listOf(coopRecipe),
  },
});
