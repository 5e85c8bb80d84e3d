import { record } from '../../apps/server/test/kit/billing.ts';
import {
  expect,
  expectAccessible,
  screenshot,
  signInToApp,
  signInToDashboard,
  test,
} from '../kit/index.ts';

test('staff close a month and record a payment, and the member reads and prints the statement', async ({
  page,
  coop,
  openPhone,
}) => {
  const ana = await coop.addMember({ display_name: 'Ana' });
  await coop.addOctober(ana);
  coop.setClock('2026-11-02T10:00');
  const press = (name) => page.getByRole('button', { name }).click();
  const dialog = page.getByRole('dialog');
  await signInToDashboard(page, coop.staff, '/admin/statements');

  await press('Add payment instructions');
  await dialog.getByLabel('How to pay').fill('Cash in the honesty box');
  await dialog.getByRole('button', { name: 'Save' }).click();
  await press('Close October 2026');
  await expect(page.getByText('This affects 1 person')).toBeVisible();
  await press('Issue statements');
  await press('Ana');
  const sheet = page.frameLocator('iframe');
  await expect(sheet.getByRole('row', { name: /Fifth basket/ })).toContainText('Free');
  await expect(sheet.getByRole('row', { name: /To pay/ })).toContainText('€80.00');
  await page.keyboard.press('Escape');
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Balances' }).click();
  await press('Record for Ana');
  await expect(dialog.getByLabel('Amount')).toHaveValue('80.00');
  await dialog.getByLabel('Amount').fill('40');
  await record(coop, ana, 'payment', 1000);
  await press('Record payment');
  await expect(dialog).toContainText(/a colleague may have recorded this.*Owes €70.00/);
  await expectAccessible(page);
  await screenshot(page, 'payment');
  await press('Record payment');
  await expect(page.getByRole('row', { name: /Ana/ })).toContainText('€50.00€30.00€30.00');

  const phone = await openPhone();
  await phone.addInitScript(() => {
    window.print = () => Object.assign(window.top, { printed: document.body.textContent });
  });
  await signInToApp(phone, ana);
  await phone.getByRole('tab', { name: 'Profile' }).click();
  await phone.getByRole('button', { name: 'Balance and statements You owe €30.00' }).click();
  await expect(phone.getByText('€30.00 is due now')).toBeVisible();
  await expect(phone.getByText('Cash in the honesty box')).toBeVisible();
  await expectAccessible(phone);
  await phone.getByRole('button', { name: 'October 2026' }).click();
  await expect(phone.getByText('Free', { exact: true })).toBeVisible();
  await expectAccessible(phone);
  await screenshot(phone, 'statement');
  await phone.getByRole('button', { name: 'Print or save as PDF' }).click();
  await expect.poll(() => phone.evaluate('window.printed')).toContain('Statement No. 1');
});
