import { expect } from 'vitest';
import { bookFaults } from '../kit/contents.ts';
import { refusal, test } from '../kit/index.ts';

const change = (coop, { id }, body) => coop.staff.call('updatePerson', { params: { id }, body });
const act = (coop, name, { id }) => coop.staff.call(name, { params: { id } });
const statuses = async (coop, member) =>
  (await act(coop, 'listBasketsFor', member)).items.map((basket) => basket.status);

test('people are listed by name, whatever their case and accents, and by role', async ({
  coop,
}) => {
  for (const display_name of ['zoe', 'Óscar', 'Pau']) await coop.addMember({ display_name });
  await coop.addChef();
  const { items } = await coop.staff.call('listPeople', { query: { role: 'member' } });
  expect(items.map((person) => person.display_name)).toEqual(['Óscar', 'Pau', 'zoe']);
  expect((await coop.staff.call('listPeople')).items).toHaveLength(5);
});

test('a new pickup point moves the open baskets, and a taken e-mail changes nothing', async ({
  coop,
}) => {
  const [member, other] = [await coop.addMember(), await coop.addMember()];
  await coop.addOctober(member);
  const yard = await coop.staff.call('createPickupPoint', { body: { name: 'Yard' } });
  coop.setClock('2026-10-07T10:00');

  expect(
    await refusal(
      change(coop, member, { email: other.email.toUpperCase(), pickup_point_id: yard.id }),
    ),
  ).toMatchObject({
    error: 'conflict',
    fields: { email: expect.any(String) },
  });
  expect(await change(coop, member, { pickup_point_id: yard.id, phone: '600 1' })).toMatchObject({
    email: member.email,
    pickup_point_name: 'Yard',
    phone: '600 1',
  });
  const { items } = await member.call('listBaskets');
  expect(items.map((basket) => basket.pickup_point_name)).toEqual([
    'Market Hall',
    'Yard',
    'Yard',
    'Yard',
  ]);
});

test('nobody changes their own role, and a role with history stays', async ({ coop }) => {
  expect((await refusal(change(coop, coop.staff, { role: 'member' }))).error).toBe('forbidden');
  const member = await coop.addMember();
  expect((await refusal(member.call('updateProfile', { body: { role: 'trade' } }))).error).toBe(
    'invalid',
  );
  await coop.addBasket(member, '2026-10-01');
  expect((await refusal(change(coop, member, { role: 'trade' }))).error).toBe('conflict');
});

test('a wrong role can be mended in every direction, which signs the person out', async ({
  coop,
}) => {
  const person = await coop.addMember({ display_name: 'Ana' });
  await coop.staff.call('createNotice', {
    body: { audience: 'member', recipient_id: person.id, title: 'Hi', body: 'Hi' },
  });
  for (const role of ['trade', 'staff', 'member']) {
    const before = await coop.actAs(person.email);
    expect(await change(coop, person, { role })).toMatchObject({ role, display_name: 'Ana' });
    expect((await refusal(before.call('getSession'))).error).toBe('unauthorized');
    const { user, profile } = await (await coop.actAs(person.email)).call('getSession');
    expect([user.is_staff, profile?.role ?? 'staff']).toEqual([role === 'staff', role]);
  }
});

test('the last staff account that can sign in cannot be removed', async ({ coop }) => {
  await coop.staff.call('createPerson', {
    body: { email: 'new@example.org', display_name: 'Invited', role: 'staff' },
  });
  for (const name of ['deactivatePerson', 'deletePerson'])
    expect((await refusal(act(coop, name, coop.staff))).error).toBe('conflict');

  const second = await coop.addStaff();
  await Promise.allSettled([
    act(coop, 'deactivatePerson', second),
    second.call('deactivatePerson', { params: { id: coop.staff.id } }),
  ]);
  const left = await Promise.allSettled([coop.staff.call('getSession'), second.call('getSession')]);
  expect(left.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('deactivating a member cancels what is before its cutoff, and reactivating resumes their plan', async ({
  coop,
}) => {
  const [member, eggs] = [await coop.addMember(), await coop.addProduct('Eggs')];
  const plan = await coop.staff.call('createPlan', {
    body: { name: 'Small', price_cents: 2000, weekday: 4 },
  });
  await coop.staff.call('setMemberships', {
    body: { member_ids: [member.id], plan_id: plan.id, end_date: '2026-10-15' },
  });
  await coop.addBasket(member, '2026-10-20');
  coop.setClock('2026-09-30T10:00');
  const { items } = await member.call('listBaskets');
  await member.call('saveBasket', {
    params: { id: items[1].id },
    body: { lines: [{ product_id: eggs.id, added_qty: 3 }] },
  });

  expect(await act(coop, 'previewLeaving', member)).toEqual({ baskets: 3, orders: 0, kept: 1 });
  expect((await act(coop, 'deactivatePerson', member)).status).toBe('deactivated');
  await coop.runJobs();
  expect(await statuses(coop, member)).toEqual(['delivered', 'cancelled']);
  expect(await coop.stockOf(eggs)).toBe(40);
  expect((await refusal(coop.addBasket(member, '2026-10-27'))).error).toBe('conflict');
  expect(
    (
      await refusal(
        coop.anyone('signIn', { body: { email: member.email, password: member.password } }),
      )
    ).error,
  ).toBe('wrong_credentials');

  await act(coop, 'reactivatePerson', member);
  expect(await statuses(coop, member)).toEqual([
    'delivered',
    'editable',
    'cancellable',
    'cancelled',
  ]);
  expect((await refusal(member.call('getProfile'))).error).toBe('unauthorized');
  expect(await bookFaults(coop.services.db.reader)).toEqual([]);
});

test('deactivating a trade client voids later orders and keeps today’s', async ({ coop }) => {
  const [chef, leeks] = [await coop.addChef(), await coop.addProduct('Leeks')];
  for (const pickup_date of ['2026-09-29', '2026-09-30'])
    await chef.call('placeOrder', {
      body: { lines: [{ product_id: leeks.id, qty: 5 }], pickup_date },
    });
  coop.setClock('2026-09-29T08:00');

  expect(await act(coop, 'previewLeaving', chef)).toEqual({ baskets: 0, orders: 1, kept: 1 });
  await act(coop, 'deactivatePerson', chef);
  const { items } = await act(coop, 'listOrdersFor', chef);
  expect(items.map((order) => [order.pickup_date, order.voided_at !== null])).toEqual([
    ['2026-09-30', true],
    ['2026-09-29', false],
  ]);
  expect(await coop.stockOf(leeks)).toBe(35);
});
