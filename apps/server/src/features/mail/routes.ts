import { Refusal } from '@food-basket/api';
import { newestFirst } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';
import { DISPLAY_NAME } from '../accounts/accounts.ts';
import { queueMail } from '../outbox/queue-mail.ts';

export const mailRoutes = {
  listMail({ tx }, { query: { cursor, status } }) {
    const mail = tx
      .selectFrom('mail')
      .innerJoin('account', 'account.id', 'account_id')
      .leftJoin('profile', 'profile.id', 'account_id')
      .select([
        'mail.id',
        'kind',
        'account_id as person_id',
        DISPLAY_NAME,
        'email',
        'status',
        'attempts',
        'error',
        'mail.created_at',
        'next_attempt_at',
      ]);
    return newestFirst(status ? mail.where('status', '=', status) : mail, {
      cursor,
      by: ['mail.created_at', 'mail.id'],
      keyOf: (row) => [row.created_at, row.id],
    });
  },

  async getMailCounts({ tx }) {
    const counts = await tx
      .selectFrom('mail')
      .select((eb) => [
        'status',
        eb.fn.countAll<number>().as('mails'),
        eb.fn.count<number>('error').as('errors'),
      ])
      .where('status', 'in', ['waiting', 'failed'])
      .groupBy('status')
      .execute();
    const [waiting, failed] = ['waiting', 'failed'].map((status) =>
      counts.find((row) => row.status === status),
    );
    return {
      waiting: waiting?.mails ?? 0,
      delayed: waiting?.errors ?? 0,
      failed: failed?.mails ?? 0,
    };
  },

  async retryMail({ tx, now }) {
    const { numUpdatedRows } = await tx
      .updateTable('mail')
      .set({ status: 'waiting', attempts: 0, error: null, next_attempt_at: now })
      .where('error', 'is not', null)
      .executeTakeFirst();
    return { count: Number(numUpdatedRows) };
  },

  async discardFailedMail({ tx }) {
    const { numDeletedRows } = await tx
      .deleteFrom('mail')
      .where('status', '=', 'failed')
      .executeTakeFirst();
    return { count: Number(numDeletedRows) };
  },

  async sendTestMail(context, { caller }) {
    if (!context.sendsMail) throw new Refusal('conflict', 'E-mail is off until SMTP_URL is set');
    await queueMail(context, [{ account_id: caller.user.id, kind: 'test' }]);
    return {};
  },
} satisfies Routes;
