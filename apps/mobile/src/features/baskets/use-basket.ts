import { useMemo } from 'react';
import { useRead } from '@/data/use-read';
import { basketItems } from './basket-items';

/** One basket with all that it holds and could hold. Without an id it reads nothing. */
export function useBasket(id: string | undefined) {
  const read = useRead('getBasket', id ? { params: { id } } : null);
  const products = useRead('listProducts', id ? {} : null);
  const categories = useRead('listCategories', id ? {} : null);
  const items = useMemo(
    () =>
      read.data
        ? basketItems(read.data, products.data?.items ?? [], categories.data?.items ?? [])
        : [],
    [read.data, products.data, categories.data],
  );
  const refresh = () =>
    Promise.allSettled([read.refresh(), products.refresh(), categories.refresh()]);
  return { read: { ...read, refresh }, items, products, categories: categories.data?.items };
}

export type OpenBasket = ReturnType<typeof useBasket>;
