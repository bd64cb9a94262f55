import type { NotificationServerEvents } from './notifications';

export type ServerToClientEvents = NotificationServerEvents;
export type ClientToServerEvents = Record<never, never>;
