import { addDays, monthOf, weekdayOf } from '@food-basket/rules';
import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useFormats } from '@/data/use-formats';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Drawing } from '@/ui/drawing';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { pressedLook, radius, space, touchTarget, useColors } from '@/ui/theme';
import { useTexts } from './texts';

type Props = {
  today: string;
  from?: string;
  to?: string;
  basketDays: string[];
  onPick: (date: string) => void;
};

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const cell = { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' } as const;

/** The Mondays of the weeks that touch a month. */
function weeksOf(month: string): string[] {
  const first = `${month}-01`;
  const start = addDays(first, 1 - weekdayOf(first));
  return [0, 7, 14, 21, 28, 35]
    .map((days) => addDays(start, days))
    .filter((monday) => monthOf(monday) <= month);
}

/** One month at a time, with the member's basket days marked: no phone's own picker shows those. */
export function RangeCalendar({ today, from, to = from, basketDays, onPick }: Props) {
  const t = useTexts();
  const formats = useFormats();
  const colors = useColors();
  const [month, setMonth] = useState(monthOf(today));
  const turn = (by: number) => () =>
    setMonth(dayjs(`${month}-15`).add(by, 'month').format('YYYY-MM'));

  function dayCell(date: string) {
    if (monthOf(date) !== month) return <View key={date} style={cell} />;
    const isEnd = date === from || date === to;
    const isWithin = !!from && !!to && from <= date && date <= to;
    const hasBasket = basketDays.includes(date);
    const ink = date < today ? 'muted' : 'ink';
    return (
      <Pressable
        key={date}
        role="checkbox"
        aria-checked={isWithin}
        aria-label={hasBasket ? t('basketDay', { date: formats.day(date) }) : formats.day(date)}
        disabled={date < today}
        onPress={() => onPick(date)}
        style={({ pressed }) => [
          cell,
          { minHeight: touchTarget + space.xs },
          isWithin && { backgroundColor: colors.paleLeaf },
          isEnd && { backgroundColor: colors.leaf, borderRadius: radius.control },
          (pressed || date < today) && pressedLook,
        ]}
      >
        <Text variant="caption" bold={hasBasket || isEnd} color={isEnd ? 'onLeaf' : ink}>
          {Number(date.slice(8))}
        </Text>
        <View style={{ height: 16 }}>{hasBasket && <Drawing picture="basket" size={16} />}</View>
      </Pressable>
    );
  }

  return (
    <Card style={{ padding: space.xs, gap: 2 }}>
      <Row spread>
        <IconButton
          icon={ChevronLeft}
          label={t('previousMonth')}
          disabled={month <= monthOf(today)}
          onPress={turn(-1)}
        />
        <Text bold center aria-live="polite">
          {formats.month(month)}
        </Text>
        <IconButton icon={ChevronRight} label={t('nextMonth')} onPress={turn(1)} />
      </Row>
      <View aria-hidden style={{ flexDirection: 'row' }}>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={cell}>
            <Text variant="tab" color="muted">
              {formats.shortWeekday(weekday)}
            </Text>
          </View>
        ))}
      </View>
      {weeksOf(month).map((monday) => (
        <View key={monday} style={{ flexDirection: 'row' }}>
          {WEEKDAYS.map((weekday) => dayCell(addDays(monday, weekday - 1)))}
        </View>
      ))}
    </Card>
  );
}
