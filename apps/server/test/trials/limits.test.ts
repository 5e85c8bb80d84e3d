import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { bytes, pathOf } from '@food-basket/api';
import { allEndpoints } from '@food-basket/api/staff';
import { expect, onTestFinished, test } from 'vitest';
import { startCoop } from '../kit/index.ts';
import { serveProcess } from '../kit/process.ts';
import { routesWhere, sharedCoop } from './kit/routes.ts';
import { send } from './kit/send.ts';

const MB = 1024 * 1024;
const BODY_LIMIT = MB / 2;
const coop = sharedCoop();

function sendHead(url, endpoint, token, header) {
  const socket = connect(new URL(url).port, '127.0.0.1').on('error', () => {});
  const type = endpoint.body === bytes ? 'octet-stream' : 'json';
  const params = new Proxy({}, { get: () => 'x' });
  socket.write(
    `${endpoint.method} ${pathOf(endpoint, { params })} HTTP/1.1\r\nhost: coop\r\n` +
      `authorization: Bearer ${token}\r\ncontent-type: application/${type}\r\n${header}\r\n\r\n`,
  );
  return socket;
}

test('every route refuses a body past its limit before a byte of it is sent', async () => {
  const callers = { trade: await coop.addChef(), staff: coop.staff };
  const member = await coop.addMember();
  for (const name of routesWhere(({ body }) => body)) {
    const endpoint = allEndpoints[name];
    const { token } = callers[endpoint.access] ?? member;
    const length = (endpoint.bodyLimit ?? BODY_LIMIT) + 1;
    const socket = sendHead(coop.url, endpoint, token, `content-length: ${length}`);
    expect(String(await once(socket, 'data')), name).toMatch(/^HTTP\/1.1 413/);
    socket.destroy();
  }
});

test('endless bodies, deep nesting and endless lists are refused, and memory stays flat', async () => {
  const { token } = await coop.addChef();
  const server = await serveProcess(coop.env);
  const { placeOrder } = allEndpoints;
  const memory = () => Number(execFileSync('ps', ['-o', 'rss=', '-p', String(server.pid)])) * 1024;
  const chunk = `${MB.toString(16)}\r\n${' '.repeat(MB)}\r\n`;
  const hostile = [
    `{"lines":${'['.repeat(200_000)}${']'.repeat(200_000)}}`,
    `{"lines":[${'{"note":'.repeat(50_000)}1${'}'.repeat(50_000)}]}`,
    `{"lines":[${'{},'.repeat(150_000)}{}]}`,
    JSON.stringify(Object.fromEntries(Array.from({ length: 40_000 }, (_, key) => [`k${key}`, 0]))),
  ];

  async function round() {
    const socket = sendHead(server.url, placeOrder, token, 'transfer-encoding: chunked').resume();
    let sent = 0;
    while (sent < 256 && !(await new Promise((written) => socket.write(chunk, written)))) sent++;
    expect(sent, 'megabytes taken before the server hung up').toBeLessThan(256);
    for (const body of hostile) {
      const { status, text } = await send(server, placeOrder, { body }, token);
      expect([status, text.length < 1000]).toEqual([400, true]);
    }
  }

  // The heap grows to its working size first.
  for (let count = 0; count < 10; count++) await round();
  const warm = memory();
  for (let count = 0; count < 20; count++) await round();
  expect(memory() - warm).toBeLessThan(150 * MB);
});

test('past the request limit a person or an address gets 429 and a time, and others are served', async () => {
  const limited = await startCoop({ env: { RATE_LIMIT: '10' } });
  onTestFinished(() => limited.close());
  const [busy, calm] = [await limited.addMember(), await limited.addMember()];
  const get = (token) =>
    fetch(`${limited.url}/profile`, { headers: { authorization: `Bearer ${token}` } });
  async function statuses(token, times) {
    const answers = await Promise.all(Array.from({ length: times }, () => get(token)));
    const groups = Object.entries(Object.groupBy(answers, ({ status }) => status));
    return Object.fromEntries(groups.map(([status, alike]) => [status, alike.length]));
  }

  expect(await statuses(busy.token, 40)).toEqual({ 200: 10, 429: 30 });
  expect(await statuses('made-up', 60)).toEqual({ 401: 50, 429: 10 });
  expect(await statuses(calm.token, 10)).toEqual({ 200: 10 });
  expect(Number((await get(busy.token)).headers.get('retry-after'))).toBeGreaterThan(0);
});
