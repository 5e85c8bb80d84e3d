import type { List } from '@food-basket/api';
import useSWR, { type SWRConfiguration } from 'swr';
import { type Answer, call, type Name, type Request } from './client.ts';

export type ListName = { [N in Name]: Answer<N> extends List<unknown> ? N : never }[Name];
export type Item<N extends Name> = Answer<N> extends List<infer T> ? T : never;
export type ReadOptions = Pick<
  SWRConfiguration,
  'refreshInterval' | 'keepPreviousData' | 'revalidateOnFocus'
>;

/** For what others change while a page stays open, such as orders. */
export const LIVE: ReadOptions = { refreshInterval: 5000 };

/** An endpoint's answer, read again after every write. A null request waits. */
export function useRead<N extends Name>(
  name: N,
  request: Request<N> | null,
  options?: ReadOptions,
) {
  return useSWR<Answer<N>>(
    request && [name, request],
    () => call(name, request as Request<N>),
    options,
  );
}

/** The items of a list that comes whole in one page. */
export function useList<N extends ListName>(
  name: N,
  request: Request<N> | null,
  options?: ReadOptions,
) {
  const { data, error, mutate } = useRead(name, request, options);
  return { data: (data as List<Item<N>> | undefined)?.items, error, mutate: () => mutate() };
}
