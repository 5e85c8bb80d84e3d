import type { Context } from '../../context.ts';
import { addTime, MINUTE_MS } from '../../time.ts';
import { forgetRequestCounts } from './request-counts.ts';
import { FAILURE_WINDOW_MINUTES } from './sign-in.ts';
import { REPLAY_MS } from './stored-writes.ts';

export async function forgetExpired({ tx, now }: Context): Promise<void> {
  await forgetRequestCounts(tx);
  await tx.deleteFrom('session').where('expires_at', '<=', now).execute();
  await tx.deleteFrom('stored_write').where('created_at', '<=', addTime(now, -REPLAY_MS)).execute();
  await tx
    .deleteFrom('sign_in_failure')
    .where('created_at', '<=', addTime(now, -FAILURE_WINDOW_MINUTES * MINUTE_MS))
    .execute();
}
