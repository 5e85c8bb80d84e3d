import { readConfig } from '../config.ts';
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
