import { palette } from '@food-basket/pictures';
import { expect, signInToApp, test } from '../kit/index.ts';
import {
  basketCard,
  button,
  itemRow,
  memberWithOctober,
  openBasket,
  openTab,
  shown,
} from './member-steps.ts';

const rgb = (name) =>
  `rgb(${palette.light[name]
    .match(/\w\w/g)
    .map((hex) => Number.parseInt(hex, 16))
    .join(', ')})`;

test('default units cannot be removed, and a product stops at 10 with its added units in orange', async ({
  page,
  coop,
}) => {
  const { apples } = await memberWithOctober(page, coop);
  await openBasket(page, '10-01');
  const blocks = (kind) => itemRow(page, 'Apples').getByTestId(`block-${kind}`);
  await expect(button(page, 'Remove Apples')).toBeDisabled();
  await button(page, 'Remove Apples').click({ force: true });
  await expect(blocks('default')).toHaveCount(2);
  await expect(blocks('default').last()).toHaveCSS('background-color', rgb('sprout'));
  await expect(blocks('unused')).toHaveCount(8);

  for (let presses = 0; presses < 9; presses++)
    await button(page, 'Add Apples').click({ force: true });
  await expect(page.getByTestId('quantity-Apples')).toHaveText('10');
  await expect(blocks('added')).toHaveCount(8);
  await expect(blocks('added').last()).toHaveCSS('background-color', rgb('carrot'));
  await expect(itemRow(page, 'Apples')).toContainText('2 included + 8 extra');
  await expect(page.getByTestId('basket-total')).toHaveText('€32.00');
  await button(page, 'Save').click();
  await expect(shown(page, 'Basket saved')).toBeVisible();
  expect(await coop.stockOf(apples)).toBe(32);
  await button(page, 'Back').click();
  await expect(basketCard(page, '10-01')).toContainText('€20.00 + €12.00 extras');
});

test('the fifth basket is free and orange, until cancelling another turns that one grey', async ({
  page,
  coop,
}) => {
  coop.setClock('2026-10-05T10:00');
  await memberWithOctober(page, coop);
  const [editable, later, fifth] = ['10-08', '10-15', '10-29'].map((date) =>
    basketCard(page, date),
  );
  await expect(editable).toHaveCSS('background-color', rgb('leaf'));
  await expect(editable).toContainText(
    /Thursday,? 8 October.*Market Hall.*Change until Tue,? 6 Oct, 20:00/,
  );
  await expect(editable.getByRole('button', { name: /^Cancel basket/ })).toHaveCount(0);
  await expect(fifth).toHaveCSS('border-top-color', rgb('carrot'));
  await expect(fifth).toContainText(/Free.*€0.00/);
  await expect(later).toHaveCSS('background-color', rgb('paleLeaf'));
  await expect(later).toContainText(/Cancel until Tue,? 6 Oct, 20:00/);

  await later.getByRole('button', { name: /^Cancel basket/ }).click();
  await expect(page.getByRole('dialog')).toContainText(
    /Cancel basket for Thursday,? 15 October\?.*29 October will no longer be free: it will cost €20.00/,
  );
  await button(page, 'Cancel basket').click();
  await expect(later).toHaveCSS('background-color', rgb('stone'));
  await expect(later.getByRole('button', { name: /^Cancel basket/ })).toHaveCount(0);
  await expect(fifth).toContainText('€20.00');
  await expect(fifth).not.toContainText('Free');

  await test.step('past its cutoff a basket is read-only, and it goes when its day is over', async () => {
    coop.setClock('2026-10-07T10:00');
    await button(page, 'Refresh').click();
    await expect(editable).toContainText('Being prepared');
    await openBasket(page, '10-08');
    await expect(itemRow(page, 'Apples')).toContainText('2 included');
    await expect(button(page, 'Add Apples')).toHaveCount(0);
    coop.setClock('2026-10-09T00:00');
    await button(page, 'Back').click();
    await expect(editable).toHaveCount(0);
  });
});

