import { expect } from '../kit/index.ts';

export const line = ({ id }, qty, note = null) => ({ product_id: id, qty, note });

/** A chef, three products, and the moves that a chef makes on `page`. Every tap is counted. */
export async function setUpKitchen(coop, page) {
  const chef = await coop.addChef();
  const text = (words) => page.getByText(words, { exact: true }).filter({ visible: true });
  const button = (name) => page.getByRole('button', { name, exact: true });
  let taps = 0;
  function tap(target) {
    taps += 1;
    return target.tap();
  }
  return {
    chef,
    lettuces: await coop.addProduct('Lettuces', { unit: 'head', price_cents: 120, stock: 10 }),
    tomatoes: await coop.addProduct('Tomatoes', { price_cents: 300, stock: 10 }),
    leeks: await coop.addProduct('Leeks', { price_cents: 200, stock: 10 }),
    button,
    text,
    tap,
    taps: () => taps,
    async press(...names) {
      for (const name of names) await tap(button(name));
    },
    openTab: (name) => tap(page.getByRole('tab', { name })),
    see: (words) => expect(text(words).first()).toBeVisible(),
    seeQuantity: (name, qty) =>
      expect(page.getByTestId(`quantity-${name}`).filter({ visible: true })).toHaveText(
        String(qty),
      ),
  };
}
