import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtempDisposable, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { Services } from '../../services.ts';
import { takeSnapshot } from './take-snapshot.ts';

export const UNFINISHED = '.unfinished-backup-';
/** Larger pieces pile up in memory between collections, and smaller ones are slow. */
const PIECE_BYTES = 128 * 1024;

/** A backup is a gzipped snapshot. It takes its name only once it is whole and on disk. */
export async function writeBackup(
  services: Services,
  file: string,
  take = takeSnapshot,
): Promise<void> {
  await using scratch = await mkdtempDisposable(join(dirname(file), UNFINISHED));
  const snapshot = join(scratch.path, 'snapshot');
  const packed = join(scratch.path, 'packed');
  await take(services, snapshot);
  await pipeline(
    createReadStream(snapshot, { highWaterMark: PIECE_BYTES }),
    createGzip({ level: 3, chunkSize: PIECE_BYTES }),
    // Synced piece by piece, since an order's own sync would wait behind one large one.
    createWriteStream(packed, {
      flags: 'as',
      mode: 0o600,
      flush: true,
      highWaterMark: 8 * PIECE_BYTES,
    }),
  );
  await rename(packed, file);
}
