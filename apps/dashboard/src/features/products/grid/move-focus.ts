import type { KeyboardEvent } from 'react';

type Step = [rows: number, columns: number];

/** Only rows near the view are drawn, so a page is as far as those reach. */
const FAR = 20;

const STEPS: Record<string, Step> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  PageUp: [-FAR, 0],
  PageDown: [FAR, 0],
  Home: [0, -FAR],
  End: [0, FAR],
};

const clampedAt = <T>(items: T[], index: number) =>
  items[Math.max(0, Math.min(index, items.length - 1))];

/** Focuses the cell that lies `step` away from the one around `from`, stopping at the edges. */
export function moveFocus(from: Element, [down, across]: Step) {
  const cell = from.closest('td');
  const row = cell?.closest('tr');
  if (!cell || !row) return;
  const rows = [
    ...(row.parentElement?.querySelectorAll<HTMLTableRowElement>('tr[data-index]') ?? []),
  ];
  const cells = [...(clampedAt(rows, rows.indexOf(row) + down)?.cells ?? [])];
  const target = clampedAt(cells, cell.cellIndex + across);
  const control = target?.querySelector<HTMLElement>('button, input');
  control?.focus({ preventScroll: true });
  target?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
}

export function moveByKey(event: KeyboardEvent) {
  const step = STEPS[event.key];
  if (!step || event.altKey) return;
  event.preventDefault();
  moveFocus(event.currentTarget, step);
}
