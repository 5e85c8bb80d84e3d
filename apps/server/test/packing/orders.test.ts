import { expect } from 'vitest';
import { order, voidOrder } from '../kit/billing.ts';
import { refusal, test } from '../kit/index.ts';
import { noticesOf } from '../kit/plans.ts';
import { packingDay } from './kit.ts';

const mark = (coop, order_ids, progress) =>
  coop.staff.call('setOrderProgress', { body: { order_ids, progress } });

test('the client sees an order’s progress, and is told once that it is ready', async ({ coop }) => {
  const chef = await coop.addChef();
  const id = await order(chef, '2026-10-01', [[await coop.addProduct('Leeks'), 2]]);
  const seen = [];
  for (const progress of ['packed', 'ready', 'ready', 'collected', 'ready']) {
    const { clients_told } = await mark(coop, [id], progress);
    seen.push([(await chef.call('getOrder', { params: { id } })).progress, clients_told]);
  }
  expect(seen).toEqual([
    ['packed', 0],
    ['ready', 1],
    ['ready', 0],
    ['collected', 0],
    ['ready', 0],
  ]);
  expect(await noticesOf(chef)).toMatchObject([
    { body: 'Your order for Thursday 1 October is ready to collect at Market Hall.' },
  ]);
});

test('orders are marked all or none: not a voided one, and not a saved one', async ({ coop }) => {
  const [chef, leeks] = [await coop.addChef(), await coop.addProduct('Leeks')];
  const good = await order(chef, '2026-10-01', [[leeks, 2]]);
  const voided = await order(chef, '2026-10-01', [[leeks, 1]]);
  await voidOrder(coop, voided);
  const saved = await chef.call('duplicateOrder', { params: { id: good }, body: {} });

  expect((await refusal(mark(coop, [good, voided], 'ready'))).error).toBe('conflict');
  expect((await refusal(mark(coop, [good, saved.order_id], 'ready'))).error).toBe('not_found');
  expect((await coop.staff.call('getPlacedOrder', { params: { id: good } })).progress).toBe('new');
});

test('coming orders are listed soonest first, and past ones latest first', async ({ coop }) => {
  const [chef, leeks] = [await coop.addChef(), await coop.addProduct('Leeks')];
  for (const day of ['10-03', '09-29', '10-01', '09-30'])
    await order(chef, `2026-${day}`, [[leeks, 1]]);
  await chef.call('saveOrder', { body: { lines: [{ product_id: leeks.id, qty: 1 }] } });
  coop.setClock('2026-10-01T23:00');

  const days = async (query) =>
    (await coop.staff.call('listPlacedOrders', { query })).items.map((each) => each.pickup_date);
  expect(await days({})).toEqual(['2026-10-01', '2026-10-03']);
  expect(await days({ past: true })).toEqual(['2026-09-30', '2026-09-29']);
});

test('voiding an order that was collected puts nothing back on sale', async ({ coop }) => {
  const { leeks, orderId } = await packingDay(coop);
  await coop.staff.call('setOrderProgress', {
    body: { order_ids: [orderId], progress: 'collected' },
  });
  const voided = await coop.staff.call('voidOrder', { params: { id: orderId }, body: {} });
  expect(voided.voided_at).not.toBeNull();
  expect(await coop.stockOf(leeks)).toBe(33);
});
