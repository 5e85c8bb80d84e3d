import { MAX_STANDING_ORDERS, type OrderDetail } from '@food-basket/api';
import { linesTotal, STANDING_LEAD_HOURS, weekdayOf } from '@food-basket/rules';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useFormats } from '@/data/use-formats';
import { useRead } from '@/data/use-read';
import { useWrite } from '@/data/use-write';
import { gistOf, pricesOf, toWanted, withUnits } from '@/features/pos/lines';
import type { Catalog } from '@/features/pos/use-catalog';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useTexts } from './texts';
import { WeekdayChips } from './weekday-chips';

/** Turns a placed order into a standing one. */
export function RepeatButton({ order, catalog }: { order: OrderDetail; catalog: Catalog }) {
  const t = useTexts();
  const { money } = useFormats();
  const after = order.pickup_date ?? undefined;
  const [open, setOpen] = useState(false);
  const [weekdays, setWeekdays] = useState(after ? [weekdayOf(after)] : []);
  const creating = useWrite('createStandingOrder', {
    action: t('start'),
    onDone: () => router.dismissTo('/orders'),
    onRefused: ({ code }) =>
      code === 'too_large'
        ? t('tooMany', { most: MAX_STANDING_ORDERS })
        : code === 'invalid' && t('shutDay'),
  });
  const ordered = withUnits(order.lines);
  const lines = ordered.filter((line) => catalog.find(line.product_id)).map(catalog.today);
  const gone = ordered.filter((line) => !catalog.find(line.product_id)).map(({ name }) => name);
  const sameDays =
    useRead('listStandingOrders').data?.items.filter((other) =>
      other.weekdays.some((day) => weekdays.includes(day)),
    ) ?? [];

  function start() {
    setOpen(false);
    creating.send({
      body: { weekdays, after, lines: toWanted(lines), expected_prices: pricesOf(lines) },
    });
  }

  return (
    <>
      <Button
        grow
        kind="secondary"
        icon={Repeat}
        label={t('repeat')}
        busy={creating.busy}
        disabled={creating.disabled}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('repeatTitle')} onClose={() => setOpen(false)}>
          <WeekdayChips value={weekdays} onChange={setWeekdays} />
          {gone.length > 0 && <Callout title={t('leftOut', { names: gone.join(', ') })} />}
          {sameDays.length > 0 && (
            <Callout
              title={t('inAddition')}
              details={[...new Set(sameDays.map((other) => gistOf(other.lines)))]}
            />
          )}
          <Text>{t('eachTime', { total: money(linesTotal(lines)) })}</Text>
          <Text variant="detail" color="muted">
            {t('how', { hours: STANDING_LEAD_HOURS })}
          </Text>
          <Button
            label={t('start')}
            disabled={creating.disabled || !weekdays.length || !lines.length}
            onPress={start}
          />
        </Sheet>
      )}
    </>
  );
}
