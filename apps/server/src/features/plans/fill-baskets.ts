import { MAX_UNITS, soldExtras, withExtras } from '@food-basket/rules';
import { type Expression, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { chunks } from '../../db/bulk.ts';
import { retotalBaskets } from '../baskets/retotal.ts';
import { notify } from '../notices/send-notices.ts';
import { movementsBetween, moveStock } from '../stock/ledger.ts';

function contentsOf({ tx }: Context, planId: string, week: string) {
  return tx
    .selectFrom('plan_line')
    .where('plan_line.week', '=', week)
    .where('plan_line.plan_id', '=', planId);
}

/** Lowering a quantity gives up its missing units first. */
function stillMissing(column: 'default_qty' | 'added_qty', next: Expression<unknown>) {
  const [before, missing] = [
    sql.ref(`basket_line.${column}`),
    sql.ref(`basket_line.missing_${column}`),
  ];
  return sql<number>`case when ${next} >= ${before} then ${missing}
    when ${next} > ${before} - ${missing} then ${next} - (${before} - ${missing}) else 0 end`;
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
      .set({ default_qty: 0, missing_default_qty: 0 })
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
          .doUpdateSet((eb) => ({
            default_qty: eb.ref('excluded.default_qty'),
            missing_default_qty: stillMissing('default_qty', eb.ref('excluded.default_qty')),
          }))
          .whereRef('basket_line.default_qty', '!=', 'excluded.default_qty'),
      )
      .execute();
    const credited = await tx
      .selectFrom('basket')
      .select('id')
      .where('id', 'in', ids)
      .where('missing_cents', '>', 0)
      .execute();
    await retotalBaskets(
      context,
      credited.map(({ id }) => id),
    );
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
    .selectAll('basket_line')
    .select(['member_id', 'delivery_date', 'name', room.as('kept')])
    .where('basket_id', 'in', ids)
    .where('added_qty', '>', room)
    .execute();
  if (excess.length === 0) return [];

  await moveStock(
    context,
    excess.flatMap((line) =>
      movementsBetween(
        soldExtras(line),
        soldExtras(withExtras(line, line.kept)),
        'return',
        line.basket_id,
      ),
    ),
  );
  for (const [productId, lines] of Map.groupBy(excess, (line) => line.product_id)) {
    const kept = lines[0]?.kept;
    await tx
      .updateTable('basket_line')
      .set({
        added_qty: kept,
        missing_added_qty: stillMissing('added_qty', sql.val(kept)),
        ...(kept === 0 && { unit_price_cents: null, tax_rate: null }),
      })
      .where(
        'basket_id',
        'in',
        lines.map((line) => line.basket_id),
      )
      .where('product_id', '=', productId)
      .execute();
  }
  await retotalBaskets(
    context,
    excess.map((line) => line.basket_id),
  );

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
