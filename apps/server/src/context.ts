import { dateOf } from '@food-basket/rules';
import type { Sql } from './db/database.ts';
import { readSettings, type Settings } from './features/settings/settings.ts';
import type { Services } from './services.ts';
import { toWallTime } from './time.ts';

/** What every operation is given, whether a person, a member of staff or a job runs it. */
export interface Context {
  tx: Sql;
  /** The account that acts, or null for a job or the command line. */
  actorId: string | null;
  settings: Settings;
  /** An ISO instant in UTC. */
  now: string;
  /** The same moment on the co-op's wall clock, and its date there. */
  wallNow: string;
  today: string;
  /** The address that links are built from, never a request's Host header. */
  publicUrl: string;
  sendsMail: boolean;
  /** No notice is sent about what this work does, as for an import. */
  tellsNobody?: true;
}

type Work<T> = (context: Context) => Promise<T>;
type Source = Pick<Services, 'config' | 'db' | 'clock'>;

export interface WriteOptions {
  actorId?: string | null;
  /** See `Database.write`. */
  personId?: string | undefined;
}

export async function read<T>(
  services: Source,
  work: Work<T>,
  actorId: string | null = null,
): Promise<T> {
  return work(await createContext(services, services.db.reader, actorId));
}

/** Runs `work` in one transaction. It may be rolled back and run again, so it must touch only the database. */
export function write<T>(
  services: Source,
  work: Work<T>,
  { actorId = null, personId }: WriteOptions = {},
): Promise<T> {
  return services.db.write(
    async (tx) => work(await createContext(services, tx, actorId)),
    personId,
  );
}

async function createContext(
  { config, clock }: Source,
  tx: Sql,
  actorId: string | null,
): Promise<Context> {
  const settings = await readSettings(tx);
  const now = clock().toISOString();
  const wallNow = toWallTime(now, settings.time_zone);
  return {
    tx,
    actorId,
    settings,
    now,
    wallNow,
    today: dateOf(wallNow),
    publicUrl: config.publicUrl ?? '',
    sendsMail: config.smtpUrl !== undefined,
  };
}
