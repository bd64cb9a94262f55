import type { Notification } from '@riffcue/contracts';

import type { PushGateway } from '@/services/push-gateway';

interface FakePushGateway extends PushGateway {
  /** Delivers notification to the handlers, provided that a token is registered. */
  emitNotification(notification: Notification): void;
}

export function createFakePushGateway(): FakePushGateway {
  const handlers = new Set<(notification: Notification) => void>();
  let isRegistered = false;
  return {
    register() {
      isRegistered = true;
    },
    onNotification(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emitNotification(notification) {
      if (isRegistered) handlers.forEach((handler) => handler(notification));
    },
  };
}
