import type Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, SqliteQueryCompiler, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Sql } from './database.ts';

/**
 * SQLite plans a statement again at each run if it has looked at a parameter's value, as it does
 * for `column = ?` and `limit ?`. A unary plus changes no value, and hides it from the planner.
 */
class PlannedOnceCompiler extends SqliteQueryCompiler {
  protected override getCurrentParameterPlaceholder() {
    return '+?';
  }
}

class PlannedOnceDialect extends SqliteDialect {
  override createQueryCompiler() {
    return new PlannedOnceCompiler();
  }
}

export function withKysely(connection: Sqlite.Database): Sql {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    maxSize: 500_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => withBooleans(connection.prepare(sql)),
  });
  const database = {
    prepare: (sql: string) => statements.memo(sql),
    close: () => connection.close(),
  };
  return new Kysely({ dialect: new PlannedOnceDialect({ database }) });
}

/** SQLite keeps booleans as 0 and 1. Queries see true and false, as on PostgreSQL. */
function withBooleans(statement: Sqlite.Statement): SqliteStatement {
  const booleanColumns = statement.reader
    ? statement
        .columns()
        .filter((column) => column.type?.toLowerCase() === 'boolean')
        .map((column) => column.name)
    : [];
  const bind = (values: readonly unknown[]) =>
    values.map((value) => (typeof value === 'boolean' ? Number(value) : value));
  const convert = (found: unknown) => {
    const row = found as Record<string, unknown>;
    for (const name of booleanColumns) if (row[name] !== null) row[name] = row[name] === 1;
    return row;
  };
  return {
    reader: statement.reader,
    run: (values) => statement.run(bind(values)),
    all: (values) => statement.all(bind(values)).map(convert),
    iterate: (values) => Iterator.from(statement.iterate(bind(values))).map(convert),
  };
}
