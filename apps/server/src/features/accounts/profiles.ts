import type { Profile, Role } from '@food-basket/api';
import type { Context } from '../../context.ts';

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
