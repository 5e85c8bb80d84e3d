import { sql } from 'kysely';
import type { Sql } from '../../db/database.ts';
import { storageFaults } from './storage-faults.ts';

interface Check {
  name: string;
  faults(tx: Sql): Promise<string[]>;
}

/**
 * `figures` selects a `subject`, the `stored` figure and the one that is `worked_out` from its
 * parts. Being one statement, it sees one instant, also while a server is writing.
 */
function agreement(name: string, figures: string): Check {
  return {
    name,
    async faults(tx) {
      const { rows } = await sql<{ subject: string; stored: number; worked_out: number }>`
        select * from (${sql.raw(figures)}) as figures
        where stored != coalesce(worked_out, 0)`.execute(tx);
      return rows.map(
        (row) => `${row.subject} is ${row.stored}, but should be ${row.worked_out ?? 0}`,
      );
    },
  };
}

const checks: Check[] = [
  { name: 'The database file', faults: storageFaults },
  agreement(
    'Stock against the ledger',
    `select 'The stock of ' || name || ' (' || id || ')' as subject, stock as stored,
      (select sum(delta) from stock_movement where product_id = product.id) as worked_out
    from product`,
  ),
  agreement(
    'Order totals against their lines',
    `select 'The total of order ' || id as subject, total_cents as stored,
      (select sum(cast(supplied_qty as bigint) * unit_price_cents
        + (qty - supplied_qty) * coalesce(substitute_price_cents, 0)) from order_line
        where order_id = trade_order.id) as worked_out
    from trade_order
    union all
    select 'The number of lines of order ' || id, line_count,
      (select count(*) from order_line where order_id = trade_order.id)
    from trade_order`,
  ),
  agreement(
    'Basket extras against their lines',
    `select 'The extras total of basket ' || id as subject, extras_cents as stored,
      (select sum(cast(added_qty - missing_added_qty as bigint) * unit_price_cents
        + missing_added_qty * coalesce(substitute_price_cents, 0)) from basket_line
        where basket_id = basket.id) as worked_out
    from basket
    union all
    select 'The value of what is missing from basket ' || id, missing_cents,
      (select sum(cast(missing_default_qty as bigint) * unit_credit_cents) from basket_line
        where basket_id = basket.id)
    from basket`,
  ),
];

export async function checkBooks(tx: Sql): Promise<{ name: string; faults: string[] }[]> {
  const results = [];
  for (const { name, faults } of checks) results.push({ name, faults: await faults(tx) });
  return results;
}
