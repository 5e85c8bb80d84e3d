import type { BasketDetail, BasketLine, Category, Product } from '@food-basket/api';
import { searchKey } from '@food-basket/rules';

/** A product as one basket sees it, whether or not the basket holds any. */
export interface BasketItem extends BasketLine {
  /** How many more can be saved. A product that is off sale has none. */
  stock: number;
  description?: string;
  origin?: string;
  search_key: string;
}

/** Everything in the basket, and everything that could be added, by name. */
export function basketItems(
  basket: BasketDetail,
  products: Product[],
  categories: Category[],
): BasketItem[] {
  const pictures = new Map(categories.map(({ id, picture }) => [id, picture]));
  const lines = new Map(basket.lines.map((line) => [line.product_id, line]));
  const onSale = new Set(products.map(({ id }) => id));
  const offSale = basket.lines.filter((line) => !onSale.has(line.product_id));
  return [
    ...products.map(({ id, price_cents, ...product }) => {
      const { default_qty = 0, added_qty = 0, unit_price_cents = 0 } = lines.get(id) ?? {};
      // Saved extras keep the price that they were first saved at.
      return {
        ...lines.get(id),
        ...product,
        product_id: id,
        default_qty,
        added_qty,
        unit_price_cents: added_qty > 0 ? unit_price_cents : price_cents,
      };
    }),
    ...offSale.map((line) => ({ ...line, stock: 0 })),
  ].map((item) => ({
    ...item,
    picture: item.picture ?? pictures.get(item.category_id) ?? null,
    search_key: searchKey(item.name),
  }));
}
