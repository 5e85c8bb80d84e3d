// PostgreSQL keeps a named statement and its plan for as long as the connection lasts, hence the limits.
const MOST_NAMES = 200;
const LONGEST_SQL = 2000;

const names = new Map<string, string>();

/** For a statement that runs so often that parsing and planning it each time would matter. */
export function nameStatement(sql: string): void {
  if (names.has(sql) || names.size >= MOST_NAMES || sql.length > LONGEST_SQL) return;
  names.set(sql, `busy_${names.size}`);
}

export function nameOfStatement(sql: string): string | undefined {
  return names.get(sql);
}
