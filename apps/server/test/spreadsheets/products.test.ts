import { toCsv } from '@food-basket/sheets';
import { expect } from 'vitest';
import { order } from '../kit/billing.ts';
import { bookFaults, contents } from '../kit/contents.ts';
import { refusal, test } from '../kit/index.ts';
import { apply, exported, PRICE_LIST, plan, preview, priceListOf, sample, store } from './kit.ts';

const sell = async (coop, product, qty) => order(await coop.addChef(), undefined, [[product, qty]]);

test('a preview stores nothing, an import stores what it showed, and a second changes nothing', async ({
  coop,
}) => {
  const stored = () => contents(coop.services.db.reader, ['audit_entry']);
  const [file, before] = [sample('workbook.xlsx'), await stored()];
  const { rows, notes, seen } = await preview(coop, file);
  expect(rows[0]).toEqual({
    row: 4,
    outcome: 'added',
    label: 'Chard',
    details: [
      'unit: bunch',
      'category: Greens',
      'price: 1.80',
      'stock: 25',
      'code: 0000000041',
      'tax_rate: 4%',
    ],
  });
  expect(notes).toContain('New categories: Greens, Peppers, Cheese, Meat.');
  expect(await stored()).toEqual(before);

  expect(await apply(coop, file, { seen })).toMatchObject({ added: 4 });
  expect(await priceListOf(coop)).toEqual(PRICE_LIST);
  expect(await bookFaults(coop.services.db.reader)).toEqual([]);

  const after = await stored();
  expect(await apply(coop, file)).toEqual({ added: 0, changed: 0, unchanged: 4, refused: 0 });
  expect(await stored()).toEqual(after);
});

test('one refused row stops them all, and one message names each', async ({ coop }) => {
  const file = 'name,price,stock\nChard,1.80,25\nFig,call us,5\nKale,2,-3\n CHARD ,1.90,1';
  expect((await refusal(apply(coop, file))).message.split('\n')).toEqual([
    'Nothing was imported.',
    'Row 3: price (cell B3): “call us” is not a number.',
    'Row 4: stock (cell C4): “-3” is below 0.',
    'Row 5: It repeats row 2.',
  ]);
  expect(await priceListOf(coop)).toEqual([]);
  expect((await coop.staff.call('listStaffCategories', {})).items).toEqual([]);
});

test('a row finds its product by code, else by name and unit, and changes only what it gives', async ({
  coop,
}) => {
  await coop.addProduct('Leeks', { unit: 'bunch' });
  const loose = await coop.addProduct('Leeks', { origin: 'Next door', for_trade: false });
  await coop.addProduct('Kale', { code: 'K1' });
  const file = 'code,name,unit,price,stock\n,LEEKS,KG,1.75,\nk1,Curly kale,,,12';
  expect((await plan(coop, file)).preview.rows).toMatchObject([
    { row: 2, outcome: 'changed', details: ['price: 1.50 → 1.75'] },
    { row: 3, outcome: 'changed', details: ['name: Kale → Curly kale', 'stock: 40 → 12'] },
  ]);
  await apply(coop, file);
  expect((await priceListOf(coop)).sort()).toEqual([
    ['Curly kale', 'Vegetables', 'kg', 150, 12],
    ['Leeks', 'Vegetables', 'bunch', 150, 40],
    ['Leeks', 'Vegetables', 'kg', 175, 40],
  ]);
  expect(await coop.staff.call('getProduct', { params: { id: loose.id } })).toEqual({
    ...loose,
    price_cents: 175,
  });
  expect(await bookFaults(coop.services.db.reader)).toEqual([]);
  expect((await refusal(plan(coop, 'name,price\nLeeks,2'))).message).toContain(
    '2 products match “Leeks”',
  );
});

test('curled apostrophes, long dashes and a unit’s full stop make nothing new', async ({
  coop,
}) => {
  const header = 'name;category;unit;price\n';
  await store(coop, await plan(coop, `${header}Ewe's cheese - aged;Farmers' own;Stk;6`));
  const { preview } = await plan(coop, `${header}Ewe’s cheese – aged;Farmers’ own;Stk.;6`);
  expect(preview).toMatchObject({ rows: [], counts: { unchanged: 1 } });
});

test('fixing a price in yesterday’s export does not bring back what was sold since', async ({
  coop,
}) => {
  const [kale, leeks] = [await coop.addProduct('Kale'), await coop.addProduct('Leeks')];
  const yesterday = toCsv(await exported(coop));
  await sell(coop, kale, 3);
  await sell(coop, leeks, 3);
  await apply(
    coop,
    yesterday
      .replace('Kale,Vegetables,kg,1.50,40', 'Kale,Vegetables,kg,1.60,40')
      .replace('Leeks,Vegetables,kg,1.50,40', 'Leeks,Vegetables,kg,1.50,55'),
  );
  expect(await priceListOf(coop)).toEqual([
    ['Kale', 'Vegetables', 'kg', 160, 37],
    ['Leeks', 'Vegetables', 'kg', 150, 55],
  ]);
});

test('an import is held to its preview, but other products may sell meanwhile', async ({
  coop,
}) => {
  const [kale, leeks] = [await coop.addProduct('Kale'), await coop.addProduct('Leeks')];
  const file = 'name,price,stock\nKale,1.60,\nLeeks,,55';
  async function applyAfter(meanwhile) {
    const { seen } = (await plan(coop, file)).preview;
    await meanwhile();
    return apply(coop, file, { seen });
  }

  expect(await refusal(applyAfter(() => sell(coop, leeks, 3)))).toMatchObject({
    status: 409,
    message: expect.stringContaining('Stock moved since the preview'),
    product_ids: [leeks.id],
  });
  expect(
    await refusal(applyAfter(() => coop.changeProduct(kale, { price_cents: 199 }))),
  ).toMatchObject({ status: 409 });
  expect(await priceListOf(coop)).toEqual([
    ['Kale', 'Vegetables', 'kg', 199, 40],
    ['Leeks', 'Vegetables', 'kg', 150, 37],
  ]);

  await applyAfter(() => sell(coop, kale, 2));
  expect(await priceListOf(coop)).toEqual([
    ['Kale', 'Vegetables', 'kg', 160, 38],
    ['Leeks', 'Vegetables', 'kg', 150, 55],
  ]);
});

test('a sale between reading a file and storing it is not overwritten', async ({ coop }) => {
  const leeks = await coop.addProduct('Leeks');
  const changes = await plan(coop, 'name,stock\nLeeks,55');
  await sell(coop, leeks, 3);
  expect(await refusal(store(coop, changes))).toMatchObject({ product_ids: [leeks.id] });
  expect(await coop.stockOf(leeks)).toBe(37);
});

test('a long list reports its progress while it is stored', async ({ coop }) => {
  const rows = Array.from({ length: 1999 }, (_, index) => `Product ${index},2`);
  const percents = [];
  const changes = await plan(coop, ['name,price', ...rows].join('\n'));
  await store(coop, changes, ({ percent }) => percents.push(percent));
  expect(percents).toEqual([0, 50, 100]);
  expect(await priceListOf(coop)).toHaveLength(1999);
});
