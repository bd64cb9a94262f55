import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { postSchema } from './posts';
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from './primitives';
import { userSummarySchema } from './users';

export const NOTIFICATION_TYPES = ['follow', 'like', 'comment', 'live'] as const;
const notificationTypeSchema = z.enum(NOTIFICATION_TYPES);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

const notificationSchema = z.object({
  id: idSchema,
  type: notificationTypeSchema,
  actorId: idSchema,
  actor: userSummarySchema,
  /** The actor's id for `follow`, a post id for `like` and `comment`, a session id for `live`. */
  targetId: idSchema,
  post: postSchema.pick({ category: true, thumbnailUrl: true }).nullable(),
  /** The comment's text or the live session's title. */
  text: z.string().nullable(),
  read: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

const notificationSettingsSchema = z.record(notificationTypeSchema, z.boolean());
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export interface NotificationServerEvents {
  notification: (notification: Notification) => void;
}

const unreadCountSchema = z.object({ unreadCount: z.int() });
const settingsResource = {
  path: '/me/notification-settings',
  access: 'account',
  response: z.object({ settings: notificationSettingsSchema }),
} as const;

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'account',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  getUnreadCount: {
    method: 'GET',
    path: '/notifications/unread-count',
    access: 'account',
    response: unreadCountSchema,
  },
  /** Marks the notification `throughId` and all older ones as read. */
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    access: 'account',
    body: z.object({ throughId: idSchema }),
    response: unreadCountSchema,
  },
  getNotificationSettings: { ...settingsResource, method: 'GET' },
  updateNotificationSettings: {
    ...settingsResource,
    method: 'PATCH',
    body: z.partialRecord(notificationTypeSchema, z.boolean()),
  },
} as const satisfies EndpointGroup;
