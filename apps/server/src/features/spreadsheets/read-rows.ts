import type { ImportField } from '@food-basket/api/staff';
import { type Cell, quoted, type Reader, textOf, Unreadable } from './cells/cell.ts';
import type { Line } from './files/grid.ts';
import { letterOf, type Table } from './find-table.ts';
import type { Source } from './match-columns.ts';

export type Readers<Values> = { [Field in keyof Values]: Reader<Values[Field] | undefined> };

/** An empty cell gives no value, and neither does one that could not be read. */
export interface Row<Values> {
  row: number;
  values: Partial<Values>;
  unread: (keyof Values)[];
  faults: string[];
  /** Faults only if the row changes something, so that whatever is stored can be exported and read again. */
  doubts: string[];
}

const SPREADSHEET_ERROR = /^(#(N\/A|NV|[A-Z¡¿/0]+[!?])|#{3,}|Err:\d{3})$/;
const DITTO = /^(["“”„〃]|'')$/;

function damageTo(text: string): Unreadable | undefined {
  if (SPREADSHEET_ERROR.test(text)) return new Unreadable('is a spreadsheet’s error, not a value');
  if (/[\ufffd]|[^\P{Cc}\n]/u.test(text))
    return new Unreadable('holds a damaged character. Type it again');
  if (DITTO.test(text)) return new Unreadable('is a ditto mark. Write the value out');
  return undefined;
}

const mayHoldDecimalComma = (row: string) => /\d,\d\d?\b/.test(row) && !/\d\.\d/.test(row);

/** In text, a separator inside a value (2,40 in a file of commas) pushes the rest of its row along. */
function overflows({ grid, header, lines }: Table): (line: Line) => boolean {
  if (!grid.separator) return () => false;
  const width = header.cells.length;
  const allEndInSeparator =
    lines.every(({ cells }) => cells.length === width + 1) &&
    !(grid.separator === ',' && lines.every(({ cells }) => mayHoldDecimalComma(cells.join())));
  return ({ cells }) => cells.length > width && !(allEndInSeparator && cells[width] === '');
}

const cellsOf = ({ lines }: Table, source: Source): Cell[] =>
  lines.map(({ cells }) => ('fixed' in source ? source.fixed : (cells[source.index] ?? '')));

export function readRows<Values>(
  table: Table,
  sources: Map<ImportField, Source>,
  readers: Readers<Values>,
  onField: (done: number, total: number) => void,
): { rows: Row<Values>[]; problems: string[] } {
  const rows = table.lines.map(
    ({ row }): Row<Values> => ({ row, values: {}, unread: [], faults: [], doubts: [] }),
  );
  const problems: string[] = [];
  const priceSource = sources.get('price');
  const prices = priceSource && 'index' in priceSource ? cellsOf(table, priceSource) : [];

  for (const [done, [name, source]] of [...sources].entries()) {
    const field = name as keyof Values;
    const cells = cellsOf(table, source);
    const read = readers[field](cells, 'fixed' in source ? [] : prices);
    const values = new Map(
      [...new Set(cells)]
        .filter(Boolean)
        .map((cell) => [cell, { value: read(cell), damage: damageTo(textOf(cell)) }]),
    );

    for (const [index, row] of rows.entries()) {
      const { value, damage } = values.get(cells[index] ?? '') ?? {};
      const isUnread = value instanceof Unreadable;
      if (isUnread) row.unread.push(field);
      else if (value !== undefined) row.values[field] = value;

      const cause = damage ?? (isUnread && value);
      if (!cause) continue;
      const fault = `${quoted(textOf(cells[index]))} ${cause.reason}.`;
      if ('fixed' in source) {
        problems.push(`The fixed ${name} ${fault}`);
        break;
      }
      (isUnread ? row.faults : row.doubts).push(
        `${name} (cell ${letterOf(source.index)}${row.row}): ${fault}`,
      );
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
