import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, expectAccessible, screenshot, signInToDashboard, test } from '../kit/index.ts';

test.use({ coopOptions: { env: { DAILY_BACKUPS: '14' } } });

test('staff see the last backup, are warned when it is overdue, and make and download one', async ({
  page,
  coop,
}) => {
  await coop.runJobs();
  coop.setClock('2026-09-30T10:00');
  await coop.addProduct('Purple sprouting broccoli');
  await signInToDashboard(page, coop.staff, '/admin/backups');
  const last = page.getByRole('region', { name: 'The last backup' });
  const warning = page.getByText('No backup has been made in the last day');
  await expect(last).toContainText(/28 Sept? 2026, 10:00/);
  await expect(warning).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'backups');

  await page.getByRole('button', { name: 'Back up now' }).click();
  await expect(last).toContainText(/30 Sept? 2026, 10:00/);
  await expect(warning).toBeHidden();

  const downloading = page.waitForEvent('download');
  await last.getByRole('button', { name: 'Download the last backup' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^2026-09-30.*-manual\.sqlite\.gz$/);
  expect(gunzipSync(readFileSync(await download.path())).includes('Purple sprouting')).toBe(true);
});
