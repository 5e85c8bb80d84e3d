import type { Delivery } from '@food-basket/api/staff';
import { isSameContents, weekOf } from '@food-basket/rules';
import { useState } from 'react';

export type Line = Delivery['lines'][number];
export type Drafts = ReturnType<typeof useDrafts>;

interface Draft {
  /** The delivery as it was when the editing began. */
  seen: Delivery;
  lines: Line[];
}

const keyOf = (delivery: Delivery) => delivery.plan_id + weekOf(delivery.date);
const quantities = (lines: Line[]) =>
  lines.map(({ product_id, default_qty }) => ({ product_id, default_qty }));

/** Unsaved contents. They last from week to week, so that a whole month is saved at once. */
export function useDrafts() {
  const [drafts, setDrafts] = useState<Record<string, Draft | undefined>>({});
  const put = (delivery: Delivery, draft?: Draft) =>
    setDrafts((all) => ({ ...all, [keyOf(delivery)]: draft }));
  const linesOf = (delivery: Delivery) => drafts[keyOf(delivery)]?.lines ?? delivery.lines;
  const changed = Object.values(drafts).flatMap((draft) =>
    draft && !isSameContents(draft.lines, draft.seen.lines) ? draft : [],
  );
  const seenOf = (delivery: Delivery) =>
    changed.find(({ seen }) => keyOf(seen) === keyOf(delivery))?.seen;
  const qtyOf = (delivery: Delivery, { product_id }: Line) =>
    linesOf(delivery).find((line) => line.product_id === product_id)?.default_qty ?? 0;

  return {
    linesOf,
    qtyOf,
    neededOf: (deliveries: Delivery[], product: Line) =>
      deliveries.reduce(
        (sum, delivery) => sum + delivery.baskets * (qtyOf(delivery, product) || 0),
        0,
      ),
    unsaved: changed.map(({ seen, lines }) => ({
      plan_id: seen.plan_id,
      date: seen.date,
      lines: quantities(lines),
      seen: quantities(seen.lines),
    })),
    /** Quantities that were typed and cannot be read. */
    unreadable: Object.values(drafts).flatMap(
      (draft) =>
        draft?.lines
          .filter((line) => Number.isNaN(line.default_qty))
          .map(({ name }) => ({ name, date: draft.seen.date })) ?? [],
    ),
    isUnsaved: (delivery: Delivery) => seenOf(delivery) !== undefined,
    /** Whether someone else has saved other contents under an edit. */
    isOvertaken: (delivery: Delivery) =>
      !isSameContents((seenOf(delivery) ?? delivery).lines, delivery.lines),
    setLines: (delivery: Delivery, lines: Line[]) =>
      put(delivery, { seen: seenOf(delivery) ?? delivery, lines }),
    keep: (delivery: Delivery) => put(delivery, { seen: delivery, lines: linesOf(delivery) }),
    discard: (delivery: Delivery) => put(delivery),
    clear: () => setDrafts({}),
  };
}

export function withLine(lines: Line[], line: Line): Line[] {
  return [...lines.filter((each) => each.product_id !== line.product_id), line];
}
