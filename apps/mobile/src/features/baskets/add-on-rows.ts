import type { Category } from '@food-basket/api';
import type { BasketItem } from './basket-items';

export type AddOnRow = BasketItem | Pick<Category, 'id' | 'name'>;

export const isItem = (row: AddOnRow): row is BasketItem => 'product_id' in row;

/** Each category's heading and then its items, in the co-op's order. Any others come last. */
export function groupByCategory(
  items: BasketItem[],
  categories: Category[],
  otherName: string,
): AddOnRow[] {
  const other = { heading: { id: 'other', name: otherName }, items: [] as BasketItem[] };
  const groups = new Map(
    categories.map((heading) => [heading.id, { heading, items: [] as BasketItem[] }]),
  );
  for (const item of items) (groups.get(item.category_id) ?? other).items.push(item);
  return [...groups.values(), other].flatMap((group) =>
    group.items.length > 0 ? [group.heading, ...group.items] : [],
  );
}
