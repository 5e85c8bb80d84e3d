import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { root, runWorkspace } from './commands.ts';

export const webApps = {
  app: { workspace: 'apps/mobile', script: 'export:web' },
  dashboard: { workspace: 'apps/dashboard', script: 'build' },
};
type WebApp = keyof typeof webApps;

const notSource = new Set(['node_modules', 'dist', 'test', 'ios', 'android']);

function filesIn(pattern: string | string[], skipped = new Set<string>()) {
  return globSync(pattern, {
    cwd: root,
    withFileTypes: true,
    exclude: (entry) => skipped.has(entry.name),
  })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}

function fingerprint(workspace: string) {
  const hash = createHash('sha256');
  for (const file of filesIn(['package-lock.json', 'packages/**', `${workspace}/**`], notSource)) {
    hash.update(file.slice(root.length)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** The server sends these siblings as they are, so it never compresses a bundle itself. */
async function precompress(file: string) {
  const content = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

async function ensureWebApp(name: WebApp) {
  const { workspace, script } = webApps[name];
  const stamp = join(root, workspace, 'dist/.sources');
  const sources = fingerprint(workspace);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) return;
  console.error(`Building the ${name}`);
  await runWorkspace(workspace, script, { isSetup: true, env: { NODE_ENV: 'production' } });
  await Promise.all(filesIn(`${workspace}/dist/**/*.{js,css,svg,ttf}`).map(precompress));
  writeFileSync(stamp, sources);
}

export async function ensureWebApps(names = Object.keys(webApps)) {
  await Promise.all(names.map((name) => ensureWebApp(name as WebApp)));
}
