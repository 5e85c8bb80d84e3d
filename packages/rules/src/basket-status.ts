import { monthOf } from './dates.ts';

export const BASKET_STATUSES = ['editable', 'cancellable', 'cancelled', 'delivered'] as const;
export type BasketStatus = (typeof BASKET_STATUSES)[number];

/** The statuses of a basket that is still coming and before its cutoff. */
export const OPEN_STATUSES = ['editable', 'cancellable'] as const;

const FREE_BASKET_POSITION = 5;

export interface BasketState {
  delivery_date: string;
  /** An ISO instant in UTC, so instants compare as text. */
  edit_cutoff: string;
  status: BasketStatus;
  is_free: boolean;
}

export function isOpen(basket: Pick<BasketState, 'status'>): boolean {
  return basket.status === 'editable' || basket.status === 'cancellable';
}

/**
 * One member's baskets with the status and free mark that they have at `now`, by delivery date.
 * Pass whole months, or the free basket is miscounted.
 */
export function settleBaskets<B extends BasketState>(baskets: readonly B[], now: string): B[] {
  const isFixed = (basket: B) => basket.status === 'delivered' && basket.edit_cutoff <= now;
  const monthsWithFixedFree = new Set(
    baskets
      .filter((basket) => isFixed(basket) && basket.is_free)
      .map((basket) => monthOf(basket.delivery_date)),
  );
  const countByMonth = new Map<string, number>();
  let hasEditable = false;

  return [...baskets]
    .sort((a, b) => (a.delivery_date < b.delivery_date ? -1 : 1))
    .map((basket) => {
      if (basket.status === 'cancelled') return { ...basket, is_free: false };
      const month = monthOf(basket.delivery_date);
      const position = (countByMonth.get(month) ?? 0) + 1;
      countByMonth.set(month, position);
      if (isFixed(basket)) return basket;

      const is_free = position === FREE_BASKET_POSITION && !monthsWithFixedFree.has(month);
      if (basket.edit_cutoff <= now) return { ...basket, is_free, status: 'delivered' };
      const status = hasEditable ? 'cancellable' : 'editable';
      hasEditable = true;
      return { ...basket, is_free, status };
    });
}

/** A basket can be cancelled until it becomes editable, which is when those before it have closed. */
export function cancellableUntil(
  basket: BasketState,
  baskets: readonly BasketState[],
): string | null {
  if (basket.status !== 'cancellable') return null;
  const becomesEditable = baskets
    .filter((other) => isOpen(other) && other.delivery_date < basket.delivery_date)
    .reduce((latest, other) => (other.edit_cutoff > latest ? other.edit_cutoff : latest), '');
  return becomesEditable < basket.edit_cutoff ? becomesEditable : basket.edit_cutoff;
}

/**
 * The free baskets that would cost money again if those of `dates` were cancelled.
 * The upcoming baskets are enough to tell: the free one is fifth, so it loses its place
 * when one before it in its month goes.
 */
export function freeBasketsLost<B extends BasketState>(
  upcoming: readonly B[],
  dates: readonly string[],
): B[] {
  return upcoming.filter(
    (basket) =>
      basket.is_free &&
      isOpen(basket) &&
      !dates.includes(basket.delivery_date) &&
      dates.some(
        (date) => date < basket.delivery_date && monthOf(date) === monthOf(basket.delivery_date),
      ),
  );
}
