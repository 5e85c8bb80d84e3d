import { expect } from 'vitest';
import { refusal, test } from '../kit/index.ts';

test('an edit is refused when someone else changed that field first', async ({ coop }) => {
  const apples = await coop.addProduct('Apples', { price_cents: 150 });
  await coop.changeProduct(apples, { price_cents: 180, seen: { price_cents: 150 } });

  const late = { price_cents: 200, unit: 'bag', seen: { price_cents: 150, unit: 'kg' } };
  const refused = await refusal(coop.changeProduct(apples, late));
  expect(refused).toMatchObject({ status: 409, error: 'conflict' });
  expect(Object.keys(refused.fields)).toEqual(['price_cents']);
  expect(await coop.changeProduct(apples, {})).toMatchObject({ price_cents: 180, unit: 'kg' });
});

test('edits of different fields, or to the same value, both stand', async ({ coop }) => {
  const apples = await coop.addProduct('Apples');
  await coop.changeProduct(apples, { allergens: ['nuts'], seen: { allergens: [] } });
  await coop.changeProduct(apples, { allergens: ['nuts'], seen: { allergens: [] } });
  const product = await coop.changeProduct(apples, { code: 'A1', seen: { code: null } });
  expect(product).toMatchObject({ allergens: ['nuts'], code: 'A1' });
});

test('stock history says who, why and what was left, across pages', async ({ coop }) => {
  const params = { id: (await coop.addProduct('Leeks', { stock: 10 })).id };
  const chef = await coop.addChef({ display_name: 'Bistro' });
  await chef.call('placeOrder', { body: { lines: [{ product_id: params.id, qty: 3 }] } });
  for (let day = 0; day < 50; day++) {
    await coop.staff.call('changeStock', { params, body: { delta: 2, reason: 'Harvest' } });
  }

  const first = await coop.staff.call('listStockMovements', { params });
  expect(first.items[0]).toMatchObject({
    delta: 2,
    stock_after: 107,
    reason: 'Harvest',
    actor_name: 'staff 1',
  });
  const second = await coop.staff.call('listStockMovements', {
    params,
    query: { cursor: first.next_cursor },
  });
  expect(second).toMatchObject({
    next_cursor: null,
    items: [
      { kind: 'order', delta: -3, stock_after: 7, actor_name: 'Bistro' },
      { kind: 'opening', delta: 10, stock_after: 10 },
    ],
  });
});

const addCategory = (coop, name) => coop.staff.call('createCategory', { body: { name } });

test('buyers see the categories in the order that staff gave, with unnamed ones last', async ({
  coop,
}) => {
  await addCategory(coop, 'Bread');
  const fruit = await addCategory(coop, 'Fruit');
  const dairy = await addCategory(coop, 'Dairy');
  await coop.staff.call('updateCategory', { params: { id: dairy.id }, body: { name: 'Milk' } });
  await coop.staff.call('orderCategories', { body: { ids: [dairy.id, fruit.id] } });

  const { items } = await (await coop.addChef()).call('listCategories');
  expect(items.map(({ name }) => name)).toEqual(['Milk', 'Fruit', 'Bread']);
});

test('a category with products is removed only by moving them', async ({ coop }) => {
  const apples = await coop.addProduct('Apples');
  const fruit = await addCategory(coop, 'Fruit');
  const remove = (body) =>
    coop.staff.call('removeCategory', { params: { id: apples.category_id }, body });

  for (const move_to of [undefined, apples.category_id, 'unknown']) {
    expect((await refusal(remove({ move_to }))).fields).toHaveProperty('move_to');
  }
  await remove({ move_to: fruit.id });
  expect((await coop.staff.call('listStaffCategories')).items).toEqual([fruit]);
  expect((await coop.staff.call('listStaffProducts')).items).toMatchObject([
    { category_id: fruit.id },
  ]);
});
