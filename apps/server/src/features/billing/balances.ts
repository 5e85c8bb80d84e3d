import type { Balance } from '@food-basket/api';
import type { PersonBalance } from '@food-basket/api/staff';
import { balanceAfter, type Language } from '@food-basket/rules';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { found } from '../../refusals.ts';
import { byName } from '../../texts/by-name.ts';
import { wordEntry } from './word-entry.ts';

/** Empty before the first, which sorts before every month. */
export async function lastClosedMonth({ tx }: Context): Promise<string> {
  const last = await tx
    .selectFrom('closed_month')
    .select('month')
    .orderBy('month', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.month ?? '';
}

/** Everyone with a balance gets a statement, so whoever is missing here had none. */
export async function balancesAtEndOf(
  { tx }: Context,
  month: string,
): Promise<Map<string, number>> {
  const rows = await tx
    .selectFrom('statement')
    .select(['person_id', 'balance_cents'])
    .where('month', '=', month)
    .execute();
  return new Map(rows.map((row) => [row.person_id, row.balance_cents]));
}

/** Includes later months, so that a balance is right even if one is closed between two queries. */
function entriesAfter({ tx }: Context, month: string, personId?: string) {
  return tx.selectFrom('entry').where((eb) => {
    const whose = eb.and(personId ? { person_id: personId } : {});
    return eb.or([
      eb.and([eb('month', 'is', null), whose]),
      eb.and([eb('month', '>', month), whose]),
    ]);
  });
}

export async function getBalance(
  context: Context,
  personId: string,
  language: Language,
): Promise<Balance> {
  const { tx, settings } = context;
  found(
    await tx.selectFrom('profile').select('id').where('id', '=', personId).executeTakeFirst(),
    'person',
  );
  const month = await lastClosedMonth(context);
  const statements = await tx
    .selectFrom('statement')
    .select(['id', 'number', 'month', 'balance_cents'])
    .where('person_id', '=', personId)
    .where('month', '<=', month)
    .orderBy('month', 'desc')
    .execute();
  const entries = await entriesAfter(context, month, personId)
    .selectAll()
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return {
    ...balanceAfter(statements[0]?.balance_cents ?? 0, entries),
    payment_instructions: settings.payment_instructions,
    entries: entries.map((entry) => wordEntry(entry, language)),
    statements,
  };
}

export async function listBalances(context: Context): Promise<PersonBalance[]> {
  const month = await lastClosedMonth(context);
  const opening = await balancesAtEndOf(context, month);
  const sums = await entriesAfter(context, month)
    .select((eb) => ['person_id', 'kind', eb.fn.sum<number>('amount_cents').as('amount_cents')])
    .groupBy(['person_id', 'kind', sql`amount_cents > 0`])
    .execute();
  const since = Map.groupBy(sums, (sum) => sum.person_id);
  const people = await context.tx
    .selectFrom('profile')
    .innerJoin('account', 'account.id', 'profile.id')
    .select(['profile.id', 'display_name as name', 'role', 'active'])
    .execute();
  return people
    .sort(byName)
    .map(({ name, ...person }) => ({
      ...person,
      display_name: name,
      ...balanceAfter(opening.get(person.id) ?? 0, since.get(person.id) ?? []),
    }))
    .filter((person) => person.active || person.balance_cents !== 0);
}
