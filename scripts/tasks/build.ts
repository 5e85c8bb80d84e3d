import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build as bundle } from 'esbuild';
import { root } from '../setup/commands.ts';
import { ensureWebApps, webApps } from '../setup/web-apps.ts';

/** Fills dist/ with what the package ships: Node refuses to run TypeScript once it is installed. */
export default async function build() {
  await ensureWebApps();
  const dist = join(root, 'dist');
  rmSync(dist, { recursive: true, force: true });
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  await bundle({
    absWorkingDir: root,
    entryPoints: { cli: 'apps/server/src/cli/main.ts', worker: 'apps/server/src/worker/main.ts' },
    outdir: dist,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node24',
    external: Object.keys(dependencies),
  });
  for (const [name, { workspace }] of Object.entries(webApps)) {
    cpSync(join(root, workspace, 'dist'), join(dist, name), { recursive: true });
  }
}
