import type { Category } from '@food-basket/api';
import { searchKey } from '@food-basket/rules';
import { Select } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useWrite } from '../../data/use-write.ts';
import { categoryOptions } from './category-options.ts';

interface Props {
  categories: Category[];
  value?: string | null;
  onChange: (id: string | null) => void;
  error?: ReactNode;
}

const NEW = 'new';

/** Chooses a category, or makes one from what was typed, so a first product needs no detour. */
export function CategoryInput({ categories, onChange, ...props }: Props) {
  const create = useWrite('createCategory');
  const [search, setSearch] = useState('');
  const name = search.trim();
  const isNew =
    name !== '' && !categories.some((category) => searchKey(category.name) === searchKey(name));

  async function choose(value: string | null) {
    if (value !== NEW) return onChange(value);
    const category = await create.run({ body: { name } });
    if (category) onChange(category.id);
  }

  return (
    <Select
      {...props}
      label="Category"
      placeholder="Choose, or type a new one"
      data={[...categoryOptions(categories), ...(isNew ? [{ value: NEW, label: name }] : [])]}
      renderOption={({ option }) =>
        option.value === NEW ? `New category “${name}”` : option.label
      }
      searchable
      selectFirstOptionOnChange
      onSearchChange={setSearch}
      onChange={choose}
    />
  );
}
