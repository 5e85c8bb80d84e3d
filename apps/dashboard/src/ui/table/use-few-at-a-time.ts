import { useEffect, useReducer, useRef } from 'react';
import { usePrinting } from '../../theme/use-printing.ts';

const NEW_ROWS_A_FRAME = 6;

/**
 * Which of the rows in view to draw now. A screenful of new rows in one frame would make a slow
 * tablet miss keystrokes, so the rest follow in the next frames.
 */
export function useFewAtATime(keys: string[], startsWhole: boolean): Set<string> {
  const painted = useRef(new Set(startsWhole ? keys : []));
  const [, drawMore] = useReducer((frame: number) => frame + 1, 0);
  const fresh = usePrinting() ? [] : keys.filter((key) => !painted.current.has(key));
  const waiting = fresh.slice(NEW_ROWS_A_FRAME);
  const ready = new Set(keys.filter((key) => !waiting.includes(key)));

  // Only a frame counts rows as painted, since several renders can come before it.
  useEffect(() => {
    const frame = requestAnimationFrame(() => {
      painted.current = ready;
      if (waiting.length > 0) drawMore();
    });
    return () => cancelAnimationFrame(frame);
  });
  return ready;
}
