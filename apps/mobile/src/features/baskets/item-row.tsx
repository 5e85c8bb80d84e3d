import { MAX_UNITS, withExtras } from '@food-basket/rules';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { useFormats } from '@/data/use-formats';
import { Allergens } from '@/features/products/product-facts';
import { Card } from '@/ui/card';
import { Checkbox } from '@/ui/checkbox';
import { Column, growing, Row } from '@/ui/layout';
import { Picture } from '@/ui/picture';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { pressedLook, space, touchTarget, useNarrow, useStacked } from '@/ui/theme';
import type { BasketItem } from './basket-items';
import { type Edit, isChange } from './edits';
import { ShortageNote } from './shortage-note';
import { useTexts } from './texts';
import { UnitBlocks } from './unit-blocks';

type Props = {
  item: BasketItem;
  edit?: Edit;
  /** How many go into every basket, as saved. */
  repeatQty?: number;
  /** Left out, the row is read-only. */
  onEdit?: (item: BasketItem, edit: Edit, addedBefore: number) => void;
  onOpen: (item: BasketItem) => void;
};

export const ItemRow = memo(function ItemRow({ item, edit, repeatQty = 0, onEdit, onOpen }: Props) {
  const t = useTexts();
  const { money } = useFormats();
  const stacked = useStacked();
  const narrow = useNarrow();
  const { added_qty: added, repeat } = edit ?? { added_qty: item.added_qty };
  const included = item.default_qty;
  const isHeld = included + added > 0;
  // Units that the basket holds still come, so only a row without any looks sold out.
  const hasNoStock = onEdit && item.stock === 0;
  const isSoldOut = hasNoStock && !isHeld;
  const price = onEdit || added > 0 ? money(item.unit_price_cents) : '';
  const units = [
    included && t('included', { count: included }),
    added && t('extra', { count: added }),
  ];
  const repeats = repeat ?? repeatQty > 0;

  function step(by: number) {
    const added_qty = added + by;
    onEdit?.(item, { added_qty, repeat: repeat && added_qty === 0 ? undefined : repeat }, added);
  }

  function setRepeating(on: boolean) {
    const isAsSaved = on ? added === repeatQty || added === 0 : repeatQty === 0;
    onEdit?.(item, { added_qty: added, repeat: isAsSaved ? undefined : on }, added);
  }

  return (
    <Card testID={`item-${item.name}`} style={{ padding: space.md, gap: space.sm }}>
      <Row stack>
        <Pressable
          role="button"
          onPress={() => onOpen(item)}
          style={({ pressed }) => [growing, !stacked && { flexBasis: 0 }, pressed && pressedLook]}
        >
          <Row gap="md" style={{ minHeight: touchTarget }}>
            {!narrow && (
              <View style={isSoldOut && { opacity: 0.45 }}>
                <Picture picture={item.picture} />
              </View>
            )}
            <Column grow>
              <Text bold color={isSoldOut ? 'muted' : 'ink'}>
                {item.name}
              </Text>
              <Text variant="detail" color="muted">
                {[price, item.unit].filter(Boolean).join(' / ')}
              </Text>
              <Allergens allergens={item.allergens} />
            </Column>
          </Row>
        </Pressable>
        {onEdit && (
          <Stepper
            name={item.name}
            value={included + added}
            min={included}
            max={MAX_UNITS}
            onStep={step}
          />
        )}
      </Row>
      <UnitBlocks included={included} added={added} />
      {(isHeld || isSoldOut || edit) && (
        <Row wrap spread>
          <Text variant="caption" color="muted">
            {units.filter(Boolean).join(' + ')}
          </Text>
          {hasNoStock && (
            <Text bold variant="caption" color={isHeld ? 'muted' : 'tomato'}>
              {t(isHeld ? 'noMore' : 'soldOut')}
            </Text>
          )}
          {edit && isChange(item, edit) && (
            <Text bold variant="caption" color="carrotInk">
              {t('unsaved')}
            </Text>
          )}
        </Row>
      )}
      <ShortageNote line={withExtras(item, added)} />
      {onEdit && added + repeatQty > 0 && (
        <Checkbox checked={repeats} onChange={setRepeating}>
          <Text variant="detail">
            {repeats ? t('repeatQty', { count: repeat ? added : repeatQty }) : t('repeat')}
          </Text>
        </Checkbox>
      )}
    </Card>
  );
});
