import { addDays, weekdayOf } from '@food-basket/rules';
import type { Context } from '../context.ts';
import { findProfile } from '../features/accounts/profiles.ts';
import { listUsuals } from '../features/orders/usuals.ts';
import { createStandingOrder } from '../features/standing-orders/save-standing.ts';
import type { Demo } from './demo.ts';

/** Every fifth client, the first among them, has its most usual products come once a week. */
export async function seedStandingOrders(context: Context, demo: Demo): Promise<void> {
  const weekdays = [weekdayOf(addDays(context.today, 4))];
  for (const { id } of demo.clients.filter((_, index) => index % 5 === 0)) {
    const client = await findProfile(context, id, 'trade');
    const lines = (await listUsuals(context, id)).slice(0, 4);
    if (client && lines.length > 0) await createStandingOrder(context, client, { weekdays, lines });
  }
}
