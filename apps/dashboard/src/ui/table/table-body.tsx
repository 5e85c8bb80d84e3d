import type { Column } from './column.ts';
import { TableRow } from './table-row.tsx';
import { useFewAtATime } from './use-few-at-a-time.ts';
import { ROW_HEIGHT, type useVisibleRows } from './use-visible-rows.ts';

interface Props<Row> {
  rows: readonly Row[];
  columns: Column<Row>[];
  rowKey: (row: Row) => string;
  onOpen?: (row: Row) => void;
  view: ReturnType<typeof useVisibleRows>;
}

export function TableBody<Row>({ rows, columns, rowKey, onOpen, view }: Props<Row>) {
  const { start, end, above, below, measure } = view;
  const inView = rows.slice(start, end);
  const ready = useFewAtATime(inView.map(rowKey), measure === undefined);
  return (
    <tbody>
      {above > 0 && <tr style={{ height: above }} />}
      {inView.map((row, offset) => {
        const key = rowKey(row);
        if (!ready.has(key)) return <tr key={key} style={{ height: ROW_HEIGHT }} />;
        return (
          <TableRow
            key={key}
            row={row}
            index={start + offset}
            columns={columns}
            onOpen={onOpen}
            measure={measure}
          />
        );
      })}
      {below > 0 && <tr style={{ height: below }} />}
    </tbody>
  );
}
