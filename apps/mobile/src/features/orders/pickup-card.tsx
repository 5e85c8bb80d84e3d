import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useFormats } from '@/data/use-formats';
import { chooseDate } from '@/features/pos/selection';
import { addressAndHours } from '@/features/profile/pickup-points';
import { Callout } from '@/ui/callout';
import { Card } from '@/ui/card';
import { Chip, ChipRow } from '@/ui/chips';
import { MenuRow } from '@/ui/menu-row';
import { useTexts } from './texts';
import type { usePickup } from './use-pickup';

export function PickupCard({ known, point, date, closedDate }: ReturnType<typeof usePickup>) {
  const t = useTexts();
  const { shortDay } = useFormats();
  if (!known) return null;
  if (!point) {
    return (
      <Card ground="paleCarrot" border="paleCarrot">
        <MenuRow
          icon={MapPin}
          label={t('noPoint')}
          onPress={() => router.dismissTo('/trade-profile')}
        />
      </Card>
    );
  }
  return (
    <Card style={{ overflow: 'hidden' }}>
      <MenuRow icon={MapPin} label={point.name} detail={addressAndHours(point)} />
      {date && closedDate && <Callout title={t('dateClosed', { day: shortDay(closedDate) })} />}
      {date ? (
        <ChipRow label={t('pickupDate')}>
          {point.pickup_dates.map((open) => (
            <Chip
              key={open}
              label={shortDay(open)}
              selected={open === date}
              onPress={() => chooseDate(open)}
            />
          ))}
        </ChipRow>
      ) : (
        <Callout title={t('noDates')} />
      )}
    </Card>
  );
}
