import { bytes, check, pathOf } from '@food-basket/api';
import * as fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { bookFaults, contents } from '../kit/contents.ts';
import { BROKEN_BODIES, BROKEN_PARAMS, damaged, placesIn, withChange } from './kit/bad-values.ts';
import { exampleOf, sample } from './kit/examples.ts';
import { routesWhere, sharedCoop } from './kit/routes.ts';
import { send } from './kit/send.ts';

const seed = Number(process.env.SEED ?? 1);
const numRuns = Number(process.env.RUNS ?? 6);

const coop = sharedCoop();
// A wrong password is meant to leave a trace.
const stored = () => contents(coop.services.db.reader, ['sign_in_failure']);

// An odd closure may shut every pickup point, which would refuse the examples of later routes.
afterEach(async () => {
  for (const { id } of (await coop.staff.call('listClosures')).items)
    await coop.staff.call('deleteClosure', { params: { id } });
});

async function someOf(values) {
  const length = Math.min(numRuns, values.length);
  const subsets = fc.shuffledSubarray(values, { minLength: length, maxLength: length });
  return (await fc.sample(subsets, { seed, numRuns: 1, unbiased: true }))[0];
}

/** Requests that break the schema, and odd ones that pass it and so reach the operation. */
async function variationsOf({ endpoint, props, request }) {
  const broken = [];
  const odd = [];
  for (const part of ['query', 'body']) {
    const schema = endpoint[part];
    if (schema === bytes) {
      const files = await fc.sample(damaged(request.body), { seed, numRuns });
      odd.push(...files.map((body) => ({ ...request, body })));
    } else if (schema) {
      const whole = await sample(props, schema.describe(), '', true);
      for (const { path, values } of placesIn(schema.describe())) {
        for (const value of values) {
          const changed = withChange(request[part], whole, path, value);
          if (part === 'query' && typeof value === 'object') continue;
          (check(schema, changed).fields ? broken : odd).push({ ...request, [part]: changed });
        }
      }
    }
  }
  if (endpoint.body) broken.push(...BROKEN_BODIES.map((body) => ({ ...request, body })));
  for (const param of Object.keys(request.params)) {
    const path = pathOf(endpoint, { ...request, params: { ...request.params, [param]: 'HERE' } });
    broken.push(
      ...BROKEN_PARAMS.map((value) => ({ ...request, path: path.replace('HERE', value) })),
    );
  }
  return [...(await someOf(broken)), ...(await someOf(odd))];
}

const takeInput = routesWhere(({ query, body, path }) => query || body || path.includes(':'));

test.each(takeInput)(
  `%s answers bad input with no 5xx, and a refusal stores nothing (seed ${seed})`,
  async (name) => {
    const example = await exampleOf(coop, name);
    const variations = await variationsOf(example);
    let before = await stored();
    let refused = [];
    async function expectNothingStored() {
      if (refused.length > 0) expect(await stored(), refused.join('\n')).toEqual(before);
      refused = [];
    }

    for (const request of variations) {
      const shown = JSON.stringify(request).slice(0, 400);
      const mayWrite = example.endpoint.method !== 'GET';
      if (mayWrite) await expectNothingStored();
      const { status, text } = await send(coop, example.endpoint, request, example.owner.token);
      expect.soft(status, shown).toBeLessThan(500);
      if (status >= 400) {
        expect(JSON.parse(text), shown).toMatchObject({
          error: expect.any(String),
          message: expect.any(String),
        });
        refused.push(shown);
      } else if (mayWrite) before = await stored();
    }
    await expectNothingStored();
  },
);

test('and the books still add up', async () => {
  expect(await bookFaults(coop.services.db.reader)).toEqual([]);
});
