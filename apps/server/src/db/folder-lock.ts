import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { codeOf } from '../faults.ts';

const HELD_BY_OTHERS = {
  shared: 'A restore is under way. Try again when it has finished.',
  exclusive: 'A server is using this data. Stop it, then restore.',
};

/**
 * Everyone who opens the data shares this lock, and a restore takes it alone. It is SQLite's lock on
 * an empty file, so the system frees it however the process ends. Returns how to let go.
 */
export function lockFolder(dataDir: string, mode: 'shared' | 'exclusive'): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(join(dataDir, 'in-use.lock'), { timeout: 0 });
  try {
    lock.exec(mode === 'shared' ? 'begin; select * from sqlite_schema' : 'begin exclusive');
  } catch (error) {
    lock.close();
    throw codeOf(error) === 'SQLITE_BUSY' ? new Error(HELD_BY_OTHERS[mode]) : error;
  }
  return () => lock.close();
}
