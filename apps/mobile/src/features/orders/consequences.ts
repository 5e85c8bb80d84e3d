import { shortfall } from '@food-basket/rules';
import { updateCached } from '@/data/cache';
import { storedState } from '@/data/stored';
import { afterWrite } from '@/data/write-effects';
import { type Line, withUnits } from '@/features/pos/lines';
import { chooseDate, edits, setEdits } from '@/features/pos/selection';

/** The lines that are being placed, to compare with the answer whenever it comes. */
export const sentLines = storedState<Line[]>('sent-lines', []);

export interface Shortfall {
  order_id: string;
  removed: string[];
  reduced: { name: string; qty: number; placed_qty: number }[];
}

/** What placed orders lacked. Each stays on the screen until it is dismissed. */
export const shortfalls = storedState<Shortfall[]>('shortfalls', []);

function startOver() {
  setEdits(null);
  chooseDate(null);
}

function showSaved(saved_order_id: string | null) {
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

// An answer can come late. What was selected after the sending then stays selected.

afterWrite('saveOrder', ({ order_id }, _, isOutdated) => {
  const newer = isOutdated && edits.get();
  if (newer) setEdits({ ...newer, base: order_id });
  else startOver();
  showSaved(order_id);
});

afterWrite('duplicateOrder', ({ order_id }, _, isOutdated) => {
  if (!isOutdated) startOver();
  showSaved(order_id);
});

afterWrite('placeOrder', (answer, { body }, isOutdated) => {
  const sent = sentLines.get();
  const newer = isOutdated ? edits.get() : null;
  const unsent = withUnits(
    (newer?.lines ?? []).map((line) => ({
      ...line,
      qty: line.qty - (sent.find((each) => each.product_id === line.product_id)?.qty ?? 0),
    })),
  );
  // Placing lines leaves a saved order alone.
  if (body?.order_id) showSaved(null);
  if (newer && unsent.length > 0)
    setEdits({ base: body?.order_id ? null : newer.base, lines: unsent });
  else startOver();

  const placed = [
    ...sent.filter((line) => !answer.removed.includes(line.product_id)),
    ...answer.reduced,
  ];
  const { removed, reduced } = shortfall(sent, placed);
  if (removed.length + reduced.length === 0) return;
  const lacked = { order_id: answer.order_id, removed: removed.map((line) => line.name), reduced };
  shortfalls.set([lacked, ...shortfalls.get()]);
});
