import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { parseEnv } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { condaPrograms } from '../../../../scripts/launcher/conda.js';
import { findOnPath } from '../../../../scripts/setup/commands.ts';
import { freePort } from '../../../../scripts/setup/postgres.ts';
import { startCoop } from '../kit/index.ts';
import { scratchFolder } from '../kit/process.ts';

const deployed = (name) =>
  readFileSync(new URL(`../../../../deploy/${name}`, import.meta.url), 'utf8');
const DOMAIN = 'baskets.example.org';

function findCaddy() {
  const folder = findOnPath('caddy') ? undefined : condaPrograms('caddy');
  return folder ? join(folder, 'caddy') : findOnPath('caddy');
}

/** The shipped Caddyfile, on loopback and with a certificate from Caddy's own authority. */
async function startCaddy(upstream) {
  const [folder, port] = [scratchFolder(), await freePort()];
  const options = `{
    admin off
    local_certs
    skip_install_trust
    auto_https disable_redirects
    default_bind 127.0.0.1
    https_port ${port}\n}\n`;
  const file = join(folder, 'Caddyfile');
  writeFileSync(file, options + deployed('Caddyfile').replace('127.0.0.1:4000', upstream));
  const caddy = spawn(findCaddy(), ['run', '--config', file], {
    env: { HOME: folder },
    stdio: 'ignore',
  });
  const ended = once(caddy, 'exit');
  onTestFinished(() => caddy.kill('SIGKILL') && ended);

  return async (path, { body, headers, ...rest } = {}) => {
    const sent = request({
      host: '127.0.0.1',
      port,
      path,
      servername: DOMAIN,
      ca: readFileSync(join(folder, '.local/share/caddy/pki/authorities/local/root.crt')),
      method: body ? 'POST' : 'GET',
      headers: { host: DOMAIN, 'content-type': 'application/json', ...headers },
      ...rest,
    });
    const [response] = await once(sent.end(JSON.stringify(body)), 'response');
    return { status: response.statusCode, headers: response.headers, body: await text(response) };
  };
}

test.runIf(process.platform === 'linux' && findCaddy())(
  'the shipped Caddyfile and settings give HTTPS, and each caller’s own address',
  async () => {
    const coop = await startCoop({ env: parseEnv(deployed('food-basket.env')) });
    onTestFinished(() => coop.close());
    const send = await startCaddy(new URL(coop.url).host);

    const health = await vi.waitFor(() => send('/health'), { timeout: 60_000 });
    expect(health.status).toBe(200);
    expect(health.headers['strict-transport-security']).toMatch(/^max-age=31536000/);
    expect(health.headers['content-security-policy']).toContain('upgrade-insecure-requests');

    await send('/auth/sign-in', {
      body: { email: 'nobody@example.org', password: 'a wrong guess' },
      localAddress: '127.0.0.7',
      headers: { 'x-forwarded-for': '127.0.0.99' },
    });
    const counted = coop.services.db.reader.selectFrom('sign_in_failure').select('address');
    expect(await counted.execute()).toEqual([{ address: '127.0.0.7' }]);
  },
);
