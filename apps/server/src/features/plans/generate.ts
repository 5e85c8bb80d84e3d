import { setImmediate } from 'node:timers/promises';
import { weekOf } from '@food-basket/rules';
import { type Context, read, write } from '../../context.ts';
import { chunks, insertAll } from '../../db/bulk.ts';
import { newId } from '../../db/ids.ts';
import type { Services } from '../../services.ts';
import { skipAwayBaskets } from '../baskets/away.ts';
import { cancelBaskets } from '../baskets/cancel-baskets.ts';
import { followClosures } from '../baskets/follow-closures.ts';
import { settleMembers, settleThoseDue } from '../baskets/settle.ts';
import { readClosedDays } from '../calendar/closed-days.ts';
import { notify } from '../notices/send-notices.ts';
import { type Differences, prepareComparison } from './compare.ts';
import { fillBaskets } from './fill-baskets.ts';
import type { Terms } from './schedule.ts';

export const MEMBERS_PER_TRANSACTION = 100;

/**
 * Makes these members' baskets follow their plans: adds, changes and removes those that are before
 * their cutoff. A deactivated member has no plan. Running it again changes nothing.
 */
export async function generateBaskets(
  context: Context,
  memberIds: readonly string[],
): Promise<void> {
  const compare = await prepareComparison(context);
  for (const members of chunks([...new Set(memberIds)])) {
    const { missing, outdated, unwanted } = await compare(members);
    const moved = outdated
      .filter(
        ({ basket, terms }) =>
          basket.delivery_date !== terms.delivery_date || basket.edit_cutoff !== terms.edit_cutoff,
      )
      .map(({ basket }) => basket);
    const reordered = [
      ...new Set([...missing, ...moved, ...unwanted].map((basket) => basket.member_id)),
    ];

    await settleThoseDue(context, reordered);
    await withdraw(context, unwanted);
    await update(context, outdated);
    const addedIds = await add(context, missing);
    const redated = outdated.filter(
      ({ basket, terms }) => basket.delivery_date !== terms.delivery_date,
    );
    await skipAwayBaskets(context, [...addedIds, ...redated.map(({ basket }) => basket.id)]);
    await followClosures(context, [...new Set(moved.map((basket) => basket.member_id))]);
    await settleMembers(context, reordered);
  }
}

/** The same in short transactions. It writes nothing where nothing differs. */
export async function generateBasketsInSteps(
  services: Services,
  memberIds: readonly string[],
  actorId: string | null = null,
): Promise<void> {
  const compare = await read(services, prepareComparison);
  for (const ids of chunks(memberIds, MEMBERS_PER_TRANSACTION)) {
    if (Object.values(await compare(ids)).some((baskets) => baskets.length > 0))
      await write(services, (context) => generateBaskets(context, ids), { actorId });
    await setImmediate();
  }
}

export async function generateAllBaskets(services: Services): Promise<void> {
  await generateBasketsInSteps(services, await read(services, allMembers));
}

async function allMembers({ tx }: Context): Promise<string[]> {
  const members = await tx
    .selectFrom('profile')
    .select('id')
    .where('role', '=', 'member')
    .execute();
  return members.map(({ id }) => id);
}

/** A basket on a closed day is added as cancelled, so that its member sees why none comes. */
async function add(context: Context, missing: Differences['missing']) {
  const isShut = await readClosedDays(context);
  const baskets = missing.map((basket) => ({
    ...basket,
    id: newId(),
    ...(isShut(basket.delivery_date, basket.pickup_point_id)
      ? ({ status: 'cancelled', cancel_cause: 'closure' } as const)
      : ({ status: 'cancellable', cancel_cause: null } as const)),
  }));
  await insertAll(context.tx, 'basket', baskets);
  for (const { terms, ids } of byTerms(baskets.map((basket) => ({ basket, terms: basket }))))
    await fillBaskets(context, ids, terms.plan_id, weekOf(terms.delivery_date));
  return baskets.map((basket) => basket.id);
}

async function update(context: Context, outdated: Differences['outdated']) {
  for (const { terms, ids } of byTerms(outdated))
    await context.tx.updateTable('basket').set(terms).where('id', 'in', ids).execute();
  const switched = outdated.filter(({ basket, terms }) => basket.plan_id !== terms.plan_id);
  for (const { terms, ids } of byTerms(switched))
    await fillBaskets(context, ids, terms.plan_id, weekOf(terms.delivery_date));
}

/** A basket that someone cancelled stays, outside the plan, so that it is never generated again. */
async function withdraw(context: Context, unwanted: Differences['unwanted']) {
  const { tx } = context;
  const open = unwanted.filter((basket) => !basket.cancel_cause);
  const withExtras = open.filter((basket) => basket.extras_cents > 0);
  await cancelBaskets(context, open, 'staff');
  await notify(
    context,
    withExtras.map((basket) => ({
      recipient_id: basket.member_id,
      audience: 'member',
      kind: 'basket_withdrawn',
      params: { date: basket.delivery_date },
    })),
  );
  const gone = unwanted.filter((basket) => (basket.cancel_cause ?? 'closure') === 'closure');
  for (const ids of chunks(gone.map((basket) => basket.id)))
    await tx.deleteFrom('basket').where('id', 'in', ids).execute();
  for (const ids of chunks(unwanted.map((basket) => basket.id)))
    await tx.updateTable('basket').set({ plan_id: null }).where('id', 'in', ids).execute();
}

function byTerms(items: { basket: { id: string }; terms: Terms }[]) {
  const groups = new Map<string, { terms: Terms; ids: string[] }>();
  for (const { basket, terms } of items) {
    const key = terms.plan_id + terms.delivery_date + terms.edit_cutoff;
    const group = groups.get(key) ?? { terms, ids: [] };
    group.ids.push(basket.id);
    groups.set(key, group);
  }
  return groups.values();
}
