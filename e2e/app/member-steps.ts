import { signInToApp } from '../kit/index.ts';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const basketCard = (page, date) => page.getByTestId(`basket-2026-${date}`);
export const itemRow = (page, name) => page.getByTestId(`item-${name}`).filter({ visible: true });
export const openBasket = (page, date) =>
  basketCard(page, date).getByRole('button').first().click();

/** A signed-in member with October's five baskets, each holding 2 apples. The co-op also sells eggs. */
export async function memberWithOctober(page, coop) {
  const apples = await coop.addProduct('Apples');
  const eggs = await coop.addProduct('Eggs', {
    price_cents: 300,
    allergens: ['eggs'],
    origin: 'Hill Farm',
  });
  const member = await coop.addMember();
  const baskets = await coop.addOctober(member, {
    lines: [{ product_id: apples.id, default_qty: 2 }],
  });
  await signInToApp(page, member);
  return { member, apples, eggs, baskets };
}

/** Allows notifications, and gives the titles of those that the page has raised since it loaded. */
export async function watchNotifications(page) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(() => {
    window.raised = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.raised.push(`${title}: ${options.body}`);
      }
    };
  });
  return () => page.evaluate(() => window.raised);
}
