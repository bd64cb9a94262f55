import type { Notification } from '@riffcue/contracts';

export interface PushGateway {
  /** Starts delivery for the account that the session token belongs to. */
  register(token: string): void;
  /** Returns a function that removes handler. */
  onNotification(handler: (notification: Notification) => void): () => void;
}
