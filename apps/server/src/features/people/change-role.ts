import type { Person } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { wrongField } from '../../refusals.ts';
import { endAccess } from './deactivate.ts';
import { forgetRoutines } from './delete-person.ts';

/** What belongs to a role for good, and the column that names its person. */
const HISTORY = [
  ['basket', 'member_id'],
  ['trade_order', 'client_id'],
  ['entry', 'person_id'],
] as const;

/** Mends a wrong choice. The app opens other tabs for the new role, so they sign in again. */
export async function changeRole(
  context: Context,
  person: Person,
  role: Person['role'],
): Promise<void> {
  const { tx, actorId } = context;
  const { id, display_name } = person;
  // This also keeps the last member of staff, who has nobody else to change theirs.
  if (id === actorId) throw wrongField('role', 'Nobody can change their own role', 'forbidden');
  for (const [table, column] of HISTORY) {
    if (
      await tx.selectFrom(table).select('id').where(column, '=', id).limit(1).executeTakeFirst()
    ) {
      throw wrongField(
        'role',
        `${display_name} already has baskets, orders or payments. Add a second account, with another e-mail, for the new role.`,
        'conflict',
      );
    }
  }

  await endAccess(context, [id]);
  await forgetRoutines(context, id);
  await tx
    .updateTable('account')
    .set({ is_staff: role === 'staff' })
    .where('id', '=', id)
    .execute();
  if (role === 'staff') await tx.deleteFrom('profile').where('id', '=', id).execute();
  else {
    await tx
      .insertInto('profile')
      .values({ id, role, display_name })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ role }))
      .execute();
  }
}
