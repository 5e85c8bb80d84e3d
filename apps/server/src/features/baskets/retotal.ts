import { extrasTotal, missingTotal } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { chunks, updateAlike } from '../../db/bulk.ts';

/** Works out these baskets' stored totals again, after their lines have changed. */
export async function retotalBaskets({ tx }: Context, basketIds: readonly string[]): Promise<void> {
  for (const ids of chunks([...new Set(basketIds)])) {
    const lines = await tx
      .selectFrom('basket_line')
      .selectAll()
      .where('basket_id', 'in', ids)
      .where((eb) => eb.or([eb('added_qty', '>', 0), eb('missing_default_qty', '>', 0)]))
      .execute();
    const byBasket = Map.groupBy(lines, (line) => line.basket_id);
    const baskets = ids.map((id) => {
      const own = byBasket.get(id) ?? [];
      return { id, values: { extras_cents: extrasTotal(own), missing_cents: missingTotal(own) } };
    });
    await updateAlike(baskets, (totals, alike) =>
      tx
        .updateTable('basket')
        .set({ ...totals, is_charged: false })
        .where('id', 'in', alike)
        .execute(),
    );
  }
}
