import { allEndpoints } from '@food-basket/api/staff';
import { expect } from 'vitest';
import { refusal, startCoop, test } from '../kit/index.ts';

test('the OpenAPI document describes every endpoint, with no token needed', async ({ coop }) => {
  const { paths } = await (await fetch(`${coop.url}/openapi.json`)).json();
  const operations = Object.values(paths).flatMap((methods) => Object.values(methods));

  expect(operations.map((operation) => operation.operationId)).toEqual(
    expect.arrayContaining(Object.keys(allEndpoints)),
  );
  expect(
    paths['/orders/save'].post.requestBody.content['application/json'].schema.required,
  ).toEqual(['lines']);
});

test('broken JSON and an unknown address are refused in the usual form', async ({ coop }) => {
  const broken = await fetch(`${coop.url}/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{',
  });
  expect([broken.status, await broken.json()]).toEqual([
    400,
    { error: 'invalid', message: expect.any(String) },
  ]);

  const unknown = await fetch(`${coop.url}/nothing`);
  expect([unknown.status, await unknown.json()]).toEqual([
    404,
    { error: 'not_found', message: expect.any(String) },
  ]);
});

test('one person’s requests are limited without holding up anyone else', async () => {
  const coop = await startCoop({ env: { RATE_LIMIT: '5' } });
  const [hasty, other] = [await coop.addMember(), await coop.addMember()];
  for (let count = 0; count < 5; count++) await hasty.call('getProfile');

  expect(await refusal(hasty.call('getProfile'))).toMatchObject({
    status: 429,
    error: 'rate_limited',
  });
  expect((await other.call('getProfile')).id).toBe(other.id);
  await coop.close();
});
