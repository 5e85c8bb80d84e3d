import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { migrate } from '../../db/migrate.ts';
import { openSqliteFile } from '../../db/sqlite.ts';
import { codeOf, isDamagedFile, reasonOf } from '../../faults.ts';
import { storageFaults } from '../books/storage-faults.ts';
import { tablesOf } from './copy-tables.ts';

const NOT_A_BACKUP = 'It is damaged, or it is not a Food Basket backup.';

/** Unpacks a backup into `target`, verifies it and brings it up to this release's format. */
export async function unpackBackup(file: string, target: string): Promise<void> {
  try {
    // gzip's checksum catches any changed or missing byte.
    await pipeline(
      createReadStream(file),
      createGunzip(),
      createWriteStream(target, { flush: true }),
    );
    const db = openSqliteFile(target);
    try {
      const tables = await tablesOf(db.reader);
      const isOurs = tables.includes('migration') && tables.includes('stock_movement');
      if (!isOurs || (await storageFaults(db.reader)).length > 0) throw new Error(NOT_A_BACKUP);
      await migrate(db);
    } finally {
      await db.close();
    }
  } catch (error) {
    const isDamaged = codeOf(error).startsWith('Z_') || isDamagedFile(error);
    throw new Error(
      `Cannot restore ${file}, so nothing was changed. ${isDamaged ? NOT_A_BACKUP : reasonOf(error)}`,
    );
  }
}
