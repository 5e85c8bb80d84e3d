import type { Home } from '@food-basket/api/staff';
import { addDays, LOW_STOCK, stockLevel, weekOf, weeksBetween } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { byName } from '../../texts/by-name.ts';
import { basketsOn, daysWithSales, openUntil } from '../packing/day.ts';
import { listComingOrders } from '../packing/placed-orders.ts';

const SHOWN = 6;
const WEEKS_OF_SALES = 12;

export async function getHome(context: Context): Promise<Home> {
  const orders = (await listComingOrders(context)).filter((order) => !order.voided_at);
  const unpacked = orders
    .filter((order) => order.progress === 'new')
    .sort((a, b) => Date.parse(b.placed_at ?? '') - Date.parse(a.placed_at ?? ''));
  return {
    next_delivery: await nextDelivery(context, orders[0]?.pickup_date),
    new_orders: { count: unpacked.length, items: unpacked.slice(0, SHOWN) },
    scarce: await scarceProducts(context),
    sales: await salesByWeek(context),
  };
}

async function nextDelivery(
  context: Context,
  firstPickupDate: string | undefined,
): Promise<Home['next_delivery']> {
  const firstBasket = await context.tx
    .selectFrom('basket')
    .select('delivery_date')
    .where('delivery_date', '>=', context.today)
    .where('status', '!=', 'cancelled')
    .orderBy('delivery_date')
    .limit(1)
    .executeTakeFirst();
  const date = firstBasket?.delivery_date ?? firstPickupDate;
  const [day] = date ? await daysWithSales(context, date, date) : [];
  if (!day) return null;

  const { unplanned } = await basketsOn(context, day.date)
    .select((eb) => eb.fn.countAll<number>().as('unplanned'))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('basket_line')
            .select('product_id')
            .whereRef('basket_id', '=', 'basket.id')
            .where('default_qty', '>', 0),
        ),
      ),
    )
    .executeTakeFirstOrThrow();
  return { ...day, unplanned, open_until_local: await openUntil(context, day.date) };
}

async function scarceProducts({ tx }: Context): Promise<Home['scarce']> {
  const scarce = await tx
    .selectFrom('product')
    .innerJoin('category', 'category.id', 'category_id')
    .select(['product.id', 'product.name', 'unit', 'stock'])
    .select((eb) => eb.fn.coalesce('product.picture', 'category.picture').as('picture'))
    .where('active', '=', true)
    .where((eb) => eb('for_baskets', '=', true).or('for_trade', '=', true))
    .where('stock', '<=', LOW_STOCK)
    .execute();
  const sold_out = scarce.filter(({ stock }) => stockLevel(stock) === 'sold-out').length;
  return {
    sold_out,
    low: scarce.length - sold_out,
    items: scarce.sort((a, b) => a.stock - b.stock || byName(a, b)).slice(0, SHOWN),
  };
}

async function salesByWeek(context: Context): Promise<Home['sales']> {
  const sunday = addDays(weekOf(context.today), 6);
  const first = addDays(sunday, 1 - 7 * WEEKS_OF_SALES);
  const days = await daysWithSales(context, first, sunday);
  return weeksBetween(first, sunday).map((week) => {
    const sum = (figure: 'baskets_cents' | 'extras_cents' | 'orders_cents') =>
      days.reduce((total, day) => total + (weekOf(day.date) === week ? day[figure] : 0), 0);
    return {
      week,
      baskets_cents: sum('baskets_cents'),
      extras_cents: sum('extras_cents'),
      orders_cents: sum('orders_cents'),
    };
  });
}
