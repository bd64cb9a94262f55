import type { UserSummary } from '@riffcue/contracts';

import {
  callApi,
  getErrorMessage,
  getQueryKey,
  invalidateEndpoints,
  queryClient,
  updatePagedItems,
} from '@/api';
import { confirmAction, showToast } from '@/components/ui';
import { removeCachedUser } from '@/features/posts';

async function evictBlockedUser(userId: string): Promise<void> {
  // A response in progress may predate the block, so those queries are fetched again.
  const fetchingQueries = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
  await queryClient.cancelQueries({ fetchStatus: 'fetching' });
  removeCachedUser(queryClient, userId);
  void queryClient.invalidateQueries({ predicate: (query) => fetchingQueries.includes(query) });
  void invalidateEndpoints(
    'getCurrentUser',
    'getUnreadCount',
    'listBlockedUsers',
    'listNotifications',
  );
}

/** Asks for confirmation, then blocks the user. Calls onBlocked before they leave the cache. */
export async function blockUser(
  { id, handle }: Pick<UserSummary, 'id' | 'handle'>,
  onBlocked: () => void,
): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Block @${handle}?`,
    message:
      'You won’t see each other’s posts, comments or live jams, and you both stop following. We won’t tell them.',
    confirmLabel: 'Block',
  });
  if (!isConfirmed) return;
  try {
    await callApi('blockUser', { params: { id } });
  } catch (error) {
    return showToast(getErrorMessage(error), 'error');
  }
  onBlocked();
  await evictBlockedUser(id);
  showToast(`Blocked @${handle}`, 'success');
}

export async function unblockUser(userId: string): Promise<void> {
  await callApi('unblockUser', { params: { id: userId } });
  updatePagedItems<UserSummary>(getQueryKey('listBlockedUsers'), (user) =>
    user.id === userId ? null : user,
  );
  // Any list may hold the user or their content again.
  void queryClient.invalidateQueries();
}
