import { Command } from 'commander';
import { readConfig } from '../config.ts';
import { createSetUpLink } from '../features/first-run/set-up.ts';
import { startServer } from '../server.ts';
import { untilStopped } from './until-stopped.ts';

export const serveCommand = new Command('serve')
  .description('serve your co-op')
  .action(async () => {
    const config = readConfig(process.env);
    const server = await startServer(config);
    const stopped = untilStopped();
    console.log(`App:       ${config.publicUrl}/app/`);
    console.log(`Dashboard: ${config.publicUrl}/admin/`);
    const setUpLink = await createSetUpLink(server.services);
    if (setUpLink)
      console.log(`\nOpen this one-time link to create the first staff account:\n${setUpLink}`);
    await stopped;
    await server.close();
  });
