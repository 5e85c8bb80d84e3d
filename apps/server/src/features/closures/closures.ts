import type { Closure, ClosureHit, NewClosure } from '@food-basket/api/staff';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { newId } from '../../db/ids.ts';
import { found } from '../../refusals.ts';
import { cancelBaskets } from '../baskets/cancel-baskets.ts';
import { closureParams, followClosures, tellClosure } from '../baskets/follow-closures.ts';
import { settleEveryone } from '../baskets/settle.ts';
import { notify } from '../notices/send-notices.ts';
import { voidOrders } from '../orders/void-orders.ts';
import { findHits, standingHits } from './hits.ts';

/** Each closure with the baskets that it cancelled and that could still come back. */
function withWaitingBaskets({ tx, today }: Context) {
  // Given the bare columns, SQLite would search every basket by them rather than by the closure's dates.
  const unindexed = (column: string) => sql<string>`coalesce(${sql.ref(column)}, '')`;
  return tx
    .selectFrom('closure')
    .innerJoin('basket', (join) =>
      join.onRef('delivery_date', '>=', 'from_date').onRef('delivery_date', '<=', 'to_date'),
    )
    .where(unindexed('cancel_cause'), '=', 'closure')
    .where(unindexed('delivery_date'), '>=', today)
    .where((eb) =>
      eb('closure.pickup_point_id', 'is', null).or(
        'closure.pickup_point_id',
        '=',
        eb.ref('basket.pickup_point_id'),
      ),
    );
}

export async function listClosures(context: Context): Promise<Closure[]> {
  const waiting = await withWaitingBaskets(context)
    .select((eb) => ['closure.id', eb.fn.count<number>('member_id').distinct().as('members')])
    .where('to_date', '>=', context.today)
    .groupBy('closure.id')
    .execute();
  const closures = await context.tx
    .selectFrom('closure')
    .leftJoin('pickup_point', 'pickup_point.id', 'pickup_point_id')
    .selectAll('closure')
    .select('name as pickup_point_name')
    .orderBy('from_date', 'desc')
    .orderBy('closure.id')
    .execute();
  return closures.map((closure) => ({
    ...closure,
    members_waiting: waiting.find(({ id }) => id === closure.id)?.members ?? 0,
  }));
}

export async function createClosure(context: Context, input: NewClosure): Promise<Closure> {
  const { reason = '' } = input;
  await settleEveryone(context);
  const hits = await findHits(context, input);
  const id = newId();
  await context.tx
    .insertInto('closure')
    .values({ ...input, id })
    .execute();

  const baskets = hits
    .filter((hit) => hit.kind === 'basket')
    .map((hit) => ({ id: hit.id, member_id: hit.person_id, delivery_date: hit.date }));
  await cancelBaskets(context, baskets, 'closure');
  await tellClosure(context, 'baskets_closed', baskets, reason);

  const orders = hits.filter((hit) => hit.kind === 'order');
  await voidOrders(
    context,
    orders.map((order) => order.id),
  );
  await tellClients(context, 'orders_closed', orders, reason);
  await tellClients(
    context,
    'standing_closed',
    hits.filter((hit) => hit.kind === 'standing'),
    reason,
  );
  return found(
    (await listClosures(context)).find((closure) => closure.id === id),
    'closure',
  );
}

/** Voided orders stay void: their stock may have been sold since. */
export async function deleteClosure(context: Context, id: string): Promise<{ id: string }> {
  const waiting = await withWaitingBaskets(context)
    .select('member_id')
    .distinct()
    .where('closure.id', '=', id)
    .execute();
  const deleted = found(
    await context.tx.deleteFrom('closure').where('id', '=', id).returningAll().executeTakeFirst(),
    'closure',
  );
  await followClosures(
    context,
    waiting.map((row) => row.member_id),
  );
  await tellClients(context, 'standing_reopened', await standingHits(context, deleted));
  return { id };
}

function tellClients(
  context: Context,
  kind: 'orders_closed' | 'standing_closed' | 'standing_reopened',
  hits: readonly ClosureHit[],
  reason = '',
) {
  return notify(
    context,
    [...Map.groupBy(hits, (hit) => hit.person_id)].map(([recipient_id, own]) => ({
      recipient_id,
      audience: 'trade',
      kind,
      params: closureParams(own.map((hit) => hit.date).sort(), reason),
    })),
  );
}
