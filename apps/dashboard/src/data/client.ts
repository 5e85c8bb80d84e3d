import {
  type AnswerOf,
  type AnyRequest,
  type CallOptions,
  createClient,
  Refusal,
  type RequestOf,
} from '@food-basket/api';
import { type AllEndpoints, allEndpoints } from '@food-basket/api/staff';
import { EXPIRED, getToken, setToken } from './token.ts';

export type Name = keyof AllEndpoints;
export type Request<N extends Name> = RequestOf<AllEndpoints[N]>;
export type Answer<N extends Name> = AnswerOf<AllEndpoints[N]>;

/** Reports and imports may take longer than the phone app would wait. */
const TIMEOUT_MS = 120_000;

/** One request as the signed-in person. Pages use `useRead` and `useWrite`, which build on it. */
export async function call<N extends Name>(name: N, request: Request<N>, options?: CallOptions) {
  const token = getToken();
  const client = createClient(allEndpoints, { baseUrl: '', token }) as (
    name: Name,
    request: AnyRequest,
    options: CallOptions,
  ) => Promise<unknown>;
  try {
    const answer = await client(name, request as AnyRequest, { timeoutMs: TIMEOUT_MS, ...options });
    return answer as Answer<N>;
  } catch (error) {
    const expired = error instanceof Refusal && error.code === 'unauthorized';
    if (expired && token && token === getToken()) setToken(EXPIRED);
    throw error;
  }
}
