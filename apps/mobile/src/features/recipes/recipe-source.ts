import type { CoopRecipe } from '@food-basket/api';
import { bundledRecipes, type Recipe } from '@food-basket/recipes';
import { searchKey } from '@food-basket/rules';
import { useMemo } from 'react';
import { useRead } from '@/data/use-read';

export interface RecipeSource {
  /** By title, whatever the case, accents or outer spaces. An empty query gives them all. */
  search(query: string): Recipe[];
  get(id: string): Recipe | undefined;
}

/** The co-op's own recipes, then the bundled ones that it has neither replaced nor hidden. */
export function localRecipeSource(own: CoopRecipe[]): RecipeSource {
  const ownIds = new Set(own.map(({ id }) => id));
  const recipes: Recipe[] = [
    ...own
      .filter(({ hidden }) => !hidden)
      .map(({ picture, ...recipe }) => ({
        ...recipe,
        image: picture ?? 'fork-and-knife-with-plate',
      })),
    ...bundledRecipes.filter(({ id }) => !ownIds.has(id)),
  ];
  return {
    search: (query) => recipes.filter(({ title }) => searchKey(title).includes(searchKey(query))),
    get: (id) => recipes.find((recipe) => recipe.id === id),
  };
}

/** With no answer from the server and none kept, the bundled recipes still work. */
export function useRecipeSource() {
  const read = useRead('listRecipes');
  const { data, error } = read;
  const source = useMemo(
    () => (data || error ? localRecipeSource(data?.items ?? []) : undefined),
    [data, error],
  );
  return { ...read, data: source };
}
