import type { Category } from '@food-basket/api';
import type { NewProduct } from '@food-basket/api/staff';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { WholeNumberInput } from '../../ui/form/number-inputs.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { ProductFields } from './product-fields.tsx';

const BLANK: Record<keyof Omit<NewProduct, 'active'>, unknown> = {
  name: '',
  category_id: null,
  price_cents: null,
  unit: '',
  tax_rate: 0,
  stock: 0,
  for_baskets: true,
  for_trade: true,
  picture: null,
  description: '',
  origin: '',
  code: '',
  allergens: [],
};

export function AddProductDialog({
  categories,
  onClose,
}: {
  categories: Category[];
  onClose: () => void;
}) {
  const form = useEndpointForm('createProduct', {
    initial: BLANK,
    toBody: (values) => ({ ...values, code: String(values.code).trim() || null }) as NewProduct,
    done: ({ name }) => `${name} added`,
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title="New product" action="Add" size={720} onClose={onClose}>
      <ProductFields field={form.getInputProps} categories={categories}>
        <WholeNumberInput label="Stock" {...form.getInputProps('stock')} />
      </ProductFields>
    </FormDialog>
  );
}
