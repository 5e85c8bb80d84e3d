import { category, productShape } from '../app/catalog.ts';
import { defineEndpoints } from '../endpoint.ts';
import { allergens, MAX_STOCK, name, picture, priceCents, stockCount, taxRate } from '../fields.ts';
import {
  anyText,
  flag,
  type Infer,
  id,
  integer,
  listOf,
  nullable,
  object,
  pageQuery,
  partial,
  text,
  textOrEmpty,
} from '../schema.ts';

export const staffProduct = object({ ...productShape, code: nullable(anyText), tax_rate: taxRate });
export type StaffProduct = Infer<typeof staffProduct>;

export const productFields = {
  name,
  unit: textOrEmpty(50),
  price_cents: priceCents,
  category_id: id,
  for_baskets: flag,
  for_trade: flag,
};

export const productDetails = partial({
  active: flag,
  code: nullable(text(50)),
  tax_rate: taxRate,
  picture,
  description: textOrEmpty(2000),
  origin: textOrEmpty(200),
  allergens,
});

const newProduct = object({ ...productFields, ...productDetails, stock: stockCount });
export type NewProduct = Infer<typeof newProduct>;

const stockChange = object(
  partial({
    delta: integer(-MAX_STOCK, MAX_STOCK),
    count: stockCount,
    seen: stockCount,
    reason: textOrEmpty(200),
  }),
  (schema) =>
    schema
      .xor('delta', 'count')
      .and('count', 'seen')
      .description('Either delta, or count with the stock figure that was seen'),
);
export type StockChange = Infer<typeof stockChange>;

export const staffCatalogEndpoints = defineEndpoints({
  listStaffCategories: {
    method: 'GET',
    path: '/staff/categories',
    access: 'staff',
    summary: 'The categories, in their order',
    query: object(pageQuery),
    answer: listOf(category),
  },
  createCategory: {
    method: 'POST',
    path: '/staff/categories',
    access: 'staff',
    summary: 'Add a category, last unless sort says otherwise',
    body: object({ name, ...partial({ sort: integer(-1_000_000, 1_000_000), picture }) }),
    answer: category,
  },
  listStaffProducts: {
    method: 'GET',
    path: '/staff/products',
    access: 'staff',
    summary: 'Every product, archived ones too',
    query: object(pageQuery),
    answer: listOf(staffProduct),
  },
  createProduct: {
    method: 'POST',
    path: '/staff/products',
    access: 'staff',
    summary: 'Add a product',
    body: newProduct,
    answer: staffProduct,
  },
  getProduct: {
    method: 'GET',
    path: '/staff/products/:id',
    access: 'staff',
    summary: 'One product',
    answer: staffProduct,
  },
  updateProduct: {
    method: 'PATCH',
    path: '/staff/products/:id',
    access: 'staff',
    summary: 'Change anything about a product but its stock',
    body: object({ ...partial(productFields), ...productDetails }),
    answer: staffProduct,
  },
  changeStock: {
    method: 'POST',
    path: '/staff/products/:id/stock',
    access: 'staff',
    summary: 'Move a product’s stock through the ledger',
    body: stockChange,
    answer: staffProduct,
  },
});
