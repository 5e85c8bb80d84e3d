import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { startCoop } from './coop';

/** A co-op with one member, whose five baskets of October each hold 2 apples. It also sells eggs. */
export async function startHousehold(options) {
  const coop = await startCoop(options);
  const member = await coop.addMember();
  const apples = await coop.addProduct('Apples');
  return {
    coop,
    member,
    apples,
    eggs: await coop.addProduct('Eggs', { price_cents: 300 }),
    baskets: await coop.addOctober(member, { lines: [{ product_id: apples.id, default_qty: 2 }] }),
  };
}

export const basketCard = (date) => screen.getByTestId(`basket-2026-${date}`);

export const itemRow = (name) => screen.getByTestId(`item-${name}`);

export async function openBasket(date) {
  const card = await waitFor(() => basketCard(date));
  await fireEvent.press(within(card).getAllByRole('button')[0]);
}
