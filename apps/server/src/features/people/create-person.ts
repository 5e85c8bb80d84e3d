import type { NewPerson, Person } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { newId } from '../../db/ids.ts';
import { wrongField } from '../../refusals.ts';
import { listPickupPoints } from '../calendar/pickup-points.ts';
import { getPerson } from './read-people.ts';

export const emailTaken = (email: string) =>
  wrongField('email', `${email} already has an account`, 'conflict');

export async function createPerson(
  context: Context,
  { email, display_name, role, phone = '', language, ...input }: Omit<NewPerson, 'password'>,
  passwordHash: string | null,
): Promise<Person> {
  const { tx, now } = context;
  const id = newId();
  const is_staff = role === 'staff';
  const pickup_point_id = is_staff ? null : (input.pickup_point_id ?? null);
  if (pickup_point_id && (await listPickupPoints(context, { id: pickup_point_id })).length === 0) {
    throw wrongField('pickup_point_id', 'There is no such pickup point');
  }

  const added = await tx
    .insertInto('account')
    .values({
      id,
      email,
      password_hash: passwordHash,
      is_staff,
      staff_name: is_staff ? display_name : null,
      last_language: language ?? null,
      created_at: now,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw emailTaken(email);

  if (!is_staff)
    await tx
      .insertInto('profile')
      .values({ id, role, display_name, pickup_point_id, phone })
      .execute();
  return getPerson(context, id);
}
