import { expect } from 'vitest';
import { refusal, test } from '../kit/index.ts';

async function repeatingEggs(coop, { default_qty = 0, stock = 40 } = {}) {
  const eggs = await coop.addProduct('Eggs', { price_cents: 300, stock });
  const member = await coop.addMember();
  const baskets = await coop.addOctober(member, { lines: [{ product_id: eggs.id, default_qty }] });
  const save = (index, line) =>
    member.call('saveBasket', {
      params: { id: baskets[index].id },
      body: { lines: [{ product_id: eggs.id, ...line }] },
    });
  await save(0, { added_qty: 2, repeat: true });
  return {
    eggs,
    member,
    baskets,
    save,
    extras: async () =>
      Promise.all(
        baskets.map(
          async ({ id }) => (await member.call('getBasket', { params: { id } })).extras_cents,
        ),
      ),
    notices: async () => (await member.call('listNotices')).items.map(({ body }) => body),
  };
}

test('a repeating extra is added when each basket becomes editable, across the clock change', async ({
  coop,
}) => {
  const { eggs, extras, notices } = await repeatingEggs(coop, { default_qty: 1 });
  coop.setClock('2026-09-29T19:59');
  expect(await extras()).toEqual([600, 0, 0, 0, 0]);
  for (const tuesday of ['09-29', '10-06', '10-13', '10-20']) {
    coop.setClock(`2026-${tuesday}T20:00`);
    await coop.runJobs();
    await coop.runJobs();
  }
  expect(await extras()).toEqual([600, 600, 600, 600, 600]);
  expect(await coop.stockOf(eggs)).toBe(30);
  expect(await notices()).toEqual([]);
});

test('after the clocks go back, the next basket gets its extra at 19:00Z and not an hour early', async ({
  coop,
}) => {
  const { member } = await repeatingEggs(coop);
  const { id } = await coop.addBasket(member, '2026-11-05');
  const november = async () => (await member.call('getBasket', { params: { id } })).extras_cents;
  coop.setClock('2026-10-27T18:59:00Z');
  expect(await november()).toBe(0);
  coop.setClock('2026-10-27T19:00:00Z');
  expect(await november()).toBe(600);
});

test('an extra taken out of one basket stays out, even if that basket becomes editable again', async ({
  coop,
}) => {
  const { member, save, extras } = await repeatingEggs(coop);
  coop.setClock('2026-09-30T09:00');
  await save(1, { added_qty: 0 });
  await coop.addBasket(member, '2026-10-05');
  coop.setClock('2026-10-04T09:00');
  expect(await extras()).toEqual([600, 0, 0, 0, 0]);
  coop.setClock('2026-10-06T20:00');
  expect(await extras()).toEqual([600, 0, 600, 0, 0]);
});

test('after downtime, closed baskets are not charged and the member hears of the one still coming', async ({
  coop,
}) => {
  const { eggs, extras, notices } = await repeatingEggs(coop);
  coop.setClock('2026-10-14T09:00');
  await coop.runJobs();
  expect(await extras()).toEqual([600, 0, 0, 600, 0]);
  expect(await coop.stockOf(eggs)).toBe(36);
  expect(await notices()).toEqual([
    expect.stringMatching(/Thursday,? 15 October closed before they were added: Eggs 2 → 0/),
  ]);
});

test('members share what stock is left, and those who go short are told', async ({ coop }) => {
  const { eggs, extras, notices } = await repeatingEggs(coop, { stock: 7 });
  const other = await coop.addMember();
  const [first, second] = await coop.addOctober(other);
  await other.call('saveBasket', {
    params: { id: first.id },
    body: { lines: [{ product_id: eggs.id, added_qty: 2, repeat: true }] },
  });
  coop.setClock('2026-09-29T20:00');
  await coop.runJobs();
  expect(await extras()).toEqual([600, 600, 0, 0, 0]);
  expect(await notices()).toEqual([]);
  expect((await other.call('getBasket', { params: { id: second.id } })).extras_cents).toBe(300);
  expect((await other.call('listNotices')).items[0].body).toContain('Eggs 2 → 1');
  expect(await coop.stockOf(eggs)).toBe(0);
});

test('a repeating extra keeps a line within 10, and an archived one is not added', async ({
  coop,
}) => {
  const { eggs, member, extras, notices } = await repeatingEggs(coop);
  const { id } = await coop.addBasket(member, '2026-10-05', {
    lines: [{ product_id: eggs.id, default_qty: 9 }],
  });
  coop.setClock('2026-09-29T20:00');
  expect((await member.call('getBasket', { params: { id } })).lines).toMatchObject([
    { default_qty: 9, added_qty: 1 },
  ]);
  await coop.changeProduct(eggs, { active: false });
  coop.setClock('2026-10-03T20:00');
  expect(await extras()).toEqual([600, 0, 0, 0, 0]);
  expect(await notices()).toEqual([
    expect.stringContaining('Eggs 2 → 0'),
    expect.stringContaining('Eggs 2 → 1'),
  ]);
  expect((await member.call('listRepeats')).items).toMatchObject([{ qty: 2, on_sale: false }]);
});

test('a repeating extra takes the current price, with one notice when that changed', async ({
  coop,
}) => {
  const { eggs, extras, notices } = await repeatingEggs(coop);
  await coop.changeProduct(eggs, { price_cents: 350 });
  for (const tuesday of ['09-29', '10-06']) {
    coop.setClock(`2026-${tuesday}T20:00`);
    await coop.runJobs();
  }
  expect(await extras()).toEqual([600, 700, 700, 0, 0]);
  expect(await notices()).toEqual([expect.stringContaining('at €3.50 instead of €3.00')]);
});

test('stopping leaves this basket alone, and only an extra can repeat', async ({ coop }) => {
  const { eggs, member, save, extras } = await repeatingEggs(coop);
  expect(await refusal(save(0, { added_qty: 0, repeat: true }))).toMatchObject({
    error: 'invalid',
  });
  await member.call('stopRepeat', { params: { id: eggs.id } });
  coop.setClock('2026-09-29T20:00');
  expect(await extras()).toEqual([600, 0, 0, 0, 0]);
});
