import { Worker } from 'node:worker_threads';
import { Refusal, type RefusalBody } from '@food-basket/api';
import type { Config } from '../config.ts';
import { paths } from '../paths.ts';
import type { Services } from '../services.ts';
import type { Progress, Task, tasks } from './tasks.ts';

type TaskName = keyof typeof tasks;
type TaskNamed<Name extends TaskName> = (typeof tasks)[Name] extends () => Promise<
  Task<infer Input, infer Result>
>
  ? { input: Input; result: Result }
  : never;

export interface WorkerInput {
  name: TaskName;
  input: unknown;
  config: Config;
  now: Date;
}

export type WorkerMessage =
  { result: unknown } | { refusal: RefusalBody } | { progress: Parameters<Progress> };

/** For work on a file that someone sent. Passing either limit ends the worker, and only the worker. */
interface WorkerLimits {
  seconds: number;
  megabytes: number;
}

/** Keeps slow work (parsing, big reports, backups) from freezing the server. */
export function runInWorker<Name extends TaskName>(
  { config, clock }: Services,
  name: Name,
  input: TaskNamed<Name>['input'],
  onProgress?: Progress,
  limits?: WorkerLimits,
) {
  const workerData: WorkerInput = { name, input, config, now: clock() };
  return new Promise<TaskNamed<Name>['result']>((resolve, reject) => {
    const resourceLimits = { maxOldGenerationSizeMb: limits?.megabytes };
    const worker = new Worker(paths.worker, { workerData, resourceLimits, stderr: true });
    // What a library prints about an odd file would break the log's JSON lines.
    worker.stderr.resume();
    const giveUp = () => {
      reject(
        Object.assign(new Error(`The ${name} task took too long`), { code: 'ERR_WORKER_TIMEOUT' }),
      );
      void worker.terminate();
    };
    const timer = limits && setTimeout(giveUp, limits.seconds * 1000);
    worker
      .on('exit', () => clearTimeout(timer))
      .on('message', (message: WorkerMessage) => {
        if ('progress' in message) return onProgress?.(...message.progress);
        if ('result' in message) return resolve(message.result as never);
        const { error, message: text, ...details } = message.refusal;
        reject(new Refusal(error, text, details));
      })
      .on('error', reject)
      .on('exit', () => reject(new Error(`The ${name} task ended with no answer`)));
  });
}
