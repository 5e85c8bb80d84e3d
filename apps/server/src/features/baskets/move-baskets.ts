import type { Context } from '../../context.ts';
import { chunks } from '../../db/bulk.ts';
import { followClosures } from './follow-closures.ts';

/** A new pickup point reaches only the baskets that are before their cutoff. */
export async function moveOpenBaskets(
  context: Context,
  memberIds: readonly string[],
  pickupPointId: string | null,
): Promise<void> {
  const { tx, now } = context;
  for (const members of chunks(memberIds)) {
    await tx
      .updateTable('basket')
      .set({ pickup_point_id: pickupPointId })
      .where('member_id', 'in', members)
      .where('edit_cutoff', '>', now)
      .execute();
  }
  await followClosures(context, memberIds);
}
