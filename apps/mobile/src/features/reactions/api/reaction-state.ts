import type { Post } from '@riffcue/contracts';

import {
  getQueryKey,
  invalidateEndpoints,
  prependPagedItem,
  queryClient,
  updatePagedItems,
} from '@/api';
import { showToast } from '@/components/ui';
import { queueToggle, registerToggleHandler } from '@/features/offline';
import { removeCachedPost, updateCachedPost } from '@/features/posts';

/** Removes a post that the server no longer has from every list, and tells the user. */
export function handleMissingPost(postId: string): void {
  removeCachedPost(queryClient, postId);
  showToast('This post is gone');
}

registerToggleHandler('like', {
  apply(postId, isLiked) {
    updateCachedPost(queryClient, postId, (post) =>
      post.isLiked === isLiked ? {} : { isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) },
    );
  },
  onTargetMissing: handleMissingPost,
});

registerToggleHandler('save', {
  apply(postId, isSaved) {
    const savedPostsKey = getQueryKey('listSavedPosts');
    let cachedPost: Post | undefined;
    updateCachedPost(queryClient, postId, (post) => {
      cachedPost = post;
      return { isSaved };
    });
    if (!isSaved)
      updatePagedItems<Post>(savedPostsKey, (post) => (post.id === postId ? null : post));
    else if (cachedPost) prependPagedItem<Post>(savedPostsKey, { ...cachedPost, isSaved });
  },
  onSynced: () => void invalidateEndpoints('listSavedPosts'),
  onTargetMissing: handleMissingPost,
});

export function setPostLiked(postId: string, isLiked: boolean): void {
  queueToggle({ kind: 'like', targetId: postId, isActive: isLiked });
}

export function setPostSaved(postId: string, isSaved: boolean): void {
  queueToggle({ kind: 'save', targetId: postId, isActive: isSaved });
}
