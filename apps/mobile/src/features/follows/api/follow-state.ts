import type { UserSummary } from '@riffcue/contracts';

import { callApi, getQueryKey, invalidateEndpoints, queryClient, updatePagedItems } from '@/api';
import { queueToggle, registerToggleHandler } from '@/features/offline';
import { removeCachedUser, updateCachedUser } from '@/features/posts';

/** Adds step to a counter in each cached profile of userId. Summaries have no counters. */
function adjustCount(
  userId: string,
  counter: 'followerCount' | 'followingCount',
  step: number,
): void {
  updateCachedUser(queryClient, userId, (user) =>
    user[counter] === undefined ? {} : { [counter]: Math.max(0, user[counter] + step) },
  );
}

registerToggleHandler('follow', {
  apply(userId, isFollowing) {
    updateCachedUser(queryClient, userId, (user) =>
      user.isFollowing === isFollowing || user.followerCount === undefined
        ? { isFollowing }
        : { isFollowing, followerCount: user.followerCount + (isFollowing ? 1 : -1) },
    );
  },
  onSynced() {
    void invalidateEndpoints('listFollowingFeed', 'getCurrentUser');
    // An open list keeps its rows, so that an accidental unfollow can be undone.
    for (const name of ['listFollowers', 'listFollowing', 'listSuggestedUsers'] as const) {
      void queryClient.invalidateQueries({ queryKey: getQueryKey(name), refetchType: 'none' });
    }
  },
  onTargetMissing(userId) {
    removeCachedUser(queryClient, userId);
    void invalidateEndpoints('getCurrentUser');
  },
});

/** Updates every cached copy of both users at once, and sends the change when online. */
export function toggleFollow(currentUserId: string, user: UserSummary): void {
  adjustCount(currentUserId, 'followingCount', user.isFollowing ? -1 : 1);
  queueToggle({ kind: 'follow', targetId: user.id, isActive: !user.isFollowing });
}

export async function removeFollower(currentUserId: string, followerId: string): Promise<void> {
  await callApi('removeFollower', { params: { id: followerId } });
  updateCachedUser(queryClient, followerId, () => ({ isFollower: false }));
  adjustCount(followerId, 'followingCount', -1);
  adjustCount(currentUserId, 'followerCount', -1);
  // Each search text has a list of its own.
  const queryKey = getQueryKey('listFollowers', { params: { id: currentUserId } });
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    updatePagedItems<UserSummary>(query.queryKey, (user) => (user.id === followerId ? null : user));
  }
  void invalidateEndpoints('listFollowing');
}
