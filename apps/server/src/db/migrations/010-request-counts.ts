import { sql } from 'kysely';
import { isPostgres, type Sql } from '../database.ts';

/** Only PostgreSQL has several processes to share a count. It is neither synced nor backed up. */
export async function up(tx: Sql) {
  if (!isPostgres(tx)) return;
  await sql`create unlogged table if not exists request_count (
    key text primary key,
    requests integer not null,
    since timestamptz not null
  )`.execute(tx);
}
