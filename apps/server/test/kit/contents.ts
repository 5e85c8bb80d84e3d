import { readConfig } from '../../src/config.ts';
import { openDatabase } from '../../src/db/database.ts';
import { checkBooks } from '../../src/features/books/checks.ts';

/** Every row of every table, in a form that is equal on both databases for equal data. */
export async function contents(tx, leftOut = []) {
  const tables = {};
  for (const { name } of await tx.introspection.getTables()) {
    if (['request_count', ...leftOut].includes(name)) continue;
    const rows = await tx.selectFrom(name).selectAll().execute();
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}

/** The tables in which a text occurs. */
export async function tablesHolding(coop, text) {
  const tables = Object.entries<string[]>(await contents(coop.services.db.reader));
  return tables.filter(([, rows]) => rows.some((row) => row.includes(text))).map(([name]) => name);
}

/** Opens the data that these settings name, as it is, for one look or change. */
export async function withData(env, work) {
  const db = openDatabase(readConfig(env));
  return Promise.resolve(work(db)).finally(() => db.close());
}

export async function bookFaults(tx) {
  return (await checkBooks(tx)).flatMap((check) => check.faults);
}
