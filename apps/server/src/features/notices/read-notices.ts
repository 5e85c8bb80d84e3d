import type { List, Notice, Profile } from '@food-basket/api';
import type { Language } from '@food-basket/rules';
import type { InferResult } from 'kysely';
import type { Context } from '../../context.ts';
import { newestFirst } from '../../db/paging.ts';
import { found } from '../../refusals.ts';
import { toWallTime } from '../../time.ts';
import { wordNotice } from './word-notice.ts';

function addressedTo({ tx }: Context, reader: Profile) {
  return tx
    .selectFrom('notice')
    .leftJoin('notice_read', (join) =>
      join.onRef('notice_id', '=', 'notice.id').on('profile_id', '=', reader.id),
    )
    .select([
      'id',
      'recipient_id',
      'audience',
      'title',
      'body',
      'kind',
      'params',
      'created_at',
      'read_at',
    ])
    .where((eb) =>
      eb.or([
        eb('recipient_id', '=', reader.id),
        eb.and([
          eb('recipient_id', 'is', null),
          eb('audience', '=', reader.role),
          eb.or([
            eb('pickup_point_id', 'is', null),
            eb('pickup_point_id', '=', reader.pickup_point_id),
          ]),
        ]),
      ]),
    );
}

type NoticeRow = InferResult<ReturnType<typeof addressedTo>>[number];

function toNotice({ settings }: Context, row: NoticeRow, language: Language): Notice {
  const { id, recipient_id, audience, created_at, read_at } = row;
  const { title, body } = wordNotice(row, language, settings.currency);
  return {
    id,
    recipient_id,
    audience,
    title,
    body,
    created_at,
    created_at_local: toWallTime(created_at, settings.time_zone),
    read_at,
  };
}

export async function listNotices(
  context: Context,
  reader: Profile,
  language: Language,
  cursor: string | undefined,
): Promise<List<Notice>> {
  const page = await newestFirst(addressedTo(context, reader), {
    cursor,
    by: ['created_at', 'id'],
    keyOf: (row) => [row.created_at, row.id],
  });
  return { ...page, items: page.items.map((row) => toNotice(context, row, language)) };
}

export async function listAllNotices(
  context: Context,
  reader: Profile,
  language: Language,
): Promise<Notice[]> {
  const rows = await addressedTo(context, reader).orderBy('created_at').execute();
  return rows.map((row) => toNotice(context, row, language));
}

export async function markRead(
  context: Context,
  reader: Profile,
  language: Language,
  id: string,
): Promise<Notice> {
  const row = found(
    await addressedTo(context, reader).where('id', '=', id).executeTakeFirst(),
    'notice',
  );
  if (!row.read_at) {
    row.read_at = context.now;
    await context.tx
      .insertInto('notice_read')
      .values({ notice_id: id, profile_id: reader.id, read_at: row.read_at })
      .execute();
  }
  return toNotice(context, row, language);
}
