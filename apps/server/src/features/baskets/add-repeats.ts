import { roomForExtras } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { chunks } from '../../db/bulk.ts';
import { type GeneratedNotice, notify } from '../notices/send-notices.ts';
import { moveStock } from '../stock/ledger.ts';
import { takeShelf } from '../stock/shelf.ts';
import { retotalBaskets } from './retotal.ts';

type RepeatOutcome = Awaited<ReturnType<typeof fitRepeats>>[number];

/**
 * Gives baskets that have just become editable their members' repeating extras, once each.
 * One that closed without ever being editable, as the server was off, gets none; its member is told.
 */
export async function addRepeats(context: Context, basketIds: readonly string[]): Promise<void> {
  for (const ids of chunks(basketIds)) {
    const firstTime = await context.tx
      .updateTable('basket')
      .set({ repeats_added: true })
      .where('id', 'in', ids)
      .where('repeats_added', '=', false)
      .where('delivery_date', '>=', context.today)
      .returning('id')
      .execute();
    if (firstTime.length === 0) continue;
    const outcomes = await fitRepeats(
      context,
      firstTime.map(({ id }) => id),
    );
    for (const added of chunks(outcomes.filter(({ added_qty }) => added_qty > 0))) {
      await storeExtras(context, added);
    }
    const byBasket = Map.groupBy(outcomes, (outcome) => outcome.basket_id);
    await notify(context, [...byBasket.values()].flatMap(noticesOfBasket));
  }
}

/** How many of each repeating extra fit, within stock and the limit on a line. */
async function fitRepeats(context: Context, basketIds: string[]) {
  const wanted = await context.tx
    .selectFrom('basket')
    .innerJoin('repeat_extra as wish', 'wish.member_id', 'basket.member_id')
    .leftJoin('basket_line as line', (join) =>
      join
        .onRef('line.basket_id', '=', 'basket.id')
        .onRef('line.product_id', '=', 'wish.product_id'),
    )
    .select(['basket.id as basket_id', 'basket.member_id', 'delivery_date', 'status'])
    .select(['wish.product_id', 'qty', 'known_price_cents', 'default_qty'])
    .where('basket.id', 'in', basketIds)
    .where((eb) => eb(eb.fn.coalesce('added_qty', eb.lit(0)), '=', 0))
    .orderBy('basket.id')
    .orderBy('wish.product_id')
    .execute();
  const products = [...Map.groupBy(wanted, (wish) => wish.product_id).keys()];
  const shelf = await takeShelf(
    context,
    'member',
    products.map((product_id) => ({ product_id })),
  );
  const left = new Map(products.map((id) => [id, shelf.stockOf(id)]));

  return wanted.map((wish) => {
    const stock = left.get(wish.product_id) ?? 0;
    const room = wish.status === 'editable' ? roomForExtras(wish.default_qty ?? 0) : 0;
    const added_qty = Math.min(wish.qty, room, stock);
    left.set(wish.product_id, stock - added_qty);
    return { ...wish, added_qty, product: shelf.product(wish.product_id) };
  });
}

async function storeExtras(context: Context, added: RepeatOutcome[]): Promise<void> {
  const { tx } = context;
  await tx
    .insertInto('basket_line')
    .values(
      added.map(({ basket_id, product_id, added_qty, product }) => ({
        basket_id,
        product_id,
        default_qty: 0,
        added_qty,
        unit_price_cents: product.price_cents,
        tax_rate: product.tax_rate,
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(['basket_id', 'product_id']).doUpdateSet((eb) => ({
        added_qty: eb.ref('excluded.added_qty'),
        unit_price_cents: eb.ref('excluded.unit_price_cents'),
        tax_rate: eb.ref('excluded.tax_rate'),
      })),
    )
    .execute();
  await moveStock(
    context,
    added.map(({ basket_id, product_id, added_qty }) => ({
      product_id,
      delta: -added_qty,
      kind: 'extras',
      subject_id: basket_id,
    })),
  );
  await retotalBaskets(
    context,
    added.map(({ basket_id }) => basket_id),
  );

  const repriced = added.filter((each) => each.known_price_cents !== each.product.price_cents);
  for (const [productId, wishes] of Map.groupBy(repriced, (each) => each.product_id)) {
    await tx
      .updateTable('repeat_extra')
      .set({ known_price_cents: wishes[0]?.product.price_cents })
      .where('product_id', '=', productId)
      .where(
        'member_id',
        'in',
        wishes.map(({ member_id }) => member_id),
      )
      .execute();
  }
}

function noticesOfBasket(outcomes: RepeatOutcome[]): GeneratedNotice[] {
  const [basket] = outcomes;
  if (!basket) return [];
  const to = { recipient_id: basket.member_id, audience: 'member' } as const;
  const date = basket.delivery_date;
  const notices: GeneratedNotice[] = outcomes
    .filter((each) => each.added_qty > 0 && each.known_price_cents !== each.product.price_cents)
    .map(({ product, known_price_cents }) => ({
      ...to,
      kind: 'repeat_repriced',
      params: { date, name: product.name, before: known_price_cents, after: product.price_cents },
    }));
  const items = outcomes
    .filter(({ qty, added_qty }) => added_qty < qty)
    .map(({ product, qty, added_qty }) => `${product.name} ${qty} → ${added_qty}`);
  if (items.length > 0) {
    const kind = basket.status === 'editable' ? 'repeat_short' : 'repeat_missed';
    notices.push({ ...to, kind, params: { date, items } });
  }
  return notices;
}
