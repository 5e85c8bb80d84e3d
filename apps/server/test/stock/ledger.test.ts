import { expect } from 'vitest';
import { refusal, test } from '../kit/index.ts';

const buy = (chef, product, qty) =>
  chef.call('placeOrder', { body: { lines: [{ product_id: product.id, qty }] } });
const change = (coop, { id }, body) => coop.staff.call('changeStock', { params: { id }, body });

test('of 50 buyers who race for 10 units, 10 succeed', async ({ coop }) => {
  const leeks = await coop.addProduct('Leeks', { stock: 10 });
  const chefs = await Promise.all(Array.from({ length: 50 }, () => coop.addChef()));
  const outcomes = await Promise.all(
    chefs.map((chef) =>
      buy(chef, leeks, 1).then(
        () => 'sold',
        (error) => error.code,
      ),
    ),
  );

  expect(outcomes.sort()).toEqual([...Array(40).fill('out_of_stock'), ...Array(10).fill('sold')]);
  expect(await coop.stockOf(leeks)).toBe(0);
});

test('a change by staff never overwrites a sale', async ({ coop }) => {
  const leeks = await coop.addProduct('Leeks', { stock: 10 });
  await buy(await coop.addChef(), leeks, 3);

  expect(await refusal(change(coop, leeks, { count: 15, seen: 10 }))).toMatchObject({
    status: 409,
  });
  expect((await change(coop, leeks, { delta: 5 })).stock).toBe(12);
  expect(await refusal(change(coop, leeks, { delta: -13 }))).toMatchObject({
    error: 'out_of_stock',
  });
});
