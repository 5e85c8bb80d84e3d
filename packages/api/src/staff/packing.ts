import { defineEndpoints } from '../endpoint.ts';
import { picture } from '../fields.ts';
import {
  anyInteger,
  anyText,
  array,
  date,
  type Infer,
  id,
  listOf,
  nullable,
  object,
  pageQuery,
  wallTime,
} from '../schema.ts';
import { placedOrderDetail } from './orders.ts';

export const packingDayShape = {
  date,
  baskets: anyInteger,
  orders: anyInteger,
  /** What the baskets cost without their extras, after free ones and credits. */
  baskets_cents: anyInteger,
  extras_cents: anyInteger,
  orders_cents: anyInteger,
};
const packingDay = object(packingDayShape);
export type PackingDay = Infer<typeof packingDay>;

const harvestLine = object({
  id,
  name: anyText,
  unit: anyText,
  picture,
  category_name: anyText,
  /** These three are as ordered. */
  default_qty: anyInteger,
  added_qty: anyInteger,
  trade_qty: anyInteger,
  missing_qty: anyInteger,
  /** Units that stand in for other products. */
  substitute_qty: anyInteger,
  packed_qty: anyInteger,
  /** How far that has risen above what there was when its shortage was recorded. */
  overdrawn_qty: anyInteger,
});
export type HarvestLine = Infer<typeof harvestLine>;

const units = array(object({ product_id: id, qty: anyInteger }));

const standardBasket = object({ plan_id: id, name: anyText, lines: units });

const basketToPack = object({
  id,
  name: anyText,
  phone: anyText,
  pickup_point_id: nullable(id),
  plan_id: nullable(id),
  /** What to add to its plan's standard basket or, below 0, to leave out. With no plan, everything. */
  changes: units,
});
export type BasketToPack = Infer<typeof basketToPack>;

const packingList = object({
  date,
  /** Set while members can still change or cancel some of these baskets. */
  open_until_local: nullable(wallTime),
  /** Standing orders that are not placed yet, and so not counted. The last is placed at that time. */
  standing_to_come: nullable(
    object({
      orders: anyInteger,
      placed_at_local: wallTime,
      lines: array(object({ name: anyText, unit: anyText, qty: anyInteger })),
    }),
  ),
  harvest: array(harvestLine),
  pickup_points: array(object({ id, name: anyText, address: anyText, opening_hours: anyText })),
  /** For each plan, what most of its baskets hold apart from extras, after shortages. */
  standards: array(standardBasket),
  baskets: array(basketToPack),
  orders: array(placedOrderDetail),
});
export type PackingList = Infer<typeof packingList>;

export const packingEndpoints = defineEndpoints({
  listPackingDays: {
    method: 'GET',
    path: '/staff/packing/days',
    access: 'staff',
    summary: 'The days of the next four weeks that have baskets or orders',
    query: object(pageQuery),
    answer: listOf(packingDay),
  },
  getPackingList: {
    method: 'GET',
    path: '/staff/packing',
    access: 'staff',
    summary: 'Everything to harvest and pack for one date',
    query: object({ date }),
    answer: packingList,
  },
});
