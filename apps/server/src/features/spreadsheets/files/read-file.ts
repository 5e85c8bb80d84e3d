import { Refusal } from '@food-basket/api';
import { fileTypeFromBuffer } from 'file-type';
import type { Grid } from './grid.ts';

const WORKBOOKS = ['xlsx', 'xlsm', 'ods', 'zip', 'cfb'];

async function readByType(file: Buffer): Promise<Grid[]> {
  if (file.length === 0) return [];
  const type = (await fileTypeFromBuffer(file))?.ext ?? '';
  if (!WORKBOOKS.includes(type)) return (await import('./read-text.ts')).readText(file);
  const { readWorkbook } = await import('./read-workbook.ts');
  const { unpack } = await import('./unpack.ts');
  return readWorkbook(type === 'cfb' ? file : await unpack(file), type);
}

export const notASpreadsheet = () =>
  new Refusal(
    'invalid',
    'This file cannot be read. It must be CSV, TSV, XLSX, ODS or XLS, with no password.',
  );

/** Goes by the bytes, since a file's name is often wrong. */
export function readFile(file: Uint8Array): Promise<Grid[]> {
  return readByType(Buffer.from(file.buffer, file.byteOffset, file.length)).catch((error) => {
    throw error instanceof Refusal ? error : notASpreadsheet();
  });
}
