import { DAY, packingDay } from '../../apps/server/test/packing/kit.ts';
import { expect, expectAccessible, screenshot, signInToApp, test } from '../kit/index.ts';
import { basketCard, button, itemRow, openBasket, openTab, shown } from './member-steps.ts';

test('a member and a chef see a shortage and its substitute, and the chef follows the order to the end', async ({
  page,
  coop,
  openPhone,
}) => {
  const { ana, chef, leeks, orderId } = await packingDay(coop);
  const celery = await coop.addProduct('Celery', { price_cents: 100, allergens: ['celery'] });
  await coop.staff.call('updatePickupPoint', {
    params: { id: coop.pickupPoint.id },
    body: { address: 'River Walk 7', opening_hours: '10:00–14:00' },
  });
  coop.setClock('2026-09-30T10:00');
  const cuts = [ana.basketId, orderId].map((id) => ({ id, missing_qty: 1 }));
  await coop.staff.call('setShortage', {
    body: { date: DAY, product_id: leeks.id, substitute_id: celery.id, cuts },
  });

  const home = await openPhone();
  await signInToApp(home, ana);
  await expect(basketCard(home, '10-01')).toContainText('€20.00 + €10.00 extras');
  await openBasket(home, '10-01');
  await expect(itemRow(home, 'Leeks')).toContainText(
    /you get 4 of 5.*Instead: 1 × Celery.*cost €1.00.*Contains celery/,
  );
  await expect(home.getByTestId('basket-total')).toHaveText('€30.00');
  await expectAccessible(home);
  await screenshot(home, 'member-shortage');

  const status = page.getByTestId('order-status');
  await signInToApp(page, chef);
  await openTab(page, 'Orders');
  await page.getByTestId('order-placed').tap();
  await expect(status).toContainText(/^Placed.*Market HallRiver Walk 7 · 10:00–14:00/);
  await expect(page.getByTestId(/^line-(Leeks|Celery)/).filter({ visible: true })).toHaveText([
    /3 × €1.50.*Supplied 3 of 4/,
    /1 × €1.00.*Contains celery.*Instead of Leeks/,
  ]);
  await expect(page.getByTestId('order-total')).toHaveText('€20.50');

  for (const stage of ['Packed', 'Ready', 'Collected']) {
    await coop.staff.call('setOrderProgress', {
      body: { order_ids: [orderId], progress: stage.toLowerCase() },
    });
    await button(page, 'Refresh').tap();
    await expect(status).toContainText(new RegExp(`^${stage}`));
  }
  await screenshot(page, 'trade-shortage');
  await coop.staff.call('voidOrder', { params: { id: orderId } });
  await button(page, 'Refresh').tap();
  await expect(status).toContainText(/^Voided.*You pay nothing/);
  await expectAccessible(page);
  await screenshot(page, 'trade-voided');

  await button(page, 'Back').tap();
  await expect(page.getByTestId('order-placed')).toContainText('Voided');
  await openTab(page, 'Notifications');
  await expect(shown(page, 'Your order is ready')).toBeVisible();
});
