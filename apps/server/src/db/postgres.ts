import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient, sql } from 'kysely';
import pg from 'pg';
import type { Database, Sql } from './database.ts';
import { nameOfStatement } from './statement-names.ts';
import type { Tables } from './tables/index.ts';

const DEADLOCK = '40P01';
const ATTEMPTS = 3;
const { INT8, NUMERIC } = pg.types.builtins;

/** How a restore tells that a server is using the database. */
export const APPLICATION_NAME = 'food-basket';

export function openPostgres(connectionString: string, name = APPLICATION_NAME): Database {
  // Apart, so that writes that wait for a lock never hold up a read.
  const reader = connect(connectionString, name);
  const writer = connect(connectionString, name);
  return {
    reader,
    async write(work, personId) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await writer.transaction().execute(async (tx) => {
            await takeTurn(tx, personId);
            return work(tx);
          });
        } catch (error) {
          if ((error as pg.DatabaseError).code !== DEADLOCK || attempt === ATTEMPTS) throw error;
        }
      }
    },
    async close() {
      await Promise.all([reader.destroy(), writer.destroy()]);
    },
  };
}

/** One person's writes wait only for each other. Any other write has the database to itself. */
function takeTurn(tx: Sql, personId: string | undefined) {
  const lock = personId
    ? sql`select pg_advisory_xact_lock_shared(1, 0), pg_advisory_xact_lock(2, hashtext(${personId}))`
    : sql`select pg_advisory_xact_lock(1, 0)`;
  return lock.execute(tx);
}

function connect(connectionString: string, application_name: string): Sql {
  const types = new pg.TypeOverrides();
  // Counts, sums and cents all fit in a JavaScript number.
  types.setTypeParser(INT8, Number);
  types.setTypeParser(NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    application_name,
    types,
    min: 1,
    max: 8,
    keepAlive: true,
    connectionTimeoutMillis: 30_000,
  });
  // A dropped connection fails its own query and is replaced; unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool: withStatementNames(pool) }) });
}

/** Kysely passes only a statement's text, and pg prepares only one that has a name. */
function withStatementNames(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        client.query({ text, values, name: nameOfStatement(text) });
      return { query: query as PostgresPoolClient['query'], release: client.release };
    },
  };
}
