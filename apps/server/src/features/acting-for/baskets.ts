import { type BasketDetail, type BasketExtras, Refusal } from '@food-basket/api';
import type { Context } from '../../context.ts';
import { found } from '../../refusals.ts';
import { requireActive } from '../accounts/profiles.ts';
import { cancelBaskets } from '../baskets/cancel-baskets.ts';
import { getBasket } from '../baskets/read-baskets.ts';
import { saveBasket } from '../baskets/save-basket.ts';
import { settleMembers } from '../baskets/settle.ts';
import { requireOpenDay } from '../calendar/closed-days.ts';
import { notify } from '../notices/send-notices.ts';

export async function memberOf({ tx }: Context, basketId: string): Promise<string> {
  const basket = await tx
    .selectFrom('basket')
    .select('member_id')
    .where('id', '=', basketId)
    .executeTakeFirst();
  return found(basket, 'basket').member_id;
}

async function settledBasket(context: Context, id: string) {
  const memberId = await memberOf(context, id);
  await settleMembers(context, [memberId]);
  return getBasket(context, memberId, id);
}

type Change = 'extras_changed_for' | 'basket_cancelled_for' | 'basket_reinstated';

/** The member sees in writing what was agreed on the phone. */
async function tell(context: Context, { member_id, id }: BasketDetail, kind: Change) {
  const basket = await getBasket(context, member_id, id);
  const params = { date: basket.delivery_date, total: basket.total_cents };
  await notify(context, [{ recipient_id: member_id, audience: 'member', kind, params }]);
  return basket;
}

export async function saveBasketFor(
  context: Context,
  id: string,
  extras: BasketExtras,
): Promise<BasketDetail> {
  const before = await settledBasket(context, id);
  const after = await saveBasket(context, before.member_id, id, extras);
  const isSame = JSON.stringify(after.lines) === JSON.stringify(before.lines);
  return isSame ? after : tell(context, after, 'extras_changed_for');
}

export async function cancelBasketFor(context: Context, id: string): Promise<BasketDetail> {
  const basket = await settledBasket(context, id);
  if (basket.status === 'cancelled') return basket;
  if (basket.delivery_date < context.today)
    throw new Refusal('not_cancellable', 'This basket’s day is over');
  await cancelBaskets(context, [basket], 'staff');
  return tell(context, basket, 'basket_cancelled_for');
}

export async function reinstateBasket(context: Context, id: string): Promise<BasketDetail> {
  const basket = await settledBasket(context, id);
  if (basket.status !== 'cancelled') return basket;
  if (basket.delivery_date < context.today)
    throw new Refusal('conflict', 'This basket’s day is over');
  await requireActive(context, basket.member_id);
  await requireOpenDay(context, basket.delivery_date, basket.pickup_point_id);

  await context.tx
    .updateTable('basket')
    .set({ status: 'cancellable', cancel_cause: null, is_charged: false })
    .where('id', '=', id)
    .execute();
  await settleMembers(context, [basket.member_id]);
  return tell(context, basket, 'basket_reinstated');
}
