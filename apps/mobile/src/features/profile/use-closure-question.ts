import type { PickupPoint, Profile } from '@food-basket/api';
import { isClosed, isOpen } from '@food-basket/rules';
import { useFormats } from '@/data/use-formats';
import { useRead } from '@/data/use-read';
import { useFreeBasketWarnings } from '@/features/baskets/use-free-basket-warnings';
import { confirm } from '@/ui/confirm';
import { useTexts } from './texts';

/** Asks before a move to a pickup point whose closures would cancel some of the member's baskets. */
export function useClosureQuestion({ role }: Profile) {
  const t = useTexts();
  const { day } = useFormats();
  const upcoming = useRead('listBaskets', role === 'member' ? {} : null).data?.items ?? [];
  const warningsFor = useFreeBasketWarnings();

  return async ({ name, closures }: PickupPoint) => {
    const lost = upcoming.filter(
      (basket) => isOpen(basket) && isClosed(closures, basket.delivery_date),
    );
    if (lost.length === 0) return true;
    const dates = lost.map((basket) => day(basket.delivery_date)).join(', ');
    return confirm({
      title: t('closedThen', { name, dates }),
      details: [t('cancelsThose'), ...warningsFor(upcoming, lost)],
      confirmLabel: t('changeAnyway'),
      danger: true,
    });
  };
}
