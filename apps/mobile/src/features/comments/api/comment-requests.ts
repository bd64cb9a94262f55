import type { Comment } from '@riffcue/contracts';
import type { QueryKey } from '@tanstack/react-query';

import {
  callApi,
  getQueryKey,
  hasErrorCode,
  prependPagedItem,
  queryClient,
  updatePagedItems,
} from '@/api';
import { updateCachedPost } from '@/features/posts';
import { handleMissingPost } from '@/features/reactions';

import type { CommentDraft } from '../store/comment-drafts';

/** Copies the server's commentCount into every cached copy of the post. */
export async function refreshCommentCount(postId: string): Promise<void> {
  try {
    const { post } = await callApi('getPost', { params: { id: postId } });
    updateCachedPost(queryClient, postId, () => ({ commentCount: post.commentCount }));
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) handleMissingPost(postId);
  }
}

function updateCommentList(postId: string, updateCache: (queryKey: QueryKey) => void): void {
  const queryKey = getQueryKey('listComments', { params: { id: postId } });
  const state = queryClient.getQueryState(queryKey);
  updateCache(queryKey);
  // A list that has not loaded lacks the change, and a fetch in progress may predate it.
  if (!state?.data || state.fetchStatus !== 'idle') {
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }
  void refreshCommentCount(postId);
}

export async function createComment(
  postId: string,
  { text, idempotencyKey }: CommentDraft,
): Promise<void> {
  const { comment } = await callApi(
    'createComment',
    { params: { id: postId }, body: { text } },
    { idempotencyKey },
  );
  updateCommentList(postId, (queryKey) => prependPagedItem(queryKey, comment));
}

/** Deletes the comment when isAuthor, and otherwise hides its text as the post's owner. */
export async function removeComment({ id, postId }: Comment, isAuthor: boolean): Promise<void> {
  let isDeleted = isAuthor;
  try {
    await callApi('deleteComment', { params: { id } });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    isDeleted = true;
  }
  updateCommentList(postId, (queryKey) =>
    updatePagedItems<Comment>(queryKey, (comment) => {
      if (comment.id !== id) return comment;
      return isDeleted ? null : { ...comment, text: '', deleted: true };
    }),
  );
}
