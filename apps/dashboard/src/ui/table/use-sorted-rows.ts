import {
  type ColumnDef,
  createSortedRowModel,
  rowSortingFeature,
  tableFeatures,
  useTable,
} from '@tanstack/react-table';
import { useMemo } from 'react';
import type { Column, PlainValue } from './column.ts';

const features = tableFeatures({ rowSortingFeature, sortedRowModel: createSortedRowModel() });
const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

function compare(a: PlainValue, b: PlainValue) {
  if (typeof a === 'number' && typeof b === 'number') return a - b;
  return collator.compare(String(a ?? ''), String(b ?? ''));
}

/** The rows in the order that the headers ask for, and each header's part in that. */
export function useSortedRows<Row extends object>(data: readonly Row[], columns: Column<Row>[]) {
  const definitions = useMemo(
    () =>
      columns.map(
        ({ header, value }): ColumnDef<typeof features, Row> => ({
          id: header,
          accessorFn: (row) => value?.(row) ?? null,
          sortFn: (a, b) => compare(a.getValue(header), b.getValue(header)),
        }),
      ),
    [columns],
  );
  const table = useTable({ features, columns: definitions, data, sortDescFirst: false });
  // Building the row model costs time in a long list, so it waits until a header is pressed.
  const model = table.state.sorting.length ? table.getRowModel() : null;
  return {
    rows: useMemo(() => model?.rows.map((row) => row.original) ?? data, [model, data]),
    direction: (header: string) => table.getColumn(header)?.getIsSorted(),
    toggle: (header: string) => table.getColumn(header)?.toggleSorting(),
  };
}
