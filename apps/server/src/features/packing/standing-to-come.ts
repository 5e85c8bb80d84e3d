import type { PackingList } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { byName } from '../../texts/by-name.ts';
import { comingTurns } from '../standing-orders/coming-turns.ts';
import { standingLines } from '../standing-orders/read-standing.ts';

/** What standing orders will add to a date, for those who harvest before they are placed. */
export async function standingToCome(
  context: Context,
  date: string,
): Promise<PackingList['standing_to_come']> {
  const turns = await comingTurns(context, date, date);
  const placed_at_local = turns
    .map((turn) => turn.placed_at_local)
    .sort()
    .at(-1);
  if (!placed_at_local) return null;

  const ids = turns.map(({ id }) => id);
  const totals = new Map<string, { name: string; unit: string; qty: number }>();
  for (const { product_id, name, unit, qty } of await standingLines(context, ids))
    totals.set(product_id, { name, unit, qty: qty + (totals.get(product_id)?.qty ?? 0) });
  return { orders: turns.length, placed_at_local, lines: [...totals.values()].sort(byName) };
}
