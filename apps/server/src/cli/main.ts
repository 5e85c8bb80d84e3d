import { Command } from 'commander';
import manifest from '../../../../package.json' with { type: 'json' };
import { reasonOf } from '../faults.ts';
import { backupCommand } from './backup.ts';
import { checkCommand } from './check.ts';
import { demoCommand } from './demo.ts';
import { exportCommand } from './export.ts';
import { importCommand } from './import.ts';
import { restoreCommand } from './restore.ts';
import { serveCommand } from './serve.ts';
import { staffCommand } from './staff.ts';

const program = new Command('food-basket')
  .description('Baskets and trade orders for a food co-op')
  .version(manifest.version)
  .addCommand(serveCommand)
  .addCommand(demoCommand)
  .addCommand(staffCommand)
  .addCommand(importCommand)
  .addCommand(exportCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(checkCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(reasonOf(error));
  process.exitCode = 1;
}
