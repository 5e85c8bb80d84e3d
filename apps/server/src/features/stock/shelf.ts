import { Refusal, type Role } from '@food-basket/api';
import { beyondStock, changedPrices } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { isPostgres } from '../../db/database.ts';
import { prepared } from '../../db/prepared.ts';
import { outOfStock } from './ledger.ts';

export const SOLD_TO = { member: 'for_baskets', trade: 'for_trade' } as const;

export type Shelf = Awaited<ReturnType<typeof takeShelf>>;

const selectProducts = prepared((tx, { ids }: { ids: string[] }) =>
  tx
    .selectFrom('product')
    .select(['id', 'name', 'unit', 'price_cents', 'tax_rate'])
    .select(['stock', 'active', 'for_baskets', 'for_trade'])
    .where('id', 'in', ids)
    .$if(isPostgres(tx), (query) => query.orderBy('id').forNoKeyUpdate()),
);

/** The products that a purchase names. Their stock holds still until the transaction ends. */
export async function takeShelf(
  { tx }: Context,
  role: Role,
  lines: readonly { product_id: string }[],
) {
  const ids = lines.map((line) => line.product_id);
  const rows = ids.length > 0 ? await selectProducts(tx, { ids }) : [];
  const products = new Map(rows.map((product) => [product.id, product]));

  function isOnSale(id: string): boolean {
    const product = products.get(id);
    return Boolean(product?.active && product[SOLD_TO[role]]);
  }

  /** To a buyer, a product that is unknown, archived or not sold to them has no stock. */
  function stockOf(id: string): number {
    return isOnSale(id) ? product(id).stock : 0;
  }

  function product(id: string) {
    const known = products.get(id);
    if (!known) throw outOfStock([id]);
    return known;
  }

  return {
    product,
    isOnSale,
    stockOf,

    requireStock(wanted: readonly { product_id: string; qty: number }[]): void {
      const short = beyondStock(wanted, stockOf);
      if (short.length > 0) throw outOfStock(short);
    },

    /** Nobody is charged a price that they did not see. */
    requirePrices(
      priced: readonly { product_id: string }[],
      shown: Record<string, number> | undefined,
    ): void {
      const prices = changedPrices(
        priced.map((line) => product(line.product_id)),
        shown,
      );
      const product_ids = Object.keys(prices);
      if (product_ids.length > 0)
        throw new Refusal('price_changed', 'Some prices have changed', { product_ids, prices });
    },
  };
}
