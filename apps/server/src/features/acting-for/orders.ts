import { type Placed, Refusal } from '@food-basket/api';
import type { PhonedOrder } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { getProfile, requireActive } from '../accounts/profiles.ts';
import { notify } from '../notices/send-notices.ts';
import { placeLines } from '../orders/place-order.ts';

export async function placeOrderFor(
  context: Context,
  clientId: string,
  order: PhonedOrder,
): Promise<Placed> {
  const client = await getProfile(context, clientId, 'trade');
  await requireActive(context, clientId);
  if (!(order.pickup_point_id ?? client.pickup_point_id))
    throw new Refusal('no_pickup_point', 'Choose a pickup point');
  const placed = await placeLines(context, client, { ...order, whenShort: 'refuse' });
  const params = { date: placed.pickup_date, total: placed.total_cents };
  await notify(context, [
    { recipient_id: clientId, audience: 'trade', kind: 'order_placed_for', params },
  ]);
  return placed;
}
