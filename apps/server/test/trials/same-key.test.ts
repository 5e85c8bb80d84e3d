import { expect, test } from 'vitest';
import { contents } from '../kit/contents.ts';
import { PASSWORD } from '../kit/index.ts';
import { exampleOf } from './kit/examples.ts';
import { routesWhere, sharedCoop } from './kit/routes.ts';
import { send } from './kit/send.ts';

const coop = sharedCoop();

/** Sends a fresh example with one key, and says how many rows each table gained. */
async function sendAtOnce(name, times) {
  const { endpoint, request, owner } = await exampleOf(coop, name);
  // Without one, the answer would hold an invitation's secret.
  if (name === 'createPerson') request.body.password = PASSWORD;
  const before = await contents(coop.services.db.reader);
  const answers = await Promise.all(
    Array.from({ length: times }, () =>
      send(coop, endpoint, request, owner.token, { 'idempotency-key': 'the-key' }),
    ),
  );
  const after = await contents(coop.services.db.reader);
  const gained = Object.keys(after).map((table) => [
    table,
    after[table].length - before[table].length,
  ]);
  return { answers, gained: Object.fromEntries(gained) };
}

// An answer that holds a secret is never stored, and signing out ends the token that would retry.
const writes = routesWhere(
  ({ method, path, access, secret, readOnly }) =>
    method !== 'GET' && access !== 'anyone' && !secret && !readOnly && path !== '/auth/sign-out',
);

test.each([...writes, 'createPerson'])(
  '%s, sent 20 times at once with one key, has one effect and one answer',
  async (name) => {
    const once = await sendAtOnce(name, 1);
    const twenty = await sendAtOnce(name, 20);
    expect(twenty.answers).toEqual(Array(20).fill({ status: 200, text: twenty.answers[0].text }));
    expect(twenty.gained).toEqual({ ...once.gained, stored_write: 1 });
  },
);
