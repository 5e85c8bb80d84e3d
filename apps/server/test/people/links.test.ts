import { expect } from 'vitest';
import { tablesHolding } from '../kit/contents.ts';
import { checkedClient, refusal, startCoop, test } from '../kit/index.ts';
import { secretOf } from '../kit/mailbox.ts';

const NEW = 'leeks-in-winter';
const ana = { email: 'ana@example.org', display_name: 'Ana', role: 'member' };
const invite = (coop, body = ana) => coop.staff.call('createPerson', { body });
const linkFor = async (coop, { id }) =>
  (await coop.staff.call('createPasswordLinks', { body: { person_ids: [id] } })).items[0];
const use = (coop, { url }, password = NEW) =>
  coop.anyone('setPassword', { body: { secret: secretOf(url), password } });
const open = (coop, { url }) =>
  coop.anyone('openPasswordLink', { body: { secret: secretOf(url) } });
const statusOf = async (coop, { id }) =>
  (await coop.staff.call('getPerson', { params: { id } })).status;

test('a person added without a password is invited, and the link signs them in once', async ({
  coop,
}) => {
  const { invitation, ...person } = await invite(coop);
  expect(person.status).toBe('invited');
  expect(invitation).toMatchObject({ mailed: false, expires_at: '2026-10-12T08:00:00.000Z' });
  expect(await open(coop, invitation)).toEqual({
    email: ana.email,
    display_name: 'Ana',
    is_staff: false,
    has_password: false,
  });

  const { session } = await use(coop, invitation);
  expect(await checkedClient(coop.url, session.token)('getProfile')).toMatchObject({
    display_name: 'Ana',
  });
  expect(await statusOf(coop, person)).toBe('active');
  expect(await refusal(use(coop, invitation, 'another-password'))).toMatchObject({
    error: 'not_found',
  });
  await coop.anyone('signIn', { body: { email: ana.email, password: NEW } });
});

test('of ten uses of a link at once, one sets the password', async ({ coop }) => {
  const { invitation } = await invite(coop);
  const uses = await Promise.allSettled(
    Array.from({ length: 10 }, (_, n) => use(coop, invitation, `${NEW}-${n}`)),
  );
  expect(uses.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('an invitation lasts 14 days and a reset link one', async ({ coop }) => {
  const { invitation, ...person } = await invite(coop);
  const reset = await linkFor(coop, await coop.addMember());
  coop.passMinutes(24 * 60 - 1);
  expect((await open(coop, reset)).has_password).toBe(true);
  coop.passMinutes(1);
  expect((await refusal(use(coop, reset))).error).toBe('not_found');
  await open(coop, invitation);
  coop.passMinutes(13 * 24 * 60);
  expect((await refusal(use(coop, invitation))).error).toBe('not_found');
  expect(await statusOf(coop, person)).toBe('not_invited');
});

test('a reset leaves the old password alone until it is used, and then ends every session', async ({
  coop,
}) => {
  const member = await coop.addMember();
  const signIn = () =>
    coop.anyone('signIn', { body: { email: member.email, password: member.password } });
  const link = await linkFor(coop, member);
  await signIn();
  expect((await refusal(use(coop, link, 'short'))).error).toBe('invalid');
  await use(coop, link);
  expect((await refusal(member.call('getProfile'))).error).toBe('unauthorized');
  expect((await refusal(signIn())).error).toBe('wrong_credentials');
});

test('a newer link, a new e-mail address and deactivation each end a link', async ({ coop }) => {
  const { invitation, id } = await invite(coop);
  const newer = await linkFor(coop, { id });
  expect((await refusal(open(coop, invitation))).error).toBe('not_found');
  await coop.staff.call('updatePerson', { params: { id }, body: { email: 'ana.new@example.org' } });
  expect((await refusal(open(coop, newer))).error).toBe('not_found');
  const third = await linkFor(coop, { id });
  await coop.staff.call('deactivatePerson', { params: { id } });
  expect((await refusal(linkFor(coop, { id }))).error).toBe('invalid');
  await coop.staff.call('reactivatePerson', { params: { id } });
  expect((await refusal(open(coop, third))).error).toBe('not_found');
});

test('staff set their password by the same link, and then sign in to the dashboard', async ({
  coop,
}) => {
  const { invitation } = await invite(coop, { ...ana, role: 'staff' });
  expect(await use(coop, invitation)).toEqual({ session: null });
  expect(
    (await coop.anyone('signIn', { body: { email: ana.email, password: NEW } })).user.is_staff,
  ).toBe(true);
});

test('links are built from PUBLIC_URL, and no secret or password is stored', async ({
  onTestFinished,
}) => {
  const coop = await startCoop({ env: { PUBLIC_URL: 'https://baskets.example.org' } });
  onTestFinished(coop.close);
  const { invitation, id } = await coop.staff.call(
    'createPerson',
    { body: ana },
    { idempotencyKey: 'a' },
  );
  const other = await coop.staff.call(
    'createPerson',
    { body: { ...ana, email: 'b@example.org', password: NEW } },
    { idempotencyKey: 'b' },
  );
  const { items } = await coop.staff.call(
    'createPasswordLinks',
    { body: { person_ids: [id, other.id] } },
    { idempotencyKey: 'c' },
  );

  expect(items).toHaveLength(2);
  for (const { url } of [invitation, ...items]) {
    expect(url).toMatch(/^https:\/\/baskets\.example\.org\/app\/set-password#[\w-]{43}$/);
    expect(await tablesHolding(coop, secretOf(url))).toEqual([]);
  }
  expect(await tablesHolding(coop, NEW)).toEqual([]);
});

test('adding a person with a password is replayed to a retry', async ({ coop }) => {
  const add = () =>
    coop.staff.call('createPerson', { body: { ...ana, password: NEW } }, { idempotencyKey: 'k' });
  expect(await add()).toEqual(await add());
});
