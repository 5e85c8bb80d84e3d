import { productShape } from '../app/catalog.ts';
import { defineEndpoints } from '../endpoint.ts';
import { allergens, MAX_STOCK, name, picture, priceCents, stockCount, taxRate } from '../fields.ts';
import {
  anyInteger,
  anyText,
  flag,
  type Infer,
  id,
  instant,
  integer,
  listOf,
  nullable,
  object,
  optional,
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

const editable = { ...partial(productFields), ...productDetails };
const productEdits = object(editable);
export type ProductEdits = Infer<typeof productEdits>;

const stockMovement = object({
  id,
  created_at: instant,
  delta: anyInteger,
  stock_after: anyInteger,
  kind: anyText,
  reason: nullable(anyText),
  /** Null for a job or the command line. */
  actor_name: nullable(anyText),
});
export type StockMovement = Infer<typeof stockMovement>;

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
    summary:
      'Change anything about a product but its stock; refused if a field is no longer as seen',
    body: object({ ...editable, seen: optional(productEdits) }),
    answer: staffProduct,
  },
  listStockMovements: {
    method: 'GET',
    path: '/staff/products/:id/stock',
    access: 'staff',
    summary: 'A product’s stock history, newest first',
    query: object(pageQuery),
    answer: listOf(stockMovement),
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
