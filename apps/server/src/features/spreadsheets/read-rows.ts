import type { ImportField } from '@food-basket/api/staff';
import { type Cell, quoted, type Reader, textOf, Unreadable } from './cells/cell.ts';
import type { Line } from './files/grid.ts';
import { letterOf, type Table } from './find-table.ts';
import type { Source } from './match-columns.ts';

export type Readers<Values> = { [Field in keyof Values]-?: Reader<NonNullable<Values[Field]>> };

/** An empty cell gives no value, and neither does one that could not be read. */
export interface Row<Values> {
  row: number;
  values: Partial<Values>;
  unread: (keyof Values)[];
  faults: string[];
}

const SPREADSHEET_ERROR = /^(#(N\/A|NV|[A-Z¡¿/0]+[!?])|#{3,}|Err:\d{3})$/;

function damageTo(text: string): Unreadable | undefined {
  if (SPREADSHEET_ERROR.test(text)) return new Unreadable('is a spreadsheet’s error, not a value');
  if (/[\ufffd]|[^\P{Cc}\n]/u.test(text))
    return new Unreadable('holds a damaged character. Type it again');
  return undefined;
}

/** In text, a separator inside a value (2,40 in a file of commas) pushes the rest of its row along. */
function overflows({ grid, header, lines }: Table): (line: Line) => boolean {
  if (!grid.separator) return () => false;
  const width = header.cells.length;
  const allEndInSeparator =
    lines.length > 1 && lines.every(({ cells }) => cells.length === width + 1);
  return ({ cells }) => cells.length > width && !(allEndInSeparator && cells[width] === '');
}

export function readRows<Values>(
  table: Table,
  sources: Map<ImportField, Source>,
  readers: Readers<Values>,
  onField: (done: number, total: number) => void,
): { rows: Row<Values>[]; problems: string[] } {
  const rows = table.lines.map(
    ({ row }): Row<Values> => ({ row, values: {}, unread: [], faults: [] }),
  );
  const problems: string[] = [];

  for (const [done, [name, source]] of [...sources].entries()) {
    const field = name as keyof Values;
    const cells: Cell[] = table.lines.map((line) =>
      'fixed' in source ? source.fixed : (line.cells[source.index] ?? ''),
    );
    const read = readers[field](cells);
    const values = new Map(
      [...new Set(cells)]
        .filter(Boolean)
        .map((cell) => [cell, damageTo(textOf(cell)) ?? read(cell)]),
    );

    for (const [index, row] of rows.entries()) {
      const value = values.get(cells[index] ?? '');
      if (!(value instanceof Unreadable)) {
        if (value !== undefined) row.values[field] = value;
        continue;
      }
      const fault = `${quoted(textOf(cells[index]))} ${value.reason}.`;
      if ('fixed' in source) {
        problems.push(`The fixed ${name} ${fault}`);
        break;
      }
      row.unread.push(field);
      row.faults.push(`${name} (cell ${letterOf(source.index)}${row.row}): ${fault}`);
    }
    onField(done + 1, sources.size);
  }

  const isTooLong = overflows(table);
  for (const [index, line] of table.lines.entries()) {
    if (!isTooLong(line)) continue;
    rows[index]?.faults.unshift(
      `It has ${line.cells.length} cells, and the header has ${table.header.cells.length}. Put quotation marks around a value that holds “${table.grid.separator}”.`,
    );
  }
  return { rows, problems };
}
