import type { Sheet } from '@food-basket/sheets';
import type { Format } from '../../data/format.ts';
import type { Column } from './column.ts';

const KINDS = { number: undefined, money: 'money', date: 'date', instant: 'time' } as const;

/** A list's plain values, with its instants in the co-op's wall time. */
export function toSheet<Row>(rows: readonly Row[], columns: Column<Row>[], format: Format): Sheet {
  const plain = columns.filter((column) => column.value);
  return {
    columns: plain.map(({ header, kind }) => ({ header, kind: kind && KINDS[kind] })),
    rows: rows.map((row) =>
      plain.map((column) => {
        const value = column.value?.(row) ?? null;
        return column.kind === 'instant' && value ? format.toWallTime(String(value)) : value;
      }),
    ),
  };
}
