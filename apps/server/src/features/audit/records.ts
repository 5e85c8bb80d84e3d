import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { chunks } from '../../db/bulk.ts';
import type { Fields } from './loggable.ts';

/** For each part of the staff API, `/staff/<resource>`, where its records are and what names one. */
const RESOURCES: Record<string, { table: string; join?: string; name: string }> = {
  people: {
    table: 'account',
    join: 'left join profile on profile.id = account.id',
    name: 'coalesce(display_name, staff_name)',
  },
  baskets: {
    table: 'basket',
    join: 'join profile on profile.id = member_id',
    name: `display_name || ', ' || delivery_date`,
  },
  orders: {
    table: 'trade_order',
    join: 'join profile on profile.id = client_id',
    name: `display_name || coalesce(', ' || pickup_date, '')`,
  },
  products: { table: 'product', name: 'name' },
  categories: { table: 'category', name: 'name' },
  'pickup-points': { table: 'pickup_point', name: 'name' },
  recipes: { table: 'recipe', name: 'title' },
  plans: { table: 'plan', name: 'name' },
  closures: { table: 'closure', name: 'from_date' },
  entries: { table: 'entry', join: 'join profile on profile.id = person_id', name: 'display_name' },
  notices: { table: 'notice', name: 'title' },
};

const JSON_COLUMNS = ['allergens', 'ingredients', 'lines', 'weekdays'];

/** A record as it stands, in the API's own terms, before a write changes it. */
export async function readRecord(
  { tx, settings }: Context,
  resource: string,
  id: string | undefined,
): Promise<Fields | undefined> {
  if (resource.endsWith('settings')) return settings;
  const { table, join = '' } = RESOURCES[resource] ?? {};
  if (!table || !id) return undefined;
  const { rows } = await sql<Fields>`
    select * from ${sql.table(table)} ${sql.raw(resource === 'people' ? join : '')}
    where ${sql.ref(`${table}.id`)} = ${id}`.execute(tx);
  const [row] = rows;
  for (const column of JSON_COLUMNS) {
    if (typeof row?.[column] === 'string') row[column] = JSON.parse(row[column]);
  }
  return row?.staff_name ? { ...row, display_name: row.staff_name, role: 'staff' } : row;
}

/** Names are looked up when the log is read, so a deleted person's is nowhere in it. */
export async function namesOf(
  { tx }: Context,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const names = new Map<string, string>();
  for (const { table, join = '', name } of Object.values(RESOURCES)) {
    const id = sql.ref(`${table}.id`);
    for (const chunk of chunks(ids)) {
      const { rows } = await sql<{ id: string; name: string }>`
        select ${id} as id, ${sql.raw(name)} as name from ${sql.table(table)} ${sql.raw(join)}
        where ${id} in (${sql.join(chunk)})`.execute(tx);
      for (const row of rows) names.set(row.id, row.name);
    }
  }
  return names;
}
