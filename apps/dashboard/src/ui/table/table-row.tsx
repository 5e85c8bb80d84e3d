import { UnstyledButton } from '@mantine/core';
import { type MouseEvent, memo } from 'react';
import { useFormat } from '../../data/coop.tsx';
import { type Column, cellText, isNumeric } from './column.ts';
import classes from './table.module.css';

interface Props<Row> {
  row: Row;
  index: number;
  columns: Column<Row>[];
  onOpen?: (row: Row) => void;
  measure?: (element: HTMLTableRowElement | null) => void;
}

function PlainRow<Row>({ row, index, columns, onOpen, measure }: Props<Row>) {
  const format = useFormat();

  function openFromBlankSpace({ target, currentTarget }: MouseEvent) {
    // React also bubbles clicks from a cell's menus and dialogs, which lie outside the row.
    if (!(target instanceof Element) || !currentTarget.contains(target)) return;
    if (!target.closest('a, button, input, label')) onOpen?.(row);
  }

  return (
    <tr
      ref={measure}
      className={classes.row}
      data-index={index}
      data-opens={onOpen && true}
      aria-rowindex={index + 2}
      onClick={openFromBlankSpace}
    >
      {columns.map((column, position) => {
        const content = column.cell ? column.cell(row) : cellText(column, row, format);
        return (
          <td key={column.header} data-numeric={isNumeric(column) || undefined}>
            {onOpen && position === 0 ? (
              <UnstyledButton className={classes.opener} onClick={() => onOpen(row)}>
                {content}
              </UnstyledButton>
            ) : (
              content
            )}
          </td>
        );
      })}
    </tr>
  );
}

export const TableRow = memo(PlainRow) as typeof PlainRow;
