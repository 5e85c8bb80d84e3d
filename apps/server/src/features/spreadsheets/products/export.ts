import type { ExportSheet } from '@food-basket/api/staff';
import type { Context } from '../../../context.ts';
import { listCategories } from '../../catalog/categories.ts';
import { listAllProducts } from '../../catalog/products.ts';
import { toSheet } from '../to-sheet.ts';

export async function exportProducts(context: Context): Promise<ExportSheet> {
  const categories = new Map((await listCategories(context)).map(({ id, name }) => [id, name]));
  return toSheet(
    await listAllProducts(context),
    { price: 'money' },
    {
      name: (product) => product.name,
      category: (product) => categories.get(product.category_id),
      unit: (product) => product.unit,
      price: (product) => product.price_cents,
      stock: (product) => product.stock,
      for_baskets: (product) => product.for_baskets,
      for_trade: (product) => product.for_trade,
      active: (product) => product.active,
      stock_seen: (product) => product.stock,
      code: (product) => product.code,
      description: (product) => product.description,
      origin: (product) => product.origin,
      allergens: (product) => product.allergens.join(', '),
      tax_rate: (product) => `${product.tax_rate / 100}%`,
    },
  );
}
