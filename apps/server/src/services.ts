import type { Config } from './config.ts';
import { type Database, openDatabase } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { reasonOf } from './faults.ts';
import { keepBackup } from './features/backups/backup-folder.ts';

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
  let db: Database | undefined;
  try {
    db = openDatabase(config);
    const services = { config, db, clock };
    await migrate(db, () => keepBackup(services, 'before-upgrade'));
    return services;
  } catch (error) {
    await db?.close();
    const place = config.databaseUrl
      ? 'the database at DATABASE_URL'
      : `the data in ${config.dataDir} (DATA_DIR)`;
    throw new Error(`Cannot use ${place}: ${reasonOf(error)}`, { cause: error });
  }
}
