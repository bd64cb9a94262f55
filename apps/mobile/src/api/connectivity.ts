import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { useSyncExternalStore } from 'react';

import { getServices } from '@/services';

const PROBE_INTERVAL_MS = 3000;
const PROBE_TIMEOUT_MS = 10_000;

let probeTimer: ReturnType<typeof setTimeout> | undefined;

/** Returns whether the server is reachable. */
export function getIsOnline(): boolean {
  return onlineManager.isOnline();
}

/** Returns a function that removes listener. */
export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, getIsOnline);
}

/** Pauses or resumes queries. While offline, the server is probed until it responds. */
export function setIsOnline(isOnline: boolean): void {
  if (isOnline) {
    clearTimeout(probeTimer);
    probeTimer = undefined;
  } else {
    probeTimer ??= setTimeout(() => {
      probeTimer = undefined;
      void probeServer();
    }, PROBE_INTERVAL_MS);
  }
  onlineManager.setOnline(isOnline);
}

export async function probeServer(): Promise<void> {
  const isReachable = await axios
    .get(`${getServices().apiUrl}/health`, { timeout: PROBE_TIMEOUT_MS })
    .then(
      () => true,
      () => false,
    );
  setIsOnline(isReachable);
}
