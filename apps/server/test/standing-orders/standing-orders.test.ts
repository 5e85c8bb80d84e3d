import { describe, expect } from 'vitest';
import { readConfig } from '../../src/config.ts';
import { placeStandingOrders } from '../../src/features/standing-orders/place-due.ts';
import { startServer } from '../../src/server.ts';
import { refusal, test } from '../kit/index.ts';

const THURSDAY = 4;

/** Pickup is on Thursdays and orders close on Tuesday at 20:00, so it is placed on Tuesday at 08:00. */
async function setUp(coop, fields = {}) {
  await coop.staff.call('updatePickupPoint', {
    params: { id: coop.pickupPoint.id },
    body: { weekdays: [THURSDAY], lead_days: 2, cutoff_time: '20:00' },
  });
  const chef = await coop.addChef();
  const leeks = await coop.addProduct('Leeks', { stock: 100 });
  const tomatoes = await coop.addProduct('Tomatoes', { stock: 100, price_cents: 300 });
  const lines = [
    { product_id: leeks.id, qty: 8, note: 'thin ones' },
    { product_id: tomatoes.id, qty: 4 },
  ];
  const standing = await chef.call('createStandingOrder', {
    body: { weekdays: [THURSDAY], lines, ...fields },
  });
  return {
    chef,
    leeks,
    tomatoes,
    standing,
    lines,
    change: (body) => chef.call('updateStandingOrder', { params: { id: standing.id }, body }),
    async runAt(moment) {
      coop.setClock(moment);
      await placeStandingOrders(coop.services);
      const { items } = await chef.call('listOrders');
      return items
        .filter(({ status }) => status === 'placed')
        .map((order) => order.pickup_date)
        .sort();
    },
    notices: async () => (await chef.call('listNotices')).items,
  };
}

