import { type Kysely, PostgresAdapter } from 'kysely';
import type { Config } from '../config.ts';
import { openPostgres } from './postgres.ts';
import { openSqlite } from './sqlite.ts';
import type { Tables } from './tables/index.ts';

export type Sql = Kysely<Tables>;

export interface Database {
  /** Sees only what is committed. */
  reader: Sql;
  /**
   * Runs `work` in a transaction, and resolves once that is on disk. Writes behave as if they ran
   * one at a time, so an operation may read and then write. The exception is a write that names the
   * one person whose rows it changes: on PostgreSQL it runs beside other people's, and may share
   * nothing with them but stock, through the ledger.
   */
  write<T>(work: (tx: Sql) => Promise<T>, personId?: string): Promise<T>;
  /** Changes whenever any process commits. Only SQLite can tell this for less than a query costs. */
  version?(): number;
  close(): Promise<void>;
}

export function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Config, 'databaseUrl' | 'dataDir'>): Database {
  return databaseUrl ? openPostgres(databaseUrl) : openSqlite(dataDir);
}

export function isPostgres(tx: Sql): boolean {
  return tx.getExecutor().adapter instanceof PostgresAdapter;
}
