import type { PackingList } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { byName } from '../../texts/by-name.ts';
import { basketsToPack } from './baskets-to-pack.ts';
import { openUntil, ordersOn } from './day.ts';
import { harvestOf } from './harvest.ts';
import { selectPlacedOrders, withLines } from './placed-orders.ts';
import { standingToCome } from './standing-to-come.ts';
import { commonest, difference, type Units } from './units.ts';

/** The totals are added up from the very baskets and orders that are listed, so the sheets agree. */
export async function getPackingList(context: Context, date: string): Promise<PackingList> {
  const { tx } = context;
  const baskets = await basketsToPack(context, date);
  const orders = await withLines(
    context,
    selectPlacedOrders(context)
      .where('trade_order.id', 'in', ordersOn(context, date).select('id'))
      .orderBy('dated_at'),
  );
  const harvest = await harvestOf(
    context,
    date,
    baskets.flatMap(({ lines }) => lines),
    orders.flatMap(({ lines }) => lines),
  );

  const places = new Map(harvest.map(({ id }, index) => [id, index]));
  const inStallOrder = (units: Units) =>
    [...units]
      .filter(([, qty]) => qty !== 0)
      .sort(([a], [b]) => (places.get(a) ?? 0) - (places.get(b) ?? 0))
      .map(([product_id, qty]) => ({ product_id, qty }));

  const byPlan = Map.groupBy(baskets, ({ basket }) => basket.plan_id);
  const plans = await tx.selectFrom('plan').select(['id as plan_id', 'name']).execute();
  const standards = plans.sort(byName).flatMap((plan) => {
    const contents = byPlan.get(plan.plan_id)?.map(({ included }) => included);
    return contents ? { ...plan, units: commonest(contents) } : [];
  });
  const standardOf = (id: string | null) => standards.find((plan) => plan.plan_id === id)?.units;

  const points = await tx
    .selectFrom('pickup_point')
    .select(['id', 'name', 'address', 'opening_hours'])
    .execute();
  const used = new Set(
    [...baskets.map(({ basket }) => basket), ...orders].map((each) => each.pickup_point_id),
  );

  return {
    date,
    open_until_local: await openUntil(context, date),
    standing_to_come: await standingToCome(context, date),
    harvest,
    pickup_points: points.filter(({ id }) => used.has(id)).sort(byName),
    standards: standards.map(({ units, ...plan }) => ({ ...plan, lines: inStallOrder(units) })),
    baskets: baskets.map(({ basket, whole }) => ({
      ...basket,
      changes: inStallOrder(difference(whole, standardOf(basket.plan_id))),
    })),
    orders: orders.sort((a, b) => byName({ name: a.client_name }, { name: b.client_name })),
  };
}
