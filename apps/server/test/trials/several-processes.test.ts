import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { freshDatabase } from '../kit/database.ts';
import { checkedClient, PASSWORD, refusal } from '../kit/index.ts';
import { command, onPostgres, scratchFolder, serveProcess } from '../kit/process.ts';
import { openMarket } from './kit/market.ts';

const twoServers = (env) => Promise.all([serveProcess(env), serveProcess(env)]);

describe.runIf(onPostgres)('two processes on one PostgreSQL', () => {
  test('share sessions, wrong passwords and the request limit', async () => {
    const market = await openMarket({ buyers: 2 });
    const [chef, member] = market.people;
    const servers = await twoServers({ ...market.env, RATE_LIMIT: '10' });
    const on = (index, token?) => checkedClient(servers[index % 2].url, token);
    const signIn = (index, password) =>
      on(index)('signIn', { body: { email: chef.email, password } });

    const { token } = await signIn(0, PASSWORD);
    await on(1, token)('signOut');
    expect(await refusal(on(0, token)('getSession'))).toMatchObject({ status: 401 });

    for (let index = 0; index < 10; index++) {
      expect(await refusal(signIn(index, 'a wrong guess'))).toMatchObject({ status: 401 });
    }
    expect(await refusal(signIn(0, PASSWORD))).toMatchObject({ status: 429 });

    for (let index = 0; index < 10; index++) await on(index, member.token)('getSession');
    for (const index of [0, 1]) {
      expect(await refusal(on(index, member.token)('getSession'))).toMatchObject({ status: 429 });
    }
  });

  test('start together on an empty database, and make one daily backup', async () => {
    const database = await freshDatabase();
    onTestFinished(database.drop);
    const env = { PORT: '0', DATA_DIR: scratchFolder(), DATABASE_URL: database.url };
    const backups = () => readdirSync(join(env.DATA_DIR, 'backups')).join();

    const servers = await twoServers(env);
    await vi.waitFor(() => expect(backups()).toContain('daily'), { timeout: 60_000 });
    for (const server of servers) {
      const { code, stderr } = await server.end();
      expect([code, stderr.includes('"error"')]).toEqual([0, false]);
    }
    expect(backups()).toMatch(/^[^,]+-daily\.sqlite\.gz$/);
    expect(await command(['check'], env)).toMatchObject({ code: 0 });
  });
});
