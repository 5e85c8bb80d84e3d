import type { Context } from '../../context.ts';
import type { Services } from '../../services.ts';
import type { Caller } from '../accounts/sessions.ts';
import { generateBaskets, generateBasketsInSteps, MEMBERS_PER_TRANSACTION } from './generate.ts';

export interface StoredChange<Answer> {
  answer: Answer;
  /** Whose baskets must follow. */
  memberIds: readonly string[];
}

interface StaffCall<Answer> {
  services: Services;
  caller: Caller;
  write(work: (context: Context) => Promise<Answer>): Promise<Answer>;
}

/**
 * Stores a change together with the first members' baskets. Orders would wait for thousands at once,
 * so the others follow in short transactions, which the job at start finishes after a crash.
 */
export async function changeAndFollow<Answer>(
  { services, caller, write }: StaffCall<Answer>,
  change: (context: Context) => Promise<StoredChange<Answer>>,
): Promise<Answer> {
  let others: string[] = [];
  const stored = await write(async (context) => {
    const { answer, memberIds } = await change(context);
    await generateBaskets(context, memberIds.slice(0, MEMBERS_PER_TRANSACTION));
    others = memberIds.slice(MEMBERS_PER_TRANSACTION);
    return answer;
  });
  if (others.length > 0) await generateBasketsInSteps(services, others, caller.user.id);
  return stored;
}
