import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { freshDatabase } from '../kit/database.ts';
import { command, scratchFolder, serveProcess } from '../kit/process.ts';
import { expectWholeWrites, openMarket, refusalsOf, startLoad } from './kit/market.ts';

test('a backup made under load restores into an empty folder with every earlier write, whole', async () => {
  const market = await openMarket({ buyers: 4 });
  const server = await serveProcess(market.env);
  const load = startLoad(market, server.url);
  await load.until('answer', 30);
  const acknowledged = market.writes.filter((write) => write.answer);
  const file = join(scratchFolder(), 'coop.sqlite.gz');

  expect(await command(['backup', file], market.env)).toMatchObject({ code: 0, stderr: '' });
  await load.until('answer', 5);
  await load.stop();
  expect(refusalsOf(market.writes)).toEqual([]);

  const database = await freshDatabase();
  onTestFinished(database.drop);
  const elsewhere = { DATA_DIR: join(scratchFolder(), 'new'), DATABASE_URL: database.url };
  expect(await command(['restore', file], elsewhere)).toMatchObject({ code: 0, stderr: '' });
  await expectWholeWrites(market, elsewhere, acknowledged);
  expect(await command(['check'], elsewhere)).toMatchObject({ code: 0 });
});
