import type { BasketDetail } from '@food-basket/api';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { describeError } from '@/data/errors';
import { useRead } from '@/data/use-read';
import { ProductFacts } from '@/features/products/product-facts';
import { showOutOfStock } from '@/features/products/warnings';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { Picture } from '@/ui/picture';
import type { RowsHandle } from '@/ui/rows';
import { Sheet } from '@/ui/sheet';
import { Loading } from '@/ui/states';
import { Heading, Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { isItem } from './add-on-rows';
import type { BasketItem } from './basket-items';
import { BasketSummary } from './basket-summary';
import { dropEdits, type Edit, isChange, setEdit, useEdits } from './edits';
import { ItemRow } from './item-row';
import { useTexts } from './texts';
import { useAddOns } from './use-add-ons';
import type { OpenBasket } from './use-basket';

/** The default products, then the add-ons by category. */
export function BasketContents({
  basket,
  read,
  items,
  products,
  categories,
}: OpenBasket & { basket: BasketDetail }) {
  const t = useTexts();
  const { height } = useWindowDimensions();
  const list = useRef<RowsHandle>(null);
  // A browser reports changes of size but not of position, so the add-ons' top is measured as a height.
  const addOnsTop = useRef(0);
  const showAddOns = useCallback(
    (animated = false) => list.current?.scrollToOffset({ offset: addOnsTop.current, animated }),
    [],
  );
  const [opened, setOpened] = useState<BasketItem>();
  const edits = useEdits(basket.id);
  const repeats = useRead('listRepeats').data?.items;
  const isEditable = basket.status === 'editable';
  const canEdit = isEditable && products.data !== undefined;

  const shown = useMemo(
    () => (canEdit ? items : items.filter((item) => item.default_qty + item.added_qty > 0)),
    [items, canEdit],
  );
  const defaults = useMemo(() => shown.filter((item) => item.default_qty > 0), [shown]);
  // The results appear under the search field, where the keyboard would cover them.
  const addOns = useAddOns(shown, categories, edits, showAddOns);

  // An edit is void once its product has gone off sale, or another phone has saved the same.
  useEffect(() => {
    const isVoid = (id: string, edit: Edit) =>
      !items.some((item) => item.product_id === id && isChange(item, edit));
    if (canEdit) dropEdits(basket.id, isVoid);
  }, [basket.id, items, canEdit]);

  const refreshStock = products.refresh;
  const edit = useCallback(
    (item: BasketItem, next: Edit, before: number) => {
      if (next.added_qty > before && next.added_qty - item.added_qty > item.stock) {
        showOutOfStock(item.name);
        refreshStock();
      } else setEdit(basket.id, item, next);
    },
    [basket.id, refreshStock],
  );

  const rowOf = (item: BasketItem) => (
    <ItemRow
      item={item}
      edit={canEdit ? edits[item.product_id] : undefined}
      repeatQty={repeats?.find(({ product_id }) => product_id === item.product_id)?.qty}
      onEdit={canEdit ? edit : undefined}
      onOpen={setOpened}
    />
  );

  const header = (
    <Column gap="xl" style={{ paddingBottom: space.md }}>
      <Column
        gap="md"
        onLayout={({ nativeEvent }) => {
          addOnsTop.current = nativeEvent.layout.height + space.xl;
        }}
      >
        {!isEditable && Object.keys(edits).length > 0 && (
          <Callout title={t('closedUnsaved')} onDismiss={() => dropEdits(basket.id)} />
        )}
        <BasketSummary basket={basket} />
        <Row wrap spread>
          <Heading>{t('defaults')}</Heading>
          {canEdit && (
            <Button
              kind="plain"
              icon={ArrowDown}
              label={t('toExtras')}
              onPress={() => showAddOns(true)}
            />
          )}
        </Row>
        {defaults.length === 0 && <Text color="muted">{t('noDefaults')}</Text>}
        {defaults.map((item) => (
          <View key={item.product_id}>{rowOf(item)}</View>
        ))}
        {isEditable &&
          !canEdit &&
          (products.error ? <Callout title={describeError(products.error)} /> : <Loading />)}
      </Column>
      {canEdit && (
        <Column gap="md">
          <Heading>{t('addExtras')}</Heading>
          {addOns.controls}
        </Column>
      )}
    </Column>
  );

  return (
    <>
      <List
        ref={list}
        data={addOns.rows}
        onRefresh={read.refresh}
        keyExtractor={(row) => (isItem(row) ? row.product_id : row.id)}
        renderItem={({ item: row }) =>
          isItem(row) ? (
            rowOf(row)
          ) : (
            <Text bold role="heading" aria-level={3} color="muted">
              {row.name}
            </Text>
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={
          addOns.isFiltered ? <Text color="muted">{t('noProducts')}</Text> : undefined
        }
        // Few results must not pull the search field back down the screen.
        ListFooterComponent={
          addOns.isFiltered ? <View style={{ height: height * 0.7 }} /> : undefined
        }
      />
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(undefined)}>
          <Picture picture={opened.picture} size={120} />
          <ProductFacts product={opened} />
        </Sheet>
      )}
    </>
  );
}
