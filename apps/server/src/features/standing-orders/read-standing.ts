import type { PickupPoint, Profile, StandingOrder } from '@food-basket/api';
import { standingPlacedAt, weekdayOf } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { found } from '../../refusals.ts';
import { listPickupPoints } from '../calendar/pickup-points.ts';

export const selectStanding = ({ tx }: Context) =>
  tx
    .selectFrom('standing_order')
    .select(['standing_order.id', 'client_id', 'weekdays', 'paused', 'handled_through']);

/** Those that run. When stock is short, the longest-standing is served first. */
export const selectActiveStanding = (context: Context) =>
  selectStanding(context)
    .innerJoin('profile', 'profile.id', 'client_id')
    .innerJoin('account', 'account.id', 'client_id')
    .select(['profile.pickup_point_id', 'display_name as client_name'])
    .where('account.active', '=', true)
    .where('paused', '=', false)
    .orderBy('standing_order.created_at')
    .orderBy('standing_order.id');

export type StandingRow = Awaited<ReturnType<typeof findStanding>>;

export async function findStanding(context: Context, client: Profile, id: string) {
  const row = await selectStanding(context)
    .where('id', '=', id)
    .where('client_id', '=', client.id)
    .executeTakeFirst();
  return found(row, 'standing order');
}

export const isOnWeekdays = (row: { weekdays: string }, date: string) =>
  (JSON.parse(row.weekdays) as number[]).includes(weekdayOf(date));

/** The client's pickup point, active or not. */
export async function pointOf(context: Context, { pickup_point_id }: Profile) {
  return pickup_point_id
    ? (await listPickupPoints(context, { id: pickup_point_id }))[0]
    : undefined;
}

export function standingLines({ tx }: Context, ids: string[]) {
  return tx
    .selectFrom('standing_line')
    .innerJoin('product', 'product.id', 'product_id')
    .select(['standing_order_id', 'product_id', 'name', 'unit', 'qty', 'note'])
    .select(['price_cents as unit_price_cents', 'known_price_cents'])
    .where('standing_order_id', 'in', ids)
    .orderBy('position')
    .execute();
}

function nextOf(row: StandingRow, point: PickupPoint | undefined): StandingOrder['next'] {
  if (row.paused || !point?.active) return null;
  const pickup_date = point.pickup_dates.find(
    (date) => date > row.handled_through && isOnWeekdays(row, date),
  );
  return pickup_date
    ? { pickup_date, placed_at_local: standingPlacedAt(point, pickup_date) }
    : null;
}

export async function listStandingOrders(
  context: Context,
  client: Profile,
): Promise<StandingOrder[]> {
  const rows = await selectStanding(context)
    .where('client_id', '=', client.id)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  if (rows.length === 0) return [];
  const lines = await standingLines(
    context,
    rows.map(({ id }) => id),
  );
  const point = await pointOf(context, client);
  return rows.map((row) => ({
    id: row.id,
    weekdays: JSON.parse(row.weekdays),
    paused: row.paused,
    next: nextOf(row, point),
    lines: lines
      .filter((line) => line.standing_order_id === row.id)
      .map(({ standing_order_id, known_price_cents, ...line }) => line),
  }));
}

export async function getStandingOrder(context: Context, client: Profile, id: string) {
  const all = await listStandingOrders(context, client);
  return found(
    all.find((order) => order.id === id),
    'standing order',
  );
}
