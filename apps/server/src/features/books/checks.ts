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
  agreement(
    'Charges against baskets and orders',
    `select 'The charge for basket ' || id as subject,
      (select coalesce(sum(amount_cents), 0) from entry where subject_id = basket.id) as stored,
      case when status = 'cancelled' then 0
        when is_free or missing_cents > price_cents then extras_cents
        else price_cents - missing_cents + extras_cents end as worked_out
    from basket where is_charged
    union all
    select 'The charge for order ' || id,
      (select coalesce(sum(amount_cents), 0) from entry where subject_id = trade_order.id),
      case when voided_at is null then total_cents end
    from trade_order where is_charged`,
  ),
  agreement(
    'Balances against statements',
    `select 'The balance on statement ' || number as subject, balance_cents as stored,
      opening_cents + (select coalesce(sum(amount_cents), 0) from entry
        where entry.month = statement.month and entry.person_id = statement.person_id) as worked_out
    from statement
    union all
    select 'The previous balance on statement ' || number, opening_cents,
      (select balance_cents from statement as earlier
        where earlier.person_id = statement.person_id and earlier.month < statement.month
        order by earlier.month desc limit 1)
    from statement
    union all
    select 'The sum of the entries on statements', (select coalesce(sum(amount_cents), 0) from entry where month is not null),
      (select sum(charges_cents - payments_cents) from statement)
    union all
    select 'The last statement’s number', coalesce(max(number), 0), count(*) from statement`,
  ),
];

export async function checkBooks(tx: Sql): Promise<{ name: string; faults: string[] }[]> {
  const results = [];
  for (const { name, faults } of checks) results.push({ name, faults: await faults(tx) });
  return results;
}
