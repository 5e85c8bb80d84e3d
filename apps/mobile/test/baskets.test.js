import { palette } from '@food-basket/pictures';
import {
  fireEvent,
  launch,
  openTab,
  press,
  resume,
  screen,
  see,
  seeNo,
  setOnline,
  signIn,
  type,
  waitFor,
  within,
} from './kit';
import { basketCard, itemRow, openBasket, startHousehold } from './kit/household';
import { add, seeQuantity } from './kit/kitchen';

const { sprout, carrot, soil, leaf, paleLeaf, stone } = palette.light;
const button = (name) => screen.getByRole('button', { name });
const cancelIcon = (date) =>
  within(basketCard(date)).queryByRole('button', { name: /^Cancel basket/ });

function expectBlocks(name, kind, count, backgroundColor) {
  const blocks = within(itemRow(name)).queryAllByTestId(`block-${kind}`, { hidden: true });
  expect(blocks).toHaveLength(count);
  for (const block of blocks) expect(block).toHaveStyle({ backgroundColor });
}

test('default units cannot be removed, and a product stops at 10 with its added units in orange', async () => {
  const { coop, member, apples } = await startHousehold();
  await signIn(coop, member);
  // The phone is in Los Angeles.
  await see('Thursday 1 October');
  await openBasket('10-01');
  await seeQuantity('Apples', 2);

  expect(button('Remove Apples')).toBeDisabled();
  await fireEvent.press(button('Remove Apples'));
  expectBlocks('Apples', 'default', 2, sprout);
  expectBlocks('Apples', 'unused', 8, soil);

  const plus = button('Add Apples');
  for (let presses = 0; presses < 9; presses++) await fireEvent.press(plus);
  await seeQuantity('Apples', 10);
  expectBlocks('Apples', 'default', 2, sprout);
  expectBlocks('Apples', 'added', 8, carrot);

  await press('Save');
  await see('Basket saved');
  expect(await coop.stockOf(apples)).toBe(32);
});

test('the fifth basket is free and orange, until cancelling another turns that one grey', async () => {
  const { coop, member } = await startHousehold({ now: '2026-10-05T10:00' });
  await signIn(coop, member);
  await see('Free');
  expect(basketCard('10-29')).toHaveStyle({ borderColor: carrot });
  expect(basketCard('10-29')).toHaveTextContent(/Free.*€0.00/);
  expect(basketCard('10-08')).toHaveStyle({ backgroundColor: leaf });
  expect(cancelIcon('10-08')).toBeNull();
  expect(basketCard('10-15')).toHaveStyle({ backgroundColor: paleLeaf });
  expect(basketCard('10-15')).toHaveTextContent(/Cancel until Tue 6 Oct, 20:00/);

  await fireEvent.press(cancelIcon('10-15'));
  await see('Cancel basket for Thursday 15 October?');
  await see(/29 October will no longer be free: it will cost €20.00/);
  await press('Cancel basket');
  await seeNo('Free');
  expect(basketCard('10-15')).toHaveStyle({ backgroundColor: stone });
  expect(cancelIcon('10-15')).toBeNull();
  expect(basketCard('10-29')).toHaveTextContent(/€20.00/);

  await coop.setClock('2026-10-07T10:00');
  await resume();
  await see('Being prepared');
  await openBasket('10-08');
  await see('2 included');
  await waitFor(() => expect(screen.queryByLabelText('Add Apples')).toBeNull());

  await press('Back');
  await coop.setClock('2026-10-09T00:00');
  await resume();
  await see('Thursday 22 October');
  await seeNo('Thursday 8 October');
});

test('a refused save reverts only what sold out, and the rest outlasts leaving and a restart offline', async () => {
  const { coop, member, apples, eggs } = await startHousehold();
  await signIn(coop, member);
  await openBasket('10-01');
  await add('Apples', 2);
  await add('Eggs', 3);
  await coop.setStock(eggs, 0);
  await press('Save');
  await see('Eggs: out of stock');
  await seeQuantity('Eggs', 0);
  expect(itemRow('Apples')).toHaveTextContent(/2 included \+ 2 extra.*Unsaved/);
  expect(await coop.stockOf(apples)).toBe(40);

  // Plus past the known stock adds nothing, and finds out that there is more again.
  await see('Out of stock');
  await coop.setStock(eggs, 5);
  await add('Eggs');
  await seeNo('Out of stock');
  await seeQuantity('Eggs', 0);

  await press('Back');
  await press('Keep editing');
  setOnline(false);
  await launch();
  await see('Offline');
  expect(cancelIcon('10-08')).toBeDisabled();
  await openBasket('10-01');
  await seeQuantity('Apples', 4);
  expect(button('Save')).toBeDisabled();
});

test('recipes are found whatever the case or accents, and the viewed ones show offline', async () => {
  const { coop, member } = await startHousehold();
  await signIn(coop, member);
  await openTab('Recipes');
  await type('Search recipes', 'qzxv');
  await see('No recipes found');
  await type('Search recipes', ' SOUP ');
  await see('Leek Soup');
  await type('Search recipes', 'creme');
  await fireEvent.press(await see('Crème brûlée'));
  await see(/^Heat the oven to 150/);

  setOnline(false);
  await launch('/recipes');
  await see('Recently viewed');
  await see('Crème brûlée');
  expect(screen.queryByText('Leek Soup')).toBeNull();
});
