import { searchKey } from '@food-basket/rules';
import { Select } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useMemo, useState } from 'react';
import { useList } from '../../data/use-read.ts';
import type { Line } from './use-drafts.ts';

const SHOWN = 30;

export function AddProduct({ taken, onAdd }: { taken: Line[]; onAdd: (line: Line) => void }) {
  const all = useList('listStaffProducts', {}).data;
  const [search, setSearch] = useState('');
  const products = useMemo(
    () =>
      (all ?? [])
        .filter(({ active }) => active)
        .map((product) => ({ ...product, key: searchKey(product.name) })),
    [all],
  );
  const wanted = searchKey(search);
  const matches = products
    .filter(({ id, key }) => key.includes(wanted) && !taken.some((line) => line.product_id === id))
    .slice(0, SHOWN);

  return (
    <Select
      aria-label="Add a product"
      placeholder="Add a product"
      leftSection={<Plus />}
      w={220}
      searchable
      selectFirstOptionOnChange
      nothingFoundMessage="No such product"
      value={null}
      searchValue={search}
      onSearchChange={setSearch}
      filter={({ options }) => options}
      data={matches.map(({ id, name, unit }) => ({ value: id, label: `${name} (${unit})` }))}
      onChange={(id) => {
        const product = matches.find((each) => each.id === id);
        if (!product) return;
        const { name, unit, picture, price_cents } = product;
        onAdd({ product_id: product.id, name, unit, picture, price_cents, default_qty: 1 });
        setSearch('');
      }}
    />
  );
}
