import { json } from 'node:stream/consumers';
import {
  expect,
  expectAccessible,
  linkIn,
  PASSWORD,
  screenshot,
  signInToApp,
  test,
  testWithMail,
} from '../kit/index.ts';

const NEW = 'leeks in winter';
const press = (scope, name) => scope.getByRole('button', { name }).last().click();

testWithMail(
  'a chef who forgot the password gets back in by e-mail, and has an order confirmed',
  async ({ page, coop, mailbox }) => {
    const chef = await coop.addChef({ display_name: 'Café Sol' });
    await coop.addProduct('Leeks');
    await page.goto('/app/');
    await page.getByRole('textbox', { name: 'E-mail' }).fill(chef.email);
    await press(page, 'Forgot password');
    await press(page, 'Send link');
    await expect(page.getByText('Check your e-mail')).toBeVisible();
    await screenshot(page, 'forgot');

    await coop.runJobs();
    const link = linkIn(mailbox.received[0]);
    await page.goto(link);
    await page.getByLabel('New password').fill('password1');
    await press(page, 'Save password');
    await expect(page.getByText('This password is too common')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'set-password');
    await page.getByLabel('New password').fill(NEW);
    await press(page, 'Save password');

    await press(page, 'Add Leeks');
    expect(page.url()).not.toContain('#');
    await press(page, 'Accept');
    await press(page, 'Place order');
    await expect(page.getByRole('heading', { name: 'Orders' })).toBeVisible();
    await coop.runJobs();
    expect(mailbox.to(chef).at(-1).text).toContain('1 × Leeks, kg: €1.50');

    await page.goto(link);
    await expect(page.getByText('This link no longer works')).toBeVisible();
  },
);

test('with no mail server, "Forgot password" sends people to the co-op, whose link serves staff too', async ({
  page,
  coop,
}) => {
  await page.goto('/app/');
  await press(page, 'Forgot password');
  await expect(page.getByText('Contact the co-op')).toBeVisible();
  await expectAccessible(page);

  const staff = await coop.addStaff();
  const { items } = await coop.staff.call('createPasswordLinks', {
    body: { person_ids: [staff.id] },
  });
  await page.goto(items[0].url);
  await page.getByLabel('New password').fill(NEW);
  await press(page, 'Save password');
  await expect(page.getByRole('button', { name: 'Open the dashboard' })).toBeVisible();
  await coop.anyone('signIn', { body: { email: staff.email, password: NEW } });
});

testWithMail(
  'a member asks for notices by e-mail, changes the password, takes their data and leaves',
  async ({ page, coop, mailbox }) => {
    const member = await coop.addMember({ display_name: 'Inés Roca' });
    await coop.addBasket(member, '2026-10-01');
    await signInToApp(page, member);
    await page.getByRole('tab', { name: 'Profile' }).click();
    await press(page, 'My account');

    await page.getByRole('checkbox', { name: 'Notices by e-mail' }).click();
    await expect(page.getByRole('checkbox', { name: 'Notices by e-mail' })).toBeChecked();
    await expectAccessible(page);
    await screenshot(page, 'account');
    await coop.staff.call('createNotice', {
      body: { audience: 'member', title: 'Crates', body: 'Bring them back' },
    });
    await coop.runJobs();
    expect(mailbox.to(member).map((mail) => mail.subject)).toEqual(['Crates']);

    await press(page, 'Change password');
    await page.getByLabel('Current password').fill('not it');
    await page.getByLabel('New password').fill(NEW);
    await press(page, 'Change password');
    await expect(page.getByText('This is not your current password')).toBeVisible();
    await screenshot(page, 'change-password');
    await page.getByLabel('Current password').fill(PASSWORD);
    await press(page, 'Change password');
    await expect(page.getByText('Password changed')).toBeVisible();
    await expect(member.call('getProfile')).rejects.toMatchObject({ code: 'unauthorized' });

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      press(page, 'Download my data'),
    ]);
    expect(await json(await download.createReadStream())).toMatchObject({
      account: { display_name: 'Inés Roca' },
      baskets: [{ delivery_date: '2026-10-01' }],
    });

    await press(page, 'Delete account');
    await page.getByLabel('Current password').fill(NEW);
    await expectAccessible(page);
    await screenshot(page, 'delete-account');
    await press(page, 'Delete for good');
    await expect(page.getByText('Your account has been deleted')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Roca|member\d@/);
    expect(await coop.staff.call('getPerson', { params: { id: member.id } })).toMatchObject({
      status: 'deleted',
      display_name: 'Deleted account',
    });
  },
);

test('a chef signs out a lost phone from another one', async ({ page, coop }) => {
  const chef = await coop.addChef();
  coop.passMinutes(90);
  await signInToApp(page, chef);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await press(page, 'My account');
  await press(page, 'Where you are signed in');
  await expect(page.getByText(/^Since/)).toHaveText([/28 Sept?, 11:30/, /28 Sept?, 10:00/]);
  await expectAccessible(page);
  await screenshot(page, 'sessions');
  await page.getByLabel('Current password').fill(PASSWORD);
  await press(page, 'Sign out everywhere else');
  await expect(page.getByText('Signed out everywhere else')).toBeVisible();
  await expect(chef.call('getProfile')).rejects.toMatchObject({ code: 'unauthorized' });
});
