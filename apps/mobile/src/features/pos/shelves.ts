import type { Usual } from '@food-basket/api';
import { searchKey } from '@food-basket/rules';
import { useMemo } from 'react';
import { type Line, toLine } from './lines';
import type { Catalog } from './use-catalog';

export const ALL = 'all';
export const USUALS = 'usuals';

export type ListRow = { key: string } & ({ heading: string } | { blank: Line; usual?: Usual });

/** The categories that have something on sale, each with its rows. */
export function useShelves({ categories, products }: Catalog) {
  return useMemo(() => {
    const shelves = new Map(
      categories.map(({ id, name }) => [id, { id, name, rows: [] as Searchable[] }]),
    );
    for (const product of products) {
      shelves.get(product.category_id)?.rows.push({ key: product.id, blank: toLine(product) });
    }
    return [...shelves.values()].filter(({ rows }) => rows.length > 0);
  }, [categories, products]);
}

type Searchable = { key: string; blank: Line; folded?: string };
type Shelf = ReturnType<typeof useShelves>[number];

export function searchShelves(shelves: Shelf[], query: string) {
  const words = searchKey(query).split(/\s+/);
  return shelves
    .flatMap(({ rows }) => rows)
    .filter((row) => {
      row.folded ??= searchKey(row.blank.name);
      return words.every((word) => row.folded?.includes(word));
    });
}

/** Every product by category, after those of the saved order, which would otherwise be hard to find. */
export function allRows(shelves: Shelf[], saved: { name: string; lines: Line[] }): ListRow[] {
  const savedIds = new Set(saved.lines.map((line) => line.product_id));
  const isSaved = ({ key }: Searchable) => savedIds.has(key);
  return [
    { id: 'saved', name: saved.name, rows: shelves.flatMap(({ rows }) => rows.filter(isSaved)) },
    ...shelves.map((shelf) => ({ ...shelf, rows: shelf.rows.filter((row) => !isSaved(row)) })),
  ].flatMap(({ id, name, rows }) => (rows.length ? [{ key: id, heading: name }, ...rows] : []));
}

export function usualRows(catalog: Catalog, usuals: Usual[]): ListRow[] {
  return usuals.flatMap((usual) => {
    const product = catalog.find(usual.product_id);
    return product ? { key: product.id, blank: toLine(product), usual } : [];
  });
}
