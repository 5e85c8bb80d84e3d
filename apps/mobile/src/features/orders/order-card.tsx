import type { Order } from '@food-basket/api';
import { router } from 'expo-router';
import { useFormats } from '@/data/use-formats';
import { edits, setEdits } from '@/features/pos/selection';
import { useTexts as usePosTexts } from '@/features/pos/texts';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { OrderBadge } from './order-badge';
import { useTexts } from './texts';

function openSaved() {
  // Clearing POS leaves the saved order as it is.
  if (edits.get()?.lines.length === 0) setEdits(null);
  router.navigate('/edit-order');
}

export function OrderCard({ order }: { order: Order }) {
  const t = useTexts();
  const lineCount = usePosTexts()('lines', { count: order.line_count });
  const { money, dayTitle, dayAndTime } = useFormats();
  const saved = order.status === 'saved';
  return (
    <Card
      testID={`order-${order.status}`}
      border={saved ? 'carrot' : 'line'}
      style={[{ gap: space.sm }, saved && { borderStyle: 'dashed' }]}
      onPress={saved ? openSaved : () => router.navigate(`/order/${order.id}`)}
    >
      <Row stack spread>
        <Text bold>{order.pickup_date ? dayTitle(order.pickup_date) : t('notPlacedYet')}</Text>
        <Text
          variant="heading"
          color={order.voided_at ? 'muted' : 'ink'}
          style={[
            { flexShrink: 0 },
            order.voided_at !== null && { textDecorationLine: 'line-through' },
          ]}
        >
          {money(order.total_cents)}
        </Text>
      </Row>
      <Row stack spread>
        <Text variant="caption" color="muted">
          {lineCount} · {t(saved ? 'savedAt' : 'placedAt', { time: dayAndTime(order.dated_local) })}
        </Text>
        <OrderBadge order={order} />
      </Row>
    </Card>
  );
}
