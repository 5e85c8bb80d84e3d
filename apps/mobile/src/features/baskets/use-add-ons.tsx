import type { Category } from '@food-basket/api';
import { searchKey } from '@food-basket/rules';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { Chip, ChipRow } from '@/ui/chips';
import { SearchField } from '@/ui/field';
import { groupByCategory, isItem } from './add-on-rows';
import type { BasketItem } from './basket-items';
import type { Edits } from './edits';
import { useTexts } from './texts';

/** All add-ons, one category's, or those that were extras when that chip was chosen. */
type Shown = 'all' | { categoryId: string } | { extras: Set<string> };

/** The add-ons that the search and the chips leave, with those controls. */
export function useAddOns(
  items: BasketItem[],
  categories: Category[] | undefined,
  edits: Edits,
  onSearch: () => void,
) {
  const t = useTexts();
  const [query, setQuery] = useState('');
  const [picked, setPicked] = useState<Shown>('all');
  const otherName = t('other');
  const key = searchKey(query);
  // The chips answer at once; the rows follow when there is time.
  const shown = useDeferredValue(picked);
  useEffect(() => {
    if (key) onSearch();
  }, [key, onSearch]);

  const addOns = useMemo(
    () =>
      groupByCategory(
        items.filter((item) => item.default_qty === 0),
        categories ?? [],
        otherName,
      ),
    [items, categories, otherName],
  );
  const rows = useMemo(() => {
    if (!key && shown === 'all') return addOns;
    const wanted = (item: BasketItem) => {
      if (key || shown === 'all') return item.search_key.includes(key);
      if ('extras' in shown) return shown.extras.has(item.product_id);
      return item.default_qty === 0 && item.category_id === shown.categoryId;
    };
    return groupByCategory(items.filter(wanted), categories ?? [], otherName);
  }, [addOns, items, categories, otherName, key, shown]);

  const extras = items.filter((item) => (edits[item.product_id] ?? item).added_qty > 0);
  const chosen = key || picked === 'all' ? {} : picked;
  const choose = (next: Shown) => () => {
    setQuery('');
    setPicked(next);
  };

  const controls = (
    <>
      <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      <ChipRow label={t('categories')}>
        <Chip label={t('all')} selected={chosen !== picked} onPress={choose('all')} />
        {(extras.length > 0 || 'extras' in chosen) && (
          <Chip
            label={`${t('yourExtras')} · ${extras.length}`}
            selected={'extras' in chosen}
            onPress={choose({ extras: new Set(extras.map((item) => item.product_id)) })}
          />
        )}
        {addOns.map(
          (row) =>
            !isItem(row) &&
            row.id !== 'other' && (
              <Chip
                key={row.id}
                label={row.name}
                selected={'categoryId' in chosen && chosen.categoryId === row.id}
                onPress={choose({ categoryId: row.id })}
              />
            ),
        )}
      </ChipRow>
    </>
  );
  return { rows, controls, isFiltered: rows !== addOns };
}
