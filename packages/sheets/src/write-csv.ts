import { writeCsv } from 'hucre/csv';
import { guard } from './formulas.ts';
import { type Sheet, type SheetColumn, type SheetValue, yesOrNo } from './sheet.ts';

function toText(value: SheetValue, kind: SheetColumn['kind']): string {
  if (value === null) return '';
  if (typeof value === 'boolean') return yesOrNo(value);
  if (typeof value === 'number') return kind === 'money' ? (value / 100).toFixed(2) : String(value);
  return guard(kind === 'time' ? value.replace('T', ' ') : value);
}

/** Excel needs the byte-order mark to read UTF-8; scripts are better off without it. */
export function toCsv({ columns, rows }: Sheet, { bom = false } = {}): string {
  const lines = [
    columns.map(({ header }) => guard(header)),
    ...rows.map((row) => row.map((value, index) => toText(value, columns[index]?.kind))),
  ];
  return `${writeCsv(lines, { bom })}\r\n`;
}
