import { type BasketDetail, type PickupPoint, Refusal } from '@food-basket/api';
import { isOpen, weekdayOf } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { findProfile } from '../accounts/profiles.ts';
import { readClosedDays } from '../calendar/closed-days.ts';
import { activePickupPoint, listPickupPoints } from '../calendar/pickup-points.ts';
import { type BasketRow, findBasket, getBasket } from './read-baskets.ts';
import { settleMembers } from './settle.ts';

/** The points that are open on a basket's day. The member's own gets their basket on any weekday. */
export async function pickupPointsFor(context: Context, basket: BasketRow): Promise<PickupPoint[]> {
  const member = await findProfile(context, basket.member_id, 'member');
  const isShut = await readClosedDays(context);
  return (await listPickupPoints(context, { active: true })).filter(
    ({ id, weekdays }) =>
      (id === member?.pickup_point_id || weekdays.includes(weekdayOf(basket.delivery_date))) &&
      !isShut(basket.delivery_date, id),
  );
}

/** Sends one basket to another pickup point, until its cutoff. */
export async function moveOneBasket(
  context: Context,
  memberId: string,
  id: string,
  pickupPointId: string,
): Promise<BasketDetail> {
  await settleMembers(context, [memberId]);
  const basket = await findBasket(context, memberId, id);
  if (!isOpen(basket)) throw new Refusal('not_editable', 'This basket cannot be changed');
  const point = await activePickupPoint(context, pickupPointId);
  if (!(await pickupPointsFor(context, basket)).some((open) => open.id === point.id)) {
    throw new Refusal('date_closed', `${point.name} is closed on that day`);
  }
  await context.tx
    .updateTable('basket')
    .set({ pickup_point_id: point.id })
    .where('id', '=', id)
    .execute();
  return getBasket(context, memberId, id);
}
