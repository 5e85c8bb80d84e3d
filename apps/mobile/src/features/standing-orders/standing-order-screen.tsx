import { linesTotal } from '@food-basket/rules';
import { useLocalSearchParams } from 'expo-router';
import { useFormats } from '@/data/use-formats';
import { useRead } from '@/data/use-read';
import { useWrite } from '@/data/use-write';
import { LinesCard } from '@/features/orders/lines-card';
import { EditableLine } from '@/features/pos/editable-line';
import { type Line, pricesOf, toWanted, withLine, withUnits } from '@/features/pos/lines';
import { useCatalog } from '@/features/pos/use-catalog';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Scroll } from '@/ui/list';
import { goBack, Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Heading, Text } from '@/ui/text';
import { showSuccess } from '@/ui/toast';
import { AddProduct } from './add-product';
import { type Draft, drafts } from './drafts';
import { useDescribeNext } from './standing-cards';
import { StandingControls } from './standing-controls';
import { useTexts } from './texts';
import { WeekdayChips } from './weekday-chips';

export function StandingOrderScreen() {
  const t = useTexts();
  const { dayAndTime, shortDay } = useFormats();
  const describeNext = useDescribeNext();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead('listStandingOrders');
  const catalogRead = useCatalog();
  const order = read.data?.items.find((each) => each.id === id);
  const draft = drafts.useValue()[id];
  const setDraft = (next?: Draft) => drafts.set({ ...drafts.get(), [id]: next });
  const weekdays = (draft ?? order)?.weekdays ?? [];
  const lines = withUnits((draft ?? order)?.lines ?? []).map(
    (line) => catalogRead.data?.today(line) ?? line,
  );
  const setLine = (line: Line) => setDraft({ weekdays, lines: withLine(lines, line) });

  function leave() {
    setDraft();
    goBack();
  }
  const saving = useWrite('updateStandingOrder', {
    action: t('save'),
    onDone({ next }) {
      leave();
      showSuccess(
        t('saved'),
        next ? t('appliesFrom', { day: shortDay(next.pickup_date) }) : undefined,
      );
    },
    onRefused: ({ code }) => code === 'invalid' && t('shutDay'),
  });
  const save = () =>
    saving.send({
      params: { id },
      body: { weekdays, lines: toWanted(lines), expected_prices: pricesOf(lines) },
    });

  const footer = order && draft && (
    <Row wrap>
      <Button kind="plain" label={t('undo')} onPress={() => setDraft()} />
      <Button
        grow
        label={t('save')}
        busy={saving.busy}
        disabled={saving.disabled || !weekdays.length || !lines.length}
        onPress={save}
      />
    </Row>
  );

  return (
    <Screen back title={t('title')} read={read} footer={footer}>
      <Loaded
        read={{
          ...read,
          data: read.data && catalogRead.data,
          error: read.error ?? catalogRead.error,
        }}
      >
        {(catalog) =>
          order ? (
            <Scroll>
              <Card>
                <Heading>{describeNext(order)}</Heading>
                {order.next && (
                  <Text variant="detail" color="muted">
                    {t('placedAt', { time: dayAndTime(order.next.placed_at_local) })}
                  </Text>
                )}
                <WeekdayChips
                  value={weekdays}
                  onChange={(days) => setDraft({ weekdays: days, lines })}
                />
              </Card>
              <LinesCard total={linesTotal(lines)}>
                {lines.map((line) => (
                  <EditableLine
                    anyStock
                    key={line.product_id}
                    catalog={catalog}
                    line={line}
                    onChange={setLine}
                  />
                ))}
              </LinesCard>
              <AddProduct catalog={catalog} lines={lines} onAdd={setLine} />
              <StandingControls order={order} onEnded={leave} />
            </Scroll>
          ) : (
            <Empty picture="receipt" title={t('ended')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
