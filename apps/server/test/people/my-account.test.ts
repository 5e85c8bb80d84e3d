import { expect } from 'vitest';
import { bookFaults, tablesHolding } from '../kit/contents.ts';
import { PASSWORD, refusal } from '../kit/index.ts';
import { test } from '../mail/kit.ts';

const NEW = 'leeks-in-winter';
const ANA = { email: 'ana.quiros@example.org', display_name: 'Ana Quirós', phone: '600 123 456' };
const signIn = (coop, { email }, password) => coop.anyone('signIn', { body: { email, password } });
const deleteAccount = (person, current_password = PASSWORD) =>
  person.call('deleteMyAccount', { body: { current_password } });

test('changing the password ends the other sessions, keeps this one, and says so by e-mail', async ({
  coop,
  mailbox,
}) => {
  for (const person of [await coop.addMember(), coop.staff]) {
    const otherDevice = await coop.actAs(person.email);
    await person.call('changePassword', { body: { current_password: PASSWORD, password: NEW } });

    await person.call('getSession');
    expect((await refusal(otherDevice.call('getSession'))).error).toBe('unauthorized');
    expect((await refusal(signIn(coop, person, PASSWORD))).error).toBe('wrong_credentials');
    await signIn(coop, person, NEW);
    await coop.send();
    expect(mailbox.to(person).map((mail) => mail.subject)).toEqual([
      'Your password at Test Co-op was changed',
    ]);
  }
});

test('guesses at the current password are limited like those at sign-in', async ({ coop }) => {
  const member = await coop.addMember();
  const change = (current_password) =>
    member.call('changePassword', { body: { current_password, password: NEW } });
  for (let guess = 0; guess < 5; guess++) {
    expect(await refusal(change('wrong'))).toMatchObject({
      status: 400,
      fields: { current_password: expect.any(String) },
    });
    expect((await refusal(deleteAccount(member, 'wrong'))).status).toBe(400);
  }
  expect((await refusal(change(PASSWORD))).error).toBe('rate_limited');
});

test('my data holds my own details, baskets, orders and notices, and nobody else’s', async ({
  coop,
}) => {
  const [member, other, chef, eggs] = [
    await coop.addMember(ANA),
    await coop.addMember(),
    await coop.addChef(),
    await coop.addProduct('Eggs'),
  ];
  await coop.addBasket(member, '2026-09-03', { lines: [{ product_id: eggs.id, default_qty: 2 }] });
  await coop.addBasket(other, '2026-10-01');
  await chef.call('placeOrder', {
    body: { lines: [{ product_id: eggs.id, qty: 2, note: 'brown' }] },
  });
  await coop.staff.call('createNotice', {
    body: { audience: 'member', title: 'Crates', body: 'Bring them' },
  });

  const data = await member.call('getMyData');
  expect(data).toMatchObject({
    account: ANA,
    baskets: [{ delivery_date: '2026-09-03', lines: [{ name: 'Eggs', default_qty: 2 }] }],
    notices: [{ title: 'Crates' }],
  });
  expect(JSON.stringify(data)).not.toMatch(new RegExp(`argon|hash|${other.id}`));
  expect(await chef.call('getMyData')).toMatchObject({
    orders: [{ total_cents: 300, lines: [{ note: 'brown' }] }],
    notices: [],
  });
});

