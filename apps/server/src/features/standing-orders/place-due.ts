import type { PickupPoint, Profile } from '@food-basket/api';
import {
  addDays,
  daysBetween,
  orderCutoff,
  standingDueThrough,
  weekdayOf,
} from '@food-basket/rules';
import { type Context, read, write } from '../../context.ts';
import type { Services } from '../../services.ts';
import { findProfile } from '../accounts/profiles.ts';
import { readClosedDays } from '../calendar/closed-days.ts';
import { listPickupPoints } from '../calendar/pickup-points.ts';
import type { NoticeContent } from '../notices/kinds/index.ts';
import { notify } from '../notices/send-notices.ts';
import { placeOnce } from './place-once.ts';
import {
  isOnWeekdays,
  pointOf,
  type StandingRow,
  selectActiveStanding,
  selectStanding,
} from './read-standing.ts';

/** After a long stop, older pickups are no longer worth a notice. */
const REPORTED_DAYS = 7;

/** A client with no pickup point is warned as early as most pickup points close. */
const USUAL_DEADLINE = { lead_days: 1, cutoff_time: '24:00' };

/** How far a standing order has had its turns, once those due now are taken. */
export function handledThrough({ wallNow }: Context, point: PickupPoint | undefined, before = '') {
  const due = standingDueThrough(point ?? USUAL_DEADLINE, wallNow);
  return due > before ? due : before;
}

function dueDates(context: Context, row: StandingRow, point: PickupPoint | undefined) {
  if (row.paused) return [];
  const from = addDays(context.today, -REPORTED_DAYS);
  const length = daysBetween(from, handledThrough(context, point)) + 1;
  return Array.from({ length }, (_, days) => addDays(from, days)).filter(
    (date) => date > row.handled_through && isOnWeekdays(row, date),
  );
}

/** Gives each due date its one turn, and records that in the same transaction. */
export async function takeTurns(context: Context, client: Profile, row: StandingRow) {
  const point = await pointOf(context, client);
  const isShut = await readClosedDays(context);
  const notices: NoticeContent[] = [];
  for (const date of dueDates(context, row, point)) {
    if (isShut(date, point?.id ?? null)) continue;
    if (!point?.active || !point.weekdays.includes(weekdayOf(date))) {
      notices.push({ kind: 'standing_no_pickup', params: { date } });
    } else if (context.wallNow >= orderCutoff(point, date)) {
      notices.push({ kind: 'standing_missed', params: { date } });
    } else {
      notices.push(await placeOnce(context, client, row.id, date));
    }
  }
  await notify(
    context,
    notices.map((notice) => ({ ...notice, recipient_id: client.id, audience: 'trade' })),
  );
  await context.tx
    .updateTable('standing_order')
    .set({ handled_through: handledThrough(context, point, row.handled_through) })
    .where('id', '=', row.id)
    .execute();
}

async function findDue(context: Context) {
  const points = new Map((await listPickupPoints(context)).map((point) => [point.id, point]));
  const rows = await selectActiveStanding(context).execute();
  return rows.filter((row) => dueDates(context, row, points.get(row.pickup_point_id ?? '')).length);
}

/** One short transaction each. It reads the order again, as another server may have been first. */
export async function placeStandingOrders(services: Services) {
  for (const { id } of await read(services, findDue)) {
    await write(services, async (context) => {
      const row = await selectStanding(context).where('id', '=', id).executeTakeFirst();
      const client = row && (await findProfile(context, row.client_id, 'trade'));
      if (row && client) await takeTurns(context, client, row);
    });
  }
}
