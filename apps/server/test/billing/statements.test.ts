import { expect } from 'vitest';
import { balanceOf, closeMonth, order, record, statementsOf, voidOrder } from '../kit/billing.ts';
import { bookFaults } from '../kit/contents.ts';
import { checkedClient, refusal, test } from '../kit/index.ts';
import { noticesOf } from '../kit/plans.ts';

/** A chef who ordered 4 leeks at 150 for 2 October. It is then 1 November. */
async function october(coop, chefFields = {}) {
  const [chef, leeks] = [
    await coop.addChef(chefFields),
    await coop.addProduct('Leeks', { tax_rate: 1000 }),
  ];
  const orderId = await order(chef, '2026-10-02', [[leeks, 4]]);
  coop.setClock('2026-11-01T00:00');
  return { chef, leeks, orderId };
}

test('a basket and an order are charged when their day ends on the co-op’s clock', async ({
  coop,
}) => {
  const [member, chef] = [await coop.addMember(), await coop.addChef()];
  await coop.addBasket(member, '2026-10-01');
  await order(chef, '2026-10-01', [[await coop.addProduct('Leeks'), 2]]);
  const balances = async () => [
    (await balanceOf(member)).balance_cents,
    (await balanceOf(chef)).balance_cents,
  ];
  coop.setClock('2026-10-01T23:59');
  expect(await balances()).toEqual([0, 0]);
  coop.setClock('2026-10-02T00:00');
  expect(await balances()).toEqual([2000, 300]);
  expect(await balanceOf(member)).toMatchObject({ due_cents: 0, statements: [] });
});

test('a month closes once it is over, and only once, even for two at the same moment', async ({
  coop,
}) => {
  const { chef } = await october(coop);
  await coop.addMember();
  expect((await refusal(closeMonth(coop, '2026-11'))).fields).toHaveProperty('month');
  const { next } = await coop.staff.call('previewMonth', {});
  expect(next).toEqual({ month: '2026-10', statements: 1, charges_cents: 600, payments_cents: 0 });

  const closed = await Promise.all([closeMonth(coop, '2026-10'), closeMonth(coop, '2026-10')]);
  expect(closed).toMatchObject([next, next]);
  await closeMonth(coop, '2026-09');
  expect(await statementsOf(chef)).toMatchObject([{ number: 1, balance_cents: 600 }]);
  expect(await noticesOf(chef)).toMatchObject([{ title: 'Your statement for October 2026' }]);
  expect(await coop.staff.call('previewMonth', {})).toEqual({ next: null });
});

test('a statement never changes, and a later correction is on the next one', async ({ coop }) => {
  const { chef, leeks, orderId } = await october(coop);
  const payment = await record(coop, chef, 'payment', 200, { date: '2026-10-20' });
  await closeMonth(coop, '2026-10');
  const [issued] = await statementsOf(chef);

  await voidOrder(coop, orderId);
  const undo = () => coop.staff.call('undoEntry', { params: payment, body: {} });
  await undo();
  await undo();
  await coop.changeProduct(leeks, { name: 'Baby leeks', tax_rate: 2100 });
  await coop.staff.call('updateSettings', { body: { name: 'Renamed', currency: 'GBP' } });
  await coop.staff.call('updateBillingSettings', { body: { payment_instructions: 'Cash only' } });
  await chef.call('updateProfile', { body: { display_name: 'New name' } });
  expect(await balanceOf(chef)).toMatchObject({
    balance_cents: 0,
    due_cents: 0,
    payment_instructions: 'Cash only',
  });

  coop.setClock('2026-12-01T09:00');
  await closeMonth(coop, '2026-11');
  const [first, second] = await statementsOf(chef);
  expect(first).toEqual(issued);
  expect(second).toMatchObject({
    number: 2,
    opening_cents: 400,
    balance_cents: 0,
    taxes: [{ tax_rate: 1000, gross_cents: -600, tax_cents: -55 }],
    entries: [
      { title: 'Correction · Order', date: '2026-10-02', lines: [{ name: 'Leeks (kg)', qty: -4 }] },
      { title: 'Correction · Payment', amount_cents: 200 },
    ],
  });
  expect(await bookFaults(coop.services.db.reader)).toEqual([]);
});

test('a mistake that is on no statement yet leaves no trace', async ({ coop }) => {
  const { chef, orderId } = await october(coop);
  const [charge] = (await balanceOf(chef)).entries;
  const undo = ({ id }) => coop.staff.call('undoEntry', { params: { id }, body: {} });
  expect(await refusal(undo(charge))).toMatchObject({ error: 'invalid' });
  await undo(await record(coop, chef, 'credit', 9999));
  await voidOrder(coop, orderId);
  expect(await balanceOf(chef)).toMatchObject({ balance_cents: 0, entries: [] });
});

