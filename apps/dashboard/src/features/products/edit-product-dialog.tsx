import type { Category } from '@food-basket/api';
import type { StaffProduct } from '@food-basket/api/staff';
import { Button, TextInput } from '@mantine/core';
import { Archive, ArchiveRestore } from 'lucide-react';
import { useState } from 'react';
import { changesFrom, pick } from '../../data/changes.ts';
import { call } from '../../data/client.ts';
import { useFormat } from '../../data/coop.tsx';
import { useWrite } from '../../data/use-write.ts';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { describe, type Field } from './describe.ts';
import { ProductFields } from './product-fields.tsx';

interface Props {
  product: StaffProduct;
  categories: Category[];
  onClose: () => void;
}

export function EditProductDialog({ product, categories, onClose }: Props) {
  const format = useFormat();
  const params = { id: product.id };
  const [seen, setSeen] = useState(product);

  const form = useEndpointForm('updateProduct', {
    params,
    initial: { ...product, code: product.code ?? '' },
    toBody(values) {
      const changes = changesFrom(product, { ...values, code: values.code.trim() || null });
      return { ...changes, seen: pick(seen, Object.keys(changes)) };
    },
    async explain(fields) {
      const fresh = await call('getProduct', { params });
      const overtaken = Object.keys(changesFrom(seen, fresh)).filter((field) => field in fields);
      setSeen({ ...seen, ...pick(fresh, overtaken) });
      const messages = overtaken.map((field) => [
        field,
        `Someone else has just changed this to “${describe(fresh, field as Field, format, categories)}”. Save again to replace it.`,
      ]);
      return { ...fields, ...Object.fromEntries(messages) };
    },
    done: ({ name }) => `${name} saved`,
    onSaved: onClose,
  });

  const archive = useWrite('updateProduct', {
    done: ({ name, active }) => (active ? `${name} is on sale again` : `${name} archived`),
  });
  const archiveButton = (
    <Button
      variant="default"
      leftSection={product.active ? <Archive /> : <ArchiveRestore />}
      loading={archive.pending}
      disabled={form.isDirty()}
      onClick={async () =>
        (await archive.run({ params, body: { active: !product.active } })) && onClose()
      }
    >
      {product.active ? 'Archive' : 'Put on sale'}
    </Button>
  );

  return (
    <FormDialog
      form={form}
      title={product.name}
      action="Save"
      size={720}
      aside={archiveButton}
      onClose={onClose}
    >
      <ProductFields field={form.getInputProps} categories={categories}>
        <TextInput label="Stock" value={product.stock} variant="unstyled" readOnly />
      </ProductFields>
    </FormDialog>
  );
}
