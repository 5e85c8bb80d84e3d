import type { BasketToPack, PackingList } from '@food-basket/api/staff';
import { withUnit } from '../../data/words.ts';

const NO_POINT = { id: 'none', name: 'No pickup point', address: '', opening_hours: '' };

export type Arranged = ReturnType<typeof arrange>;
export type Stop = Arranged['stops'][number];
export type Basket = Stop['baskets'][number];
export type Units = Basket['changes'];

/** A packing list with names in place of ids, and its baskets and orders by pickup point. */
export function arrange(list: PackingList) {
  const products = new Map(list.harvest.map((product) => [product.id, product]));
  const named = (units: BasketToPack['changes']) =>
    units.map(({ product_id: id, qty }) => {
      const { name = '', unit = '' } = products.get(id) ?? {};
      return { id, name, unit, qty };
    });
  const standards = list.standards.map((plan) => ({ ...plan, lines: named(plan.lines) }));
  const baskets = list.baskets.map((basket) => ({
    ...basket,
    plan_name: standards.find((plan) => plan.plan_id === basket.plan_id)?.name ?? 'One-off',
    changes: named(basket.changes),
  }));

  const pointOf = (each: { pickup_point_id: string | null }) => each.pickup_point_id ?? NO_POINT.id;
  const [basketsAt, ordersAt] = [Map.groupBy(baskets, pointOf), Map.groupBy(list.orders, pointOf)];
  const stops = [...list.pickup_points, NO_POINT]
    .filter(({ id }) => basketsAt.has(id) || ordersAt.has(id))
    .map((point) => ({
      ...point,
      baskets: basketsAt.get(point.id) ?? [],
      orders: ordersAt.get(point.id) ?? [],
    }));
  return { date: list.date, harvest: list.harvest, standards, stops };
}

/** "+2" or "−1". */
export const signed = (qty: number) => (qty < 0 ? `−${-qty}` : `+${qty}`);

export const changeWords = (changes: Units) =>
  changes.map((change) => `${signed(change.qty)} ${withUnit(change)}`);
