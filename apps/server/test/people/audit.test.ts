import { expect } from 'vitest';
import { refusal, test } from '../kit/index.ts';

const log = async (coop, query = {}) =>
  (await coop.staff.call('listAuditEntries', { query })).items;

test('an entry says who changed what, from what to what, in names', async ({ coop }) => {
  const leeks = await coop.addProduct('Leeks');
  const roots = await coop.staff.call('createCategory', { body: { name: 'Roots' } });
  const nuria = await coop.addStaff({ display_name: 'Núria' });
  await nuria.call('updateProduct', {
    params: { id: leeks.id },
    body: { price_cents: 180, category_id: roots.id },
  });

  expect(await log(coop, { actor_id: nuria.id })).toEqual([
    {
      id: expect.any(String),
      created_at: '2026-09-28T08:00:00.000Z',
      actor_name: 'Núria',
      action: 'updateProduct',
      subject: 'Leeks',
      before: { price_cents: 150, category_id: 'Vegetables' },
      details: { price_cents: 180, category_id: 'Roots' },
    },
  ]);
  expect((await log(coop, { about: leeks.id })).map((entry) => entry.action)).toEqual([
    'updateProduct',
    'createProduct',
  ]);
  expect(await log(coop, { until: '2026-09-27' })).toEqual([]);
});

test('a refusal, a replay and a member’s own write leave no entry', async ({ coop }) => {
  const [member, leeks] = [await coop.addMember(), await coop.addProduct('Leeks')];
  const move = (delta, idempotencyKey?) =>
    coop.staff.call(
      'changeStock',
      { params: { id: leeks.id }, body: { delta } },
      { idempotencyKey },
    );
  await move(5, 'once');
  const entries = await log(coop);

  await move(5, 'once');
  await refusal(move(-500));
  await member.call('updateProfile', { body: { display_name: 'Ana' } });
  expect(await log(coop)).toEqual(entries);
});

test('a write whose entry cannot be stored does not happen', async ({ coop }) => {
  const leeks = await coop.addProduct('Leeks');
  await coop.services.db.write((tx) => tx.schema.dropTable('audit_entry').execute());
  expect((await refusal(coop.changeProduct(leeks, { name: 'Kale' }))).status).toBe(500);
  expect((await coop.staff.call('getProduct', { params: { id: leeks.id } })).name).toBe('Leeks');
});

test('a person’s history takes in their baskets and notices, and never a password', async ({
  coop,
}) => {
  const person = { email: 'ana@example.org', display_name: 'Ana', role: 'member' };
  const ana = await coop.staff.call('createPerson', {
    body: { ...person, password: 'leeks-in-winter' },
  });
  const basket = await coop.addBasket(ana, '2026-10-01');
  await coop.staff.call('cancelBasketFor', { params: { id: basket.id } });
  await coop.staff.call('createNotice', {
    body: { audience: 'member', recipient_id: ana.id, title: 'Crates', body: 'Two' },
  });

  const entries = await log(coop, { about: ana.id });
  expect(entries.map(({ action, subject }) => [action, subject])).toEqual([
    ['createNotice', 'Crates'],
    ['cancelBasketFor', 'Ana, 2026-10-01'],
    ['createBasket', 'Ana, 2026-10-01'],
    ['createPerson', 'Ana'],
  ]);
  expect(entries.at(-1).details).toEqual(person);
});
