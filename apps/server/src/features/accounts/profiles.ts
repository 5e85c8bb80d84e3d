import { type Profile, Refusal, type Role } from '@food-basket/api';
import type { Context } from '../../context.ts';
import { found } from '../../refusals.ts';
import { findAccount } from './accounts.ts';

export const PROFILE_COLUMNS = [
  'id',
  'role',
  'display_name',
  'pickup_point_id',
  'push_token',
  'language',
] as const;

/** The person whom staff or a job acts for. */
export function findProfile({ tx }: Context, id: string, role: Role): Promise<Profile | undefined> {
  return tx
    .selectFrom('profile')
    .select(PROFILE_COLUMNS)
    .where('id', '=', id)
    .where('role', '=', role)
    .executeTakeFirst();
}

export async function getProfile(context: Context, id: string, role: Role): Promise<Profile> {
  return found(await findProfile(context, id, role), role === 'trade' ? 'trade client' : role);
}

/** Nothing new is charged to someone who has left. */
export async function requireActive(context: Context, id: string): Promise<void> {
  const { active, display_name } = found(await findAccount(context, id), 'person');
  if (!active) throw new Refusal('conflict', `${display_name} is deactivated`);
}
