import type { LiveClientEvents, LiveServerEvents } from './live';
import type { NotificationServerEvents } from './notifications';

export type ServerToClientEvents = LiveServerEvents & NotificationServerEvents;
export type ClientToServerEvents = LiveClientEvents;
