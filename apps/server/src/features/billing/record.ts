import { Refusal } from '@food-basket/api';
import type { NewEntry } from '@food-basket/api/staff';
import { type ChargeLine, isPayment, RECORDED_SIGNS, takenBack } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { chunks, insertAll } from '../../db/bulk.ts';
import { newId } from '../../db/ids.ts';
import { found, wrongField } from '../../refusals.ts';

/** Records payments, credits, refunds and fees, and returns their ids. */
export async function recordEntries(
  { tx, today }: Context,
  inputs: readonly NewEntry[],
): Promise<string[]> {
  for (const ids of chunks([...new Set(inputs.map((input) => input.person_id))])) {
    const people = await tx.selectFrom('profile').select('id').where('id', 'in', ids).execute();
    if (people.length < ids.length)
      throw wrongField('person_id', 'There is no such member or trade client');
  }
  const entries = inputs.map(
    ({ person_id, kind, date = today, note = '', tax_rate = 0, ...input }) => {
      if (date > today) throw wrongField('date', 'The date cannot lie in the future');
      const amount_cents = RECORDED_SIGNS[kind] * input.amount_cents;
      const lines: ChargeLine[] = isPayment(kind)
        ? []
        : [{ kind: 'other', qty: 1, unit_price_cents: amount_cents, tax_rate }];
      return {
        id: newId(),
        person_id,
        kind,
        is_correction: false,
        date,
        amount_cents,
        lines: JSON.stringify(lines),
        note,
      };
    },
  );
  await insertAll(tx, 'entry', entries);
  return entries.map(({ id }) => id);
}

/** Keeps two staff from each recording the same payment. */
export function requireSeen(balance: number, seen = balance): void {
  if (seen !== balance)
    throw wrongField(
      'seen_balance_cents',
      'A balance has changed meanwhile, so a colleague may have recorded this. Check the new figures first.',
      'conflict',
    );
}

/** A statement never changes, so an entry that is on one is reversed instead of removed. */
export async function undoEntry({ tx }: Context, id: string): Promise<void> {
  const entry = found(
    await tx.selectFrom('entry').selectAll().where('id', '=', id).executeTakeFirst(),
    'entry',
  );
  if (!(entry.kind in RECORDED_SIGNS))
    throw new Refusal(
      'invalid',
      'This charge follows its basket or order. Change that, or record a credit.',
    );
  if (!entry.month) {
    await tx.deleteFrom('entry').where('id', '=', id).execute();
    return;
  }
  const reversal = await tx
    .selectFrom('entry')
    .select('id')
    .where('subject_id', '=', id)
    .executeTakeFirst();
  if (reversal) return;
  await insertAll(tx, 'entry', [
    {
      ...entry,
      id: newId(),
      subject_id: id,
      is_correction: true,
      amount_cents: -entry.amount_cents,
      lines: JSON.stringify(takenBack(JSON.parse(entry.lines))),
      month: null,
    },
  ]);
}
