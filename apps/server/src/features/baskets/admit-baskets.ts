import type { Context } from '../../context.ts';
import { settleMembers } from './settle.ts';

/** The last step wherever baskets appear that nobody asked for one by one: generated, or back after a closure. */
export async function admitBaskets(context: Context, memberIds: readonly string[]): Promise<void> {
  await settleMembers(context, memberIds);
}
