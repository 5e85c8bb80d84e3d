import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { dateOf } from '@food-basket/rules';
import { read } from '../../context.ts';
import { codeOf } from '../../faults.ts';
import type { Services } from '../../services.ts';
import { MINUTE_MS, toWallTime } from '../../time.ts';
import { backUpWhileServing } from './back-up-while-serving.ts';
import { listBackups, removeIfOlder } from './backup-folder.ts';

/** A claim that is this old belongs to a process that died. */
const CLAIM_MS = 30 * MINUTE_MS;

function isDue(services: Services) {
  return read(services, async ({ settings, today }) =>
    (await listBackups(services.config)).every(
      ({ kind, created_at }) =>
        kind !== 'daily' || dateOf(toWallTime(created_at, settings.time_zone)) !== today,
    ),
  );
}

/** Makes today's backup unless it is there. Of the processes that share the folder, one does. */
export async function backUpDaily(services: Services): Promise<void> {
  if (services.config.dailyBackups === 0 || !(await isDue(services))) return;
  const claim = join(services.config.dataDir, 'daily-backup.claim');
  await removeIfOlder(claim, CLAIM_MS);
  try {
    await mkdir(claim);
  } catch (error) {
    if (codeOf(error) === 'EEXIST') return;
    throw error;
  }
  try {
    if (await isDue(services)) await backUpWhileServing(services, 'daily');
  } finally {
    await rm(claim, { recursive: true, force: true });
  }
}
