import { countUnreadNotifications, updateDisabledTypes } from './notifications.queries';
import {
  listNotifications,
  loadNotificationSettings,
  markNotificationsRead,
} from './notifications.service';
import type { ServerContext } from '../../infra/context';
import { defineRoute, type Route } from '../../infra/http/route';

export function createNotificationRoutes(context: ServerContext): Route[] {
  const { database } = context;
  return [
    defineRoute('listNotifications', ({ userId, query }) =>
      listNotifications(context, userId, query.cursor),
    ),
    defineRoute('getUnreadCount', async ({ userId }) => ({
      unreadCount: await countUnreadNotifications(database.read, userId),
    })),
    defineRoute('markNotificationsRead', async ({ userId, body }) => {
      await markNotificationsRead(context, userId, body.throughId);
      return { unreadCount: await countUnreadNotifications(database.read, userId) };
    }),
    defineRoute('getNotificationSettings', async ({ userId }) => ({
      settings: await loadNotificationSettings(context, userId),
    })),
    defineRoute('updateNotificationSettings', async ({ userId, body }) => {
      await updateDisabledTypes(database.write, userId, body);
      return { settings: await loadNotificationSettings(context, userId) };
    }),
  ];
}
