import type {
  Category,
  Notification,
  NotificationSettings,
  NotificationType,
} from '@riffcue/contracts';

import type { Queryable } from '../../infra/database/database';
import { PAGE_QUERY_LIMIT, type TimeCursor } from '../../infra/paging';

export interface NotificationRow extends Omit<Notification, 'actor' | 'post'> {
  postCategory: Category | null;
  postThumbnailKey: string | null;
}

/** Counting stops here, since the badge shows "99+". */
const MAX_UNREAD_COUNT = 100;

const SELECT_VISIBLE_NOTIFICATIONS = `
  SELECT notifications.id, type, actor_id AS "actorId",
    coalesce(notifications.post_id, live_session_id, actor_id) AS "targetId",
    posts.category AS "postCategory", posts.thumbnail_key AS "postThumbnailKey",
    coalesce(comments.text, live_title) AS text, is_read AS read,
    notifications.created_at AS "createdAt"
  FROM notifications
  LEFT JOIN posts ON posts.id = notifications.post_id
  LEFT JOIN comments ON comments.id = comment_id
  WHERE user_id = $1 AND is_user_visible($1, actor_id)`;

export async function selectNotifications(
  queryable: Queryable,
  userId: string,
  cursor: TimeCursor,
): Promise<NotificationRow[]> {
  const { rows } = await queryable.query<NotificationRow>(
    `${SELECT_VISIBLE_NOTIFICATIONS} AND (notifications.created_at, notifications.id) < ($2, $3)
     ORDER BY notifications.created_at DESC, notifications.id DESC LIMIT $4`,
    [userId, cursor.createdAt, cursor.id, PAGE_QUERY_LIMIT],
  );
  return rows;
}

export async function selectNotification(
  queryable: Queryable,
  userId: string,
  notificationId: string,
): Promise<NotificationRow | undefined> {
  const { rows } = await queryable.query<NotificationRow>({
    name: 'select_notification',
    text: `${SELECT_VISIBLE_NOTIFICATIONS} AND notifications.id = $2`,
    values: [userId, notificationId],
  });
  return rows[0];
}

export async function countUnreadNotifications(
  queryable: Queryable,
  userId: string,
): Promise<number> {
  const { rows } = await queryable.query(
    `SELECT FROM notifications
     WHERE user_id = $1 AND NOT is_read AND is_user_visible($1, actor_id) LIMIT $2`,
    [userId, MAX_UNREAD_COUNT],
  );
  return rows.length;
}

/** Marks the notification at newest and all older ones as read. */
export async function updateReadState(
  queryable: Queryable,
  userId: string,
  newest: TimeCursor,
): Promise<void> {
  await queryable.query(
    `UPDATE notifications SET is_read = true
     WHERE user_id = $1 AND NOT is_read AND (created_at, id) <= ($2, $3)`,
    [userId, newest.createdAt, newest.id],
  );
}

export async function deleteCommentNotification(
  queryable: Queryable,
  commentId: string,
): Promise<void> {
  await queryable.query('DELETE FROM notifications WHERE comment_id = $1', [commentId]);
}

export async function selectDisabledTypes(
  queryable: Queryable,
  userId: string,
): Promise<NotificationType[]> {
  const { rows } = await queryable.query<{ type: NotificationType }>(
    'SELECT type FROM disabled_notification_types WHERE user_id = $1',
    [userId],
  );
  return rows.map(({ type }) => type);
}

export async function updateDisabledTypes(
  queryable: Queryable,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<void> {
  await queryable.query(
    `WITH enabled AS (
       DELETE FROM disabled_notification_types WHERE user_id = $1 AND $2::jsonb -> type = 'true'
     )
     INSERT INTO disabled_notification_types (user_id, type)
     SELECT $1, key FROM jsonb_each($2) WHERE value = 'false'
     ON CONFLICT DO NOTHING`,
    [userId, changes],
  );
}
