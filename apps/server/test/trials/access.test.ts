import { beforeAll, expect, test } from 'vitest';
import { contents } from '../kit/contents.ts';
import { exampleOf } from './kit/examples.ts';
import { routesWhere, sharedCoop } from './kit/routes.ts';
import { send } from './kit/send.ts';

const coop = sharedCoop();
const stored = () => contents(coop.services.db.reader);

// Written out again here, so that a mistake in the server's own table cannot agree with itself.
const ADMITTED = {
  anyone: ['anonymous', 'member', 'trade', 'staff'],
  'signed-in': ['member', 'trade', 'staff'],
  profile: ['member', 'trade'],
  member: ['member'],
  trade: ['trade'],
  staff: ['staff'],
};

const strangers = [];
beforeAll(async () => {
  const deactivated = [await coop.addMember(), await coop.addChef(), await coop.addStaff()];
  await coop.services.db.write((tx) =>
    tx
      .updateTable('account')
      .set({ active: false })
      .where(
        'id',
        'in',
        deactivated.map(({ id }) => id),
      )
      .execute(),
  );
  strangers.push(
    { role: 'anonymous' },
    { role: 'anonymous', token: 'made-up' },
    ...deactivated.map(({ token }) => ({ role: 'anonymous', token })),
    { role: 'member', ...(await coop.addMember()) },
    { role: 'trade', ...(await coop.addChef()) },
    { role: 'staff', ...(await coop.addStaff()) },
  );
});

test('only these routes are open to anyone, and all under /staff are for staff', () => {
  expect(routesWhere(({ access }) => access === 'anyone').sort()).toEqual([
    'forgotPassword',
    'getCoop',
    'getPhoto',
    'openPasswordLink',
    'readCalendarFeed',
    'setPassword',
    'setUp',
    'signIn',
  ]);
  expect(routesWhere(({ path }) => path.startsWith('/staff/'))).toEqual(
    routesWhere(({ access }) => access === 'staff'),
  );
});

test.each(routesWhere())(
  '%s answers its owner, and gives nobody else anything of theirs',
  async (name) => {
    const { endpoint, props, request, owner, status } = await exampleOf(coop, name);
    const admitted = ADMITTED[endpoint.access];
    const isPersonal = !['anyone', 'staff'].includes(endpoint.access);
    // So that a list has something to leak.
    if (isPersonal && endpoint.method === 'GET') {
      for (const record of ['away', 'repeat', 'notice', 'order', 'standingOrder'])
        await props[record]();
    }
    const before = await stored();

    for (const { role, token } of strangers.filter(({ role }) => !admitted.includes(role))) {
      const answer = await send(coop, endpoint, request, token);
      expect(answer.status, role).toBe(role === 'anonymous' ? 401 : 403);
    }
    expect(await stored()).toEqual(before);

    if (isPersonal) {
      const isTheirs = (text) => props.owned.some((id) => text.includes(id));
      const theirRows = (tables) => Object.values(tables).flat().filter(isTheirs);
      const others = { member: coop.addMember, trade: coop.addChef, staff: coop.addStaff };
      for (const role of admitted) {
        const answer = await send(coop, endpoint, request, (await others[role]()).token);
        expect(isTheirs(answer.text), `another ${role} got ${answer.text}`).toBe(false);
        if (isTheirs(JSON.stringify(request))) expect(answer.status, `another ${role}`).toBe(404);
      }
      expect(theirRows(await stored())).toEqual(theirRows(before));
    }

    const answer = await send(coop, endpoint, request, owner.token);
    expect(answer.status, `the example in kit/examples.ts got ${answer.text.slice(0, 300)}`).toBe(
      status,
    );
  },
);
