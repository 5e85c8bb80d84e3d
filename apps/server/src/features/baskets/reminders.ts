import type { Reminder } from '@food-basket/api';
import { addDays, dateOf } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { toInstant, toWallTime } from '../../time.ts';

/** Two reminders each, and iOS keeps at most 64. */
const MAX_BASKETS = 30;

/** On the morning of the cutoff, or the evening before one that falls before noon. */
function beforeCutoff(cutoff: string): string {
  const day = dateOf(cutoff);
  return cutoff >= `${day}T12:00` ? `${day}T09:00` : `${addDays(day, -1)}T18:00`;
}

/** The moments still to come at which a phone reminds its member. The phone knows no zones. */
export async function listReminders(
  { tx, today, now, settings }: Context,
  memberId: string,
): Promise<Reminder[]> {
  const baskets = await tx
    .selectFrom('basket')
    .leftJoin('pickup_point as point', 'point.id', 'pickup_point_id')
    .select(['basket.id as basket_id', 'edit_cutoff', 'delivery_date', 'opening_hours'])
    .select('name as pickup_point_name')
    .where('member_id', '=', memberId)
    .where('delivery_date', '>=', today)
    .where('status', '!=', 'cancelled')
    .orderBy('delivery_date')
    .limit(MAX_BASKETS)
    .execute();
  return baskets
    .flatMap(({ edit_cutoff, ...basket }): Reminder[] => {
      const edit_cutoff_local = toWallTime(edit_cutoff, settings.time_zone);
      const at = (wallTime: string) => ({
        ...basket,
        edit_cutoff_local,
        at: toInstant(wallTime, settings.time_zone),
      });
      return [
        { kind: 'cutoff', ...at(beforeCutoff(edit_cutoff_local)) },
        { kind: 'pickup', ...at(`${basket.delivery_date}T08:00`) },
      ];
    })
    .filter((reminder) => reminder.at > now);
}
