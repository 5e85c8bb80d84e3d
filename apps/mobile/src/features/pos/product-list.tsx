import Star from 'lucide-react-native/icons/star';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useRead } from '@/data/use-read';
import { Chip, ChipRow } from '@/ui/chips';
import { SearchField } from '@/ui/field';
import { Column } from '@/ui/layout';
import { List } from '@/ui/list';
import { Empty } from '@/ui/states';
import { Heading } from '@/ui/text';
import { space, useStacked } from '@/ui/theme';
import { DivergedQuestion } from './diverged-question';
import { NoLongerSold } from './no-longer-sold';
import { ProductRow } from './product-row';
import type { Saved } from './selection';
import {
  ALL,
  allRows,
  type ListRow,
  searchShelves,
  USUALS,
  useShelves,
  usualRows,
} from './shelves';
import { useTexts } from './texts';
import type { Catalog } from './use-catalog';

const keyOf = (row: ListRow) => row.key;

type Props = { catalog: Catalog; saved: Saved; onRefresh: () => Promise<unknown> };

export function ProductList({ catalog, saved, onRefresh }: Props) {
  const t = useTexts();
  const stacked = useStacked();
  const usuals = useRead('listUsuals').data?.items;
  const shelves = useShelves(catalog);
  const [query, setQuery] = useState('');
  const [picked, setPicked] = useState(ALL);
  const chips = [
    ...(usuals?.length ? [{ id: USUALS, name: t('usuals') }] : []),
    { id: ALL, name: t('all') },
    ...shelves,
  ];
  const sought = query.trim();
  const chip = !sought && chips.some(({ id }) => id === picked) ? picked : ALL;

  // The chips answer at once; the rows follow when there is time.
  const shownChip = useDeferredValue(chip);
  const rows = useMemo(() => {
    if (sought) return searchShelves(shelves, sought);
    if (shownChip === USUALS) return usualRows(catalog, usuals ?? []);
    const shelf = shelves.find(({ id }) => id === shownChip);
    return shelf?.rows ?? allRows(shelves, { name: t('savedOrder'), lines: saved.lines });
  }, [catalog, shelves, usuals, saved.lines, sought, shownChip, t]);

  const renderRow = useCallback(
    ({ item }: { item: ListRow }) =>
      'heading' in item ? (
        <Column style={{ paddingTop: space.md, paddingBottom: space.xs }}>
          <Heading>{item.heading}</Heading>
        </Column>
      ) : (
        <ProductRow catalog={catalog} saved={saved} blank={item.blank} usual={item.usual} />
      ),
    [catalog, saved],
  );

  const filters = (
    <Column gap="sm" style={{ paddingHorizontal: stacked ? 0 : space.lg, paddingBottom: space.sm }}>
      <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      <ChipRow label={t('categories')}>
        {chips.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            icon={id === USUALS ? Star : undefined}
            selected={id === chip}
            onPress={() => {
              setQuery('');
              setPicked(id);
            }}
          />
        ))}
      </ChipRow>
    </Column>
  );

  return (
    <>
      {/* With large text they would leave no room for a product, so there they scroll away. */}
      {!stacked && filters}
      <List
        data={rows}
        topWhen={`${shownChip} ${sought} ${saved.id}`}
        keyExtractor={keyOf}
        renderItem={renderRow}
        dense
        onRefresh={onRefresh}
        ListHeaderComponent={
          <>
            {stacked && filters}
            <DivergedQuestion saved={saved} />
            <NoLongerSold catalog={catalog} saved={saved} />
          </>
        }
        ListEmptyComponent={
          sought ? (
            <Empty
              picture="magnifying-glass-tilted-left"
              title={t('noMatch')}
              detail={t('noMatchHint')}
            />
          ) : (
            <Empty picture="seedling" title={t('noProducts')} detail={t('noProductsHint')} />
          )
        }
      />
    </>
  );
}
