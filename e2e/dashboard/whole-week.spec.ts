import { createSetUpLink } from '../../apps/server/src/features/first-run/set-up.ts';
import { openBasket, openTab, shown } from '../app/member-steps.ts';
import { expect, expectAccessible, PASSWORD, screenshot, test } from '../kit/index.ts';
import { openPage, pickProduct, press } from './steps.ts';

test.use({ coopOptions: { empty: true, now: '2026-09-29T15:00' }, timezoneId: 'Europe/Lisbon' });

async function startStep(page, title) {
  await page.getByRole('link', { name: 'Back to the checklist' }).click();
  await page.getByRole('link', { name: `Start: ${title}` }).click();
}

async function createAccountAndNameCoop(page, coop) {
  await page.goto(await createSetUpLink(coop.services));
  await page.getByLabel('Your name').fill('Coordinator');
  await page.getByLabel('E-mail').fill('staff@example.org');
  await page.locator('[type=password]').fill('short');
  await press(page, 'Create account');
  await expect(page.getByText('Use at least')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'set-up');
  await page.locator('[type=password]').fill(PASSWORD);
  await press(page, 'Create account');

  await page.getByLabel('Co-op name').fill('Riverside');
  await expectAccessible(page);
  await screenshot(page, 'checklist');
  await press(page, 'Save');
  await page.getByRole('link', { name: 'Start: Add pickup points' }).click();
  expect(await coop.anyone('getCoop')).toMatchObject({
    name: 'Riverside',
    time_zone: 'Europe/Lisbon',
  });
}

async function addBarn(page, dialog) {
  await press(page, 'Add pickup point');
  await dialog.getByLabel('Name').fill('Barn');
  await dialog.getByText('Sun').click();
  await dialog.getByLabel('Orders close').selectOption('2 days before');
  await dialog.getByLabel('At', { exact: true }).selectOption('20:00');
  await expectAccessible(page);
  await press(dialog, 'Add');
  await expect(page.getByRole('row', { name: 'Barn' })).toContainText(
    'Fri, SatBy 20:00 2 days before',
  );
}

async function addProduct(page, dialog, [name, unit, price]) {
  await press(page, 'Add product');
  await dialog.getByLabel('Name').fill(name);
  await dialog.getByRole('combobox', { name: 'Category' }).fill('Farm');
  await page.getByRole('listbox').getByRole('option', { name: 'Farm' }).click();
  await dialog.getByRole('combobox', { name: 'Unit' }).fill(unit);
  await dialog.getByLabel('Stock').fill('20');
  await press(dialog, 'Add');
  await expect(dialog.getByLabel('Price')).toHaveAccessibleDescription('Enter a number');
  await dialog.getByLabel('Price').fill(price);
  await press(dialog, 'Add');
  await expect(page.getByRole('row', { name })).toContainText(`€${price.replace(',', '.')}`);
}

/** Gives the person's invitation link. */
async function addPerson(page, dialog, name, role) {
  await press(page, 'Add person');
  await dialog.getByLabel('Name').fill(name);
  await dialog.getByLabel('E-mail').fill(`${name}@example.org`);
  await dialog.getByLabel('Role').selectOption(role);
  await dialog.getByLabel('Pickup point').selectOption('Barn');
  await press(dialog, 'Add and invite');
  const link = await dialog.getByRole('textbox', { name: 'Link' }).inputValue();
  await press(dialog, 'Done');
  return link;
}

async function accept(phone, link) {
  await phone.goto(link);
  await phone.getByLabel('New password').fill('leeks in winter');
  await press(phone, 'Save password');
  return phone;
}

const cellsOf = (paper, name) => paper.getByRole('row', { name }).getByRole('cell');
const pagesIn = (pdf) => pdf.toString('latin1').match(/\/Type \/Page\b/g).length;

