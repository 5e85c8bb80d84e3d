import { MAX_STOCK, Refusal } from '@food-basket/api';
import type { StockChange } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { wrongField } from '../../refusals.ts';
import { moveStock } from './ledger.ts';

/** Staff give a difference, or a count with the figure that they saw, so no sale is overwritten. */
export async function changeStock(
  context: Context,
  product: { id: string; stock: number },
  { delta, count, seen, reason }: StockChange,
): Promise<void> {
  if (count !== undefined && seen !== product.stock) {
    throw wrongField(
      'count',
      `Stock went from ${seen} to ${product.stock} meanwhile. Check the count and enter it again.`,
      'conflict',
    );
  }
  const change = count === undefined ? (delta ?? 0) : count - product.stock;
  if (product.stock + change < 0) {
    const message = `Only ${product.stock} in stock`;
    throw new Refusal('out_of_stock', message, {
      product_ids: [product.id],
      fields: { delta: message },
    });
  }
  if (product.stock + change > MAX_STOCK)
    throw wrongField('delta', `Stock cannot go above ${MAX_STOCK}`);
  await moveStock(context, [
    {
      product_id: product.id,
      delta: change,
      kind: count === undefined ? 'adjustment' : 'count',
      reason,
    },
  ]);
}
