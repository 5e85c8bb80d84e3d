import type { Person } from '@food-basket/api/staff';
import type { InferResult } from 'kysely';
import type { Context } from '../../context.ts';
import { found } from '../../refusals.ts';
import { byName } from '../../texts/by-name.ts';
import { DISPLAY_NAME } from '../accounts/accounts.ts';

function selectPeople({ tx, now }: Context) {
  return tx
    .selectFrom('account')
    .leftJoin('profile', 'profile.id', 'account.id')
    .leftJoin('pickup_point', 'pickup_point.id', 'profile.pickup_point_id')
    .select([
      'account.id',
      'email',
      DISPLAY_NAME,
      'role',
      'pickup_point_id',
      'pickup_point.name as pickup_point_name',
      'profile.phone',
      'account.created_at',
    ])
    .select((eb) => {
      const link = eb
        .selectFrom('password_link')
        .select('account_id')
        .whereRef('account_id', '=', 'account.id')
        .where('expires_at', '>', now);
      const mail = eb
        .selectFrom('mail')
        .select('account_id')
        .whereRef('account_id', '=', 'account.id')
        .where('kind', '=', 'password_link')
        .where('status', '=', 'waiting');
      return eb
        .case()
        .when('deleted_at', 'is not', null)
        .then('deleted' as const)
        .when('account.active', '=', false)
        .then('deactivated' as const)
        .when('password_hash', 'is not', null)
        .then('active' as const)
        .when(eb.or([eb.exists(link), eb.exists(mail)]))
        .then('invited' as const)
        .else('not_invited' as const)
        .end()
        .as('status');
    });
}

function toPerson(row: InferResult<ReturnType<typeof selectPeople>>[number]): Person {
  return { ...row, role: row.role ?? 'staff', phone: row.phone ?? '' };
}

/** Everyone but the deleted. */
export async function listPeople(context: Context, role?: Person['role']): Promise<Person[]> {
  const rows = await selectPeople(context).where('deleted_at', 'is', null).execute();
  return rows
    .map(toPerson)
    .filter((person) => !role || person.role === role)
    .sort((a, b) => byName({ name: a.display_name }, { name: b.display_name }));
}

export async function getPerson(context: Context, id: string): Promise<Person> {
  return toPerson(
    found(await selectPeople(context).where('account.id', '=', id).executeTakeFirst(), 'person'),
  );
}

/** For a change: a deleted account is only a name on old baskets and statements. */
export async function getLivingPerson(context: Context, id: string): Promise<Person> {
  const person = await getPerson(context, id);
  return found(person.status === 'deleted' ? undefined : person, 'person');
}
