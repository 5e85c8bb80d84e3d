import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

const MAIN = join(import.meta.dirname, '../../src/cli/main.ts');

export const onPostgres = Boolean(process.env.TEST_POSTGRES_URL);

/** A folder that goes when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'food-basket-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The command in a process of its own, which inherits none of this one's settings. */
function start(args, env) {
  const child = spawn(process.execPath, [MAIN, ...args], {
    env: { NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE, ...env },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) {
    child[name].setEncoding('utf8').on('data', (text) => {
      output[name] += text;
    });
  }
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await ended;
  });
  return { child, output, ended };
}

/** Runs `food-basket ARGS` to its end, and gives its exit code and output. */
export function command(args, env, input = '') {
  const { child, ended } = start(args, env);
  child.stdin.end(input);
  return ended;
}

/** `food-basket serve` on the real clock. `end` sends it a signal and waits for it. */
export async function serveProcess(env) {
  const { child, output, ended } = start(['serve'], env);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const found = /(\S+)\/admin\/\n/.exec(output.stdout);
      if (found) resolve(found[1]);
    });
    ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  return {
    url,
    pid: child.pid,
    output,
    end(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
