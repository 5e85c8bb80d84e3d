// Plain JavaScript with no dependency: this runs on whatever Node the machine has.
import { spawn } from 'node:child_process';
import { constants } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { condaPrograms } from './conda.js';

/** Given the room, V8 keeps 128 MB for new objects, and lets its heap grow fourfold between collections. */
const MEMORY_FLAGS = ['--max-semi-space-size=4', '--heap-growing-percent=30'];

/** Without this, glibc lets every thread that has hashed a password keep those 19 MB for good. */
const env = { MALLOC_MMAP_THRESHOLD_: String(64 * 1024), ...process.env };

/**
 * Argon2 came to node:crypto in 24.7.
 * @param {string} version
 */
export function isNewEnough(version) {
  const [major = 0, minor = 0] = version.split('.').map(Number);
  return major > 24 || (major === 24 && minor >= 7);
}

/**
 * Imports a module on a Node that is new enough, starting this command again on one if need be.
 * @param {URL} entry
 */
export async function launch(entry) {
  if (!isNewEnough(process.versions.node)) return relaunch();
  const { execPath, execArgv, argv } = process;
  if (!MEMORY_FLAGS.every((flag) => execArgv.includes(flag)) && process.platform !== 'win32') {
    process.execve?.(execPath, [execPath, ...MEMORY_FLAGS, ...execArgv, ...argv.slice(1)], env);
  }
  process.env.PATH = `${dirname(process.execPath)}${delimiter}${process.env.PATH}`;
  // A launcher that is killed outright must not leave a server behind.
  process.once('disconnect', () => process.kill(process.pid, 'SIGTERM'));
  process.channel?.unref();
  await import(entry.href);
}

function relaunch() {
  const programs = process.send ? undefined : condaPrograms('nodejs=24');
  if (!programs) {
    console.error(
      `Food Basket needs Node 24.7 or later, and this is ${process.versions.node}. ` +
        'Install it from https://nodejs.org, or put micromamba on the PATH and it is fetched for you.',
    );
    process.exit(1);
  }
  const child = spawn(join(programs, 'node'), [...MEMORY_FLAGS, ...process.argv.slice(1)], {
    env,
    stdio: ['inherit', 'inherit', 'inherit', 'ipc'],
  });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => child.kill(signal));
  }
  child.on('exit', (code, signal) => {
    process.exit(signal ? 128 + constants.signals[signal] : code);
  });
}
