import {
  fireEvent,
  launch,
  openTab,
  press,
  requestsTo,
  screen,
  see,
  seeNo,
  setOnline,
  signIn,
  startCoop,
  type,
  waitFor,
} from './kit';
import { add, line, seeQuantity, startKitchen } from './kit/kitchen';

const openSaved = async () => {
  await openTab('Orders');
  await fireEvent.press(await screen.findByTestId('order-saved'));
};

async function placeFromPos() {
  await press('Accept');
  await press('Place order');
}

test('plus on a sold-out product shows the stock toast, adds nothing and checks the stock again', async () => {
  const { coop, chef, tomatoes } = await startKitchen();
  await coop.setStock(tomatoes, 0);
  await signIn(coop, chef);
  await see('Sold out');
  await coop.setStock(tomatoes, 1);

  await add('Tomatoes');
  await see('Tomatoes: out of stock');
  await seeQuantity('Tomatoes', 0);
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();

  await seeNo('Sold out');
  await add('Tomatoes', 2);
  await seeQuantity('Tomatoes', 1);
});

test('a placed order holds its line and note, and a note may have 200 emoji but not 201', async () => {
  const { coop, chef, lettuces } = await startKitchen();
  await signIn(coop, chef);
  await add('Lettuces', 3);
  await fireEvent.press(await see('Lettuces'));
  await type('Note for the packers', '🥬'.repeat(201));
  await see('1 character too many');
  expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
  await type('Note for the packers', '🥬'.repeat(200));
  await see('200 / 200');
  await type('Note for the packers', ' small heads ');
  await press('Save note');
  await see('1 line · 1 note');
  await placeFromPos();

  await fireEvent.press(await screen.findByTestId('order-placed'));
  await see('3 × €1.20 / head');
  await see('small heads');
  await see('Pickup Tuesday 29 September');
  expect(await coop.stockOf(lettuces)).toBe(7);
});

test('a selection survives a restart, and a saved order fills POS again, on a new phone too', async () => {
  const { coop, chef, orders } = await startKitchen();
  await signIn(coop, chef);
  await add('Leeks', 2);
  await launch();
  await seeQuantity('Leeks', 2);

  await press('Accept');
  await press('Save order');
  await screen.findByTestId('order-saved');
  await openTab('POS');
  await seeQuantity('Leeks', 2);
  expect(await orders()).toEqual(['saved: 2 Leeks']);

  await openTab('Profile');
  await press('Sign out');
  await signIn(coop, chef);
  await seeQuantity('Leeks', 2);
});

test('placing a saved order names what was removed and reduced, until that is dismissed', async () => {
  const { coop, chef, tomatoes, leeks, save, orders } = await startKitchen();
  await save(line(tomatoes, 4), line(leeks, 8));
  await signIn(coop, chef);
  await openSaved();
  await coop.setStock(tomatoes, 0);
  await coop.setStock(leeks, 3);
  await press('Place order');

  await see('Removed: Tomatoes');
  await see('Reduced: Leeks 8 → 3');
  expect(await orders()).toEqual(['placed: 3 Leeks']);

  await launch('/orders');
  await see('Removed: Tomatoes');
  await press('Dismiss');
  await seeNo('Removed: Tomatoes');
});

test('a saved order that was changed in POS is placed as one, and leaves POS empty', async () => {
  const { coop, chef, tomatoes, lettuces, save, orders } = await startKitchen();
  await save(line(tomatoes, 4), line(lettuces, 2));
  await coop.setStock(tomatoes, 0);
  await signIn(coop, chef);
  await seeQuantity('Lettuces', 2);
  await add('Lettuces');
  await placeFromPos();

  await see('Removed: Tomatoes');
  expect(await orders()).toEqual(['placed: 3 Lettuces']);
  await openTab('POS');
  await seeQuantity('Lettuces', 0);
  await seeQuantity('Tomatoes', 0);
});

test('with no line left the order stays saved', async () => {
  const { coop, chef, tomatoes, save, orders } = await startKitchen();
  await save(line(tomatoes, 4));
  await coop.setStock(tomatoes, 0);
  await signIn(coop, chef);
  await openSaved();
  await press('Place order');

  await see('Nothing left to order');
  expect(await orders()).toEqual(['saved: 4 Tomatoes']);
});

