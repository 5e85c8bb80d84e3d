import { expect, LAN_HOST, signInToApp, test } from '../kit/index.ts';
import { line, setUpKitchen } from './kitchen.ts';

test('a chef meets a sold-out product, writes a note and places, on plain HTTP in a local network', async ({
  coop,
  page,
}) => {
  const { chef, tomatoes, lettuces, button, text, press, see, seeQuantity, taps, tap } =
    await setUpKitchen(coop, page);
  await coop.setStock(tomatoes, 0);
  await coop.changeProduct(lettuces, { origin: 'Mill Farm', allergens: ['celery'] });
  await signInToApp(page, chef, `http://${LAN_HOST}:${new URL(coop.url).port}/app/`);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);

  await button('Add Tomatoes').tap();
  await see('Tomatoes: out of stock');
  await seeQuantity('Tomatoes', 0);
  await expect(button('Accept')).toBeDisabled();

  await page.getByRole('searchbox').fill(' LETT ');
  await expect(text('Leeks')).toBeHidden();
  await see('Contains celery');
  await press('Add Lettuces', 'Add Lettuces', 'Add Lettuces');
  await expect(page.getByTestId('total')).toHaveText('€3.60');
  await tap(text('Lettuces'));
  await see('From Mill Farm');
  await page.getByRole('textbox', { name: 'Note' }).fill('small heads');
  await press('Save note', 'Accept', 'Place order');
  expect(taps()).toBe(7);

  await page.getByTestId('order-placed').tap();
  await see('3 × €1.20 / head');
  await see('small heads');
  await see('Pickup Tuesday 29 September');
  expect(await coop.stockOf(lettuces)).toBe(7);
});

test('a saved order comes back, loses what sold out, is replaced by a duplicate, and not offline', async ({
  coop,
  page,
  context,
}) => {
  const { chef, tomatoes, leeks, button, press, see, seeQuantity, openTab } = await setUpKitchen(
    coop,
    page,
  );
  await signInToApp(page, chef);

  await test.step('saved, and restored in POS', async () => {
    await press('Add Tomatoes', 'Add Leeks', 'Add Leeks', 'Accept', 'Save order');
    await expect(page.getByTestId('order-saved')).toContainText('€7.00');
    await page.reload();
    await openTab('POS');
    await seeQuantity('Tomatoes', 1);
    await seeQuantity('Leeks', 2);
  });

  await test.step('placed without what has sold out', async () => {
    await coop.setStock(tomatoes, 0);
    await openTab('Orders');
    await page.getByTestId('order-saved').tap();
    await press('Place order');
    await see('Removed: Tomatoes');
    await expect(page.getByTestId('order-placed')).toContainText('€4.00');
    await expect(page.getByTestId('order-saved')).toBeHidden();
  });

  await test.step('a duplicate replaces the saved order', async () => {
    await openTab('POS');
    await press('Add Lettuces', 'Accept', 'Save order');
    await expect(page.getByTestId('order-saved')).toContainText('€1.20');
    await page.getByTestId('order-placed').tap();
    await press('Duplicate');
    await see(/your saved order will be replaced/);
    await press('Yes, duplicate');
    await seeQuantity('Leeks', 2);
    await seeQuantity('Lettuces', 0);

    const saved = (await chef.call('listOrders')).items.filter(({ status }) => status === 'saved');
    expect(saved).toHaveLength(1);
    expect((await chef.call('getOrder', { params: saved[0] })).lines).toMatchObject([
      line(leeks, 2),
    ]);
  });

  await test.step('offline, Duplicate is disabled', async () => {
    await openTab('Orders');
    await page.getByTestId('order-placed').tap();
    await expect(button('Duplicate')).toBeEnabled();
    await context.setOffline(true);
    await see('Offline');
    await expect(button('Duplicate')).toBeDisabled();
  });
});

test('pulling Orders down shows that the co-op has voided one, and scrolling reaches the oldest', async ({
  coop,
  page,
  context,
}) => {
  const { chef, leeks, see } = await setUpKitchen(coop, page);
  await coop.setStock(leeks, 1000);
  await chef.call('placeOrder', { body: { lines: [line(leeks, 9)] } });
  coop.setClock('2026-09-28T11:00');
  while (!(await chef.call('listOrders')).next_cursor) {
    await chef.call('placeOrder', { body: { lines: [line(leeks, 1)] } });
  }
  await signInToApp(page, chef);
  await page.goto('/app/orders', { waitUntil: 'networkidle' });
  await see('Placed');
  await coop.staff.call('voidOrder', { params: (await chef.call('listOrders')).items[0] });

  const finger = await context.newCDPSession(page);
  for (const [type, y] of [
    ['touchStart', 150],
    ['touchMove', 250],
    ['touchMove', 400],
    ['touchEnd'],
  ] as const) {
    await finger.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 200, y }] : [] });
  }
  await see('Voided');

  await expect(async () => {
    await page.getByTestId('order-placed').last().scrollIntoViewIfNeeded();
    await expect(page.getByText('€18.00')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50], timeout: 60_000 });
});
