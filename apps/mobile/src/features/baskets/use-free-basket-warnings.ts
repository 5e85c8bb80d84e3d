import type { Basket } from '@food-basket/api';
import { freeBasketsLost } from '@food-basket/rules';
import { useFormats } from '@/data/use-formats';
import { useTexts } from './texts';

/** Words what cancelling some of the upcoming baskets does to a free one. */
export function useFreeBasketWarnings() {
  const t = useTexts();
  const { day, money } = useFormats();
  return (upcoming: Basket[], cancelled: Basket[]) => [
    ...cancelled
      .filter(({ is_free }) => is_free)
      .map((free) => t('isFreeOne', { date: day(free.delivery_date) })),
    ...freeBasketsLost(
      upcoming,
      cancelled.map(({ delivery_date }) => delivery_date),
    ).map((lost) =>
      t('losesFree', { date: day(lost.delivery_date), price: money(lost.full_price_cents) }),
    ),
  ];
}
