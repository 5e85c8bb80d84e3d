import { Refusal, type SignedIn } from '@food-basket/api';
import type { Language } from '@food-basket/rules';
import type { Context } from '../../context.ts';
import { queueMail } from '../outbox/queue-mail.ts';
import { ATTEMPT_LIMITS, countAttempt, hasTooMany, type Source } from './attempts.ts';
import { rememberLanguage } from './languages.ts';
import { endLinks, findLinkOwner } from './password-links.ts';
import { digest } from './secrets.ts';
import { type Caller, endOtherSessions, startSession } from './sessions.ts';

/** Whoever knew the old password, or held a link, is shut out. */
export async function storePassword(
  context: Context,
  id: string,
  password_hash: string,
  keptSession = '',
) {
  const { tx } = context;
  await tx.updateTable('account').set({ password_hash }).where('id', '=', id).execute();
  await endOtherSessions(context, id, keptSession);
  await endLinks(context, [id]);
}

export async function changePassword(
  context: Context,
  { user, tokenHash }: Caller,
  passwordHash: string,
): Promise<void> {
  // A reset may have ended this session while its password was being checked.
  const session = await context.tx
    .selectFrom('session')
    .select('account_id')
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  if (!session) throw new Refusal('unauthorized', 'Sign in to continue');
  await storePassword(context, user.id, passwordHash, tokenHash);
  await queueMail(context, [{ account_id: user.id, kind: 'password_changed' }]);
}

/** Staff get no session here, since the link opens the app and they work in the dashboard. */
export async function setPassword(
  context: Context,
  secret: string,
  passwordHash: string,
  language: Language,
): Promise<SignedIn | null> {
  const owner = await findLinkOwner(context, secret);
  await storePassword(context, owner.id, passwordHash);
  await rememberLanguage(context, owner.id, language);
  // The guesses that led them here must not keep them out.
  await context.tx
    .deleteFrom('sign_in_failure')
    .where('email_hash', '=', digest(owner.email))
    .execute();
  if (owner.password_hash)
    await queueMail(context, [{ account_id: owner.id, kind: 'password_changed' }]);
  return owner.is_staff ? null : startSession(context, owner);
}

/** Answers and counts alike whether or not the e-mail has an account. */
export async function requestReset(context: Context, source: Source): Promise<void> {
  if (!context.sendsMail) return;
  if (await hasTooMany(context, 'reset_request', source)) {
    const { minutes } = ATTEMPT_LIMITS.reset_request;
    throw new Refusal('rate_limited', `Too many requests. Try again in ${minutes} minutes.`);
  }
  await countAttempt(context, 'reset_request', source);
  const accounts = await context.tx
    .selectFrom('account')
    .select('id')
    .where('email', '=', source.email)
    .where('active', '=', true)
    .execute();
  await queueMail(
    context,
    accounts.map(({ id }) => ({ account_id: id, kind: 'password_link' })),
  );
}