test('deleting a member leaves no personal detail in any table, and keeps what was delivered', async ({
  coop,
  mailbox,
}) => {
  const eggs = await coop.addProduct('Eggs');
  const { id } = await coop.staff.call(
    'createPerson',
    { body: { ...ANA, role: 'member', password: PASSWORD } },
    { idempotencyKey: 'a' },
  );
  await coop.staff.call(
    'updatePerson',
    { params: { id }, body: { email: 'quiros@example.org' } },
    { idempotencyKey: 'b' },
  );
  const member = await coop.actAs('quiros@example.org');
  const [first] = await coop.addOctober(member);
  await member.call('saveBasket', {
    params: { id: first.id },
    body: { lines: [{ product_id: eggs.id, added_qty: 3, repeat: true }] },
  });
  await member.call('updateProfile', { body: { language: 'es' } }, { idempotencyKey: 'c' });
  await member.call('updateMailChoices', { body: { mail_notices: true } });
  await member.call('createCalendarFeed');
  await coop.staff.call(
    'createNotice',
    { body: { audience: 'member', recipient_id: id, title: 'For Ms Quirós', body: 'Hello' } },
    { idempotencyKey: 'd' },
  );
  mailbox.refuse = () => 550;
  await coop.send();
  coop.setClock('2026-10-02T10:00');
  expect(await tablesHolding(coop, 'quiros')).toEqual(
    expect.arrayContaining(['account', 'audit_entry', 'mail', 'stored_write']),
  );

  await deleteAccount(member);
  for (const detail of ['quiros', 'Quirós', ANA.phone])
    expect(await tablesHolding(coop, detail)).toEqual([]);
  expect((await tablesHolding(coop, id)).sort()).toEqual([
    'account',
    'audit_entry',
    'basket',
    'profile',
    'stock_movement',
    'stored_write',
  ]);
  expect((await coop.staff.call('getBasketFor', { params: { id: first.id } })).total_cents).toBe(
    2450,
  );
  expect(await coop.stockOf(eggs)).toBe(37);
  expect(await bookFaults(coop.services.db.reader)).toEqual([]);
  expect((await refusal(member.call('getSession'))).error).toBe('unauthorized');
  expect((await refusal(coop.staff.call('reactivatePerson', { params: { id } }))).error).toBe(
    'not_found',
  );
  expect((await coop.staff.call('listPeople', { query: { role: 'member' } })).items).toEqual([]);
  expect((await coop.addMember({ email: member.email })).id).not.toBe(id);
});

test('deleting a trade client clears their notes, and keeps their totals', async ({ coop }) => {
  const [chef, leeks] = [await coop.addChef(), await coop.addProduct('Leeks')];
  const body = { lines: [{ product_id: leeks.id, qty: 2, note: 'ask for Quirós' }] };
  await chef.call('placeOrder', { body }, { idempotencyKey: 'a' });
  await coop.staff.call(
    'placeOrderFor',
    { params: { id: chef.id }, body },
    { idempotencyKey: 'b' },
  );
  await chef.call('saveOrder', { body });
  await chef.call('createStandingOrder', { body: { ...body, weekdays: [4] } });
  coop.setClock('2026-10-02T10:00');

  await deleteAccount(chef);
  expect(await tablesHolding(coop, 'Quirós')).toEqual([]);
  const { items } = await coop.staff.call('listOrdersFor', { params: { id: chef.id } });
  expect(items).toMatchObject([
    { total_cents: 300, voided_at: null },
    { total_cents: 300, voided_at: null },
  ]);
});

test('statements are in my data, and stay as issued after the account is deleted', async ({
  coop,
}) => {
  const [member, other] = [await coop.addMember(ANA), await coop.addMember()];
  await coop.addOctober(member);
  coop.setClock('2026-11-02T10:00');
  await coop.staff.call('closeMonth', { body: { month: '2026-10' } });
  const payment = { kind: 'payment', amount_cents: 3000, date: '2026-11-02', note: 'From Quirós' };
  await coop.staff.call('recordEntry', { body: { ...payment, person_id: member.id } });
  const { statements, balance } = await member.call('getMyData');
  expect([statements.length, statements[0].balance_cents, balance.balance_cents]).toEqual([
    1, 8000, 5000,
  ]);
  expect((await other.call('getMyData')).statements).toEqual([]);

  await deleteAccount(member);
  expect(await coop.staff.call('getPersonStatement', { params: { id: statements[0].id } })).toEqual(
    statements[0],
  );
  expect(
    (await coop.staff.call('getPersonBalance', { params: { id: member.id } })).balance_cents,
  ).toBe(5000);
  expect(await tablesHolding(coop, 'Quirós')).toEqual(['statement']);
  expect(await bookFaults(coop.services.db.reader)).toEqual([]);
});
