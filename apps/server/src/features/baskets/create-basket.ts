import { type BasketDetail, Refusal } from '@food-basket/api';
import type { NewBasket } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { insertAll } from '../../db/bulk.ts';
import { newId } from '../../db/ids.ts';
import { wrongField } from '../../refusals.ts';
import { toInstant } from '../../time.ts';
import { findProfile, requireActive } from '../accounts/profiles.ts';
import { requireOpenDay } from '../calendar/closed-days.ts';
import { requireProducts } from '../catalog/products.ts';
import { skipAwayBaskets } from './away.ts';
import { getBasket } from './read-baskets.ts';
import { settleMembers } from './settle.ts';

/** A one-off basket. Its default units neither check nor move stock. */
export async function createBasket(
  context: Context,
  { lines, edit_cutoff_local = '', ...input }: NewBasket,
): Promise<BasketDetail> {
  const { tx, settings } = context;
  const edit_cutoff = input.edit_cutoff ?? toInstant(edit_cutoff_local, settings.time_zone);
  const basket = { ...input, edit_cutoff };
  const member = await findProfile(context, basket.member_id, 'member');
  if (!member) throw wrongField('member_id', 'There is no such member');
  if (basket.edit_cutoff > toInstant(`${basket.delivery_date}T24:00`, settings.time_zone)) {
    throw wrongField(
      input.edit_cutoff ? 'edit_cutoff' : 'edit_cutoff_local',
      'The cutoff cannot lie after the delivery day',
    );
  }
  await requireActive(context, member.id);
  await requireOpenDay(context, basket.delivery_date, member.pickup_point_id);
  await requireProducts(context, lines);
  await settleMembers(context, [member.id]);

  const id = newId();
  const added = await tx
    .insertInto('basket')
    .values({ ...basket, id, status: 'cancellable', pickup_point_id: member.pickup_point_id })
    .onConflict((conflict) => conflict.columns(['member_id', 'delivery_date']).doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added)
    throw new Refusal(
      'basket_exists',
      `This member already has a basket on ${basket.delivery_date}`,
    );

  await insertAll(
    tx,
    'basket_line',
    lines.filter((line) => line.default_qty > 0).map((line) => ({ ...line, basket_id: id })),
  );
  await skipAwayBaskets(context, [id]);
  await settleMembers(context, [member.id]);
  return getBasket(context, member.id, id);
}
