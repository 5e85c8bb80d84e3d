import { addPlan, basketOn, setContents, setPlan } from '../../apps/server/test/kit/plans.ts';
import { expect, expectAccessible, screenshot, signInToDashboard, test } from '../kit/index.ts';
import { pickProduct } from './steps.ts';

test('a coordinator makes a plan, fills two weeks and closes a third', async ({ page, coop }) => {
  const [ana] = [await coop.addMember({ display_name: 'Ana' }), await coop.addMember()];
  const [leeks] = [
    await coop.addProduct('Leeks'),
    await coop.addProduct('Eggs', { price_cents: 300, unit: 'box' }),
  ];
  const press = (name) => page.getByRole('button', { name }).click();
  const dialog = page.getByRole('dialog');
  await signInToDashboard(page, coop.staff, '/admin/plans');

  await press('Add plan');
  await dialog.getByLabel('Name').fill('Small');
  await dialog.getByLabel('Price').fill('20');
  await expectAccessible(page);
  await dialog.getByRole('button', { name: 'Add', exact: true }).click();
  await press('Set the plan of these 2');
  await dialog.getByLabel('Plan', { exact: true }).selectOption('Small');
  await expect(dialog).toContainText('This affects 2 people');
  await press('Set plan');
  await expect(page.getByRole('row', { name: /Ana/ })).toContainText('Small');
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Planner' }).click();
  for (const typed of ['leeks', 'eggs']) await pickProduct(page, typed);
  const quantity = page.getByLabel('Leeks in Small');
  for (const typed of ['0.5', '0,5', '12']) {
    await quantity.clear();
    await quantity.pressSequentially(typed);
    await expect(quantity).toHaveValue(typed);
    await expect(quantity).toHaveAccessibleDescription('A whole number up to 10');
  }
  await press('Save contents');
  await expect(page.getByText('Check the quantity of Leeks on Thu 1 Oct')).toBeVisible();
  await screenshot(page, 'planner-unreadable');
  await quantity.fill('4');
  await expect(page.getByRole('row', { name: /Leeks/ })).toContainText('8 × kg');
  await expect(page.getByRole('row', { name: /Value against price/ })).toContainText(
    '€11.00 under',
  );
  await press('Thu 8 Oct');
  await press('Copy another week');
  await expect(dialog).toContainText('4 × Leeks');
  await dialog.getByRole('button', { name: 'Copy' }).click();

  await page.getByRole('link', { name: 'Closures' }).click();
  await press('Stay');
  const [plan] = (await coop.staff.call('listPlans', {})).items;
  await setContents(coop, plan, '2026-10-08', [[leeks, 9]]);
  await press('Save contents');
  await expect(page.getByText('Someone else has saved Small as: 9 × Leeks')).toBeVisible();
  await screenshot(page, 'planner-conflict');
  await press('Keep mine');
  await press('Save contents');
  await expect(page.getByText('Contents saved for 4 baskets')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Thu 8 Oct' })).toContainText('Planned');
  await expectAccessible(page);
  expect((await basketOn(ana, '2026-10-08')).lines).toMatchObject([
    { name: 'Eggs', default_qty: 1 },
    { name: 'Leeks', default_qty: 4 },
  ]);

  await coop.changeProduct(leeks, { active: false });
  await page.reload();
  await expect(page.getByRole('row', { name: /Leeks/ })).toContainText('Archived');
  await press('Thu 15 Oct');
  await press('Copy another week');
  await expect(dialog).toContainText('1 × EggsArchived, so left out: Leeks');
  await press('Cancel');

  await page.getByRole('link', { name: 'Closures' }).click();
  await press('Add closure');
  await dialog.getByLabel('First day').fill('2026-10-15');
  await expect(dialog).toContainText('Cancels 2 baskets and 0 orders');
  await expectAccessible(page);
  await press('Close these days');
  await expect(page.getByRole('row', { name: /Every pickup point/ })).toContainText('15 Oct 2026');
  expect((await basketOn(ana, '2026-10-15')).status).toBe('cancelled');
});

test('a plan set for everyone leaves out those who are leaving', async ({ page, coop }) => {
  const [ana, ben] = [
    await coop.addMember({ display_name: 'Ana' }),
    await coop.addMember({ display_name: 'Ben' }),
  ];
  const [small] = [await addPlan(coop), await addPlan(coop, { name: 'Family' })];
  await setPlan(coop, [ana], small);
  await setPlan(coop, [ben], small, { end_date: '2026-10-16' });
  await signInToDashboard(page, coop.staff, '/admin/plans');

  await page.getByRole('button', { name: 'Set the plan of these 2' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Start', { exact: true }).fill('2026-11-01');
  await dialog.getByLabel('Plan', { exact: true }).selectOption('Family');
  await expect(dialog).toContainText('This affects 1 person');
  await screenshot(page, 'plan-for-many');
  await dialog.getByRole('button', { name: 'Set plan' }).click();
  await expect(page.getByRole('row', { name: 'Ana' })).toContainText('Family1 Nov 2026');
  await expect(page.getByRole('row', { name: 'Ben' })).toContainText(/Small.*16 Oct 2026/);
});
