import { countUnreadNotifications } from './notifications.queries';
import {
  listNotifications,
  loadNotificationSettings,
  markNotificationsRead,
  updateNotificationSettings,
} from './notifications.service';
import type { ServerContext } from '../../infra/context';
import { defineRoute, type Route } from '../../infra/http/route';

export function createNotificationRoutes(context: ServerContext): Route[] {
  return [
    defineRoute('listNotifications', ({ userId, query }) =>
      listNotifications(context, userId, query.cursor),
    ),
    defineRoute('getUnreadCount', async ({ userId }) => ({
      unreadCount: await countUnreadNotifications(context.database.read, userId),
    })),
    defineRoute('markNotificationsRead', async ({ userId, body }) => ({
      unreadCount: await markNotificationsRead(context, userId, body.throughId),
    })),
    defineRoute('getNotificationSettings', async ({ userId }) => ({
      settings: await loadNotificationSettings(context, userId),
    })),
    defineRoute('updateNotificationSettings', async ({ userId, body }) => ({
      settings: await updateNotificationSettings(context, userId, body),
    })),
  ];
}
