import { globSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ensureChromium } from '../setup/chromium.ts';
import { root, runTool, runWorkspace, step, TaskFailure } from '../setup/commands.ts';
import { startPostgres } from '../setup/postgres.ts';
import { ensureWebApps } from '../setup/web-apps.ts';
import { tryPackage } from './try-package.ts';

const parts: Record<string, (args: string[]) => Promise<void>> = {
  lint: () => runTool('biome', ['check', '--error-on-warnings']),

  async types() {
    // Several checkers in one project would each work out the same endpoint types.
    const check = (project: string) => runTool('tsc', ['--checkers', '1', '--project', project]);
    await Promise.all(globSync('{*,apps/*}/tsconfig.json', { cwd: root }).map(check));
  },

  server: (args) => runTool('vitest', ['run', ...args], { env: { TEST_POSTGRES_URL: undefined } }),

  native: (args) => runTool('jest', args, { cwd: 'apps/mobile' }),

  async browser(args) {
    await Promise.all([ensureChromium(), ensureWebApps()]);
    await runTool('playwright', ['test', '--config', 'e2e', ...args]);
  },

  async postgres(args) {
    const cluster = await startPostgres(['fsync=off', 'max_connections=300']);
    // Ctrl+C ends the tests; this process stays to remove the cluster.
    process.on('SIGINT', () => {});
    try {
      await runTool('vitest', ['run', '--project', 'server', ...args], {
        env: { TEST_POSTGRES_URL: cluster.url },
      });
    } finally {
      await cluster.remove();
    }
  },

  package: tryPackage,

  async bundles() {
    await runWorkspace('apps/mobile', 'export:native');
    await runTool('expo', ['prebuild', '--no-install', '--clean'], { cwd: 'apps/mobile' });
    for (const platform of ['ios', 'android']) {
      rmSync(join(root, 'apps/mobile', platform), { recursive: true });
    }
  },
};

const everyday = ['lint', 'types', 'server', 'native', 'browser'];

/** `npm test` runs the everyday parts; `npm test -- PART ARGS` runs one. */
export default async function test([only, ...args]: string[]) {
  // The tests start hundreds of processes and threads on the same code.
  process.env.NODE_COMPILE_CACHE ??= join(root, '.cache/compiled');
  for (const name of only ? [only] : everyday) {
    const part = parts[name];
    if (!part) throw new TaskFailure(`Name a part: ${Object.keys(parts).join(', ')}.`);
    await step(name, () => part(args));
  }
}
