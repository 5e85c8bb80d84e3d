import {
  type AnyRequest,
  type AppEndpoints,
  appEndpoints,
  type CallOptions,
  type Client,
  createClient,
  type Endpoints,
  Refusal,
} from '@food-basket/api';
import { create } from 'zustand';
import { i18n } from '@/i18n';
import { currentSession, endSession } from './session';

/** The answer came for someone who is no longer signed in, so nothing may act on it. */
export class Discarded extends Error {}

/** True while the server cannot be reached, whatever the phone says about its network. */
export const useOffline = create(() => false);

export const clientFor = (server: string, token?: string) =>
  createClient(appEndpoints, { baseUrl: server, token, language: i18n.language });

export async function callByName(name: string, request?: AnyRequest, options?: CallOptions) {
  const session = currentSession();
  if (!session) throw new Discarded();
  const client = clientFor(session.server, session.token) as Client<Endpoints>;
  const outcome = await client(name, request as never, options).then(
    (answer: unknown) => ({ answer }),
    (error: unknown) => ({ error }),
  );
  if (currentSession()?.token !== session.token) throw new Discarded();
  useOffline.setState('error' in outcome && !(outcome.error instanceof Refusal), true);
  if ('answer' in outcome) return outcome.answer;
  if (!isRefusal(outcome.error, 'unauthorized')) throw outcome.error;
  endSession('expired');
  throw new Discarded();
}

/** One request as the signed-in person. Screens use `useRead` and `useWrite`, which build on it. */
export const call = callByName as Client<AppEndpoints>;

export const isRefusal = (error: unknown, code: Refusal['code']): error is Refusal =>
  error instanceof Refusal && error.code === code;
