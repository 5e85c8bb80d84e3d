import { expect } from 'vitest';
import { refusal, test } from '../kit/index.ts';
import {
  addExtras,
  addPlan,
  basketOn,
  cancelOn,
  noticesOf,
  setContents,
  setPlan,
} from '../kit/plans.ts';

async function planned(coop) {
  const [plan, ana, ben] = [await addPlan(coop), await coop.addMember(), await coop.addMember()];
  await setPlan(coop, [ana, ben], plan);
  const [apples, eggs] = [
    await coop.addProduct('Apples'),
    await coop.addProduct('Eggs', { price_cents: 300 }),
  ];
  await setContents(coop, plan, '2026-10-01', [
    [apples, 2],
    [eggs, 1],
  ]);
  return { plan, ana, ben, apples, eggs };
}

test('changing contents keeps extras, and default units never move stock', async ({ coop }) => {
  const { plan, ana, ben, apples, eggs } = await planned(coop);
  await addExtras(ana, '2026-10-01', [[eggs, 2]]);
  expect(await setContents(coop, plan, '2026-10-01', [[apples, 5]])).toEqual({
    baskets: 2,
    members_told: 0,
  });
  expect(await basketOn(ana, '2026-10-01')).toMatchObject({
    total_cents: 2600,
    lines: [
      { default_qty: 5, added_qty: 0 },
      { default_qty: 0, added_qty: 2 },
    ],
  });
  expect((await basketOn(ben, '2026-10-01')).lines).toMatchObject([
    { name: 'Apples', default_qty: 5 },
  ]);
  expect((await basketOn(ben, '2026-10-08')).lines).toEqual([]);
  expect([await coop.stockOf(apples), await coop.stockOf(eggs)]).toEqual([40, 38]);
});

test('extras that would pass 10 go back to stock, and only that member is told', async ({
  coop,
}) => {
  const { plan, ana, ben, apples, eggs } = await planned(coop);
  await addExtras(ana, '2026-10-01', [
    [apples, 8],
    [eggs, 1],
  ]);
  await addExtras(ben, '2026-10-01', [[apples, 5]]);
  const deliveries = [
    { plan_id: plan.id, date: '2026-10-01', lines: [{ product_id: apples.id, default_qty: 5 }] },
  ];
  expect(await coop.staff.call('previewContents', { body: { deliveries } })).toEqual({
    members: 1,
  });
  expect(
    await setContents(coop, plan, '2026-10-01', [
      [apples, 5],
      [eggs, 10],
    ]),
  ).toMatchObject({ members_told: 1 });
  expect(await basketOn(ana, '2026-10-01')).toMatchObject({
    extras_cents: 750,
    lines: [
      { default_qty: 5, added_qty: 5 },
      { default_qty: 10, added_qty: 0 },
    ],
  });
  expect([await coop.stockOf(apples), await coop.stockOf(eggs)]).toEqual([30, 40]);
  const [notice] = await noticesOf(ana);
  expect(notice.body).toContain('Apples 8 → 5');
  expect(notice.body).toContain('Eggs 1 → 0');
  expect(await noticesOf(ben)).toEqual([]);
});

test('deliveries count uncancelled baskets, and those expected where none are generated yet', async ({
  coop,
}) => {
  const { ana } = await planned(coop);
  await cancelOn(ana, '2026-10-08');
  const { items } = await coop.staff.call('listDeliveries', {
    query: { from: '2026-10-01', to: '2026-12-03' },
  });
  expect(items.map((delivery) => delivery.baskets)).toEqual([2, 1, 2, 2, 2, 2, 2, 2, 2, 2]);
  expect(items[0]).toMatchObject({
    cutoff_local: '2026-09-29T20:00',
    lines: [
      { name: 'Apples', default_qty: 2 },
      { name: 'Eggs', price_cents: 300 },
    ],
  });
});

test('contents can change until the day is over, unless someone else has changed them', async ({
  coop,
}) => {
  const { plan, ana, apples } = await planned(coop);
  const change = (more) => refusal(setContents(coop, plan, '2026-10-01', [[apples, 9]], more));
  expect(await change({ seen: [] })).toMatchObject({ error: 'conflict' });
  coop.setClock('2026-09-29T20:00');
  await setContents(coop, plan, '2026-10-01', [[apples, 4]]);
  expect(await basketOn(ana, '2026-10-01')).toMatchObject({
    status: 'delivered',
    lines: [{ name: 'Apples', default_qty: 4 }],
  });
  coop.setClock('2026-10-02T00:00');
  expect(await change({})).toMatchObject({ error: 'not_editable' });
});
