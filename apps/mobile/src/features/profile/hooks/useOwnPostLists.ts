import { useIsFocused } from '@react-navigation/native';
import type { Post } from '@riffcue/contracts';
import { useEffect } from 'react';

import { invalidateEndpoints, type PagedQuery, usePagedQuery } from '@/api';
import { getStatusPollInterval } from '@/features/posts';
import { usePostsWithJobStatus } from '@/features/uploads';

/**
 * Returns the lists of the signed-in user's profile. The tab stays mounted, so gaining focus
 * refetches stale lists and the counters.
 */
export function useOwnPostLists(userId: string): Record<'posts' | 'saved', PagedQuery<Post>> {
  const isFocused = useIsFocused();
  const saved = usePagedQuery('listSavedPosts', {}, { enabled: isFocused });
  const posts = usePagedQuery(
    'listUserPosts',
    { params: { id: userId } },
    {
      enabled: isFocused,
      refetchInterval: ({ state }) => getStatusPollInterval(state.data?.pages[0]?.items ?? []),
    },
  );

  // A change means that a post was published or discarded, which may change postCount.
  const unpublishedCount = posts.items.filter((post) => post.status !== 'published').length;
  useEffect(() => {
    if (isFocused) void invalidateEndpoints('getCurrentUser');
  }, [isFocused, unpublishedCount]);

  const items = usePostsWithJobStatus(posts.items);
  return { posts: { ...posts, items }, saved };
}
