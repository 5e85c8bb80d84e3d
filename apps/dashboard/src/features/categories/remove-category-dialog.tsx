import type { Category } from '@food-basket/api';
import { Select, Text } from '@mantine/core';
import { count } from '../../data/words.ts';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { categoryOptions } from './category-options.ts';

interface Props {
  category: Category & { products: number };
  categories: Category[];
  onClose: () => void;
}

export function RemoveCategoryDialog({ category, categories, onClose }: Props) {
  const form = useEndpointForm('removeCategory', {
    params: { id: category.id },
    initial: { move_to: undefined },
    done: `${category.name} removed`,
    onSaved: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={`Remove ${category.name}?`}
      action="Remove"
      danger
      onClose={onClose}
    >
      {category.products === 0 ? (
        <Text>It has no products.</Text>
      ) : (
        <Select
          label={`Move its ${count(category.products, 'product')} to`}
          placeholder="Choose a category"
          data={categoryOptions(categories.filter(({ id }) => id !== category.id))}
          {...form.getInputProps('move_to')}
        />
      )}
    </FormDialog>
  );
}
