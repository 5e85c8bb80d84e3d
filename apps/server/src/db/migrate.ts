import type { Database } from './database.ts';
import { migrations } from './migrations/index.ts';

/** Brings the database up to date in one transaction. */
export function migrate(db: Database): Promise<void> {
  return db.write(async (tx) => {
    await tx.schema
      .createTable('migration')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
    const applied = (await tx.selectFrom('migration').select('name').execute()).map(
      (row) => row.name,
    );
    if (applied.some((name) => !(name in migrations))) {
      throw new Error(
        'This database was written by a newer release. Upgrade Food Basket to open it.',
      );
    }
    for (const [name, up] of Object.entries(migrations)) {
      if (applied.includes(name)) continue;
      await up(tx);
      await tx.insertInto('migration').values({ name }).execute();
    }
  });
}
