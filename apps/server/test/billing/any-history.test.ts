import { addDays, addMonths, monthOf } from '@food-basket/rules';
import { expect, test } from 'vitest';
import { read } from '../../src/context.ts';
import {
  balanceOf,
  closeMonth,
  fallShort,
  order,
  record,
  statementsOf,
  voidOrder,
} from '../kit/billing.ts';
import { bookFaults } from '../kit/contents.ts';
import { forAnyHistory } from '../kit/histories.ts';
import { OCTOBER } from '../kit/index.ts';
import { basketsOf } from '../kit/plans.ts';
import { accountOf, costOf, cut, sell, sum } from './paper-books.ts';

const todayAt = (coop) => read(coop.services, async ({ today }) => today);

async function addBasket({ coop, products, sales }, person, date, price) {
  const { id } = await coop.addBasket(person, date, {
    price_cents: price,
    tax_rate: 400,
    lines: [{ product_id: products[0].id, default_qty: 3 }],
  });
  sales.push({ id, person, date, price, lines: {} });
}

async function setUp(coop) {
  const products = [];
  for (const [name, tax_rate] of Object.entries({ Apples: 400, Eggs: 1000, Leeks: 0 }))
    products.push(await coop.addProduct(name, { stock: 1000, tax_rate }));
  const members = [await coop.addMember(), await coop.addMember()];
  const chefs = [await coop.addChef(), await coop.addChef()];
  const world = { coop, products, members, chefs, sales: [], entries: [], issued: [] };
  for (const member of members) {
    for (const date of OCTOBER) await addBasket(world, member, date, 2000);
  }
  return world;
}

function actionsFor(world, { person, n, lines }) {
  const { coop, products, members, chefs, sales, entries } = world;
  const [member, chef] = [members[person], chefs[person]];
  const wanted = lines.map(({ product, qty }) => [products[product], qty]);
  const anyOf = (items) => items[n % items.length] ?? { id: 'none' };
  async function anyBasket(isWanted) {
    const { id } = anyOf((await basketsOf(member)).filter(({ status }) => isWanted(status)));
    return sales.find((sale) => sale.id === id) ?? { id };
  }

  return {
    basket: async () => addBasket(world, member, addDays(await todayAt(coop), (n % 40) - 20), n),
    async extras() {
      const basket = await anyBasket((status) => status === 'editable');
      const extras = wanted.map(([product, added_qty]) => ({ product_id: product.id, added_qty }));
      await member.call('saveBasket', { params: { id: basket.id }, body: { lines: extras } });
      for (const [product, qty] of wanted) sell(basket, product, qty);
    },
    async cancel() {
      const basket = await anyBasket((status) => status !== 'cancelled');
      await coop.staff.call('cancelBasketFor', { params: { id: basket.id } });
      basket.isCancelled = true;
      for (const product of products) sell(basket, product, 0);
    },
    async reinstate() {
      const basket = await anyBasket((status) => status === 'cancelled');
      await coop.staff.call('reinstateBasket', { params: { id: basket.id } });
      basket.isCancelled = false;
    },
    async order() {
      const date = addDays(await todayAt(coop), 1 + (n % 5));
      const sale = { id: await order(chef, date, wanted), person: chef, date, lines: {} };
      for (const [product, qty] of wanted) sell(sale, product, qty);
      sales.push(sale);
    },
    async void() {
      const sale = anyOf(sales.filter((each) => each.person === chef));
      await voidOrder(coop, sale.id);
      sale.isCancelled = true;
    },
    async shortage() {
      const sale = anyOf(person ? sales : sales.slice(-3));
      const [[product, qty], [substitute] = []] = wanted;
      await fallShort(coop, sale.date, product, sale.id, qty % 4, {
        substitute_id: substitute?.id,
      });
      cut(sale, product, qty % 4, substitute);
    },
    async reprice() {
      Object.assign(anyOf(products), await coop.changeProduct(anyOf(products), { price_cents: n }));
    },
    async record() {
      const kind = anyOf(['payment', 'payment', 'credit', 'refund', 'fee']);
      const entry = { person: anyOf([member, chef]), kind, cents: 7 * n };
      const date = addDays(await todayAt(coop), -4 * lines[0].qty);
      entries.push({
        ...entry,
        ...(await record(coop, entry.person, kind, entry.cents, { date })),
      });
    },
    async undo() {
      const entry = anyOf(entries);
      await coop.staff.call('undoEntry', { params: { id: entry.id } });
      entry.isUndone = true;
    },
    async wait() {
      coop.passMinutes(12 * n);
      if (person === 0) await coop.runJobs();
    },
    close: async () => closeMonth(coop, addMonths(monthOf(await todayAt(coop)), -1)),
    // Reading a balance enters what is due, so it must not follow every step.
    look: () => expectRightBalances(world),
  };
}

