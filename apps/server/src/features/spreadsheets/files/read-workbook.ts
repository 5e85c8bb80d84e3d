import { type CellObject, read, SSF, utils, type WorkSheet } from '@e965/xlsx';
import { IMPORT_LIMITS } from '@food-basket/api/staff';
import { type Cell, cleanCell } from '../cells/cell.ts';
import { type Grid, LAST_ROW, TOP_ROWS, toLines } from './grid.ts';

/** A formula whose result was never saved with the file. */
const UNCALCULATED = '#UNCALCULATED!';

function numberCell(number: number, format: string, date1904: boolean): Cell {
  if (SSF.is_date(format)) return SSF.format('yyyy-mm-dd', number, { date1904 }) || '#NUM!';
  const exact = (value: number) => Number(value.toPrecision(15));
  const pattern = format.replace(/"[^"]*"|\\./g, '');
  if (pattern.includes('%')) return { text: `${exact(number * 100)}%`, number: number * 100 };
  // Zeros that pad a code belong to it, and a computed price means the cents that it shows.
  if (/^0{2,}$/.test(format)) return { text: String(number).padStart(format.length, '0'), number };
  const meant = /\.00(?![0#])/.test(pattern)
    ? Math.round(exact(number * 100)) / 100
    : exact(number);
  return { text: String(meant), number: meant };
}

/** The library loses a format that an ODS file gives to a whole column, but keeps the text shown. */
function formatShowing(number: number, shown = ''): string {
  if (shown.includes('%') && number <= 1) return '0%';
  if (/^0\d+$/.test(shown)) return '0'.repeat(shown.length);
  return /[.,]\d\d\D*$/.test(shown) ? '0.00' : '';
}

function toCell(cell: CellObject | undefined, date1904: boolean): Cell {
  if (!cell) return '';
  const { t: type, v: value, z: format, f: formula } = cell;
  if (type === 'e') return /^#.+/.exec(utils.format_cell(cell))?.[0] ?? '#VALUE!';
  if (type === 'z' || value === undefined) return formula ? UNCALCULATED : '';
  if (typeof value === 'number')
    return numberCell(value, String(format ?? formatShowing(value, cell.w)), date1904);
  return cleanCell(String(value));
}

function rowsOf(sheet: WorkSheet, date1904: boolean, count?: number): Cell[][] {
  const data: (CellObject[] | undefined)[] = sheet['!data']?.slice(0, count) ?? [];
  const rows = Array.from(data, (cells = []) =>
    Array.from(cells.slice(0, 2 * IMPORT_LIMITS.columns), (cell) => toCell(cell, date1904)),
  );
  // A category that is merged down over its products belongs to each of them.
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    for (const cells of rows.slice(start.r + 1, end.r + 1)) {
      if (cells.some(Boolean)) cells[start.c] = rows[start.r]?.[start.c] ?? '';
    }
  }
  return rows;
}

/** The visible sheets of an XLSX, ODS or XLS file. */
export function readWorkbook(file: Buffer, type: string): Grid[] {
  const { SheetNames, Sheets, Workbook } = read(file, {
    dense: true,
    sheetRows: LAST_ROW + 2,
    sheetStubs: true,
    cellNF: true,
    cellText: type === 'ods' || type === 'zip',
    cellHTML: false,
  });
  const date1904 = Boolean(Workbook?.WBProps?.date1904);
  return SheetNames.flatMap((name, index) => {
    const sheet = Sheets[name];
    if (!name || !sheet || Workbook?.Sheets?.[index]?.Hidden) return [];
    return {
      sheet: cleanCell(name),
      top: rowsOf(sheet, date1904, TOP_ROWS).map((cells, row) => ({ row: row + 1, cells })),
      readAll: () => toLines(rowsOf(sheet, date1904)),
    };
  });
}
