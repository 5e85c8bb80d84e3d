import { type Context, read, write } from '../../context.ts';
import type { Services } from '../../services.ts';
import { addTime, DAY_MS, MINUTE_MS } from '../../time.ts';
import { findAccount } from '../accounts/accounts.ts';
import { type Failure, openSmtp } from './smtp.ts';
import { writeLetter } from './write-letter.ts';

/** The waits between attempts. After the last, two days on, an e-mail is given up. */
const RETRY_MINUTES = [1, 5, 15, 60, 180, 360, 720, 1440];
/** An e-mail belongs to the process that took it for this long, and comes back if that one dies. */
const CLAIM_MINUTES = 10;
/** Other jobs and a shutdown wait for a run, so it leaves the rest to the next. */
const RUN_MS = 10_000;
const KEPT_DAYS = 30;

function due({ tx, now }: Context) {
  return tx.selectFrom('mail').where('status', '=', 'waiting').where('next_attempt_at', '<=', now);
}

/** Sends what is due. Processes take turns to claim, so each e-mail has one sender. */
export async function sendDueMail(services: Services): Promise<void> {
  const { smtpUrl } = services.config;
  if (
    !smtpUrl ||
    !(await read(services, (context) => due(context).select('id').limit(1).executeTakeFirst()))
  )
    return;

  const inTurn = <T>(work: (context: Context) => Promise<T>) =>
    write(services, work, { personId: 'outbox' });
  const smtp = openSmtp(smtpUrl, services.config);
  const started = performance.now();
  try {
    while (performance.now() - started < RUN_MS) {
      const mail = await inTurn(claimNext);
      if (!mail) return;
      const draft = await inTurn((context) => draftOrDrop(context, mail));
      if (!draft) continue;
      const failure = await smtp.send(mail.id, draft.address, draft.letter);
      await inTurn((context) => recordOutcome(context, mail, failure));
      if (failure?.reach === 'server') return;
    }
  } finally {
    smtp.close();
  }
}

type Claimed = NonNullable<Awaited<ReturnType<typeof claimNext>>>;

async function claimNext(context: Context) {
  const mail = await due(context)
    .selectAll()
    // Someone who waits for a link or a confirmation goes before a notice to thousands.
    .orderBy((eb) => eb('kind', 'in', ['notice', 'statement']))
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  if (!mail) return undefined;
  const next_attempt_at = addTime(context.now, CLAIM_MINUTES * MINUTE_MS);
  // Without its error, a retry by staff passes over it while it is being sent.
  await context.tx
    .updateTable('mail')
    .set({ next_attempt_at, error: null })
    .where('id', '=', mail.id)
    .execute();
  return mail;
}

async function draftOrDrop(context: Context, mail: Claimed) {
  const reader = await findAccount(context, mail.account_id);
  const letter = reader && (await writeLetter(context, reader, mail));
  if (letter) return { address: reader.email, letter };
  await context.tx.deleteFrom('mail').where('id', '=', mail.id).execute();
  return undefined;
}

async function recordOutcome(context: Context, mail: Claimed, failure: Failure | undefined) {
  const { tx, now } = context;
  const outcome = ({ attempts }: { attempts: number }) => {
    if (!failure) return { attempts: attempts + 1, status: 'sent', error: null } as const;
    const wait = failure.reach === 'refused' ? undefined : RETRY_MINUTES[attempts];
    const next_attempt_at = addTime(now, (wait ?? 0) * MINUTE_MS);
    return {
      attempts: attempts + 1,
      status: wait ? 'waiting' : 'failed',
      error: failure.error,
      next_attempt_at,
    } as const;
  };
  await tx.updateTable('mail').set(outcome(mail)).where('id', '=', mail.id).execute();
  if (failure && mail.kind === 'password_link') {
    await tx
      .deleteFrom('password_link')
      .where('account_id', '=', mail.account_id)
      .where('channel', '=', 'mail')
      .execute();
  }
  if (failure?.reach !== 'server') return;

  // The others would only wait for the same timeout, one after another.
  for (const alike of await due(context).select('attempts').distinct().execute()) {
    await tx
      .updateTable('mail')
      .set(outcome(alike))
      .where('id', 'in', due(context).select('id').where('attempts', '=', alike.attempts))
      .execute();
  }
}

export async function forgetSentMail({ tx, now }: Context): Promise<void> {
  await tx
    .deleteFrom('mail')
    .where('status', '=', 'sent')
    .where('created_at', '<=', addTime(now, -KEPT_DAYS * DAY_MS))
    .execute();
}
