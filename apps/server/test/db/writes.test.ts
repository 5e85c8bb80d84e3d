import { Refusal } from '@food-basket/api';
import { expect } from 'vitest';
import { test } from '../kit/index.ts';

test('of writes that wait together, those that fail leave nothing and the others count once', async ({
  coop,
}) => {
  const { db } = coop.services;
  const add = (tx, name) =>
    tx.insertInto('category').values({ id: crypto.randomUUID(), name, sort: 0 }).execute();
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
