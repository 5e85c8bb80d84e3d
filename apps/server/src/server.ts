import type { Config } from './config.ts';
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
  const services = await openServices(config, clock);
  const app = await createApp(services, { log });
  let url: string;
  try {
    url = await app.listen({ host: config.host, port: config.port });
  } catch (error) {
    await services.db.close();
    throw error;
  }
  config.publicUrl ??= url;
  const stopJobs = jobs ? startJobs(services, app.log) : undefined;
  return {
    url,
    services,
    async close() {
      await Promise.all([app.close(), stopJobs?.()]);
      await services.db.close();
    },
  };
}
