// Spreadsheets run a CSV cell that starts with = + - or @, unless an apostrophe comes first.
// One that is set to split on semicolons or tabs also starts a cell after those, and after a line break.
const FORMULA_START = /(^|[;\t\r\n])(?=['"]*[=+\-@])/g;
const GUARD = /(^|[;\t\r\n])'(?=['"]*[=+\-@])/g;

export const guard = (text: string) => text.replace(FORMULA_START, "$1'");

/** Gives back exactly what was guarded. */
export const unguard = (text: string) => text.replace(GUARD, '$1');

/** For a cell that is typed as text and cannot run: only keeps `unguard` from taking a real apostrophe. */
export const keepApostrophes = (text: string) => text.replace(GUARD, "$1''");
