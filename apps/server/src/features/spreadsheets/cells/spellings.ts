import { type Cell, type Reader, Unreadable } from './cell.ts';

/** A cell's value under each of two conventions, such as a decimal point and a decimal comma. */
export type Readings<T> = [first: T | undefined, second: T | undefined];

/**
 * For values that countries spell differently. A cell that both conventions can read, to different
 * values, follows the other cells of its column if they agree, and is refused otherwise.
 */
export function eitherSpelling<T>(
  readBothWays: (cell: Cell) => Readings<T>,
  ifNeither: string,
): Reader<T> {
  return (column) => {
    const readings = new Map([...new Set(column)].map((cell) => [cell, readBothWays(cell)]));
    const conventions = new Set<0 | 1>();
    for (const [first, second] of readings.values()) {
      if ((first === undefined) !== (second === undefined))
        conventions.add(first === undefined ? 1 : 0);
    }
    const [settled] = conventions.size === 1 ? conventions : [];

    return (cell) => {
      const [first, second] = readings.get(cell) ?? [];
      if (first === undefined || second === undefined || first === second)
        return first ?? second ?? new Unreadable(ifNeither);
      if (settled !== undefined) return settled === 0 ? first : second;
      return new Unreadable(
        `could be read in two ways, as ${first} or as ${second}, and no other cell in the column settles it. Write the one that you mean`,
      );
    };
  };
}
