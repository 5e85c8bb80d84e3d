import { expect, signInToApp, test } from '../kit/index.ts';
import { button, memberWithOctober, openTab, shown } from './member-steps.ts';

const recipe = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

test('recipes are found whatever the case or accents, follow the co-op’s changes, and are remembered offline', async ({
  page,
  coop,
}) => {
  const save = (id, body) => coop.staff.call('updateRecipe', { params: { id }, body });
  await save('roast-squash-soup', { title: 'Our Squash Soup' });
  await save('pea-and-mint-soup', { hidden: true });
  await signInToApp(page, await coop.addMember());
  await openTab(page, 'Recipes');

  const search = page.getByRole('searchbox');
  await search.fill(' SOUP ');
  await expect(page.getByRole('button', { name: /Starter|Main|Salad/ })).toHaveText([
    /^Our Squash Soup/,
    /^Leek Soup/,
    /^Beetroot and Apple Soup/,
    /^Carrot and Red Lentil Soup/,
  ]);
  await search.fill('qzxv');
  await expect(shown(page, 'No recipes found')).toBeVisible();
  await search.fill('creme');
  await recipe(page, 'Crème brûlée').click();
  await expect(page.getByTestId('ingredient-Cream')).toContainText('500 ml');
  await expect(shown(page, /^Heat the oven to 150/)).toBeVisible();

  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.goto('/app/recipes');
  await expect(shown(page, 'Recently viewed')).toBeVisible();
  await expect(recipe(page, 'Crème brûlée')).toBeVisible();
  await expect(recipe(page, 'Leek Soup')).toHaveCount(0);
});

test('cooking a basket ranks recipes by what it holds, and one tap adds what is missing', async ({
  page,
  coop,
}) => {
  const [oats, , , honey] = await Promise.all(
    ['Rolled oats', 'Whole milk', 'Walnuts', 'Honey'].map((name) => coop.addProduct(name)),
  );
  await coop.addProduct('Yoghurt', { stock: 0 });
  const { member, baskets } = await memberWithOctober(page, coop);
  const params = { id: baskets[0].id };
  await member.call('saveBasket', {
    params,
    body: { lines: [oats, honey].map(({ id }) => ({ product_id: id, added_qty: 1 })) },
  });

  await openTab(page, 'Recipes');
  await recipe(page, 'Cook this basket').click();
  const best = page.getByRole('button', { name: /Uses/ }).first();
  await expect(best).toContainText(/Overnight Oats with Apple.*Uses 3 of 3/);
  await best.click();
  await expect(page.getByTestId('ingredient-Apple')).toContainText('In your basket');
  await expect(page.getByTestId('ingredient-Yoghurt')).toHaveText('Yoghurt120 g');
  await button(page, 'Add 2 to basket · €3.00').click();
  await expect(page.getByTestId('ingredient-Milk')).toContainText('In your basket');
  const { lines } = await member.call('getBasket', { params });
  expect(lines.filter((line) => line.added_qty === 1).map(({ name }) => name)).toEqual([
    'Honey',
    'Rolled oats',
    'Walnuts',
    'Whole milk',
  ]);
});
