import { Select } from '@mantine/core';
import { use, useRef } from 'react';
import { categoryOptions } from '../../categories/category-options.ts';
import { GridContext } from './grid-context.ts';
import { moveFocus } from './move-focus.ts';
import type { Draft } from './text-editor.tsx';

export function CategoryEditor({ product, typed, onClose }: Draft & { onClose: () => void }) {
  const { categories, edit } = use(GridContext);
  const input = useRef<HTMLInputElement>(null);
  const backToCell = () => moveFocus(input.current as Element, [0, 0]);
  return (
    <Select
      ref={input}
      aria-label={`Category, ${product.name}`}
      pos="absolute"
      inset={0}
      radius="sm"
      data={categoryOptions(categories)}
      searchable
      autoFocus
      defaultDropdownOpened
      defaultSearchValue={typed}
      selectFirstOptionOnChange
      comboboxProps={{ width: 220, position: 'bottom-start' }}
      onOptionSubmit={(value) => {
        edit({ product, field: 'category_id', value });
        backToCell();
      }}
      onKeyDown={({ key }) => key === 'Escape' && backToCell()}
      onBlur={onClose}
    />
  );
}
