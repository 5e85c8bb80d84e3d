import { existsSync, statSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { Command } from 'commander';
import { sqliteFile } from '../db/sqlite.ts';
import { reasonOf } from '../faults.ts';
import { writeBackup } from '../features/backups/write-backup.ts';
import { withExistingData } from './with-services.ts';

export const backupCommand = new Command('backup')
  .description('write all data, pictures included, to one file; works while serving')
  .argument('<file>', 'such as coop.sqlite.gz')
  .action((name: string) =>
    withExistingData(async (services) => {
      const file = resolve(name);
      if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}`);
      if (existsSync(file) && !statSync(file).isFile()) throw new Error(`${file} is not a file`);
      if (file.replace(/-(wal|shm)$/, '') === sqliteFile(services.config.dataDir)) {
        throw new Error('That is the database itself. Choose another name.');
      }
      await writeBackup(services, file).catch((error) => {
        throw new Error(`Cannot back up to ${file}: ${reasonOf(error)}`);
      });
      console.log(`Backed up to ${file}`);
    }),
  );
