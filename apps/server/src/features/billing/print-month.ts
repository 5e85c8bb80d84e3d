import { setImmediate } from 'node:timers/promises';
import type { Language } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { chunks } from '../../db/bulk.ts';
import { PAGE_END, pageStart, sheets } from './statement-page.ts';
import { readStatements } from './statements.ts';

const STATEMENTS_A_PIECE = 50;

interface Wanted {
  month: string;
  person_id?: string | undefined;
  /** For readers whose own is unknown. */
  language?: Language | undefined;
}

/** A month's statements as one page, in pieces, between which other requests get their turn. */
export async function* printMonth(context: Context, { language = 'en', ...filter }: Wanted) {
  const rows = await context.tx
    .selectFrom('statement')
    .select('id')
    .where((eb) => eb.and(filter))
    .orderBy('number')
    .execute();
  const [firstIds, ...laterIds] = chunks(
    rows.map(({ id }) => id),
    STATEMENTS_A_PIECE,
  );
  const read = (ids: string[]) => readStatements(context, { ids }, (chosen) => chosen ?? language);

  const first = firstIds ? await read(firstIds) : [];
  yield pageStart(first) + sheets(first);
  for (const ids of laterIds) {
    await setImmediate();
    yield sheets(await read(ids));
  }
  yield PAGE_END;
}
