import { Refusal } from '@food-basket/api';
import type { Contents } from '@food-basket/api/staff';
import { addDays, isSameContents, roomForExtras, weekOf } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { insertAll } from '../../db/bulk.ts';
import { found } from '../../refusals.ts';
import { requireProducts } from '../catalog/products.ts';
import { fillBaskets } from './fill-baskets.ts';
import { termsIn } from './schedule.ts';

export async function setContents(context: Context, deliveries: readonly Contents[]) {
  const told = new Set<string>();
  let baskets = 0;
  for (const { plan_id, date, lines, seen } of deliveries) {
    const week = weekOf(date);
    const open = await openBaskets(context, plan_id, week);
    await requireProducts(context, lines);
    const before = await context.tx
      .deleteFrom('plan_line')
      .where('week', '=', week)
      .where('plan_id', '=', plan_id)
      .returning(['product_id', 'default_qty'])
      .execute();
    if (seen && !isSameContents(seen, before))
      throw new Refusal(
        'conflict',
        'Someone else has just changed these contents. Check them, then save again.',
      );

    await insertAll(
      context.tx,
      'plan_line',
      lines.filter((line) => line.default_qty > 0).map((line) => ({ ...line, plan_id, week })),
    );
    for (const memberId of await fillBaskets(
      context,
      open.map((basket) => basket.id),
      plan_id,
      week,
    ))
      told.add(memberId);
    baskets += open.filter((basket) => basket.status !== 'cancelled').length;
  }
  return { baskets, members_told: told.size };
}

export async function previewContents(context: Context, deliveries: readonly Contents[]) {
  const members = new Set<string>();
  for (const { plan_id, date, lines } of deliveries) {
    const room = new Map(lines.map((line) => [line.product_id, roomForExtras(line.default_qty)]));
    const extras = await basketsIn(context, plan_id, weekOf(date))
      .innerJoin('basket_line', 'basket_id', 'basket.id')
      .select(['member_id', 'product_id', 'added_qty'])
      .where('delivery_date', '>=', context.today)
      .where('added_qty', '>', 0)
      .execute();
    for (const { member_id, product_id, added_qty } of extras)
      if (added_qty > (room.get(product_id) ?? added_qty)) members.add(member_id);
  }
  return { members: members.size };
}

function basketsIn({ tx }: Context, planId: string, week: string) {
  return tx
    .selectFrom('basket')
    .where('delivery_date', '>=', week)
    .where('delivery_date', '<=', addDays(week, 6))
    .where('plan_id', '=', planId);
}

/** Cancelled ones too, since staff may reinstate them. Refuses a delivery that cannot be planned. */
async function openBaskets(context: Context, planId: string, week: string) {
  const { tx, today } = context;
  const plan = found(
    await tx.selectFrom('plan').selectAll().where('id', '=', planId).executeTakeFirst(),
    'plan',
  );
  const baskets = await basketsIn(context, planId, week)
    .select(['id', 'status', 'delivery_date'])
    .execute();
  const planned = termsIn(context, plan, week);
  const days = baskets.length > 0 ? baskets : planned ? [planned] : [];
  if (days.length === 0) throw new Refusal('invalid', `${plan.name} has no delivery in that week`);
  if (days.every((each) => each.delivery_date < today))
    throw new Refusal('not_editable', `That delivery of ${plan.name} is over`);
  return baskets.filter((basket) => basket.delivery_date >= today);
}
