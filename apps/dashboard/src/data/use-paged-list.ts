import type { AnyRequest, List } from '@food-basket/api';
import { useWindowEvent } from '@mantine/hooks';
import { useCallback, useMemo } from 'react';
import useSWRInfinite from 'swr/infinite';
import { call, type Request } from './client.ts';
import type { Item, ListName, ReadOptions } from './use-read.ts';
import { WRITTEN } from './use-write.ts';

export interface Paging<Row> {
  hasMore: boolean;
  loadMore: () => void;
  /** Every row of every page, for an export. */
  loadAll: () => Promise<Row[]>;
}

async function readPage<N extends ListName>(name: N, request: Request<N>, cursor?: string) {
  const query = { ...(request as AnyRequest).query, cursor };
  return (await call(name, { ...request, query })) as List<Item<N>>;
}

async function readAll<N extends ListName>(name: N, request: Request<N>) {
  let page = await readPage(name, request);
  const items = [...page.items];
  while (page.next_cursor) {
    page = await readPage(name, request, page.next_cursor);
    items.push(...page.items);
  }
  return items;
}

/** A long list, a page at a time. Give `paging` to `DataTable`. */
export function usePagedList<N extends ListName>(
  name: N,
  request: Request<N>,
  options?: ReadOptions,
) {
  const {
    data: pages,
    error,
    mutate,
    setSize,
  } = useSWRInfinite(
    (_, previous: List<Item<N>> | null) =>
      previous?.next_cursor === null ? null : { name, request, cursor: previous?.next_cursor },
    (key) => readPage(key.name, key.request, key.cursor),
    { keepPreviousData: true, revalidateOnMount: true, ...options },
  );
  // swr's global refresh passes over paged lists.
  useWindowEvent(WRITTEN, () => mutate());

  const loaded = pages?.length ?? 0;
  const paging: Paging<Item<N>> = {
    hasMore: Boolean(pages?.at(-1)?.next_cursor),
    loadMore: useCallback(() => void setSize(loaded + 1), [setSize, loaded]),
    loadAll: () => readAll(name, request),
  };
  const data = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  return { data, error, mutate: () => mutate(), paging };
}
