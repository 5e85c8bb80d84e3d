import { formatsFor } from '@/data/use-formats';
import { i18n } from '@/i18n';
import { confirm } from '@/ui/confirm';
import { showError } from '@/ui/toast';
import { t } from './texts';

export const showOutOfStock = (name: string) => showError(t('outOfStock', { name }));

/** Shows the old and the new price of each product whose price has changed. */
export function confirmNewPrices(
  shown: { product_id: string; name: string; unit_price_cents: number }[],
  prices: Record<string, number>,
) {
  const { money } = formatsFor(i18n.language);
  return confirm({
    title: t('pricesChanged'),
    details: shown.flatMap(({ product_id, name, unit_price_cents }) => {
      const price = prices[product_id];
      return price === undefined ? [] : `${name}: ${money(unit_price_cents)} → ${money(price)}`;
    }),
    confirmLabel: t('acceptPrices'),
  });
}
