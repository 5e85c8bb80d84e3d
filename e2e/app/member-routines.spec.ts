import { expect, screenshot, test } from '../kit/index.ts';
import {
  basketCard,
  button,
  itemRow,
  memberWithOctober,
  openBasket,
  openTab,
  shown,
  watchNotifications,
} from './member-steps.ts';

const menuRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });

test('from the open app, a member adds an extra in 3 taps', async ({ page, coop }) => {
  const { eggs } = await memberWithOctober(page, coop);
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  await openBasket(page, '10-01');
  await button(page, 'Add Eggs').tap();
  await button(page, 'Save').tap();
  await expect(shown(page, 'Basket saved')).toBeVisible();
  expect(await coop.stockOf(eggs)).toBe(39);
  expect(await page.evaluate(() => window.taps)).toBe(3);
});

test('an extra marked for every basket returns after a missed run and the clock change, until it is stopped', async ({
  page,
  coop,
}) => {
  const { member, eggs } = await memberWithOctober(page, coop);
  await coop.addBasket(member, '2026-11-05');
  await openBasket(page, '10-01');
  await button(page, 'Add Eggs').click({ clickCount: 2 });
  await itemRow(page, 'Eggs').getByRole('checkbox', { name: 'Every basket' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Basket saved')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: '2 in every basket' })).toBeChecked();

  coop.setClock('2026-10-20T20:00');
  await coop.runJobs();
  await coop.setStock(eggs, 1);
  coop.setClock('2026-10-27T19:00:00Z');
  await coop.runJobs();
  await page.goto('/app/');
  await expect(basketCard(page, '10-29')).toContainText('+ €6.00 extras');
  await expect(basketCard(page, '11-05')).toContainText('+ €3.00 extras');
  await openTab(page, 'Notices');
  await expect(page.getByTestId('notice')).toContainText([
    /5 November: Eggs 2 → 1/,
    /22 October closed before/,
  ]);

  await openTab(page, 'Profile');
  await menuRow(page, 'Every basket').click();
  await button(page, 'Stop repeating Eggs').click();
  await expect(shown(page, 'Nothing repeats yet')).toBeVisible();
});

test('going away shows what it cancels, asks once, and covers a basket that is planned later', async ({
  page,
  coop,
}) => {
  const { member } = await memberWithOctober(page, coop);
  await button(page, 'Away').click();
  await button(page, 'Next month').click();
  await page.getByRole('checkbox', { name: / 1 October, basket day/ }).click();
  await page.getByRole('checkbox', { name: /27 October/ }).click();
  await button(page, 'Continue').click();
  const question = page.getByRole('dialog');
  await expect(question).toContainText(/Cancels 3 baskets.*8 Oct.*15 Oct.*22 Oct/);
  await expect(question).toContainText('29 October will no longer be free');
  await expect(question).toContainText(/too late to cancel the basket for Thursday,? 1 October/);
  await button(page, 'Confirm time away').click();
  await expect(basketCard(page, '10-15')).toContainText('You are away');
  await expect(basketCard(page, '10-01')).toContainText('Open for changes');

  coop.setClock('2026-10-23T10:00');
  await coop.addBasket(member, '2026-10-27');
  await page.reload();
  await expect(basketCard(page, '10-27')).toContainText('You are away');
});

test('one basket goes to another pickup point, and the calendar link shows it until it is revoked', async ({
  page,
  coop,
}) => {
  await coop.staff.call('createPickupPoint', {
    body: { name: 'Library', address: 'River Walk 7', opening_hours: '10:00–14:00' },
  });
  await memberWithOctober(page, coop);
  await openBasket(page, '10-08');
  await menuRow(page, 'Market Hall').click();
  await page.getByRole('radio', { name: 'Library' }).click();
  await expect(menuRow(page, 'Library')).toContainText('River Walk 7 · 10:00–14:00');
  await button(page, 'Back').click();
  await expect(basketCard(page, '10-08')).toContainText('Library');
  await expect(basketCard(page, '10-15')).toContainText('Market Hall');

  await openTab(page, 'Profile');
  await menuRow(page, 'Calendar').click();
  await button(page, 'Create link').click();
  const link = await page.getByRole('textbox', { name: 'Your link' }).inputValue();
  const calendar = await (await fetch(link)).text();
  expect(calendar.match(/^LOCATION:\w+/gm).join()).toBe(
    ['Market', 'Library', 'Market', 'Market', 'Market'].map((name) => `LOCATION:${name}`).join(),
  );
  await button(page, 'Revoke link').click();
  await button(page.getByRole('dialog'), 'Revoke link').click();
  await expect(button(page, 'Create link')).toBeVisible();
  expect((await fetch(link)).status).toBe(404);
});

test('reminders ring at the co-op’s hour after the clock change, and missed ones stay silent @notifications', async ({
  page,
  coop,
}) => {
  coop.setClock('2026-10-19T12:00');
  const raised = await watchNotifications(page);
  await page.clock.install({ time: new Date('2026-10-24T10:00:00Z') });
  const scheduled = page.waitForResponse('**/reminders');
  await memberWithOctober(page, coop);
  await scheduled;
  await openTab(page, 'Profile');
  await expect(page.getByRole('checkbox', { name: /^Reminders/ })).toBeChecked();

  await page.clock.pauseAt(new Date('2026-10-27T07:59:00Z'));
  expect(await raised()).toEqual([]);
  await page.clock.fastForward('02:00');
  expect(await raised()).toEqual([expect.stringMatching(/29 October closes Tue,? 27 Oct, 20:00/)]);
  await page.clock.fastForward('47:00:00');
  expect((await raised()).slice(1)).toEqual(['Pick up your basket today: Market Hall']);
});

test('moving to a pickup point that is closed on a basket’s day asks first', async ({
  page,
  coop,
}) => {
  const school = await coop.staff.call('createPickupPoint', { body: { name: 'School' } });
  await coop.staff.call('createClosure', {
    body: { from_date: '2026-10-01', to_date: '2026-10-01', pickup_point_id: school.id },
  });
  await memberWithOctober(page, coop);
  await expect(basketCard(page, '10-01')).toBeVisible();
  await openTab(page, 'Profile');
  await page.getByRole('radio', { name: 'School' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    /School is closed on Thursday 1 October.*29 October/,
  );
  await screenshot(page, 'closed-point');
  await button(page, 'Change anyway').click();
  await openTab(page, 'Baskets');
  await expect(basketCard(page, '10-01')).toContainText('Cancelled');
});
