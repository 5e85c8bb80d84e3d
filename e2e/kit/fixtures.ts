import { type BrowserContext, test as base, expect } from '@playwright/test';
import { startCoop } from '../../apps/server/test/kit/coop.ts';
import { DESKTOP, PHONE } from './devices.ts';

/** Collects what no test should meet: an uncaught error, or something that the page's policy blocks. */
function watch(context: BrowserContext, faults: string[]) {
  context.on('weberror', (event) => faults.push(event.error().stack ?? event.error().message));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
  return context;
}

const anotherDevice =
  (device) =>
  async ({ browser, baseURL, faults }, use) => {
    const contexts = [];
    await use(async (options = {}) => {
      contexts.push(watch(await browser.newContext({ ...device, baseURL, ...options }), faults));
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  };

/**
 * Each test has a real server of its own, `coop`, and `page` points at it.
 * `test.use({ coopOptions })` passes options to `startCoop`.
 */
export const test = base.extend({
  coopOptions: [{}, { option: true }],

  async coop({ coopOptions }, use) {
    const coop = await startCoop(coopOptions);
    await use(coop);
    await coop.close();
  },

  baseURL: ({ coop }, use) => use(coop.url),

  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  async faults({}, use) {
    const faults = [];
    await use(faults);
    expect(faults, 'uncaught errors and blocked content').toEqual([]);
  },

  context: ({ context, faults }, use) => use(watch(context, faults)),

  /** `await openPhone()` is a page on a second device, with storage of its own. */
  openPhone: anotherDevice(PHONE),
  openDesktop: anotherDevice(DESKTOP),
});
