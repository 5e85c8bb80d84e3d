import type { Context } from '../../context.ts';
import { newId } from '../../db/ids.ts';
import { addTime, MINUTE_MS } from '../../time.ts';
import { digest } from './secrets.ts';

/** How many are allowed within `minutes`, for one e-mail and from one network address. */
export const ATTEMPT_LIMITS = {
  // Only wrong passwords count, so a whole pickup queue can sign in from one Wi-Fi.
  sign_in_failure: { minutes: 15, email_hash: 10, address: 100 },
  reset_request: { minutes: 60, email_hash: 3, address: 20 },
};

type Kind = keyof typeof ATTEMPT_LIMITS;

/** Unknown e-mails are counted too, so that a limit does not tell which exist. */
export interface Source {
  email: string;
  address: string;
}

const toColumns = ({ email, address }: Source) => ({ email_hash: digest(email), address });
const windowStart = (kind: Kind, now: string) =>
  addTime(now, -ATTEMPT_LIMITS[kind].minutes * MINUTE_MS);

export async function hasTooMany(
  { tx, now }: Context,
  kind: Kind,
  source: Source,
): Promise<boolean> {
  for (const column of ['email_hash', 'address'] as const) {
    const { count } = await tx
      .selectFrom(kind)
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .where(column, '=', toColumns(source)[column])
      .where('created_at', '>', windowStart(kind, now))
      .executeTakeFirstOrThrow();
    if (count >= ATTEMPT_LIMITS[kind][column]) return true;
  }
  return false;
}

export async function countAttempt(
  { tx, now }: Context,
  kind: Kind,
  source: Source,
): Promise<void> {
  await tx
    .insertInto(kind)
    .values({ id: newId(), ...toColumns(source), created_at: now })
    .execute();
}

export async function forgetOldAttempts({ tx, now }: Context): Promise<void> {
  for (const kind of Object.keys(ATTEMPT_LIMITS) as Kind[]) {
    await tx.deleteFrom(kind).where('created_at', '<=', windowStart(kind, now)).execute();
  }
}
