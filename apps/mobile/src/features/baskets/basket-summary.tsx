import type { BasketDetail } from '@food-basket/api';
import { isOpen } from '@food-basket/rules';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useFormats } from '@/data/use-formats';
import { addressAndHours, usePickupPoint } from '@/features/profile/pickup-points';
import { Badge } from '@/ui/badge';
import { Callout } from '@/ui/callout';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { MenuRow } from '@/ui/menu-row';
import { space } from '@/ui/theme';
import { MoveSheet } from './move-sheet';
import { useTexts } from './texts';
import { useDeadline } from './use-deadline';

/** Where a basket is picked up, and what can still be done about it. */
export function BasketSummary({ basket }: { basket: BasketDetail }) {
  const t = useTexts();
  const { money } = useFormats();
  const [moving, setMoving] = useState(false);
  const deadline = useDeadline(basket);
  const point = usePickupPoint(basket.pickup_point_id);
  if (basket.status === 'cancelled')
    return <Callout tone="neutral" title={t('cancelled')} details={[deadline]} />;

  return (
    <Card
      border={basket.is_free ? 'carrot' : 'line'}
      style={{ gap: space.xs, paddingVertical: space.md }}
    >
      <Row wrap>
        {basket.is_free && <Badge label={t('free')} tone="warning" icon={Gift} />}
        {basket.status === 'delivered' && <Badge label={t('delivered')} tone="good" />}
      </Row>
      <MenuRow
        icon={Clock}
        label={deadline}
        detail={basket.status === 'cancellable' ? t('opensThen') : null}
      />
      <MenuRow
        icon={MapPin}
        label={basket.pickup_point_name ?? t('noPickupPoint')}
        detail={addressAndHours(point)}
        onPress={isOpen(basket) ? () => setMoving(true) : undefined}
      />
      {basket.credit_cents > 0 && (
        <MenuRow icon={HandCoins} label={t('credited', { credit: money(basket.credit_cents) })} />
      )}
      {basket.lines.length > 0 && (
        <MenuRow
          icon={CookingPot}
          label={t('cook')}
          onPress={() => router.push(`/cook/${basket.id}`)}
        />
      )}
      {moving && <MoveSheet basket={basket} onClose={() => setMoving(false)} />}
    </Card>
  );
}