test('a refused save reverts only what sold out, a new price is asked about, and nothing unsaved is lost', async ({
  page,
  coop,
}) => {
  const { apples, eggs } = await memberWithOctober(page, coop);
  await openBasket(page, '10-01');
  await expect(itemRow(page, 'Eggs')).toContainText('Contains eggs');
  await button(page, 'Add Apples').click({ clickCount: 2 });
  await button(page, 'Add Eggs').click({ clickCount: 3 });
  await expect(page.getByTestId('quantity-Eggs')).toHaveText('3');
  await coop.setStock(eggs, 0);
  await button(page, 'Save').click();
  await expect(shown(page, 'Eggs: out of stock')).toBeVisible();
  await expect(page.getByTestId('quantity-Eggs')).toHaveText('0');
  await expect(itemRow(page, 'Apples')).toContainText(/2 included \+ 2 extra.*Unsaved/);
  expect(await coop.stockOf(apples)).toBe(40);

  page.once('dialog', (question) => question.accept());
  await page.reload();
  await expect(itemRow(page, 'Apples')).toContainText('Unsaved');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await coop.changeProduct(apples, { price_cents: 200 });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Apples: €1.50 → €2.00');
  await button(page, 'Accept new prices').click();
  await expect(itemRow(page, 'Apples')).not.toContainText('Unsaved');
  await expect(page.getByTestId('basket-total')).toHaveText('€24.00');

  await button(page, 'Add Eggs').click();
  await expect(shown(page, 'Eggs: out of stock')).toBeVisible();
  await expect(page.getByTestId('quantity-Eggs')).toHaveText('0');

  await button(page, 'Remove Apples').click();
  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();

  await coop.setStock(eggs, 5);
  await openBasket(page, '10-01');
  await expect(itemRow(page, 'Eggs')).not.toContainText('Out of stock');
  await button(page, 'Add Eggs').click();
  await coop.changeProduct(eggs, { active: false });
  await coop.setStock(apples, 0);
  await button(page, 'Refresh').click();
  await expect(itemRow(page, 'Eggs')).toHaveCount(0);
  await expect(itemRow(page, 'Apples')).toContainText('2 included + 2 extraNo more to add');
  await button(page, 'Back').click();
  await expect(basketCard(page, '10-01')).toContainText('+ €4.00 extras');
  await expect(basketCard(page, '10-01')).not.toContainText('Unsaved');
});

test('a long list of add-ons draws only the rows near the view, and scrolls to its last', async ({
  page,
  coop,
}) => {
  await Promise.all(
    Array.from({ length: 100 }, (_, index) => coop.addProduct(`Jam ${100 + index}`)),
  );
  await memberWithOctober(page, coop);
  await openBasket(page, '10-01');
  const search = page.getByRole('searchbox');
  await search.pressSequentially('jam 15');
  await expect(page.getByTestId(/^item-Jam/).first()).toContainText('Jam 150');
  await expect(search).toHaveValue('jam 15');
  await search.clear();

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(itemRow(page, 'Jam 199')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  expect(await page.getByTestId(/^item-/).count()).toBeLessThan(40);
});

test('with the server gone, baskets still show after a restart, and cannot be saved or cancelled', async ({
  page,
  coop,
}) => {
  await memberWithOctober(page, coop);
  await openBasket(page, '10-01');
  await expect(itemRow(page, 'Eggs')).toBeVisible();
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.goto('/app/');
  await expect(shown(page, /^Offline/)).toBeVisible();
  await expect(
    basketCard(page, '10-08').getByRole('button', { name: /^Cancel basket/ }),
  ).toBeDisabled();
  await openBasket(page, '10-01');
  await button(page, 'Add Eggs').click();
  await expect(itemRow(page, 'Eggs')).toContainText('Unsaved');
  await expect(button(page, 'Save')).toBeDisabled();
});

test('choosing among many pickup points in Profile moves the open baskets, not the closed one', async ({
  page,
  coop,
}) => {
  for (const letter of 'ABCDEFGH')
    await coop.staff.call('createPickupPoint', { body: { name: `Shed ${letter}` } });
  await memberWithOctober(page, coop);
  coop.setClock('2026-10-07T10:00');
  await openTab(page, 'Profile');
  await expect(page.getByRole('radio')).toHaveText(['Market Hall']);
  await button(page, 'Choose another').click();
  await page.getByRole('radio', { name: 'Shed H' }).click();
  await expect(shown(page, 'Pickup point saved')).toBeVisible();
  await openTab(page, 'Baskets');
  await expect(basketCard(page, '10-15')).toContainText('Shed H');
  await expect(basketCard(page, '10-08')).toContainText('Market Hall');
});

test('a new member sees that there are no baskets and no notices, and that notifications are off', async ({
  page,
  coop,
}) => {
  await signInToApp(page, await coop.addMember());
  await expect(shown(page, 'No upcoming baskets')).toBeVisible();
  await openTab(page, 'Notices');
  await expect(shown(page, 'Nothing yet')).toBeVisible();
  await openTab(page, 'Profile');
  await expect(shown(page, 'Notifications off')).toBeVisible();
});
