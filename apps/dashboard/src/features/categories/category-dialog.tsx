import type { Category } from '@food-basket/api';
import { TextInput } from '@mantine/core';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { PictureInput } from '../../ui/picture-input/picture-input.tsx';

export function CategoryDialog({
  category,
  onClose,
}: {
  category?: Category;
  onClose: () => void;
}) {
  const form = useEndpointForm(category ? 'updateCategory' : 'createCategory', {
    params: category && { id: category.id },
    initial: { name: category?.name ?? '', picture: category?.picture ?? null },
    onSaved: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={category?.name ?? 'New category'}
      action={category ? 'Save' : 'Add'}
      onClose={onClose}
    >
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
      <PictureInput {...form.getInputProps('picture')} />
    </FormDialog>
  );
}
