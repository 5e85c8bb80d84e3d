import type { PackingDay } from '@food-basket/api/staff';
import { basketTotals } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { toWallTime } from '../../time.ts';

/** The baskets that are packed on a date. */
export function basketsOn({ tx }: Context, date: string) {
  return tx
    .selectFrom('basket')
    .where('delivery_date', '=', date)
    .where('basket.status', '!=', 'cancelled');
}

/** The orders that are packed on a date. Only a placed order has one. */
export function ordersOn({ tx }: Context, date: string) {
  return tx
    .selectFrom('trade_order')
    .where('pickup_date', '=', date)
    .where('voided_at', 'is', null);
}

/** The wall time until which members can still change or cancel some of a date's baskets. */
export async function openUntil(context: Context, date: string): Promise<string | null> {
  const { cutoff } = await basketsOn(context, date)
    .select((eb) => eb.fn.max<string | null>('edit_cutoff').as('cutoff'))
    .executeTakeFirstOrThrow();
  return cutoff && cutoff > context.now ? toWallTime(cutoff, context.settings.time_zone) : null;
}

/** The figures of each day that has baskets or orders, earliest first. */
export async function daysWithSales(
  { tx }: Context,
  from: string,
  to: string,
): Promise<PackingDay[]> {
  const alikeBaskets = await tx
    .selectFrom('basket')
    .select(['delivery_date as date', 'price_cents', 'is_free', 'missing_cents'])
    .select((eb) => [
      eb.fn.countAll<number>().as('count'),
      eb.fn.sum<number>('extras_cents').as('extras_cents'),
    ])
    .where((eb) => eb.between('delivery_date', from, to))
    .where('status', '!=', 'cancelled')
    .groupBy(['delivery_date', 'price_cents', 'is_free', 'missing_cents'])
    .execute();
  const orders = await tx
    .selectFrom('trade_order')
    .select((eb) => [
      eb.ref('pickup_date').$notNull().as('date'),
      eb.fn.countAll<number>().as('orders'),
      eb.fn.sum<number>('total_cents').as('orders_cents'),
    ])
    .where((eb) => eb.between('pickup_date', from, to))
    .where('voided_at', 'is', null)
    .groupBy('pickup_date')
    .execute();

  const dates = new Set([...alikeBaskets, ...orders].map(({ date }) => date));
  return [...dates].sort().map((date) => {
    const day = { date, baskets: 0, baskets_cents: 0, extras_cents: 0, orders: 0, orders_cents: 0 };
    for (const alike of alikeBaskets.filter((row) => row.date === date)) {
      day.baskets += alike.count;
      day.baskets_cents += alike.count * basketTotals({ ...alike, extras_cents: 0 }).total_cents;
      day.extras_cents += alike.extras_cents;
    }
    return { ...day, ...orders.find((row) => row.date === date) };
  });
}
