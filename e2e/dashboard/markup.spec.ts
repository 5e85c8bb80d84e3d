import { read } from '@e965/xlsx';
import { parse } from 'csv-parse/sync';
import { addMarkupEverywhere } from '../../apps/server/test/kit/markup.ts';
import { demoPerson, expect, signInToApp, signInToDashboard, test } from '../kit/index.ts';
import { exportWith } from './exports.ts';

test.use({ coopOptions: { demo: 'small' }, reducedMotion: 'reduce' });
test.beforeEach(({ coop }) => addMarkupEverywhere(coop));

const AS_TEXT = '<img src=x id=injected>';

/** Counts the elements that people's text has become, on screen or only on paper. */
const injected = (page) => page.locator('#injected').count();

async function expectExportsAsText(button) {
  const name = await button.getAttribute('aria-label');
  const csv = parse(await exportWith(button, 'CSV'), { bom: true });
  const [sheet] = Object.values(read(await exportWith(button, 'XLSX'), { dense: true }).Sheets);
  const cells = sheet['!data'].flat();
  const withMarkup = (texts) => texts.filter((text) => String(text).includes(AS_TEXT)).length;
  expect(csv.length, name).toBeGreaterThan(1);
  expect(sheet['!data'], name).toHaveLength(csv.length);
  expect(withMarkup(cells.map((cell) => cell.v)), name).toBe(withMarkup(csv.flat()));
  expect(
    csv.flat().filter((text) => /^[=+@]|^-\D/.test(text)),
    name,
  ).toEqual([]);
  expect(
    cells.filter((cell) => cell.f),
    name,
  ).toEqual([]);
}

/** Checks the open page and each of its exports, and tells whether it shows any markup. */
async function expectPageAsText(page) {
  const main = page.getByRole('main');
  await expect(main.getByRole('heading', { level: 1 }).first()).toBeVisible();
  await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
  expect(await injected(page), page.url()).toBe(0);
  const buttons = await main.getByRole('button', { name: /^Export/ }).all();
  if ((await main.getByRole('table').count()) > 0) expect(buttons, page.url()).not.toEqual([]);
  for (const button of buttons) await expectExportsAsText(button);
  return (await main.textContent()).includes(AS_TEXT);
}

test('every list of the dashboard exports, and markup stays text on its page and in its files', async ({
  page,
}) => {
  test.slow();
  await signInToDashboard(page, demoPerson('staff'), '/admin/handbook');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Handbook');
  const links = page.getByRole('navigation', { name: 'Pages' }).getByRole('link');
  let pagesWithMarkup = 0;
  for (const link of await links.all()) {
    const before = await page.title();
    await link.click();
    await expect(page).not.toHaveTitle(before);
    if (await expectPageAsText(page)) pagesWithMarkup += 1;
  }
  expect(pagesWithMarkup).toBeGreaterThanOrEqual(10);
});

test('every packing report exports, and markup stays text in print and in its files', async ({
  page,
  coop,
}) => {
  const { items } = await coop.staff.call('listPackingDays');
  const { date } = items.find(({ baskets, orders }) => baskets > 0 && orders > 0);
  await signInToDashboard(page, demoPerson('staff'), `/admin/packing?date=${date}`);
  const reports = page.getByRole('radiogroup', { name: 'Report' }).locator('label');
  await expect(reports.first()).toBeVisible();
  for (const report of await reports.all()) {
    await report.click();
    await expect(page.getByLabel(`Export ${await report.textContent()}`)).toBeVisible();
    expect(await expectPageAsText(page)).toBe(true);
  }
});

for (const [who, list, screens] of [
  ['member', 'listBaskets', ['baskets', 'basket/:id', 'notices', 'profile']],
  ['chef', 'listOrders', ['pos', 'order/:id', 'notifications', 'profile']],
]) {
  test(`markup stays text in the ${who}’s app`, async ({ openPhone, coop }) => {
    const { items } = await (await coop.actAs(demoPerson(who).email)).call(list);
    const phone = await openPhone();
    await signInToApp(phone, demoPerson(who));
    for (const screen of screens) {
      await phone.goto(`/app/${screen.replace(':id', items.at(-1).id)}`);
      await expect(
        phone.getByText(AS_TEXT).filter({ visible: true }).first(),
        screen,
      ).toBeVisible();
      expect(await injected(phone), screen).toBe(0);
    }
  });
}
