import type { Notice, Role } from '@food-basket/api';
import type { NewNotice } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { insertAll } from '../../db/bulk.ts';
import { newId } from '../../db/ids.ts';
import { wrongField } from '../../refusals.ts';
import { findProfile } from '../accounts/profiles.ts';
import { listPickupPoints } from '../calendar/pickup-points.ts';
import type { NoticeContent } from './kinds/index.ts';

export type GeneratedNotice = NoticeContent & { recipient_id: string; audience: Role };

/** Tells people what happened to their baskets and orders. */
export function notify({ tx, now }: Context, notices: readonly GeneratedNotice[]): Promise<void> {
  return insertAll(
    tx,
    'notice',
    notices.map((notice) => ({
      ...notice,
      id: newId(),
      params: JSON.stringify(notice.params),
      created_at: now,
    })),
  );
}

/** Sends what staff wrote. */
export async function createNotice(
  context: Context,
  { pickup_point_id = null, recipient_id = null, ...written }: NewNotice,
): Promise<Notice> {
  if (recipient_id && !(await findProfile(context, recipient_id, written.audience))) {
    throw wrongField('recipient_id', 'That person is not in this audience');
  }
  if (pickup_point_id && (await listPickupPoints(context, { id: pickup_point_id })).length === 0) {
    throw wrongField('pickup_point_id', 'There is no such pickup point');
  }
  const notice = { ...written, id: newId(), recipient_id, created_at: context.now };
  await context.tx
    .insertInto('notice')
    .values({ ...notice, pickup_point_id })
    .execute();
  return { ...notice, created_at_local: context.wallNow, read_at: null };
}
