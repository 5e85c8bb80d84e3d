import { sql } from 'kysely';
import { isPostgres, type Sql } from '../../db/database.ts';

// The database's clock decides, so that processes on different machines agree on the minute.
const isOver = sql`request_count.since <= now() - interval '1 minute'`;

/** Adds one to the count that all processes on a PostgreSQL share. */
export async function countRequest(db: Sql, key: string) {
  const { rows } = await sql<{ requests: number; secondsLeft: number }>`
    insert into request_count values (${key}, 1, now())
    on conflict (key) do update set
      requests = case when ${isOver} then 1 else request_count.requests + 1 end,
      since = case when ${isOver} then now() else request_count.since end
    returning requests, ceil(60 - extract(epoch from now() - since)) as "secondsLeft"`.execute(db);
  return rows[0] as (typeof rows)[number];
}

export async function forgetRequestCounts(tx: Sql): Promise<void> {
  if (isPostgres(tx)) await sql`delete from request_count where ${isOver}`.execute(tx);
}