describe('a standing order', () => {
  test('is placed twelve hours before the cutoff, once, with its notes', async ({ coop }) => {
    const { chef, leeks, standing, runAt, notices } = await setUp(coop);
    expect(standing.next).toEqual({
      pickup_date: '2026-10-01',
      placed_at_local: '2026-09-29T08:00',
    });

    expect(await runAt('2026-09-29T07:59')).toEqual([]);
    expect(await runAt('2026-09-29T08:00')).toEqual(['2026-10-01']);
    expect(await runAt('2026-09-29T19:00')).toEqual(['2026-10-01']);

    const [{ id }] = (await chef.call('listOrders')).items;
    expect((await chef.call('getOrder', { params: { id } })).lines[0]).toMatchObject({
      qty: 8,
      note: 'thin ones',
    });
    expect(await coop.stockOf(leeks)).toBe(92);
    expect(await notices()).toMatchObject([
      {
        title: 'Your standing order was placed',
        body: 'For pickup on Thursday 1 October, €24.00 in all.',
      },
    ]);
    expect((await chef.call('listStandingOrders')).items[0].next.pickup_date).toBe('2026-10-08');
  });

  test('keeps to the wall clock across the end of daylight saving', async ({ coop }) => {
    const { runAt } = await setUp(coop, { after: '2026-10-15' });
    expect(await runAt('2026-10-20T05:59:00Z')).toEqual([]);
    expect(await runAt('2026-10-20T06:00:00Z')).toEqual(['2026-10-22']);
    expect(await runAt('2026-10-27T06:59:00Z')).toEqual(['2026-10-22']);
    expect(await runAt('2026-10-27T07:00:00Z')).toEqual(['2026-10-22', '2026-10-29']);
  });

  test('after downtime is placed where orders are still open, and says what it missed', async ({
    coop,
  }) => {
    const { runAt, notices } = await setUp(coop);
    expect(await runAt('2026-10-06T19:59')).toEqual(['2026-10-08']);
    expect(await runAt('2026-10-06T20:30')).toEqual(['2026-10-08']);
    expect((await notices()).map(({ body }) => body).sort()).toEqual([
      expect.stringContaining('For pickup on Thursday 8 October'),
      expect.stringContaining('Orders for Thursday 1 October closed before it could be placed'),
    ]);
  });

  test('is placed once when two servers run the job together', async ({ coop }) => {
    const { leeks, runAt, notices } = await setUp(coop);
    const second = await startServer(readConfig(coop.env), { clock: coop.now, jobs: false });
    coop.setClock('2026-09-29T08:00');
    await Promise.all(
      [coop.services, second.services, coop.services, second.services].map(placeStandingOrders),
    );
    await second.close();

    expect(await runAt('2026-09-29T08:01')).toEqual(['2026-10-01']);
    expect(await coop.stockOf(leeks)).toBe(92);
    expect(await notices()).toHaveLength(1);
  });

  test('names what was removed, reduced or repriced, and a new price only once', async ({
    coop,
  }) => {
    const { leeks, tomatoes, runAt, notices } = await setUp(coop);
    await coop.setStock(tomatoes, 0);
    await coop.setStock(leeks, 3);
    await coop.changeProduct(leeks, { price_cents: 180 });
    await runAt('2026-09-29T08:00');
    expect((await notices())[0].body.split('\n')).toEqual([
      'For pickup on Thursday 1 October, €5.40 in all.',
      'Removed: Tomatoes',
      'Reduced: Leeks 8 → 3',
      'New price: Leeks €1.50 → €1.80',
    ]);

    await coop.setStock(tomatoes, 10);
    await coop.setStock(leeks, 10);
    await runAt('2026-10-06T08:00');
    expect((await notices())[0].title).toBe('Your standing order was placed');
  });

  test('with nothing in stock places nothing, says so once, and goes on the week after', async ({
    coop,
  }) => {
    const { leeks, tomatoes, runAt, notices } = await setUp(coop);
    await coop.setStock(leeks, 0);
    await coop.changeProduct(tomatoes, { active: false });
    expect(await runAt('2026-09-29T08:00')).toEqual([]);
    await coop.setStock(leeks, 10);
    expect(await runAt('2026-09-29T09:00')).toEqual([]);
    expect(await notices()).toMatchObject([
      { body: 'Everything was sold out for Thursday 1 October: Leeks and Tomatoes.' },
    ]);
    expect(await runAt('2026-10-06T08:00')).toEqual(['2026-10-08']);
  });

  test('leaves the saved order alone', async ({ coop }) => {
    const { chef, leeks, runAt } = await setUp(coop);
    const { order_id } = await chef.call('saveOrder', {
      body: { lines: [{ product_id: leeks.id, qty: 1 }] },
    });
    expect(await runAt('2026-09-29T08:00')).toEqual(['2026-10-01']);
    expect((await chef.call('listOrders')).saved_order_id).toBe(order_id);
  });

  test('skips a closure, and the client is told when it is added and removed', async ({ coop }) => {
    const { chef, runAt, notices } = await setUp(coop);
    const days = { from_date: '2026-09-30', to_date: '2026-10-02' };
    expect(await coop.staff.call('previewClosure', { query: days })).toMatchObject({
      people: 1,
      hits: [{ kind: 'standing', date: '2026-10-01' }],
    });
    await coop.staff.call('createClosure', { body: days });
    const { id } = await coop.staff.call('createClosure', {
      body: { ...days, to_date: '2026-10-08' },
    });
    await coop.staff.call('deleteClosure', { params: { id } });

    expect((await chef.call('listStandingOrders')).items[0].next.pickup_date).toBe('2026-10-08');
    expect(await runAt('2026-09-29T08:00')).toEqual([]);
    expect((await notices()).map(({ body }) => body.split(',')[0])).toEqual([
      'The pickup point is open on Thursday 8 October after all',
      'The pickup point is closed on Thursday 8 October',
      'The pickup point is closed on Thursday 1 October',
    ]);
    expect(await runAt('2026-10-06T08:00')).toEqual(['2026-10-08']);
  });

  test('warns a client who has no pickup point', async ({ coop }) => {
    const { chef, runAt, notices } = await setUp(coop);
    await chef.call('updateProfile', { body: { pickup_point_id: null } });
    expect(await runAt('2026-09-30T12:00')).toEqual([]);
    expect((await notices())[0].body).toContain(
      'no pickup point that is open on Thursday 1 October',
    );
  });

  test('places nothing while paused, and makes up for nothing when resumed', async ({ coop }) => {
    const { change, runAt, notices } = await setUp(coop);
    expect((await change({ paused: true })).next).toBeNull();
    expect(await runAt('2026-10-06T09:00')).toEqual([]);
    expect((await change({ paused: false })).next.pickup_date).toBe('2026-10-15');
    expect(await runAt('2026-10-06T09:01')).toEqual([]);
    expect(await notices()).toEqual([]);
    expect(await runAt('2026-10-13T08:00')).toEqual(['2026-10-15']);
  });

  test('is placed as it was when an edit comes after its time, and stops when ended', async ({
    coop,
  }) => {
    const { chef, leeks, standing, change, runAt } = await setUp(coop);
    coop.setClock('2026-09-29T08:00');
    await change({ lines: [{ product_id: leeks.id, qty: 1 }] });
    expect(await runAt('2026-10-06T08:00')).toEqual(['2026-10-01', '2026-10-08']);
    expect(await coop.stockOf(leeks)).toBe(91);

    await chef.call('endStandingOrder', { params: { id: standing.id } });
    expect(await runAt('2026-10-13T08:00')).toHaveLength(2);
    expect((await chef.call('listStandingOrders')).items).toEqual([]);
  });

  test('refuses a day with no pickup, a product not sold to chefs, and another client', async ({
    coop,
  }) => {
    const { chef, lines, standing, change } = await setUp(coop);
    const membersOnly = await coop.addProduct('Eggs', { for_trade: false });
    const other = await coop.addChef();
    const params = { id: standing.id };

    expect(
      await refusal(chef.call('createStandingOrder', { body: { weekdays: [1], lines } })),
    ).toMatchObject({ error: 'invalid' });
    expect(
      await refusal(change({ lines: [{ product_id: membersOnly.id, qty: 1 }] })),
    ).toMatchObject({ error: 'out_of_stock' });
    expect(
      await refusal(other.call('updateStandingOrder', { params, body: { paused: true } })),
    ).toMatchObject({ error: 'not_found' });
    expect(await refusal(other.call('endStandingOrder', { params }))).toMatchObject({
      error: 'not_found',
    });
    expect((await chef.call('listStandingOrders')).items).toEqual([standing]);
  });
});

test('staff see a standing order on its client’s page, and on the packing list until it is placed', async ({
  coop,
}) => {
  const { chef, standing, runAt } = await setUp(coop);
  const list = (date) => coop.staff.call('getPackingList', { query: { date } });
  const { items } = await coop.staff.call('listStandingOrdersFor', { params: { id: chef.id } });
  expect(items).toEqual([standing]);
  expect((await list('2026-10-02')).standing_to_come).toBeNull();
  expect((await list('2026-10-01')).standing_to_come).toMatchObject({
    orders: 1,
    placed_at_local: '2026-09-29T08:00',
    lines: [
      { name: 'Leeks', qty: 8 },
      { name: 'Tomatoes', qty: 4 },
    ],
  });
  await runAt('2026-09-29T08:00');
  expect(await list('2026-10-01')).toMatchObject({ standing_to_come: null, orders: [{}] });
});
