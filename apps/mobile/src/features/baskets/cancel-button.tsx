import type { Basket } from '@food-basket/api';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useFormats } from '@/data/use-formats';
import { useWrite } from '@/data/use-write';
import { IconButton } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { useTexts } from './texts';
import { useFreeBasketWarnings } from './use-free-basket-warnings';

export function CancelButton({ basket, upcoming }: { basket: Basket; upcoming: Basket[] }) {
  const t = useTexts();
  const date = useFormats().day(basket.delivery_date);
  const warningsFor = useFreeBasketWarnings();
  const cancel = useWrite('cancelBasket', { action: t('cancelLabel', { date }) });

  async function ask() {
    const confirmed = await confirm({
      title: t('cancelQuestion', { date }),
      details: [...warningsFor(upcoming, [basket]), t('permanent')],
      confirmLabel: t('cancelBasket'),
      cancelLabel: t('keepBasket'),
      danger: true,
    });
    if (confirmed) cancel.send({ params: { id: basket.id } });
  }

  return (
    <IconButton
      kind="danger"
      icon={CircleX}
      label={t('cancelLabel', { date })}
      disabled={cancel.disabled}
      onPress={ask}
    />
  );
}
