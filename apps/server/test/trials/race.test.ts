import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { bookFaults, withData } from '../kit/contents.ts';
import { onPostgres, serveProcess } from '../kit/process.ts';
import { buy, openMarket } from './kit/market.ts';

test('200 chefs and members race for 10 units through two processes, and exactly 10 are sold', async () => {
  const market = await openMarket({ buyers: 200, stock: 10 });
  const servers = await Promise.all([serveProcess(market.env), serveProcess(market.env)]);

  const outcomes = await Promise.all(
    market.people.map((person, index) => {
      // Lines in opposite orders are what makes two buyers deadlock.
      const products = index % 3 ? market.products : market.products.toReversed();
      return buy(servers[(index >> 1) % 2].url, person, products, 1).then(
        () => 'sold',
        (error) => error.code ?? error.message,
      );
    }),
  );
  await Promise.all(servers.map((server) => server.end()));

  expect(outcomes.sort()).toEqual([...Array(190).fill('out_of_stock'), ...Array(10).fill('sold')]);
  await withData(market.env, async ({ reader }) => {
    const { rows } = await sql`select stock,
      (select count(*) from order_line where product_id = product.id)
      + (select count(*) from basket_line where product_id = product.id) as sold
      from product`.execute(reader);
    expect(rows).toEqual(Array(3).fill({ stock: 0, sold: 10 }));
    expect(await bookFaults(reader)).toEqual([]);
    if (onPostgres) {
      // The server retries after a deadlock, so only the database can say that there was none.
      const stats = sql`select deadlocks from pg_stat_database where datname = current_database()`;
      expect((await stats.execute(reader)).rows).toEqual([{ deadlocks: 0 }]);
    }
  });
});
