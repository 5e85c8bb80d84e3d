import { buffer } from 'node:stream/consumers';
import { CFB } from '@e965/xlsx';
import { Refusal } from '@food-basket/api';
import { IMPORT_LIMITS } from '@food-basket/api/staff';
import { fromBufferPromise } from 'yauzl';

const MAX_PARTS = 2000;

/**
 * The same archive without compression, which the workbook reader would undo with no limit.
 * yauzl stops at the size that each part declares.
 */
export async function unpack(file: Buffer): Promise<Buffer> {
  const archive = await fromBufferPromise(file);
  const unpacked = CFB.utils.cfb_new();
  let size = 0;
  for await (const part of archive.eachEntry()) {
    size += part.uncompressedSize;
    if (size > IMPORT_LIMITS.unpackedBytes || archive.entryCount > MAX_PARTS) {
      throw new Refusal(
        'too_large',
        `The workbook unpacks to more than ${IMPORT_LIMITS.unpackedBytes / 2 ** 20} MB or ${MAX_PARTS} parts. Save just the list, as CSV.`,
      );
    }
    if (part.fileName.endsWith('/')) continue;
    CFB.utils.cfb_add(
      unpacked,
      part.fileName,
      await buffer(await archive.openReadStreamPromise(part)),
      { unsafe: true },
    );
  }
  return CFB.write(unpacked, { fileType: 'zip', type: 'buffer' });
}
