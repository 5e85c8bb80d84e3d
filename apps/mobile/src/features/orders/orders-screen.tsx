import { router } from 'expo-router';
import { usePagedRead } from '@/data/use-read';
import { StandingCards } from '@/features/standing-orders/standing-cards';
import { useTexts as useTabTexts } from '@/navigation/texts';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { space } from '@/ui/theme';
import { OrderCard } from './order-card';
import { ShortfallWarnings } from './shortfall-warnings';
import { useTexts } from './texts';

export function OrdersScreen() {
  const t = useTexts();
  const title = useTabTexts()('orders');
  const orders = usePagedRead('listOrders');
  return (
    <Screen title={title} read={orders}>
      <Loaded read={orders}>
        {({ items }) => (
          <List
            data={items}
            topWhen={items[0]?.id}
            keyExtractor={(order) => order.id}
            renderItem={({ item }) => <OrderCard order={item} />}
            onRefresh={orders.refresh}
            onEndReached={orders.loadMore}
            ListHeaderComponent={
              <Column gap="md" style={{ paddingBottom: space.md }}>
                <ShortfallWarnings />
                <StandingCards />
              </Column>
            }
            ListEmptyComponent={
              <Empty picture="receipt" title={t('noOrders')} detail={t('noOrdersHint')}>
                <Button
                  kind="secondary"
                  label={t('startOrder')}
                  onPress={() => router.navigate('/pos')}
                />
              </Empty>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
