import type { Post } from '@riffcue/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode, queryClient, useApiQuery } from '@/api';

import { findCachedPost, removeCachedPost, updateCachedPost } from '../api/entity-cache';

const STATUS_POLL_INTERVAL_MS = 2_000;
/** How soon a viewer who keeps a post open learns that it was edited or deleted. */
const OPEN_POST_POLL_INTERVAL_MS = 20_000;

/** Returns the `refetchInterval` of a query that holds posts: it polls until none is in progress. */
export function getStatusPollInterval(posts: readonly Post[]): number | false {
  const isInProgress = posts.some(
    ({ status }) => status === 'uploading' || status === 'processing',
  );
  return isInProgress && STATUS_POLL_INTERVAL_MS;
}

/**
 * Starts from any cached copy of the post, and updates all of them from the response. A deleted
 * post has no data and a `not_found` error.
 */
export function usePost(postId: string): UseQueryResult<{ post: Post }> {
  const query = useApiQuery(
    'getPost',
    { params: { id: postId } },
    {
      initialData: () => {
        const post = findCachedPost(queryClient, postId);
        return post && { post };
      },
      refetchOnMount: 'always',
      refetchInterval: ({ state }) =>
        getStatusPollInterval(state.data ? [state.data.post] : []) ||
        (state.data !== undefined && OPEN_POST_POLL_INTERVAL_MS),
    },
  );

  const isDeleted = hasErrorCode(query.error, 'not_found');
  useEffect(() => {
    if (isDeleted) removeCachedPost(queryClient, postId);
  }, [isDeleted, postId]);

  const fetchTimeMs = query.isFetchedAfterMount && query.isSuccess ? query.dataUpdatedAt : null;
  useEffect(() => {
    const newestPost = fetchTimeMs === null ? undefined : findCachedPost(queryClient, postId);
    if (newestPost) updateCachedPost(queryClient, postId, () => newestPost);
  }, [fetchTimeMs, postId]);

  return query;
}
