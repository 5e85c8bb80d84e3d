import { CompiledQuery, type Insertable } from 'kysely';
import { isPostgres, type Sql } from './database.ts';
import type { Tables } from './tables/index.ts';

/** Keeps a statement well inside both databases' limits on parameters. */
export function chunks<T>(items: readonly T[], size = 500): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/**
 * Inserts any number of rows, or none, with the columns that the first one names. The SQL is
 * written out here because the query builder takes longer over each value than the database does.
 */
export async function insertAll<T extends keyof Tables>(
  tx: Sql,
  table: T,
  rows: readonly Insertable<Tables[T]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Insertable<Tables[T]> & string)[];
  const isNumbered = isPostgres(tx);
  for (const chunk of chunks(rows, 200)) {
    const values: unknown[] = [];
    const tuples = chunk.map((row) =>
      columns.map((column) => {
        values.push(row[column] ?? null);
        return isNumbered ? `$${values.length}` : '?';
      }),
    );
    const statement = `insert into "${table}" ("${columns.join('", "')}") values (${tuples.join('), (')})`;
    await tx.executeQuery(CompiledQuery.raw(statement, values));
  }
}
