import { Command } from 'commander';
import { demoCommand } from './demo.ts';
import { serveCommand } from './serve.ts';
import { staffCommand } from './staff.ts';

const program = new Command('food-basket')
  .description('Baskets and trade orders for a food co-op')
  .addCommand(serveCommand)
  .addCommand(demoCommand)
  .addCommand(staffCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
