import { check } from '@food-basket/api';
import { allEndpoints, type StaffProduct } from '@food-basket/api/staff';
import { parseHundredths, showHundredths } from '../../../data/hundredths.ts';
import { fieldMessage } from '../../../ui/form/field-message.ts';
import type { Edit } from './use-edits.ts';

export type TextField = 'name' | 'unit' | 'price_cents' | 'tax_rate' | 'stock';

export const HEADERS = {
  name: 'Product',
  category_id: 'Category',
  unit: 'Unit',
  price_cents: 'Price',
  tax_rate: 'Tax',
  stock: 'Stock',
  for_baskets: 'Baskets',
  for_trade: 'Trade',
  active: 'On sale',
} as const;

export type GridField = keyof typeof HEADERS;

export const isDecimal = (field: TextField) => field === 'price_cents' || field === 'tax_rate';

/** What a cell's editor starts with, and what copying the cell gives. */
export function textOf(product: StaffProduct, field: TextField): string {
  return isDecimal(field) ? showHundredths(product[field]) : String(product[field]);
}

/** The edit that typing `text` into a cell means, or what is wrong with it. */
export function readCell(product: StaffProduct, field: TextField, typed: string): Edit | string {
  const text = typed.trim();
  if (field === 'stock') return readStock(product, text);

  const value = isDecimal(field) ? parseHundredths(text) : text;
  if (Number.isNaN(value)) return 'Enter a number with at most two decimals, such as 2.40';
  const problem = check(allEndpoints.updateProduct.body, { [field]: value }).fields?.[field];
  if (!problem) return { product, field, value };
  // The schema's limits are in hundredths, and would mislead.
  if (isDecimal(field)) return Number(value) < 0 ? 'Enter 0 or more' : 'That is too much';
  return fieldMessage(field, problem);
}

function readStock(product: StaffProduct, text: string): Edit | string {
  if (!/^[+-]?\d{1,9}$/.test(text)) return 'Enter a count such as 12, or a change such as +5 or -3';
  if (/^\d/.test(text)) return { product, field: 'stock', value: Number(text) };
  const value = product.stock + Number(text);
  return value < 0
    ? `Only ${product.stock} in stock`
    : { product, field: 'stock', value, isChange: true };
}
