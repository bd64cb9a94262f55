import { useEffect } from 'react';

import { connectSocket, disconnectSocket, getAuthToken, useApiQuery } from '@/api';

import { setCurrentUser, useSessionStore } from '../store/session-store';

/** While signed in, keeps the socket connected and the user equal to the `getCurrentUser` query. */
export function useSessionSync(): void {
  const userId = useSessionStore((state) => state.user?.id);
  const { data } = useApiQuery('getCurrentUser', {}, { enabled: userId !== undefined });

  useEffect(() => {
    if (data) setCurrentUser(data.user);
  }, [data]);

  useEffect(() => {
    const token = getAuthToken();
    if (!userId || !token) return;
    connectSocket(token);
    return disconnectSocket;
  }, [userId]);
}
