import { randomUUID } from 'node:crypto';
import { Refusal } from '@food-basket/api';
import { addDays } from '@food-basket/rules';
import { expect, onTestFinished, vi } from 'vitest';
import { bookFaults, withData } from '../../kit/contents.ts';
import { checkedClient, startCoop } from '../../kit/index.ts';

/** Chefs, members with an editable basket, and three products, left on disk for a process to serve. */
export async function openMarket({ buyers = 8, stock = 1_000_000, env = {} } = {}) {
  const coop = await startCoop({ now: new Date(), env });
  onTestFinished(() => coop.close());
  const products = [];
  for (const name of ['Apples', 'Leeks', 'Eggs'])
    products.push(await coop.addProduct(name, { stock }));
  const nextWeek = addDays(coop.now().toISOString().slice(0, 10), 7);
  const people = await Promise.all(
    Array.from({ length: buyers }, async (_, index) => {
      if (index % 2 === 0) return coop.addChef();
      const member = await coop.addMember();
      return { ...member, basket: await coop.addBasket(member, nextWeek) };
    }),
  );
  await coop.stop();
  return { env: coop.env, staff: coop.staff, products, people, stock, writes: [] };
}

/** An order for a chef, or extras for a member: `qty` of each product. */
export function buy(url, person, products, qty, idempotencyKey?) {
  const call = checkedClient(url, person.token);
  const lines = products.map(({ id }) => ({
    product_id: id,
    [person.basket ? 'added_qty' : 'qty']: qty,
  }));
  return person.basket
    ? call('saveBasket', { params: { id: person.basket.id }, body: { lines } }, { idempotencyKey })
    : call('placeOrder', { body: { lines } }, { idempotencyKey });
}

/** Everyone buys without a pause until `stop`. Each write and its outcome go in `market.writes`. */
export function startLoad(market, url) {
  const deadline = performance.now() + 90_000;
  const mine = [];
  let running = true;
  const loops = market.people.map(async (person) => {
    while (running && performance.now() < deadline) {
      const write = { person, key: randomUUID(), qty: (market.writes.length % 10) + 1 };
      market.writes.push(write);
      await buy(url, person, market.products, write.qty, write.key).then(
        (answer) => Object.assign(write, { answer }),
        (error) => Object.assign(write, { error }),
      );
      mine.push(write);
    }
  });
  const stop = async () => {
    running = false;
    await Promise.all(loops);
  };
  onTestFinished(stop);

  /** Waits for `count` further writes to end with an `answer` or with an `error`. */
  function until(outcome, count) {
    const from = mine.length;
    return vi.waitUntil(() => mine.slice(from).filter((write) => write[outcome]).length >= count, {
      interval: 2,
      timeout: 60_000,
    });
  }
  return { stop, until };
}

export function refusalsOf(writes) {
  const refusals = writes.filter((write) => write.error instanceof Refusal);
  return [...new Set(refusals.map(({ error }) => `${error.status} ${error.message}`))];
}

/**
 * Every write that was acknowledged is stored, one whose answer was lost is stored whole or not at
 * all, and nothing else is: the orders, the extras and the stock are what those writes add up to.
 */
export function expectWholeWrites(market, env = market.env, acknowledged = market.writes) {
  return withData(env, async ({ reader }) => {
    const all = (table) => reader.selectFrom(table).selectAll().execute();
    const answers = new Map((await all('stored_write')).map((row) => [row.key, row.answer]));
    for (const { key, answer } of acknowledged.filter((write) => write.answer)) {
      expect(JSON.parse(answers.get(key) ?? 'null')).toEqual(answer);
    }

    // What each order or basket should hold of every product. A basket's last write stands.
    const expected = new Map();
    for (const { person, key, qty } of market.writes.filter(({ key }) => answers.has(key))) {
      expected.set(person.basket?.id ?? JSON.parse(answers.get(key)).order_id, qty);
    }
    const stored = [
      ...(await all('order_line')).map((line) => `${line.order_id} ${line.qty}`),
      ...(await all('basket_line')).map((line) => `${line.basket_id} ${line.added_qty}`),
    ];
    const wanted = [...expected].flatMap(([id, qty]) => market.products.map(() => `${id} ${qty}`));
    expect(stored.sort()).toEqual(wanted.sort());

    const left = market.stock - [...expected.values()].reduce((sum, qty) => sum + qty, 0);
    expect((await all('product')).map((product) => product.stock)).toEqual([left, left, left]);
    expect(await bookFaults(reader)).toEqual([]);
  });
}