test('payments are refused whole for a future date or an unknown person', async ({ coop }) => {
  const { chef } = await october(coop);
  const pay = (people, more = {}) =>
    coop.staff.call('recordPayments', {
      body: { payments: people.map(({ id }) => ({ person_id: id, amount_cents: 600 })), ...more },
    });
  expect((await refusal(pay([chef], { date: '2026-11-02' }))).fields).toHaveProperty('date');
  expect(await refusal(pay([chef, coop.staff]))).toMatchObject({ error: 'invalid' });
  expect((await balanceOf(chef)).balance_cents).toBe(600);
  await pay([chef]);
  expect((await balanceOf(chef)).balance_cents).toBe(0);
});

test('a statement prints in its reader’s language, keeps typed text as text, and is private', async ({
  coop,
}) => {
  const { chef } = await october(coop, { display_name: '<b>Bar</b> & Co' });
  await record(coop, chef, 'fee', 100, { date: '2026-10-05', note: '<script>x</script>' });
  await closeMonth(coop, '2026-10');
  const [{ id }] = await statementsOf(chef);
  const printed = async (language) =>
    (await checkedClient(coop.url, chef.token, language)('printStatement', { params: { id } }))
      .html;
  expect(await printed('es')).toContain('<td>A pagar</td><td>7,00\u00a0€</td>');
  expect(await printed('fr')).toContain('octobre 2026');
  expect(await printed('en')).toContain('&lt;b&gt;Bar&lt;/b&gt; &amp; Co');
  expect(await printed('en')).not.toContain('<script');

  await chef.call('updateProfile', { body: { language: 'de' } });
  const all = await coop.staff.call('printStatements', {
    query: { month: '2026-10', language: 'fr' },
  });
  expect(all.html).toContain('Abrechnung Nr. 1');

  const other = await coop.addChef();
  for (const name of ['getStatement', 'printStatement'])
    expect(await refusal(other.call(name, { params: { id } }))).toMatchObject({
      error: 'not_found',
    });
});

test('a month of many statements prints as one page, with each once and in order', async ({
  coop,
}) => {
  const numbers = Array.from({ length: 60 }, (_, index) => index + 1);
  for (const _ of numbers) await record(coop, await coop.addMember(), 'fee', 100, { note: 'Dues' });
  coop.setClock('2026-10-01T00:00');
  await closeMonth(coop, '2026-09');

  const { html } = await coop.staff.call('printStatements', { query: { month: '2026-09' } });
  expect(html.match(/(?<=Statement No\. )\d+/g).map(Number)).toEqual(numbers);
  expect(html.match(/<\/?html/g)).toEqual(['<html', '</html']);
});

test('the check of the books finds a statement that its entries do not add up to', async ({
  coop,
}) => {
  await october(coop);
  await closeMonth(coop, '2026-10');
  await coop.services.db.write((tx) =>
    tx.updateTable('statement').set({ balance_cents: 1 }).execute(),
  );
  expect(await bookFaults(coop.services.db.reader)).toEqual([
    'The balance on statement 1 is 1, but should be 600',
  ]);
});

test('a statement does not ask for what was paid between the month’s end and its issue', async ({
  coop,
}) => {
  const { chef } = await october(coop);
  await record(coop, chef, 'payment', 500);
  await closeMonth(coop, '2026-10');
  await record(coop, chef, 'payment', 100);
  const [{ id }] = await statementsOf(chef);
  const { html } = await chef.call('printStatement', { params: { id } });
  expect(html.replace(/<[^>]+>/g, '')).toContain('Paid after the month ended-€5.00To pay€1.00');

  coop.setClock('2026-12-01T00:00');
  await closeMonth(coop, '2026-11');
  expect(await statementsOf(chef)).toMatchObject([
    { payments_cents: 0, balance_cents: 600, paid_since_cents: 500 },
    { opening_cents: 600, payments_cents: 600, balance_cents: 0, paid_since_cents: 0 },
  ]);
});

test('two staff who saw the same balance cannot both record its payment', async ({ coop }) => {
  const { chef } = await october(coop);
  const seen = { seen_balance_cents: (await balanceOf(chef)).balance_cents };
  const body = { payments: [{ person_id: chef.id, amount_cents: 600, ...seen }] };
  await coop.staff.call('recordPayments', { body });
  expect((await refusal(coop.staff.call('recordPayments', { body }))).error).toBe('conflict');
  expect((await refusal(record(coop, chef, 'payment', 600, seen))).error).toBe('conflict');
  expect((await balanceOf(chef)).balance_cents).toBe(0);
});
