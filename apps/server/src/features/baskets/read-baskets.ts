import type { Basket, BasketDetail, BasketLine } from '@food-basket/api';
import { basketTotals, cancellableUntil } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/database.ts';
import { prepared } from '../../db/prepared.ts';
import { found } from '../../refusals.ts';
import { byName } from '../../texts/by-name.ts';
import { toWallTime } from '../../time.ts';
import { withAllergens } from '../catalog/products.ts';
import { SUBSTITUTE_COLUMNS, withSubstitute } from '../catalog/substitutes.ts';

function basketsOf(tx: Sql, memberId: string) {
  return tx
    .selectFrom('basket')
    .leftJoin('pickup_point', 'pickup_point.id', 'basket.pickup_point_id')
    .selectAll('basket')
    .select('pickup_point.name as pickup_point_name')
    .where('member_id', '=', memberId);
}

const selectBasket = prepared((tx, { memberId, id }: { memberId: string; id: string }) =>
  basketsOf(tx, memberId).where('basket.id', '=', id),
);

const selectUpcoming = prepared((tx, { memberId, today }: { memberId: string; today: string }) =>
  basketsOf(tx, memberId).where('delivery_date', '>=', today).orderBy('delivery_date'),
);

export type BasketRow = Awaited<ReturnType<typeof findBasket>>;

export async function findBasket({ tx }: Context, memberId: string, id: string) {
  return found((await selectBasket(tx, { memberId, id }))[0], 'basket');
}

function upcomingRows({ tx, today }: Context, memberId: string) {
  return selectUpcoming(tx, { memberId, today });
}

function toBasket({ settings }: Context, row: BasketRow, upcoming: BasketRow[]): Basket {
  const until = cancellableUntil(row, upcoming);
  return {
    id: row.id,
    member_id: row.member_id,
    delivery_date: row.delivery_date,
    status: row.status,
    cancel_cause: row.cancel_cause,
    is_free: row.is_free,
    pickup_point_id: row.pickup_point_id,
    pickup_point_name: row.pickup_point_name,
    edit_cutoff: row.edit_cutoff,
    edit_cutoff_local: toWallTime(row.edit_cutoff, settings.time_zone),
    cancellable_until_local: until && toWallTime(until, settings.time_zone),
    full_price_cents: row.price_cents,
    ...basketTotals(row),
  };
}

/** A basket stays listed until its day is over. */
export async function listBaskets(context: Context, memberId: string): Promise<Basket[]> {
  const upcoming = await upcomingRows(context, memberId);
  return upcoming.map((row) => toBasket(context, row, upcoming));
}

export async function getBasket(
  context: Context,
  memberId: string,
  id: string,
): Promise<BasketDetail> {
  return withLines(context, await findBasket(context, memberId, id));
}

export async function withLines(context: Context, row: BasketRow): Promise<BasketDetail> {
  const upcoming = row.status === 'cancellable' ? await upcomingRows(context, row.member_id) : [];
  return { ...toBasket(context, row, upcoming), lines: await basketLines(context, row.id) };
}

const selectLines = prepared((tx, { id }: { id: string }) =>
  tx
    .selectFrom('basket_line')
    .innerJoin('product', 'product.id', 'product_id')
    .leftJoin('product as substitute', 'substitute.id', 'substitute_id')
    .select(['product_id', 'product.name', 'product.unit', 'product.category_id'])
    .select(['product.picture', 'product.allergens', 'default_qty', 'added_qty'])
    .select(['missing_default_qty', 'missing_added_qty', ...SUBSTITUTE_COLUMNS])
    .select((eb) =>
      eb.fn.coalesce('unit_price_cents', 'product.price_cents').as('unit_price_cents'),
    )
    .where('basket_id', '=', id),
);

async function basketLines({ tx }: Context, id: string): Promise<BasketLine[]> {
  const lines = await selectLines(tx, { id });
  return lines.sort(byName).map(({ missing_default_qty, missing_added_qty, ...line }) => {
    const missing = missing_default_qty + missing_added_qty;
    return {
      ...withSubstitute(withAllergens(line), missing),
      ...(missing > 0 && { missing_default_qty, missing_added_qty }),
    };
  });
}
