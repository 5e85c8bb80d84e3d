import { expect, test } from 'vitest';
import { command, serveProcess } from '../kit/process.ts';
import { expectWholeWrites, openMarket, refusalsOf, startLoad } from './kit/market.ts';

const KILLS = Number(process.env.KILLS ?? 5);

test(
  `kill -9 under load, ${KILLS} times, loses no acknowledged write and leaves none partial`,
  async () => {
    const market = await openMarket();
    for (let round = 0; round < KILLS; round++) {
      const server = await serveProcess(market.env);
      const load = startLoad(market, server.url);
      await load.until('answer', 10 + ((round * 37) % 60));
      await Promise.all([server.end('SIGKILL'), load.stop()]);
    }

    const server = await serveProcess(market.env);
    await expectWholeWrites(market);
    expect(await command(['check'], market.env)).toMatchObject({ code: 0 });
    expect(refusalsOf(market.writes)).toEqual([]);
    // The kills did catch writes in flight.
    expect(market.writes.filter((write) => write.error).length).toBeGreaterThan(0);
    await server.end();
  },
  120_000 + KILLS * 10_000,
);
