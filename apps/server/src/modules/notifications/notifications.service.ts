import type { Notification, NotificationSettings, Page, UserSummary } from '@riffcue/contracts';

import {
  countUnreadNotifications,
  type NotificationRow,
  selectDisabledTypes,
  selectNotification,
  selectNotifications,
  updateDisabledTypes,
  updateReadState,
} from './notifications.queries';
import { createNotFoundError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import { buildTimePage, decodeTimeCursor } from '../../infra/paging';
import { joinUserSummaries } from '../users';

function buildNotification(
  { mediaUrlSigner }: ServerContext,
  { postCategory, postThumbnailKey, ...fields }: NotificationRow,
  actor: UserSummary,
): Notification {
  const thumbnailUrl = postThumbnailKey && mediaUrlSigner.signUrl(postThumbnailKey);
  return { ...fields, actor, post: postCategory && { category: postCategory, thumbnailUrl } };
}

export function buildNotifications(
  context: ServerContext,
  userId: string,
  rows: NotificationRow[],
): Promise<Notification[]> {
  return joinUserSummaries(
    context,
    userId,
    rows,
    (row) => row.actorId,
    (row, actor) => buildNotification(context, row, actor),
  );
}

export async function listNotifications(
  context: ServerContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Notification>> {
  const rows = await selectNotifications(context.database.read, userId, decodeTimeCursor(cursor));
  const page = buildTimePage(rows);
  return { ...page, items: await buildNotifications(context, userId, page.items) };
}

/** Returns the number of notifications that remain unread. */
export async function markNotificationsRead(
  { database }: ServerContext,
  userId: string,
  throughId: string,
): Promise<number> {
  const newest = await selectNotification(database.read, userId, throughId);
  if (!newest) throw createNotFoundError('Notification', throughId);
  await updateReadState(database.write, userId, newest);
  return countUnreadNotifications(database.read, userId);
}

export async function loadNotificationSettings(
  { database }: ServerContext,
  userId: string,
): Promise<NotificationSettings> {
  const disabledTypes = await selectDisabledTypes(database.read, userId);
  const settings = { follow: true, like: true, comment: true, live: true };
  for (const type of disabledTypes) settings[type] = false;
  return settings;
}

export async function updateNotificationSettings(
  context: ServerContext,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  await updateDisabledTypes(context.database.write, userId, changes);
  return loadNotificationSettings(context, userId);
}
