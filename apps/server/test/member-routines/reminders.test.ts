import { expect } from 'vitest';
import { test } from '../kit/index.ts';

const moments = async (member) =>
  (await member.call('listReminders')).items.map(({ kind, at }) => `${kind} ${at.slice(5, 16)}Z`);

test('reminders keep their wall time across the clock change, and skip cancelled baskets and missed moments', async ({
  coop,
}) => {
  const member = await coop.addMember();
  const baskets = await coop.addOctober(member);
  await member.call('cancelBasket', { params: { id: baskets[2].id } });
  coop.setClock('2026-10-08T08:00');
  expect(await moments(member)).toEqual([
    'cutoff 10-20T07:00Z',
    'pickup 10-22T06:00Z',
    'cutoff 10-27T08:00Z',
    'pickup 10-29T07:00Z',
  ]);
});

test('a cutoff before noon is announced on the evening before', async ({ coop }) => {
  const member = await coop.addMember();
  await coop.addBasket(member, '2026-10-01', { edit_cutoff: '2026-09-30T06:00:00+02:00' });
  expect(await moments(member)).toEqual(['cutoff 09-29T16:00Z', 'pickup 10-01T06:00Z']);
});
