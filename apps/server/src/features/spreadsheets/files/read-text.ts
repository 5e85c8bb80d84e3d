import { Refusal } from '@food-basket/api';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { cleanCell } from '../cells/cell.ts';
import { type Grid, LAST_ROW, pastLimit, TOP_ROWS, toLines } from './grid.ts';

const SEPARATORS = [',', ';', '\t', '|'];
const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'cp1252'];
const TOP_LENGTH = 50_000;

function split(
  text: string,
  delimiter: string,
  options: { to: number; skip_records_with_error?: true },
) {
  const rows = parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    ...options,
  });
  return rows.map((cells) => cells.map(cleanCell));
}

function splitAll(text: string, separator: string) {
  try {
    const rows = split(text, separator, { to: LAST_ROW + 1 });
    if (rows.length > LAST_ROW) throw pastLimit('rows');
    return toLines(rows);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Refusal(
      'invalid',
      `Row ${Number(error.records) + 1} opens a quotation mark and does not close it. Mend that cell and try again.`,
    );
  }
}

/** The text under each separator. The one that shows the best header is the file's. */
export function readText(file: Buffer): Grid[] {
  const text = iconv.decode(
    file,
    String(chardet.detect(file, { includeEncodings: ENCODINGS, maxBytes: file.length }).encoding),
  );
  const top = text.slice(0, TOP_LENGTH);
  return SEPARATORS.map((separator) => ({
    sheet: '',
    separator,
    top: split(top, separator, { to: TOP_ROWS, skip_records_with_error: true }).map(
      (cells, index) => ({ row: index + 1, cells }),
    ),
    readAll: () => splitAll(text, separator),
  }));
}
