import type { PushGateway } from '@/services/push-gateway';

import { connectSocket, getSocket } from './socket';

/** Delivers notifications over the app's own socket, and so only while the app is open. */
export function createSocketPushGateway(): PushGateway {
  return {
    register: connectSocket,
    onNotification(handler) {
      getSocket().on('notification', handler);
      return () => {
        getSocket().off('notification', handler);
      };
    },
  };
}
