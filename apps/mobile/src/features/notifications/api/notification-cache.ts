import type { EndpointName, Notification, NotificationType } from '@riffcue/contracts';

import {
  callApi,
  getQueryKey,
  invalidateEndpoints,
  prependPagedItem,
  queryClient,
  updatePagedItems,
} from '@/api';

const LIST_KEY = getQueryKey('listNotifications');

/** The queries whose data the event behind a notification has changed. */
const AFFECTED_ENDPOINT_NAMES: Record<NotificationType, EndpointName[]> = {
  follow: ['getCurrentUser', 'getUser', 'listFollowers'],
  like: ['getPost'],
  comment: ['getPost', 'listComments'],
  live: ['getUser'],
};

export function storeNotification(notification: Notification): void {
  const isListFetching = queryClient.isFetching({ queryKey: LIST_KEY }) > 0;
  prependPagedItem(LIST_KEY, notification);
  // The response of a fetch in progress may predate the notification.
  if (isListFetching) void invalidateEndpoints('listNotifications');
  void invalidateEndpoints('getUnreadCount', ...AFFECTED_ENDPOINT_NAMES[notification.type]);
}

/** Marks newest and every older notification as read. */
export async function markNotificationsRead(newest: Notification): Promise<void> {
  await callApi('markNotificationsRead', { body: { throughId: newest.id } });
  const newestTimeMs = Date.parse(newest.createdAt);
  updatePagedItems<Notification>(LIST_KEY, (item) =>
    Date.parse(item.createdAt) <= newestTimeMs ? { ...item, read: true } : item,
  );
  await invalidateEndpoints('getUnreadCount');
}
