import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { checkBooks } from '../../src/features/books/checks.ts';
import { startCoop } from '../kit/index.ts';
import { command } from '../kit/process.ts';

const coop = await startCoop({ demo: 'small' });
afterAll(() => coop.close());

const first = (table, where = 'true') => `(select min(id) from ${table} where ${where})`;

test.each([
  ['Stock against the ledger', `delete from stock_movement where id = ${first('stock_movement')}`],
  [
    'Order totals against their lines',
    `delete from order_line where order_id = ${first('trade_order')}`,
  ],
  [
    'Basket extras against their lines',
    `update basket set extras_cents = extras_cents + 1 where id = ${first('basket')}`,
  ],
  [
    'Charges against baskets and orders',
    `update trade_order set voided_at = created_at where id = ${first('trade_order', 'is_charged and voided_at is null')}`,
  ],
  [
    'Balances against statements',
    `update entry set amount_cents = amount_cents + 1 where id = ${first('entry', 'month is not null')}`,
  ],
])('“%s” notices one wrong row', async (name, damage) => {
  const faultsOf = async (tx) => (await checkBooks(tx)).find((check) => check.name === name).faults;
  expect(await faultsOf(coop.services.db.reader)).toEqual([]);
  const found = await coop.services.db
    .write(async (tx) => {
      await sql.raw(damage).execute(tx);
      // Throwing undoes the damage.
      throw await faultsOf(tx);
    })
    .catch((faults) => faults);
  expect(found).toContainEqual(expect.stringMatching(/ is -?\d+, but should be -?\d+$/));
});

test('the command fails and names what is wrong', async () => {
  const { id } = await coop.addProduct('Salsify', { stock: 5 });
  await coop.services.db.write((tx) =>
    tx.updateTable('product').set({ stock: 7 }).where('id', '=', id).execute(),
  );
  expect(await command(['check'], coop.env)).toEqual({
    code: 1,
    stdout: expect.stringContaining('Stock against the ledger: 1 wrong\n'),
    stderr: `The books do not add up.\nThe stock of Salsify (${id}) is 7, but should be 5\n`,
  });
});
