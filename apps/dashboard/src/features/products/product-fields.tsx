import type { Category } from '@food-basket/api';
import { ALLERGENS } from '@food-basket/rules';
import { Autocomplete, Checkbox, Group, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import type { GetInputPropsOptions, GetInputPropsReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { MoneyInput, PercentInput } from '../../ui/form/number-inputs.tsx';
import { PictureInput } from '../../ui/picture-input/picture-input.tsx';
import { CategoryInput } from '../categories/category-input.tsx';

interface Props {
  field: (name: string, options?: GetInputPropsOptions) => GetInputPropsReturnType;
  categories: Category[];
  /** The field beside the price and the unit. */
  children: ReactNode;
}

const UNITS = ['each', 'kg', '500 g', 'bunch', 'box', 'dozen', 'jar', 'litre', 'loaf'];
const TICK = { type: 'checkbox' } as const;

export function ProductFields({ field, categories, children }: Props) {
  const category = categories.find(({ id }) => id === field('category_id').value);
  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput label="Name" data-autofocus {...field('name')} />
        <CategoryInput categories={categories} {...field('category_id')} />
      </SimpleGrid>
      <SimpleGrid cols={{ base: 2, xs: 4 }}>
        <MoneyInput label="Price" {...field('price_cents')} />
        <Autocomplete label="Unit" data={UNITS} openOnFocus={false} {...field('unit')} />
        <PercentInput label="Tax included" {...field('tax_rate')} />
        {children}
      </SimpleGrid>
      <Group gap="lg">
        <Checkbox label="Members can add it to baskets" {...field('for_baskets', TICK)} />
        <Checkbox label="Trade clients can order it" {...field('for_trade', TICK)} />
      </Group>
      <PictureInput fallback={category?.picture} {...field('picture')} />
      <Textarea label="Description" autosize minRows={2} {...field('description')} />
      <SimpleGrid cols={2}>
        <TextInput label="Origin" placeholder="The farm or the region" {...field('origin')} />
        <TextInput label="Code" placeholder="As on your price list" {...field('code')} />
      </SimpleGrid>
      <Checkbox.Group label="Allergens" {...field('allergens')}>
        <SimpleGrid cols={{ base: 2, xs: 5 }} spacing="xs" mt={4}>
          {ALLERGENS.map((allergen) => (
            <Checkbox key={allergen} value={allergen} label={allergen} tt="capitalize" />
          ))}
        </SimpleGrid>
      </Checkbox.Group>
    </>
  );
}
