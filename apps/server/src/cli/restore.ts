import { Command } from 'commander';
import { readConfig } from '../config.ts';
import { restore } from '../features/backups/restore.ts';

export const restoreCommand = new Command('restore')
  .description('replace all data with a backup’s, keeping what it replaces; stop the server first')
  .argument('<file>')
  .action(async (file: string) => {
    const kept = await restore(readConfig(process.env), file);
    console.log(`Restored ${file}`);
    if (kept) console.log(`What it replaced is kept in ${kept}`);
  });
