import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '../../src/config.ts';
import { DEMO_SIGN_INS } from '../../src/demo/people.ts';
import { seedDemo } from '../../src/demo/seed.ts';
import { jobs } from '../../src/jobs/jobs.ts';
import { startServer } from '../../src/server.ts';
import { toInstant } from '../../src/time.ts';
import { checkedClient } from './client.ts';
import { freshDatabase } from './database.ts';
import { makers, ZONE } from './makers.ts';

/**
 * A real server with its own data and a clock that stands still until it is moved. Unless it is
 * `empty` or a `demo` size, it has one member of staff and one pickup point, and is in Madrid.
 * `now` and `setClock` take a Date, an ISO instant or Madrid wall time (`2026-10-06T19:59`).
 */
export async function startCoop({
  now = '2026-09-28T10:00',
  demo = undefined,
  empty = false,
  env = {},
} = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'food-basket-test-'));
  const database = await freshDatabase();
  const settings = {
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: database.url,
    RATE_LIMIT: '1000000',
    DAILY_BACKUPS: '0',
    LOG_LEVEL: 'warn',
    ...env,
  };
  let time = toDate(now);
  let server = null;

  const coop = {
    /** The settings that make a command or a second server use the same data. */
    env: settings,
    url: '',
    services: null,
    staff: null,
    pickupPoint: null,
    anyone: null,
    now: () => time,
    setClock(moment) {
      time = toDate(moment);
    },
    async start() {
      const port = coop.url ? new URL(coop.url).port : settings.PORT;
      server = await startServer(readConfig({ ...settings, PORT: port }), {
        clock: () => time,
        jobs: false,
      });
      Object.assign(coop, {
        url: server.url,
        services: server.services,
        anyone: checkedClient(server.url),
      });
    },
    async stop() {
      if (!server) return;
      await server.close();
      server = null;
      await untilRefused(coop.url);
    },
    passMinutes(minutes) {
      time = new Date(time.getTime() + minutes * 60_000);
    },
    async runJobs() {
      for (const job of jobs) await job.run(coop.services);
    },
    async close() {
      await coop.stop();
      await database.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
  const kit = Object.assign(coop, makers(coop));

  await kit.start();
  if (demo) {
    await seedDemo(kit.services, demo);
    kit.staff = await kit.actAs(DEMO_SIGN_INS.staff);
  } else if (!empty) {
    kit.staff = await kit.addStaff();
    await kit.staff.call('updateSettings', { body: { name: 'Test Co-op', time_zone: ZONE } });
    kit.pickupPoint = await kit.staff.call('createPickupPoint', { body: { name: 'Market Hall' } });
  }
  return kit;
}

function toDate(moment) {
  return new Date(moment.length === 16 ? toInstant(moment, ZONE) : moment);
}

/** Uses up fetch's kept-alive connections, which would otherwise fail the first call after a restart. */
async function untilRefused(url) {
  const failure = await fetch(url, { method: 'HEAD' }).catch((error) => error.cause);
  if (['UND_ERR_SOCKET', 'ECONNRESET', 'EPIPE'].includes(failure?.code)) await untilRefused(url);
}
