import { allEndpoints } from '@food-basket/api/staff';
import { beforeAll } from 'vitest';
import { startCoop } from '../../kit/index.ts';
import { startMailbox } from '../../kit/mailbox.ts';

export function routesWhere(wanted = (_endpoint) => true) {
  return Object.keys(allEndpoints).filter((name) => wanted(allEndpoints[name]));
}

/** One server for a whole file: every example brings its own people and records. */
export function sharedCoop() {
  const coop = {};
  beforeAll(async () => {
    const mailbox = await startMailbox();
    Object.assign(coop, await startCoop({ env: { SMTP_URL: mailbox.url } }));
    return () => Promise.all([coop.close(), mailbox.stop()]);
  });
  return coop;
}
