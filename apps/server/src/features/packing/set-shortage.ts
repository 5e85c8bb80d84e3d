import { Refusal } from '@food-basket/api';
import type { Shortage, StaffProduct } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { wrongField } from '../../refusals.ts';
import { settleEveryone } from '../baskets/settle.ts';
import { getProduct } from '../catalog/products.ts';
import { type GeneratedNotice, notify } from '../notices/send-notices.ts';
import { movementsBetween, moveStock } from '../stock/ledger.ts';
import { type BasketClaim, basketClaims, type OrderClaim, orderClaims } from './claims.ts';
import { type CutMade, cutBaskets, cutOrders, type LineCut } from './cut-lines.ts';

export async function setShortage(context: Context, shortage: Shortage) {
  const { date, product_id, substitute_id } = shortage;
  if (substitute_id === product_id) throw wrongField('substitute_id', 'Choose another product');
  await settleEveryone(context);
  const product = await getProduct(context, product_id);
  const substitute = substitute_id ? await getProduct(context, substitute_id) : undefined;

  const baskets = await basketClaims(context, date, product_id);
  const orders = await orderClaims(context, date, product_id);
  requireClaims(shortage, [...baskets, ...orders]);
  const made = [
    ...(await cutBaskets(context, product, changesTo(baskets, shortage, substitute))),
    ...(await cutOrders(context, product, changesTo(orders, shortage, substitute))),
  ];

  await moveSubstitutes(context, made, product, substitute);
  await keepAvailable(context, shortage, [...baskets, ...orders]);
  if (shortage.stop_selling) {
    await moveStock(context, [
      { product_id, delta: -product.stock, kind: 'count', reason: 'Fell short' },
    ]);
  }
  await notify(
    context,
    made.map((cut) => noticeOf(cut, date, product)),
  );
  return { people_told: new Set(made.map(({ claim }) => claim.person_id)).size };
}

function requireClaims({ cuts }: Shortage, claims: readonly (BasketClaim | OrderClaim)[]) {
  if (new Set(cuts.map(({ id }) => id)).size < cuts.length)
    throw wrongField('cuts', 'Name each basket or order once');
  const ordered = new Map(claims.map(({ id, qty }) => [id, qty]));
  if (cuts.some(({ id, missing_qty }) => missing_qty > (ordered.get(id) ?? -1))) {
    throw new Refusal(
      'conflict',
      'Some of these baskets or orders have changed meanwhile. Check the list, and record it again.',
    );
  }
}

/** So that the packing list can tell when later changes ask for more than there is. */
async function keepAvailable(
  { tx }: Context,
  { date, product_id, cuts }: Shortage,
  claims: readonly (BasketClaim | OrderClaim)[],
) {
  const missingById = new Map([...claims, ...cuts].map((each) => [each.id, each.missing_qty]));
  const missing = missingById.values().reduce((sum, qty) => sum + qty, 0);
  const available_qty = claims.reduce((sum, claim) => sum + claim.qty, 0) - missing;
  await tx
    .deleteFrom('shortage')
    .where((eb) => eb.and({ date, product_id }))
    .execute();
  if (missing > 0)
    await tx.insertInto('shortage').values({ date, product_id, available_qty }).execute();
}

/** Only the cuts that change something, so that nobody is told the same twice. */
function changesTo<Claim extends BasketClaim | OrderClaim>(
  claims: readonly Claim[],
  { cuts }: Shortage,
  offered: StaffProduct | undefined,
): LineCut<Claim>[] {
  const byId = new Map(claims.map((claim) => [claim.id, claim]));
  return cuts.flatMap(({ id, missing_qty, without_substitute }) => {
    const claim = byId.get(id);
    if (!claim) return [];
    const substitute = missing_qty > 0 && !without_substitute ? offered : undefined;
    const isSame =
      missing_qty === claim.missing_qty &&
      (missing_qty === 0 || claim.substitute_id === (substitute?.id ?? null));
    return isSame ? [] : { claim, missing_qty, substitute };
  });
}

/** Substitutes for sold units leave the stock. The missing units do not go back on sale. */
async function moveSubstitutes(
  context: Context,
  made: readonly CutMade[],
  product: StaffProduct,
  substitute: StaffProduct | undefined,
) {
  const movements = made
    .flatMap((cut) => movementsBetween(cut.soldBefore, cut.soldAfter, 'substitute', cut.claim.id))
    .filter((movement) => movement.product_id !== product.id);
  const needed = -movements
    .filter((movement) => movement.product_id === substitute?.id)
    .reduce((sum, { delta }) => sum + delta, 0);
  if (substitute && needed > substitute.stock) {
    const message = `Extras and orders need ${needed}, and the stock is ${substitute.stock}`;
    throw new Refusal('out_of_stock', message, {
      product_ids: [substitute.id],
      fields: { substitute_id: message },
    });
  }
  await moveStock(context, movements);
}

function noticeOf(cut: CutMade, date: string, { name }: StaffProduct): GeneratedNotice {
  const { claim, missing_qty, substitute } = cut;
  const audience = claim.kind === 'basket' ? 'member' : 'trade';
  const to = { recipient_id: claim.person_id, audience } as const;
  const params = { date, name, qty: claim.qty, total: cut.total_cents };
  if (missing_qty === 0) return { ...to, kind: 'supplied_after_all', params };
  return {
    ...to,
    kind: 'fell_short',
    params: {
      ...params,
      supplied: claim.qty - missing_qty,
      details: substitute ? [{ text: 'instead', name: substitute.name, qty: missing_qty }] : [],
    },
  };
}
