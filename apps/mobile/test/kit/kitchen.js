import { screen, waitFor } from '@testing-library/react-native';
import { press } from './app';
import { startCoop } from './coop';

export const line = ({ id }, qty, note) => ({ product_id: id, qty, note });

/** A co-op with one chef and three products. */
export async function startKitchen() {
  const coop = await startCoop();
  const chef = await coop.addChef();
  return {
    coop,
    chef,
    lettuces: await coop.addProduct('Lettuces', { unit: 'head', price_cents: 120, stock: 10 }),
    tomatoes: await coop.addProduct('Tomatoes', { price_cents: 300, stock: 10 }),
    leeks: await coop.addProduct('Leeks', { price_cents: 200, stock: 10 }),
    save: (...lines) => chef.call('saveOrder', { body: { lines } }),
    place: (...lines) => chef.call('placeOrder', { body: { lines } }),
    /** What the server holds, as `placed: 3 Lettuces`, sorted. */
    async orders() {
      const { items } = await chef.call('listOrders');
      const details = await Promise.all(
        items.map(({ id }) => chef.call('getOrder', { params: { id } })),
      );
      return details
        .map(
          ({ status, lines }) =>
            `${status}: ${lines.map(({ qty, name }) => `${qty} ${name}`).join(', ')}`,
        )
        .sort();
    },
  };
}

export async function add(name, times = 1) {
  for (let count = 0; count < times; count++) await press(`Add ${name}`);
}

export const seeQuantity = (name, qty) =>
  waitFor(() => expect(screen.getByTestId(`quantity-${name}`)).toHaveTextContent(String(qty)));