test('a co-op goes from an empty folder to a printed packing sheet', async ({
  page,
  coop,
  openPhone,
}) => {
  test.slow();
  const dialog = page.getByRole('dialog');
  const links = {};

  await test.step('set-up', async () => {
    await createAccountAndNameCoop(page, coop);
    await addBarn(page, dialog);

    await startStep(page, 'Add products');
    await addProduct(page, dialog, ['Leeks', 'bunch', '2,40']);
    await addProduct(page, dialog, ['Eggs', 'box', '3.00']);
    await addProduct(page, dialog, ['Onions', 'kg', '1.50']);
    await expect(page.getByText('Getting started: 3 of 5 done')).toBeVisible();

    await startStep(page, 'Create a basket plan');
    await press(page, 'Add plan');
    await dialog.getByLabel('Name').fill('Small');
    await dialog.getByLabel('Price').fill('20');
    await press(dialog, 'Add');

    await startStep(page, 'Add people');
    for (const name of ['Ben', 'Cleo', 'Zoe'])
      links[name] = await addPerson(page, dialog, name, 'Member');
    links.Bistro = await addPerson(page, dialog, 'Bistro', 'Trade client');
    await openPage(page, 'Basket plans');
    await press(page, 'Set the plan of these 3');
    await dialog.getByLabel('Plan', { exact: true }).selectOption('Small');
    await press(dialog, 'Set plan');
  });

  await test.step('October is planned: 2 leeks and 1 box of eggs a week', async () => {
    await openPage(page, 'Planner');
    for (const typed of ['leeks', 'eggs']) await pickProduct(page, typed);
    await page.getByLabel('Leeks in Small').fill('2');
    for (const day of [8, 15, 22, 29]) {
      await page.getByRole('button', { name: `Thu ${day} Oct` }).click();
      await press(page, 'Copy another week');
      await expect(dialog).toContainText('2 × Leeks');
      await press(dialog, 'Copy');
    }
    await press(page, 'Save contents');
    await expect(page.getByText('Contents saved for 15 baskets')).toBeVisible();
  });

  const zoe = await accept(await openPhone(), links.Zoe);
  await test.step('a member adds 1 leek and 2 boxes of eggs', async () => {
    await openBasket(zoe, '10-01');
    for (const name of ['Add Leeks', 'Add Eggs', 'Add Eggs', 'Save']) await press(zoe, name);
    await expect(shown(zoe, 'Basket saved')).toBeVisible();
  });

  const chef = await accept(await openPhone(), links.Bistro);
  await test.step('a chef orders 5 leeks and 2 boxes of eggs, and staff see it arrive', async () => {
    await openPage(page, 'Orders');
    await expect(page.getByText('No orders to come')).toBeVisible();
    for (const name of [...Array(5).fill('Add Leeks'), 'Add Eggs', 'Add Eggs'])
      await press(chef, name);
    await chef.getByText('Leeks', { exact: true }).click();
    await chef.getByRole('textbox', { name: 'Note' }).fill('thin ones');
    for (const name of ['Save note', 'Accept', 'Place order']) await press(chef, name);
    await expect(page.getByRole('row', { name: 'Bistro' })).toContainText('1 Oct 2026Barn€18.00');
  });

  await test.step('after the cutoff 4 leeks are missing, and onions replace them', async () => {
    coop.setClock('2026-09-29T21:30');
    await openPage(page, 'Packing');
    await press(page, 'Short? Leeks');
    await dialog.getByLabel('Units missing').fill('4');
    await dialog.getByRole('combobox', { name: 'Replace with' }).fill('onion');
    await page.getByRole('option', { name: 'Onions' }).click();
    await expect(dialog.getByRole('row', { name: 'Bistro' })).toContainText('2 of 5');
    await expect(dialog.getByRole('row', { name: 'Zoe' })).toContainText('2 of 3');
    await expect(dialog).toContainText('This affects 2 people');
    await expectAccessible(page);
    await screenshot(page, 'shortage');
    await press(dialog, 'Record shortage');
    await expect(dialog).toBeHidden();

    // 20.00 for the basket + 2 × 3.00 for eggs + 1.50 for onions.
    await zoe.reload();
    await expect(zoe.getByTestId('basket-total')).toHaveText('€27.50');
    await openTab(chef, 'Notifications');
    await expect(chef.getByTestId('notice')).toContainText(/2 of 5.*€15.30.*Onions/s);
  });

  async function print(report, title) {
    await page.emulateMedia({ media: 'screen' });
    await page.getByText(report, { exact: true }).click();
    const paper = page.getByRole('region', { name: title });
    await expect(paper).toBeVisible();
    await expectAccessible(page);
    await page.emulateMedia({ media: 'print' });
    await expect(page.getByRole('navigation', { name: 'Pages' })).toBeHidden();
    for (const format of ['A4', 'Letter']) expect(pagesIn(await page.pdf({ format }))).toBe(1);
    return paper;
  }

  await test.step('the printed figures are those worked out here', async () => {
    // In baskets, extras, trade, short, substitute, to pack.
    const harvest = await print('Harvest', 'Harvest totals');
    await expect(cellsOf(harvest, 'Leeks')).toHaveText(['6', '1', '5', '−4', '', '8']);
    await expect(cellsOf(harvest, 'Eggs')).toHaveText(['3', '2', '2', '', '', '7']);
    await expect(cellsOf(harvest, 'Onions')).toHaveText(['', '', '', '', '4', '4']);

    const sheet = await print('Packing sheets', 'Packing sheet: Barn');
    expect((await sheet.innerText()).split(/\s*[\n\t]\s*/)).toEqual([
      ...['Barn', '3 baskets', 'Thursday, 1 October 2026', 'Packing sheet · Riverside'],
      ...['Small × 3', '1 Eggs (box)', '2 Leeks (bunch)'],
      ...['Different from the standard: 1', 'Member at Barn', 'Basket', 'Add or leave out'],
      ...['Zoe', 'Small', '+2 Eggs (box)', '+1 Onions (kg)'],
      ...['Standard Small at Barn: 2', 'Ben', 'Cleo'],
    ]);

    // 2 × 2.40 + 3 × 1.50 for the leeks' line, and 2 × 3.00 for eggs.
    const slip = await print('Order slips', 'Order slip: Bistro');
    await expect(cellsOf(slip, 'Leeks')).toHaveText([
      '2 × Leeks (bunch)“thin ones”3 of 5 short. Instead: 3 × Onions (kg) at €1.50',
      '€2.40',
      '€9.30',
    ]);
    await expect(cellsOf(slip, 'Total')).toHaveText(['€15.30']);
  });

  await test.step('the missing leeks are not back on sale', async () => {
    await page.emulateMedia({ media: 'screen' });
    await openPage(page, 'Products');
    for (const [name, stock] of Object.entries({ Leeks: '14', Eggs: '16', Onions: '16' }))
      await expect(page.getByRole('row', { name }).getByText(stock, { exact: true })).toBeVisible();
  });
});
