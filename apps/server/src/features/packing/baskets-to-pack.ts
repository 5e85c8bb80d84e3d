import type { Context } from '../../context.ts';
import { byName } from '../../texts/by-name.ts';
import { basketsOn } from './day.ts';
import { addUnits, type Units } from './units.ts';

export type LineToPack = Awaited<ReturnType<typeof readLines>>[number];

function readLines(context: Context, date: string) {
  return basketsOn(context, date)
    .innerJoin('basket_line', 'basket_id', 'basket.id')
    .select(['basket_id', 'product_id', 'default_qty', 'added_qty'])
    .select(['missing_default_qty', 'missing_added_qty', 'substitute_id'])
    .execute();
}

/** What goes into the box for the default units or for the extras, after shortages. */
function pack(units: Units, lines: readonly LineToPack[], part: 'default' | 'added'): Units {
  for (const line of lines) {
    const missing = line[`missing_${part}_qty`];
    addUnits(units, line.product_id, line[`${part}_qty`] - missing);
    addUnits(units, line.substitute_id, missing);
  }
  return units;
}

/** A date's baskets by member's name, each with what it holds without and with its extras. */
export async function basketsToPack(context: Context, date: string) {
  const baskets = await basketsOn(context, date)
    .innerJoin('profile', 'profile.id', 'member_id')
    .select(['basket.id', 'display_name as name', 'phone', 'basket.pickup_point_id', 'plan_id'])
    .orderBy('basket.id')
    .execute();
  const byBasket = Map.groupBy(await readLines(context, date), (line) => line.basket_id);
  return baskets.sort(byName).map((basket) => {
    const lines = byBasket.get(basket.id) ?? [];
    const included = pack(new Map(), lines, 'default');
    return { basket, lines, included, whole: pack(new Map(included), lines, 'added') };
  });
}
