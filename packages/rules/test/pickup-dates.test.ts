import { expect, test } from 'vitest';
import { openPickupDates } from '../src/index.ts';

const daily = { weekdays: [1, 2, 3, 4, 5, 6, 7], lead_days: 1, cutoff_time: '24:00' };

test('by default an order can be picked up the next day, until midnight', () => {
  expect(openPickupDates(daily, [], '2026-10-06T23:59')[0]).toBe('2026-10-07');
  expect(openPickupDates(daily, [], '2026-10-07T00:00')[0]).toBe('2026-10-08');
});

test('closed days are never offered', () => {
  const closures = [
    { from_date: '2026-10-07', to_date: '2026-11-20' },
    { from_date: '2026-11-22', to_date: '2026-11-22' },
  ];
  expect(openPickupDates(daily, closures, '2026-10-06T12:00').slice(0, 2)).toEqual([
    '2026-11-21',
    '2026-11-23',
  ]);
});
