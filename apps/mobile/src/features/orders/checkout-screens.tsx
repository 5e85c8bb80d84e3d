import { linesTotal } from '@food-basket/rules';
import { useFormats } from '@/data/use-formats';
import { DivergedQuestion } from '@/features/pos/diverged-question';
import { EditableLine, stockWarning } from '@/features/pos/editable-line';
import { withUnits } from '@/features/pos/lines';
import { selectLine, setEdits, useSaved, useSelection } from '@/features/pos/selection';
import { useCatalog } from '@/features/pos/use-catalog';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Scroll } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Empty, Loaded, Loading } from '@/ui/states';
import { Text } from '@/ui/text';
import { useStacked } from '@/ui/theme';
import { FixedLine, LinesCard } from './lines-card';
import { PickupCard } from './pickup-card';
import { useTexts } from './texts';
import { useCheckout } from './use-checkout';
import { usePickup } from './use-pickup';

export const SummaryScreen = () => <Checkout editing={false} />;

/** The saved order, which is also what POS shows: a change in one is a change in the other. */
export const EditOrderScreen = () => <Checkout editing />;

function Checkout({ editing }: { editing: boolean }) {
  const t = useTexts();
  const { money, shortDay } = useFormats();
  const stacked = useStacked();
  const read = useCatalog();
  const saved = useSaved();
  const { base, edited, diverged, ...selection } = useSelection(saved);
  const lines = read.data ? withUnits(selection.lines).map(read.data.today) : [];
  const pickup = usePickup();
  const checkout = useCheckout({ lines, base, point: pickup.point, date: pickup.date });
  // A selection that never was the saved order can be placed from Summary beside it.
  const undecided = diverged && (editing || base !== null);
  const disabled = checkout.disabled || undecided || !pickup.known;
  const total = linesTotal(lines);

  const saveButton = (!editing || edited) && (
    <Button
      grow={!stacked}
      kind="secondary"
      label={t('saveOrder')}
      busy={checkout.saving}
      disabled={disabled}
      onPress={checkout.save}
    />
  );
  const footer = lines.length > 0 && (
    <>
      {!stacked && (
        <Row spread>
          <Text variant="detail" color="muted">
            {pickup.date ? t('pickupOn', { day: shortDay(pickup.date) }) : t('total')}
          </Text>
          <Text variant="heading">{money(total)}</Text>
        </Row>
      )}
      <Row wrap>
        {!stacked && saveButton}
        <Button
          grow
          label={t('placeOrder')}
          busy={checkout.placing}
          disabled={disabled}
          onPress={checkout.place}
        />
      </Row>
    </>
  );

  return (
    <Screen back title={t(editing ? 'editOrder' : 'summary')} read={read} footer={footer}>
      <Loaded read={read}>
        {(catalog) =>
          saved.loading && !edited ? (
            <Loading />
          ) : (
            <Scroll>
              <DivergedQuestion saved={saved} />
              {lines.length === 0 ? (
                <Empty
                  picture="basket"
                  title={t('nothingSelected')}
                  detail={t('nothingSelectedHint')}
                />
              ) : (
                <>
                  <PickupCard {...pickup} />
                  <LinesCard total={total}>
                    {lines.map((line) =>
                      editing ? (
                        <EditableLine
                          showTotal
                          key={line.product_id}
                          catalog={catalog}
                          line={line}
                          disabled={checkout.placing || checkout.saving}
                          onChange={(changed) => selectLine(saved, changed)}
                        />
                      ) : (
                        <FixedLine
                          key={line.product_id}
                          catalog={catalog}
                          line={line}
                          warning={stockWarning(catalog, line)}
                        />
                      ),
                    )}
                  </LinesCard>
                  {stacked && saveButton}
                </>
              )}
              {editing && edited && !diverged && (
                <Button kind="plain" label={t('undo')} onPress={() => setEdits(null)} />
              )}
            </Scroll>
          )
        }
      </Loaded>
    </Screen>
  );
}
