import type { Post } from '@riffcue/contracts';

import {
  getIsOnline,
  getQueryKey,
  type PagedData,
  type PagedQuery,
  queryClient,
  usePagedQuery,
} from '@/api';

const ENDPOINT_NAMES = { following: 'listFollowingFeed', discover: 'listDiscoverFeed' } as const;

export type FeedName = keyof typeof ENDPOINT_NAMES;

/** Automatic refetches are off because they would reorder the posts around the one on screen. */
export function useFeedQuery(feedName: FeedName): PagedQuery<Post> {
  return usePagedQuery(
    ENDPOINT_NAMES[feedName],
    {},
    { refetchOnWindowFocus: false, refetchOnReconnect: false },
  );
}

/** When online, keeps only the first page, so that the next refetch is one request. */
export function dropLaterPages(feedName: FeedName): void {
  queryClient.setQueryData<PagedData<Post>>(getQueryKey(ENDPOINT_NAMES[feedName]), (data) =>
    data && data.pages.length > 1 && getIsOnline()
      ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
      : undefined,
  );
}
