import { type List, Refusal } from '@food-basket/api';
import { type SelectQueryBuilder, type SqlBool, sql } from 'kysely';

export const PAGE_SIZE = 50;

export function wholeList<T>(items: T[]): List<T> {
  return { items, next_cursor: null };
}

interface Paging<Row> {
  cursor: string | undefined;
  /** The columns of a date or an instant and of an id, and how to read them from a row. */
  by: [string, string];
  keyOf: (row: Row) => [string, string];
  size?: number;
}

/** One page, newest first. Rows that are added meanwhile shift nothing. */
export async function newestFirst<DB, From extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, From, Row>,
  { cursor, by, keyOf, size = PAGE_SIZE }: Paging<Row>,
): Promise<List<Row>> {
  const [time, id] = [sql.ref(by[0]), sql.ref(by[1])];
  let page = query
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(size + 1);
  if (cursor) {
    const key = /^([\dTZ:.-]+)_([\w-]+)$/.exec(cursor);
    if (!key) throw new Refusal('invalid', 'cursor must be a next_cursor from this list');
    page = page.where(sql<SqlBool>`(${time}, ${id}) < (${key[1]}, ${key[2]})`);
  }
  const rows = (await page.execute()) as Row[];
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), next_cursor: last ? keyOf(last).join('_') : null };
}
