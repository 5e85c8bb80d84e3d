import { Refusal, type SignedIn } from '@food-basket/api';
import type { Language } from '@food-basket/rules';
import { type Context, read, write } from '../../context.ts';
import { wrongField } from '../../refusals.ts';
import type { Services } from '../../services.ts';
import { ATTEMPT_LIMITS, countAttempt, hasTooMany, type Source } from './attempts.ts';
import { rememberLanguage } from './languages.ts';
import { verifyPassword } from './passwords.ts';
import { startSession } from './sessions.ts';

interface Attempt extends Source {
  password: string;
}

export async function signIn(
  services: Services,
  attempt: Attempt,
  language: Language,
): Promise<SignedIn> {
  const signedIn = await ifPasswordIsRight(services, attempt, async (context, account) => {
    await rememberLanguage(context, account.id, language);
    return startSession(context, account);
  });
  if (!signedIn) throw new Refusal('wrong_credentials', 'Wrong e-mail or password');
  return signedIn;
}

/** Asks someone who is signed in for their password again. Guesses count as they do at sign-in. */
export async function confirmPassword(services: Services, attempt: Attempt): Promise<void> {
  if (!(await ifPasswordIsRight(services, attempt, async () => true))) {
    throw wrongField('current_password', 'This is not your current password');
  }
}

async function ifPasswordIsRight<T>(
  services: Services,
  attempt: Attempt,
  work: (context: Context, account: { id: string; is_staff: boolean }) => Promise<T>,
): Promise<T | undefined> {
  const known = await read(services, (context) => findAccount(context, attempt));
  const isRight = await verifyPassword(attempt.password, known?.password_hash);
  return write(
    services,
    async (context) => {
      // Again, since other guesses or a new password may have come while this one was checked.
      const account = await findAccount(context, attempt);
      if (isRight && account && account.password_hash === known?.password_hash)
        return work(context, account);
      await countAttempt(context, 'sign_in_failure', attempt);
      return undefined;
    },
    { personId: attempt.email },
  );
}

async function findAccount(context: Context, source: Source) {
  if (await hasTooMany(context, 'sign_in_failure', source)) {
    const { minutes } = ATTEMPT_LIMITS.sign_in_failure;
    throw new Refusal('rate_limited', `Too many wrong passwords. Try again in ${minutes} minutes.`);
  }
  return context.tx
    .selectFrom('account')
    .select(['id', 'is_staff', 'password_hash'])
    .where('email', '=', source.email)
    .where('active', '=', true)
    .executeTakeFirst();
}
