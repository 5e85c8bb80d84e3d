import {
  type AnswerOf,
  type AnyRequest,
  type AppEndpoints,
  appEndpoints,
  pathOf,
  type RequestOf,
} from '@food-basket/api';
import { mutate, SWRConfig } from 'swr';
import { callByName, isRefusal } from './call';
import { accountPrefix, currentSession, onAuthStateChange } from './session';
import { accountStorage, storedState } from './stored';

export type ReadName = {
  [Name in keyof AppEndpoints]: AppEndpoints[Name]['method'] extends 'GET' ? Name : never;
}[keyof AppEndpoints];

const KEPT_ANSWERS = 150;

/** When each kept answer came, by its path, oldest first. */
export const fetchTimes = storedState<Record<string, number>>('fetch-times', {});

const memory = SWRConfig.defaultValue.cache;

onAuthStateChange(() => {
  for (const key of [...memory.keys()]) mutate(key, undefined, { revalidate: false });
});

export const readPath = (name: ReadName, request: AnyRequest = {}) =>
  pathOf(appEndpoints[name], request);

/** The swr key of a path, with the answer kept from last time already behind it. */
export function cacheKey(path: string) {
  const session = currentSession();
  if (!session) return null;
  const key = accountPrefix(session) + path;
  if (memory.get(key)?.data === undefined) {
    const data = accountStorage.get(path);
    if (data) memory.set(key, { ...memory.get(key), data, _k: key } as never);
  }
  return key;
}

function keep(path: string, answer: unknown) {
  const others = Object.entries(fetchTimes.get()).filter(([other]) => other !== path);
  for (const [oldest] of others.splice(0, others.length - KEPT_ANSWERS)) {
    accountStorage.remove(oldest);
  }
  try {
    accountStorage.set(path, answer);
    fetchTimes.set(Object.fromEntries([...others, [path, Date.now()]]));
  } catch {
    // Storage is full. The answer still shows, and only the offline copy is lost.
    accountStorage.remove(path);
  }
}

const turns = new Map<string, number>();

/** Answers can overtake each other, so only a path's latest read or write may set what is kept. */
function takeTurn(path: string) {
  const turn = (turns.get(path) ?? 0) + 1;
  turns.set(path, turn);
  return () => turns.get(path) === turn;
}

export async function fetchAndKeep(name: ReadName, request?: AnyRequest) {
  const path = readPath(name, request);
  const isLatest = takeTurn(path);
  try {
    const answer = await callByName(name, request);
    // An unchanged answer stays the same object, so that nothing is drawn again.
    const known = memory.get(cacheKey(path) ?? '')?.data;
    if (isLatest()) keep(path, answer);
    return JSON.stringify(known) === JSON.stringify(answer) ? known : answer;
  } catch (error) {
    if (isRefusal(error, 'not_found')) accountStorage.remove(path);
    throw error;
  }
}

/** Puts what a write has made true into the cache, so that it shows before the next read. */
export function updateCached<Name extends ReadName>(
  name: Name,
  request: RequestOf<AppEndpoints[Name]>,
  update: (
    cached: AnswerOf<AppEndpoints[Name]> | undefined,
  ) => AnswerOf<AppEndpoints[Name]> | undefined,
) {
  const path = readPath(name, request as AnyRequest);
  const key = cacheKey(path);
  const answer = key && update(memory.get(key)?.data);
  if (!answer) return;
  takeTurn(path);
  keep(path, answer);
  mutate(key, answer, { revalidate: false });
}

/** Reads for no screen in particular. Screens get the answer unless a newer one was asked for. */
export async function poll<Name extends ReadName>(name: Name) {
  const isLatest = takeTurn(readPath(name));
  const answer = (await callByName(name)) as AnswerOf<AppEndpoints[Name]>;
  if (isLatest()) updateCached(name, {} as RequestOf<AppEndpoints[Name]>, () => answer);
  return answer;
}

/** Reads again whatever is on a screen. */
export const refreshAll = () => Promise.allSettled([...memory.keys()].map((key) => mutate(key)));
