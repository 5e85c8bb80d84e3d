import type { Language } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { found } from '../../refusals.ts';
import { digest, newSecret } from '../accounts/secrets.ts';

export async function getFeed({ tx }: Context, memberId: string) {
  const feed = await tx
    .selectFrom('calendar_feed')
    .select('created_at')
    .where('member_id', '=', memberId)
    .executeTakeFirst();
  return feed ?? { created_at: null };
}

export async function revokeFeed({ tx }: Context, memberId: string): Promise<void> {
  await tx.deleteFrom('calendar_feed').where('member_id', '=', memberId).execute();
}

/** Gives the new link's secret, which is never stored. */
export async function replaceFeed(
  context: Context,
  member_id: string,
  language: Language,
): Promise<string> {
  const secret = newSecret();
  await revokeFeed(context, member_id);
  await context.tx
    .insertInto('calendar_feed')
    .values({ member_id, secret_hash: digest(secret), language, created_at: context.now })
    .execute();
  return secret;
}

export async function findFeedOwner({ tx }: Context, secret: string) {
  const owner = await tx
    .selectFrom('calendar_feed')
    .innerJoin('profile', 'profile.id', 'member_id')
    .innerJoin('account', 'account.id', 'member_id')
    .select('member_id')
    .select((eb) => eb.fn.coalesce('profile.language', 'calendar_feed.language').as('language'))
    .where('secret_hash', '=', digest(secret))
    .where('account.active', '=', true)
    .executeTakeFirst();
  return found(owner, 'calendar');
}
