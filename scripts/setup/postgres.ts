import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, globSync, mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { condaPrograms } from '../launcher/conda.js';
import { findOnPath, installFromDebian, isRootUser, TaskFailure } from './commands.ts';

function findPrograms() {
  const initdb = findOnPath('initdb') ?? globSync('/usr/lib/postgresql/*/bin/initdb').sort().at(-1);
  return initdb && dirname(initdb);
}

async function ensurePrograms() {
  if (!findPrograms()) await installFromDebian('postgresql');
  const programs = findPrograms() ?? condaPrograms('postgresql');
  if (!programs) throw new TaskFailure('Install PostgreSQL, or put micromamba on the PATH.');
  return programs;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return isRootUser ? { uid: id('-u'), gid: id('-g') } : undefined;
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await promisify(server.close.bind(server))();
  return port;
}

/** Starts a throw-away cluster on loopback. `settings` are lines of postgresql.conf. */
export async function startPostgres(settings: string[] = []) {
  const programs = await ensurePrograms();
  const folder = mkdtempSync(join(tmpdir(), 'food-basket-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const call = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', folder, ...args], { ...user, cwd: folder });

  const port = await freePort();
  const options = [`port=${port}`, 'listen_addresses=127.0.0.1', 'unix_socket_directories=']
    .concat(settings)
    .map((setting) => `-c ${setting}`)
    .join(' ');
  const start = () => call('pg_ctl', 'start', '--wait', '-l', join(folder, 'log'), '-o', options);
  const crash = () => call('pg_ctl', 'stop', '--wait', '--mode=immediate');

  await call('initdb', '-U', 'postgres', '--auth=trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      await crash();
      rmSync(folder, { recursive: true });
    },
  };
}
