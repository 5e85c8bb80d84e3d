import type { Context } from '../../context.ts';
import { addTime } from '../../time.ts';
import { forgetOldAttempts } from './attempts.ts';
import { forgetRequestCounts } from './request-counts.ts';
import { REPLAY_MS } from './stored-writes.ts';

export async function forgetExpired(context: Context): Promise<void> {
  const { tx, now } = context;
  await tx.deleteFrom('session').where('expires_at', '<=', now).execute();
  await tx.deleteFrom('password_link').where('expires_at', '<=', now).execute();
  await tx.deleteFrom('stored_write').where('created_at', '<=', addTime(now, -REPLAY_MS)).execute();
  await forgetRequestCounts(tx);
  await forgetOldAttempts(context);
}
