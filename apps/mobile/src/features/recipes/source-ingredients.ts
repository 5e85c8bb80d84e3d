import { type Ingredient, matchIngredients } from '@food-basket/recipes';
import type { BasketItem } from '@/features/baskets/basket-items';

export interface SourcedIngredient extends Ingredient {
  inBasket: boolean;
  /** The cheapest product in stock that would supply it. */
  offer?: BasketItem;
}

/** Says of each ingredient whether the basket has it, or else whether the co-op sells it. */
export function sourceIngredients(
  ingredients: Ingredient[],
  items: BasketItem[],
  canAdd: boolean,
): SourcedIngredient[] {
  const itemsFor = matchIngredients(items);
  return ingredients.map((ingredient) => {
    const matches = itemsFor(ingredient.name);
    const inBasket = matches.some((item) => item.default_qty + item.added_qty > 0);
    const [cheapest] = matches
      .filter((item) => item.stock > 0)
      .sort((a, b) => a.unit_price_cents - b.unit_price_cents);
    return { ...ingredient, inBasket, offer: canAdd && !inBasket ? cheapest : undefined };
  });
}
