import { expect } from 'vitest';
import { fallShort, order, voidOrder } from '../kit/billing.ts';
import { test } from '../kit/index.ts';
import { DAY, packingDay, packingList } from './kit.ts';

test('harvest totals count defaults, extras and trade, and a sheet lists what differs', async ({
  coop,
}) => {
  await packingDay(coop);
  const list = await packingList(coop);
  expect(list.harvest).toMatchObject([
    { name: 'Apples', default_qty: 3, added_qty: 0, trade_qty: 0, packed_qty: 3 },
    { name: 'Eggs', default_qty: 0, added_qty: 2, trade_qty: 5, packed_qty: 7 },
    { name: 'Leeks', default_qty: 6, added_qty: 3, trade_qty: 4, packed_qty: 13 },
  ]);
  expect(list.standard).toEqual({ Small: { Apples: 1, Leeks: 2 } });
  expect(list.changes).toEqual({ Ana: { Eggs: 2, Leeks: 3 }, Ben: {}, Cleo: {} });
  expect(list.orders).toMatchObject([{ client_name: 'Bistro', total_cents: 2100 }]);
  expect(list.pickup_points).toMatchObject([{ name: 'Market Hall' }]);
});

test('the list says until when members can still change it', async ({ coop }) => {
  await packingDay(coop);
  coop.setClock('2026-09-29T19:59');
  expect((await packingList(coop)).open_until_local).toBe('2026-09-29T20:00');
  coop.setClock('2026-09-29T20:00');
  expect((await packingList(coop)).open_until_local).toBeNull();
});

test('cancelled baskets and voided, saved or other days’ orders are not packed, and a one-off basket is', async ({
  coop,
}) => {
  const { ben, chef, orderId, leeks, onions } = await packingDay(coop);
  await coop.staff.call('cancelBasketFor', { params: { id: ben.basketId }, body: {} });
  await voidOrder(coop, orderId);
  await order(chef, '2026-10-02', [[leeks, 1]]);
  await chef.call('saveOrder', { body: { lines: [{ product_id: leeks.id, qty: 9 }] } });
  await coop.addBasket(await coop.addMember({ display_name: 'Dev' }), DAY, {
    lines: [{ product_id: onions.id, default_qty: 4 }],
  });

  const list = await packingList(coop);
  expect(list.packed).toEqual({ Apples: 2, Eggs: 2, Leeks: 7, Onions: 4 });
  expect(list.changes).toEqual({ Ana: { Eggs: 2, Leeks: 3 }, Cleo: {}, Dev: { Onions: 4 } });
  expect(list.orders).toEqual([]);
});

test('a shortage that reaches most baskets becomes their standard', async ({ coop }) => {
  const { ben, cleo, apples, onions } = await packingDay(coop);
  await fallShort(coop, DAY, apples, ben.basketId, 1, { substitute_id: onions.id });
  expect(await packingList(coop)).toMatchObject({
    packed: { Apples: 2, Onions: 1 },
    changes: { Ben: { Apples: -1, Onions: 1 } },
  });

  await fallShort(coop, DAY, apples, cleo.basketId, 1, { substitute_id: onions.id });
  const list = await packingList(coop);
  expect(list.standard).toEqual({ Small: { Leeks: 2, Onions: 1 } });
  expect(list.changes).toEqual({
    Ana: { Apples: 1, Eggs: 2, Leeks: 3, Onions: -1 },
    Ben: {},
    Cleo: {},
  });
});

test('home has the next delivery, new orders, scarce stock and sales by week', async ({ coop }) => {
  const { ben, chef, leeks, apples, onions } = await packingDay(coop);
  const packed = await order(chef, '2026-09-29', [[leeks, 1]]);
  await coop.staff.call('setOrderProgress', { body: { order_ids: [packed], progress: 'packed' } });
  await fallShort(coop, DAY, leeks, ben.basketId, 2);
  await coop.setStock(apples, 5);
  await coop.setStock(onions, 0);

  const home = await coop.staff.call('getHome', {});
  const sales = { baskets_cents: 3 * 2000 - 2 * 150, extras_cents: 3 * 150 + 2 * 300 };
  expect(home).toMatchObject({
    next_delivery: { date: DAY, baskets: 3, orders: 1, orders_cents: 2100, unplanned: 0, ...sales },
    new_orders: { count: 1, items: [{ client_name: 'Bistro', pickup_date: DAY }] },
    scarce: { sold_out: 1, low: 1, items: [{ name: 'Onions' }, { name: 'Apples' }] },
  });
  expect(home.sales.at(-1)).toEqual({ week: '2026-09-28', ...sales, orders_cents: 2250 });

  coop.setClock('2026-10-05T08:00');
  const later = await coop.staff.call('getHome', {});
  expect(later.next_delivery).toMatchObject({ date: '2026-10-08', unplanned: 3 });
  expect(later.sales.slice(-3).map((week) => week.baskets_cents)).toEqual([0, 5700, 6000]);
});
