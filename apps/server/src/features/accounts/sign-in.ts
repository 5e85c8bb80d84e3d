import { Refusal, type SignedIn } from '@food-basket/api';
import type { Language } from '@food-basket/rules';
import type { FastifyRequest } from 'fastify';
import { type Context, read, write } from '../../context.ts';
import { addressOf } from '../../http/address.ts';
import { wrongField } from '../../refusals.ts';
import type { Services } from '../../services.ts';
import { ATTEMPT_LIMITS, countAttempt, hasTooMany, type Source } from './attempts.ts';
import { rememberLanguage } from './languages.ts';
import { verifyPassword } from './passwords.ts';
import { type Caller, startSession } from './sessions.ts';
import { hasTwoStep, spendCode, WRONG_CODE } from './two-step.ts';

interface Attempt extends Source {
  password: string;
  code?: string | undefined;
}

interface CallWithPassword {
  services: Services;
  request: FastifyRequest;
  caller: Caller;
  body: { current_password: string };
}

export async function signIn(
  services: Services,
  attempt: Attempt,
  language: Language,
): Promise<SignedIn> {
  const signedIn = await ifPasswordIsRight(services, attempt, async (context, account) => {
    if (account.is_staff && (await hasTwoStep(context, account.id))) {
      if (!attempt.code) return needsCode('Enter the code from your authenticator app');
      if (!(await spendCode(context, account.id, attempt.code))) {
        await countAttempt(context, 'sign_in_failure', attempt);
        return needsCode(WRONG_CODE);
      }
    }
    await rememberLanguage(context, account.id, language);
    return startSession(context, account);
  });
  // Thrown only now, so that a wrong code stays counted.
  if (signedIn instanceof Refusal) throw signedIn;
  if (!signedIn) throw new Refusal('wrong_credentials', 'Wrong e-mail or password');
  return signedIn;
}

const needsCode = (code: string) => new Refusal('wrong_credentials', code, { fields: { code } });

/** Asks someone who is signed in for their password again. Guesses count as they do at sign-in. */
export async function confirmPassword({ services, request, caller, body }: CallWithPassword) {
  const attempt = {
    email: caller.user.email,
    password: body.current_password,
    address: addressOf(request),
  };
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
