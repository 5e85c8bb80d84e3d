import { expect } from 'vitest';
import { refusal, test } from '../kit/index.ts';

const line = (product, qty, note?) => ({ product_id: product.id, qty, note });
const read = (chef, id) => chef.call('getOrder', { params: { id } });
const save = async (chef, ...lines) => (await chef.call('saveOrder', { body: { lines } })).order_id;
const place = (chef, body) => chef.call('placeOrder', { body });
const quantities = (order) => order.lines.map(({ name, qty }) => [name, qty]);

test('a placed order has its lines, notes, total and pickup point, and takes its stock', async ({
  coop,
}) => {
  const [chef, lettuces, leeks] = [
    await coop.addChef(),
    await coop.addProduct('Lettuces', { price_cents: 120 }),
    await coop.addProduct('Leeks'),
  ];
  const { order_id, removed } = await place(chef, {
    lines: [line(lettuces, 3, ' small heads '), line(leeks, 0)],
  });

  expect(removed).toEqual([]);
  expect(await read(chef, order_id)).toMatchObject({
    status: 'placed',
    total_cents: 360,
    line_count: 1,
    pickup_point_id: coop.pickupPoint.id,
    pickup_date: '2026-09-29',
    lines: [{ name: 'Lettuces', unit: 'kg', qty: 3, unit_price_cents: 120, note: 'small heads' }],
  });
  expect(await coop.stockOf(lettuces)).toBe(37);
});

test('placing lines is all or nothing, and leaves the saved order alone', async ({ coop }) => {
  const [chef, leeks, kale] = [
    await coop.addChef(),
    await coop.addProduct('Leeks', { stock: 3 }),
    await coop.addProduct('Kale'),
  ];
  const saved = await save(chef, line(kale, 1));

  expect(await refusal(place(chef, { lines: [line(kale, 2), line(leeks, 8)] }))).toMatchObject({
    status: 409,
    error: 'out_of_stock',
    product_ids: [leeks.id],
  });
  expect([await coop.stockOf(leeks), await coop.stockOf(kale)]).toEqual([3, 40]);
  await place(chef, { lines: [line(leeks, 3)] });
  expect((await chef.call('listOrders')).saved_order_id).toBe(saved);
});

test('placing a saved order clamps it to the stock, under the same id', async ({ coop }) => {
  const [chef, leeks] = [await coop.addChef(), await coop.addProduct('Leeks')];
  const order_id = await save(chef, line(leeks, 8));
  await coop.setStock(leeks, 3);

  expect(await place(chef, { order_id })).toMatchObject({
    order_id,
    removed: [],
    reduced: [{ product_id: leeks.id, qty: 3 }],
  });
  expect(await read(chef, order_id)).toMatchObject({
    status: 'placed',
    total_cents: 450,
    lines: [{ qty: 3 }],
  });
  expect(await refusal(place(chef, { order_id }))).toMatchObject({ error: 'not_saved' });
});

test('with nothing left to order, the saved order stays as it was', async ({ coop }) => {
  const [chef, leeks, kale] = [
    await coop.addChef(),
    await coop.addProduct('Leeks'),
    await coop.addProduct('Kale'),
  ];
  const order_id = await save(chef, line(leeks, 2), line(kale, 1));
  const before = await read(chef, order_id);
  await coop.setStock(leeks, 0);
  await coop.changeProduct(kale, { active: false });

  expect(await refusal(place(chef, { order_id }))).toMatchObject({
    error: 'out_of_stock',
    product_ids: [leeks.id, kale.id],
  });
  expect(await read(chef, order_id)).toEqual(before);
});

test('saving checks stock, reserves nothing, and keeps the previous saved order when refused', async ({
  coop,
}) => {
  const [chef, leeks] = [await coop.addChef(), await coop.addProduct('Leeks', { stock: 5 })];
  const saved = await save(chef, line(leeks, 5));
  expect(await coop.stockOf(leeks)).toBe(5);

  expect(await refusal(save(chef, line(leeks, 6)))).toMatchObject({
    error: 'out_of_stock',
    product_ids: [leeks.id],
  });
  expect(quantities(await read(chef, saved))).toEqual([['Leeks', 5]]);
});

