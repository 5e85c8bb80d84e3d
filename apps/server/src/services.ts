import type { Config } from './config.ts';
import { type Database, openDatabase } from './db/database.ts';
import { migrate } from './db/migrate.ts';

export type Clock = () => Date;

/** What outlives a request. */
export interface Services {
  config: Config;
  db: Database;
  clock: Clock;
}

export async function openServices(
  config: Config,
  clock: Clock = () => new Date(),
): Promise<Services> {
  const db = openDatabase(config);
  try {
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  return { config, db, clock };
}
