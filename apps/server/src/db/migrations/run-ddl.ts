import { sql } from 'kysely';
import { isPostgres, type Sql } from '../database.ts';

/**
 * Runs statements that end in semicolons, on either database. Write SQLite's `blob` and
 * `without rowid`; everything else must be common to both.
 */
export async function runDdl(tx: Sql, script: string): Promise<void> {
  const ddl = isPostgres(tx)
    ? script.replaceAll(/\bblob\b/g, 'bytea').replaceAll(' without rowid', '')
    : script;
  for (const statement of ddl.split(/;\s*$/m).filter((part) => part.trim())) {
    await sql.raw(statement).execute(tx);
  }
}
