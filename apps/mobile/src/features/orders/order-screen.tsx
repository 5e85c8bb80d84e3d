import type { OrderDetail } from '@food-basket/api';
import { Redirect, useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useFormats } from '@/data/use-formats';
import { useRead } from '@/data/use-read';
import { useCatalog } from '@/features/pos/use-catalog';
import { addressAndHours, usePickupPoint } from '@/features/profile/pickup-points';
import { RepeatButton } from '@/features/standing-orders/repeat-button';
import { Callout } from '@/ui/callout';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Scroll } from '@/ui/list';
import { MenuRow } from '@/ui/menu-row';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Heading, Text } from '@/ui/text';
import { useStacked } from '@/ui/theme';
import { DuplicateButton } from './duplicate-button';
import { LinesCard } from './lines-card';
import { OrderBadge } from './order-badge';
import { ProgressSteps } from './progress-steps';
import { SuppliedLine } from './supplied-line';
import { useTexts } from './texts';

export function OrderScreen() {
  const t = useTexts();
  const stacked = useStacked();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead('getOrder', { params: { id } });
  const catalog = useCatalog().data;
  // A copy kept from when the order was still saved says nothing about the placed one.
  const order = read.data?.status === 'placed' ? read.data : undefined;
  const isSaved = useRead('listOrders').data?.saved_order_id === id;
  if (isSaved && !order) return <Redirect href="/edit-order" />;
  const repeat = order && catalog && <RepeatButton order={order} catalog={catalog} />;

  return (
    <Screen
      back
      title={t('order')}
      read={read}
      footer={
        order && (
          <Row wrap>
            {!stacked && repeat}
            <DuplicateButton id={id} />
          </Row>
        )
      }
    >
      <Loaded read={{ ...read, data: order }}>
        {(order) => (
          <Scroll onRefresh={read.refresh}>
            <StatusCard order={order} />
            <LinesCard total={order.total_cents}>
              {order.lines.map((line) => (
                <SuppliedLine key={line.product_id} catalog={catalog} line={line} />
              ))}
            </LinesCard>
            {stacked && <Row>{repeat}</Row>}
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}

function StatusCard({ order }: { order: OrderDetail }) {
  const t = useTexts();
  const { day, dayAndTime } = useFormats();
  const point = usePickupPoint(order.pickup_point_id);
  return (
    <Card testID="order-status">
      <Row wrap spread>
        <OrderBadge order={order} />
        <Text variant="caption" color="muted">
          {t('placedAt', { time: dayAndTime(order.dated_local) })}
        </Text>
      </Row>
      {order.pickup_date && <Heading>{t('pickupOn', { day: day(order.pickup_date) })}</Heading>}
      {order.voided_at ? (
        <Callout tone="bad" title={t('voidedHint')} />
      ) : (
        <ProgressSteps progress={order.progress} />
      )}
      <MenuRow
        icon={MapPin}
        label={order.pickup_point_name ?? ''}
        detail={addressAndHours(point)}
      />
    </Card>
  );
}
