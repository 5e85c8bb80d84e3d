import { expect } from 'vitest';
import { refusal, test } from '../kit/index.ts';

const goAway = (member, from_date, to_date, more = {}) =>
  member.call('createAwayPeriod', { body: { from_date, to_date, ...more } });
const statuses = async (member) =>
  (await member.call('listBaskets')).items.map(({ status }) => status);

test('being away cancels the cancellable baskets of both end dates, never the editable one', async ({
  coop,
}) => {
  const member = await coop.addMember();
  await coop.addOctober(member);
  await goAway(member, '2026-10-01', '2026-10-15');
  expect((await member.call('listBaskets')).items).toMatchObject([
    { status: 'editable' },
    { status: 'cancelled', cancel_cause: 'away' },
    { status: 'cancelled', cancel_cause: 'away' },
    { status: 'cancellable' },
    { status: 'cancellable', is_free: false, price_cents: 2000 },
  ]);
});

test('it covers baskets made later, for that member only, until it is removed', async ({
  coop,
}) => {
  const [member, other] = [await coop.addMember(), await coop.addMember()];
  const { id } = await goAway(member, '2026-10-22', '2026-11-05');
  await coop.addBasket(member, '2026-10-22');
  expect((await coop.addBasket(other, '2026-10-22')).status).toBe('editable');
  expect(await refusal(other.call('deleteAwayPeriod', { params: { id } }))).toMatchObject({
    error: 'not_found',
  });
  await member.call('deleteAwayPeriod', { params: { id } });
  await coop.addBasket(member, '2026-10-29');
  expect(await statuses(member)).toEqual(['cancelled', 'editable']);
});

test('nothing is cancelled when a basket became editable after the member looked', async ({
  coop,
}) => {
  const member = await coop.addMember();
  const baskets = await coop.addOctober(member);
  coop.setClock('2026-09-29T20:00');
  const expected_basket_ids = [baskets[1].id, baskets[2].id];
  expect(
    await refusal(goAway(member, '2026-10-08', '2026-10-15', { expected_basket_ids })),
  ).toMatchObject({ error: 'conflict' });
  expect(await statuses(member)).not.toContain('cancelled');
  expect((await member.call('listAwayPeriods')).items).toEqual([]);
});

test('dates that are backwards, over or more than a year apart are refused', async ({ coop }) => {
  const member = await coop.addMember();
  for (const [from, to] of [
    ['2026-10-09', '2026-10-08'],
    ['2026-09-01', '2026-09-27'],
    ['2026-10-01', '2027-10-02'],
  ]) {
    expect(await refusal(goAway(member, from, to))).toMatchObject({ error: 'invalid' });
  }
});

test('it covers baskets that the plan generates later, also after a missed run', async ({
  coop,
}) => {
  const member = await coop.addMember();
  const plan = await coop.staff.call('createPlan', {
    body: { name: 'Weekly', price_cents: 2000, weekday: 4 },
  });
  await coop.staff.call('setMemberships', { body: { member_ids: [member.id], plan_id: plan.id } });
  await goAway(member, '2027-03-25', '2027-04-01');
  expect(await statuses(member)).not.toContain('cancelled');
  coop.setClock('2027-03-24T09:00');
  await coop.runJobs();
  const { items } = await member.call('listBaskets');
  expect(items.filter(({ delivery_date }) => delivery_date >= '2027-04').slice(0, 2)).toMatchObject(
    [
      { delivery_date: '2027-04-01', status: 'cancelled', cancel_cause: 'away' },
      { delivery_date: '2027-04-08', status: 'editable' },
    ],
  );
});
