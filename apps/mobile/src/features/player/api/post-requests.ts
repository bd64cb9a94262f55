import { callApi, getErrorMessage, hasErrorCode, queryClient } from '@/api';
import { confirmAction, showToast } from '@/components/ui';
import { removeCachedPost, updateCachedPost } from '@/features/posts';
import { handleMissingPost } from '@/features/reactions';
import { discardPostJob } from '@/features/uploads';

/** Replaces the post's signed media URLs in every cached copy, or removes a deleted post. */
export async function refreshPostMedia(postId: string): Promise<void> {
  try {
    const { post } = await callApi('getPost', { params: { id: postId } });
    const { videoUrl, thumbnailUrl } = post;
    updateCachedPost(queryClient, postId, () => ({ videoUrl, thumbnailUrl }));
  } catch (error) {
    // After any other failure, the video keeps showing its own error state.
    if (hasErrorCode(error, 'not_found')) handleMissingPost(postId);
  }
}

/** Asks for confirmation, then deletes the post. Calls onDeleted before it leaves the cache. */
export async function deletePost(postId: string, onDeleted?: () => void): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete this post?',
    message: 'Its video, chords, likes and comments go with it. This can’t be undone.',
    confirmLabel: 'Delete',
  });
  if (!isConfirmed) return;
  try {
    await callApi('deletePost', { params: { id: postId } });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) return showToast(getErrorMessage(error), 'error');
  }
  onDeleted?.();
  removeCachedPost(queryClient, postId);
  showToast('Post deleted', 'success');
  await discardPostJob(postId);
}
