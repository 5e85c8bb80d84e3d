import { Refusal } from '@food-basket/api';
import { isClosed } from '@food-basket/rules';
import type { Context } from '../../context.ts';

/** Gives the test of whether a pickup point is shut on a date. Null asks about all of them at once. */
export async function readClosedDays({ tx }: Context) {
  const closures = await tx.selectFrom('closure').selectAll().execute();
  return (date: string, pickupPointId: string | null) =>
    isClosed(
      closures.filter((closure) => (closure.pickup_point_id ?? pickupPointId) === pickupPointId),
      date,
    );
}

/** For a basket that is added, reinstated or sent to another pickup point. */
export async function requireOpenDay(
  context: Context,
  date: string,
  pickupPointId: string | null,
): Promise<void> {
  if ((await readClosedDays(context))(date, pickupPointId))
    throw new Refusal('date_closed', `The pickup point is closed on ${date}`);
}
