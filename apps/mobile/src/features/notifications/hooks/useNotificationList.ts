import { useIsFocused } from '@react-navigation/native';
import type { Notification } from '@riffcue/contracts';
import { useEffect, useState } from 'react';

import { invalidateEndpoints, type PagedQuery, usePagedQuery } from '@/api';
import { useIsInBackground } from '@/lib/useIsInBackground';

import { markNotificationsRead } from '../api/notification-cache';

interface NotificationList {
  query: PagedQuery<Notification>;
  /** How many leading items were unread at some point of this visit. */
  newCount: number;
}

/** Loads the notifications on each visit, and marks them as read while they are on screen. */
export function useNotificationList(): NotificationList {
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  const query = usePagedQuery('listNotifications', {}, { enabled: isFocused, staleTime: 0 });
  const { items } = query;
  const [seenIds, setSeenIds] = useState<ReadonlySet<string>>(new Set());
  const isCurrent = isFocused && !isInBackground && query.isSuccess && query.fetchStatus === 'idle';

  useEffect(() => {
    if (!isCurrent) return;
    const [newest] = items;
    const unreadIds = items.filter(({ read }) => !read).map(({ id }) => id);
    if (!newest || unreadIds.length === 0) {
      // The badge may still count a notification whose target has been deleted.
      void invalidateEndpoints('getUnreadCount');
      return;
    }
    setSeenIds((ids) => new Set([...ids, ...unreadIds]));
    // After a failure they stay unread, and the next fetch leads here again.
    markNotificationsRead(newest).catch(() => undefined);
  }, [isCurrent, items]);

  useEffect(() => {
    if (!isFocused) setSeenIds(new Set());
  }, [isFocused]);

  return { query, newCount: items.findLastIndex(({ id, read }) => !read || seenIds.has(id)) + 1 };
}
