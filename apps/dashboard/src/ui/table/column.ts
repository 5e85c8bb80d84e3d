import type { ReactNode } from 'react';
import type { Format } from '../../data/format.ts';

export type PlainValue = string | number | boolean | null;

export interface Column<Row> {
  /** Unique in its table. */
  header: string;
  /** What sorts and exports. A column without one holds buttons, and its header is not shown. */
  value?: (row: Row) => PlainValue;
  /** How to read the value: `money` is cents, `date` is YYYY-MM-DD, `instant` is ISO 8601. */
  kind?: 'number' | 'money' | 'date' | 'instant';
  /** What shows, where that is more than the formatted value. */
  cell?: (row: Row) => ReactNode;
  /** In pixels. Columns without one share what is left. */
  width?: number;
  /** For a column that shares: below this, the table scrolls sideways. */
  minWidth?: number;
  /** Left out where there is little room, as on an upright tablet. It is still exported. */
  isDetail?: boolean;
}

export const isNumeric = ({ kind }: Pick<Column<never>, 'kind'>) =>
  kind === 'number' || kind === 'money';

export function cellText<Row>(column: Column<Row>, row: Row, format: Format) {
  const value = column.value?.(row) ?? null;
  if (value === null) return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') {
    return column.kind === 'money' ? format.money(value) : format.number(value);
  }
  return column.kind === 'date' || column.kind === 'instant' ? format[column.kind](value) : value;
}
