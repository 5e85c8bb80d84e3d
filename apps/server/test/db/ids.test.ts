import { version } from 'uuid';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newId } from '../../src/db/ids.ts';

test('later ids sort later, within one millisecond and when the clock is put back', () => {
  const clock = vi.spyOn(Date, 'now');
  onTestFinished(() => clock.mockRestore());
  const ids = [5000, 5001, 4000, 6000].flatMap((now) => {
    clock.mockReturnValue(now);
    return Array.from({ length: 300 }, newId);
  });

  expect(ids.toSorted()).toEqual(ids);
  expect(new Set(ids.map((id) => id.slice(-10))).size).toBe(1200);
  expect(new Set(ids.map(version))).toEqual(new Set([7]));
});
