import type { EndpointName, Page } from '@riffcue/contracts';
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useLatestCallback } from '@/lib/useLatestCallback';

import { type ApiArguments, type ApiResponse, type RequestInput, sendRequest } from './client';
import { getQueryKey } from './query-client';

type PagedEndpointName = {
  [Name in EndpointName]: ApiResponse<Name> extends Page<{ id: string }> ? Name : never;
}[EndpointName];

type PageItem<Name extends PagedEndpointName> =
  ApiResponse<Name> extends Page<infer Item extends { id: string }> ? Item : never;

type PagedQueryOptions<Item> = Omit<
  UseInfiniteQueryOptions<Page<Item>, Error, PagedData<Item>, QueryKey, string | undefined>,
  'queryKey' | 'queryFn' | 'initialPageParam' | 'getNextPageParam'
>;

/** The shape of a paged query in the cache. */
export type PagedData<Item> = InfiniteData<Page<Item>>;

export type PagedQuery<Item> = UseInfiniteQueryResult<PagedData<Item>> & {
  /** The items of all loaded pages, each id once. */
  items: Item[];
  /** Fetches the next page, if there is one, after any fetch in progress. */
  loadNextPage: () => void;
};

export function usePagedQuery<Name extends PagedEndpointName>(
  name: Name,
  ...[input, options]: ApiArguments<Name, PagedQueryOptions<PageItem<Name>>>
): PagedQuery<PageItem<Name>> {
  const query = useInfiniteQuery<
    Page<PageItem<Name>>,
    Error,
    PagedData<PageItem<Name>>,
    QueryKey,
    string | undefined
  >({
    queryKey: getQueryKey(name, input),
    queryFn: ({ pageParam: cursor, signal }) => {
      // Every ApiInput has this shape, which TypeScript cannot derive for a generic name.
      const request = input as RequestInput | undefined;
      return sendRequest(name, { ...request, query: { ...request?.query, cursor } }, { signal });
    },
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });

  const items = useMemo(() => {
    const allItems = query.data?.pages.flatMap((page) => page.items) ?? [];
    return [...new Map(allItems.map((item) => [item.id, item])).values()];
  }, [query.data]);

  const loadNextPage = useLatestCallback(async () => {
    if (!query.hasNextPage) return;
    // During a refetch, the first call only joins that refetch.
    if (query.isRefetching) await query.fetchNextPage({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  });

  return { ...query, items, loadNextPage };
}
