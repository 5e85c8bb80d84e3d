import { sql } from 'kysely';
import type { Config } from '../../config.ts';
import type { Sql } from '../../db/database.ts';
import { applyMigrations } from '../../db/migrate.ts';
import { APPLICATION_NAME, openPostgres } from '../../db/postgres.ts';
import { openSqliteFile } from '../../db/sqlite.ts';
import type { Clock } from '../../services.ts';
import { keepBackup } from './backup-folder.ts';
import { copyTables, tablesOf } from './copy-tables.ts';

/** Replaces our tables with an unpacked backup's in one transaction. Returns where the old data is kept. */
export async function restorePostgres(config: Config, clock: Clock, unpacked: string) {
  const backup = openSqliteFile(unpacked);
  const db = openPostgres(config.databaseUrl as string, `${APPLICATION_NAME} restore`);
  try {
    return await db.write(async (tx) => {
      await requireUnused(tx);
      const tables = await tablesOf(backup.reader);
      let kept: string | undefined;
      if (await hasOurTables(tx)) {
        kept = await keepBackup({ config, db, clock }, 'before-restore');
        await sql`drop table if exists ${sql.join(tables.map(sql.table))} cascade`.execute(tx);
      }
      await applyMigrations(tx);
      await withoutForeignKeys(tx, tables, () => copyTables(tables, backup.reader, tx));
      await sql`analyze ${sql.join(tables.map(sql.table))}`.execute(tx);
      return kept;
    });
  } finally {
    await Promise.all([backup.close(), db.close()]);
  }
}

async function requireUnused(tx: Sql) {
  const { rows } = await sql`select pid from pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION_NAME}`.execute(tx);
  if (rows.length > 0) throw new Error('A server is using this database. Stop it, then restore.');
}

async function hasOurTables(tx: Sql) {
  const { rows } = await sql`select 1 where to_regclass('migration') is not null`.execute(tx);
  return rows.length > 0;
}

/** Lets tables be filled in any order. Putting each key back checks every row against it. */
async function withoutForeignKeys(tx: Sql, tables: string[], work: () => Promise<void>) {
  const { rows: keys } = await sql<{ owner: string; name: string; definition: string }>`
    select conrelid::regclass::text as owner, conname as name,
      pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and conrelid = any(${tables}::regclass[])`.execute(tx);
  for (const { owner, name } of keys) {
    await sql`alter table ${sql.raw(owner)} drop constraint ${sql.id(name)}`.execute(tx);
  }
  await work();
  for (const { owner, name, definition } of keys) {
    await sql`alter table ${sql.raw(owner)}
      add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(tx);
  }
}
