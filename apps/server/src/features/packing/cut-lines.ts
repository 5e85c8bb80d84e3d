import type { StaffProduct } from '@food-basket/api/staff';
import { basketTotals, type Sold, soldExtras, soldOn, suppliedTotal } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { chunks, updateAlike } from '../../db/bulk.ts';
import { retotalBaskets } from '../baskets/retotal.ts';
import { linesOfOrders } from '../orders/read-orders.ts';
import type { BasketClaim, OrderClaim } from './claims.ts';

/** What a line is to go without, and what comes instead. */
export interface LineCut<Claim = BasketClaim | OrderClaim> {
  claim: Claim;
  missing_qty: number;
  substitute: StaffProduct | undefined;
}

export interface CutMade extends LineCut {
  soldBefore: Sold[];
  soldAfter: Sold[];
  /** Of the whole basket or order. */
  total_cents: number;
}

/** A substitute never costs more than what it replaces. */
function substituteColumns({ claim, substitute }: LineCut, isSold: boolean) {
  const priced = isSold ? substitute : undefined;
  return {
    substitute_id: substitute?.id ?? null,
    substitute_price_cents: priced
      ? Math.min(priced.price_cents, claim.unit_price_cents ?? 0)
      : null,
    substitute_tax_rate: priced?.tax_rate ?? null,
  };
}

/** Extras go first. A missing default unit that is not replaced is credited at the product's price. */
export async function cutBaskets(
  context: Context,
  product: StaffProduct,
  cuts: readonly LineCut<BasketClaim>[],
): Promise<CutMade[]> {
  const { tx } = context;
  const rows = cuts.map((cut) => {
    const missing_added_qty = Math.min(cut.missing_qty, cut.claim.added_qty);
    const missing_default_qty = cut.missing_qty - missing_added_qty;
    const values = {
      missing_added_qty,
      missing_default_qty,
      unit_credit_cents: missing_default_qty > 0 && !cut.substitute ? product.price_cents : 0,
      ...substituteColumns(cut, missing_added_qty > 0),
    };
    return { id: cut.claim.id, values, cut };
  });
  await updateAlike(rows, (values, ids) =>
    tx
      .updateTable('basket_line')
      .set(values)
      .where('basket_id', 'in', ids)
      .where('product_id', '=', product.id)
      .execute(),
  );

  const totals = new Map<string, number>();
  for (const ids of chunks(rows.map(({ id }) => id))) {
    await retotalBaskets(context, ids);
    for (const basket of await tx.selectFrom('basket').selectAll().where('id', 'in', ids).execute())
      totals.set(basket.id, basketTotals(basket).total_cents);
  }
  return rows.map(({ id, values, cut }) => ({
    ...cut,
    soldBefore: soldExtras(cut.claim),
    soldAfter: soldExtras({ ...cut.claim, ...values }),
    total_cents: totals.get(id) ?? 0,
  }));
}

export async function cutOrders(
  context: Context,
  product: StaffProduct,
  cuts: readonly LineCut<OrderClaim>[],
): Promise<CutMade[]> {
  const { tx } = context;
  const rows = cuts.map((cut) => ({
    id: cut.claim.id,
    values: { supplied_qty: cut.claim.qty - cut.missing_qty, ...substituteColumns(cut, true) },
    cut,
  }));
  await updateAlike(rows, (values, ids) =>
    tx
      .updateTable('order_line')
      .set(values)
      .where('order_id', 'in', ids)
      .where('product_id', '=', product.id)
      .execute(),
  );

  const lines = await linesOfOrders(
    context,
    rows.map(({ id }) => id),
  );
  const made = rows.map(({ id, values, cut }) => ({
    ...cut,
    soldBefore: soldOn(cut.claim),
    soldAfter: soldOn({ ...cut.claim, ...values }),
    total_cents: suppliedTotal(lines.get(id) ?? []),
  }));
  await updateAlike(
    made.map(({ claim, total_cents }) => ({
      id: claim.id,
      values: { total_cents, is_charged: false },
    })),
    (values, ids) => tx.updateTable('trade_order').set(values).where('id', 'in', ids).execute(),
  );
  return made;
}
