import { type Context, read, write } from '../../context.ts';
import type { Services } from '../../services.ts';
import { isDue } from './read-baskets.ts';
import { settleMembers } from './settle.ts';

/** Reads a member's baskets as they are now. It writes only when a cutoff has just passed. */
export function readSettled<T>(
  services: Services,
  memberId: string,
  work: (context: Context) => Promise<T>,
): Promise<T> {
  return read(services, async (context) => {
    if (!(await isDue(context, memberId))) return work(context);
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
