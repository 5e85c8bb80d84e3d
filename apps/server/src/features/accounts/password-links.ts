import { Refusal } from '@food-basket/api';
import type { Context } from '../../context.ts';
import { chunks, insertAll } from '../../db/bulk.ts';
import { addTime, MINUTE_MS } from '../../time.ts';
import { type Account, selectAccounts } from './accounts.ts';
import { digest, newSecret } from './secrets.ts';

/** A reset link opens an account that is in use, so it lasts only as long as it takes to arrive. */
export const LINK_HOURS = { invitation: 14 * 24, staff: 24, mail: 1 };

/** Makes each account a link, in place of the last one that went the same way. */
export async function createLinks(
  { tx, now, publicUrl }: Context,
  accounts: readonly Pick<Account, 'id' | 'password_hash'>[],
  channel: 'staff' | 'mail',
) {
  const links = accounts.map(({ id, password_hash }) => ({
    account_id: id,
    secret: newSecret(),
    expires_at: addTime(now, LINK_HOURS[password_hash ? channel : 'invitation'] * 60 * MINUTE_MS),
  }));
  for (const ids of chunks(accounts.map(({ id }) => id))) {
    await tx
      .deleteFrom('password_link')
      .where('account_id', 'in', ids)
      .where('channel', '=', channel)
      .execute();
  }
  await insertAll(
    tx,
    'password_link',
    links.map(({ secret, ...link }) => ({ ...link, channel, secret_hash: digest(secret) })),
  );
  // A browser sends no fragment, so the secret reaches no server's or proxy's log.
  return links.map(({ account_id, secret, expires_at }) => ({
    person_id: account_id,
    url: `${publicUrl}/app/set-password#${secret}`,
    expires_at,
  }));
}

export async function findLinkOwner(context: Context, secret: string): Promise<Account> {
  const owner = await selectAccounts(context)
    .innerJoin('password_link', 'password_link.account_id', 'account.id')
    .where('secret_hash', '=', digest(secret))
    .where('expires_at', '>', context.now)
    .where('account.active', '=', true)
    .executeTakeFirst();
  if (!owner) throw new Refusal('not_found', 'This link has expired or has been used');
  return owner;
}

/** Links that are still in the outbox too. */
export async function endLinks({ tx }: Context, accountIds: readonly string[]): Promise<void> {
  for (const ids of chunks(accountIds)) {
    await tx.deleteFrom('password_link').where('account_id', 'in', ids).execute();
    await tx
      .deleteFrom('mail')
      .where('account_id', 'in', ids)
      .where('kind', '=', 'password_link')
      .where('status', '!=', 'sent')
      .execute();
  }
}
