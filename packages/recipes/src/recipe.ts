import recipes from './recipes.json' with { type: 'json' };

export interface Ingredient {
  name: string;
  measure: string;
}

export interface Recipe {
  id: string;
  title: string;
  category: string;
  /** A bundled picture's name, or an upload's. */
  image: string | null;
  ingredients: Ingredient[];
  /** One step a line. */
  instructions: string;
  servings?: number | null;
  /** From start to table, with any chilling. */
  minutes?: number | null;
  seasons?: string[];
}

export const bundledRecipes: Recipe[] = recipes;
