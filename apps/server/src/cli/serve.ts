import { Command } from 'commander';
import { readConfig } from '../config.ts';
import { startServer } from '../server.ts';
import { untilStopped } from './until-stopped.ts';

export const serveCommand = new Command('serve')
  .description('serve your co-op')
  .action(async () => {
    const config = readConfig(process.env);
    const server = await startServer(config);
    console.log(`App:       ${config.publicUrl}/app/`);
    console.log(`Dashboard: ${config.publicUrl}/admin/`);
    await untilStopped();
    await server.close();
  });
