import type { Services } from '../services.ts';

export type Progress = (done: number, total: number) => void;

/** Runs in a thread of its own, with its own connection. Input and result must survive a structured clone. */
export type Task<Input, Result> = (
  services: Services,
  input: Input,
  progress: Progress,
) => Promise<Result>;

/** Each is imported only in the worker that runs it, so the server never loads its libraries. */
export const tasks = {
  takeSnapshot: async () => (await import('../features/backups/take-snapshot.ts')).takeSnapshot,
  planImport: async () => (await import('../features/spreadsheets/plan-import.ts')).planImport,
} satisfies Record<string, () => Promise<Task<never, unknown>>>;
