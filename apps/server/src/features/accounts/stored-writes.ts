import { Refusal } from '@food-basket/api';
import type { Context } from '../../context.ts';
import { prepared } from '../../db/prepared.ts';
import type { Tables } from '../../db/tables/index.ts';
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

const selectWrite = prepared((tx, given: { accountId: string; key: string; since: string }) =>
  tx
    .selectFrom('stored_write')
    .select(['request_hash', 'answer'])
    .where('account_id', '=', given.accountId)
    .where('key', '=', given.key)
    .where('created_at', '>', given.since),
);

const storeWrite = prepared((tx, { account_id, key, ...record }: Tables['stored_write']) =>
  tx
    .insertInto('stored_write')
    .values({ account_id, key, ...record })
    .onConflict((expired) => expired.columns(['account_id', 'key']).doUpdateSet(record)),
);

export async function findStoredWrite({ tx, now }: Context, accountId: string, key: string) {
  return (await selectWrite(tx, { accountId, key, since: addTime(now, -REPLAY_MS) }))[0];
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
  await storeWrite(context.tx, {
    account_id: accountId,
    key,
    request_hash,
    answer: JSON.stringify(answer),
    created_at: context.now,
  });
  return answer;
}
