import { TOTP } from 'otpauth';
import { expect } from 'vitest';
import { contents } from '../kit/contents.ts';
import { checkedClient, PASSWORD, refusal, test } from '../kit/index.ts';
import { command } from '../kit/process.ts';

const withPassword = { body: { current_password: PASSWORD } };
const signIn = (coop, code?, password = PASSWORD) =>
  coop.anyone('signIn', { body: { email: coop.staff.email, password, code } });

/** Returns the staff member's authenticator app. */
async function turnOn(coop) {
  const { key } = await coop.staff.call('startTwoStep', withPassword);
  const code = (seconds = 0) =>
    new TOTP({ secret: key }).generate({ timestamp: +coop.now() + seconds * 1000 });
  await coop.staff.call('confirmTwoStep', { body: { code: code() } });
  coop.passMinutes(5);
  return Object.assign(code, { key });
}

test('with two steps a sign-in needs the password and a fresh code, which works once', async ({
  coop,
}) => {
  const earlier = checkedClient(coop.url, (await signIn(coop)).token);
  const code = await turnOn(coop);
  expect(await refusal(earlier('getSession'))).toMatchObject({ status: 401 });

  for (const wrong of [undefined, code(-60), code(60), 'ééé123']) {
    expect(await refusal(signIn(coop, wrong))).toMatchObject({
      status: 401,
      fields: { code: expect.any(String) },
    });
  }
  // A wrong password does not learn that a code is needed.
  expect((await refusal(signIn(coop, code(), 'a wrong guess'))).fields).toBeUndefined();

  const twice = await Promise.allSettled([signIn(coop, code()), signIn(coop, code())]);
  expect(twice.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);

  const { two_step, ...otherTables } = await contents(coop.services.db.reader);
  expect(two_step).toHaveLength(1);
  expect(JSON.stringify(otherTables)).not.toContain(code.key);
});

test('guessing codes is limited like guessing passwords', async ({ coop }) => {
  const code = await turnOn(coop);
  for (let guess = 0; guess < 10; guess++) await refusal(signIn(coop, code(3600)));
  expect(await refusal(signIn(coop, code()))).toMatchObject({ status: 429 });
});

test('a key counts only once a code confirms it, and turning it on or off needs the password', async ({
  coop,
}) => {
  const wrongPassword = { body: { current_password: 'a wrong guess' } };
  expect(await refusal(coop.staff.call('startTwoStep', wrongPassword))).toMatchObject({
    status: 400,
  });
  await coop.staff.call('startTwoStep', withPassword);
  await refusal(coop.staff.call('confirmTwoStep', { body: { code: '12345' } }));
  expect(await signIn(coop)).toHaveProperty('token');

  await turnOn(coop);
  await refusal(coop.staff.call('stopTwoStep', wrongPassword));
  await refusal(signIn(coop));
  await coop.staff.call('stopTwoStep', withPassword);
  expect(await signIn(coop)).toHaveProperty('token');
});

test('a password link does not get round the code, and the operator’s command does', async ({
  coop,
}) => {
  await turnOn(coop);
  const colleague = await coop.addStaff();
  const { items } = await colleague.call('createPasswordLinks', {
    body: { person_ids: [coop.staff.id] },
  });
  const secret = items[0].url.split('#')[1];
  expect(await coop.anyone('setPassword', { body: { secret, password: PASSWORD } })).toEqual({
    session: null,
  });
  await refusal(signIn(coop));

  const args = ['staff', 'recover', coop.staff.email, '--password-stdin'];
  expect(await command(args, coop.env, 'turnips at dawn\n')).toMatchObject({ code: 0 });
  expect(await signIn(coop, undefined, 'turnips at dawn')).toHaveProperty('token');
});

test.for(['addStaff', 'addMember'])(
  'people see their own sessions, and end the others with their password (%s)',
  async (add, { coop }) => {
    const person = await coop[add]();
    coop.passMinutes(90);
    const body = { email: person.email, password: PASSWORD };
    const second = checkedClient(coop.url, (await coop.anyone('signIn', { body })).token);
    await refusal(second('endOtherSessions', { body: { current_password: 'a wrong guess' } }));
    expect((await second('listSessions')).items).toMatchObject([
      { created_at_local: '2026-09-28T11:30', is_this_one: true },
      { created_at_local: '2026-09-28T10:00', is_this_one: false },
    ]);
    await second('endOtherSessions', withPassword);
    expect((await second('listSessions')).items).toMatchObject([{ is_this_one: true }]);
    expect(await refusal(person.call('getSession'))).toMatchObject({ status: 401 });
    expect(await coop.staff.call('getSession')).toHaveProperty('user');
  },
);

test('staff can sign a member out everywhere, who can then sign in again', async ({ coop }) => {
  const [member, other] = [await coop.addMember(), await coop.addMember()];
  await coop.staff.call('signOutPerson', { params: { id: member.id } });
  expect(await refusal(member.call('getSession'))).toMatchObject({ status: 401 });
  expect(await other.call('getSession')).toHaveProperty('user');
  expect(
    await coop.anyone('signIn', { body: { email: member.email, password: PASSWORD } }),
  ).toHaveProperty('token');
});

test.for(['Password123', 'Food-Basket2027!'])(
  '%s is refused as too common',
  async (password, { coop }) => {
    const body = { current_password: PASSWORD, password };
    expect(await refusal(coop.staff.call('changePassword', { body }))).toMatchObject({
      fields: { password: expect.stringContaining('too common') },
    });
  },
);
