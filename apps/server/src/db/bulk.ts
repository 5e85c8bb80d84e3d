import { CompiledQuery, type Insertable } from 'kysely';
import { LRUCache } from 'lru-cache';
import { isPostgres, type Sql } from './database.ts';
import { nameStatement } from './statement-names.ts';
import type { Tables } from './tables/index.ts';

/** Keeps a statement well inside both databases' limits on parameters. */
export function chunks<T>(items: readonly T[], size = 500): T[][] {
  const all = [];
  for (let start = 0; start < items.length; start += size)
    all.push(items.slice(start, start + size));
  return all;
}

interface InsertShape {
  table: string;
  columns: string[];
  rows: number;
  orUpdateBy: string | undefined;
  isNumbered: boolean;
}

function insertSql({ table, columns, rows, orUpdateBy, isNumbered }: InsertShape) {
  const slots = Array.from({ length: rows * columns.length }, (_, index) =>
    isNumbered ? `$${index + 1}` : '?',
  );
  const values = chunks(slots, columns.length).join('), (');
  const insert = `insert into "${table}" ("${columns.join('", "')}") values (${values})`;
  if (!orUpdateBy) return insert;
  const updates = columns
    .filter((name) => name !== orUpdateBy)
    .map((name) => `"${name}" = excluded."${name}"`);
  return `${insert} on conflict ("${orUpdateBy}") do update set ${updates.join(', ')}`;
}

const inserts = new LRUCache<string, string, InsertShape>({
  max: 100,
  memoMethod: (_key, _stale, { context }) => insertSql(context),
});

/**
 * Inserts any number of rows, or none, with the columns that the first one names. The SQL is
 * written out here because the query builder takes longer over each value than the database does.
 * With `orUpdateBy`, a row whose key is already stored updates that one instead.
 */
export async function insertAll<T extends keyof Tables>(
  tx: Sql,
  table: T,
  rows: readonly Insertable<Tables[T]>[],
  { orUpdateBy }: { orUpdateBy?: keyof Tables[T] & string } = {},
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Insertable<Tables[T]> & string)[];
  const isNumbered = isPostgres(tx);
  for (const chunk of chunks(rows, 200)) {
    const values = [];
    for (const row of chunk) for (const column of columns) values.push(row[column] ?? null);
    const insert = inserts.memo(`${table} ${columns} ${chunk.length} ${orUpdateBy} ${isNumbered}`, {
      context: { table, columns, rows: chunk.length, orUpdateBy, isNumbered },
    });
    if (isNumbered) nameStatement(insert);
    await tx.executeQuery(CompiledQuery.raw(insert, values));
  }
}

/** Runs one update for all the rows that get the same values, rather than one for each row. */
export async function updateAlike<Values>(
  rows: readonly { id: string; values: Values }[],
  update: (values: Values, ids: string[]) => Promise<unknown>,
): Promise<void> {
  const groups = new Map<string, { values: Values; ids: string[] }>();
  for (const { id, values } of rows) {
    const key = JSON.stringify(values);
    const group = groups.get(key) ?? { values, ids: [] };
    group.ids.push(id);
    groups.set(key, group);
  }
  for (const { values, ids } of groups.values())
    for (const some of chunks(ids)) await update(values, some);
}
