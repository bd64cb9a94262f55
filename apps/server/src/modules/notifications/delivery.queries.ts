import type { NotificationType } from '@riffcue/contracts';

import type { Queryable } from '../../infra/database/database';
import type { TimeCursor } from '../../infra/paging';

export interface NewNotification {
  type: Exclude<NotificationType, 'live'>;
  /** The recipient. */
  userId: string;
  actorId: string;
  postId?: string;
  commentId?: string;
}

export interface LiveAnnouncement {
  hostId: string;
  sessionId: string;
  title: string;
}

interface FollowerRow extends TimeCursor {
  isFollowedByHost: boolean;
}

/** Returns the new id, or undefined when the recipient is not to be notified. */
export async function insertNotification(
  transaction: Queryable,
  { type, userId, actorId, postId, commentId }: NewNotification,
): Promise<string | undefined> {
  const { rows } = await transaction.query<{ id: string }>({
    name: 'insert_notification',
    text: `INSERT INTO notifications (user_id, actor_id, type, post_id, comment_id)
     SELECT $1, $2, $3::text, $4, $5
     WHERE is_user_visible($1, $2) AND $1 <> $2
       AND NOT EXISTS (SELECT FROM disabled_notification_types WHERE user_id = $1 AND type = $3)
     ON CONFLICT DO NOTHING RETURNING id`,
    values: [userId, actorId, type, postId, commentId],
  });
  return rows[0]?.id;
}

/** Returns up to batchSize followers of hostId who followed before cursor, newest first. */
export async function selectFollowerBatch(
  queryable: Queryable,
  hostId: string,
  cursor: TimeCursor,
  batchSize: number,
): Promise<FollowerRow[]> {
  const { rows } = await queryable.query<FollowerRow>(
    `SELECT follower_id AS id, created_at AS "createdAt",
       EXISTS (
         SELECT FROM follows AS host_follows
         WHERE host_follows.follower_id = $1 AND host_follows.followee_id = follows.follower_id
       ) AS "isFollowedByHost"
     FROM follows
     WHERE followee_id = $1 AND (created_at, follower_id) < ($2, $3) AND is_user_visible(NULL, $1)
     ORDER BY created_at DESC, follower_id DESC LIMIT $4`,
    [hostId, cursor.createdAt, cursor.id, batchSize],
  );
  return rows;
}

/** Returns those of userIds who have `live` notifications on and were not notified before. */
export async function insertLiveNotifications(
  transaction: Queryable,
  { hostId, sessionId, title }: LiveAnnouncement,
  userIds: string[],
): Promise<Set<string>> {
  const { rows } = await transaction.query<{ userId: string }>(
    `INSERT INTO notifications (id, user_id, actor_id, type, live_session_id, live_title)
     SELECT $2, recipient_id, $1, 'live', $2, $3 FROM unnest($4::uuid[]) AS recipient_id
     WHERE NOT EXISTS (
       SELECT FROM disabled_notification_types WHERE user_id = recipient_id AND type = 'live'
     )
     ON CONFLICT DO NOTHING RETURNING user_id AS "userId"`,
    [hostId, sessionId, title, userIds],
  );
  return new Set(rows.map(({ userId }) => userId));
}
