import type { Basket } from '@food-basket/api';
import { isOpen } from '@food-basket/rules';
import { type Context, read, write } from '../../context.ts';
import type { Services } from '../../services.ts';
import { addTime, MINUTE_MS } from '../../time.ts';
import { membersDue, settleMembers } from './settle.ts';

/** Reads a member's baskets as they are now. It writes only when a cutoff has just passed. */
export function readSettled<T>(
  services: Services,
  memberId: string,
  work: (context: Context) => Promise<T>,
): Promise<T> {
  return read(services, async (context) => {
    if ((await membersDue(context, [memberId])).length === 0) return work(context);
    return write(
      services,
      async (writing) => {
        await settleMembers(writing, [memberId]);
        return work(writing);
      },
      { personId: memberId },
    );
  });
}

/** When the clock alone may next change a list of baskets: at a cutoff, or as the minute, and so perhaps the day, ends. */
export function nextChange(baskets: readonly Basket[], now: string): string {
  const nextMinute = addTime(`${now.slice(0, 16)}Z`, MINUTE_MS);
  return baskets
    .filter(isOpen)
    .reduce((next, { edit_cutoff }) => (edit_cutoff < next ? edit_cutoff : next), nextMinute);
}
