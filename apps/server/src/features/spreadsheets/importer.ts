import type { ImportField } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import type { Table } from './find-table.ts';
import type { Source } from './match-columns.ts';
import type { Outcomes } from './outcomes.ts';
import type { Readers, Row } from './read-rows.ts';

export interface ReadSheet<Values> {
  table: Table;
  sources: Map<ImportField, Source>;
  rows: Row<Values>[];
}

/** What is particular to importing one kind of record. */
export interface Importer<Values, Changes> {
  /** From `headerKey` to the field. */
  headers: Map<string, string>;
  readers: Readers<Values>;
  /** The fields to ask for, when those that have a source cannot tell one record from another. */
  missing(has: (field: keyof Values) => boolean): string[];
  /** Compares the rows with what is stored, and writes nothing. */
  plan(
    context: Context,
    sheet: ReadSheet<Values>,
    outcomes: Outcomes,
  ): Promise<{ changes: Changes; notes: string[] }>;
}
