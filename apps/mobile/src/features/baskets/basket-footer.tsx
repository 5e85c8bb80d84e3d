import type { BasketDetail } from '@food-basket/api';
import { extrasTotal, withExtras } from '@food-basket/rules';
import { usePreventRemove } from 'expo-router';
import { useProfile } from '@/data/session';
import { useFormats } from '@/data/use-formats';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useStacked } from '@/ui/theme';
import { showSuccess } from '@/ui/toast';
import type { BasketItem } from './basket-items';
import { dropEdits, isChange, useEdits } from './edits';
import { useTexts } from './texts';
import { useSaveExtras } from './use-save-extras';

/** The running total, and Save. Leaving with unsaved changes asks first. */
export function BasketFooter({ basket, items }: { basket: BasketDetail; items: BasketItem[] }) {
  const t = useTexts();
  const { money } = useFormats();
  const stacked = useStacked();
  const isSignedIn = useProfile() !== null;
  const edits = useEdits(basket.id);
  const isEditable = basket.status === 'editable';
  const { save, busy, disabled } = useSaveExtras(basket.id, () => showSuccess(t('saved')));

  const editOf = (item: BasketItem) => (isEditable ? edits[item.product_id] : undefined);
  const changes = items.flatMap((item) => {
    const edit = editOf(item);
    return edit && isChange(item, edit) ? { ...withExtras(item, edit.added_qty), ...edit } : [];
  });
  const extras = extrasTotal([
    ...items.filter((item) => !changes.some((change) => change.product_id === item.product_id)),
    ...changes,
  ]);

  usePreventRemove(changes.length > 0 && isSignedIn, async ({ repeat }) => {
    const leaves = await confirm({
      title: t('leaveQuestion'),
      details: [t('leaveDetail')],
      confirmLabel: t('leave'),
      cancelLabel: t('stay'),
      danger: true,
    });
    if (!leaves) return;
    dropEdits(basket.id);
    repeat();
  });

  return (
    <Row stack gap="md">
      <Column grow>
        <Text variant="heading" testID="basket-total">
          {money(basket.total_cents - basket.extras_cents + extras)}
        </Text>
        {!stacked && (
          <Text variant="caption" color="muted">
            {t('breakdown', { price: money(basket.price_cents), extras: money(extras) })}
            {basket.credit_cents > 0 &&
              ` ${t('lessCredit', { credit: money(basket.credit_cents) })}`}
          </Text>
        )}
      </Column>
      {isEditable && (
        <Column style={{ minWidth: 128 }}>
          <Button
            label={t('save')}
            busy={busy}
            disabled={disabled || changes.length === 0}
            onPress={() => save(changes)}
          />
        </Column>
      )}
    </Row>
  );
}
