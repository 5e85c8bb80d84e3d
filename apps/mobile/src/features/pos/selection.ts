import { useMemo } from 'react';
import { storedState } from '@/data/stored';
import { useRead } from '@/data/use-read';
import { outdateWrites } from '@/data/writes';
import { type Line, sameLines, withLine } from './lines';

/** The client's saved order; without one, no id and no lines. */
export interface Saved {
  id: string | null;
  lines: Line[];
  /** False while it is unknown which order, if any, is saved. */
  known: boolean;
  /** Its lines are on their way, so a change now would start from the wrong ones. */
  loading: boolean;
}

type Edits = { base: string | null; lines: Line[] };

/** The selection once it differs from `base`, the saved order that it began as. */
export const edits = storedState<Edits | null>('selection', null);

/** Null until a pickup date is chosen, which means the earliest. */
export const chosenDate = storedState<string | null>('pickup-date', null);

const outdate = () => outdateWrites('placeOrder', 'saveOrder', 'duplicateOrder');

export function setEdits(next: Edits | null) {
  outdate();
  edits.set(next);
}

export function chooseDate(date: string | null) {
  outdate();
  chosenDate.set(date);
}

export function useSaved(): Saved {
  const list = useRead('listOrders');
  const id = list.data?.saved_order_id;
  const detail = useRead('getOrder', id ? { params: { id } } : null);
  const order = detail.data;
  const known = id === null || order !== undefined;
  const loading = !known && !list.error && !detail.error;
  return useMemo(
    () => ({ ...(order?.status === 'saved' ? order : { id: null, lines: [] }), known, loading }),
    [order, known, loading],
  );
}

export function useSelection(saved: Saved) {
  const edited = edits.useValue();
  const base = edited ? edited.base : saved.id;
  return {
    base,
    lines: edited?.lines ?? saved.lines,
    edited: edited !== null,
    /** The saved order is no longer the one that the unsent edits began as. */
    diverged: saved.known && base !== saved.id,
  };
}

/** One product's line. Only its row re-renders when it changes. */
export const useLine = (saved: Saved, productId: string) =>
  edits.usePart((edited) => (edited ?? saved).lines.find((line) => line.product_id === productId));

export function select(saved: Saved, change: (lines: Line[]) => Line[]) {
  const { base, lines } = edits.get() ?? { base: saved.id, lines: saved.lines };
  const next = change(lines);
  setEdits(base === saved.id && sameLines(next, saved.lines) ? null : { base, lines: next });
}

export const selectLine = (saved: Saved, line: Line) =>
  select(saved, (lines) => withLine(lines, line));
