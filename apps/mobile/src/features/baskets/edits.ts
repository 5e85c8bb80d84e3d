import type { BasketExtras } from '@food-basket/api';
import { storedState } from '@/data/stored';
import type { BasketItem } from './basket-items';

/** What a member has set for one product. Without `repeat`, its repeating stays as it is. */
export type Edit = Omit<BasketExtras['lines'][number], 'product_id'>;
export type Edits = Record<string, Edit>;

const NONE: Edits = {};

// Stored, so that neither a restart nor an expired session loses them. One basket is editable at a time.
const unsaved = storedState('basket-edits', { basketId: '', edits: NONE });

export const useEdits = (basketId: string) =>
  unsaved.usePart((value) => (value.basketId === basketId ? value.edits : NONE));

function editsOf(basketId: string) {
  const value = unsaved.get();
  return value.basketId === basketId ? value.edits : NONE;
}

export function dropEdits(
  basketId: string,
  which: (productId: string, edit: Edit) => boolean = () => true,
) {
  if (unsaved.get().basketId !== basketId) return;
  const kept = Object.entries(editsOf(basketId)).filter(([id, edit]) => !which(id, edit));
  unsaved.set({ basketId, edits: Object.fromEntries(kept) });
}

export const isChange = (item: BasketItem, edit: Edit) =>
  edit.added_qty !== item.added_qty || edit.repeat !== undefined;

export function setEdit(basketId: string, item: BasketItem, edit: Edit) {
  if (!isChange(item, edit)) return dropEdits(basketId, (id) => id === item.product_id);
  unsaved.set({ basketId, edits: { ...editsOf(basketId), [item.product_id]: edit } });
}
