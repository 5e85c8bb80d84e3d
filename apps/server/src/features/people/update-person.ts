import type { Person, PersonChanges } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { wrongField } from '../../refusals.ts';
import { moveOpenBaskets } from '../baskets/move-baskets.ts';
import { listPickupPoints } from '../calendar/pickup-points.ts';
import { changeRole } from './change-role.ts';
import { emailTaken } from './create-person.ts';
import { getLivingPerson, getPerson } from './read-people.ts';

export async function updatePerson(
  context: Context,
  id: string,
  changes: PersonChanges,
): Promise<Person> {
  const { tx } = context;
  const before = await getLivingPerson(context, id);
  const { email, display_name, role, pickup_point_id, phone } = { ...before, ...changes };

  if (role !== before.role) await changeRole(context, before, role);
  if (email !== before.email) await changeEmail(context, id, email);
  if (role !== 'staff' && pickup_point_id !== before.pickup_point_id) {
    if (
      pickup_point_id &&
      (await listPickupPoints(context, { id: pickup_point_id, active: true })).length === 0
    ) {
      throw wrongField('pickup_point_id', 'Choose an active pickup point');
    }
    await moveOpenBaskets(context, [id], pickup_point_id);
  }
  await tx
    .updateTable('account')
    .set({ staff_name: role === 'staff' ? display_name : null })
    .where('id', '=', id)
    .execute();
  await tx
    .updateTable('profile')
    .set({ display_name, pickup_point_id, phone })
    .where('id', '=', id)
    .execute();
  return getPerson(context, id);
}

/** A link that went to the old address must not open the account. E-mail that waits goes to the new one. */
async function changeEmail(context: Context, id: string, email: string) {
  const { tx } = context;
  if (await tx.selectFrom('account').select('id').where('email', '=', email).executeTakeFirst())
    throw emailTaken(email);
  await tx.updateTable('account').set({ email }).where('id', '=', id).execute();
  await tx.deleteFrom('password_link').where('account_id', '=', id).execute();
}
