import { MAX_UNITS } from './quantities.ts';

interface Share {
  id: string;
  qty: number;
}

/**
 * How many of `missing` units each share goes without. Each unit is taken from whoever has the most
 * left, so that as many as possible still get some. A later group gives only once the earlier is empty.
 */
export function spreadShortage(
  groups: readonly (readonly Share[])[],
  missing: number,
): Map<string, number> {
  const cuts = new Map<string, number>();
  let left = missing;
  for (const shares of groups) {
    for (let level = MAX_UNITS; level > 0; level--) {
      for (const { id, qty } of shares) {
        if (left <= 0) return cuts;
        if (qty < level) continue;
        cuts.set(id, qty - level + 1);
        left--;
      }
    }
  }
  return cuts;
}
