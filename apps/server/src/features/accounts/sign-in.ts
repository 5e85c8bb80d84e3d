import { Refusal, type SignedIn } from '@food-basket/api';
import { type Context, read, write } from '../../context.ts';
import { newId } from '../../db/ids.ts';
import type { Services } from '../../services.ts';
import { addTime, MINUTE_MS } from '../../time.ts';
import { verifyPassword } from './passwords.ts';
import { digest } from './secrets.ts';
import { startSession } from './sessions.ts';

export const FAILURE_WINDOW_MINUTES = 15;
/** Only wrong passwords count, so a whole pickup queue can sign in from one Wi-Fi. */
const MAX_FAILURES = { email_hash: 10, address: 100 };

interface Attempt {
  email: string;
  password: string;
  address: string;
}

export async function signIn(
  services: Services,
  { email, password, address }: Attempt,
): Promise<SignedIn> {
  // Unknown e-mails are counted too, so that the limit does not tell which exist.
  const source = { email_hash: digest(email), address };
  const known = await read(services, (context) => findAccount(context, email, source));
  const isRight = await verifyPassword(password, known?.password_hash);

  const signedIn = await write(
    services,
    async (context) => {
      // Again, since other guesses or a new password may have come while this one was checked.
      const account = await findAccount(context, email, source);
      if (isRight && account && account.password_hash === known?.password_hash)
        return startSession(context, account);
      await context.tx
        .insertInto('sign_in_failure')
        .values({ id: newId(), ...source, created_at: context.now })
        .execute();
      return undefined;
    },
    { personId: email },
  );
  if (!signedIn) throw new Refusal('wrong_credentials', 'Wrong e-mail or password');
  return signedIn;
}

async function findAccount(
  { tx, now }: Context,
  email: string,
  source: Record<keyof typeof MAX_FAILURES, string>,
) {
  for (const column of ['email_hash', 'address'] as const) {
    const { failures } = await tx
      .selectFrom('sign_in_failure')
      .select((eb) => eb.fn.countAll<number>().as('failures'))
      .where(column, '=', source[column])
      .where('created_at', '>', addTime(now, -FAILURE_WINDOW_MINUTES * MINUTE_MS))
      .executeTakeFirstOrThrow();
    if (failures >= MAX_FAILURES[column]) {
      throw new Refusal(
        'rate_limited',
        `Too many wrong passwords. Try again in ${FAILURE_WINDOW_MINUTES} minutes.`,
      );
    }
  }
  return tx
    .selectFrom('account')
    .select(['id', 'is_staff', 'password_hash'])
    .where('email', '=', email)
    .where('active', '=', true)
    .executeTakeFirst();
}
