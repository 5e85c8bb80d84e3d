import { test as base } from 'vitest';
import { startCoop } from './coop.ts';

export { checkedClient, refusal } from './client.ts';
export { startCoop } from './coop.ts';
export { OCTOBER, PASSWORD } from './makers.ts';

/** `test('…', async ({ coop }) => …)` gets a server of its own. */
export const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Vitest reads a fixture's needs from this pattern
  async coop({}, use) {
    const coop = await startCoop();
    await use(coop);
    await coop.close();
  },
});
