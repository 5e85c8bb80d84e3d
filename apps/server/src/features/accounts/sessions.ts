import type { Session, SignedIn } from '@food-basket/api';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/database.ts';
import { prepared } from '../../db/prepared.ts';
import { addTime, DAY_MS } from '../../time.ts';
import { digest, newSecret } from './secrets.ts';

/** A member signs in twice a year. Staff can do more harm, often on a shared machine. */
const SESSION_DAYS = { app: 180, staff: 14 };

export interface Caller extends Session {
  tokenHash: string;
  expiresAt: string;
}

const selectCaller = prepared((tx, { tokenHash, now }: { tokenHash: string; now: string }) =>
  tx
    .selectFrom('session')
    .innerJoin('account', 'account.id', 'session.account_id')
    .leftJoin('profile', 'profile.id', 'account.id')
    .select(['account.id', 'email', 'is_staff', 'expires_at'])
    .select(['role', 'display_name', 'pickup_point_id', 'push_token', 'language'])
    .where('token_hash', '=', tokenHash)
    .where('expires_at', '>', now)
    .where('account.active', '=', true),
);

export async function findCaller(tx: Sql, token: string, now: string): Promise<Caller | undefined> {
  const tokenHash = digest(token);
  const [row] = await selectCaller(tx, { tokenHash, now });
  if (!row) return undefined;
  const { id, email, is_staff, role, display_name, pickup_point_id, push_token, language } = row;
  const profile = role && {
    id,
    role,
    display_name: display_name ?? '',
    pickup_point_id,
    push_token,
    language,
  };
  return { tokenHash, expiresAt: row.expires_at, user: { id, email, is_staff }, profile };
}

export async function startSession(
  { tx, now }: Context,
  account: { id: string; is_staff: boolean },
): Promise<SignedIn> {
  const token = newSecret();
  const expires_at = addTime(now, SESSION_DAYS[account.is_staff ? 'staff' : 'app'] * DAY_MS);
  await tx
    .insertInto('session')
    .values({ token_hash: digest(token), account_id: account.id, created_at: now, expires_at })
    .execute();
  const caller = await findCaller(tx, token, now);
  if (!caller) throw new Error('A deactivated account cannot have a session');
  return { token, user: caller.user, profile: caller.profile };
}

export async function endSession({ tx }: Context, caller: Caller): Promise<void> {
  await tx.deleteFrom('session').where('token_hash', '=', caller.tokenHash).execute();
}

export async function endOtherSessions({ tx }: Context, accountId: string, keptHash: string) {
  await tx
    .deleteFrom('session')
    .where('account_id', '=', accountId)
    .where('token_hash', '!=', keptHash)
    .execute();
}

export async function listSessions({ tx, now }: Context, caller: Caller) {
  const sessions = await tx
    .selectFrom('session')
    .select(['token_hash', 'created_at', 'expires_at'])
    .where('account_id', '=', caller.user.id)
    .where('expires_at', '>', now)
    .orderBy('created_at', 'desc')
    .execute();
  return sessions.map(({ token_hash, ...times }) => ({
    ...times,
    is_this_one: token_hash === caller.tokenHash,
  }));
}
