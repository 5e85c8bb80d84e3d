import { type PickupPoint, Refusal } from '@food-basket/api';
import { openPickupDates } from '@food-basket/rules';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context.ts';
import { prepared } from '../../db/prepared.ts';
import { found } from '../../refusals.ts';
import { byName } from '../../texts/by-name.ts';

const selectPoint = prepared((tx, { id }: { id: string }) =>
  tx.selectFrom('pickup_point').selectAll().where('id', '=', id),
);

const selectClosures = prepared((tx, { today }: { today: string }) =>
  tx
    .selectFrom('closure')
    .select(['from_date', 'to_date', 'pickup_point_id'])
    .where('to_date', '>=', today),
);

// Every order needs its pickup point's open dates, and they change at most once a minute.
const openDates = new LRUCache<string, string[], Parameters<typeof openPickupDates>>({
  max: 500,
  memoMethod: (_key, _stale, { context }) => openPickupDates(...context),
});

/** Pickup points by name, each with the dates that an order placed now can have. */
export async function listPickupPoints(
  { tx, today, wallNow }: Context,
  { id, active }: { id?: string; active?: true } = {},
): Promise<PickupPoint[]> {
  const points = await (id === undefined
    ? tx.selectFrom('pickup_point').selectAll().execute()
    : selectPoint(tx, { id }));
  const closures = await selectClosures(tx, { today });
  return points
    .filter((point) => point.active || !active)
    .sort(byName)
    .map((row) => {
      const point = { ...row, weekdays: JSON.parse(row.weekdays) as number[] };
      const own = closures
        .filter((closure) => (closure.pickup_point_id ?? point.id) === point.id)
        .map(({ from_date, to_date }) => ({ from_date, to_date }));
      const key = JSON.stringify([row.weekdays, row.lead_days, row.cutoff_time, own, wallNow]);
      return {
        ...point,
        closures: own,
        pickup_dates: openDates.memo(key, { context: [point, own, wallNow] }),
      };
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
