import { describe, expect } from 'vitest';
import { OCTOBER, refusal, test } from '../kit/index.ts';
import {
  addExtras,
  addPlan,
  basketOn,
  basketsOf,
  cancelOn,
  noticesOf,
  setContents,
  setPlan,
} from '../kit/plans.ts';

const NOVEMBER = ['2026-11-05', '2026-11-12', '2026-11-19', '2026-11-26'];
const datesOf = async (member) => (await basketsOf(member)).map((basket) => basket.delivery_date);
const changePlan = (coop, { id }, body) => coop.staff.call('updatePlan', { params: { id }, body });

async function subscriber(coop, fields = {}, dates = {}) {
  const [plan, member] = [await addPlan(coop, fields), await coop.addMember()];
  await setPlan(coop, [member], plan, dates);
  return { plan, member };
}

describe('generation', () => {
  test('a plan gives whole months of baskets at once, with cutoffs on the co-op’s clock', async ({
    coop,
  }) => {
    const { member } = await subscriber(coop);
    const baskets = await basketsOf(member);
    expect(baskets.map((basket) => basket.delivery_date)).toEqual([...OCTOBER, ...NOVEMBER]);
    expect(baskets.map((basket) => basket.price_cents).slice(0, 6)).toEqual([
      2000, 2000, 2000, 2000, 0, 2000,
    ]);
    expect(baskets[0]).toMatchObject({ status: 'editable', pickup_point_id: coop.pickupPoint.id });
    expect([baskets[3].edit_cutoff, baskets[4].edit_cutoff]).toEqual([
      '2026-10-20T18:00:00.000Z',
      '2026-10-27T19:00:00.000Z',
    ]);
  });

  test('more members than one transaction takes all have their baskets with the answer', async ({
    coop,
  }) => {
    const members = await Promise.all(Array.from({ length: 110 }, () => coop.addMember()));
    await setPlan(coop, members, await addPlan(coop));
    expect(await Promise.all(members.map(datesOf))).toEqual(
      members.map(() => [...OCTOBER, ...NOVEMBER]),
    );
  });

  test('a fortnightly plan delivers in every other week, between the membership’s dates', async ({
    coop,
  }) => {
    const { member } = await subscriber(
      coop,
      { every_weeks: 2, anchor_date: '2026-12-03' },
      { start_date: '2026-10-09', end_date: '2026-11-05' },
    );
    expect(await datesOf(member)).toEqual(['2026-10-22', '2026-11-05']);
  });

  test('nothing is generated twice, after a cancellation, or on the day of a one-off basket', async ({
    coop,
  }) => {
    const [plan, member] = [await addPlan(coop), await coop.addMember()];
    await coop.addBasket(member, '2026-10-22', { price_cents: 999 });
    await setPlan(coop, [member], plan);
    await cancelOn(member, '2026-10-15');
    const before = await basketsOf(member);
    await Promise.all([coop.runJobs(), coop.runJobs()]);
    expect(await basketsOf(member)).toEqual(before);

    await setPlan(coop, [member], null);
    expect(await datesOf(member)).toEqual(['2026-10-15', '2026-10-22']);
    await setPlan(coop, [member], plan);
    expect((await basketsOf(member)).slice(2, 4)).toMatchObject([
      { status: 'cancelled' },
      { price_cents: 999 },
    ]);
    expect(await datesOf(member)).toEqual([...OCTOBER, ...NOVEMBER]);
  });

  test('after downtime it catches up, with the planned contents, and makes up no closed basket', async ({
    coop,
  }) => {
    const { plan, member } = await subscriber(coop);
    await setContents(coop, plan, '2026-12-17', [[await coop.addProduct('Leeks'), 3]]);
    coop.setClock('2026-12-09T09:00');
    await coop.runJobs();
    const dates = await datesOf(member);
    expect([dates[0], dates.at(-1), dates.length]).toEqual(['2026-12-17', '2027-01-28', 7]);
    expect((await basketOn(member, '2026-12-17')).lines).toMatchObject([
      { name: 'Leeks', default_qty: 3 },
    ]);
  });
});

