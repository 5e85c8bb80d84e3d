import type { Compilable, CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';
import { isPostgres, type Sql } from './database.ts';
import { nameStatement } from './statement-names.ts';

type Value = string | number | boolean | null;
type Params = Record<string, Value | readonly Value[]>;

/** Stands for a parameter while the query is built. */
class Slot {
  readonly read: (params: Params) => unknown;

  constructor(read: Slot['read']) {
    this.read = read;
  }
}

function slotsFor<P extends Params>(params: P): P {
  const slots = Object.entries(params).map(([name, value]) => [
    name,
    Array.isArray(value)
      ? value.map((_, index) => new Slot((given) => (given[name] as Value[])[index]))
      : new Slot((given) => given[name]),
  ]);
  return Object.fromEntries(slots);
}

/**
 * For the busiest queries, where building the SQL takes longer than running it. `build` runs once
 * for each length of its lists and is given stand-ins, so it must pass the values on unseen.
 */
export function prepared<P extends Params, Row>(build: (tx: Sql, params: P) => Compilable<Row>) {
  const compiled = new LRUCache<string, CompiledQuery<Row>>({ max: 40 });
  return async (tx: Sql, params: P): Promise<Row[]> => {
    let shape = String(isPostgres(tx));
    for (const name in params) if (Array.isArray(params[name])) shape += ` ${params[name].length}`;

    let query = compiled.get(shape);
    if (!query) {
      query = build(tx, slotsFor(params)).compile();
      compiled.set(shape, query);
      if (isPostgres(tx)) nameStatement(query.sql);
    }
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? value.read(params) : value,
    );
    return (await tx.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
