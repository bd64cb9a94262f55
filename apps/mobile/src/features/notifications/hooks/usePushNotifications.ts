import type { Notification } from '@riffcue/contracts';
import { useEffect } from 'react';

import { getAuthToken, getSocket, invalidateEndpoints } from '@/api';
import { useLatestCallback } from '@/lib/useLatestCallback';
import { getServices } from '@/services';

import { storeNotification } from '../api/notification-cache';

function refetchMissedNotifications(): void {
  void invalidateEndpoints('getUnreadCount', 'listNotifications');
}

/** Registers with the PushGateway, caches each notification and passes it to onNotification. */
export function usePushNotifications(onNotification: (notification: Notification) => void): void {
  const { pushGateway } = getServices();
  const handleNotification = useLatestCallback((notification: Notification) => {
    storeNotification(notification);
    onNotification(notification);
  });

  useEffect(() => {
    const token = getAuthToken();
    if (token) pushGateway.register(token);
    return pushGateway.onNotification(handleNotification);
  }, [pushGateway, handleNotification]);

  useEffect(() => {
    getSocket().on('connect', refetchMissedNotifications);
    return () => void getSocket().off('connect', refetchMissedNotifications);
  }, []);
}
