import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '@food-basket/api';
import { openDatabase } from '../db/database.ts';
import type { WorkerInput, WorkerMessage } from './run-in-worker.ts';
import { type Task, tasks } from './tasks.ts';

const { name, input, config, now } = workerData as WorkerInput;
const send = (message: WorkerMessage) => parentPort?.postMessage(message);

const task = await (tasks[name] as () => Promise<Task<unknown, unknown>>)();
const db = openDatabase(config);
try {
  send({
    result: await task({ config, db, clock: () => now }, input, (...progress) =>
      send({ progress }),
    ),
  });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  send({ refusal: error.body });
} finally {
  await db.close();
}
