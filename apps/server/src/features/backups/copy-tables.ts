import { sql } from 'kysely';
import { insertAll } from '../../db/bulk.ts';
import { isPostgres, type Sql } from '../../db/database.ts';
import type { Tables } from '../../db/tables/index.ts';

/** Few enough that a table of photos fits in memory. */
const BATCH = 200;

type Table = keyof Tables;

/** Every table of a SQLite database. They are read from it, so a new one is never missed. */
export async function tablesOf(sqlite: Sql): Promise<Table[]> {
  const tables = await sqlite.introspection.getTables();
  return tables.filter((table) => !table.isView).map((table) => table.name as Table);
}

/** Makes each table in `to` hold exactly the rows of its twin. Foreign keys must be off in `to`. */
export async function copyTables(tables: Table[], from: Sql, to: Sql): Promise<void> {
  for (const table of tables) await to.deleteFrom(table).execute();
  for (const table of tables) {
    for await (const rows of batchesOf(from, table)) await insertAll(to, table, rows as never[]);
  }
}

async function* batchesOf(tx: Sql, table: Table): AsyncGenerator<object[]> {
  if (isPostgres(tx)) {
    await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(tx);
    for (;;) {
      const { rows } = await sql<object>`fetch ${sql.lit(BATCH)} from copying`.execute(tx);
      if (rows.length === 0) break;
      yield rows;
    }
    await sql`close copying`.execute(tx);
  } else {
    const rows = [];
    for await (const row of tx.selectFrom(table).selectAll().stream()) {
      if (rows.push(row) === BATCH) yield rows.splice(0);
    }
    yield rows;
  }
}
