import { awayEffect, isAwayTooLong } from '@food-basket/rules';
import { useState } from 'react';
import { useFormats } from '@/data/use-formats';
import { useRead } from '@/data/use-read';
import { useWrite } from '@/data/use-write';
import { useFreeBasketWarnings } from '@/features/baskets/use-free-basket-warnings';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { confirm } from '@/ui/confirm';
import { Scroll } from '@/ui/list';
import { goBack, Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { showError, showSuccess } from '@/ui/toast';
import { AwayPeriods } from './away-periods';
import { RangeCalendar } from './range-calendar';
import { useTexts } from './texts';

export function AwayScreen() {
  const t = useTexts();
  const { day, shortDay } = useFormats();
  const freeWarnings = useFreeBasketWarnings();
  const baskets = useRead('listBaskets');
  const coop = useRead('getCoop');
  const [{ from, to }, setDays] = useState<{ from?: string; to?: string }>({});
  const range = from && to ? { from_date: from, to_date: to } : undefined;
  const away = useWrite('createAwayPeriod', {
    action: t('confirmAway'),
    onDone() {
      showSuccess(t('awaySaved'));
      goBack();
    },
    onRefused({ code }) {
      if (code === 'conflict') showError(t('awayChanged'));
      return code === 'conflict';
    },
  });

  const pick = (date: string) =>
    setDays(from && !to && date >= from ? { from, to: date } : { from: date });
  const prompt = t(from ? 'chooseLast' : 'chooseFirst');
  const upcoming = baskets.data?.items;

  async function review() {
    if (!range || !upcoming) return;
    const { cancelled, kept } = awayEffect(upcoming, range);
    const dates = cancelled.map(({ delivery_date }) => shortDay(delivery_date)).join(' · ');
    const confirmed = await confirm({
      title: cancelled.length > 0 ? t('willCancel', { count: cancelled.length }) : t('cancelsNone'),
      details: [
        dates,
        ...freeWarnings(upcoming, cancelled),
        ...kept.map(({ delivery_date }) => t('kept', { date: day(delivery_date) })),
        t('later'),
      ].filter(Boolean),
      confirmLabel: t('confirmAway'),
    });
    if (confirmed)
      away.send({ body: { ...range, expected_basket_ids: cancelled.map(({ id }) => id) } });
  }

  return (
    <Screen
      back
      title={t('away')}
      read={baskets}
      footer={
        <Button
          label={t('continue')}
          busy={away.busy}
          disabled={away.disabled || !range || isAwayTooLong(range)}
          onPress={review}
        />
      }
    >
      <Loaded read={baskets}>
        {({ items }) => (
          <Scroll>
            <Text bold aria-live="polite">
              {range
                ? t('range', { from: shortDay(range.from_date), to: shortDay(range.to_date) })
                : prompt}
            </Text>
            <Loaded read={coop}>
              {({ today }) => (
                <RangeCalendar
                  {...{ today, from, to }}
                  basketDays={items
                    .filter(({ status }) => status !== 'cancelled')
                    .map(({ delivery_date }) => delivery_date)}
                  onPick={pick}
                />
              )}
            </Loaded>
            {range && isAwayTooLong(range) && <Callout tone="bad" title={t('tooLong')} />}
            <AwayPeriods />
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
