import { expect } from 'vitest';
import { balanceOf, closeMonth, fallShort, statementsOf, voidOrder } from '../kit/billing.ts';
import { bookFaults } from '../kit/contents.ts';
import { refusal, test } from '../kit/index.ts';
import { addExtras, basketOn, noticesOf } from '../kit/plans.ts';
import { DAY, packingDay, packingList } from './kit.ts';

const record = (coop, product, cuts, more = {}) =>
  coop.staff.call('setShortage', { body: { date: DAY, product_id: product.id, cuts, ...more } });

const orderOf = ({ chef, orderId }) => chef.call('getOrder', { params: { id: orderId } });

test('a shortage lowers the charges, tells those people, and puts nothing back on sale', async ({
  coop,
}) => {
  const day = await packingDay(coop);
  const { ana, ben, chef, leeks } = day;
  const cuts = [
    { id: ana.basketId, missing_qty: 4 },
    { id: ben.basketId, missing_qty: 0 },
    { id: day.orderId, missing_qty: 1 },
  ];
  expect(await record(coop, leeks, cuts)).toEqual({ people_told: 2 });
  expect(await record(coop, leeks, cuts)).toEqual({ people_told: 0 });

  expect(await basketOn(ana, DAY)).toMatchObject({
    extras_cents: 600,
    credit_cents: 150,
    total_cents: 2450,
    lines: [{}, {}, { name: 'Leeks', missing_added_qty: 3, missing_default_qty: 1 }],
  });
  expect(await orderOf(day)).toMatchObject({
    total_cents: 1950,
    lines: [{ qty: 4, supplied_qty: 3 }, {}],
  });
  expect(await coop.stockOf(leeks)).toBe(33);
  expect((await packingList(coop)).packed.Leeks).toBe(8);
  expect(await noticesOf(ana)).toMatchObject([
    {
      title: 'Short supply: Leeks',
      body: 'For Thursday 1 October you get 1 of 5. Your total is €24.50.',
    },
  ]);
  expect([(await noticesOf(chef)).length, (await noticesOf(ben)).length]).toEqual([1, 0]);

  await voidOrder(coop, day.orderId);
  await addExtras(ana, DAY, [[leeks, 0]]);
  expect(await coop.stockOf(leeks)).toBe(36);
  expect(await bookFaults(coop.services.db.reader)).toEqual([]);
});

test('missing default units are credited only up to the basket’s price', async ({ coop }) => {
  const { ben, leeks } = await packingDay(coop);
  await coop.changeProduct(leeks, { price_cents: 1500 });
  await fallShort(coop, DAY, leeks, ben.basketId, 2);
  expect(await basketOn(ben, DAY)).toMatchObject({ credit_cents: 2000, total_cents: 0 });
});

test('a substitute never costs more, and only sold units take its stock', async ({ coop }) => {
  const day = await packingDay(coop);
  const { ana, ben, leeks, onions, apples } = day;
  const cuts = [
    { id: ana.basketId, missing_qty: 5 },
    { id: ben.basketId, missing_qty: 2, without_substitute: true },
    { id: day.orderId, missing_qty: 4 },
  ];
  const totals = async () => [
    (await basketOn(ana, DAY)).total_cents,
    (await basketOn(ben, DAY)).total_cents,
    (await orderOf(day)).total_cents,
  ];

  await record(coop, leeks, cuts, { substitute_id: onions.id });
  expect(await totals()).toEqual([2000 + 3 * 100 + 600, 2000 - 2 * 150, 4 * 100 + 1500]);
  expect(await coop.stockOf(onions)).toBe(33);
  expect((await packingList(coop)).packed).toMatchObject({ Leeks: 2, Onions: 9 });
  expect((await noticesOf(ana))[0].body).toContain('Instead: 5 × Onions');

  await record(coop, leeks, cuts, { substitute_id: apples.id });
  expect(await totals()).toEqual([2000 + 3 * 150 + 600, 1700, 4 * 150 + 1500]);
  expect([await coop.stockOf(onions), await coop.stockOf(apples)]).toEqual([40, 33]);
  expect(await bookFaults(coop.services.db.reader)).toEqual([]);
});

test('taking a shortage back restores the charge and returns the substitute', async ({ coop }) => {
  const day = await packingDay(coop);
  const { leeks, onions, chef, orderId } = day;
  const before = await orderOf(day);
  await fallShort(coop, DAY, leeks, orderId, 3, { substitute_id: onions.id });
  coop.passMinutes(1);
  await fallShort(coop, DAY, leeks, orderId, 0);

  expect(await orderOf(day)).toEqual(before);
  expect([await coop.stockOf(leeks), await coop.stockOf(onions)]).toEqual([33, 40]);
  expect((await noticesOf(chef))[0].title).toBe('Enough after all: Leeks');
});

test('staff can take the rest of the product off sale in the same step', async ({ coop }) => {
  const { leeks, orderId } = await packingDay(coop);
  await fallShort(coop, DAY, leeks, orderId, 1, { stop_selling: true });
  expect(await coop.stockOf(leeks)).toBe(0);
});

test('a shortage is refused whole if the substitute runs out or a basket has changed', async ({
  coop,
}) => {
  const day = await packingDay(coop);
  const { ana, chef, leeks, onions } = day;
  const cuts = [
    { id: day.orderId, missing_qty: 4 },
    { id: ana.basketId, missing_qty: 5 },
  ];
  await coop.setStock(onions, 6);
  expect(await refusal(record(coop, leeks, cuts, { substitute_id: onions.id }))).toMatchObject({
    error: 'out_of_stock',
    fields: { substitute_id: 'Extras and orders need 7, and the stock is 6' },
  });
  expect((await refusal(record(coop, leeks, [cuts[0], cuts[0]]))).error).toBe('invalid');
  await addExtras(ana, DAY, [[leeks, 1]]);
  expect((await refusal(record(coop, leeks, cuts))).error).toBe('conflict');

  expect((await orderOf(day)).total_cents).toBe(2100);
  expect(await coop.stockOf(onions)).toBe(6);
  expect(await noticesOf(chef)).toEqual([]);
});

test('a shortage that is recorded after the month closed is on the next statement', async ({
  coop,
}) => {
  const { chef, leeks, orderId } = await packingDay(coop);
  coop.setClock('2026-11-01T09:00');
  await closeMonth(coop, '2026-10');
  await fallShort(coop, DAY, leeks, orderId, 2);
  expect((await balanceOf(chef)).balance_cents).toBe(1800);

  coop.setClock('2026-12-01T09:00');
  await closeMonth(coop, '2026-11');
  expect(await statementsOf(chef)).toMatchObject([
    { charges_cents: 2100 },
    { charges_cents: -300, entries: [{ is_correction: true }] },
  ]);
});

test('the packing list says when later changes ask for more than there was', async ({ coop }) => {
  const { ben, leeks, orderId } = await packingDay(coop);
  const overdrawn = async () =>
    (await packingList(coop)).harvest.find(({ id }) => id === leeks.id).overdrawn_qty;
  await fallShort(coop, DAY, leeks, orderId, 1);
  expect(await overdrawn()).toBe(0);
  await addExtras(ben, DAY, [[leeks, 2]]);
  expect(await overdrawn()).toBe(2);
  await fallShort(coop, DAY, leeks, orderId, 3);
  expect(await overdrawn()).toBe(0);

  await fallShort(coop, DAY, leeks, orderId, 0);
  await addExtras(ben, DAY, [[leeks, 5]]);
  expect(await overdrawn()).toBe(0);
});
