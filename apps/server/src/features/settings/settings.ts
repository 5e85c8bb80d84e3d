import type { Selectable } from 'kysely';
import type { Sql } from '../../db/database.ts';
import type { Tables } from '../../db/tables/index.ts';

export type Settings = Selectable<Tables['settings']>;

export function readSettings(tx: Sql): Promise<Settings> {
  return tx.selectFrom('settings').selectAll().executeTakeFirstOrThrow();
}
