import { mkdir, mkdtempDisposable } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../../config.ts';
import type { Clock } from '../../services.ts';
import { restorePostgres } from './restore-postgres.ts';
import { restoreSqlite } from './restore-sqlite.ts';
import { unpackBackup } from './unpack-backup.ts';

/** Replaces all data with a backup's. Returns where the old data is kept, if there was any. */
export async function restore(config: Config, file: string, clock: Clock = () => new Date()) {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  await using scratch = await mkdtempDisposable(join(config.dataDir, '.restoring-'));
  const unpacked = join(scratch.path, 'backup.sqlite');
  await unpackBackup(file, unpacked);
  return await (config.databaseUrl ? restorePostgres : restoreSqlite)(config, clock, unpacked);
}