test('an edited saved order is placed in one step, without what sold out', async ({ coop }) => {
  const [chef, tomatoes, lettuces] = [
    await coop.addChef(),
    await coop.addProduct('Tomatoes'),
    await coop.addProduct('Lettuces'),
  ];
  const order_id = await save(chef, line(tomatoes, 4), line(lettuces, 2));
  await coop.setStock(tomatoes, 0);

  expect(
    (await place(chef, { order_id, edited_lines: [line(tomatoes, 4), line(lettuces, 3)] })).removed,
  ).toEqual([tomatoes.id]);
  expect(quantities(await read(chef, order_id))).toEqual([['Lettuces', 3]]);
  expect((await chef.call('listOrders')).saved_order_id).toBeNull();
});

test('each save has a new id, so a second phone cannot place what it has not seen', async ({
  coop,
}) => {
  const [chef, leeks] = [await coop.addChef(), await coop.addProduct('Leeks')];
  const first = await save(chef, line(leeks, 1));
  const second = await save(chef, line(leeks, 9));

  expect(await refusal(place(chef, { order_id: first }))).toMatchObject({
    status: 404,
    error: 'not_found',
  });
  expect((await chef.call('listOrders')).items.map((order) => order.id)).toEqual([second]);
});

test('nobody is charged a price that they did not see', async ({ coop }) => {
  const [chef, lettuces] = [
    await coop.addChef(),
    await coop.addProduct('Lettuces', { price_cents: 120 }),
  ];
  await coop.changeProduct(lettuces, { price_cents: 150 });
  const at = (price) =>
    place(chef, { lines: [line(lettuces, 3)], expected_prices: { [lettuces.id]: price } });

  expect(await refusal(at(120))).toMatchObject({
    error: 'price_changed',
    prices: { [lettuces.id]: 150 },
  });
  expect(await coop.stockOf(lettuces)).toBe(40);
  expect((await read(chef, (await at(150)).order_id)).total_cents).toBe(450);
});

test('placed lines keep their name, unit and price for good', async ({ coop }) => {
  const [chef, leeks] = [await coop.addChef(), await coop.addProduct('Leeks')];
  const { order_id } = await place(chef, { lines: [line(leeks, 2)] });
  await coop.changeProduct(leeks, {
    name: 'Baby leeks',
    unit: 'bunch',
    price_cents: 999,
    active: false,
  });

  expect(await read(chef, order_id)).toMatchObject({
    total_cents: 300,
    lines: [{ name: 'Leeks', unit: 'kg', unit_price_cents: 150 }],
  });
});

test('duplicating replaces the saved order with the same quantities and notes, whatever the stock', async ({
  coop,
}) => {
  const [chef, leeks, kale] = [
    await coop.addChef(),
    await coop.addProduct('Leeks', { stock: 2 }),
    await coop.addProduct('Kale'),
  ];
  const original = (await place(chef, { lines: [line(leeks, 2, 'thin')] })).order_id;
  const saved = await save(chef, line(kale, 1));
  expect(await refusal(chef.call('duplicateOrder', { params: { id: saved } }))).toMatchObject({
    error: 'not_placed',
  });

  const { order_id } = await chef.call('duplicateOrder', { params: { id: original } });
  expect(await read(chef, order_id)).toMatchObject({
    status: 'saved',
    duplicated_from: original,
    lines: [{ name: 'Leeks', qty: 2, note: 'thin' }],
  });
  expect((await chef.call('listOrders')).items.map((order) => order.id)).toEqual([
    order_id,
    original,
  ]);
});

test('an order gets the earliest open pickup date, or a later one that is asked for', async ({
  coop,
}) => {
  const [chef, leeks] = [await coop.addChef(), await coop.addProduct('Leeks')];
  await coop.staff.call('updatePickupPoint', {
    params: coop.pickupPoint,
    body: { weekdays: [4], lead_days: 2, cutoff_time: '20:00' },
  });
  const order = (fields?) => place(chef, { lines: [line(leeks, 1)], ...fields });

  coop.setClock('2026-10-06T19:59');
  expect((await order()).pickup_date).toBe('2026-10-08');
  coop.setClock('2026-10-06T23:30');
  expect((await order()).pickup_date).toBe('2026-10-15');
  expect((await order({ pickup_date: '2026-10-22' })).pickup_date).toBe('2026-10-22');
  expect(await refusal(order({ pickup_date: '2026-10-08' }))).toMatchObject({
    error: 'date_closed',
  });
});

