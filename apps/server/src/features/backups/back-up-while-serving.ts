import type { Backup } from '@food-basket/api/staff';
import type { Services } from '../../services.ts';
import { runInWorker } from '../../worker/run-in-worker.ts';
import { keepBackup } from './backup-folder.ts';

/** Only the snapshot would block, so the worker's memory is free again before the packing starts. */
export function backUpWhileServing(services: Services, kind: Backup['kind']): Promise<string> {
  return keepBackup(services, kind, (from, file) => runInWorker(from, 'takeSnapshot', file));
}
