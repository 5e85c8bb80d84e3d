import { sql } from 'kysely';
import { isPostgres, type Sql } from '../database.ts';
import { runDdl } from './run-ddl.ts';

export async function up(tx: Sql) {
  await runDdl(
    tx,
    `create table two_step (
      account_id text primary key references account (id),
      key text not null,
      confirmed boolean not null,
      last_step integer not null
    );`,
  );
  // Only PostgreSQL has several processes to share a count. It is neither synced nor backed up.
  if (!isPostgres(tx)) return;
  await sql`create unlogged table if not exists request_count (
    key text primary key,
    requests integer not null,
    since timestamptz not null
  )`.execute(tx);
}