test('placing needs an active pickup point', async ({ coop }) => {
  const [chef, leeks] = [
    await coop.addChef({ pickup_point_id: null }),
    await coop.addProduct('Leeks'),
  ];
  const closed = await coop.staff.call('createPickupPoint', {
    body: { name: 'Old Yard', active: false },
  });

  for (const pickup_point_id of [undefined, closed.id]) {
    expect(await refusal(place(chef, { lines: [line(leeks, 1)], pickup_point_id }))).toMatchObject({
      error: 'no_pickup_point',
      message: 'Choose a pickup point in Profile',
    });
  }
});

test('orders sort by when they were placed, or saved while they are not, across pages', async ({
  coop,
}) => {
  const [chef, leeks] = [await coop.addChef(), await coop.addProduct('Leeks', { stock: 100 })];
  const order_id = await save(chef, line(leeks, 1));
  coop.setClock('2026-09-28T11:00');
  const others = [];
  for (let count = 0; count < 51; count++)
    others.unshift((await place(chef, { lines: [line(leeks, 1)] })).order_id);
  expect((await chef.call('listOrders')).saved_order_id).toBe(order_id);
  coop.setClock('2026-09-28T12:00');
  await place(chef, { order_id });

  const first = await chef.call('listOrders');
  const second = await chef.call('listOrders', { query: { cursor: first.next_cursor } });
  expect([...first.items, ...second.items].map((order) => order.id)).toEqual([order_id, ...others]);
  expect(second.next_cursor).toBeNull();
});

test('voiding twice returns the stock once, and the order stays placed', async ({ coop }) => {
  const [chef, leeks] = [await coop.addChef(), await coop.addProduct('Leeks')];
  const params = { id: (await place(chef, { lines: [line(leeks, 4)] })).order_id };
  await coop.staff.call('voidOrder', { params });

  expect(await coop.staff.call('voidOrder', { params })).toMatchObject({
    status: 'placed',
    voided_at: coop.now().toISOString(),
  });
  expect(await coop.stockOf(leeks)).toBe(40);
  expect((await chef.call('listNotices')).items).toMatchObject([
    { title: 'Order cancelled', body: expect.stringContaining('29 September') },
  ]);
});

test('the server validates quantities, lines and notes again', async ({ coop }) => {
  const [chef, leeks] = [await coop.addChef(), await coop.addProduct('Leeks')];
  const wrong = [
    [line(leeks, -1)],
    [line(leeks, 1.5)],
    [line(leeks, 11)],
    [line(leeks, '3')],
    [line(leeks, 0)],
    [],
    [line(leeks, 1), line(leeks, 2)],
    [line(leeks, 1, 'a\0b')],
    [line(leeks, 1, '🥬'.repeat(201))],
  ];
  for (const lines of wrong) {
    expect(await refusal(place(chef, { lines }))).toMatchObject({ status: 400, error: 'invalid' });
    expect(await refusal(save(chef, ...lines))).toMatchObject({ status: 400, error: 'invalid' });
  }
  expect((await chef.call('listOrders')).items).toEqual([]);

  const noteAfterSaving = async (note) =>
    (await read(chef, await save(chef, line(leeks, 1, note)))).lines[0].note;
  expect(await noteAfterSaving(` ${'🥬'.repeat(200)} `)).toBe('🥬'.repeat(200));
  expect(await noteAfterSaving('   ')).toBeNull();
});

test('a product that is unknown, archived or not sold to trade is out of stock', async ({
  coop,
}) => {
  const chef = await coop.addChef();
  const products = [
    { id: 'nothing' },
    await coop.addProduct('Old', { active: false }),
    await coop.addProduct('Jam', { for_trade: false }),
  ];

  expect(
    await refusal(place(chef, { lines: products.map((product) => line(product, 1)) })),
  ).toMatchObject({ error: 'out_of_stock', product_ids: products.map((product) => product.id) });
  expect((await chef.call('listProducts')).items).toEqual([]);
});
