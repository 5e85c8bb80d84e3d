import type { ClosedMonth } from '@food-basket/api/staff';
import {
  addMonths,
  balanceAfter,
  type ChargeLine,
  lastDayOf,
  monthOf,
  taxByRate,
} from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { insertAll } from '../../db/bulk.ts';
import { newId } from '../../db/ids.ts';
import { wrongField } from '../../refusals.ts';
import { byName } from '../../texts/by-name.ts';
import { notify } from '../notices/send-notices.ts';
import { queueMail } from '../outbox/queue-mail.ts';
import { balancesAtEndOf, lastClosedMonth } from './balances.ts';
import { charge } from './charge.ts';

export function closedMonths({ tx }: Context) {
  return tx
    .selectFrom('closed_month')
    .select(['month', 'issued_on', 'statements', 'charges_cents', 'payments_cents']);
}

/** One statement for everyone with a balance, or with an entry up to the month's end that is on none yet. */
async function draftStatements(context: Context, month: string) {
  const { tx } = context;
  const opening = await balancesAtEndOf(context, await lastClosedMonth(context));
  const unissued = await tx
    .selectFrom('entry')
    .select(['person_id', 'kind', 'date', 'amount_cents', 'lines'])
    .where('month', 'is', null)
    .execute();
  const entries = unissued.filter(({ date }) => monthOf(date) <= month);
  const later = unissued.filter(({ date }) => monthOf(date) > month);
  const byPerson = Map.groupBy(entries, (entry) => entry.person_id);
  const laterByPerson = Map.groupBy(later, (entry) => entry.person_id);
  const people = await tx.selectFrom('profile').select(['id', 'display_name as name']).execute();

  const drafts = people
    .filter(({ id }) => byPerson.has(id) || opening.get(id))
    .sort(byName)
    .map((person) => {
      const own = byPerson.get(person.id) ?? [];
      const { due_cents: _, ...figures } = balanceAfter(opening.get(person.id) ?? 0, own);
      const paid = balanceAfter(0, laterByPerson.get(person.id) ?? []).payments_cents;
      const paid_since_cents = Math.max(0, Math.min(paid, figures.balance_cents));
      return { person, figures: { ...figures, paid_since_cents }, entries: own };
    });
  const { charges_cents, payments_cents } = balanceAfter(0, entries);
  return { drafts, totals: { month, statements: drafts.length, charges_cents, payments_cents } };
}

export async function previewNextMonth(context: Context) {
  const last = await lastClosedMonth(context);
  const first = last
    ? undefined
    : await context.tx
        .selectFrom('entry')
        .select('date')
        .orderBy('date')
        .limit(1)
        .executeTakeFirst();
  const month = last ? addMonths(last, 1) : first && monthOf(first.date);
  return month && month < monthOf(context.today)
    ? (await draftStatements(context, month)).totals
    : null;
}

/** Earlier months that were never closed are closed with it. Closing again changes nothing. */
export async function closeMonth(context: Context, month: string): Promise<ClosedMonth> {
  const { tx, today, settings } = context;
  if (month >= monthOf(today)) throw wrongField('month', 'A month can be closed once it is over');
  const closed = await closedMonths(context)
    .where('month', '>=', month)
    .orderBy('month')
    .executeTakeFirst();
  if (closed) return closed;

  await charge(context);
  const { drafts, totals } = await draftStatements(context, month);
  const { lastNumber } = await tx
    .selectFrom('statement')
    .select((eb) => eb.fn.max<number | null>('number').as('lastNumber'))
    .executeTakeFirstOrThrow();
  const { name: coop_name, currency, coop_details, payment_instructions } = settings;
  await insertAll(tx, 'closed_month', [
    { ...totals, issued_on: today, coop_name, currency, coop_details, payment_instructions },
  ]);
  await insertAll(
    tx,
    'statement',
    drafts.map(({ person, figures, entries }, index) => ({
      ...figures,
      id: newId(),
      number: (lastNumber ?? 0) + index + 1,
      month,
      person_id: person.id,
      person_name: person.name,
      taxes: JSON.stringify(
        taxByRate(entries.flatMap((entry): ChargeLine[] => JSON.parse(entry.lines))),
      ),
    })),
  );
  await tx
    .updateTable('entry')
    .set({ month })
    .where('month', 'is', null)
    .where('date', '<=', lastDayOf(month))
    .execute();
  return { ...totals, issued_on: today };
}

/** Closes a month and tells everyone who got a statement. */
export async function closeMonthAndTell(context: Context, month: string): Promise<ClosedMonth> {
  const wasClosed = month <= (await lastClosedMonth(context));
  const closed = await closeMonth(context, month);
  if (wasClosed) return closed;
  const readers = await context.tx
    .selectFrom('statement')
    .innerJoin('profile', 'profile.id', 'person_id')
    .innerJoin('account', 'account.id', 'person_id')
    .select(['statement.id', 'person_id', 'role'])
    .where('month', '=', month)
    .where('active', '=', true)
    .execute();
  await notify(
    context,
    readers.map(({ person_id, role }) => ({
      recipient_id: person_id,
      audience: role,
      kind: 'statement_issued',
      params: { month },
    })),
  );
  await queueMail(
    context,
    readers.map(({ id, person_id }) => ({
      account_id: person_id,
      kind: 'statement',
      subject_id: id,
    })),
  );
  return closed;
}
