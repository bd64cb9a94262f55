import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';

import { getSocket, probeServer, setIsOnline } from '@/api';

import { startCachePersistence } from '../store/cache-persistence';
import { startToggleQueue } from '../store/toggle-queue';

/** Detects a lost or regained connection without waiting for a request to fail. */
function watchConnection(): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) void probeServer();
    else setIsOnline(false);
  });
  getSocket().on('connect_error', probeServer);
  return () => {
    subscription.remove();
    getSocket().off('connect_error', probeServer);
  };
}

export function useOfflineSync(): void {
  useEffect(watchConnection, []);
  useEffect(startCachePersistence, []);
  useEffect(startToggleQueue, []);
}
