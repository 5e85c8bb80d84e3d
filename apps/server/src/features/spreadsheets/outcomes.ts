import type { ImportCounts, RowOutcome } from '@food-basket/api/staff';
import { oneLine, tidy } from './cells/cell.ts';
import type { Row } from './read-rows.ts';

/** A record as the preview shows it, by field. */
export type Shown = Record<string, string>;

/** Collects what happens to each row. */
export function createOutcomes(read: Pick<Row<never>, 'row' | 'doubts'>[]) {
  const doubts = new Map(read.map((each) => [each.row, each.doubts]));
  const rows: RowOutcome[] = [];
  const counts: ImportCounts = { added: 0, changed: 0, unchanged: 0, refused: 0 };
  const firstRows = new Map<string, number>();

  function record(outcome: RowOutcome['outcome'], row: number, label: string, details: string[]) {
    counts[outcome] += 1;
    rows.push({ row, outcome, label, details });
  }

  const refuse = (row: number, label: string, faults: string[]) =>
    record('refused', row, label, [...(doubts.get(row) ?? []), ...faults]);

  function accept(outcome: 'added' | 'changed', row: number, label: string, details: string[]) {
    if (doubts.get(row)?.length) refuse(row, label, []);
    else record(outcome, row, label, details);
  }

  return {
    rows,
    counts,
    /** The fault of a row that stands for the same record as an earlier one. */
    repeats(key: string, row: number): string[] {
      const first = firstRows.get(key);
      if (!first) firstRows.set(key, row);
      return first ? [`It repeats row ${first}.`] : [];
    },
    refuse,
    add(row: number, label: string, shown: Shown, fields: string[]) {
      const values = Object.entries(shown).filter(
        ([field, value]) => fields.includes(field) && value && value !== label,
      );
      accept(
        'added',
        row,
        label,
        values.map(([field, value]) => `${field}: ${value}`),
      );
    },
    /** Tells whether anything differs. */
    compare(row: number, label: string, before: Shown, after: Shown): boolean {
      const changes = Object.keys(after)
        .filter((field) => before[field] !== after[field])
        .map((field) => `${field}: ${before[field] || '(empty)'} → ${after[field] || '(empty)'}`);
      if (changes.length > 0) accept('changed', row, label, changes);
      else counts.unchanged += 1;
      return changes.length > 0;
    },
  };
}

export type Outcomes = ReturnType<typeof createOutcomes>;

/** The file's text, unless it is missing or differs from the stored one only in spaces. */
export const textOr = (given: string | undefined, stored: string) =>
  given === undefined || given === stored || given === tidy(stored) || given === oneLine(stored)
    ? stored
    : given;

const LISTED = 20;

export function someOf(items: (string | number)[]): string {
  const more = items.length - LISTED;
  return items.slice(0, LISTED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}
