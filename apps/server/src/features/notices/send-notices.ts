import type { Role } from '@food-basket/api';
import type { Context } from '../../context.ts';
import { chunks, insertAll } from '../../db/bulk.ts';
import { newId } from '../../db/ids.ts';
import { queueMail } from '../outbox/queue-mail.ts';
import type { NoticeContent } from './kinds/index.ts';

export type GeneratedNotice = NoticeContent & { recipient_id: string; audience: Role };

/** These come with an e-mail of their own, which says more. */
const MAILED_ANYWAY: NoticeContent['kind'][] = [
  'statement_issued',
  'order_placed_for',
  'standing_placed',
];

/** Tells people what happened to their baskets and orders, by e-mail too where they asked for that. */
export async function notify(context: Context, notices: readonly GeneratedNotice[]): Promise<void> {
  const { tx, now, tellsNobody } = context;
  if (tellsNobody) return;
  const rows = notices.map((notice) => ({
    ...notice,
    id: newId(),
    params: JSON.stringify(notice.params),
    created_at: now,
  }));
  await insertAll(tx, 'notice', rows);
  if (!context.sendsMail) return;

  for (const ids of chunks(rows.map(({ id }) => id))) {
    const wanted = await tx
      .selectFrom('notice')
      .innerJoin('account', 'account.id', 'recipient_id')
      .select(['account.id as account_id', 'notice.id as subject_id'])
      .where('notice.id', 'in', ids)
      .where('kind', 'not in', MAILED_ANYWAY)
      .where('mail_notices', '=', true)
      .where('account.active', '=', true)
      .execute();
    await queueMail(
      context,
      wanted.map((mail) => ({ ...mail, kind: 'notice' })),
    );
  }
}
