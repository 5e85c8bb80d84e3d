import type { Recipe } from '@food-basket/recipes';
import { storedState } from '@/data/stored';

const KEPT = 20;

/** The recipes viewed most recently, newest first. */
export const recipeCache = storedState<(Recipe & { viewed_at: number })[]>('recipe-cache', []);

export function rememberViewed(recipe: Recipe) {
  const others = recipeCache.get().filter(({ id }) => id !== recipe.id);
  recipeCache.set([{ ...recipe, viewed_at: Date.now() }, ...others].slice(0, KEPT));
}
