import { expect } from 'vitest';
import { test } from '../kit/index.ts';
import { addPlan, basketOn, setPlan } from '../kit/plans.ts';

test('in a new time zone, open baskets still close at their plan’s wall time', async ({ coop }) => {
  const member = await coop.addMember();
  await setPlan(coop, [member], await addPlan(coop));
  expect((await basketOn(member, '2026-10-08')).edit_cutoff).toBe('2026-10-06T18:00:00.000Z');

  await coop.staff.call('updateSettings', { body: { time_zone: 'Europe/Lisbon' } });
  expect((await basketOn(member, '2026-10-08')).edit_cutoff).toBe('2026-10-06T19:00:00.000Z');
});
