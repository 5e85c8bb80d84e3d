import QRCode from 'qrcode';
import { expect, expectAccessible, screenshot, signInToDashboard, test } from '../kit/index.ts';

const cell = (page, column, product) =>
  page.getByRole('button', { name: `${column}, ${product}:` });
const stored = (coop, { id }) =>
  expect.poll(() => coop.staff.call('getProduct', { params: { id } }));

test('the grid is edited by keyboard, and never overwrites a change unseen', async ({
  page,
  coop,
}) => {
  const apples = await coop.addProduct('Apples', { stock: 10 });
  const leeks = await coop.addProduct('Leeks', { stock: 10 });
  const fruit = await coop.staff.call('createCategory', { body: { name: 'Fruit' } });
  await signInToDashboard(page, coop.staff, '/admin/products');
  const type = async (text, key = 'Enter') => {
    await page.keyboard.type(text);
    await page.keyboard.press(key);
  };

  await test.step('a count, a change and a price with a comma', async () => {
    await cell(page, 'Stock', 'Apples').click();
    await coop.setStock(leeks, 7);
    await type('25');
    await type('+5', 'Tab');
    await type('2,4');
    await stored(coop, apples).toMatchObject({ stock: 25 });
    await stored(coop, leeks).toMatchObject({ stock: 12, price_cents: 240 });
    await page.keyboard.press('Control+z');
    await stored(coop, leeks).toMatchObject({ stock: 12, price_cents: 150 });
  });

  await test.step('a doubtful price stays in its cell until it is mended or given up', async () => {
    await type('1,250');
    await expect(page.getByText('at most two decimals')).toBeVisible();
    await screenshot(page, 'grid-problem');
    await page.keyboard.press('Escape');
    await expect(cell(page, 'Price', 'Leeks')).toBeFocused();
    await expect(cell(page, 'Price', 'Leeks')).toHaveText('€1.50');
  });

  await test.step('a category and a tick', async () => {
    for (const key of ['ArrowUp', 'ArrowRight', 'ArrowRight']) await page.keyboard.press(key);
    await page.keyboard.type('fr');
    await expect(page.getByRole('listbox').getByRole('option')).toHaveText(['Fruit']);
    await page.keyboard.press('Enter');
    for (const key of ['ArrowRight', 'ArrowRight', 'Space']) await page.keyboard.press(key);
    await stored(coop, apples).toMatchObject({ category_id: fruit.id, for_baskets: false });
  });

  await test.step('a colleague was first', async () => {
    await cell(page, 'Price', 'Apples').click();
    await page.keyboard.type('3');
    await coop.changeProduct(apples, { price_cents: 180 });
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog')).toContainText('went from “€1.50” to “€1.80”');
    await screenshot(page, 'grid-conflict');
    await stored(coop, apples).toMatchObject({ price_cents: 180 });
    await page.getByRole('button', { name: 'Use mine' }).click();
    await stored(coop, apples).toMatchObject({ price_cents: 300 });
  });

  await page.getByRole('searchbox').fill(' LEEK ');
  await expect(cell(page, 'Price', 'Apples')).toBeHidden();
  await expect(cell(page, 'Price', 'Leeks')).toBeVisible();
});

test('a product’s details take a photo, and keep what was typed when refused', async ({
  page,
  coop,
}) => {
  const apples = await coop.addProduct('Apples');
  await signInToDashboard(page, coop.staff, '/admin/products');
  await page.getByRole('button', { name: 'Details of Apples' }).click();
  const dialog = page.getByRole('dialog');
  const upload = (buffer) =>
    dialog.locator('[type=file]').setInputFiles({ name: 'a.png', mimeType: 'image/png', buffer });

  await upload(Buffer.from('no picture'));
  await expect(dialog).toContainText('not a JPEG, PNG or WebP');
  const slowNetwork = Promise.withResolvers();
  await page.route('**/staff/pictures', (route) =>
    slowNetwork.promise.then(() => route.continue()),
  );
  await upload(await QRCode.toBuffer('apples', { width: 1500 }));
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(dialog).toContainText('The photo is still uploading');
  slowNetwork.resolve();
  await expect(dialog.locator('img')).toHaveJSProperty('naturalWidth', 1000);
  await dialog.getByLabel('Origin').fill('Hill Farm');
  await dialog.getByLabel('sulphites').check();
  await page.keyboard.press('Escape');
  await dialog.getByRole('button', { name: 'Keep editing' }).click();

  await coop.changeProduct(apples, { origin: 'River Farm', price_cents: 180 });
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(dialog.getByLabel('Origin')).toHaveAccessibleDescription(
    /changed this to “River Farm”/,
  );
  await expect(dialog.getByLabel('Origin')).toHaveValue('Hill Farm');
  await dialog.getByRole('button', { name: 'Choose' }).click();
  await expectAccessible(page);
  await screenshot(page, 'product');
  await dialog.getByRole('button', { name: 'Save' }).click();
  await stored(coop, apples).toMatchObject({
    origin: 'Hill Farm',
    price_cents: 180,
    allergens: ['sulphites'],
    picture: expect.stringMatching(/^photo:/),
  });

  await page.getByRole('button', { name: 'Details of Apples' }).click();
  await dialog.getByRole('button', { name: 'Archive' }).click();
  await expect(page.getByText('No products match')).toBeVisible();
  await page.getByLabel('Show').selectOption('Archived');
  await page.getByRole('checkbox', { name: 'On sale, Apples' }).click();
  await stored(coop, apples).toMatchObject({ active: true });
});

test('a stock change whose answer was lost counts once when it is tried again', async ({
  page,
  coop,
}) => {
  const apples = await coop.addProduct('Apples', { stock: 10 });
  await signInToDashboard(page, coop.staff, '/admin/products');
  await page.getByRole('button', { name: 'History of Apples' }).click();
  await page.getByText('Remove', { exact: true }).click();
  await page.getByLabel('Quantity').fill('4');
  await page.getByRole('combobox', { name: 'Why' }).fill('Bruised');
  await expect(page.getByRole('row', { name: 'Opening stock' })).toBeVisible();

  await page.route('**/stock', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('button', { name: 'Record' }).click();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await page.getByRole('button', { name: 'Record' }).click();

  await expect(page.getByRole('heading', { name: 'Apples: 6 in stock' })).toBeVisible();
  await expect(page.getByRole('row', { name: 'Bruised' })).toContainText('staff 1−46');
  expect(await coop.stockOf(apples)).toBe(6);
  await expectAccessible(page);
  await screenshot(page, 'stock');
});
