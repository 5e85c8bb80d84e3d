import { expect, linkIn, screenshot, testWithMail as test } from '../kit/index.ts';

test.use({ locale: 'es-ES' });

test('a member goes from invitation to basket in Spanish, then chooses German for the app and e-mail', async ({
  page,
  coop,
  mailbox,
}) => {
  const press = (name, role = 'button') => page.getByRole(role, { name }).click();
  const ana = await coop.staff.call('createPerson', {
    body: {
      email: 'ana@example.org',
      display_name: 'Ana',
      role: 'member',
      language: 'es',
      pickup_point_id: coop.pickupPoint.id,
    },
  });
  const [, second] = await coop.addOctober(ana);
  await coop.staff.call('cancelBasketFor', { params: { id: second.id } });
  await coop.runJobs();
  expect(mailbox.received[0].subject).toBe('Tu cuenta en Test Co-op');

  await page.goto(linkIn(mailbox.received[0]));
  await page.getByLabel('Nueva contraseña').fill('puerros de invierno');
  await press('Guardar contraseña');
  await expect(page.getByText(/^Jueves, 1 de octubre/).first()).toBeVisible();
  await expect(page.getByText('20,00 €').first()).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await screenshot(page, 'baskets-es');
  await press('Avisos', 'tab');
  await expect(page.getByText('ha cancelado tu cesta del jueves, 8 de octubre')).toBeVisible();

  await press('Perfil', 'tab');
  await press('Idioma');
  await press('Deutsch', 'radio');
  await press('Mitteilungen', 'tab');
  await expect(page.getByText('deinen Korb für Donnerstag, 8. Oktober storniert')).toBeVisible();
  await coop.anyone('forgotPassword', { body: { email: ana.email } });
  await coop.runJobs();
  expect(mailbox.received[1].subject).toBe('Wähle ein neues Passwort für Test Co-op');
});
