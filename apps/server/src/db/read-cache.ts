import { setImmediate } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { Database } from './database.ts';

const MAX_BYTES = 16 * 1024 * 1024;
const SMALL_ENTRY_BYTES = 1024;

interface Keeping<T> {
  bytesOf?: (value: T) => number;
  /** For what the clock can outdate. */
  isCurrent?: (value: T) => boolean;
}

/** Gives what `load` gave for this key before, if nothing has been committed since. */
export type Remember = <T>(key: string, load: () => Promise<T>, keeping?: Keeping<T>) => Promise<T>;

export const rememberNothing: Remember = (_key, load) => load();

/**
 * Each read opens the cache once, which asks the database whether any process has written to it.
 * So nothing is ever stale, and no write has to say what it outdates.
 */
export function createReadCache(db: Database): () => Promise<Remember> {
  const entries = new LRUCache<string, { version: number; value: Promise<unknown> }>({
    maxSize: MAX_BYTES,
  });

  let openings = 0;
  function open(): Remember {
    // Where the database cannot tell, only the requests that arrived together share an answer.
    const version = db.version?.() ?? openings++;
    return async <T>(
      key: string,
      load: () => Promise<T>,
      { bytesOf, isCurrent }: Keeping<T> = {},
    ) => {
      const kept = entries.get(key);
      if (kept && kept.version === version) {
        const value = (await kept.value) as T;
        if (isCurrent?.(value) ?? true) return value;
      }
      // Kept while it loads, so that requests which arrive together share the work.
      const entry = { version, value: load() };
      entries.set(key, entry, { size: SMALL_ENTRY_BYTES });
      try {
        const value = await entry.value;
        if (bytesOf && entries.peek(key) === entry)
          entries.set(key, { ...entry }, { size: SMALL_ENTRY_BYTES + bytesOf(value) });
        return value;
      } catch (error) {
        entries.delete(key);
        throw error;
      }
    };
  }

  // Requests that arrive together share one question, which is asked after the last of them came.
  let opening: Promise<Remember> | undefined;
  return () => {
    opening ??= setImmediate().then(() => {
      opening = undefined;
      return open();
    });
    return opening;
  };
}
