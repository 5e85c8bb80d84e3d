import type { OrderLine } from '@food-basket/api';
import type { HarvestLine } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { byName } from '../../texts/by-name.ts';
import type { LineToPack } from './baskets-to-pack.ts';
import { addUnits, type Units } from './units.ts';

/** The totals of every product on these lines, in the order of the stall. */
export async function harvestOf(
  { tx }: Context,
  date: string,
  basketLines: readonly LineToPack[],
  orderLines: readonly OrderLine[],
): Promise<HarvestLine[]> {
  const sums: Record<'default' | 'added' | 'trade' | 'missing' | 'substitute', Units> = {
    default: new Map(),
    added: new Map(),
    trade: new Map(),
    missing: new Map(),
    substitute: new Map(),
  };
  function addMissing(line: LineToPack | OrderLine, qty: number) {
    addUnits(sums.missing, line.product_id, qty);
    addUnits(sums.substitute, line.substitute_id, qty);
  }
  for (const line of basketLines) {
    addUnits(sums.default, line.product_id, line.default_qty);
    addUnits(sums.added, line.product_id, line.added_qty);
    addMissing(line, line.missing_default_qty + line.missing_added_qty);
  }
  for (const line of orderLines) {
    addUnits(sums.trade, line.product_id, line.qty);
    addMissing(line, line.qty - line.supplied_qty);
  }

  const products = await tx
    .selectFrom('product')
    .innerJoin('category', 'category.id', 'category_id')
    .leftJoin('shortage', (join) =>
      join.on('date', '=', date).onRef('product_id', '=', 'product.id'),
    )
    .select('available_qty')
    .select(['product.id', 'product.name', 'unit', 'category.name as category_name', 'sort'])
    .select((eb) => eb.fn.coalesce('product.picture', 'category.picture').as('picture'))
    .execute();
  return products
    .filter(({ id }) => Object.values(sums).some((units) => units.has(id)))
    .sort(
      (a, b) =>
        a.sort - b.sort ||
        byName({ name: a.category_name }, { name: b.category_name }) ||
        byName(a, b),
    )
    .map(({ sort: _sort, available_qty, ...product }) => {
      const sum = (name: keyof typeof sums) => sums[name].get(product.id) ?? 0;
      const supplied = sum('default') + sum('added') + sum('trade') - sum('missing');
      return {
        ...product,
        default_qty: sum('default'),
        added_qty: sum('added'),
        trade_qty: sum('trade'),
        missing_qty: sum('missing'),
        substitute_qty: sum('substitute'),
        packed_qty: supplied + sum('substitute'),
        overdrawn_qty: Math.max(0, supplied - (available_qty ?? supplied)),
      };
    });
}
