import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';

const cacheFolder = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'food-basket');

/**
 * Puts a conda-forge package in the user's cache folder, once.
 * @param {string} spec such as `nodejs=24`
 * @returns {string | undefined} its programs' folder, or nothing when it cannot be installed
 */
export function condaPrograms(spec) {
  const prefix = join(cacheFolder, spec.replace('=', '-'));
  // Written last, so that an interrupted install is done again.
  const finished = join(prefix, '.finished');
  if (!existsSync(finished)) {
    if (spawnSync('micromamba', ['--version']).status !== 0) return undefined;
    console.error(`Installing ${spec} in ${prefix}`);
    mkdirSync(cacheFolder, { recursive: true });
    rmSync(prefix, { recursive: true, force: true });
    const args = ['create', '--yes', '--quiet', '--prefix', prefix, '-c', 'conda-forge', spec];
    if (spawnSync('micromamba', args, { stdio: ['ignore', 2, 2] }).status !== 0) return undefined;
    writeFileSync(finished, '');
  }
  return join(prefix, 'bin');
}
