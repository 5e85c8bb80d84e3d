import { setImmediate, setTimeout } from 'node:timers/promises';
import { Refusal } from '@food-basket/api';
import type Sqlite from 'better-sqlite3';

const LOCK_WAIT_MS = 30_000;
const LOCK_RETRY_MS = 5;
/** A batch takes on no more writes after this long, so that reads get their turn. */
const BATCH_MS = 25;

interface Waiting {
  work: () => Promise<unknown>;
  resolve: (value: unknown) => void;
  reject: (error: unknown) => void;
}

/**
 * Runs writes one at a time. Those that wait together share one commit, and so one sync to disk.
 * None is answered before the commit.
 */
export function createWriteQueue(connection: Sqlite.Database) {
  const begin = connection.prepare('begin immediate');
  const commit = connection.prepare('commit');
  const changeCount = connection.prepare('select total_changes()').pluck();
  const waiting: Waiting[] = [];
  let draining: Promise<void> | undefined;

  async function takeLock() {
    const deadline = performance.now() + LOCK_WAIT_MS;
    for (;;) {
      try {
        return begin.run();
      } catch (error) {
        if (!(error as { code?: string }).code?.startsWith('SQLITE_BUSY')) throw error;
        if (performance.now() > deadline)
          throw new Refusal('unavailable', 'The database is busy. Try again in a moment.');
        await setTimeout(LOCK_RETRY_MS);
      }
    }
  }

  async function runBatch() {
    const batch = waiting.splice(0, 1);
    try {
      await takeLock();
      const deadline = performance.now() + BATCH_MS;
      const answers = [];
      for (const write of batch) {
        const changesBefore = changeCount.get();
        try {
          const value = await write.work();
          answers.push(() => write.resolve(value));
        } catch (error) {
          // Most refusals come before any change. For the rest, running the earlier writes again
          // costs less than a savepoint for every write would.
          if (!(error instanceof Refusal) || changeCount.get() !== changesBefore) {
            waiting.unshift(...batch.slice(0, -1));
            return write.reject(error);
          }
          answers.push(() => write.reject(error));
        }
        if (performance.now() > deadline) break;
        // Under load, more have arrived while these ran.
        if (waiting.length === 0) await setImmediate();
        batch.push(...waiting.splice(0, 1));
      }
      commit.run();
      for (const answer of answers) answer();
    } catch (error) {
      for (const write of batch) write.reject(error);
    } finally {
      if (connection.inTransaction) connection.exec('rollback');
    }
  }

  async function drain() {
    while (waiting.length > 0) {
      // Lets the requests that have already arrived join the batch.
      await setImmediate();
      await runBatch();
    }
    draining = undefined;
  }

  return {
    run<T>(work: () => Promise<T>): Promise<T> {
      return new Promise<T>((resolve, reject) => {
        waiting.push({ work, resolve: resolve as Waiting['resolve'], reject });
        draining ??= drain();
      });
    },
    drained: async () => draining,
  };
}
