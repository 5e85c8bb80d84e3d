import { fallShort } from '../../apps/server/test/kit/billing.ts';
import {
  expect,
  expectAccessible,
  linkIn,
  screenshot,
  signInToDashboard,
  test,
  testWithMail,
} from '../kit/index.ts';
import { pickProduct, press } from './steps.ts';

test('staff invite a member, look after her on the phone, and find it all in the audit log', async ({
  page,
  coop,
  openPhone,
}) => {
  const dialog = page.getByRole('dialog');
  const [eggs, taken] = [await coop.addProduct('Eggs', { stock: 2 }), await coop.addMember()];
  await coop.addProduct('Apples');
  await signInToDashboard(page, coop.staff, '/admin/people');

  await press(page, 'Add person');
  await dialog.getByLabel('Name').fill('Inés <b>Roca</b>');
  await dialog.getByLabel('E-mail').fill(taken.email);
  await dialog.getByLabel('Pickup point').selectOption('Market Hall');
  await press(dialog, 'Add and invite');
  await expect(dialog.getByText('already has an account')).toBeVisible();
  await dialog.getByLabel('E-mail').fill('ines@example.org');
  await press(dialog, 'Add and invite');
  const link = await dialog.getByRole('textbox', { name: 'Link' }).inputValue();
  await expect(dialog.getByRole('img', { name: 'QR code' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'invitation');
  await press(dialog, 'Done');

  const phone = await openPhone();
  await phone.goto(link);
  await expect(phone.getByRole('heading', { name: 'Welcome, Inés <b>Roca</b>' })).toBeVisible();
  await phone.getByLabel('New password').fill('leeks in winter');
  await press(phone, 'Save password');
  await expect(phone.getByText('No upcoming baskets')).toBeVisible();

  await page.getByLabel('Search people').fill('ines');
  await expect(page.getByRole('row')).toHaveCount(2);
  await press(page, 'Inés <b>Roca</b>');
  await expect(page.getByRole('heading', { name: 'Inés' })).toBeVisible();
  await page.goBack();
  await expect(page.getByLabel('Search people')).toHaveValue('ines');
  await press(page, 'Inés <b>Roca</b>');
  await press(page, 'One-off basket');
  await dialog.getByLabel('Delivery date').fill('2026-10-08');
  await dialog.getByLabel('Price').fill('20');
  await pickProduct(page, 'appl');
  await press(dialog, 'Add basket');
  const basket = page
    .getByRole('table', { name: 'Coming baskets' })
    .getByRole('row', { name: 'Thu 8 Oct' });
  await expect(basket).toContainText('until Tue 6 Oct, 20:00');

  await press(basket, 'Extras Thu 8 Oct');
  await pickProduct(page, 'egg');
  await press(dialog, 'One more of Eggs');
  await expect(dialog.getByRole('button', { name: 'One more of Eggs' })).toBeDisabled();
  await coop.changeProduct(eggs, { price_cents: 200 });
  await press(dialog, 'Save extras');
  await expect(dialog).toContainText('Some prices have changed');
  await expect(dialog).toContainText('Total €24.00');
  await expectAccessible(page);
  await screenshot(page, 'extras');
  await press(dialog, 'Save extras');
  await expect(basket).toContainText('€24.00');

  const { baskets } = await coop.staff.call('getPackingList', { query: { date: '2026-10-08' } });
  await fallShort(coop, '2026-10-08', eggs, baskets[0].id, 1);
  await page.reload();
  await press(basket, 'Extras Thu 8 Oct');
  await expect(dialog).toContainText(/1 short.*Total €22.00/);
  await press(dialog, 'Cancel');

  await press(basket, 'Cancel Thu 8 Oct');
  await press(dialog, 'Cancel basket');
  await press(basket, 'Reinstate Thu 8 Oct');
  await expect(basket).toContainText('€20.00');

  await press(page, 'Edit');
  await dialog.getByLabel('Phone').fill('600 123');
  await press(dialog, 'Save');
  await expect(page.getByRole('link', { name: '600 123' })).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Deactivate');
  await expect(dialog).toContainText('This cancels 1 coming basket.');
  await press(dialog, 'Deactivate');
  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeVisible();
  await phone.reload();
  await expect(phone.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(page.getByRole('row', { name: 'Changed a product' })).toContainText(
    'Price: €1.50 → €2.00',
  );
  await expect(page.getByRole('row', { name: 'Changed extras' })).toContainText('2 × Eggs');
  await expectAccessible(page);
  await screenshot(page, 'audit-log');
});

test('staff place an order for a chef, and see who has read a notice', async ({ page, coop }) => {
  const dialog = page.getByRole('dialog');
  const [chef, member] = [
    await coop.addChef({ display_name: 'Café Sol' }),
    await coop.addMember(),
    await coop.addMember(),
  ];
  const lines = [{ product_id: (await coop.addProduct('Leeks')).id, qty: 9 }];
  await chef.call('createStandingOrder', { body: { weekdays: [4], lines } });
  await signInToDashboard(page, coop.staff, `/admin/people/${chef.id}`);
  await expect(page.getByRole('region', { name: 'Standing orders' })).toContainText(
    'Every Thu9 × Leeks (kg)Next for Thu 1 Oct',
  );
  await screenshot(page, 'client');

  await press(page, 'Place an order');
  await pickProduct(page, 'leek');
  await dialog.getByLabel('Note for Leeks').fill('thin ones');
  await dialog.getByLabel('Pickup date').selectOption('2026-09-30');
  await screenshot(page, 'phoned-order');
  await press(dialog, 'Place order');
  await expect(page.getByRole('table', { name: 'Orders' })).toContainText('30 Sept 2026');
  const [{ id }] = (await chef.call('listOrders')).items;
  expect((await chef.call('getOrder', { params: { id } })).lines).toMatchObject([
    { qty: 1, note: 'thin ones' },
  ]);

  await page.getByRole('link', { name: 'Notices' }).click();
  await press(page, 'Write a notice');
  await dialog.getByLabel('To', { exact: true }).selectOption('One person');
  await dialog.getByPlaceholder('Search by name').fill('cafe');
  await page.getByRole('option', { name: 'Café Sol' }).click();
  await expect(dialog).toContainText('This reaches 1 person.');
  await dialog.getByLabel('To', { exact: true }).selectOption('member');
  await expect(dialog).toContainText('This reaches 2 people.');
  await dialog.getByLabel('Title').fill('Crates');
  await dialog.getByLabel('Message').fill('Please bring them back.');
  await expectAccessible(page);
  await screenshot(page, 'notice');
  await press(dialog, 'Send notice');
  await expect(page.getByRole('row', { name: 'Crates' })).toContainText('0 of 2');

  const [notice] = (await member.call('listNotices')).items;
  await member.call('readNotice', { params: { id: notice.id } });
  await page.reload();
  await expect(page.getByRole('row', { name: 'Crates' })).toContainText('1 of 2');
  await expectAccessible(page);
});

testWithMail(
  'everyone imported is invited at once, and staff mend the address that failed',
  async ({ page, coop, mailbox }) => {
    const dialog = page.getByRole('dialog');
    const file = 'email,name,role\nana@example.org,Ana,member\npau@typo.example,Pau,member\n';
    await coop.staff.call('applyImport', {
      query: { kind: 'people' },
      body: new TextEncoder().encode(file),
    });
    mailbox.refuse = (address) => (address.endsWith('typo.example') ? 550 : undefined);
    await signInToDashboard(page, coop.staff, '/admin/people');

    await page.getByRole('link', { name: 'Invite 2 people' }).click();
    await page.getByLabel('Language of the invitation').selectOption('French');
    await press(page, 'Invite 2 people');
    await expect(
      page.getByText('2 people invited, and their e-mails are on their way'),
    ).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'invited');
    await page.emulateMedia({ media: 'print' });
    await expect(page.getByText('Valable jusqu’au 12 octobre 2026')).toHaveCount(2);
    await page.emulateMedia({ media: 'screen' });

    await coop.runJobs();
    await page.getByRole('link', { name: 'E-mail', exact: true }).click();
    await expect(page.getByRole('row', { name: 'Pau' })).toContainText(
      '550 No mail for pau@typo.example',
    );
    await expectAccessible(page);
    await screenshot(page, 'outbox');
    await page.getByRole('link', { name: 'Pau' }).click();
    await press(page, 'Edit');
    await dialog.getByLabel('E-mail').fill('pau@example.org');
    await press(dialog, 'Save');
    await expect(dialog).toBeHidden();
    await page.getByRole('link', { name: 'E-mail', exact: true }).click();
    await press(page, 'Try again now');
    await expect(page.getByRole('row', { name: 'Pau' })).toContainText('Waiting');

    await coop.runJobs();
    expect(mailbox.received.map((mail) => [...mail.recipients, mail.subject])).toEqual([
      ['ana@example.org', 'Votre compte chez Test Co-op'],
      ['pau@example.org', 'Votre compte chez Test Co-op'],
    ]);
    expect(linkIn(mailbox.received[1])).toContain(`${coop.url}/app/set-password#`);
  },
);
