import type { LinkRequest, PasswordLink } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { chunks } from '../../db/bulk.ts';
import { wrongField } from '../../refusals.ts';
import { type Account, selectAccounts } from '../accounts/accounts.ts';
import { createLinks } from '../accounts/password-links.ts';
import { queueMail } from '../outbox/queue-mail.ts';

/** Links for staff to hand out: an invitation, or a reset for someone who has a password. */
export async function createPasswordLinks(
  context: Context,
  { person_ids, mail = false, language }: LinkRequest,
): Promise<PasswordLink[]> {
  const accounts: Account[] = [];
  for (const ids of chunks(person_ids)) {
    accounts.push(
      ...(await selectAccounts(context)
        .where('account.id', 'in', ids)
        .where('account.active', '=', true)
        .execute()),
    );
    if (language) {
      await context.tx
        .updateTable('account')
        .set({ last_language: language })
        .where('id', 'in', ids)
        .where('password_hash', 'is', null)
        .execute();
    }
  }
  if (accounts.length < person_ids.length)
    throw wrongField('person_ids', 'Only active people can be given a link');

  if (mail)
    await queueMail(
      context,
      person_ids.map((account_id) => ({ account_id, kind: 'password_link' })),
    );
  const links = await createLinks(context, accounts, 'staff');
  return links.map((link) => ({ ...link, mailed: mail && context.sendsMail }));
}