test('a new order past the stock is refused by name, keeps the selection and can be retried', async () => {
  const { coop, chef, leeks, orders } = await startKitchen();
  await signIn(coop, chef);
  await add('Leeks', 4);
  await coop.setStock(leeks, 3);
  await placeFromPos();

  await see('Leeks: out of stock');
  await see('Only 3 left');
  expect(await orders()).toEqual([]);

  await coop.setStock(leeks, 4);
  await fireEvent.press(await see('Retry'));
  await screen.findByTestId('order-placed');
  expect(await orders()).toEqual(['placed: 4 Leeks']);
});

test('duplicating replaces the saved order, and an archived line can only be taken off', async () => {
  const { coop, chef, tomatoes, lettuces, leeks, save, place, orders } = await startKitchen();
  await place(line(lettuces, 3, 'small heads'), line(leeks, 2));
  await save(line(tomatoes, 1));
  await coop.changeProduct(leeks, { active: false });
  await signIn(coop, chef);
  await openTab('Orders');
  await fireEvent.press(await screen.findByTestId('order-placed'));
  await press('Duplicate');
  await see(/your saved order will be replaced/);
  await press('Yes, duplicate');

  await seeQuantity('Lettuces', 3);
  await seeQuantity('Tomatoes', 0);
  await see('small heads');
  expect(await orders()).toEqual(['placed: 3 Lettuces, 2 Leeks', 'saved: 3 Lettuces, 2 Leeks']);

  await see('No longer sold');
  await add('Leeks');
  await see('Leeks: out of stock');
  await press('Remove Leeks');
  await seeQuantity('Leeks', 1);
});

test('offline, a placed order still shows and cannot be duplicated', async () => {
  const { coop, chef, leeks, place } = await startKitchen();
  await place(line(leeks, 2));
  await signIn(coop, chef);
  await openTab('Orders');
  await fireEvent.press(await screen.findByTestId('order-placed'));
  await see('2 × €2.00 / kg');

  setOnline(false);
  await see('Offline');
  expect(screen.getByRole('button', { name: 'Duplicate' })).toBeDisabled();

  setOnline(true);
  await seeNo('Offline');
  expect(screen.getByRole('button', { name: 'Duplicate' })).toBeEnabled();
});

test('a changed price is shown, old and new, before it is charged', async () => {
  const { coop, chef, lettuces, orders } = await startKitchen();
  await signIn(coop, chef);
  await add('Lettuces', 3);
  await press('Accept');
  await see('3 × €1.20 / head');
  await coop.changeProduct(lettuces, { price_cents: 150 });
  await press('Place order');

  await see('Lettuces: €1.20 → €1.50');
  expect(await orders()).toEqual([]);
  await press('Accept new prices');
  await screen.findByTestId('order-placed');
  expect((await chef.call('listOrders')).items).toMatchObject([{ total_cents: 450 }]);
});

test.each([
  ['Keep my selection', 'placed: 3 Leeks'],
  ['Use the saved order', 'placed: 5 Tomatoes'],
])('when another phone has replaced the saved order, the app asks: %s', async (choice, placed) => {
  const { coop, chef, leeks, tomatoes, save, orders } = await startKitchen();
  await save(line(leeks, 2));
  await signIn(coop, chef);
  await seeQuantity('Leeks', 2);
  await add('Leeks');
  await press('Accept');
  await see('3 × €2.00 / kg');
  await save(line(tomatoes, 5));
  await press('Place order');

  await see('5 × Tomatoes');
  expect(await orders()).toEqual(['saved: 5 Tomatoes']);
  await press(choice);
  await press('Place order');
  await screen.findByTestId('order-placed');
  expect(await orders()).toEqual([placed]);
});

test('placing needs a pickup point, and offers its open dates from the earliest on', async () => {
  const coop = await startCoop({ now: '2026-10-06T19:59' });
  await coop.staff.call('createPickupPoint', {
    body: { name: 'Old Mill', weekdays: [4], lead_days: 2, cutoff_time: '20:00' },
  });
  await coop.addProduct('Leeks');
  const chef = await coop.addChef({ pickup_point_id: null });
  await signIn(coop, chef);
  await add('Leeks');
  await placeFromPos();
  await see('Choose a pickup point in Profile');
  expect(requestsTo('POST /orders/place')).toEqual([]);

  await press('No pickup point yet');
  await press('Old Mill', 'radio');
  await see('Pickup point saved');
  await openTab('POS');
  await press('Accept');
  await waitFor(() => expect(screen.getByRole('radio', { name: 'Thu 8 Oct' })).toBeChecked());
  await press('Thu 22 Oct', 'radio');
  await press('Place order');
  await see('Order placed for Thursday 22 October');
  expect((await chef.call('listOrders')).items).toMatchObject([{ pickup_date: '2026-10-22' }]);
});
