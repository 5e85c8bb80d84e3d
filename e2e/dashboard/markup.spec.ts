import { readFileSync } from 'node:fs';
import { addMarkupEverywhere } from '../../apps/server/test/kit/markup.ts';
import { demoPerson, expect, signInToApp, signInToDashboard, test } from '../kit/index.ts';

test.use({ coopOptions: { demo: 'small' } });
test.beforeEach(({ coop }) => addMarkupEverywhere(coop));

const AS_TEXT = '<img src=x id=injected>';

/** Counts the elements that people's text has become, on screen or only on paper. */
const injected = (page) => page.locator('#injected').count();

test('markup stays text on every page of the dashboard, in print and in an export', async ({
  page,
}) => {
  await signInToDashboard(page, demoPerson('staff'));
  const links = page.getByRole('navigation', { name: 'Pages' }).getByRole('link');
  await expect(links.first()).toBeVisible();
  const main = page.getByRole('main');
  let pagesWithMarkup = 0;
  for (const link of await links.all()) {
    await link.click();
    await expect(link).toHaveAttribute('aria-current', 'page');
    await expect(main.getByRole('heading', { level: 1 }).first()).toBeVisible();
    await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
    expect(await injected(page), page.url()).toBe(0);
    if ((await main.textContent()).includes(AS_TEXT)) pagesWithMarkup += 1;
  }
  expect(pagesWithMarkup).toBeGreaterThanOrEqual(8);

  await page.goto('/admin/products');
  await page.getByRole('button', { name: 'Export' }).click();
  const downloading = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: /CSV/ }).first().click();
  const csv = readFileSync(await (await downloading).path(), 'utf8');
  expect(csv).toContain(AS_TEXT);
  expect(csv).not.toMatch(/(^|,)"?=1\+1/m);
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
