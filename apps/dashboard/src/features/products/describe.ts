import type { Category } from '@food-basket/api';
import type { StaffProduct } from '@food-basket/api/staff';
import type { Format } from '../../data/format.ts';

export type Field = Exclude<keyof StaffProduct, 'id'>;

/** A field's value in words. */
export function describe(
  product: StaffProduct,
  field: Field,
  format: Format,
  categories: Category[],
): string {
  const value = product[field];
  if (field === 'price_cents') return format.money(product.price_cents);
  if (field === 'tax_rate') return `${product.tax_rate / 100}%`;
  if (field === 'category_id') return categories.find(({ id }) => id === value)?.name ?? '';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return Array.isArray(value) ? value.join(', ') : String(value ?? '');
}
