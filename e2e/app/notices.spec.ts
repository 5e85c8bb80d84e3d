import { expect, signInToApp, test } from '../kit/index.ts';
import { button, openTab, shown, watchNotifications } from './member-steps.ts';

const post = (coop, audience, title) =>
  coop.staff.call('createNotice', { body: { audience, title, body: 'From the co-op' } });

test('a new notice raises one notification, tops the list and is read once opened; old ones raise none @notifications', async ({
  page,
  coop,
}) => {
  const member = await coop.addMember();
  for (let number = 1; number <= 40; number++) await post(coop, 'member', `Old ${number}`);
  const raised = await watchNotifications(page);
  await page.clock.install();
  await signInToApp(page, member);
  await openTab(page, 'Notices, 40 unread');
  await expect(page.getByTestId('notice').first()).toContainText('Old 40');
  await openTab(page, 'Baskets');

  coop.setClock('2026-09-29T00:30');
  await post(coop, 'member', 'Plums are in');
  await post(coop, 'trade', 'For chefs only');
  for (let poll = 0; poll < 3; poll++) {
    await Promise.all([page.waitForResponse('**/notices'), page.clock.fastForward(60_000)]);
    await expect.poll(raised).toEqual(['Plums are in: From the co-op']);
  }

  await openTab(page, 'Notices, 41 unread');
  const top = page.getByTestId('notice').first();
  await expect(top).toHaveText('29 September 2026NewPlums are inFrom the co-op');
  await top.click();
  await button(page, 'Close').click();
  await expect(top).not.toContainText('New');
  await openTab(page, 'Profile');
  await expect(shown(page, 'Notifications on')).toBeVisible();
  expect(await raised()).toHaveLength(1);
});

test('without permission, a chef’s notification still appears in the list @notifications', async ({
  page,
  coop,
}) => {
  const raised = await watchNotifications(page);
  await page.context().clearPermissions();
  await signInToApp(page, await coop.addChef());
  await openTab(page, 'Notifications');
  await expect(shown(page, 'Nothing yet')).toBeVisible();
  await openTab(page, 'Profile');
  await expect(shown(page, 'Notifications off')).toBeVisible();
  await post(coop, 'trade', 'Closed on Monday');
  await openTab(page, 'Notifications');
  await expect(page.getByTestId('notice')).toContainText('Closed on Monday');
  expect(await raised()).toEqual([]);
});
