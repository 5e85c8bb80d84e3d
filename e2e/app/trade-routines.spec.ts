import { expect, signInToApp, test } from '../kit/index.ts';
import { line, setUpKitchen } from './kitchen.ts';

test('a chef repeats last week’s order in six taps, and takes a usual in one', async ({
  coop,
  page,
}) => {
  const { chef, leeks, tomatoes, press, see, seeQuantity, openTab, tap, taps } = await setUpKitchen(
    coop,
    page,
  );
  await chef.call('placeOrder', {
    body: { lines: [line(leeks, 3, 'thin ones'), line(tomatoes, 2)] },
  });
  coop.setClock('2026-10-05T10:00');
  await signInToApp(page, chef);

  await openTab('Orders');
  await tap(page.getByTestId('order-placed'));
  await press('Duplicate', 'Yes, duplicate', 'Accept', 'Place order');
  await see('Order placed for Tuesday 6 October');
  expect(taps()).toBeLessThanOrEqual(6);
  expect([await coop.stockOf(leeks), await coop.stockOf(tomatoes)]).toEqual([4, 6]);

  await openTab('POS');
  await expect(page.getByRole('radio').first()).toHaveText('Usuals');
  await page.getByRole('radio').first().tap();
  await press('3, as last time: “thin ones”');
  await seeQuantity('Leeks', 3);
  await see('thin ones');
  await expect(page.getByTestId('line-Lettuces')).toBeHidden();
});

test.describe(() => {
  test.use({ coopOptions: { now: '2026-10-19T10:00' } });

  test('a standing order is started, edited, placed after the clocks change, paused and ended', async ({
    coop,
    page,
  }) => {
    const { chef, leeks, tomatoes, lettuces, text, press, see, openTab } = await setUpKitchen(
      coop,
      page,
    );
    const openStanding = () => text(/^Standing order · /).tap();
    await chef.call('placeOrder', { body: { lines: [line(leeks, 3), line(tomatoes, 2)] } });
    await signInToApp(page, chef);
    await openTab('Orders');
    await page.getByTestId('order-placed').tap();
    await press('Repeat');
    await expect(page.getByRole('checkbox', { name: 'Tue' })).toBeChecked();
    await press('Start standing order');
    await see('Next pickup Tue 27 Oct');

    await openStanding();
    await see(/It is placed on Mon 26 Oct, 12:00/);
    await page.getByRole('searchbox', { name: 'Add a product' }).fill('lett');
    await text('Lettuces').tap();
    await press('Add Leeks', 'Back');
    await see('Your changes are not saved');
    await openStanding();
    await press('Save changes');
    await see('It applies from the pickup on Tue 27 Oct');

    await coop.setStock(tomatoes, 0);
    coop.setClock('2026-10-26T17:30');
    await coop.runJobs();
    await openTab('Notifications');
    await see('Your standing order was placed with changes');
    await see(/Removed: Tomatoes/);
    expect([await coop.stockOf(leeks), await coop.stockOf(lettuces)]).toEqual([3, 9]);

    await openTab('Orders');
    await see('Tuesday 27 October');
    await openStanding();
    await press('Pause');
    await see('Paused');
    coop.setClock('2026-11-02T12:00');
    await coop.runJobs();
    expect(await coop.stockOf(leeks)).toBe(3);

    await press('End', 'Yes, end it');
    await see('Tuesday 27 October');
    await expect(text(/^Standing order · /)).toBeHidden();
    expect((await chef.call('listStandingOrders')).items).toEqual([]);
  });
});

test('the app speaks the browser’s language until another is chosen in Profile', async ({
  coop,
  openPhone,
}) => {
  const page = await openPhone({ locale: 'es-ES' });
  const { chef, press, see, openTab, text } = await setUpKitchen(coop, page);
  await page.goto('/app/');
  await page.getByLabel('Correo electrónico').fill(chef.email);
  await page.getByRole('textbox', { name: 'Contraseña' }).fill(chef.password);
  await press('Iniciar sesión', 'Añadir Leeks', 'Aceptar', 'Realizar pedido');
  await see('Pedido realizado para el martes, 29 de septiembre');
  await see('2,00 €');

  await openTab('Perfil');
  await text('Idioma').tap();
  await page.getByRole('radio', { name: 'Deutsch' }).tap();
  await openTab('Bestellungen');
  await see('Dienstag, 29. September');
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');

  await openTab('Profil');
  await text('Sprache').tap();
  await page.getByRole('radio', { name: 'Français' }).tap();
  await openTab('Commandes');
  await see('Mardi 29 septembre');
});
