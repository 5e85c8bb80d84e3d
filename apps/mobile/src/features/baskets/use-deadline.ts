import type { Basket } from '@food-basket/api';
import { useFormats } from '@/data/use-formats';
import { useTexts } from './texts';

/** Until when something can be done about a basket, or why nothing can. */
export function useDeadline(basket: Basket): string {
  const t = useTexts();
  const { dayAndTime } = useFormats();
  switch (basket.status) {
    case 'editable':
      return t('changeUntil', { time: dayAndTime(basket.edit_cutoff_local) });
    case 'cancellable':
      return t('cancelUntil', {
        time: dayAndTime(basket.cancellable_until_local ?? basket.edit_cutoff_local),
      });
    case 'delivered':
      return t('closed');
    case 'cancelled':
      return basket.cancel_cause ? t(`cause_${basket.cancel_cause}`) : '';
  }
}
