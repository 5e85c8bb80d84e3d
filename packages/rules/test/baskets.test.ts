import { expect, test } from 'vitest';
import { addDays, freeBasketsLost, settleBaskets } from '../src/index.ts';

const october = settleBaskets(
  ['01', '08', '15', '22', '29'].map((day) => ({
    delivery_date: `2026-10-${day}`,
    edit_cutoff: `${addDays(`2026-10-${day}`, -2)}T18:00:00.000Z`,
    status: 'cancellable',
    is_free: false,
  })),
  '2026-10-05T10:00:00.000Z',
);
const lost = (...dates) => freeBasketsLost(october, dates).map((basket) => basket.delivery_date);

test('cancelling an earlier basket of its month loses the free one', () => {
  expect(lost('2026-10-15')).toEqual(['2026-10-29']);
});

test('cancelling the free basket itself, or one of another month, makes nothing dearer', () => {
  expect(lost('2026-10-22', '2026-10-29')).toEqual([]);
  expect(lost('2026-09-24', '2026-11-05')).toEqual([]);
});
