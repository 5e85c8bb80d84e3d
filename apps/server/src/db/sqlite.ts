import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Database } from './database.ts';
import { lockFolder } from './folder-lock.ts';
import { withKysely } from './sqlite-dialect.ts';
import { createWriteQueue } from './sqlite-write-queue.ts';

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'food-basket.sqlite');
}

export function openSqlite(dataDir: string): Database {
  const unlock = lockFolder(dataDir, 'shared');
  const db = openSqliteFile(sqliteFile(dataDir));
  return { ...db, close: () => db.close().finally(unlock) };
}

export function openSqliteFile(file: string): Database {
  const writing = connect(file);
  const reading = connect(file);
  // The queue waits for the lock itself, since SQLite's own wait would block the process.
  writing.pragma('busy_timeout = 0');
  reading.pragma('query_only = ON');
  // Every commit empties this cache, so more than 2 MB would only hold memory.
  reading.pragma('cache_size = -2000');

  // Pages that every order touches are copied out of the log once, rather than after each batch.
  writing.pragma('wal_autocheckpoint = 10000');
  const dataVersion = reading.prepare('pragma data_version').pluck();

  const writer = withKysely(writing);
  const queue = createWriteQueue(writing);
  return {
    reader: withKysely(reading),
    write: (work) => queue.run(() => work(writer)),
    version: () => dataVersion.get() as number,
    async close() {
      await queue.drained();
      reading.close();
      writing.close();
    },
  };
}

function connect(file: string): Sqlite.Database {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // A statement's undo log would otherwise spill into a temporary file.
  connection.pragma('temp_store = MEMORY');
  return connection;
}
