import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database, Sql } from './database.ts';
import { lockFolder } from './folder-lock.ts';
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

export function withKysely(connection: Sqlite.Database): Sql {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    maxSize: 500_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => withBooleans(connection.prepare(sql)),
  });
  const database = {
    prepare: (sql: string) => statements.memo(sql),
    close: () => connection.close(),
  };
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}

/** SQLite keeps booleans as 0 and 1. Queries see true and false, as on PostgreSQL. */
function withBooleans(statement: Sqlite.Statement): SqliteStatement {
  const booleanColumns = statement.reader
    ? statement
        .columns()
        .filter((column) => column.type?.toLowerCase() === 'boolean')
        .map((column) => column.name)
    : [];
  const bind = (values: readonly unknown[]) =>
    values.map((value) => (typeof value === 'boolean' ? Number(value) : value));
  const convert = (found: unknown) => {
    const row = found as Record<string, unknown>;
    for (const name of booleanColumns) if (row[name] !== null) row[name] = row[name] === 1;
    return row;
  };
  return {
    reader: statement.reader,
    run: (values) => statement.run(bind(values)),
    all: (values) => statement.all(bind(values)).map(convert),
    iterate: (values) => Iterator.from(statement.iterate(bind(values))).map(convert),
  };
}
