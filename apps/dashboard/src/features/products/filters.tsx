import type { Category } from '@food-basket/api';
import type { StaffProduct } from '@food-basket/api/staff';
import { searchKey, stockLevel } from '@food-basket/rules';
import { NativeSelect } from '@mantine/core';
import { useMemo, useState } from 'react';
import { useSearchParams } from 'react-router';
import { SearchInput } from '../../ui/search-input.tsx';
import { categoryOptions } from '../categories/category-options.ts';

const VIEWS: Record<string, { label: string; test: (product: StaffProduct) => boolean }> = {
  '': { label: 'All on sale', test: () => true },
  low: { label: 'Running low', test: ({ stock }) => stockLevel(stock) === 'low' },
  'sold-out': { label: 'Sold out', test: ({ stock }) => stockLevel(stock) === 'sold-out' },
  baskets: { label: 'Sold to members', test: (product) => product.for_baskets },
  trade: { label: 'Sold to trade', test: (product) => product.for_trade },
  archived: { label: 'Archived', test: () => true },
};

// Folding every name again on each keystroke or edit would be most of a search's time.
const searchKeys = new WeakMap<StaffProduct, string>();

function keyOf(product: StaffProduct) {
  const key =
    searchKeys.get(product) ?? searchKey(`${product.name} ${product.code ?? ''} ${product.origin}`);
  searchKeys.set(product, key);
  return key;
}

/** The view and the category are in the address, so other pages can link to them. */
export function useProductFilters(products: StaffProduct[], categories: Category[]) {
  const [address, setAddress] = useSearchParams();
  const [search, setSearch] = useState('');
  const show = address.get('show') ?? '';
  const category = address.get('category') ?? '';
  const archived = show === 'archived';

  const matches = useMemo(() => {
    const words = searchKey(search).split(/\s+/).filter(Boolean);
    return products.filter(
      (product) =>
        product.active !== archived &&
        (VIEWS[show]?.test?.(product) ?? true) &&
        (!category || product.category_id === category) &&
        words.every((word) => keyOf(product).includes(word)),
    );
  }, [products, search, show, category, archived]);

  const toolbar = useMemo(
    () => (
      <>
        <SearchInput label="Search products" onSearch={setSearch} />
        <NativeSelect
          aria-label="Category"
          radius="xl"
          data={[{ value: '', label: 'All categories' }, ...categoryOptions(categories)]}
          value={category}
          onChange={(event) =>
            setAddress({ show, category: event.currentTarget.value }, { replace: true })
          }
        />
        <NativeSelect
          aria-label="Show"
          radius="xl"
          data={Object.entries(VIEWS).map(([value, { label }]) => ({ value, label }))}
          value={show}
          onChange={(event) =>
            setAddress({ show: event.currentTarget.value, category }, { replace: true })
          }
        />
      </>
    ),
    [categories, category, show, setAddress],
  );
  return { matches, toolbar, archived };
}
