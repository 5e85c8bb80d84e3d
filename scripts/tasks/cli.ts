import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { root } from '../setup/commands.ts';
import { ensureWebApps } from '../setup/web-apps.ts';

/** Runs the `food-basket` command from source, in this process, so that signals reach it. */
export default async function cli(args: string[]) {
  const serves = args[0] === 'serve' || args[0] === 'demo';
  if (serves && !args.includes('--help')) await ensureWebApps();
  const entry = join(root, 'apps/server/src/cli/main.ts');
  process.argv = [process.execPath, entry, ...args];
  await import(pathToFileURL(entry).href);
}
