import { readConfig } from '../../src/config.ts';
import { openDatabase } from '../../src/db/database.ts';
import { checkBooks } from '../../src/features/books/checks.ts';

// Listing the tables takes PostgreSQL longer than reading them.
const tableNames = new WeakMap();

/** Every row of every table, in a form that is equal on both databases for equal data. */
export async function contents(tx, leftOut = []) {
  if (!tableNames.has(tx)) {
    tableNames.set(
      tx,
      (await tx.introspection.getTables()).map(({ name }) => name),
    );
  }
  const names = tableNames.get(tx).filter((name) => !['request_count', ...leftOut].includes(name));
  const rowsOf = async (name) =>
    (await tx.selectFrom(name).selectAll().execute()).map((row) => JSON.stringify(row)).sort();
  return Object.fromEntries(
    await Promise.all(names.map(async (name) => [name, await rowsOf(name)])),
  );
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
