import {
  demoPerson,
  expect,
  expectAccessible,
  expectNothingCutOff,
  screenshot,
  signInToApp,
  test,
  useLargeText,
} from '../kit/index.ts';

test.use({ coopOptions: { demo: 'small' } });

async function tour(page, look) {
  const press = (name) => page.getByRole('button', { name }).first().click();
  const openTab = (name) => page.getByRole('tab', { name }).click();
  async function lookAt(name, text) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await look(name);
  }

  await page.goto('/app/');
  await press('Sign in');
  await lookAt('sign-in', 'Enter your e-mail');
  await signInToApp(page, demoPerson('chef'));
  await lookAt('pos', 'Saved order');
  await press(/^Tomatoes/);
  await lookAt('note', 'Note for the packers');
  await press('Save note');
  await page.getByRole('radio', { name: 'Usuals' }).click();
  await lookAt('usuals', /as last time/);
  await press('Accept');
  await lookAt('summary', 'Old Market Hall');
  await press('Back');

  await openTab('Orders');
  await lookAt('orders', /^Standing order/);
  await press(/^Standing order/);
  await lookAt('standing-order', 'Pickup days');
  await press('Back');
  await page.getByTestId('order-saved').click();
  await lookAt('edit-order', 'Old Market Hall');
  await press('Back');
  await page.getByTestId('order-placed').first().click();
  await lookAt('order', 'Repeat');
  await press('Repeat');
  await lookAt('repeat', 'Pickup days');
  await press('Close');
  await press('Duplicate');
  await lookAt('duplicate', 'Duplicate this order?');
  await press('Cancel');
  await press('Back');
  await openTab('Profile');
  await lookAt('profile', 'Riverside Library');

  await openTab('POS');
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('asparagus');
  await press('Add Asparagus');
  await lookAt('offline', 'Offline');
}

test('every screen of a chef is accessible', async ({ page }) => {
  await tour(page, async (name) => {
    await expectAccessible(page);
    await screenshot(page, `trade-${name}`);
  });
});

test('in the dark, at 200% text on a 320 dp screen, nothing of a chef’s is cut off', async ({
  page,
}) => {
  await useLargeText(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await tour(page, async (name) => {
    await expectNothingCutOff(page, name);
    if (['pos', 'orders', 'offline'].includes(name)) await expectAccessible(page);
    await screenshot(page, `large-trade-${name}`);
  });
});
