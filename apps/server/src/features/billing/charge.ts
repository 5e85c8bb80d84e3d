import { type ChargeLine, correction, isOpen, linesTotal } from '@food-basket/rules';
import { type Context, read, write } from '../../context.ts';
import { insertAll } from '../../db/bulk.ts';
import { newId } from '../../db/ids.ts';
import type { Services } from '../../services.ts';
import { settleMembers } from '../baskets/settle.ts';
import {
  type Chargeable,
  dueBaskets,
  dueOrders,
  priceBaskets,
  priceOrders,
} from './chargeables.ts';

const BATCH = 500;

/** Charges every basket and order whose day is over: one person's, or everyone's. */
export async function charge(context: Context, personId?: string): Promise<void> {
  while (await chargeBatch(context, personId));
}

/** The same in short transactions, for the hourly job and before a read. It writes only if something is due. */
export async function chargeDue(services: Services, personId?: string): Promise<void> {
  const isDue = async (context: Context) =>
    (await dueBaskets(context, personId).select('id').limit(1).executeTakeFirst()) ??
    (await dueOrders(context, personId).select('id').limit(1).executeTakeFirst());
  if (!(await read(services, isDue))) return;
  while (await write(services, (context) => chargeBatch(context, personId), { personId }));
}

/** Returns whether there may be more. */
async function chargeBatch(context: Context, personId?: string): Promise<boolean> {
  const baskets = await dueBaskets(context, personId)
    .select(['id', 'member_id', 'status'])
    .limit(BATCH)
    .execute();
  if (baskets.length > 0) {
    // Whether a basket is free is fixed only once it is settled.
    await settleMembers(
      context,
      baskets.filter(isOpen).map((basket) => basket.member_id),
    );
    await enter(
      context,
      'basket',
      await priceBaskets(
        context,
        baskets.map(({ id }) => id),
      ),
    );
  }
  const orders = await dueOrders(context, personId).select('id').limit(BATCH).execute();
  if (orders.length > 0)
    await enter(
      context,
      'order',
      await priceOrders(
        context,
        orders.map(({ id }) => id),
      ),
    );
  return baskets.length === BATCH || orders.length === BATCH;
}

/** An entry that is on no statement yet is replaced. One that is on a statement gets a correction. */
async function enter({ tx }: Context, kind: 'basket' | 'order', chargeables: Chargeable[]) {
  const ids = chargeables.map(({ id }) => id);
  const earlier = await tx
    .selectFrom('entry')
    .select(['id', 'subject_id', 'lines', 'month'])
    .where('subject_id', 'in', ids)
    .execute();
  const replaced = earlier.filter((entry) => !entry.month).map(({ id }) => id);
  if (replaced.length > 0) await tx.deleteFrom('entry').where('id', 'in', replaced).execute();
  const issued = Map.groupBy(
    earlier.filter((entry) => entry.month),
    (entry) => entry.subject_id,
  );

  const entries = chargeables.flatMap(({ id, person_id, date, lines: right }) => {
    const charged = issued.get(id)?.flatMap((entry): ChargeLine[] => JSON.parse(entry.lines));
    const lines = charged ? correction(charged, right) : right;
    if (lines.length === 0) return [];
    return {
      id: newId(),
      person_id,
      kind,
      subject_id: id,
      is_correction: charged !== undefined,
      date,
      amount_cents: linesTotal(lines),
      lines: JSON.stringify(lines),
      note: '',
    };
  });
  await insertAll(tx, 'entry', entries);
  await tx
    .updateTable(kind === 'basket' ? 'basket' : 'trade_order')
    .set({ is_charged: true })
    .where('id', 'in', ids)
    .execute();
}
