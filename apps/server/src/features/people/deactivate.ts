import { Refusal } from '@food-basket/api';
import type { Leaving } from '@food-basket/api/staff';
import { OPEN_STATUSES } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { chunks } from '../../db/bulk.ts';
import { endLinks } from '../accounts/password-links.ts';
import { cancelBaskets } from '../baskets/cancel-baskets.ts';
import { settleMembers } from '../baskets/settle.ts';
import { voidOrders } from '../orders/void-orders.ts';
import { generateBaskets } from '../plans/generate.ts';

/** What is coming to these people. The co-op has begun on what is `kept`, so that stays and is charged. */
async function findComing({ tx, now, today }: Context, ids: readonly string[]) {
  const baskets = await tx
    .selectFrom('basket')
    .select(['id', 'member_id', 'edit_cutoff'])
    .where('member_id', 'in', ids)
    .where('delivery_date', '>=', today)
    .where('status', 'in', [...OPEN_STATUSES, 'delivered'])
    .execute();
  const orders = await tx
    .selectFrom('trade_order')
    .select(['id', 'pickup_date', 'progress'])
    .where('client_id', 'in', ids)
    .where('pickup_date', '>=', today)
    .where('voided_at', 'is', null)
    .where('progress', '!=', 'collected')
    .execute();
  const open = baskets.filter((basket) => basket.edit_cutoff > now);
  const unpacked = orders.filter(
    (order) => order.progress === 'new' && order.pickup_date !== today,
  );
  return {
    baskets: open,
    orders: unpacked,
    kept: baskets.length - open.length + orders.length - unpacked.length,
  };
}

export async function previewLeaving(context: Context, id: string): Promise<Leaving> {
  const { baskets, orders, kept } = await findComing(context, [id]);
  return { baskets: baskets.length, orders: orders.length, kept };
}

/** Shuts people out and cancels what has not been begun. Their plan and routines rest until they are back. */
export async function deactivatePeople(
  context: Context,
  personIds: readonly string[],
): Promise<void> {
  const { tx } = context;
  for (const ids of chunks(personIds)) {
    await tx.updateTable('account').set({ active: false }).where('id', 'in', ids).execute();
    await endAccess(context, ids);
    await settleMembers(context, ids);
    await generateBaskets(context, ids);
    const { baskets, orders } = await findComing(context, ids);
    await cancelBaskets(context, baskets, 'staff');
    await voidOrders(
      context,
      orders.map((order) => order.id),
    );
  }
  await requireStaffLeft(context);
}

export async function reactivatePeople(
  context: Context,
  personIds: readonly string[],
): Promise<void> {
  for (const ids of chunks(personIds)) {
    await context.tx
      .updateTable('account')
      .set({ active: true })
      .where('id', 'in', ids)
      .where('deleted_at', 'is', null)
      .execute();
  }
  await generateBaskets(context, personIds);
}

export async function endAccess(context: Context, ids: readonly string[]): Promise<void> {
  await context.tx.deleteFrom('session').where('account_id', 'in', ids).execute();
  await endLinks(context, ids);
}

/** Staff who have not accepted their invitation cannot sign in, so they do not count. */
async function requireStaffLeft({ tx }: Context) {
  const staff = await tx
    .selectFrom('account')
    .select(['active', 'password_hash'])
    .where('is_staff', '=', true)
    .execute();
  if (staff.length > 0 && !staff.some(({ active, password_hash }) => active && password_hash)) {
    throw new Refusal('conflict', 'The last staff account that can sign in cannot be removed');
  }
}
