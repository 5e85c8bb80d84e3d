import type { Profile } from '@food-basket/api';
import type { Context } from '../../context.ts';
import { found } from '../../refusals.ts';
import { findProfile } from '../accounts/profiles.ts';
import { moveOpenBaskets } from '../baskets/move-baskets.ts';
import { activePickupPoint } from '../calendar/pickup-points.ts';

type ProfileChanges = Partial<Pick<Profile, 'display_name' | 'pickup_point_id' | 'language'>>;

export async function updateProfile(
  context: Context,
  person: Profile,
  changes: ProfileChanges,
): Promise<Profile> {
  const before = found(await findProfile(context, person.id, person.role), 'person');
  const profile = { ...before, ...changes };
  const { id, display_name, pickup_point_id, language } = profile;
  if (pickup_point_id !== before.pickup_point_id) {
    if (pickup_point_id) await activePickupPoint(context, pickup_point_id);
    await moveOpenBaskets(context, [id], pickup_point_id);
  }
  await context.tx
    .updateTable('profile')
    .set({ display_name, pickup_point_id, language })
    .where('id', '=', id)
    .execute();
  return profile;
}
