import { Refusal } from '@food-basket/api';
import { IMPORT_LIMITS } from '@food-basket/api/staff';
import { type Cell, textOf } from '../cells/cell.ts';

/** A row that holds something, with the number that a spreadsheet shows beside it. */
export interface Line {
  row: number;
  cells: Cell[];
}

/** One way to see a file as rows: a workbook's sheet, or text split on one separator. */
export interface Grid {
  sheet: string;
  separator?: string;
  encoding?: string;
  /** The first rows, in which to look for the header. */
  top: Line[];
  readAll(): Line[];
}

export const TOP_ROWS = 100;

/** Leaves room for a title, and for an empty row after every full one. */
export const LAST_ROW = 2 * IMPORT_LIMITS.rows + TOP_ROWS;

export const filledCells = ({ cells }: Line) => cells.filter((cell) => textOf(cell) !== '');

export function pastLimit(what: 'rows' | 'columns'): Refusal {
  return new Refusal(
    'too_large',
    `The file has more than ${IMPORT_LIMITS[what].toLocaleString('en')} ${what}. Split it, and import the parts one by one.`,
  );
}

export function toLines(rows: (Cell[] | undefined)[]): Line[] {
  const lines = rows.flatMap((cells = [], index) =>
    cells.some(textOf) ? [{ row: index + 1, cells }] : [],
  );
  if (lines.some(({ row }) => row > LAST_ROW)) throw pastLimit('rows');
  if (lines.some(({ cells }) => cells.findLastIndex(textOf) >= IMPORT_LIMITS.columns))
    throw pastLimit('columns');
  return lines;
}
