import { existsSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { Config } from '../../config.ts';
import { lockFolder } from '../../db/folder-lock.ts';
import { openSqliteFile, sqliteFile } from '../../db/sqlite.ts';
import { isDamagedFile } from '../../faults.ts';
import type { Clock } from '../../services.ts';
import { keepBackup } from './backup-folder.ts';

const logsOf = (dataDir: string) => ['-wal', '-shm'].map((end) => sqliteFile(dataDir) + end);

/** Puts an unpacked backup in place with one rename. Returns where the old data is kept. */
export async function restoreSqlite(config: Config, clock: Clock, unpacked: string) {
  const unlock = lockFolder(config.dataDir, 'exclusive');
  try {
    const file = sqliteFile(config.dataDir);
    const kept = existsSync(file) ? await keepCurrent(config, clock) : undefined;
    // A log of the old database would be replayed into the new one.
    for (const log of logsOf(config.dataDir)) await rm(log, { force: true });
    await rename(unpacked, file);
    return kept;
  } finally {
    unlock();
  }
}

async function keepCurrent(config: Config, clock: Clock): Promise<string> {
  try {
    const db = openSqliteFile(sqliteFile(config.dataDir));
    return await keepBackup({ config, db, clock }, 'before-restore').finally(() => db.close());
  } catch (error) {
    if (!isDamagedFile(error)) throw error;
    // A damaged database cannot be backed up, and is the very reason to restore.
    return setAside(config);
  }
}

async function setAside({ dataDir }: Config) {
  const folder = await mkdtemp(join(dataDir, 'damaged-'));
  for (const file of [sqliteFile(dataDir), ...logsOf(dataDir)].filter(existsSync)) {
    await rename(file, join(folder, basename(file)));
  }
  return folder;
}
