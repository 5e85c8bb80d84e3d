import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../src/config.ts';
import { jobs } from '../../src/jobs/jobs.ts';
import { openServices } from '../../src/services.ts';
import { DAY_MS } from '../../src/time.ts';
import { bookFaults, contents } from '../kit/contents.ts';
import { startCoop } from '../kit/index.ts';
import { startMailbox } from '../kit/mailbox.ts';

/** Lets the demo co-op live five weeks while `count` servers, each with its own connections, run every job at once. */
async function afterFiveWeeks(count) {
  const mailbox = await startMailbox();
  // Just before orders close, which is when standing orders are placed.
  const coop = await startCoop({
    now: '2026-09-07T23:30',
    demo: 'small',
    env: { SMTP_URL: mailbox.url },
  });
  const config = readConfig({ ...coop.env, PUBLIC_URL: coop.url });
  const servers = await Promise.all(
    Array.from({ length: count }, () => openServices(config, coop.now)),
  );
  onTestFinished(async () => {
    await Promise.all(servers.map(({ db }) => db.close()));
    await Promise.all([coop.close(), mailbox.stop()]);
  });
  const point = await coop.staff.call('createPickupPoint', { body: { name: 'Open daily' } });
  const chef = await coop.addChef({ pickup_point_id: point.id });
  const lines = [{ product_id: (await coop.addProduct('Salsify')).id, qty: 1 }];
  await chef.call('createStandingOrder', { body: { weekdays: [1, 2, 3, 4, 5, 6, 7], lines } });
  await coop.services.db.write((tx) =>
    tx.updateTable('account').set({ mail_notices: true }).execute(),
  );

  const { reader } = coop.services.db;
  const sizes = async () =>
    Object.fromEntries(
      Object.entries(await contents(reader)).map(([table, rows]) => [table, rows.length]),
    );
  const before = await sizes();
  for (let week = 0; week < 5; week++) {
    coop.setClock(new Date(+coop.now() + 7 * DAY_MS));
    for (const job of jobs) await Promise.all(servers.map((services) => job.run(services)));
  }
  expect(await bookFaults(reader)).toEqual([]);
  return { before, after: await sizes(), letters: mailbox.received.length };
}

test('every job, run by three servers at once, does its work once', async () => {
  const alone = await afterFiveWeeks(1);
  for (const table of ['basket', 'trade_order', 'entry', 'notice']) {
    expect(alone.after[table], table).toBeGreaterThan(alone.before[table]);
  }
  expect(alone.letters).toBeGreaterThan(0);
  expect(await afterFiveWeeks(3)).toEqual(alone);
});
