import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, vi } from 'vitest';
import { freePort } from '../../../../scripts/setup/postgres.ts';
import { readConfig } from '../../src/config.ts';
import { checkedClient, PASSWORD, refusal, test } from '../kit/index.ts';
import { command, scratchFolder, serveProcess } from '../kit/process.ts';

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'not a host'],
  ['DATABASE_URL', 'mysql://root:hunter2@db/coop'],
  ['PUBLIC_URL', 'baskets.example.org'],
  ['PUBLIC_URL', 'https://example.org/baskets'],
  ['SMTP_URL', 'hunter2@mail.example.org'],
  ['TRUST_PROXY', 'perhaps'],
  ['RATE_LIMIT', '0'],
  ['DAILY_BACKUPS', '-1'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name, without repeating it', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(
    new RegExp(`^${name} must be (?!.*hunter2).+$`),
  );
});

test.each([
  ['', 0],
  ['false', 0],
  ['true', 1],
  ['2', 2],
  ['127.0.0.1, 10.0.0.0/8', ['127.0.0.1', '10.0.0.0/8']],
  ['loopback', ['loopback']],
])('TRUST_PROXY=%s means %j', (value, expected) => {
  expect(readConfig({ TRUST_PROXY: value }).trustProxy).toEqual(expected);
});

test('whatever stops the start says so in one line', async ({ coop }) => {
  const file = join(scratchFolder(), 'a-file');
  writeFileSync(file, '');
  const nobodyThere = `postgres://coop:hunter2@127.0.0.1:${await freePort()}/coop`;
  const cases = [
    [{ PORT: 'eighty' }, /^PORT must be a number from 0 to 65535\n$/],
    [{ PORT: new URL(coop.url).port }, /^Port \d+ on 127.0.0.1 is already in use\..*\n$/],
    [{ DATA_DIR: join(file, 'data') }, /^Cannot write to .*a-file.data \(DATA_DIR\).*\n$/],
    [
      { DATABASE_URL: nobodyThere },
      /^Cannot use the database at DATABASE_URL: connect ECONNREFUSED [\d.:]+\n$/,
    ],
  ];
  await Promise.all(
    cases.map(async ([env, line]) => {
      const ended = await command(['serve'], { ...coop.env, ...env });
      expect(ended).toEqual({ code: 1, stdout: '', stderr: expect.stringMatching(line) });
    }),
  );
});

test('SIGTERM finishes a request under way, and does not wait for an idle connection', async ({
  coop,
}) => {
  const server = await serveProcess(coop.env);
  const { port } = new URL(server.url);
  const [slow, idle] = [connect(port, '127.0.0.1'), connect(port, '127.0.0.1')];
  const body = JSON.stringify({ name: 'Late arrivals' });
  slow.write(
    `POST /staff/categories HTTP/1.1\r\nhost: coop\r\nauthorization: Bearer ${coop.staff.token}\r\n` +
      `content-type: application/json\r\ncontent-length: ${body.length}\r\nexpect: 100-continue\r\n\r\n`,
  );
  await once(slow, 'readable');
  const hungUp = once(idle.resume(), 'close');

  const ended = server.end('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), {
    timeout: 15_000,
  });
  server.end('SIGTERM');
  slow.write(body);

  expect(await text(slow)).toMatch(/200 OK.*Late arrivals/s);
  await hungUp;
  expect(await ended).toMatchObject({ code: 0 });
});

test('the log is JSON lines with no password, token, e-mail address or link secret', async ({
  coop,
}) => {
  const member = await coop.addMember();
  const server = await serveProcess({ ...coop.env, LOG_LEVEL: 'debug' });
  const signIn = (password) =>
    checkedClient(server.url)('signIn', { body: { email: member.email, password } });
  const { token } = await signIn(PASSWORD);
  await refusal(signIn('a-mistyped-password'));
  await refusal(checkedClient(server.url, token)('listBackups'));
  for (const path of [
    '/calendars/link-secret/baskets.ics',
    '/app/x?key=link-secret',
    '/link-secret%',
  ]) {
    await fetch(server.url + path);
  }
  await fetch(`${server.url}/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password": ${PASSWORD}`,
  });

  const { stdout, stderr } = await server.end();
  for (const secret of [PASSWORD, 'a-mistyped-password', token, member.email, 'link-secret']) {
    expect(stdout + stderr).not.toContain(secret);
  }
  const lines = stderr
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        level: 'info',
        route: '/auth/sign-in',
        status: 401,
        ip: '127.0.0.1',
      }),
      expect.objectContaining({
        level: 'info',
        route: '/staff/backups',
        status: 403,
        account: member.id,
      }),
    ]),
  );
});
