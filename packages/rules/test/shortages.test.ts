import { expect, test } from 'vitest';
import { spreadShortage } from '../src/index.ts';

const shares = (quantities) => Object.entries(quantities).map(([id, qty]) => ({ id, qty }));
const spread = (groups, missing) => Object.fromEntries(spreadShortage(groups.map(shares), missing));

test('missing units come from whoever has the most left', () => {
  const everyone = [{ a: 2, b: 5, c: 1, d: 4 }];
  expect(spread(everyone, 0)).toEqual({});
  expect(spread(everyone, 3)).toEqual({ b: 2, d: 1 });
  expect(spread(everyone, 8)).toEqual({ a: 1, b: 4, d: 3 });
  expect(spread(everyone, 99)).toEqual({ a: 2, b: 5, c: 1, d: 4 });
});

test('a later group gives only once the earlier one has nothing left', () => {
  expect(spread([{ a: 2, b: 1 }, { c: 9 }], 4)).toEqual({ a: 2, b: 1, c: 1 });
});
