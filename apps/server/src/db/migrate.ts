import type { Database, Sql } from './database.ts';
import { migrations } from './migrations/index.ts';

export async function appliedMigrations(tx: Sql): Promise<string[]> {
  const rows = await tx.selectFrom('migration').select('name').execute();
  const applied = rows.map((row) => row.name);
  if (applied.some((name) => !(name in migrations))) {
    throw new Error('It was written by a newer release. Upgrade Food Basket to open it.');
  }
  return applied;
}

/** Runs those of `wanted` that have not run yet. `beforeUpgrade` is skipped for a new database. */
export async function applyMigrations(
  tx: Sql,
  wanted = Object.keys(migrations),
  beforeUpgrade?: () => Promise<unknown>,
): Promise<void> {
  await tx.schema
    .createTable('migration')
    .ifNotExists()
    .addColumn('name', 'text', (column) => column.primaryKey())
    .execute();
  const applied = await appliedMigrations(tx);
  const pending = Object.entries(migrations).filter(
    ([name]) => wanted.includes(name) && !applied.includes(name),
  );
  if (applied.length > 0 && pending.length > 0) await beforeUpgrade?.();
  for (const [name, up] of pending) {
    await up(tx);
    await tx.insertInto('migration').values({ name }).execute();
  }
}

/** Brings the database up to date in one transaction, during which nobody else writes. */
export function migrate(db: Database, beforeUpgrade?: () => Promise<unknown>): Promise<void> {
  return db.write((tx) => applyMigrations(tx, undefined, beforeUpgrade));
}
