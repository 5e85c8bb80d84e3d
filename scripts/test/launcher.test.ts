import { expect, test } from 'vitest';
import { isNewEnough } from '../launcher/launch.js';

test.each([
  ['20.20.2', false],
  ['22.12.0', false],
  ['24.6.9', false],
  ['24.7.0', true],
  ['24.16.0', true],
  ['25.0.0', true],
])('Node %s is new enough: %s', (version, expected) => {
  expect(isNewEnough(version)).toBe(expected);
});
