import { useVirtualizer } from '@tanstack/react-virtual';
import { useRef, useState } from 'react';
import { usePrinting } from '../../theme/use-printing.ts';

/** A short list is drawn whole, so that the browser's own search finds every row. */
const SHORT_LIST = 40;
export const ROW_HEIGHT = 48;

/** Which of `count` rows to draw, and the blank space that stands for the others. */
export function useVisibleRows(count: number) {
  const scroller = useRef<HTMLElement>(null);
  // Once long, it stays so: a search would otherwise draw many rows at one stroke.
  const [isLong, setLong] = useState(false);
  if (count > SHORT_LIST && !isLong) setLong(true);
  const whole = usePrinting() || !isLong;
  const virtualizer = useVirtualizer({
    count,
    enabled: !whole,
    getScrollElement: () => scroller.current,
    estimateSize: () => ROW_HEIGHT,
    overscan: 3,
    useFlushSync: false,
  });
  if (whole) return { scroller, start: 0, end: count, above: 0, below: 0 };

  const items = virtualizer.getVirtualItems();
  const [first, last] = [items[0], items.at(-1)];
  return {
    scroller,
    start: first?.index ?? 0,
    end: last ? last.index + 1 : 0,
    above: first?.start ?? 0,
    below: virtualizer.getTotalSize() - (last?.end ?? 0),
    measure: virtualizer.measureElement,
  };
}
