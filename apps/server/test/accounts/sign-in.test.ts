import { expect } from 'vitest';
import { checkedClient, PASSWORD, refusal, test } from '../kit/index.ts';

const signIn = (coop, email, password = PASSWORD) =>
  coop.anyone('signIn', { body: { email, password } });
const times = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

test('signing in gives a session that lasts until signing out', async ({ coop }) => {
  const member = await coop.addMember({ email: 'ana@example.org' });
  const { token, user, profile } = await signIn(coop, ' Ana@Example.org ');
  expect(user).toEqual({ id: member.id, email: 'ana@example.org', is_staff: false });
  expect(profile).toMatchObject({ id: member.id, role: 'member', push_token: null });

  const call = checkedClient(coop.url, token);
  expect(await call('getSession')).toEqual({ user, profile });
  await call('signOut');
  expect(await refusal(call('getSession'))).toMatchObject({ status: 401, error: 'unauthorized' });
  expect((await member.call('getSession')).user).toEqual(user);
});

test.for([
  { add: 'addMember', idleDays: 60, longestDays: 180 },
  { add: 'addStaff', idleDays: 5, longestDays: 14 },
])(
  'a session ends after $idleDays days without use, and after $longestDays however it is used',
  async ({ add, idleDays, longestDays }, { coop }) => {
    const { email } = await coop[add]();
    const open = async () => checkedClient(coop.url, (await signIn(coop, email)).token);
    const [daily, rare, unused] = [await open(), await open(), await open()];
    for (let day = 1; day < longestDays; day++) {
      coop.passMinutes(24 * 60);
      await daily('getSession');
      if (day % (idleDays - 1) === 0) await rare('getSession');
      if (day === idleDays) expect((await refusal(unused('getSession'))).status).toBe(401);
    }
    coop.passMinutes(24 * 60);
    expect((await refusal(daily('getSession'))).status).toBe(401);
  },
);

test('staff are accounts without a profile', async ({ coop }) => {
  expect(await signIn(coop, coop.staff.email)).toMatchObject({
    user: { is_staff: true },
    profile: null,
  });
});

test('wrong passwords are limited for an account, in the same way whether or not it exists', async ({
  coop,
}) => {
  const [member, other] = [await coop.addMember(), await coop.addMember()];
  const guesses = async (email) =>
    (await times(14, () => refusal(signIn(coop, email, 'a guess')))).sort(
      (a, b) => a.status - b.status,
    );

  const known = await guesses(member.email);
  expect(known.map((answer) => answer.status)).toEqual([
    ...Array(10).fill(401),
    ...Array(4).fill(429),
  ]);
  expect(known[0]).toEqual({
    status: 401,
    error: 'wrong_credentials',
    message: 'Wrong e-mail or password',
  });
  expect(await guesses('nobody@example.org')).toEqual(known);

  expect(await refusal(signIn(coop, member.email))).toMatchObject({ error: 'rate_limited' });
  expect((await signIn(coop, other.email)).user.id).toBe(other.id);
  coop.setClock('2026-09-28T10:16');
  expect((await signIn(coop, member.email)).user.id).toBe(member.id);
});

test('a pickup queue on one address signs in despite its typos, but a guesser there is stopped', async ({
  coop,
}) => {
  const queue = await times(30, () => coop.addMember());
  await times(30, (index) => refusal(signIn(coop, queue[index].email, 'a typo')));
  expect(
    await times(30, async (index) => (await signIn(coop, queue[index].email)).user.id),
  ).toEqual(queue.map((member) => member.id));

  await times(70, (index) => refusal(signIn(coop, `guess${index}@example.org`)));
  expect(await refusal(signIn(coop, 'one-more@example.org'))).toMatchObject({
    status: 429,
    error: 'rate_limited',
  });
});

test('another person’s record is not found, another role’s endpoint is forbidden, and a role stays', async ({
  coop,
}) => {
  const [member, other, chef] = [
    await coop.addMember(),
    await coop.addMember(),
    await coop.addChef(),
  ];
  const params = await coop.addBasket(member, '2026-10-01');

  expect(await refusal(other.call('getBasket', { params }))).toMatchObject({
    status: 404,
    error: 'not_found',
  });
  expect(await refusal(chef.call('getBasket', { params }))).toMatchObject({
    status: 403,
    error: 'forbidden',
  });
  expect(await refusal(member.call('updateProfile', { body: { role: 'trade' } }))).toMatchObject({
    error: 'invalid',
  });
  expect((await member.call('getProfile')).role).toBe('member');
});
