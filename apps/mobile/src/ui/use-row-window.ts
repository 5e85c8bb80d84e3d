import { type RefObject, startTransition, useEffect, useState } from 'react';

const FIRST_ROWS = { first: 0, end: 10 };
const GUESSED_HEIGHT = 80;
/** How far above and below the view rows are drawn. */
const MARGIN = 900;

/** For a browser: which rows in `box` are near the view, and the room that the others would take. */
export function useRowWindow(box: RefObject<HTMLElement | null>, keys: string[], topWhen?: string) {
  const [heights] = useState(() => new Map<string | undefined, number>());
  const heightOf = (key: string) => heights.get(key) ?? GUESSED_HEIGHT;
  const sum = (some: string[]) => some.reduce((total, key) => total + heightOf(key), 0);

  const [drawn, setDrawn] = useState({ topWhen, ...FIRST_ROWS });
  const { first, end } = drawn.topWhen === topWhen ? drawn : FIRST_ROWS;

  function follow() {
    // A screen behind another has no size.
    if (!box.current?.offsetWidth) return;
    for (const row of box.current.children as HTMLCollectionOf<HTMLElement>)
      heights.set(row.dataset.key, row.getBoundingClientRect().height);

    const near = { first: 0, end: 0 };
    let top = box.current.getBoundingClientRect().top;
    for (const key of keys) {
      if (top > innerHeight + MARGIN && near.end >= FIRST_ROWS.end) break;
      top += heightOf(key);
      near.end += 1;
      if (top < -MARGIN) near.first = near.end;
    }
    if (near.first !== first || near.end !== end)
      startTransition(() => setDrawn({ topWhen, ...near }));
  }
  useEffect(follow);

  const room = { paddingTop: sum(keys.slice(0, first)), paddingBottom: sum(keys.slice(end)) };
  return { first, end, room, heightOf, follow };
}
