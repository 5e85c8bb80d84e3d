import { IMPORT_LIMITS } from '@food-basket/api/staff';
import { PRICE_LIST, priceListOf, samplePath } from '../../apps/server/test/spreadsheets/kit.ts';
import { expect, expectAccessible, screenshot, signInToDashboard, test } from '../kit/index.ts';
import { exportWith } from './exports.ts';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const previewRow = (page, text) =>
  page.getByRole('table', { name: 'Import preview' }).getByRole('row').filter({ hasText: text });

const choose = (page, file) => page.getByLabel('File to import').setInputFiles(file);
const named = (name, content) => ({ name, mimeType: '', buffer: Buffer.from(content) });

async function paste(page, cells) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.getByLabel('Cells to import').click();
  await page.evaluate((text) => navigator.clipboard.writeText(text), cells);
  await page.keyboard.press('ControlOrMeta+v');
}

test('another program’s list is matched and imported, and its exports import unchanged', async ({
  page,
  coop,
}) => {
  await signInToDashboard(page, coop.staff, '/admin/products');
  await page.getByRole('main').getByRole('link', { name: 'Import' }).first().click();
  await expect(page.getByText('Drop it here')).toBeVisible();
  await screenshot(page, 'import-choose');

  await choose(page, named('huge.csv', Buffer.alloc(IMPORT_LIMITS.bytes + 1)));
  await expect(page.getByText('huge.csv is larger than 10 MB')).toBeVisible();

  await choose(page, samplePath('other-headers.csv'));
  await expect(page.getByText('No column was found for name and price')).toBeVisible();
  await screenshot(page, 'import-unmatched');
  const headers = {
    Name: 'Ware',
    Price: 'Endpreis',
    Category: 'Gruppe',
    Unit: 'Packung',
    Stock: 'Vorrat',
  };
  const field = (name) => page.getByRole('combobox', { name, exact: true });
  const matched = Promise.withResolvers();
  let previews = 0;
  await page.route('**/imports/preview?*', (route) => {
    previews += 1;
    return matched.promise.then(() => route.continue());
  });
  for (const [name, header] of Object.entries(headers)) await field(name).selectOption(header);
  matched.resolve();
  await expect(previewRow(page, 'Lamb, whole')).toContainText('1180.50');
  expect(previews, 'choices made during a preview are checked together').toBe(2);
  await field('Origin').selectOption({ label: 'One value…' });
  await page.getByLabel('Origin in every row').fill('=Farm');
  await expect(previewRow(page, 'Lamb, whole')).toContainText(/1180\.50.*=Farm/);
  await expectAccessible(page);
  await screenshot(page, 'import-preview');
  expect(await priceListOf(coop)).toEqual([]);

  await button(page, 'Import 4 rows').click();
  await expect(page.getByText('4 added, 0 changed')).toBeVisible();
  await screenshot(page, 'import-done');
  expect(await priceListOf(coop)).toEqual(PRICE_LIST);

  await button(page, 'Import another').click();
  for (const format of ['CSV', 'XLSX']) {
    const file = await exportWith(button(page, 'Export products'), format);
    await choose(page, named(`export.${format}`, file));
    await expect(page.getByText('There is nothing to change.')).toBeVisible();
    await expect(page.getByRole('main')).toContainText(/Unchanged\s*4/);
    await button(page, 'Choose another').click();
  }
});

test('pasted counts are refused by row, and again if stock moves after the preview', async ({
  page,
  coop,
}) => {
  const [leeks] = [await coop.addProduct('Leeks'), await coop.addProduct('Kale')];
  await signInToDashboard(page, coop.staff, '/admin/import');

  await paste(page, 'Name\tPrice\tStock\nLeeks\t1,75\t55\nKale\t\tplenty\nFigs\t4\t6\n');
  await expect(previewRow(page, 'Kale')).toContainText('(cell C3): “plenty” is not a number.');
  await expect(button(page, 'Import')).toBeDisabled();
  await screenshot(page, 'import-refused');

  await button(page, 'Choose another').click();
  await paste(page, 'Name\tStock\nLeeks\t55\n');
  await expect(previewRow(page, 'Leeks')).toContainText('40 → 55');
  await coop.setStock(leeks, 37);
  await button(page, 'Import 1 row').click();
  await expect(page.getByText('Stock moved since the preview')).toBeVisible();
  await expect(previewRow(page, 'Leeks')).toContainText('37 → 55');
  expect(await coop.stockOf(leeks)).toBe(37);

  await button(page, 'Import 1 row').click();
  await expect(page.getByText('0 added, 1 changed')).toBeVisible();
  expect(await coop.stockOf(leeks)).toBe(55);
});
