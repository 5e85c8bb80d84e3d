import { setImmediate } from 'node:timers/promises';
import { Refusal } from '@food-basket/api';
import { chunks } from '../../db/bulk.ts';
import type { Progress } from '../../worker/tasks.ts';
import { someOf } from './outcomes.ts';

const STEP = 1000;

export type InSteps = <T>(
  items: readonly T[],
  store: (some: T[]) => Promise<unknown>,
  step?: number,
) => Promise<void>;

/** Stores long lists, `total` items in all, and lets reads be answered between the steps. */
export function inSteps(total: number, onStep: Progress): InSteps {
  let stored = 0;
  return async (items, store, step = STEP) => {
    for (const some of chunks(items, step)) {
      await store(some);
      stored += some.length;
      onStep(stored, total);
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
