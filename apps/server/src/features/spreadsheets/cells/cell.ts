import { unguard } from '@food-basket/sheets';

/** A workbook's number keeps its value beside the text that it shows, so no locale has to be guessed. */
export type Cell = string | { text: string; number: number };

export const textOf = (cell: Cell = '') => (typeof cell === 'string' ? cell : cell.text);

/** Why a cell cannot be read, to follow its quoted text: `“ask” is not a number`. */
export class Unreadable {
  readonly reason: string;

  constructor(reason: string) {
    this.reason = reason;
  }
}

/** Sees the whole column first, and the prices beside it, since one cell may settle how others are spelled. */
export type Reader<T> = (
  column: readonly Cell[],
  prices?: readonly Cell[],
) => (cell: Cell) => T | Unreadable;

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

/** Without what nobody can see: outer and doubled spaces, marks of direction, two ways to write é. */
export function tidy(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .normalize();
}

export const oneLine = (text: string) => tidy(text.replace(/\s+/g, ' '));

/** For comparing names: spreadsheets and phones curl quotation marks and lengthen dashes as one types. */
export const plainLine = (text: string) =>
  oneLine(text).replace(/[‘’]/g, "'").replace(/[“”„]/g, '"').replace(/[–—]/g, '-');

/** Also takes off the apostrophe with which an export keeps text from running. */
export const cleanCell = (text: string) => text && tidy(unguard(text));

const QUOTED_LENGTH = 60;

export function quoted(text: string): string {
  const shown = text
    .slice(0, QUOTED_LENGTH)
    .toWellFormed()
    .replace(/\p{Cc}/gu, ' ');
  return `“${shown}${text.length > QUOTED_LENGTH ? '…' : ''}”`;
}
