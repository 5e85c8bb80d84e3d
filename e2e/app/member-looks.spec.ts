import {
  demoPerson,
  expect,
  expectAccessible,
  expectNothingCutOff,
  screenshot,
  signInToApp,
  test,
  useLargeText,
} from '../kit/index.ts';

test.use({ coopOptions: { demo: 'small' } });

async function tour(page, look) {
  const press = (name) => page.getByRole('button', { name }).first().click();
  const openTab = (name) => page.getByRole('tab', { name }).click();
  const see = (text) =>
    expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

  await signInToApp(page, demoPerson('member'));
  await expect(
    page
      .getByRole('button', { name: /Add extras/ })
      .locator('img')
      .first(),
  ).toBeAttached();
  await look('baskets');
  await press(/^Cancel basket for/);
  await look('cancel');
  await press('Keep basket');

  await press(/Add extras/);
  await page
    .getByTestId(/^item-/)
    .filter({ hasNotText: 'No more to add' })
    .getByRole('button', { name: /^Add / })
    .first()
    .click();
  await look('basket');
  await page.getByRole('searchbox').fill('eggs');
  await press(/^Add .*eggs/i);
  await look('add-ons');
  await page
    .getByTestId(/^item-.*eggs/i)
    .getByRole('button')
    .first()
    .click();
  await look('product');
  await press('Close');
  await page.getByRole('checkbox', { name: 'Every basket' }).last().click();
  await press('Save');
  await see('Basket saved');
  await press(/Old Market Hall/);
  await see('Riverside Library');
  await look('move');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await press('Cook this basket');
  await see(/^Uses/);
  await look('cook');
  await press(/Uses/);
  await see('Ingredients');
  await look('recipe');

  await page.goto('/app/recipes');
  await see('Cook this basket');
  await look('recipes');
  await openTab(/^Notices/);
  await expect(page.getByTestId('notice').first()).toBeVisible();
  await look('notices');
  await openTab('Profile');
  await press(/^Balance/);
  await see('Statements');
  await look('balance');
  await press(/ 2026 No\./);
  await see('Print or save as PDF');
  await look('statement');
  await press('Back');
  await press('Back');
  await press(/^My account/);
  await see('Download my data');
  await look('account');
  await press('Back');
  await look('profile');
  await press(/^Every basket/);
  await see(/^These are added/);
  await look('every-basket');
  await press('Back');
  await press(/^Calendar/);
  await press('Create link');
  await see('Your link is active');
  await look('calendar');
  await press('Back');
  await press(/^Away/);
  await press('Next month');
  await page.getByRole('checkbox', { name: / 5 October/ }).click();
  await page.getByRole('checkbox', { name: /18 October/ }).click();
  await look('away');
}

test('every screen of a member is accessible', async ({ page }) => {
  await tour(page, async (name) => {
    await expectAccessible(page);
    await screenshot(page, `member-${name}`);
  });
});

test('on a small phone, a title and a product’s name keep their words whole', async ({ page }) => {
  const lineCount = (word) =>
    page
      .getByText(word, { exact: true })
      .first()
      .evaluate((text) => {
        const range = document.createRange();
        range.selectNodeContents(text);
        return range.getClientRects().length;
      });
  await page.setViewportSize({ width: 320, height: 640 });
  await signInToApp(page, demoPerson('member'));
  expect(await lineCount('Baskets')).toBe(1);
  await page.getByRole('button', { name: /Add extras/ }).click();
  await page.getByRole('searchbox').fill('asparagus');
  await expect.poll(() => lineCount('Asparagus')).toBe(1);
});

test('with double-size text on a small phone in the dark, nothing of a member’s is cut off', async ({
  openPhone,
}) => {
  const page = await openPhone({ viewport: { width: 320, height: 640 }, colorScheme: 'dark' });
  await useLargeText(page);
  await tour(page, async (name) => {
    await expectNothingCutOff(page, name);
    if (name === 'baskets' || name === 'basket') await expectAccessible(page);
    await screenshot(page, `large-member-${name}`);
  });
});
