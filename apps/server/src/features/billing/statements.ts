import type { Statement } from '@food-basket/api';
import type { StatementRow } from '@food-basket/api/staff';
import type { Language } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { found } from '../../refusals.ts';
import { wordEntry } from './word-entry.ts';

export interface WordedStatement {
  statement: Statement;
  language: Language;
}

export async function listStatements({ tx }: Context, month: string): Promise<StatementRow[]> {
  const rows = await tx
    .selectFrom('statement')
    .selectAll()
    .where('month', '=', month)
    .orderBy('number')
    .execute();
  return rows.map((row) => ({ ...row, taxes: JSON.parse(row.taxes) }));
}

/** Whole statements by number. `languageOf` is given each reader's own language, if it is known. */
export async function readStatements(
  { tx }: Context,
  { ids, ...filter }: { id?: string; ids?: string[]; person_id?: string },
  languageOf: (chosen: Language | null) => Language,
): Promise<WordedStatement[]> {
  const matching = tx
    .selectFrom('statement')
    .where((eb) => eb.and(filter))
    .$call((query) => (ids ? query.where('id', 'in', ids) : query))
    .selectAll()
    .as('statement');
  const rows = await tx
    .selectFrom(matching)
    .innerJoin('closed_month', 'closed_month.month', 'statement.month')
    .innerJoin('profile', 'profile.id', 'person_id')
    .innerJoin('account', 'account.id', 'person_id')
    .selectAll('statement')
    .select(['issued_on', 'currency', 'coop_name', 'coop_details', 'payment_instructions'])
    .select((eb) => eb.fn.coalesce('language', 'last_language').as('language'))
    .orderBy('number')
    .execute();
  const entries = await tx
    .selectFrom(matching)
    .innerJoin('entry', (join) =>
      join
        .onRef('entry.month', '=', 'statement.month')
        .onRef('entry.person_id', '=', 'statement.person_id'),
    )
    .selectAll('entry')
    .orderBy('date')
    .orderBy('entry.id')
    .execute();
  const byStatement = Map.groupBy(entries, (entry) => entry.month + entry.person_id);

  return rows.map(({ language: chosen, ...row }) => {
    const language = languageOf(chosen);
    const own = byStatement.get(row.month + row.person_id) ?? [];
    return {
      language,
      statement: {
        ...row,
        taxes: JSON.parse(row.taxes),
        entries: own.map((entry) => wordEntry(entry, language)),
      },
    };
  });
}

/** With a `person_id`, anyone else's statement is not found. */
export async function getStatement(
  context: Context,
  filter: { id: string; person_id?: string },
  language: Language,
): Promise<WordedStatement> {
  return found((await readStatements(context, filter, () => language))[0], 'statement');
}
