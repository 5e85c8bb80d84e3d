import { monthOf } from '@food-basket/rules';
import { router } from 'expo-router';
import Plane from 'lucide-react-native/icons/plane';
import { refreshAll } from '@/data/cache';
import { useFormats } from '@/data/use-formats';
import { useRead } from '@/data/use-read';
import { useTexts as useTabTexts } from '@/navigation/texts';
import { Button, IconButton } from '@/ui/button';
import { Column } from '@/ui/layout';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Heading } from '@/ui/text';
import { space, useNarrow } from '@/ui/theme';
import { BasketCard } from './basket-card';
import { useTexts } from './texts';

export function BasketsScreen() {
  const t = useTexts();
  const { month } = useFormats();
  const baskets = useRead('listBaskets');
  const AwayButton = useNarrow() ? IconButton : Button;
  const away = (
    <AwayButton kind="plain" icon={Plane} label={t('away')} onPress={() => router.push('/away')} />
  );

  return (
    <Screen title={useTabTexts()('baskets')} read={baskets} actions={away}>
      <Loaded read={baskets}>
        {({ items }) => (
          <List
            data={items}
            onRefresh={refreshAll}
            keyExtractor={({ id }) => id}
            ListEmptyComponent={
              <Empty picture="basket" title={t('empty')} detail={t('emptyHint')} />
            }
            renderItem={({ item, index }) => {
              const before = items[index - 1] ?? item;
              return (
                <Column gap="sm">
                  {monthOf(before.delivery_date) !== monthOf(item.delivery_date) && (
                    <Column style={{ marginTop: space.md }}>
                      <Heading>{month(item.delivery_date)}</Heading>
                    </Column>
                  )}
                  <BasketCard basket={item} upcoming={items} />
                </Column>
              );
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
