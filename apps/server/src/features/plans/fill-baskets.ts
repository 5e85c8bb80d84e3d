import { MAX_UNITS } from '@food-basket/rules';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { chunks } from '../../db/bulk.ts';
import { notify } from '../notices/send-notices.ts';
import { moveStock } from '../stock/ledger.ts';

function contentsOf({ tx }: Context, planId: string, week: string) {
  return tx
    .selectFrom('plan_line')
    .where('plan_line.week', '=', week)
    .where('plan_line.plan_id', '=', planId);
}

/** Gives baskets a delivery's default contents, and keeps their extras. Returns the members who lost some. */
export async function fillBaskets(
  context: Context,
  basketIds: readonly string[],
  planId: string,
  week: string,
): Promise<string[]> {
  const { tx } = context;
  const contents = contentsOf(context, planId, week);
  const told = [];
  for (const ids of chunks(basketIds)) {
    told.push(...(await trimExtras(context, ids, planId, week)));
    await tx
      .deleteFrom('basket_line')
      .where('basket_id', 'in', ids)
      .where('added_qty', '=', 0)
      .where('product_id', 'not in', contents.select('product_id'))
      .execute();
    await tx
      .updateTable('basket_line')
      .set({ default_qty: 0 })
      .where('basket_id', 'in', ids)
      .where('default_qty', '>', 0)
      .where('product_id', 'not in', contents.select('product_id'))
      .execute();
    await tx
      .insertInto('basket_line')
      .columns(['basket_id', 'product_id', 'default_qty'])
      .expression(
        contents
          .crossJoin('basket')
          .select(['basket.id', 'product_id', 'default_qty'])
          .where('basket.id', 'in', ids),
      )
      .onConflict((conflict) =>
        conflict
          .columns(['basket_id', 'product_id'])
          .doUpdateSet((eb) => ({ default_qty: eb.ref('excluded.default_qty') }))
          .whereRef('basket_line.default_qty', '!=', 'excluded.default_qty'),
      )
      .execute();
  }
  return told;
}

/** Where a line would pass the limit, the excess extras go back to stock and the member is told. */
async function trimExtras(context: Context, ids: string[], planId: string, week: string) {
  const { tx } = context;
  const room = sql<number>`${sql.lit(MAX_UNITS)} - plan_line.default_qty`;
  const excess = await contentsOf(context, planId, week)
    .innerJoin('basket_line', 'basket_line.product_id', 'plan_line.product_id')
    .innerJoin('basket', 'basket.id', 'basket_id')
    .innerJoin('product', 'product.id', 'plan_line.product_id')
    .select([
      'basket_id',
      'member_id',
      'delivery_date',
      'plan_line.product_id',
      'name',
      'added_qty',
      room.as('kept'),
    ])
    .where('basket_id', 'in', ids)
    .where('added_qty', '>', room)
    .execute();
  if (excess.length === 0) return [];

  await moveStock(
    context,
    excess.map(({ product_id, added_qty, kept, basket_id }) => ({
      product_id,
      delta: added_qty - kept,
      kind: 'return',
      subject_id: basket_id,
    })),
  );
  for (const [productId, lines] of Map.groupBy(excess, (line) => line.product_id)) {
    const kept = lines[0]?.kept;
    await tx
      .updateTable('basket_line')
      .set({ added_qty: kept, ...(kept === 0 && { unit_price_cents: null, tax_rate: null }) })
      .where(
        'basket_id',
        'in',
        lines.map((line) => line.basket_id),
      )
      .where('product_id', '=', productId)
      .execute();
  }
  await tx
    .updateTable('basket')
    .set((eb) => ({
      extras_cents: eb
        .selectFrom('basket_line')
        .select(sql<number>`coalesce(sum(added_qty * unit_price_cents), 0)`.as('cents'))
        .whereRef('basket_id', '=', 'basket.id'),
    }))
    .where('id', 'in', [...new Set(excess.map((line) => line.basket_id))])
    .execute();

  const byMember = [...Map.groupBy(excess, (line) => line.member_id)];
  await notify(
    context,
    byMember.map(([recipient_id, lines]) => ({
      recipient_id,
      audience: 'member',
      kind: 'extras_trimmed',
      params: {
        date: lines[0]?.delivery_date ?? week,
        changes: lines.map((line) => `${line.name} ${line.added_qty} → ${line.kept}`),
      },
    })),
  );
  return byMember.map(([memberId]) => memberId);
}