function expectToAddUp(statements) {
  let balance = 0;
  for (const { entries, taxes, ...figures } of statements) {
    expect(figures.opening_cents).toBe(balance);
    balance += sum(entries, (entry) => entry.amount_cents);
    expect(figures.balance_cents).toBe(balance);
    expect(figures.opening_cents + figures.charges_cents - figures.payments_cents).toBe(balance);
    if (taxes) expect(sum(taxes, (tax) => tax.gross_cents)).toBe(figures.charges_cents);
  }
}

async function expectRightBalances(world) {
  const { coop, members, chefs, sales } = world;
  const today = await todayAt(coop);
  const listed = (await coop.staff.call('listBalances')).items;
  for (const sale of sales) {
    const endpoint = members.includes(sale.person) ? 'getBasket' : 'getOrder';
    const shown = await sale.person.call(endpoint, { params: { id: sale.id } });
    sale.isFree = shown.is_free;
    if (!sale.isCancelled) expect(shown.total_cents).toBe(costOf(sale));
  }

  const issued = [];
  for (const person of [...members, ...chefs]) {
    const { charges, payments } = accountOf(world, person, today);
    const [statements, since] = [await statementsOf(person), await balanceOf(person)];
    expect(since.balance_cents).toBe(charges - payments);
    expect(listed.find(({ id }) => id === person.id).balance_cents).toBe(charges - payments);
    expect(sum([...statements, since], (each) => each.charges_cents)).toBe(charges);
    expectToAddUp([...statements, since]);
    issued.push(...statements);
  }

  issued.sort((a, b) => a.number - b.number);
  expect(issued.map(({ number }) => number)).toEqual(issued.map((_, index) => index + 1));
  expect(issued.slice(0, world.issued.length), 'earlier statements').toEqual(world.issued);
  world.issued = issued;
  expect(await bookFaults(coop.services.db.reader)).toEqual([]);
}

test('after any history, a balance is charges minus payments, and the statements add up to it', async () => {
  const entries = [];
  await forAnyHistory({
    actions:
      'basket extras extras cancel reinstate order order void shortage shortage shortage shortage reprice record record undo wait wait wait close close look'.split(
        ' ',
      ),
    length: 120,
    runs: 6,
    setUp,
    actionsFor,
    async atEnd(world) {
      const { coop, members, chefs } = world;
      const month = addMonths(monthOf(await todayAt(coop)), 1);
      coop.setClock(`${addMonths(month, 1)}-01T00:00`);
      await closeMonth(coop, month);
      await expectRightBalances(world);
      for (const person of [...members, ...chefs])
        expect((await balanceOf(person)).entries, 'on no statement').toEqual([]);
      entries.push(...world.issued.flatMap((statement) => statement.entries));
    },
  });
  // The histories did reach the hard cases.
  const corrected = entries.filter((entry) => entry.is_correction).map(({ kind }) => kind);
  expect(corrected).toEqual(expect.arrayContaining(['basket', 'order', 'payment']));
  expect(entries.some(({ lines }) => lines.some((line) => line.is_free))).toBe(true);
});
