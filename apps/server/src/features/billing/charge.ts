import { type ChargeLine, correction, linesTotal } from '@food-basket/rules';
import { type Context, read, write } from '../../context.ts';
import { chunks, insertAll } from '../../db/bulk.ts';
import { newId } from '../../db/ids.ts';
import type { Services } from '../../services.ts';
import { type Chargeable, findDue, priceBaskets, priceOrders } from './chargeables.ts';

const BATCH = 250;

/** Charges every basket and order whose day is over. */
export async function charge(context: Context): Promise<void> {
  for (const batch of await dueBatches(context)) await batch(context);
}

/** The same in short transactions, for the hourly job and before a read. It writes only if something is due. */
export async function chargeDue(services: Services, personId?: string): Promise<void> {
  for (const batch of await read(services, (context) => dueBatches(context, personId)))
    await write(services, batch, { personId });
}

/** A batch that another process has run meanwhile comes to the same result. */
async function dueBatches(context: Context, personId?: string) {
  const { baskets, orders } = await findDue(context, personId);
  return [
    ...chunks(baskets, BATCH).map(
      (ids) => async (writing: Context) =>
        enter(writing, 'basket', await priceBaskets(writing, ids)),
    ),
    ...chunks(orders, BATCH).map(
      (ids) => async (writing: Context) => enter(writing, 'order', await priceOrders(writing, ids)),
    ),
  ];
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
