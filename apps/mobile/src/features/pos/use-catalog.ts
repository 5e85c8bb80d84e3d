import type { Category, Product } from '@food-basket/api';
import { useMemo } from 'react';
import { useRead } from '@/data/use-read';
import type { Line } from './lines';

export interface Catalog {
  categories: Category[];
  products: Product[];
  /** Undefined for one that is no longer sold. */
  find: (id: string) => Product | undefined;
  pictureOf: (product: Product | undefined) => string | null;
  /** The line under today's name and price. */
  today: (line: Line) => Line;
  refresh: () => Promise<unknown>;
}

/** What is on sale to this client. */
export function useCatalog() {
  const productsRead = useRead('listProducts');
  const categoriesRead = useRead('listCategories');
  const products = productsRead.data?.items;
  const categories = categoriesRead.data?.items;
  const { refresh: refreshProducts } = productsRead;
  const { refresh: refreshCategories } = categoriesRead;
  const refresh = useMemo(
    () => () => Promise.all([refreshProducts(), refreshCategories()]),
    [refreshProducts, refreshCategories],
  );

  const data = useMemo((): Catalog | undefined => {
    if (!products || !categories) return undefined;
    const byId = new Map(products.map((product) => [product.id, product]));
    const pictures = new Map(categories.map(({ id, picture }) => [id, picture]));
    return {
      categories,
      products,
      refresh,
      find: (id) => byId.get(id),
      pictureOf: (product) =>
        (product && (product.picture ?? pictures.get(product.category_id))) ?? null,
      today(line) {
        const product = byId.get(line.product_id);
        if (!product) return line;
        return {
          ...line,
          name: product.name,
          unit: product.unit,
          unit_price_cents: product.price_cents,
        };
      },
    };
  }, [products, categories, refresh]);

  return {
    data,
    refresh,
    path: productsRead.path,
    error: productsRead.error ?? categoriesRead.error,
  };
}