describe('a change of plan', () => {
  test('a new price reaches only baskets before their cutoff, and members are told', async ({
    coop,
  }) => {
    const { plan, member } = await subscriber(coop);
    coop.setClock('2026-10-06T20:00');
    await changePlan(coop, plan, { price_cents: 2200 });
    expect((await basketsOf(member)).slice(0, 4).map((basket) => basket.price_cents)).toEqual([
      2000, 2200, 2200, 0,
    ]);
    expect(await noticesOf(member)).toMatchObject([
      { body: expect.stringContaining('€22.00 instead of €20.00') },
    ]);
  });

  test('a new weekday moves baskets with their extras, contents and cancellations', async ({
    coop,
  }) => {
    const { plan, member } = await subscriber(coop);
    const eggs = await coop.addProduct('Eggs');
    await setContents(coop, plan, '2026-10-01', [[eggs, 1]]);
    await addExtras(member, '2026-10-01', [[eggs, 2]]);
    await cancelOn(member, '2026-10-15');
    await changePlan(coop, plan, { weekday: 5 });
    expect(await basketOn(member, '2026-10-02')).toMatchObject({
      edit_cutoff_local: '2026-09-30T20:00',
      lines: [{ default_qty: 1, added_qty: 2 }],
    });
    expect((await basketOn(member, '2026-10-16')).status).toBe('cancelled');
    expect(await basketsOf(member)).toHaveLength(9);
    expect(await noticesOf(member)).toMatchObject([
      {
        title: 'Your basket dates have changed',
        body: expect.stringContaining('Its day is Friday'),
      },
    ]);
  });

  test('a new weekday neither doubles nor drops this week’s basket', async ({ coop }) => {
    const { plan, member } = await subscriber(coop);
    await changePlan(coop, plan, { weekday: 2 });
    expect((await datesOf(member)).slice(0, 2)).toEqual(['2026-10-01', '2026-10-06']);
    coop.setClock('2026-09-30T10:00');
    await changePlan(coop, plan, { weekday: 6 });
    expect((await datesOf(member)).slice(0, 2)).toEqual(['2026-10-01', '2026-10-10']);
  });

  test('two plans cannot share a name, and an archived one takes no new members', async ({
    coop,
  }) => {
    const { plan, member } = await subscriber(coop);
    expect(await refusal(addPlan(coop, { name: 'SMALL' }))).toMatchObject({ error: 'conflict' });
    await changePlan(coop, plan, { active: false });
    expect(await basketsOf(member)).toHaveLength(9);
    expect(await refusal(setPlan(coop, [await coop.addMember()], plan))).toMatchObject({
      fields: { plan_id: 'Small is archived' },
    });
  });
});

describe('a change of membership', () => {
  test('another plan takes over on its start date', async ({ coop }) => {
    const { member } = await subscriber(coop);
    const family = await addPlan(coop, { name: 'Family', price_cents: 3200 });
    await setContents(coop, family, '2026-10-15', [[await coop.addProduct('Kale'), 4]]);
    await setPlan(coop, [member], family, { start_date: '2026-10-10' });
    expect((await basketsOf(member)).slice(0, 4).map((basket) => basket.price_cents)).toEqual([
      2000, 2000, 3200, 3200,
    ]);
    expect((await basketOn(member, '2026-10-15')).lines).toMatchObject([{ default_qty: 4 }]);
  });

  test('an end date removes later open baskets, returns their extras and leaves closed ones', async ({
    coop,
  }) => {
    const { plan, member } = await subscriber(coop);
    const eggs = await coop.addProduct('Eggs');
    coop.setClock('2026-10-07T10:00');
    await addExtras(member, '2026-10-15', [[eggs, 3]]);
    await setPlan(coop, [member], plan, { end_date: '2026-10-02' });
    expect(await datesOf(member)).toEqual(['2026-10-08']);
    expect(await coop.stockOf(eggs)).toBe(40);
    expect(await noticesOf(member)).toMatchObject([{ title: 'No basket on Thursday 15 October' }]);
  });

  test('a wrong membership is refused whole', async ({ coop }) => {
    const [plan, member, chef] = [
      await addPlan(coop),
      await coop.addMember(),
      await coop.addChef(),
    ];
    expect(await refusal(setPlan(coop, [member, chef], plan))).toMatchObject({ error: 'invalid' });
    const backwards = { start_date: '2026-10-10', end_date: '2026-10-09' };
    expect((await refusal(setPlan(coop, [member], plan, backwards))).fields).toHaveProperty(
      'end_date',
    );
    expect(await basketsOf(member)).toEqual([]);
  });
});
