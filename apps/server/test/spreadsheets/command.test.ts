import { expect } from 'vitest';
import { test } from '../kit/index.ts';
import { command } from '../kit/process.ts';
import { PRICE_LIST, priceListOf, samplePath } from './kit.ts';

test('the command names what it cannot match, tries, imports and exports beside a running server', async ({
  coop,
}) => {
  const run = (...flags) =>
    command(['import', 'products', samplePath('other-headers.csv'), ...flags], coop.env);
  const choices = [
    ...['name=Ware', 'category=gruppe', 'unit=C', 'price=Endpreis', 'stock=Vorrat'].flatMap(
      (pair) => ['--map', pair],
    ),
    ...['--set', 'for_trade=no'],
  ];

  const [unmatched, tried] = await Promise.all([run(), run(...choices, '--dry-run')]);
  expect(unmatched).toEqual({
    code: 1,
    stdout: '',
    stderr: `Nothing was imported.
No column was found for name and price. The columns are “Ware”, “Gruppe”, “Packung”, “Endpreis”, “Vorrat”.
Match a column with --map FIELD=COLUMN, or give a value with --set FIELD=VALUE.
`,
  });
  expect(tried.stdout).toContain('Dry run, nothing stored: 4 added, 0 changed, 0 unchanged');
  expect(await priceListOf(coop)).toEqual([]);

  expect(await run(...choices)).toMatchObject({ code: 0, stderr: '' });
  expect(await priceListOf(coop)).toEqual(PRICE_LIST);

  const lines = (await command(['export', 'products'], coop.env)).stdout.split('\r\n');
  expect(lines[0]).toMatch(
    /^name,category,unit,price,stock,for_baskets,for_trade,active,stock_seen,/,
  );
  expect(lines[4]).toBe('"Lamb, whole",Meat,piece,1180.50,3,yes,no,yes,3,,,,,0%');
});
