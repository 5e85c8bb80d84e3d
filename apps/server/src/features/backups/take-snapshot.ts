import Sqlite from 'better-sqlite3';
import type { Sql } from '../../db/database.ts';
import { appliedMigrations, applyMigrations } from '../../db/migrate.ts';
import { sqliteFile } from '../../db/sqlite.ts';
import { withKysely } from '../../db/sqlite-dialect.ts';
import type { Services } from '../../services.ts';
import { copyTables, tablesOf } from './copy-tables.ts';

export type TakeSnapshot = typeof takeSnapshot;

/** Writes the data at one instant as a SQLite file, whichever database it comes from. */
export async function takeSnapshot({ config, db }: Services, file: string): Promise<void> {
  if (config.databaseUrl) await snapshotPostgres(db.reader, file);
  else snapshotSqlite(sqliteFile(config.dataDir), file);
}

function snapshotSqlite(source: string, file: string) {
  const connection = new Sqlite(source, { readonly: true });
  try {
    // The snapshot is thrown away once it is packed, so it need never reach the disk.
    connection.pragma('synchronous = OFF');
    // Each page is read once, so a cache of 1 MB is as fast as a large one.
    connection.pragma('cache_size = -1000');
    connection.prepare('vacuum into ?').run(file);
  } finally {
    connection.close();
  }
}

async function snapshotPostgres(postgres: Sql, file: string) {
  const connection = new Sqlite(file);
  connection.pragma('foreign_keys = OFF');
  connection.pragma('journal_mode = OFF');
  try {
    await postgres
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (from) => {
        const to = withKysely(connection);
        connection.exec('begin');
        await applyMigrations(to, await appliedMigrations(from));
        await copyTables(await tablesOf(to), from, to);
        connection.exec('commit');
      });
  } finally {
    connection.close();
  }
}
