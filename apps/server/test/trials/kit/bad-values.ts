import * as fc from 'fast-check';

const FAR_DATES = [
  '0000-01-01',
  '0001-01-01',
  '1900-01-01',
  '1970-01-01',
  '2000-01-01',
  '2099-12-31',
  '2999-12-31',
  '9999-12-31',
];

export const ODD_TEXTS = [
  ...[
    '',
    ' ',
    'a\0b',
    '\ud800',
    'a\r\nb: c',
    '%',
    '_',
    '\\',
    "'; drop table product; --",
    '"',
    '$1',
    '?',
  ],
  ...[
    '{{a}} $t(b)',
    '__proto__',
    'constructor',
    '../../x',
    'photo:x',
    '🥕'.repeat(100),
    'x'.repeat(5000),
  ],
  ...['unknown-id', '0_a', '2026-02-30', '2026-13', '2026-10', '24:00', '+275760-09-13'],
  ...FAR_DATES,
  ...FAR_DATES.map((date) => `${date}T23:59:59-14:00`),
  ...FAR_DATES.map((date) => date.slice(0, 7)),
];

const ODD_NUMBERS = [0, -1, 1.5, 11, 2 ** 31, -(2 ** 31), 2 ** 53, 1e308];
const WRONG_TYPES = [null, undefined, true, 7, 'text', [], {}, [[]], [null], { toString: 1 }];

/** Every place in a joi description, with the values at its limits. */
export function* placesIn(described, path = []) {
  const limits = (described.rules ?? []).map((rule) => rule.args?.limit).filter(Number.isFinite);
  const edges = {
    number: () => [...limits, ...ODD_NUMBERS],
    string: () => [
      ...(described.allow ?? []),
      ...limits.map((limit) => 'é'.repeat(limit)),
      ...ODD_TEXTS,
    ],
    boolean: () => [false],
  };
  if (path.length > 0)
    yield { path, values: [...(edges[described.type]?.() ?? []), ...WRONG_TYPES] };
  if (described.items) yield* placesIn(described.items[0], [...path, 0]);
  for (const [key, field] of Object.entries(described.keys ?? {}))
    yield* placesIn(field, [...path, key]);
}

/** A copy of `value` with one place changed. What lies on the way and is missing comes from `whole`. */
export function withChange(value, whole, [key, ...rest], replacement) {
  const copy = structuredClone(value ?? whole);
  copy[key] = rest.length > 0 ? withChange(copy[key], whole[key], rest, replacement) : replacement;
  return copy;
}

export const BROKEN_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"is_staff":true}}',
  '{"a":1}{}',
  '\ufeff\0',
];
export const BROKEN_PARAMS = [
  'unknown-id',
  '%00',
  '%ff',
  '%27%22',
  '..%2f..%2fx',
  '__proto__',
  '9999-12-31',
  'x'.repeat(700),
];

/** A file with some bytes changed and its end perhaps cut off, or plain noise. */
export function damaged(file) {
  const place = fc.nat(file.length - 1);
  const mangled = fc
    .tuple(fc.array(fc.tuple(place, fc.nat(255)), { maxLength: 8 }), fc.option(place, { freq: 2 }))
    .map(([changes, end]) => {
      const copy = Uint8Array.from(file);
      for (const [at, byte] of changes) copy[at] = byte;
      return copy.subarray(0, end ?? undefined);
    });
  return fc.oneof({ arbitrary: mangled, weight: 4 }, fc.uint8Array({ maxLength: 500 }));
}
