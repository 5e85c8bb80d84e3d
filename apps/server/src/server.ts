import { mkdir, mkdtemp, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import type { Config } from './config.ts';
import { codeOf, reasonOf } from './faults.ts';
import { createApp } from './http/app.ts';
import { startJobs } from './jobs/scheduler.ts';
import { type Clock, openServices, type Services } from './services.ts';

export interface ServerOptions {
  clock?: Clock;
  log?: boolean;
  /** Off for tests, which run the jobs when they choose. */
  jobs?: boolean;
}

export interface RunningServer {
  url: string;
  services: Services;
  /** Finishes the requests and jobs under way first. */
  close(): Promise<void>;
}

export async function startServer(
  config: Config,
  { clock, log = true, jobs = true }: ServerOptions = {},
): Promise<RunningServer> {
  await requireWritable(config.dataDir);
  const services = await openServices(config, clock);
  const app = await createApp(services, { log });
  const url = await listen(app, config).catch(async (error) => {
    await services.db.close();
    throw error;
  });
  config.publicUrl ??= url;
  const stopJobs = jobs ? startJobs(services, app.log) : undefined;
  return {
    url,
    services,
    async close() {
      await Promise.all([app.close(), stopJobs?.()]);
      await services.db.close();
      app.log.info('stopped');
    },
  };
}

/** Also with PostgreSQL, or the first sign of trouble would be a backup that is missing. */
async function requireWritable(folder: string) {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await rmdir(await mkdtemp(join(folder, '.probe-')));
  } catch (error) {
    throw new Error(`Cannot write to ${folder} (DATA_DIR): ${reasonOf(error)}`);
  }
}

async function listen(app: FastifyInstance, { host, port }: Config) {
  try {
    return await app.listen({ host, port });
  } catch (error) {
    throw new Error(
      codeOf(error) === 'EADDRINUSE'
        ? `Port ${port} on ${host} is already in use. Stop what is using it, or set PORT.`
        : `Cannot listen on ${host}:${port} (HOST, PORT): ${reasonOf(error)}`,
    );
  }
}
