import {
  MAX_STANDING_ORDERS,
  type NewStandingOrder,
  type Profile,
  Refusal,
  type StandingChange,
  type WantedLine,
} from '@food-basket/api';
import { cleanNote } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { insertAll } from '../../db/bulk.ts';
import { newId } from '../../db/ids.ts';
import { wrongField } from '../../refusals.ts';
import { activePickupPoint } from '../calendar/pickup-points.ts';
import { outOfStock } from '../stock/ledger.ts';
import { takeShelf } from '../stock/shelf.ts';
import { handledThrough, takeTurns } from './place-due.ts';
import {
  findStanding,
  getStandingOrder,
  pointOf,
  selectStanding,
  standingLines,
} from './read-standing.ts';

async function storableWeekdays(context: Context, client: Profile, weekdays: number[]) {
  const point = await activePickupPoint(context, client.pickup_point_id);
  if (weekdays.some((weekday) => !point.weekdays.includes(weekday))) {
    throw wrongField('weekdays', `${point.name} has no pickup on one of these days`);
  }
  return JSON.stringify(weekdays.toSorted());
}

/** Today's stock does not count, but a product that is new to the order must be on sale. */
async function replaceLines(
  context: Context,
  id: string,
  lines: WantedLine[],
  shown: Record<string, number> = {},
) {
  const shelf = await takeShelf(context, 'trade', lines);
  const had = new Set((await standingLines(context, [id])).map((line) => line.product_id));
  const unsold = lines
    .map((line) => line.product_id)
    .filter((product_id) => !had.has(product_id) && !shelf.isOnSale(product_id));
  if (unsold.length > 0) throw outOfStock(unsold);

  await context.tx.deleteFrom('standing_line').where('standing_order_id', '=', id).execute();
  await insertAll(
    context.tx,
    'standing_line',
    lines.map(({ product_id, qty, note }, position) => ({
      standing_order_id: id,
      product_id,
      position,
      qty,
      note: cleanNote(note),
      known_price_cents: shown[product_id] ?? shelf.product(product_id).price_cents,
    })),
  );
}

/** It starts with the first date that is not yet due, so creating one never places an order. */
export async function createStandingOrder(
  context: Context,
  client: Profile,
  order: NewStandingOrder,
) {
  const others = await selectStanding(context).where('client_id', '=', client.id).execute();
  if (others.length >= MAX_STANDING_ORDERS) {
    throw new Refusal(
      'too_large',
      `A client can have at most ${MAX_STANDING_ORDERS} standing orders`,
    );
  }
  const id = newId();
  await context.tx
    .insertInto('standing_order')
    .values({
      id,
      client_id: client.id,
      weekdays: await storableWeekdays(context, client, order.weekdays),
      handled_through: handledThrough(context, await pointOf(context, client), order.after),
      created_at: context.now,
    })
    .execute();
  await replaceLines(context, id, order.lines, order.expected_prices);
  return getStandingOrder(context, client, id);
}

export async function updateStandingOrder(
  context: Context,
  client: Profile,
  id: string,
  change: StandingChange,
) {
  const row = await findStanding(context, client, id);
  // What was due before this change is placed as it was, whether or not the job has got to it.
  await takeTurns(context, client, row);
  await context.tx
    .updateTable('standing_order')
    .set({
      paused: change.paused ?? row.paused,
      weekdays: change.weekdays && (await storableWeekdays(context, client, change.weekdays)),
    })
    .where('id', '=', id)
    .execute();
  if (change.lines) await replaceLines(context, id, change.lines, change.expected_prices);
  return getStandingOrder(context, client, id);
}

export async function endStandingOrder(context: Context, client: Profile, id: string) {
  await takeTurns(context, client, await findStanding(context, client, id));
  await context.tx.deleteFrom('standing_order').where('id', '=', id).execute();
  return {};
}
