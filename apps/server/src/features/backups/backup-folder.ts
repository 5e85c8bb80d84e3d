import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { BACKUP_KINDS, type Backup } from '@food-basket/api/staff';
import type { Config } from '../../config.ts';
import type { Services } from '../../services.ts';
import { DAY_MS } from '../../time.ts';
import type { TakeSnapshot } from './take-snapshot.ts';
import { UNFINISHED, writeBackup } from './write-backup.ts';

const NAME = new RegExp(
  `^(.{10})T(\\d\\d)-(\\d\\d)-(\\d\\d\\.\\d{3})Z-(${BACKUP_KINDS.join('|')})\\.sqlite\\.gz$`,
);
/** Of each kind but the daily ones, whose number is a setting. */
const KEPT = 5;

export const backupFolder = ({ dataDir }: Config) => join(dataDir, 'backups');

async function namesInFolder(config: Config) {
  await mkdir(backupFolder(config), { recursive: true, mode: 0o700 });
  return readdir(backupFolder(config));
}

/** Newest first. The folder is the only record, so the list cannot promise a file that is gone. */
export async function listBackups(config: Config): Promise<Backup[]> {
  const backups: Backup[] = [];
  for (const name of (await namesInFolder(config)).sort().reverse()) {
    const [, date, hour, minute, second, kind] = NAME.exec(name) ?? [];
    const file = kind && (await stat(join(backupFolder(config), name)).catch(() => undefined));
    if (!file) continue;
    const created_at = `${date}T${hour}:${minute}:${second}Z`;
    backups.push({ name, kind: kind as Backup['kind'], created_at, size_bytes: file.size });
  }
  return backups;
}

/** Backs up into the data folder, and only then drops the oldest of that kind. Returns the file. */
export async function keepBackup(
  services: Services,
  kind: Backup['kind'],
  take?: TakeSnapshot,
): Promise<string> {
  const { config, clock } = services;
  const inFolder = (name: string) => join(backupFolder(config), name);
  for (const name of await namesInFolder(config)) {
    // What a crash left behind.
    if (name.startsWith(UNFINISHED)) await removeIfOlder(inFolder(name), DAY_MS);
  }

  const name = `${clock().toISOString().replaceAll(':', '-')}-${kind}.sqlite.gz`;
  await writeBackup(services, inFolder(name), take);

  const earlier = (await listBackups(config)).filter((it) => it.kind === kind && it.name !== name);
  const kept = kind === 'daily' ? config.dailyBackups : KEPT;
  for (const old of earlier.slice(kept - 1)) await rm(inFolder(old.name), { force: true });
  return inFolder(name);
}

export async function removeIfOlder(path: string, ageMs: number): Promise<void> {
  const found = await stat(path).catch(() => undefined);
  if (found && Date.now() - found.mtimeMs > ageMs) await rm(path, { recursive: true, force: true });
}
