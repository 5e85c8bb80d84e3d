import { expect } from 'vitest';
import { refusal, test } from '../kit/index.ts';

const extra = (product, added_qty) => ({ product_id: product.id, added_qty });
const save = (member, { id }, lines, expected_prices?) =>
  member.call('saveBasket', { params: { id }, body: { lines, expected_prices } });
const read = (member, { id }) => member.call('getBasket', { params: { id } });

async function basketWithApples(coop, stock = 40) {
  const [member, apples] = [await coop.addMember(), await coop.addProduct('Apples', { stock })];
  const baskets = await coop.addOctober(member, {
    lines: [{ product_id: apples.id, default_qty: 2 }],
  });
  return { member, apples, basket: baskets[0], baskets };
}

test('extras are charged on top of the basket’s price, and of a free one', async ({ coop }) => {
  const { member, apples, baskets } = await basketWithApples(coop);
  expect(await save(member, baskets[0], [extra(apples, 3)])).toMatchObject({
    price_cents: 2000,
    extras_cents: 450,
    total_cents: 2450,
  });

  coop.setClock('2026-10-24T12:00');
  expect(await save(member, baskets[4], [extra(apples, 3)])).toMatchObject({
    price_cents: 0,
    extras_cents: 450,
    total_cents: 450,
  });
});

test('a line’s price is fixed until its extras go back to 0', async ({ coop }) => {
  const { member, apples, basket } = await basketWithApples(coop);
  await save(member, basket, [extra(apples, 1)]);
  await coop.changeProduct(apples, { price_cents: 200 });

  expect((await save(member, basket, [extra(apples, 2)], { [apples.id]: 150 })).extras_cents).toBe(
    300,
  );
  await save(member, basket, [extra(apples, 0)]);
  expect(
    await refusal(save(member, basket, [extra(apples, 2)], { [apples.id]: 150 })),
  ).toMatchObject({ error: 'price_changed', prices: { [apples.id]: 200 } });
  expect((await save(member, basket, [extra(apples, 2)])).extras_cents).toBe(400);
});

test('default units neither check nor move stock', async ({ coop }) => {
  const apples = await coop.addProduct('Apples', { stock: 40 });
  const lines = [{ product_id: apples.id, default_qty: 2 }];
  const members = await Promise.all(Array.from({ length: 60 }, () => coop.addMember()));
  const baskets = await Promise.all(members.map((member) => coop.addOctober(member, { lines })));

  expect(baskets.flat()).toHaveLength(300);
  expect(await coop.stockOf(apples)).toBe(40);
});

test('the added quantity is absolute, and only the difference moves stock', async ({ coop }) => {
  const { member, apples, basket } = await basketWithApples(coop, 5);
  const left = [];
  for (const qty of [3, 3, 5, 1]) {
    await save(member, basket, [extra(apples, qty)]);
    left.push(await coop.stockOf(apples));
  }
  expect(left).toEqual([2, 2, 0, 4]);
});

test('lines left out stay, and an archived product can be lowered but not raised', async ({
  coop,
}) => {
  const { member, apples, basket } = await basketWithApples(coop);
  const eggs = await coop.addProduct('Eggs');
  await save(member, basket, [extra(apples, 1), extra(eggs, 3)]);
  await coop.changeProduct(eggs, { active: false });

  expect(await refusal(save(member, basket, [extra(eggs, 4)]))).toMatchObject({
    error: 'out_of_stock',
    product_ids: [eggs.id],
  });
  expect((await save(member, basket, [extra(eggs, 1)])).lines).toMatchObject([
    { name: 'Apples', default_qty: 2, added_qty: 1 },
    { name: 'Eggs', default_qty: 0, added_qty: 1 },
  ]);
  expect((await save(member, basket, [extra(eggs, 0)])).lines).toMatchObject([{ name: 'Apples' }]);
});

test('a refused save names the products and stores nothing', async ({ coop }) => {
  const { member, apples, basket } = await basketWithApples(coop);
  const eggs = await coop.addProduct('Eggs', { stock: 0 });
  const before = await read(member, basket);

  expect(await refusal(save(member, basket, [extra(apples, 2), extra(eggs, 3)]))).toMatchObject({
    error: 'out_of_stock',
    product_ids: [eggs.id],
  });
  expect(await read(member, basket)).toEqual(before);
  expect(await coop.stockOf(apples)).toBe(40);
});

test('a line holds at most 10 units, and its default units cannot be set', async ({ coop }) => {
  const { member, apples, basket } = await basketWithApples(coop);
  const wrong = [
    [extra(apples, 9)],
    [extra(apples, -1)],
    [extra(apples, 1.5)],
    [extra(apples, 1), extra(apples, 2)],
    [{ ...extra(apples, 1), default_qty: 0 }],
  ];
  for (const lines of wrong)
    expect(await refusal(save(member, basket, lines))).toMatchObject({
      status: 400,
      error: 'invalid',
    });

  expect((await save(member, basket, [extra(apples, 8)])).lines).toMatchObject([
    { default_qty: 2, added_qty: 8 },
  ]);
});

test('only the editable basket takes extras', async ({ coop }) => {
  const { member, apples, baskets } = await basketWithApples(coop);
  expect(await refusal(save(member, baskets[1], [extra(apples, 1)]))).toMatchObject({
    status: 409,
    error: 'not_editable',
  });
});

test('cancelling returns the extras to stock', async ({ coop }) => {
  const [member, apples] = [await coop.addMember(), await coop.addProduct('Apples')];
  const later = await coop.addBasket(member, '2026-10-08');
  await save(member, later, [extra(apples, 3)]);
  await coop.addBasket(member, '2026-10-01');

  expect(await member.call('cancelBasket', { params: later })).toMatchObject({
    status: 'cancelled',
    extras_cents: 0,
    lines: [],
  });
  expect(await coop.stockOf(apples)).toBe(40);
});
