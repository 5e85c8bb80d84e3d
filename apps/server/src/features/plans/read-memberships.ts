import type { Membership, PlanMember } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { found } from '../../refusals.ts';
import { byName } from '../../texts/by-name.ts';
import { findProfile } from '../accounts/profiles.ts';

/** The periods that give baskets. */
export function activeMemberships({ tx }: Context) {
  return tx
    .selectFrom('membership')
    .innerJoin('profile', 'profile.id', 'member_id')
    .innerJoin('account', 'account.id', 'member_id')
    .select(['member_id', 'plan_id', 'start_date', 'end_date', 'pickup_point_id'])
    .where('account.active', '=', true)
    .where('role', '=', 'member');
}

function withPlanNames({ tx }: Context) {
  return tx
    .selectFrom('membership')
    .innerJoin('plan', 'plan.id', 'plan_id')
    .select(['plan_id', 'plan.name as plan_name', 'start_date', 'end_date'])
    .orderBy('start_date');
}

/** The plan that was last set for each member, by member id. */
export async function latestMemberships(context: Context): Promise<Map<string, Membership>> {
  const rows = await withPlanNames(context).select('member_id').execute();
  return new Map(rows.map(({ member_id, ...membership }) => [member_id, membership]));
}

export async function membershipsOf(context: Context, memberId: string): Promise<Membership[]> {
  found(await findProfile(context, memberId, 'member'), 'member');
  return withPlanNames(context).where('member_id', '=', memberId).execute();
}

export async function listPlanMembers(context: Context): Promise<PlanMember[]> {
  const memberships = await latestMemberships(context);
  const members = await context.tx
    .selectFrom('profile')
    .innerJoin('account', 'account.id', 'profile.id')
    .select(['profile.id', 'display_name as name'])
    .where('role', '=', 'member')
    .where('active', '=', true)
    .execute();
  return members
    .sort(byName)
    .map(({ id, name }) => ({ id, display_name: name, membership: memberships.get(id) ?? null }));
}
