import type { BasketDetail, BasketExtras, Repeat } from '@food-basket/api';
import type { Context } from '../../context.ts';
import { insertAll } from '../../db/bulk.ts';
import { wrongField } from '../../refusals.ts';
import { byName } from '../../texts/by-name.ts';

export async function listRepeats({ tx }: Context, memberId: string): Promise<Repeat[]> {
  const rows = await tx
    .selectFrom('repeat_extra')
    .innerJoin('product', 'product.id', 'product_id')
    .innerJoin('category', 'category.id', 'category_id')
    .select([
      'product_id',
      'product.name',
      'unit',
      'qty',
      'price_cents',
      'product.active',
      'for_baskets',
    ])
    .select((eb) => eb.fn.coalesce('product.picture', 'category.picture').as('picture'))
    .where('member_id', '=', memberId)
    .execute();
  return rows
    .sort(byName)
    .map(({ active, for_baskets, ...repeat }) => ({ ...repeat, on_sale: active && for_baskets }));
}

export async function stopRepeats(
  { tx }: Context,
  memberId: string,
  productIds: string[],
): Promise<void> {
  if (productIds.length === 0) return;
  await tx
    .deleteFrom('repeat_extra')
    .where('member_id', '=', memberId)
    .where('product_id', 'in', productIds)
    .execute();
}

/** Marks extras of a basket that has just been saved to repeat, as they are in it, or unmarks them. */
export async function markRepeats(
  context: Context,
  basket: BasketDetail,
  lines: BasketExtras['lines'],
): Promise<void> {
  const { member_id } = basket;
  const marked = lines.filter(({ repeat }) => repeat !== undefined);
  const starting = marked
    .filter(({ repeat }) => repeat)
    .map(({ product_id }) => {
      const line = basket.lines.find((saved) => saved.product_id === product_id);
      if (!line?.added_qty) throw wrongField('lines', 'Only an extra of this basket can repeat');
      return {
        member_id,
        product_id,
        qty: line.added_qty,
        known_price_cents: line.unit_price_cents,
      };
    });
  await stopRepeats(
    context,
    member_id,
    marked.map(({ product_id }) => product_id),
  );
  await insertAll(context.tx, 'repeat_extra', starting);
}
