import { useLocalSearchParams } from 'expo-router';
import { useFormats } from '@/data/use-formats';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { BasketContents } from './basket-contents';
import { BasketFooter } from './basket-footer';
import { useTexts } from './texts';
import { useBasket } from './use-basket';

export function BasketScreen() {
  const t = useTexts();
  const { dayTitle } = useFormats();
  const open = useBasket(useLocalSearchParams<{ id: string }>().id);
  const basket = open.read.data;
  return (
    <Screen
      back
      title={basket ? dayTitle(basket.delivery_date) : t('basket')}
      read={open.read}
      footer={
        basket &&
        basket.status !== 'cancelled' && <BasketFooter basket={basket} items={open.items} />
      }
    >
      <Loaded read={open.read}>{(loaded) => <BasketContents {...open} basket={loaded} />}</Loaded>
    </Screen>
  );
}
