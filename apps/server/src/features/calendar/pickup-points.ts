import { type PickupPoint, Refusal } from '@food-basket/api';
import { openPickupDates } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { found } from '../../refusals.ts';
import { byName } from '../../texts/by-name.ts';

/** Pickup points by name, each with the dates that an order placed now can have. */
export async function listPickupPoints(
  { tx, today, wallNow }: Context,
  filter: { id?: string; active?: true } = {},
): Promise<PickupPoint[]> {
  const points = await tx
    .selectFrom('pickup_point')
    .selectAll()
    .where((eb) => eb.and(filter))
    .execute();
  const closures = await tx
    .selectFrom('closure')
    .select(['from_date', 'to_date', 'pickup_point_id'])
    .where('to_date', '>=', today)
    .execute();
  return points.sort(byName).map((row) => {
    const point = { ...row, weekdays: JSON.parse(row.weekdays) as number[] };
    const own = closures.filter((closure) => (closure.pickup_point_id ?? point.id) === point.id);
    return { ...point, pickup_dates: openPickupDates(point, own, wallNow) };
  });
}

export async function getPickupPoint(context: Context, id: string): Promise<PickupPoint> {
  return found((await listPickupPoints(context, { id }))[0], 'pickup point');
}

export async function activePickupPoint(
  context: Context,
  id: string | null | undefined,
): Promise<PickupPoint> {
  const [point] = id ? await listPickupPoints(context, { id, active: true }) : [];
  if (!point) throw new Refusal('no_pickup_point', 'Choose a pickup point in Profile');
  return point;
}
