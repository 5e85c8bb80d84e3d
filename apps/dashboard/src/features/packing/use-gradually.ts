import { startTransition, useEffect, useState } from 'react';
import { usePrinting } from '../../theme/use-printing.ts';

/** The first `step` items, and more whenever the page's end comes near. Paper gets them all. */
export function useGradually<Item>(items: readonly Item[], step: number): readonly Item[] {
  const [shown, setShown] = useState(step);
  const hasMore = shown < items.length;

  useEffect(() => {
    if (!hasMore) return;
    function showMore() {
      const below = document.documentElement.scrollHeight - scrollY - innerHeight;
      if (below < 2 * innerHeight) startTransition(() => setShown(shown + step));
    }
    const frame = requestAnimationFrame(showMore);
    addEventListener('scroll', showMore);
    return () => {
      cancelAnimationFrame(frame);
      removeEventListener('scroll', showMore);
    };
  }, [shown, step, hasMore]);

  return usePrinting() ? items : items.slice(0, shown);
}
