import type { Notification, NotificationSettings, Page } from '@riffcue/contracts';

import {
  findNotification,
  type NotificationRow,
  selectDisabledTypes,
  selectNotifications,
  updateReadState,
} from './notifications.queries';
import { ApiError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import { buildTimePage, decodeTimeCursor } from '../../infra/paging';
import { loadUserSummaries } from '../users';

export async function buildNotifications(
  context: ServerContext,
  userId: string,
  rows: NotificationRow[],
): Promise<Notification[]> {
  const actorIds = rows.map(({ actorId }) => actorId);
  const actorById = await loadUserSummaries(context, userId, actorIds);
  return rows.flatMap(({ postCategory, postThumbnailKey, ...fields }) => {
    const actor = actorById.get(fields.actorId);
    const thumbnailUrl = postThumbnailKey && context.mediaUrlSigner.signUrl(postThumbnailKey);
    const post = postCategory && { category: postCategory, thumbnailUrl };
    return actor ? [{ ...fields, actor, post }] : [];
  });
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

export async function markNotificationsRead(
  { database }: ServerContext,
  userId: string,
  throughId: string,
): Promise<void> {
  const newest = await findNotification(database.read, userId, throughId);
  if (!newest) throw new ApiError('not_found', `notification ${throughId} does not exist`);
  await updateReadState(database.write, userId, newest);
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
