import type { StandingOrder } from '@food-basket/api';
import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Repeat from 'lucide-react-native/icons/repeat';
import { useFormats } from '@/data/use-formats';
import { useRead } from '@/data/use-read';
import { gistOf } from '@/features/pos/lines';
import { Card } from '@/ui/card';
import { MenuRow } from '@/ui/menu-row';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { drafts } from './drafts';
import { useTexts } from './texts';

/** When it is next placed, or why it is not. */
export function useDescribeNext() {
  const t = useTexts();
  const { shortDay } = useFormats();
  return ({ paused, next }: StandingOrder) =>
    next ? t('next', { day: shortDay(next.pickup_date) }) : t(paused ? 'paused' : 'noNext');
}

export function StandingCards() {
  const t = useTexts();
  const { weekday, shortWeekday } = useFormats();
  const describeNext = useDescribeNext();
  const unsaved = drafts.useValue();
  return useRead('listStandingOrders').data?.items.map((order) => (
    <Card key={order.id} ground="paleLeaf" border="paleLeaf" style={{ paddingVertical: space.md }}>
      <MenuRow
        icon={order.paused ? Pause : Repeat}
        label={t('standingOn', {
          days: order.weekdays.map(order.weekdays.length > 1 ? shortWeekday : weekday).join(', '),
        })}
        detail={describeNext(order)}
        onPress={() => router.navigate(`/standing-order/${order.id}`)}
      />
      <Text variant="detail" color={unsaved[order.id] ? 'carrotInk' : 'muted'}>
        {unsaved[order.id] ? t('unsaved') : gistOf(order.lines)}
      </Text>
    </Card>
  ));
}
