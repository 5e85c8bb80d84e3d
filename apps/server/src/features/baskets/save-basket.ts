import { type BasketDetail, type BasketExtras, Refusal } from '@food-basket/api';
import { extrasTotal, MAX_UNITS, roomForExtras, soldExtras, withExtras } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { insertAll } from '../../db/bulk.ts';
import { prepared } from '../../db/prepared.ts';
import { movementsBetween, moveStock } from '../stock/ledger.ts';
import { takeShelf } from '../stock/shelf.ts';
import { findBasket, withLines } from './read-baskets.ts';
import { markRepeats } from './repeats.ts';
import { settleThoseDue } from './settle.ts';

const NO_LINE = {
  default_qty: 0,
  added_qty: 0,
  unit_price_cents: null,
  tax_rate: null,
  missing_default_qty: 0,
  missing_added_qty: 0,
  unit_credit_cents: 0,
  substitute_id: null,
  substitute_price_cents: null,
  substitute_tax_rate: null,
};

const selectLines = prepared((tx, { id }: { id: string }) =>
  tx.selectFrom('basket_line').selectAll().where('basket_id', '=', id),
);

const deleteLines = prepared((tx, { id, productIds }: { id: string; productIds: string[] }) =>
  tx.deleteFrom('basket_line').where('basket_id', '=', id).where('product_id', 'in', productIds),
);

const storeTotal = prepared((tx, { id, extras_cents }: { id: string; extras_cents: number }) =>
  tx.updateTable('basket').set({ extras_cents }).where('id', '=', id),
);

/** Sets the extras of a member's editable basket, and which of them repeat. */
export async function saveBasket(
  context: Context,
  memberId: string,
  id: string,
  extras: BasketExtras,
): Promise<BasketDetail> {
  const basket = await setExtras(context, memberId, id, extras);
  await markRepeats(context, basket, extras.lines);
  return basket;
}

/** Only the difference moves stock. */
async function setExtras(
  context: Context,
  memberId: string,
  id: string,
  { lines, expected_prices }: BasketExtras,
): Promise<BasketDetail> {
  const { tx } = context;
  await settleThoseDue(context, [memberId]);
  const basket = await findBasket(context, memberId, id);
  if (basket.status !== 'editable')
    throw new Refusal('not_editable', 'This basket cannot be changed');

  const storedLines = await selectLines(tx, { id });
  const stored = new Map(storedLines.map((line) => [line.product_id, line]));
  const changes = lines
    .map(({ product_id, added_qty }) => {
      const before = stored.get(product_id) ?? { ...NO_LINE, basket_id: id, product_id };
      return { product_id, added_qty, before, qty: added_qty - before.added_qty };
    })
    .filter((change) => change.qty !== 0);
  if (changes.length === 0) return withLines(context, basket);

  const tooMany = changes.filter(
    (change) => change.added_qty > roomForExtras(change.before.default_qty),
  );
  if (tooMany.length > 0) {
    throw new Refusal('invalid', `A basket holds at most ${MAX_UNITS} of a product`, {
      product_ids: tooMany.map((change) => change.product_id),
    });
  }
  const shelf = await takeShelf(context, 'member', changes);
  shelf.requireStock(changes);
  shelf.requirePrices(
    changes.filter((change) => change.before.added_qty === 0),
    expected_prices,
  );

  const changedLines = changes.map(({ product_id, added_qty, before }) => {
    const { price_cents, tax_rate } = shelf.product(product_id);
    // The price is fixed when extras are first saved, and stays until they go back to 0.
    return {
      ...withExtras(before, added_qty),
      unit_price_cents: added_qty > 0 ? (before.unit_price_cents ?? price_cents) : null,
      tax_rate: added_qty > 0 ? (before.tax_rate ?? tax_rate) : null,
    };
  });
  const changedIds = changes.map((change) => change.product_id);
  await deleteLines(tx, { id, productIds: changedIds });
  await insertAll(
    tx,
    'basket_line',
    changedLines.filter((line) => line.default_qty + line.added_qty > 0),
  );
  await moveStock(
    context,
    movementsBetween(
      changes.flatMap(({ before }) => soldExtras(before)),
      changedLines.flatMap(soldExtras),
      'extras',
      id,
    ),
  );

  const extras_cents = extrasTotal([
    ...storedLines.filter((line) => !changedIds.includes(line.product_id)),
    ...changedLines,
  ]);
  await storeTotal(tx, { id, extras_cents });
  return withLines(context, { ...basket, extras_cents });
}
