import { Refusal } from '@food-basket/api';
import type { Context } from '../../context.ts';
import { addTime, DAY_MS } from '../../time.ts';
import { digest } from './secrets.ts';

export const REPLAY_MS = 7 * DAY_MS;

interface KeyedWrite {
  accountId: string;
  key: string;
  /** The method and the address. */
  target: string;
  body: unknown;
}

export function findStoredWrite({ tx, now }: Context, accountId: string, key: string) {
  return tx
    .selectFrom('stored_write')
    .select(['request_hash', 'answer'])
    .where('account_id', '=', accountId)
    .where('key', '=', key)
    .where('created_at', '>', addTime(now, -REPLAY_MS))
    .executeTakeFirst();
}

/** Commits the answer together with the write, and gives it again to a retry. */
export async function writeOnce<T>(
  context: Context,
  { accountId, key, target, body }: KeyedWrite,
  work: (context: Context) => Promise<T>,
): Promise<T> {
  const request_hash = digest(
    `${target} ${body instanceof Uint8Array ? digest(body) : JSON.stringify(body)}`,
  );
  const stored = await findStoredWrite(context, accountId, key);
  if (stored?.request_hash === request_hash) return JSON.parse(stored.answer);
  if (stored)
    throw new Refusal('idempotency_conflict', 'This Idempotency-Key was used for another request');

  const answer = await work(context);
  const record = { request_hash, answer: JSON.stringify(answer), created_at: context.now };
  await context.tx
    .insertInto('stored_write')
    .values({ account_id: accountId, key, ...record })
    .onConflict((expired) => expired.columns(['account_id', 'key']).doUpdateSet(record))
    .execute();
  return answer;
}
