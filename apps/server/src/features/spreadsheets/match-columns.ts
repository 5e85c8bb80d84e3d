import type { ImportField, ImportOptions } from '@food-basket/api/staff';
import { cleanCell, quoted } from './cells/cell.ts';
import { currencyOf } from './cells/numbers.ts';
import { wordKey } from './cells/words.ts';
import { type Column, letterOf } from './find-table.ts';

/** Where a field's values come from. */
export type Source = Column | { fixed: string };

/** `Price (€)` is the price, but `Price (net)` is for the person to decide. */
export function headerKey(title: string): string {
  const [, name = title, unit = ''] =
    /^(.{1,60}?)(?: [ie]n)?[ _([]+([^ _([\])]+)[\])]?$/.exec(title) ?? [];
  return wordKey(unit && currencyOf(unit) === unit ? name : title);
}

export const listed = (texts: string[]) => texts.map(quoted).join(', ');

function columnNamed(columns: Column[], name: string) {
  return (
    columns.find(({ header }) => header === name) ??
    columns.find(({ header }) => wordKey(header) === wordKey(name)) ??
    columns.find(({ index }) => letterOf(index) === name)
  );
}

/** The person's choices come first. The other fields go by their own header, then by a usual one. */
export function matchColumns(
  columns: Column[],
  fields: ImportField[],
  usualHeaders: Map<string, string>,
  options: ImportOptions,
) {
  const sources = new Map<ImportField, Source>();
  const problems: string[] = [];

  for (const field of fields) {
    const [fixed, chosen] = [cleanCell(options[`set.${field}`] ?? ''), options[`map.${field}`]];
    const column = chosen && columnNamed(columns, chosen);
    if (fixed && chosen) problems.push(`Give ${field} a column or a fixed value, not both.`);
    else if (fixed) sources.set(field, { fixed });
    else if (column) sources.set(field, column);
    else if (chosen)
      problems.push(
        `There is no column ${quoted(chosen)} for ${field}. The columns are ${listed(columns.map(({ header }) => header))}.`,
      );
  }

  const free = columns.filter((column) => !sources.values().some((source) => source === column));
  for (const field of fields) {
    if (sources.has(field) || options[`map.${field}`] !== undefined) continue;
    const usual = free.filter(({ title }) => usualHeaders.get(headerKey(title)) === field);
    const own = usual.filter(({ title }) => headerKey(title) === wordKey(field));
    const [column, ...others] = own.length > 0 ? own : usual;
    if (!column) continue;
    if (others.length === 0) sources.set(field, column);
    else
      problems.push(
        `The columns ${listed([column, ...others].map(({ header }) => header))} could each be ${field}. Choose one.`,
      );
  }
  return { sources, problems };
}
