import type { Profile } from '@food-basket/api';
import type { Language } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { getBalance } from '../billing/balances.ts';
import { readStatements } from '../billing/statements.ts';
import { listAllNotices } from '../notices/read-notices.ts';
import { listStandingOrders } from '../standing-orders/read-standing.ts';
import { getPerson } from './read-people.ts';

/** Everything that is kept about one person, apart from the hashes of their password and links. */
export async function collectMyData(context: Context, profile: Profile, language: Language) {
  const { tx, now, settings } = context;
  const { id } = profile;
  const preferences = await tx
    .selectFrom('account')
    .select(['last_language', 'mail_notices'])
    .where('id', '=', id)
    .executeTakeFirst();
  return {
    coop: settings.name,
    currency: settings.currency,
    made_at: now,
    account: { ...(await getPerson(context, id)), language: profile.language, ...preferences },
    sessions: await tx
      .selectFrom('session')
      .select(['created_at', 'expires_at'])
      .where('account_id', '=', id)
      .execute(),
    ...(await (profile.role === 'member' ? memberData(context, id) : clientData(context, profile))),
    balance: await getBalance(context, id, language),
    statements: (await readStatements(context, { person_id: id }, () => language)).map(
      ({ statement }) => statement,
    ),
    notices: await listAllNotices(context, profile, language),
    mail: await tx
      .selectFrom('mail')
      .select(['kind', 'status', 'created_at'])
      .where('account_id', '=', id)
      .execute(),
  };
}

function withLines<Head extends { id: string }, Line extends { of: string }>(
  heads: Head[],
  lines: Line[],
) {
  const byHead = Map.groupBy(lines, (line) => line.of);
  return heads.map((head) => ({
    ...head,
    lines: byHead.get(head.id)?.map(({ of: _, ...line }) => line) ?? [],
  }));
}

async function memberData({ tx }: Context, id: string) {
  const own = tx.selectFrom('basket').where('member_id', '=', id);
  const baskets = await own
    .leftJoin('pickup_point', 'pickup_point.id', 'pickup_point_id')
    .select([
      'basket.id',
      'delivery_date',
      'status',
      'is_free',
      'basket.price_cents',
      'extras_cents',
      'pickup_point.name as pickup_point',
    ])
    .orderBy('delivery_date')
    .execute();
  const lines = await own
    .innerJoin('basket_line', 'basket_id', 'basket.id')
    .innerJoin('product', 'product.id', 'basket_line.product_id')
    .select(['basket_id as of', 'name', 'unit', 'default_qty', 'added_qty', 'unit_price_cents'])
    .execute();
  return {
    baskets: withLines(baskets, lines),
    plans: await tx
      .selectFrom('membership')
      .innerJoin('plan', 'plan.id', 'plan_id')
      .select(['name', 'start_date', 'end_date'])
      .where('member_id', '=', id)
      .execute(),
    repeating_extras: await tx
      .selectFrom('repeat_extra')
      .innerJoin('product', 'product.id', 'product_id')
      .select(['name', 'qty'])
      .where('member_id', '=', id)
      .execute(),
    times_away: await tx
      .selectFrom('away_period')
      .select(['from_date', 'to_date'])
      .where('member_id', '=', id)
      .execute(),
    calendar_feeds: await tx
      .selectFrom('calendar_feed')
      .select('created_at')
      .where('member_id', '=', id)
      .execute(),
  };
}

async function clientData(context: Context, client: Profile) {
  const own = context.tx.selectFrom('trade_order').where('client_id', '=', client.id);
  const orders = await own
    .leftJoin('pickup_point', 'pickup_point.id', 'pickup_point_id')
    .select([
      'trade_order.id',
      'status',
      'placed_at',
      'voided_at',
      'pickup_date',
      'total_cents',
      'pickup_point.name as pickup_point',
    ])
    .orderBy('dated_at')
    .execute();
  const lines = await own
    .innerJoin('order_line', 'order_id', 'trade_order.id')
    .select(['order_id as of', 'name', 'unit', 'qty', 'supplied_qty', 'unit_price_cents', 'note'])
    .orderBy('position')
    .execute();
  return {
    orders: withLines(orders, lines),
    standing_orders: await listStandingOrders(context, client),
  };
}
