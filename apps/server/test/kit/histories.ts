import { Refusal } from '@food-basket/api';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { startCoop } from './coop.ts';

const lines = fc.uniqueArray(fc.record({ product: fc.nat(2), qty: fc.nat(10) }), {
  selector: (line) => line.product,
  minLength: 1,
  maxLength: 3,
});

/**
 * Lets `runs` new co-ops each live through `length` seeded steps. A step is one of `actions` (name
 * one twice to make it likelier), for one of two people, with lines of three products and a number.
 */
export async function forAnyHistory({
  actions,
  length,
  runs,
  setUp,
  actionsFor,
  afterStep = undefined,
  atEnd = undefined,
}) {
  const step = fc.record({
    action: fc.constantFrom(...actions),
    person: fc.nat(1),
    n: fc.nat(1000),
    lines,
  });
  const succeeded = new Set();

  async function live(coop, steps) {
    const world = await setUp(coop);
    for (const { action, ...details } of steps) {
      try {
        await actionsFor(world, details)[action]();
        succeeded.add(action);
      } catch (error) {
        if (!(error instanceof Refusal) || error.status >= 500) throw error;
      }
      await afterStep?.(world);
    }
    await atEnd?.(world);
  }

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: length, maxLength: length }), async (steps) => {
      const coop = await startCoop();
      await live(coop, steps).finally(() => coop.close());
    }),
    {
      seed: Number(process.env.SEED ?? 1),
      numRuns: Number(process.env.RUNS ?? runs),
      unbiased: true,
      endOnFailure: true,
    },
  );
  // Refusals alone would keep the books sound too.
  expect(succeeded).toEqual(new Set(actions));
}
