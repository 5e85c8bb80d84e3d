import type { Session, SignedIn } from '@food-basket/api';
import { type Context, write } from '../../context.ts';
import type { Sql } from '../../db/database.ts';
import { prepared } from '../../db/prepared.ts';
import type { Services } from '../../services.ts';
import { DAY_MS, toWallTime } from '../../time.ts';
import { digest, newSecret } from './secrets.ts';

/** A member signs in twice a year. Staff can do more harm, often on a shared machine. */
const SESSION_DAYS = { app: { idle: 60, longest: 180 }, staff: { idle: 5, longest: 14 } };

function endIfUnused(isStaff: boolean, startedAt: string, now: string) {
  const { idle, longest } = SESSION_DAYS[isStaff ? 'staff' : 'app'];
  return new Date(
    Math.min(Date.parse(now) + idle * DAY_MS, Date.parse(startedAt) + longest * DAY_MS),
  );
}

export interface Caller extends Session {
  tokenHash: string;
  startedAt: string;
  expiresAt: string;
}

const selectCaller = prepared((tx, { tokenHash, now }: { tokenHash: string; now: string }) =>
  tx
    .selectFrom('session')
    .innerJoin('account', 'account.id', 'session.account_id')
    .leftJoin('profile', 'profile.id', 'account.id')
    .select(['account.id', 'email', 'is_staff', 'session.created_at', 'expires_at'])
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
  const user = { id, email, is_staff };
  return { tokenHash, startedAt: row.created_at, expiresAt: row.expires_at, user, profile };
}

export async function startSession(
  { tx, now }: Context,
  account: { id: string; is_staff: boolean },
): Promise<SignedIn> {
  const token = newSecret();
  const expires_at = endIfUnused(account.is_staff, now, now).toISOString();
  await tx
    .insertInto('session')
    .values({ token_hash: digest(token), account_id: account.id, created_at: now, expires_at })
    .execute();
  const caller = await findCaller(tx, token, now);
  if (!caller) throw new Error('A deactivated account cannot have a session');
  return { token, user: caller.user, profile: caller.profile };
}

/** Use puts off a session's end, in steps of a day or more, so that hardly any read writes. */
export async function keepAlive(services: Services, caller: Caller, now: string): Promise<void> {
  const end = endIfUnused(caller.user.is_staff, caller.startedAt, now);
  if (end.getTime() - Date.parse(caller.expiresAt) < DAY_MS) return;
  const expires_at = end.toISOString();
  await write(
    services,
    ({ tx }) =>
      tx
        .updateTable('session')
        .set({ expires_at })
        .where('token_hash', '=', caller.tokenHash)
        .execute(),
    { personId: caller.user.id },
  );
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

export async function listSessions({ tx, now, settings }: Context, caller: Caller) {
  const sessions = await tx
    .selectFrom('session')
    .select(['token_hash', 'created_at', 'expires_at'])
    .where('account_id', '=', caller.user.id)
    .where('expires_at', '>', now)
    .orderBy('created_at', 'desc')
    .execute();
  return sessions.map(({ token_hash, ...times }) => ({
    ...times,
    created_at_local: toWallTime(times.created_at, settings.time_zone),
    is_this_one: token_hash === caller.tokenHash,
  }));
}
