import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../../../scripts/setup/postgres.ts';
import { checkedClient, refusal } from '../kit/index.ts';
import { command, onPostgres, scratchFolder, serveProcess } from '../kit/process.ts';
import { expectWholeWrites, openMarket, refusalsOf, startLoad } from './kit/market.ts';

const DISK_BYTES = 32 * 1024 * 1024;
const DISK_FULL = 'The server’s disk is full or faulty. Tell the co-op.';

test.skipIf(onPostgres)(
  'on a full disk writes are refused and reads go on, and space brings it back',
  async ({ skip }) => {
    const disk = scratchFolder();
    const mount = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_BYTES}`, 'tmpfs', disk]);
    skip(mount.status !== 0, 'mounting a small disk needs root on Linux');
    onTestFinished(() => void execFileSync('umount', ['--lazy', disk]));
    const market = await openMarket({ env: { DATA_DIR: join(disk, 'data') } });
    const server = await serveProcess(market.env);
    const load = startLoad(market, server.url);
    await load.until('answer', 20);

    const filler = join(disk, 'filler');
    expect(() => writeFileSync(filler, Buffer.alloc(DISK_BYTES))).toThrow(/ENOSPC/);
    await load.until('error', 20);
    const products = await checkedClient(server.url, market.people[0].token)('listProducts');
    expect(products.items).toHaveLength(3);
    const staff = checkedClient(server.url, market.staff.token);
    expect(await refusal(staff('createBackup'))).toMatchObject({ status: 503, message: DISK_FULL });
    expect((await staff('listBackups')).items).toEqual([]);
    const backup = await command(['backup', join(disk, 'backup')], market.env);
    expect([backup.code, existsSync(join(disk, 'backup'))]).toEqual([1, false]);
    expect(backup.stderr).toContain(`Cannot back up to ${join(disk, 'backup')}`);

    rmSync(filler);
    await load.until('answer', 20);
    await load.stop();
    expect(refusalsOf(market.writes)).toEqual([`503 ${DISK_FULL}`]);
    await expectWholeWrites(market);
    expect(await server.end()).toMatchObject({ code: 0 });
  },
);

test.runIf(onPostgres)(
  'when PostgreSQL crashes under load, the server says so and recovers by itself',
  async () => {
    const cluster = await startPostgres();
    onTestFinished(() => cluster.remove());
    const market = await openMarket({ env: { DATABASE_URL: cluster.url } });
    const server = await serveProcess(market.env);
    const health = async () => (await fetch(`${server.url}/health`)).status;
    const load = startLoad(market, server.url);
    await load.until('answer', 20);

    await cluster.crash();
    await load.until('error', 20);
    const whileDown = await health();
    await cluster.start();
    await load.until('answer', 20);
    await load.stop();

    expect([whileDown, await health()]).toEqual([503, 200]);
    expect(refusalsOf(market.writes)).toEqual([
      '503 The database cannot be reached. Try again in a moment.',
    ]);
    await expectWholeWrites(market);
    expect(await server.end()).toMatchObject({ code: 0 });
  },
);
