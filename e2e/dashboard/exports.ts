import { readFileSync } from 'node:fs';

/** The file that an Export button saves as `CSV` or `XLSX`. */
export async function exportWith(button, format) {
  const page = button.page();
  await button.click();
  const downloading = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: format }).click();
  await page.getByRole('menu').waitFor({ state: 'hidden' });
  return readFileSync(await (await downloading).path());
}
