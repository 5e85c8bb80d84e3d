import type { Closure, NewClosure } from '@food-basket/api/staff';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { newId } from '../../db/ids.ts';
import { found } from '../../refusals.ts';
import { cancelBaskets } from '../baskets/cancel-baskets.ts';
import { closureParams, followClosures, tellClosure } from '../baskets/follow-closures.ts';
import { settleEveryone } from '../baskets/settle.ts';
import { notify } from '../notices/send-notices.ts';
import { voidOrders } from '../orders/void-orders.ts';
import { findHits } from './hits.ts';

/** Each closure with the baskets that it cancelled and that could still come back. */
function withWaitingBaskets({ tx, now }: Context) {
  // Given the bare column, SQLite would index every basket by it rather than go by the dates.
  const cause = sql<string>`coalesce(cancel_cause, '')`;
  return tx
    .selectFrom('closure')
    .innerJoin('basket', (join) =>
      join.onRef('delivery_date', '>=', 'from_date').onRef('delivery_date', '<=', 'to_date'),
    )
    .where(cause, '=', 'closure')
    .where('edit_cutoff', '>', now)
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
  await notify(
    context,
    [...Map.groupBy(orders, (order) => order.person_id)].map(([recipient_id, own]) => ({
      recipient_id,
      audience: 'trade',
      kind: 'orders_closed',
      params: closureParams(
        own.map((order) => order.date),
        reason,
      ),
    })),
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
  const deleted = await context.tx
    .deleteFrom('closure')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  await followClosures(
    context,
    waiting.map((row) => row.member_id),
  );
  return found(deleted, 'closure');
}
