import type { Context } from '../../../context.ts';
import { digest } from '../../accounts/secrets.ts';
import { latestMemberships } from '../../plans/read-memberships.ts';

/** Everyone, and what their rows refer to. `version` changes with anything here. */
export async function readPeople(context: Context) {
  const { tx } = context;
  const points = await tx
    .selectFrom('pickup_point')
    .select(['id', 'name', 'active'])
    .orderBy('active', 'desc')
    .orderBy('id')
    .execute();
  const plans = await tx
    .selectFrom('plan')
    .select(['id', 'name', 'active'])
    .orderBy('id')
    .execute();
  const memberships = await latestMemberships(context);
  const accounts = await tx
    .selectFrom('account')
    .leftJoin('profile', 'profile.id', 'account.id')
    .select([
      'account.id',
      'email',
      'active',
      'staff_name',
      'role',
      'display_name',
      'pickup_point_id',
      'phone',
    ])
    .where('deleted_at', 'is', null)
    .orderBy('account.id')
    .execute();
  const people = accounts.map((account) => ({
    id: account.id,
    email: account.email,
    name: account.display_name ?? account.staff_name ?? '',
    role: account.role ?? ('staff' as const),
    pickup_point_id: account.pickup_point_id,
    phone: account.phone ?? '',
    plan_id: memberships.get(account.id)?.plan_id ?? null,
    start_date: memberships.get(account.id)?.start_date ?? null,
    end_date: memberships.get(account.id)?.end_date ?? null,
    active: account.active,
  }));
  return { points, plans, people, version: digest(JSON.stringify([points, plans, people])) };
}

export type StoredPerson = Awaited<ReturnType<typeof readPeople>>['people'][number];
