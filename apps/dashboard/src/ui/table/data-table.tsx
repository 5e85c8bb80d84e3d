import type { Sheet } from '@food-basket/sheets';
import { Card, Group, Text } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useFormat } from '../../data/coop.tsx';
import type { Paging } from '../../data/use-paged-list.ts';
import { count } from '../../data/words.ts';
import { ExportMenu } from '../export-menu.tsx';
import { Empty } from '../states.tsx';
import type { Column } from './column.ts';
import classes from './table.module.css';
import { TableBody } from './table-body.tsx';
import { TableHead } from './table-head.tsx';
import { toSheet } from './to-sheet.ts';
import { useSortedRows } from './use-sorted-rows.ts';
import { useVisibleRows } from './use-visible-rows.ts';

interface Props<Row> {
  /** Names the table for screen readers. */
  name: string;
  rows: readonly Row[];
  /** Keep it a constant or memoised, or every row is drawn again on each render. */
  columns: Column<Row>[];
  rowKey: (row: Row) => string;
  /** Makes the first cell a button, and the whole row clickable. */
  onOpen?: (row: Row) => void;
  /** Search and filters. */
  toolbar?: ReactNode;
  empty?: ReactNode;
  /** By default, what a page with one table has room for. */
  maxHeight?: string;
  /** From `usePagedList`. The next page loads as the end comes near. */
  paging?: Paging<Row>;
  /** What the export holds, where that is not the columns' plain values. */
  toSheet?: (rows: readonly Row[]) => Sheet | Promise<Sheet>;
}

const NARROWEST_COLUMN = 130;

/** Every list of the dashboard: sortable, exportable, and drawing only the rows in view. */
export function DataTable<Row extends object>(props: Props<Row>) {
  const { name, rowKey, onOpen, toolbar, empty, paging } = props;
  const { rows, ...sorting } = useSortedRows(props.rows, props.columns);
  const isRoomy = useMediaQuery('(min-width: 75rem)', true, { getInitialValueInEffect: false });
  const columns = useMemo(
    () => props.columns.filter((column) => isRoomy || !column.isDetail),
    [props.columns, isRoomy],
  );
  const view = useVisibleRows(rows.length);
  const minWidth = columns.reduce(
    (sum, column) => sum + (column.width ?? column.minWidth ?? NARROWEST_COLUMN),
    0,
  );

  const loadMore = paging?.hasMore && view.end > rows.length - 10 ? paging.loadMore : undefined;
  useEffect(() => loadMore?.(), [loadMore]);

  const format = useFormat();
  async function wholeSheet() {
    const all = paging?.hasMore ? await paging.loadAll() : rows;
    return props.toSheet?.(all) ?? toSheet(all, props.columns, format);
  }

  return (
    <Card padding={0}>
      <Group px={20} py="sm" gap="xs" className="no-print">
        {toolbar}
        <Group gap="xs" ml="auto">
          <Text size="xs" c="dimmed" role="status">
            {count(rows.length, 'row')}
            {paging?.hasMore && ' so far'}
          </Text>
          {rows.length > 0 && <ExportMenu name={name} sheet={wholeSheet} />}
        </Group>
      </Group>
      <section
        ref={view.scroller}
        className={classes.scroller}
        style={{ maxHeight: props.maxHeight }}
        aria-label={`${name} table`}
        // biome-ignore lint/a11y/noNoninteractiveTabindex: the keyboard must be able to scroll it
        tabIndex={0}
      >
        {rows.length === 0 ? (
          (empty ?? <Empty title="Nothing here yet" />)
        ) : (
          <table
            className={classes.table}
            style={{ minWidth }}
            aria-label={name}
            aria-rowcount={rows.length + 1}
          >
            {/* Sorting part of a list would put the wrong rows first. */}
            <TableHead columns={columns} sorting={paging?.hasMore ? undefined : sorting} />
            <TableBody rows={rows} columns={columns} rowKey={rowKey} onOpen={onOpen} view={view} />
          </table>
        )}
      </section>
    </Card>
  );
}
