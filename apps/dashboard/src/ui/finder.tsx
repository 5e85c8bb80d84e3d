import { searchKey } from '@food-basket/rules';
import { Select, type SelectProps } from '@mantine/core';
import { useMemo, useState } from 'react';

const SHOWN = 30;

type Looks = Pick<
  SelectProps,
  'label' | 'aria-label' | 'placeholder' | 'leftSection' | 'error' | 'w' | 'nothingFoundMessage'
>;

interface Props<Item> extends Looks {
  items: readonly Item[];
  nameOf: (item: Item) => string;
  /** The chosen item's id. Left out, the box empties after each choice. */
  value?: string | null;
  onPick: (item: Item) => void;
}

/** Picks one of thousands by typing, whatever the case and accents. */
export function Finder<Item extends { id: string }>({
  items,
  nameOf,
  value,
  onPick,
  ...looks
}: Props<Item>) {
  const [search, setSearch] = useState('');
  const keys = useMemo(() => items.map((item) => searchKey(nameOf(item))), [items, nameOf]);
  const wanted = searchKey(search);
  const chosen = items.filter(({ id }) => id === value);
  const matches = [
    ...items
      .filter(({ id }, index) => id !== value && keys[index]?.includes(wanted))
      .slice(0, SHOWN),
    ...chosen,
  ];
  return (
    <Select
      {...looks}
      searchable
      selectFirstOptionOnChange
      value={value ?? null}
      searchValue={search}
      onSearchChange={setSearch}
      filter={({ options }) => options}
      data={matches.map((item) => ({ value: item.id, label: nameOf(item) }))}
      onChange={(id) => {
        const item = matches.find((each) => each.id === id);
        if (!item) return;
        onPick(item);
        if (value === undefined) setSearch('');
      }}
    />
  );
}
