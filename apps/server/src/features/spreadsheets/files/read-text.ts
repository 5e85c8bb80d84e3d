import { Refusal } from '@food-basket/api';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { cleanCell } from '../cells/cell.ts';
import { type Grid, LAST_ROW, pastLimit, TOP_ROWS, toLines } from './grid.ts';

// In a tie the first wins, and a comma is the most likely to be part of a value.
const SEPARATORS = ['\t', ';', '|', ','];
const ENCODINGS = ['ascii', 'utf-8', 'utf-16-le', 'utf-16-be', 'cp1252'];
const TOP_LENGTH = 50_000;

function split(
  text: string,
  delimiter: string,
  options: { to: number; skip_records_with_error?: true },
) {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    ...options,
  });
}

/** The parser leaves the quotation marks on a value that has spaces after them. */
const toCells = (texts: string[]) =>
  texts.map((text) => cleanCell(text.replace(/^"(.*)" +$/s, '$1')));

/** Two ditto marks look like the quotation marks around one value, which swallows the row between. */
function swallowsRow(texts: string[], separator: string): boolean {
  const isEdge = (character = '') => `${separator}\r\n`.includes(character);
  return texts.some(
    (text) =>
      /[\r\n]/.test(text) &&
      isEdge(text[0]) &&
      isEdge(text.at(-1)) &&
      text.split(separator).length >= texts.length,
  );
}

const strayQuote = (row: number) =>
  new Refusal(
    'invalid',
    `Row ${row} opens a quotation mark and does not close it. Mend that cell and try again.`,
  );

/** Excel saves each row that was ever formatted, and those must not count against the limit. */
function withoutEmptyEnd(text: string, separator: string): string {
  let end = text.length;
  for (let at = end - 1; at >= 0 && `${separator}\r\n`.includes(text.charAt(at)); at--) {
    if (text[at] !== separator) end = at;
  }
  return text.slice(0, end);
}

function splitAll(text: string, separator: string) {
  try {
    const rows = split(withoutEmptyEnd(text, separator), separator, { to: LAST_ROW + 1 });
    if (rows.length > LAST_ROW) throw pastLimit('rows');
    const swallowing = rows.findIndex((texts) => swallowsRow(texts, separator));
    if (swallowing >= 0) throw strayQuote(swallowing + 1);
    return toLines(rows.map(toCells));
  } catch (error) {
    throw error instanceof CsvError ? strayQuote(Number(error.records) + 1) : error;
  }
}

/** The text under each separator. The one that shows the best header is the file's. */
export function readText(file: Buffer): Grid[] {
  const encoding = String(
    chardet.detect(file, { includeEncodings: ENCODINGS, maxBytes: file.length }).encoding,
  );
  const text = iconv.decode(file, encoding);
  const top = text.slice(0, TOP_LENGTH);
  return SEPARATORS.map((separator) => ({
    sheet: '',
    separator,
    encoding,
    top: split(top, separator, { to: TOP_ROWS, skip_records_with_error: true }).map(
      (texts, index) => ({ row: index + 1, cells: toCells(texts) }),
    ),
    readAll: () => splitAll(text, separator),
  }));
}
