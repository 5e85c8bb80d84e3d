import type { MailKind } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { insertAll } from '../../db/bulk.ts';
import { newId } from '../../db/ids.ts';

export interface NewMail {
  account_id: string;
  kind: MailKind;
  subject_id?: string;
}

/**
 * Puts e-mail in the outbox, inside the transaction of whatever it is about. It leaves later, so a
 * mail server that is down fails nothing. With no mail server set, nothing is kept.
 */
export async function queueMail(
  { tx, now, sendsMail }: Context,
  mails: readonly NewMail[],
): Promise<void> {
  if (!sendsMail) return;
  await insertAll(
    tx,
    'mail',
    mails.map((mail) => ({
      subject_id: null,
      ...mail,
      id: newId(),
      next_attempt_at: now,
      created_at: now,
    })),
  );
}
