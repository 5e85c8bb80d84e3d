import { VisuallyHidden } from '@mantine/core';
import { ArrowDown, ArrowUp } from 'lucide-react';
import { type Column, isNumeric } from './column.ts';
import classes from './table.module.css';
import type { useSortedRows } from './use-sorted-rows.ts';

interface Props<Row> {
  columns: Column<Row>[];
  sorting?: Omit<ReturnType<typeof useSortedRows>, 'rows'>;
}

const ARIA_SORT = { asc: 'ascending', desc: 'descending' } as const;

export function TableHead<Row>({ columns, sorting }: Props<Row>) {
  return (
    <thead>
      <tr aria-rowindex={1}>
        {columns.map((column) => {
          const { header } = column;
          const direction = sorting?.direction(header);
          const label = sorting ? (
            <button type="button" className={classes.sort} onClick={() => sorting.toggle(header)}>
              {header}
              {direction === 'asc' && <ArrowUp size={14} />}
              {direction === 'desc' && <ArrowDown size={14} />}
            </button>
          ) : (
            header
          );
          return (
            <th
              key={header}
              scope="col"
              style={{ width: column.width }}
              data-numeric={isNumeric(column) || undefined}
              aria-sort={direction ? ARIA_SORT[direction] : undefined}
            >
              {column.value ? label : <VisuallyHidden>{header}</VisuallyHidden>}
            </th>
          );
        })}
      </tr>
    </thead>
  );
}
