import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtempDisposable, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import type { Sql } from '../../db/database.ts';
import { appliedMigrations, applyMigrations } from '../../db/migrate.ts';
import { sqliteFile } from '../../db/sqlite.ts';
import { withKysely } from '../../db/sqlite-dialect.ts';
import type { Services } from '../../services.ts';
import { copyTables, tablesOf } from './copy-tables.ts';

export const UNFINISHED = '.unfinished-backup-';

/**
 * A backup is the data at one instant as a gzipped SQLite file, whichever database it came from.
 * It takes its name only once it is whole and on disk.
 */
export async function writeBackup({ config, db }: Services, file: string): Promise<void> {
  await using scratch = await mkdtempDisposable(join(dirname(file), UNFINISHED));
  const snapshot = join(scratch.path, 'snapshot');
  const packed = join(scratch.path, 'packed');
  if (config.databaseUrl) await snapshotPostgres(db.reader, snapshot);
  else snapshotSqlite(sqliteFile(config.dataDir), snapshot);
  await pipeline(
    createReadStream(snapshot),
    createGzip({ level: 3 }),
    createWriteStream(packed, { mode: 0o600, flush: true }),
  );
  await rename(packed, file);
}

function snapshotSqlite(source: string, file: string) {
  const connection = new Sqlite(source, { readonly: true });
  try {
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
