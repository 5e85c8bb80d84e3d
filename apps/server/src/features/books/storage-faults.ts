import { sql } from 'kysely';
import { isPostgres, type Sql } from '../../db/database.ts';

/** Damage to a SQLite file itself. PostgreSQL looks after its own. */
export async function storageFaults(tx: Sql): Promise<string[]> {
  if (isPostgres(tx)) return [];
  const { rows } = await sql<{ fault: string }>`
    select integrity_check as fault from pragma_integrity_check where integrity_check != 'ok'
    union all
    select distinct 'A row of ' || "table" || ' points to a missing ' || parent
    from pragma_foreign_key_check`.execute(tx);
  return rows.map((row) => row.fault);
}
