import type { AnswerOf, AnyRequest, AppEndpoints, List, RequestOf } from '@food-basket/api';
import { useCallback, useMemo } from 'react';
import useSWR from 'swr';
import useSWRInfinite from 'swr/infinite';
import { cacheKey, fetchAndKeep, type ReadName, readPath } from './cache';
import { callByName, isRefusal } from './call';
import { useAuth } from './session';

export interface Read<Data> {
  /** The last known answer, from before a restart too. */
  data: Data | undefined;
  error: unknown;
  refresh: () => Promise<unknown>;
  path: string;
}

// Resuming and reconnecting refresh everything in one place, on a phone as in a browser.
const options = {
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  shouldRetryOnError: false,
  // swr's own comparison takes too long over a large catalog.
  compare: Object.is,
  // Opening a screen always asks again; only requests still under way are shared.
  dedupingInterval: 0,
};

/** `useRead('getOrder', { params: { id } })`. A request of null reads nothing yet. */
export function useRead<Name extends ReadName>(
  name: Name,
  request?: RequestOf<AppEndpoints[Name]> | null,
): Read<AnswerOf<AppEndpoints[Name]>> {
  const signedIn = useAuth(({ session }) => session?.token);
  const given = (request ?? undefined) as AnyRequest | undefined;
  const path = readPath(name, given);
  const key = signedIn && request !== null ? cacheKey(path) : null;
  const { data, error, mutate } = useSWR(key, () => fetchAndKeep(name, given), options);
  const refresh = useCallback(() => mutate(), [mutate]);
  const known = isRefusal(error, 'not_found') ? undefined : data;
  return { data: known as AnswerOf<AppEndpoints[Name]> | undefined, error, refresh, path };
}

type ListName = {
  [Name in ReadName]: AnswerOf<AppEndpoints[Name]> extends List<unknown> ? Name : never;
}[ReadName];

/** A list that grows as it is scrolled. Its first page is kept for offline use. */
export function usePagedRead<Name extends ListName>(name: Name) {
  const first = useRead(name);
  const firstPage = first.data as List<unknown> | undefined;
  const later = useSWRInfinite(
    (_, previous: List<unknown> | null) => {
      const cursor = (previous ?? firstPage)?.next_cursor;
      return cursor ? [cacheKey(first.path), cursor] : null;
    },
    ([, cursor]) => callByName(name, { query: { cursor } }) as Promise<List<unknown>>,
    { ...options, initialSize: 0, revalidateAll: false, revalidateFirstPage: false },
  );
  const data = useMemo(() => {
    const items = [firstPage, ...(later.data ?? [])].flatMap((page) => page?.items ?? []);
    return firstPage && ({ ...firstPage, items } as typeof first.data);
  }, [firstPage, later.data]);
  return {
    ...first,
    data,
    refresh: () => Promise.allSettled([first.refresh(), later.mutate()]),
    loadMore: () => {
      const last = later.data?.at(-1) ?? firstPage;
      if (last?.next_cursor) later.setSize((later.data?.length ?? 0) + 1);
    },
  };
}
