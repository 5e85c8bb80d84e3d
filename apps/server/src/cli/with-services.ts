import { existsSync } from 'node:fs';
import { readConfig } from '../config.ts';
import { sqliteFile } from '../db/sqlite.ts';
import { openServices, type Services } from '../services.ts';

/** Opens the co-op that the environment names, for one command. */
export async function withServices<T>(work: (services: Services) => Promise<T>): Promise<T> {
  const services = await openServices(readConfig(process.env));
  try {
    return await work(services);
  } finally {
    await services.db.close();
  }
}

/** For commands whose success on a new, empty co-op would be false comfort. */
export function withExistingData<T>(work: (services: Services) => Promise<T>): Promise<T> {
  const { databaseUrl, dataDir } = readConfig(process.env);
  if (!databaseUrl && !existsSync(sqliteFile(dataDir))) {
    throw new Error(`There is no co-op in ${dataDir}. Set DATA_DIR or DATABASE_URL.`);
  }
  return withServices(work);
}
