import { defineEndpoints } from '../endpoint.ts';
import { picture } from '../fields.ts';
import {
  anyInteger,
  anyText,
  array,
  date,
  type Infer,
  id,
  nullable,
  object,
  wallTime,
} from '../schema.ts';
import { placedOrder } from './orders.ts';
import { packingDayShape } from './packing.ts';

const home = object({
  /** The first day from today on that has baskets or, in a co-op without any, orders. */
  next_delivery: nullable(
    object({
      ...packingDayShape,
      open_until_local: nullable(wallTime),
      /** Baskets with no default contents yet. */
      unplanned: anyInteger,
    }),
  ),
  /** Orders from today on that nobody has packed: how many, and the latest few. */
  new_orders: object({ count: anyInteger, items: array(placedOrder) }),
  /** Products on sale that are sold out or running low: how many, and the lowest few. */
  scarce: object({
    sold_out: anyInteger,
    low: anyInteger,
    items: array(object({ id, name: anyText, unit: anyText, picture, stock: anyInteger })),
  }),
  /** By the Monday of the delivery's week, ending with this week. */
  sales: array(
    object({
      week: date,
      baskets_cents: anyInteger,
      extras_cents: anyInteger,
      orders_cents: anyInteger,
    }),
  ),
});
export type Home = Infer<typeof home>;

export const homeEndpoints = defineEndpoints({
  getHome: {
    method: 'GET',
    path: '/staff/home',
    access: 'staff',
    summary: 'The next delivery, new orders, scarce stock and sales by week',
    answer: home,
  },
});
