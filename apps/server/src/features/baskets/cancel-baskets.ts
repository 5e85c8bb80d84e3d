import { type BasketDetail, type CancelCause, Refusal } from '@food-basket/api';
import { soldExtras } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { chunks } from '../../db/bulk.ts';
import { movementsBetween, moveStock } from '../stock/ledger.ts';
import { findBasket, getBasket } from './read-baskets.ts';
import { settleMembers } from './settle.ts';

/** A member's own cancellation. Cancelling twice changes nothing. */
export async function cancelOwnBasket(
  context: Context,
  memberId: string,
  id: string,
): Promise<BasketDetail> {
  await settleMembers(context, [memberId]);
  const basket = await findBasket(context, memberId, id);
  if (basket.status === 'cancellable') await cancelBaskets(context, [basket], 'member');
  else if (basket.status !== 'cancelled')
    throw new Refusal('not_cancellable', 'It is too late to cancel this basket');
  return getBasket(context, memberId, id);
}

/** Cancels settled baskets whatever their status, and returns their extras, bar missing ones, to stock. */
export async function cancelBaskets(
  context: Context,
  baskets: readonly { id: string; member_id: string }[],
  cause: CancelCause,
): Promise<void> {
  const { tx } = context;
  for (const ids of chunks(baskets.map((basket) => basket.id))) {
    const extras = await tx
      .selectFrom('basket_line')
      .selectAll()
      .where('basket_id', 'in', ids)
      .where('added_qty', '>', 0)
      .execute();
    await moveStock(
      context,
      extras.flatMap((line) => movementsBetween(soldExtras(line), [], 'return', line.basket_id)),
    );
    await tx
      .deleteFrom('basket_line')
      .where('basket_id', 'in', ids)
      .where('default_qty', '=', 0)
      .execute();
    await tx
      .updateTable('basket_line')
      .set({ added_qty: 0, missing_added_qty: 0, unit_price_cents: null, tax_rate: null })
      .where('basket_id', 'in', ids)
      .where('added_qty', '>', 0)
      .execute();
    await tx
      .updateTable('basket')
      .set({
        status: 'cancelled',
        cancel_cause: cause,
        is_free: false,
        is_charged: false,
        extras_cents: 0,
        repeats_added: false,
      })
      .where('id', 'in', ids)
      .where('status', '!=', 'cancelled')
      .execute();
  }
  await settleMembers(
    context,
    baskets.map((basket) => basket.member_id),
  );
}
