import { shortfall } from '@food-basket/rules';
import { updateCached } from '@/data/cache';
import { storedState } from '@/data/stored';
import { afterWrite } from '@/data/writes';
import type { Line } from '@/features/pos/lines';
import { edits } from '@/features/pos/selection';

/** The lines that are being placed, to compare with the answer whenever it comes. */
export const sentLines = storedState<Line[]>('sent-lines', []);

export interface Shortfall {
  order_id: string;
  removed: string[];
  reduced: { name: string; qty: number; placed_qty: number }[];
}

/** What placed orders lacked. Each stays on the screen until it is dismissed. */
export const shortfalls = storedState<Shortfall[]>('shortfalls', []);

function startOver(saved_order_id?: string | null) {
  edits.set(null);
  if (saved_order_id === undefined) return;
  updateCached(
    'listOrders',
    {},
    (list) =>
      list && {
        ...list,
        saved_order_id,
        items: list.items.filter((order) => order.status === 'placed'),
      },
  );
}

afterWrite('saveOrder', ({ order_id }) => startOver(order_id));
afterWrite('duplicateOrder', ({ order_id }) => startOver(order_id));

afterWrite('placeOrder', (answer, { body }) => {
  // Placing lines leaves a saved order alone.
  startOver(body?.order_id ? null : undefined);
  const sent = sentLines.get();
  const placed = [
    ...sent.filter((line) => !answer.removed.includes(line.product_id)),
    ...answer.reduced,
  ];
  const { removed, reduced } = shortfall(sent, placed);
  if (removed.length + reduced.length === 0) return;
  const lacked = { order_id: answer.order_id, removed: removed.map((line) => line.name), reduced };
  shortfalls.set([lacked, ...shortfalls.get()]);
});
