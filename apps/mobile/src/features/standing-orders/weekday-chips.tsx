import { useFormats } from '@/data/use-formats';
import { usePickup } from '@/features/orders/use-pickup';
import { Chip } from '@/ui/chips';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTexts } from './texts';

type Props = { value: number[]; onChange: (weekdays: number[]) => void };

/** The days on which the client's pickup point is open, and any chosen one on which it no longer is. */
export function WeekdayChips({ value, onChange }: Props) {
  const t = useTexts();
  const { shortWeekday } = useFormats();
  const offered = [...new Set([...(usePickup().point?.weekdays ?? []), ...value])].sort();
  const toggle = (day: number) =>
    onChange(offered.filter((each) => value.includes(each) !== (each === day)));
  return (
    <Column gap="sm" role="group" aria-label={t('pickupDays')}>
      <Text bold>{t('pickupDays')}</Text>
      <Row wrap>
        {offered.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={shortWeekday(day)}
            selected={value.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </Row>
    </Column>
  );
}
