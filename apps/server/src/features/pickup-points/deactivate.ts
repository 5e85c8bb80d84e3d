import type { PickupPointUse } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { wrongField } from '../../refusals.ts';
import { followClosures } from '../baskets/follow-closures.ts';
import { getPickupPoint, listPickupPoints } from '../calendar/pickup-points.ts';
import { notify } from '../notices/send-notices.ts';

/** Everyone who collects there: as their usual place, or for a basket that is still open. */
function listPeople({ tx, now }: Context, id: string) {
  const withOpenBasket = tx
    .selectFrom('basket')
    .select('member_id')
    .where('status', 'in', ['editable', 'cancellable'])
    .where('edit_cutoff', '>', now)
    .where('pickup_point_id', '=', id);
  return tx
    .selectFrom('profile')
    .innerJoin('account', 'account.id', 'profile.id')
    .select(['profile.id', 'role', 'active'])
    .where((eb) => eb.or([eb('pickup_point_id', '=', id), eb('profile.id', 'in', withOpenBasket)]))
    .execute();
}

export async function getPickupPointUse(context: Context, id: string): Promise<PickupPointUse> {
  const { tx, now, today } = context;
  await getPickupPoint(context, id);
  const { baskets } = await tx
    .selectFrom('basket')
    .select((eb) => eb.fn.countAll<number>().as('baskets'))
    .where('delivery_date', '>=', today)
    .where('pickup_point_id', '=', id)
    .where('status', '!=', 'cancelled')
    .where('edit_cutoff', '<=', now)
    .executeTakeFirstOrThrow();
  const { orders } = await tx
    .selectFrom('trade_order')
    .select((eb) => eb.fn.countAll<number>().as('orders'))
    .where('pickup_date', '>=', today)
    .where('pickup_point_id', '=', id)
    .where('status', '=', 'placed')
    .where('voided_at', 'is', null)
    .where('progress', '!=', 'collected')
    .executeTakeFirstOrThrow();
  const people = (await listPeople(context, id)).filter((person) => person.active).length;
  return { people, closed_baskets: baskets, placed_orders: orders };
}

/** Moves its people and their open baskets, and tells them. With no `moveTo` they choose again. */
export async function deactivatePickupPoint(context: Context, id: string, moveTo: string | null) {
  const { tx } = context;
  const from = await getPickupPoint(context, id);
  const [to] = moveTo ? await listPickupPoints(context, { id: moveTo, active: true }) : [];
  if (moveTo && (!to || moveTo === id))
    throw wrongField('move_to', 'Choose another active pickup point');

  const people = await listPeople(context, id);
  await tx.updateTable('pickup_point').set({ active: false }).where('id', '=', id).execute();
  await tx
    .updateTable('profile')
    .set({ pickup_point_id: moveTo })
    .where('pickup_point_id', '=', id)
    .execute();
  await tx
    .updateTable('basket')
    .set({ pickup_point_id: moveTo })
    .where('delivery_date', '>=', context.today)
    .where('pickup_point_id', '=', id)
    .where('edit_cutoff', '>', context.now)
    .execute();
  await followClosures(
    context,
    people.map((person) => person.id),
  );

  const content = to
    ? ({ kind: 'pickup_point_moved', params: { from: from.name, to: to.name } } as const)
    : ({ kind: 'pickup_point_gone', params: { from: from.name } } as const);
  await notify(
    context,
    people
      .filter((person) => person.active)
      .map(({ id, role }) => ({ ...content, recipient_id: id, audience: role })),
  );
  return getPickupPoint(context, id);
}
