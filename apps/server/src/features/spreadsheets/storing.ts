import { setImmediate } from 'node:timers/promises';
import { Refusal } from '@food-basket/api';
import { chunks } from '../../db/bulk.ts';
import { someOf } from './outcomes.ts';

const STEP = 1000;

export type InSteps = <T>(
  items: readonly T[],
  store: (some: T[]) => Promise<unknown>,
) => Promise<void>;

/** Stores a long list inside one transaction, and lets reads be answered between its steps. */
export function inSteps(onStored: (count: number) => void): InSteps {
  return async (items, store) => {
    for (const some of chunks(items, STEP)) {
      await store(some);
      onStored(some.length);
      await setImmediate();
    }
  };
}

export const changedMeanwhile = () =>
  new Refusal(
    'conflict',
    'Something was changed since the preview, so nothing was imported. Look at the preview again.',
  );

export const stockMoved = (products: { id: string; name: string }[]) =>
  new Refusal(
    'conflict',
    `Stock moved since the preview, so nothing was imported. Check your count of ${someOf(products.map(({ name }) => name))}.`,
    { product_ids: products.map(({ id }) => id) },
  );
