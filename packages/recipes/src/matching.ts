import { foodsNamed } from './foods.ts';
import type { Recipe } from './recipe.ts';

/** Makes a look-up from an ingredient's name to the products that are that food. */
export function matchIngredients<Product extends { name: string }>(products: Product[]) {
  const byFood = new Map<string, Product[]>();
  for (const product of products) {
    for (const food of foodsNamed(product.name)) {
      const same = byFood.get(food);
      if (same) same.push(product);
      else byFood.set(food, [product]);
    }
  }
  return (ingredient: string): Product[] => byFood.get(foodsNamed(ingredient)[0] ?? '') ?? [];
}

/** The recipes that use any of a basket's contents: most used first, then least else to find. */
export function rankForBasket<Product extends { name: string }>(
  recipes: Recipe[],
  contents: Product[],
): { recipe: Recipe; used: Product[] }[] {
  const inBasket = matchIngredients(contents);
  return recipes
    .map((recipe) => ({
      recipe,
      used: [...new Set(recipe.ingredients.flatMap(({ name }) => inBasket(name)))],
    }))
    .filter(({ used }) => used.length > 0)
    .sort(
      (a, b) =>
        b.used.length - a.used.length || a.recipe.ingredients.length - b.recipe.ingredients.length,
    );
}
