import { Refusal } from '@food-basket/api';
import { IMPORT_LIMITS } from '@food-basket/api/staff';
import { type Cell, oneLine, quoted, textOf } from './cells/cell.ts';
import { filledCells, type Grid, type Line, pastLimit } from './files/grid.ts';
import { notASpreadsheet } from './files/read-file.ts';

export interface Table {
  grid: Grid;
  /** Row 0, with empty cells, for a list that has none. */
  header: Line;
  lines: Line[];
}

const textsOf = ({ cells }: Line) => cells.map(textOf).join('\n').trimEnd().toLowerCase();

type IsKnown = (header: string) => boolean;

const best = <T>(items: T[], score: (item: T) => number) =>
  items.reduce<T | undefined>(
    (top, item) => (top && score(top) >= score(item) ? top : item),
    undefined,
  );

/** The row with the most known names; with fewer than two, the first that is too wide to be a title. */
function findHeader(grid: Grid, isKnown: IsKnown) {
  const lines = grid.top.map((line) => {
    const texts = filledCells(line).slice(0, IMPORT_LIMITS.columns).map(textOf);
    return { grid, row: line.row, width: texts.length, known: new Set(texts.filter(isKnown)).size };
  });
  const named = best(lines, (line) => line.known);
  if (named && named.known >= 2) return named;
  const widest = Math.max(...lines.map((line) => line.width));
  return lines.find((line) => line.width > widest / 2);
}

const isValue = (cell?: Cell) => /^\P{L}*\d\P{L}*$|\S@\S/u.test(textOf(cell).slice(0, 100));

/** A header has words above the next row's numbers and e-mail addresses. */
function isRecord(first: Line, next = first): boolean {
  const above = first.cells.filter((cell, index) => textOf(cell) && isValue(next.cells[index]));
  return above.length > 0 && above.every(isValue);
}

/** Finds the list in a file: its sheet or separator, its header, and the rows below. */
export function findTable(grids: Grid[], sheet: string | undefined, isKnown: IsKnown): Table {
  const offered = sheet
    ? grids.filter((grid) => grid.sheet.toLowerCase() === sheet.toLowerCase())
    : grids;
  if (sheet && offered.length === 0)
    throw new Refusal('invalid', `The file has no sheet ${quoted(sheet)}`);
  const found = best(
    offered.flatMap((grid) => findHeader(grid, isKnown) ?? []),
    ({ known, width }) => known * 1000 + width,
  );
  const all = found?.grid.readAll().filter(({ row }) => row >= found.row) ?? [];
  const [first, second] = all;
  if (!found || !first) throw new Refusal('invalid', 'The file is empty');
  if (first.cells.some((cell) => /[^\P{Cc}\n]/u.test(textOf(cell)))) throw notASpreadsheet();

  const hasHeader = found.known >= 2 || !isRecord(first, second);
  const header = hasHeader ? first : { row: 0, cells: first.cells.map(() => '') };
  // A list that was laid out for printing repeats its header on each page.
  const headerTexts = textsOf(header);
  const lines = all.filter((line) => textsOf(line) !== headerTexts);
  if (lines.length > IMPORT_LIMITS.rows) throw pastLimit('rows');
  return { grid: found.grid, header, lines };
}

export interface Column {
  index: number;
  /** As the file has it. */
  title: string;
  /** Unique, so that a column with no title or a repeated one can be chosen too. */
  header: string;
  examples: string[];
}

export function letterOf(index: number): string {
  return (
    (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') +
    String.fromCharCode(65 + (index % 26))
  );
}

/** Those that hold anything. */
export function columnsOf({ header, lines }: Table): Column[] {
  const width = Math.max(...[header, ...lines].map(({ cells }) => cells.findLastIndex(textOf) + 1));
  const titles = Array.from({ length: width }, (_, index) =>
    oneLine(textOf(header.cells[index]).slice(0, 200).toWellFormed()),
  );
  return titles.flatMap((title, index) => {
    const examples = lines
      .values()
      .map(({ cells }) => textOf(cells[index]).slice(0, 60))
      .filter(Boolean)
      .take(3)
      .toArray();
    if (!title && examples.length === 0) return [];
    const isRepeated = titles.indexOf(title) !== titles.lastIndexOf(title);
    const name = isRepeated ? `${title} (${letterOf(index)})` : title;
    return { index, title, header: title ? name : `Column ${letterOf(index)}`, examples };
  });
}
