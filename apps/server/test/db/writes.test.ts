import { setImmediate } from 'node:timers/promises';
import { Refusal } from '@food-basket/api';
import { expect } from 'vitest';
import { test } from '../kit/index.ts';

const add = (tx, name) =>
  tx.insertInto('category').values({ id: crypto.randomUUID(), name, sort: 0 }).execute();

test('of writes that wait together, those that fail leave nothing and the others count once', async ({
  coop,
}) => {
  const { db } = coop.services;
  const failAfter = (name, error) =>
    db.write(async (tx) => {
      if (name) await add(tx, name);
      throw error;
    });

  const outcomes = await Promise.allSettled([
    db.write((tx) => add(tx, 'first')),
    failAfter(null, new Refusal('invalid', 'Refused at once')),
    failAfter('refused', new Refusal('invalid', 'Refused halfway')),
    db.write((tx) => add(tx, 'second')),
    failAfter('broken', new Error('A fault')),
    db.write((tx) => add(tx, 'third')),
  ]);

  expect(outcomes.map((outcome) => outcome.reason?.message)).toEqual([
    undefined,
    'Refused at once',
    'Refused halfway',
    undefined,
    'A fault',
    undefined,
  ]);
  const stored = await db.reader.selectFrom('category').select('name').orderBy('name').execute();
  expect(stored.map((row) => row.name)).toEqual(['first', 'second', 'third']);
});

test('a write that arrives during another is answered only once it is committed', async ({
  coop,
}) => {
  const { db } = coop.services;
  const stored = (name) =>
    db.reader.selectFrom('category').select('name').where('name', '=', name).execute();
  const names = ['first', 'second', 'third', 'fourth'];
  const seenOnAnswer = [];
  for (const name of names) {
    seenOnAnswer.push(db.write((tx) => add(tx, name)).then(() => stored(name)));
    await setImmediate();
  }
  expect(await Promise.all(seenOnAnswer)).toEqual(names.map((name) => [{ name }]));
});
