import { writeXlsx } from 'hucre/xlsx';
import { keepApostrophes } from './formulas.ts';
import { type Sheet, type SheetColumn, type SheetValue, yesOrNo } from './sheet.ts';

const FORMATS = { money: '0.00', date: 'yyyy-mm-dd', time: 'yyyy-mm-dd hh:mm' };
const MEASURED_ROWS = 200;
const WIDEST = 50;

function toCell(value: SheetValue, kind: SheetColumn['kind']) {
  if (value === null || value === '') return null;
  if (typeof value === 'boolean') return yesOrNo(value);
  if (typeof value === 'number') return kind === 'money' ? value / 100 : value;
  // A workbook's dates have no zone, so UTC carries the wall time unchanged.
  if (kind === 'date' || kind === 'time') return new Date(kind === 'time' ? `${value}Z` : value);
  // In a workbook, _x0041_ would stand for the letter A.
  return keepApostrophes(value).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
}

/** Amounts and dates are typed as such, so they add up and sort in any locale. */
export function toXlsx({ columns, rows }: Sheet, title: string): Promise<Uint8Array> {
  const headers = columns.map(({ header }) => header);
  const measured = [headers, ...rows.slice(0, MEASURED_ROWS)];
  const widthOf = (index: number) =>
    Math.min(WIDEST, 3 + Math.max(...measured.map((row) => String(row[index] ?? '').length)));
  const values = rows.map((row) => row.map((value, index) => toCell(value, columns[index]?.kind)));
  const cells = new Map<string, object>(
    headers.map((value, index) => [`0,${index}`, { value, style: { font: { bold: true } } }]),
  );
  for (const [row, line] of values.entries()) {
    for (const [column, text] of line.entries()) {
      // The library would write a plain "#N/A" as an error.
      if (typeof text === 'string' && text.startsWith('#'))
        cells.set(`${row + 1},${column}`, { richText: [{ text }] });
    }
  }
  return writeXlsx({
    sheets: [
      {
        name: title.replace(/[^\p{L}\p{N}]+/gu, ' ').slice(0, 31),
        columns: columns.map(({ kind }, index) => ({
          width: widthOf(index),
          ...(kind && { numFmt: FORMATS[kind] }),
        })),
        rows: [headers, ...values],
        cells,
        freezePane: { rows: 1 },
      },
    ],
  });
}
