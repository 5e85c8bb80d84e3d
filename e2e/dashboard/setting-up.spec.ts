import { createSetUpLink } from '../../apps/server/src/features/first-run/set-up.ts';
import {
  expect,
  expectAccessible,
  PASSWORD,
  screenshot,
  signInToDashboard,
  test,
} from '../kit/index.ts';

const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

test.describe('a new co-op', () => {
  test.use({ coopOptions: { empty: true }, timezoneId: 'Europe/Lisbon' });

  test('the set-up link and the checklist lead to a product on sale', async ({ page, coop }) => {
    const dialog = page.getByRole('dialog');
    await page.goto(await createSetUpLink(coop.services));
    await page.getByLabel('Your name').fill('Coordinator');
    await page.getByLabel('E-mail').fill('staff@example.org');
    await page.locator('[type=password]').fill('short');
    await press(page, 'Create account');
    await expect(page.getByText('Use at least')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'set-up');
    await page.locator('[type=password]').fill(PASSWORD);
    await press(page, 'Create account');

    await page.getByLabel('Co-op name').fill('Riverside');
    await expectAccessible(page);
    await screenshot(page, 'checklist');
    await press(page, 'Save');
    await page.getByRole('link', { name: 'Start: Add pickup points' }).click();
    expect(await coop.anyone('getCoop')).toMatchObject({
      name: 'Riverside',
      time_zone: 'Europe/Lisbon',
    });

    await press(page, 'Add pickup point');
    await dialog.getByLabel('Name').fill('Barn');
    await dialog.getByText('Sun').click();
    await dialog.getByLabel('Orders close').selectOption('2 days before');
    await dialog.getByLabel('At', { exact: true }).selectOption('20:00');
    await expectAccessible(page);
    await screenshot(page, 'pickup-point');
    await press(dialog, 'Add');
    await expect(page.getByRole('row', { name: 'Barn' })).toContainText(
      'Fri, SatBy 20:00 2 days before',
    );

    await page.getByRole('link', { name: 'Back to the checklist' }).click();
    await page.getByRole('link', { name: 'Start: Add products' }).click();
    await press(page, 'Add product');
    await dialog.getByLabel('Name').fill('Leeks');
    await dialog.getByRole('combobox', { name: 'Category' }).fill('Vegetables');
    await page.getByRole('option', { name: 'New category' }).click();
    await press(dialog, 'Add');
    await expect(dialog.getByLabel('Price')).toHaveAccessibleDescription('Enter a number');
    await dialog.getByLabel('Price').fill('2,40');
    await press(dialog, 'Add');
    await expect(page.getByRole('row', { name: 'Leeks' })).toContainText(/€2.40\s+Vegetables/);
    await expect(page.getByText('Getting started: 3 of 5 done')).toBeVisible();
  });
});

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
