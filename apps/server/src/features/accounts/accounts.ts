import type { Language } from '@food-basket/rules';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';

/** For a query that joins `profile` to `account`. Staff have no profile to hold their name. */
export const DISPLAY_NAME = sql<string>`coalesce(profile.display_name, account.staff_name, '')`.as(
  'display_name',
);

export function selectAccounts({ tx }: Context) {
  return tx
    .selectFrom('account')
    .leftJoin('profile', 'profile.id', 'account.id')
    .select([
      'account.id',
      'account.email',
      'account.is_staff',
      'account.active',
      'account.password_hash',
      'account.mail_notices',
      DISPLAY_NAME,
      sql<Language>`coalesce(profile.language, account.last_language, 'en')`.as('language'),
    ]);
}

export function findAccount(context: Context, id: string) {
  return selectAccounts(context).where('account.id', '=', id).executeTakeFirst();
}

export type Account = NonNullable<Awaited<ReturnType<typeof findAccount>>>;
