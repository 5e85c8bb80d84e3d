import type { List, Notice, Role } from '@food-basket/api';
import type { NewNotice, NoticeReaders, SentNotice } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { newId } from '../../db/ids.ts';
import { newestFirst } from '../../db/paging.ts';
import { found, wrongField } from '../../refusals.ts';
import { listPickupPoints } from '../calendar/pickup-points.ts';
import { queueMail } from '../outbox/queue-mail.ts';

/** The active people whom a notice would be addressed to. */
export function findReaders(
  { tx }: Context,
  { audience, recipient_id, pickup_point_id }: NoticeReaders,
) {
  let readers = tx
    .selectFrom('profile')
    .innerJoin('account', 'account.id', 'profile.id')
    .select(['profile.id', 'role', 'mail_notices'])
    .where('account.active', '=', true);
  if (audience !== 'everyone') readers = readers.where('role', '=', audience);
  if (recipient_id) readers = readers.where('profile.id', '=', recipient_id);
  else if (pickup_point_id) readers = readers.where('pickup_point_id', '=', pickup_point_id);
  return readers.execute();
}

/** Sends what staff wrote. A notice belongs to one role, so one to everyone becomes two. */
export async function createNotice(context: Context, input: NewNotice): Promise<Notice> {
  const { title, body, recipient_id = null } = input;
  const pickup_point_id = recipient_id ? null : (input.pickup_point_id ?? null);
  if (pickup_point_id && (await listPickupPoints(context, { id: pickup_point_id })).length === 0) {
    throw wrongField('pickup_point_id', 'There is no such pickup point');
  }
  const everyReader = await findReaders(context, input);

  async function sendTo(audience: Role): Promise<Notice> {
    const readers = everyReader.filter(({ role }) => role === audience);
    const notice = { id: newId(), audience, recipient_id, title, body, created_at: context.now };
    await context.tx
      .insertInto('notice')
      .values({ ...notice, pickup_point_id, reach: readers.length })
      .execute();
    await queueMail(
      context,
      readers
        .filter((reader) => reader.mail_notices)
        .map(({ id }) => ({ account_id: id, kind: 'notice', subject_id: notice.id })),
    );
    return { ...notice, created_at_local: context.wallNow, read_at: null };
  }

  if (recipient_id) {
    if (!everyReader[0]) throw wrongField('recipient_id', 'That person is not in this audience');
    return sendTo(everyReader[0].role);
  }
  if (input.audience !== 'everyone') return sendTo(input.audience);
  await sendTo('trade');
  return sendTo('member');
}

export async function listSentNotices(
  { tx }: Context,
  cursor: string | undefined,
): Promise<List<SentNotice>> {
  const written = tx
    .selectFrom('notice')
    .leftJoin('profile', 'profile.id', 'recipient_id')
    .leftJoin('pickup_point', 'pickup_point.id', 'notice.pickup_point_id')
    .select([
      'notice.id',
      'audience',
      'display_name as recipient_name',
      'pickup_point.name as pickup_point_name',
      'title',
      'body',
      'notice.created_at',
      'reach',
    ])
    .select((eb) =>
      eb
        .selectFrom('notice_read')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('notice_id', '=', 'notice.id')
        .as('read_count'),
    )
    .where('kind', 'is', null)
    .$narrowType<{ title: string; body: string; read_count: number }>();
  const page = await newestFirst(written, {
    cursor,
    by: ['notice.created_at', 'notice.id'],
    keyOf: (row) => [row.created_at, row.id],
  });
  // People who join later see older notices too, and may read them.
  return {
    ...page,
    items: page.items.map((row) => ({ ...row, reach: Math.max(row.reach, row.read_count) })),
  };
}

export async function withdrawNotice({ tx }: Context, id: string): Promise<void> {
  found(
    await tx
      .deleteFrom('notice')
      .where('id', '=', id)
      .where('kind', 'is', null)
      .returning('id')
      .executeTakeFirst(),
    'notice',
  );
  await tx
    .deleteFrom('mail')
    .where('status', 'in', ['waiting', 'failed'])
    .where('subject_id', '=', id)
    .execute();
}
