import { useEffect, useReducer, useRef } from 'react';

const NEW_ROWS_A_FRAME = 6;

/**
 * Which of the rows in view to draw now. A screenful of new rows in one frame would make a slow
 * tablet miss keystrokes, so the rest follow in the next frames.
 */
export function useFewAtATime(keys: string[], enabled: boolean): Set<string> {
  const drawn = useRef(new Set<string>());
  const [, drawMore] = useReducer((frame: number) => frame + 1, 0);
  const fresh = enabled ? keys.filter((key) => !drawn.current.has(key)) : [];
  const waiting = fresh.slice(NEW_ROWS_A_FRAME);
  const ready = new Set(keys.filter((key) => !waiting.includes(key)));

  useEffect(() => {
    drawn.current = ready;
    if (waiting.length === 0) return;
    const frame = requestAnimationFrame(drawMore);
    return () => cancelAnimationFrame(frame);
  });
  return ready;
}
