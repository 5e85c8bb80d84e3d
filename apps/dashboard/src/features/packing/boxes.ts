import { count } from '../../data/words.ts';
import { changeWords, type Stop } from './arrange.ts';

export type Box = ReturnType<typeof boxesAt>[number];

/** Everything that is handed over at a pickup point: its baskets, then its orders. */
export function boxesAt(stop: Stop) {
  const baskets = stop.baskets.map(({ id, name, phone, plan_name, changes }) => ({
    id,
    name,
    phone,
    what: `${plan_name} basket`,
    changes: changeWords(changes),
  }));
  const orders = stop.orders.map((order) => ({
    id: order.id,
    name: order.client_name,
    phone: order.client_phone,
    what: `Order, ${count(order.line_count, 'line')}`,
    changes: [],
  }));
  return [...baskets, ...orders].map((box) => ({ ...box, place: stop.name }));
}
