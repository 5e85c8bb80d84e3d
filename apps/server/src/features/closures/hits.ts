import type { ClosureHit, NewClosure } from '@food-basket/api/staff';
import { basketTotals } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { wrongField } from '../../refusals.ts';
import { listPickupPoints } from '../calendar/pickup-points.ts';
import { comingTurns } from '../standing-orders/coming-turns.ts';

/** The baskets and orders that a closure would cancel, by date. An order that was collected stays. */
export async function findHits(
  context: Context,
  { from_date, to_date, pickup_point_id }: NewClosure,
): Promise<ClosureHit[]> {
  const { tx, today } = context;
  if (from_date < today) throw wrongField('from_date', 'A closure cannot start in the past');
  if (to_date < from_date) throw wrongField('to_date', 'The last day cannot lie before the first');
  if (pickup_point_id && (await listPickupPoints(context, { id: pickup_point_id })).length === 0)
    throw wrongField('pickup_point_id', 'There is no such pickup point');

  const names = [
    'profile.id as person_id',
    'display_name as person_name',
    'pickup_point.name as pickup_point_name',
  ] as const;
  const baskets = await tx
    .selectFrom('basket')
    .innerJoin('profile', 'profile.id', 'member_id')
    .leftJoin('pickup_point', 'pickup_point.id', 'basket.pickup_point_id')
    .selectAll('basket')
    .select(names)
    .where('delivery_date', '>=', from_date)
    .where('delivery_date', '<=', to_date)
    .where('status', '!=', 'cancelled')
    .$if(Boolean(pickup_point_id), (query) =>
      query.where('basket.pickup_point_id', '=', pickup_point_id ?? ''),
    )
    .execute();
  const orders = await tx
    .selectFrom('trade_order')
    .innerJoin('profile', 'profile.id', 'client_id')
    .leftJoin('pickup_point', 'pickup_point.id', 'trade_order.pickup_point_id')
    .select([...names, 'trade_order.id', 'pickup_date as date', 'total_cents'])
    .where('pickup_date', '>=', from_date)
    .where('pickup_date', '<=', to_date)
    .where('status', '=', 'placed')
    .where('voided_at', 'is', null)
    .where('progress', '!=', 'collected')
    .$if(Boolean(pickup_point_id), (query) =>
      query.where('trade_order.pickup_point_id', '=', pickup_point_id ?? ''),
    )
    .$narrowType<{ date: string }>()
    .execute();

  return [
    ...(await standingHits(context, { from_date, to_date, pickup_point_id })),
    ...orders.map((order): ClosureHit => ({ ...order, kind: 'order' })),
    ...baskets.map(
      (basket): ClosureHit => ({
        kind: 'basket',
        id: basket.id,
        person_id: basket.person_id,
        person_name: basket.person_name,
        date: basket.delivery_date,
        pickup_point_name: basket.pickup_point_name,
        total_cents: basketTotals(basket).total_cents,
      }),
    ),
  ].sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
}

/** What standing orders will place on these days, as long as they are open. */
export async function standingHits(context: Context, days: NewClosure): Promise<ClosureHit[]> {
  const turns = await comingTurns(context, days.from_date, days.to_date);
  return turns
    .filter(({ point }) => point.id === (days.pickup_point_id ?? point.id))
    .map(({ id, client_id, client_name, date, point }) => ({
      kind: 'standing',
      id,
      person_id: client_id,
      person_name: client_name,
      date,
      pickup_point_name: point.name,
      total_cents: null,
    }));
}
