import { textOf } from '../cells/cell.ts';
import { filledCells } from '../files/grid.ts';
import type { ReadSheet } from '../importer.ts';
import type { ProductValues } from './importer.ts';

const TOTAL = /^((sub|grand) ?)?(totale?s?|sum(me)?|gesamt):?$/i;

/** In a narrower list, a name alone is as likely to be a product whose price was forgotten. */
const WIDE = 3;

/** Gives the text of a row that is no product: a total, a heading such as "Fruit", or a footnote. */
export function remarkFinder({ table, sources }: ReadSheet<ProductValues>) {
  const filled = new Map(table.lines.map((line) => [line.row, filledCells(line)]));
  const isWide = filled.values().some((cells) => cells.length >= WIDE);
  const hasFixedValues = sources.values().some((source) => 'fixed' in source);

  return (row: number, values: Partial<ProductValues>, isStored: boolean): string | undefined => {
    const { code, name = code ?? '', unit, category, price } = values;
    if (!isStored && !unit && !category && TOTAL.test(name)) return name;
    const [cell, ...others] = filled.get(row) ?? [];
    const needsNoMore = hasFixedValues && (isStored || price !== undefined);
    return isWide && others.length === 0 && !needsNoMore ? textOf(cell) : undefined;
  };
}
