import { expect } from 'vitest';
import { refusal, test } from '../kit/index.ts';
import { addExtras, addPlan, basketOn, cancelOn, noticesOf, setPlan } from '../kit/plans.ts';

const close = (coop, from_date, to_date, more = {}) =>
  coop.staff.call('createClosure', { body: { from_date, to_date, ...more } });

async function twoPoints(coop) {
  const yard = await coop.staff.call('createPickupPoint', { body: { name: 'Yard' } });
  const [ana, ben] = [await coop.addMember(), await coop.addMember({ pickup_point_id: yard.id })];
  await setPlan(coop, [ana, ben], await addPlan(coop));
  return { yard, ana, ben };
}

test('a closure lists what it hits, then cancels it, returns the stock and tells each person once', async ({
  coop,
}) => {
  const { ana, ben } = await twoPoints(coop);
  const [chef, eggs] = [await coop.addChef(), await coop.addProduct('Eggs')];
  await addExtras(ana, '2026-10-01', [[eggs, 2]]);
  const order = (pickup_date) =>
    chef.call('placeOrder', { body: { lines: [{ product_id: eggs.id, qty: 5 }], pickup_date } });
  await order('2026-10-02');
  const query = {
    from_date: '2026-10-01',
    to_date: '2026-10-08',
    pickup_point_id: coop.pickupPoint.id,
  };

  expect(await coop.staff.call('previewClosure', { query })).toMatchObject({
    people: 2,
    hits: [
      { kind: 'basket', total_cents: 2300 },
      { kind: 'order', total_cents: 750 },
      { kind: 'basket' },
    ],
  });
  expect(await coop.stockOf(eggs)).toBe(33);

  await coop.staff.call('createClosure', { body: { ...query, reason: 'Roof repairs' } });
  expect(await coop.stockOf(eggs)).toBe(40);
  expect(await basketOn(ana, '2026-10-08')).toMatchObject({
    status: 'cancelled',
    cancel_cause: 'closure',
  });
  expect((await basketOn(ana, '2026-10-15')).status).toBe('editable');
  expect((await basketOn(ana, '2026-10-29')).is_free).toBe(false);
  expect((await noticesOf(ana)).map((notice) => notice.body)).toEqual([
    'Your pickup point is closed on Thursday 1 October and Thursday 8 October. Those baskets are cancelled, and you will not be charged for them.\n\nRoof repairs',
  ]);
  expect(await noticesOf(chef)).toMatchObject([{ title: 'Order cancelled: we are closed' }]);
  expect((await basketOn(ben, '2026-10-01')).status).toBe('editable');
  expect(await noticesOf(ben)).toEqual([]);
  expect(await refusal(order('2026-10-03'))).toMatchObject({ error: 'date_closed' });
});

test('baskets generated later, and one-off baskets, respect a closure', async ({ coop }) => {
  const { ana } = await twoPoints(coop);
  await close(coop, '2026-12-21', '2026-12-27');
  coop.setClock('2026-11-01T10:00');
  await coop.runJobs();
  expect(await basketOn(ana, '2026-12-24')).toMatchObject({
    status: 'cancelled',
    cancel_cause: 'closure',
  });
  expect(await refusal(coop.addBasket(ana, '2026-12-22'))).toMatchObject({ error: 'date_closed' });
});

test('a basket follows its member into and out of a closed pickup point', async ({ coop }) => {
  const { yard, ana, ben } = await twoPoints(coop);
  await close(coop, '2026-10-15', '2026-10-15', { pickup_point_id: yard.id });
  await ana.call('updateProfile', { body: { pickup_point_id: yard.id } });
  await ben.call('updateProfile', { body: { pickup_point_id: coop.pickupPoint.id } });
  expect((await basketOn(ana, '2026-10-15')).status).toBe('cancelled');
  expect((await basketOn(ben, '2026-10-15')).status).toBe('cancellable');
});

test('opening again brings back only coming baskets that no one and nothing else cancelled', async ({
  coop,
}) => {
  const { yard, ana, ben } = await twoPoints(coop);
  await cancelOn(ana, '2026-10-15');
  const { id } = await close(coop, '2026-10-01', '2026-10-15');
  await close(coop, '2026-10-01', '2026-10-08', { pickup_point_id: yard.id });
  coop.setClock('2026-09-30T10:00');
  await coop.staff.call('deleteClosure', { params: { id } });
  const statuses = (member) =>
    Promise.all(
      ['2026-10-01', '2026-10-08', '2026-10-15'].map(
        async (date) => (await basketOn(member, date)).status,
      ),
    );
  expect(await statuses(ana)).toEqual(['delivered', 'editable', 'cancelled']);
  expect(await statuses(ben)).toEqual(['cancelled', 'cancelled', 'editable']);
  expect((await noticesOf(ana))[0].title).toBe('Your baskets are back');
});

test('a closure cannot start in the past or end before it starts', async ({ coop }) => {
  expect((await refusal(close(coop, '2026-09-27', '2026-09-30'))).fields).toHaveProperty(
    'from_date',
  );
  expect((await refusal(close(coop, '2026-10-02', '2026-10-01'))).fields).toHaveProperty('to_date');
});
