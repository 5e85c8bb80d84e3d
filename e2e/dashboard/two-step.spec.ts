import { TOTP } from 'otpauth';
import {
  expect,
  expectAccessible,
  PASSWORD,
  screenshot,
  signInToDashboard,
  test,
} from '../kit/index.ts';

test('staff turn on two-step sign-in, and then sign in with a code', async ({ page, coop }) => {
  await signInToDashboard(page, coop.staff, '/admin/your-sign-in');
  await page.getByRole('button', { name: 'Turn on' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Current password').fill(PASSWORD);
  await dialog.getByRole('button', { name: 'Continue' }).click();
  const secret = (await dialog.locator('code').innerText()).replaceAll(' ', '');
  const enterCode = () =>
    page
      .getByLabel('Six-digit code')
      .fill(new TOTP({ secret }).generate({ timestamp: +coop.now() }));
  await enterCode();
  await expectAccessible(page);
  await screenshot(page, 'two-step');
  await dialog.getByRole('button', { name: 'Turn on' }).click();
  await expect(page.getByRole('button', { name: 'Turn off' })).toBeVisible();
  await screenshot(page, 'your-sign-in');

  coop.passMinutes(1);
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(coop.staff.email);
  await page.locator('input[type=password]').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await enterCode();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('navigation', { name: 'Pages' })).toBeVisible();
});
