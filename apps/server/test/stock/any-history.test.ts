import { expect, test } from 'vitest';
import { forAnyHistory } from '../kit/histories.ts';

const HOUR_MS = 3_600_000;

async function setUp(coop) {
  const products = [];
  for (const name of ['Apples', 'Eggs', 'Leeks'])
    products.push(await coop.addProduct(name, { stock: 25 }));
  const members = [await coop.addMember(), await coop.addMember()];
  for (const member of members)
    await coop.addOctober(member, { lines: [{ product_id: products[0].id, default_qty: 2 }] });
  return { coop, products, members, chefs: [await coop.addChef(), await coop.addChef()] };
}

function actionsFor({ coop, products, members, chefs }, { person, n, lines }) {
  const [member, chef] = [members[person], chefs[person]];
  const wanted = lines.map(({ product, qty }) => ({ product_id: products[product].id, qty }));
  const anyOf = (items) => ({ id: items[n % items.length]?.id ?? 'none' });
  const baskets = async () => (await member.call('listBaskets')).items;
  const orders = async () => (await chef.call('listOrders')).items;
  return {
    extras: async () =>
      member.call('saveBasket', {
        params: anyOf((await baskets()).filter((basket) => basket.status === 'editable')),
        body: { lines: wanted.map(({ product_id, qty }) => ({ product_id, added_qty: qty })) },
      }),
    cancel: async () => member.call('cancelBasket', { params: anyOf(await baskets()) }),
    addBasket: () => coop.addBasket(member, `2026-10-${String((n % 31) + 1).padStart(2, '0')}`),
    save: () => chef.call('saveOrder', { body: { lines: wanted } }),
    place: () => chef.call('placeOrder', { body: { lines: wanted } }),
    placeSaved: async () =>
      chef.call('placeOrder', {
        body: {
          order_id: anyOf((await orders()).filter((order) => order.status === 'saved')).id,
          edited_lines: n % 2 ? wanted : undefined,
        },
      }),
    duplicate: async () => chef.call('duplicateOrder', { params: anyOf(await orders()) }),
    void: async () => coop.staff.call('voidOrder', { params: anyOf(await orders()) }),
    restock: () =>
      coop.staff.call('changeStock', { params: anyOf(products), body: { delta: (n % 30) - 8 } }),
    reprice: () => coop.changeProduct(anyOf(products), { price_cents: n }),
    wait: async () => {
      coop.setClock(new Date(coop.now().getTime() + (n % 200) * HOUR_MS));
      if (person === 0) await coop.runJobs();
    },
  };
}

const sum = (rows, amountOf) => rows.reduce((total, row) => total + amountOf(row), 0);
const repeats = (keys) => keys.filter((key, index) => keys.indexOf(key) !== index);

async function expectSoundBooks({ services }) {
  const [products, movements, orders, orderLines, baskets, basketLines] = await Promise.all(
    ['product', 'stock_movement', 'trade_order', 'order_line', 'basket', 'basket_line'].map(
      (table) => services.db.reader.selectFrom(table).selectAll().execute(),
    ),
  );
  const standing = orders
    .filter((order) => order.status === 'placed' && !order.voided_at)
    .map((order) => order.id);
  for (const { id, stock } of products) {
    const own = (rows) => rows.filter((row) => row.product_id === id);
    const stocked = sum(own(movements), (movement) => (movement.subject_id ? 0 : movement.delta));
    const sold =
      sum(own(basketLines), (line) => line.added_qty) +
      sum(own(orderLines), (line) => (standing.includes(line.order_id) ? line.qty : 0));
    expect(stock).toBeGreaterThanOrEqual(0);
    expect(stock).toBe(sum(own(movements), (movement) => movement.delta));
    expect(stock).toBe(stocked - sold);
  }
  for (const { id, total_cents } of orders) {
    expect(total_cents).toBe(
      sum(
        orderLines.filter((line) => line.order_id === id),
        (line) => line.qty * line.unit_price_cents,
      ),
    );
  }
  for (const { id, extras_cents } of baskets) {
    expect(extras_cents).toBe(
      sum(
        basketLines.filter((line) => line.basket_id === id),
        (line) => line.added_qty * line.unit_price_cents,
      ),
    );
  }
  expect(
    repeats(orders.filter((order) => order.status === 'saved').map((order) => order.client_id)),
  ).toEqual([]);
  expect(
    repeats(
      baskets.filter((basket) => basket.status === 'editable').map((basket) => basket.member_id),
    ),
  ).toEqual([]);
  expect(
    repeats(
      baskets
        .filter((basket) => basket.is_free)
        .map((basket) => basket.member_id + basket.delivery_date.slice(0, 7)),
    ),
  ).toEqual([]);
}

test('after any history, stock equals its ledger, totals equal their lines, and what must be single is', async () => {
  await forAnyHistory({
    actions:
      'extras extras cancel addBasket save place placeSaved duplicate void restock reprice wait'.split(
        ' ',
      ),
    length: 50,
    runs: 12,
    setUp,
    actionsFor,
    afterStep: ({ coop }) => expectSoundBooks(coop),
  });
});
