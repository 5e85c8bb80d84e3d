import { expect } from 'vitest';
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
import { OCTOBER, test } from '../kit/index.ts';
import { addExtras, addPlan, basketOn, setContents, setPlan } from '../kit/plans.ts';

test('a month of five baskets, extras, a shortage, a void and a part payment', async ({ coop }) => {
  const member = await coop.addMember({ display_name: 'Ana' });
  const chef = await coop.addChef({ display_name: 'Bistro' });
  const leeks = await coop.addProduct('Leeks', { price_cents: 150, tax_rate: 400 });
  const eggs = await coop.addProduct('Eggs', { price_cents: 330, tax_rate: 1000 });
  const plan = await addPlan(coop, { price_cents: 2000, tax_rate: 400 });
  await setPlan(coop, [member], plan, { end_date: '2026-10-31' });
  for (const date of OCTOBER) await setContents(coop, plan, date, [[leeks, 2]]);

  await addExtras(member, '2026-10-01', [[eggs, 2]]);
  coop.setClock('2026-10-05T10:00');
  const second = await addExtras(member, '2026-10-08', [[leeks, 1]]);
  const short = await order(chef, '2026-10-08', [
    [leeks, 6],
    [eggs, 3],
  ]);
  await voidOrder(coop, await order(chef, '2026-10-09', [[eggs, 10]]));
  coop.setClock('2026-10-08T07:00');
  await fallShort(coop, '2026-10-08', leeks, second.id, 2);
  await fallShort(coop, '2026-10-08', leeks, short, 2);
  coop.setClock('2026-10-26T10:00');
  await addExtras(member, '2026-10-29', [[eggs, 1]]);
  expect((await basketOn(member, '2026-10-29')).total_cents).toBe(330);
  await record(coop, member, 'payment', 5000);

  coop.setClock('2026-11-02T09:00');
  expect(await closeMonth(coop, '2026-10')).toMatchObject({
    statements: 2,
    charges_cents: 10_430,
    payments_cents: 5000,
  });

  // At 4%: four baskets less one leek, 7850, of which 7850 × 4 / 104 = 301.92 is tax.
  // At 10%: three boxes of eggs, 990, of which 90 is tax.
  const [statement] = await statementsOf(member);
  expect(statement).toMatchObject({
    number: 1,
    charges_cents: 8840,
    payments_cents: 5000,
    balance_cents: 3840,
    taxes: [
      { tax_rate: 400, gross_cents: 7850, tax_cents: 302 },
      { tax_rate: 1000, gross_cents: 990, tax_cents: 90 },
    ],
  });
  expect(statement.entries.map(({ date, amount_cents }) => [date, amount_cents])).toEqual([
    ['2026-10-01', 2660],
    ['2026-10-08', 1850],
    ['2026-10-15', 2000],
    ['2026-10-22', 2000],
    ['2026-10-26', -5000],
    ['2026-10-29', 330],
  ]);
  expect(statement.entries.at(-1).lines[0]).toMatchObject({ is_free: true, amount_cents: 0 });

  // Four leeks, 600, with 23.08 of tax, and three boxes of eggs.
  expect(await statementsOf(chef)).toMatchObject([
    {
      number: 2,
      balance_cents: 1590,
      entries: [{ date: '2026-10-08' }],
      taxes: [
        { tax_rate: 400, gross_cents: 600, tax_cents: 23 },
        { tax_rate: 1000, gross_cents: 990, tax_cents: 90 },
      ],
    },
  ]);
  expect(await balanceOf(member)).toMatchObject({ balance_cents: 3840, due_cents: 3840 });
  expect(await bookFaults(coop.services.db.reader)).toEqual([]);
});
