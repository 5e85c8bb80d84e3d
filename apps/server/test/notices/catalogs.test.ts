import { expect, test } from 'vitest';
import { createTranslator } from '../../src/texts/translator.ts';

// Every catalog of the server passes through createTranslator as it loads, and so through this check.
const en = { order: { title: 'Order', body: 'For {{date, day}}' } };
const withGerman = (order) => () => createTranslator({ en, es: en, fr: en, de: { order } });

test('a catalog with the English keys and placeholders loads', () => {
  const t = withGerman({ title: 'Bestellung', body: 'Für {{date, day}}' })()('de');
  expect(t('order.body', { date: '2026-10-01' })).toBe('Für Donnerstag, 1. Oktober');
});

test.each([
  ['a missing key', { body: 'Für {{date, day}}' }, 'order.title'],
  ['a key too many', { ...en.order, body_one: 'Eine' }, 'order.body_one'],
  ['a missing placeholder', { title: 'Bestellung', body: 'Bald' }, 'order.body'],
  ['a misspelt placeholder', { title: 'Bestellung', body: 'Für {{datum, day}}' }, '{{datum, day}}'],
  ['another format', { title: 'Bestellung', body: 'Für {{date}}' }, '{{date}}'],
])('a catalog with %s is refused', (_fault, order, named) => {
  expect(withGerman(order)).toThrow(named);
});
