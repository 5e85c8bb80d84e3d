import { pipeline } from 'node:stream/promises';
import { IMPORT_KINDS, type ImportKind } from '@food-basket/api/staff';
import { toCsv } from '@food-basket/sheets';
import { Argument, Command } from 'commander';
import { read } from '../context.ts';
import { codeOf } from '../faults.ts';
import { exportPeople } from '../features/spreadsheets/people/export.ts';
import { exportProducts } from '../features/spreadsheets/products/export.ts';
import { withServices } from './with-services.ts';

export const exportCommand = new Command('export')
  .description('write products, or members and trade clients, as CSV on standard output')
  .addArgument(new Argument('<kind>').choices(IMPORT_KINDS))
  .action(async (kind: ImportKind) => {
    const sheet = await withServices((services) =>
      read(services, kind === 'products' ? exportProducts : exportPeople),
    );
    await pipeline([toCsv(sheet)], process.stdout).catch((error) => {
      // A reader such as `head` may have had enough.
      if (codeOf(error) !== 'EPIPE') throw error;
    });
  });
