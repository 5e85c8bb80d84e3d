import { setTimeout } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Services } from '../services.ts';
import { MINUTE_MS } from '../time.ts';
import { type Job, jobs } from './jobs.ts';

/** Runs each job now and then once in each of its periods, such as on the hour. Returns how to stop. */
export function startJobs(
  services: Services,
  log: FastifyBaseLogger,
  tickMs = 5000,
): () => Promise<void> {
  const stopping = new AbortController();
  const lastPeriod = new Map<Job, number>();

  async function runIfDue(job: Job) {
    const period = Math.floor(services.clock().getTime() / (job.everyMinutes * MINUTE_MS));
    if (stopping.signal.aborted || lastPeriod.get(job) === period) return;
    lastPeriod.set(job, period);
    await job.run(services).catch((err) => log.error({ err, job: job.name }, 'job failed'));
  }

  const running = (async () => {
    while (!stopping.signal.aborted) {
      for (const job of jobs) await runIfDue(job);
      await setTimeout(tickMs, undefined, { signal: stopping.signal }).catch(() => {});
    }
  })();

  return () => {
    stopping.abort();
    return running;
  };
}
