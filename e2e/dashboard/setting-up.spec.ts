import { expect, expectAccessible, screenshot, signInToDashboard, test } from '../kit/index.ts';
import { press } from './steps.ts';

test('only staff get in, typing is not lost by a click, and signing out closes the dashboard', async ({
  page,
  coop,
}) => {
  const member = await coop.addMember();
  await page.goto('/admin/settings');
  await page.getByLabel('E-mail').fill(member.email);
  await page.locator('[type=password]').fill(member.password);
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('This dashboard is for staff');
  await expectAccessible(page);

  await signInToDashboard(page, coop.staff, '/admin/settings');
  await expect(page.getByLabel('Co-op name')).toHaveValue('Test Co-op');
  await page.getByLabel('Co-op name').fill('Half-typed');
  await page.getByRole('link', { name: 'Recipes' }).click();
  await press(page, 'Stay');
  await expect(page.getByLabel('Co-op name')).toHaveValue('Half-typed');
  await press(page, 'Sign out');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Staff sign-in' })).toBeVisible();
});

test('staff close a pickup point, order the categories and write a recipe', async ({
  page,
  coop,
}) => {
  const dialog = page.getByRole('dialog');
  const member = await coop.addMember();
  const barn = await coop.staff.call('createPickupPoint', { body: { name: 'Barn' } });
  for (const name of ['Bread', 'Fruit'])
    await coop.staff.call('createCategory', { body: { name } });
  await signInToDashboard(page, coop.staff, '/admin/pickup-points');

  await press(page, 'Deactivate Market Hall');
  await expect(dialog).toContainText('This affects 1 person');
  await dialog.getByRole('combobox', { name: 'Where do they go?' }).click();
  await page.getByRole('option', { name: 'Barn' }).click();
  await screenshot(page, 'deactivate');
  await press(dialog, 'Deactivate');
  await expect(page.getByRole('row', { name: 'Market Hall' })).toContainText('Inactive');
  expect(await member.call('getProfile')).toMatchObject({ pickup_point_id: barn.id });

  await page.getByRole('link', { name: 'Categories' }).click();
  await press(page, 'Move Fruit up');
  await expect(page.locator('tbody tr')).toContainText(['Fruit', 'Bread']);
  await press(page, 'Remove Bread');
  await press(dialog, 'Remove');
  await expect(page.locator('tbody tr')).toHaveCount(1);

  await page.getByRole('link', { name: 'Recipes' }).click();
  await press(page, 'Add recipe');
  await dialog.getByLabel('Title').fill('Toast');
  await dialog.getByRole('combobox', { name: 'Category' }).fill('Supper');
  await dialog.getByLabel('Ingredient 1', { exact: true }).fill('Bread');
  await press(dialog, 'Another ingredient');
  await dialog.getByLabel('Instructions').fill('Toast it.');
  await press(dialog, 'Choose');
  await press(dialog, 'bread');
  await expectAccessible(page);
  await screenshot(page, 'recipe');
  await press(dialog, 'Add');
  await expect(dialog).toBeHidden();
  expect((await member.call('listRecipes')).items).toMatchObject([
    { title: 'Toast', picture: 'bread', ingredients: [{ name: 'Bread', measure: '' }] },
  ]);
});

test('a session that ends hides the page, and keeps what was typed for the next sign-in', async ({
  page,
  coop,
}) => {
  const member = await coop.addMember();
  await signInToDashboard(page, coop.staff, '/admin/notices');
  await press(page, 'Write a notice');
  await page.getByLabel('Title').fill('Crates');
  await page.getByLabel('Message').fill('Please bring them back.');
  await expect(page.getByText('This reaches 1 person')).toBeVisible();
  await coop.staff.call('endOtherSessions', { body: { current_password: coop.staff.password } });
  await press(page, 'Send notice');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page.getByLabel('Message')).toBeHidden();
  await screenshot(page, 'session-ended');

  await page.getByRole('textbox', { name: 'E-mail' }).fill(coop.staff.email);
  await page.locator('[type=password]').fill(coop.staff.password);
  await press(page, 'Sign in');
  await screenshot(page, 'session-resumed');
  await press(page, 'Send notice');
  await expect(page.getByRole('row', { name: 'Crates' })).toBeVisible();
  expect((await member.call('listNotices')).items).toMatchObject([
    { body: 'Please bring them back.' },
  ]);
});
