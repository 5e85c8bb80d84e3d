import type { Selectable } from 'kysely';
import type { Sql } from '../../db/database.ts';
import { prepared } from '../../db/prepared.ts';
import type { Tables } from '../../db/tables/index.ts';

export type Settings = Selectable<Tables['settings']>;

const selectSettings = prepared((tx) => tx.selectFrom('settings').selectAll());

export async function readSettings(tx: Sql): Promise<Settings> {
  return (await selectSettings(tx, {}))[0] as Settings;
}
