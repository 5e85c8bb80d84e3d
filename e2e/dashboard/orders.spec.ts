import { readFileSync } from 'node:fs';
import { line } from '../app/kitchen.ts';
import { expect, expectAccessible, signInToDashboard, test } from '../kit/index.ts';
import { openPage, press } from './steps.ts';

test('staff pack two orders, void one, and export and tick off the other', async ({
  page,
  coop,
}) => {
  const leeks = await coop.addProduct('Leeks', { stock: 10 });
  const [bistro, cafe] = [
    await coop.addChef({ display_name: 'Bistro' }),
    await coop.addChef({ display_name: 'Café' }),
  ];
  await bistro.call('placeOrder', { body: { lines: [line(leeks, 3, '=thin')] } });
  await cafe.call('placeOrder', { body: { lines: [line(leeks, 4)] } });
  const row = (name) => page.getByRole('row', { name });

  await signInToDashboard(page, coop.staff);
  await expect(page.getByRole('region', { name: 'New orders' })).toContainText(/Bistro.*€4.50/);
  await openPage(page, 'Orders');
  await press(page, 'Mark these 2 packed');
  await press(page, 'Mark ready: Bistro');
  await expect(row('Bistro')).toContainText('Ready');
  expect((await bistro.call('listOrders')).items).toMatchObject([{ progress: 'ready' }]);
  expect((await bistro.call('listNotices')).items[0].title).toMatch(/ready/);

  await press(row('Café'), 'Café');
  await expect(page.getByRole('dialog')).toContainText('4 × Leeks');
  await expectAccessible(page);
  await press(page, 'Void');
  await press(page, 'Void order');
  await expect(page.getByRole('dialog', { name: 'Café' })).toContainText('Voided');
  expect(await coop.stockOf(leeks)).toBe(7);

  await page.goto('/admin/packing?report=slips');
  await page.getByRole('checkbox', { name: '3 × Leeks' }).check();
  await page.reload();
  await expect(page.getByRole('checkbox', { name: '3 × Leeks' })).toBeChecked();
  await page.getByRole('button', { name: 'Export' }).click();
  const downloading = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: /CSV/ }).click();
  const csv = readFileSync(await (await downloading).path(), 'utf8');
  expect(csv.trim().split('\r\n').slice(1)).toEqual([
    "Market Hall,Bistro,Leeks,kg,'=thin,3,1.50,4.50",
  ]);
});
