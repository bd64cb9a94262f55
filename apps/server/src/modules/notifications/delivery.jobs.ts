import { idSchema } from '@riffcue/contracts';
import { z } from 'zod';

import {
  insertLiveNotifications,
  insertNotification,
  type LiveAnnouncement,
  type NewNotification,
  selectFollowerBatch,
} from './delivery.queries';
import { selectNotification } from './notifications.queries';
import { buildNotifications } from './notifications.service';
import type { ServerContext } from '../../infra/context';
import type { Queryable } from '../../infra/database/database';
import { createJobHandler, defineJob, enqueueJob, type JobHandler } from '../../infra/jobs/job';
import { decodeTimeCursor, encodeCursor } from '../../infra/paging';
import { getUserRoom } from '../../infra/sockets/rooms';

const FOLLOWER_BATCH_SIZE = 500;
/** Below the default, so that a burst of likes delays no other kind of job. */
const DELIVERY_PRIORITY = 1;

const deliveryJob = defineJob(
  'deliver_notification',
  z.object({ notificationId: idSchema, userId: idSchema }),
);
const liveFanOutJob = defineJob(
  'fan_out_live_notification',
  z.object({
    hostId: idSchema,
    sessionId: idSchema,
    title: z.string(),
    cursor: z.string().optional(),
  }),
);

/**
 * Stores a notification, which reaches the recipient's sockets once transaction commits. Does
 * nothing for the recipient's own action, a disabled type, or a repeated follow or like.
 */
export async function createNotification(
  transaction: Queryable,
  notification: NewNotification,
): Promise<void> {
  const notificationId = await insertNotification(transaction, notification);
  if (!notificationId) return;
  const payload = { notificationId, userId: notification.userId };
  await enqueueJob(transaction, deliveryJob, payload, { priority: DELIVERY_PRIORITY });
}

/** Notifies each follower of the host once for the session, after transaction commits. */
export function enqueueLiveNotifications(
  transaction: Queryable,
  announcement: LiveAnnouncement,
): Promise<void> {
  return enqueueJob(transaction, liveFanOutJob, announcement);
}

/** Emits the notification as the first of userIds sees it, so all must see it alike. */
async function emitNotification(
  context: ServerContext,
  notificationId: string,
  userIds: string[],
): Promise<void> {
  const [viewerId] = userIds;
  const row =
    viewerId && (await selectNotification(context.database.read, viewerId, notificationId));
  if (!row) return;
  const [notification] = await buildNotifications(context, viewerId, [row]);
  if (notification) context.io.to(userIds.map(getUserRoom)).emit('notification', notification);
}

/** Notifies one batch and enqueues the next, so a large audience occupies one worker at a time. */
async function notifyFollowerBatch(
  context: ServerContext,
  { cursor, ...announcement }: LiveAnnouncement & { cursor?: string },
): Promise<void> {
  const { database } = context;
  const followers = await selectFollowerBatch(
    database.read,
    announcement.hostId,
    decodeTimeCursor(cursor),
    FOLLOWER_BATCH_SIZE,
  );
  const notifiedIds = await database.runTransaction(async (transaction) => {
    const lastFollower = followers[FOLLOWER_BATCH_SIZE - 1];
    if (lastFollower) {
      const nextBatch = { ...announcement, cursor: encodeCursor(lastFollower) };
      await enqueueJob(transaction, liveFanOutJob, nextBatch);
    }
    const followerIds = followers.map(({ id }) => id);
    return insertLiveNotifications(transaction, announcement, followerIds);
  });

  // actor.isFollower is the only field that differs between recipients.
  for (const isFollowedByHost of [true, false]) {
    const userIds = followers
      .filter((follower) => follower.isFollowedByHost === isFollowedByHost)
      .map(({ id }) => id)
      .filter((id) => notifiedIds.has(id));
    await emitNotification(context, announcement.sessionId, userIds);
  }
}

export function createDeliveryJobHandlers(context: ServerContext): JobHandler[] {
  return [
    createJobHandler(deliveryJob, {
      run: ({ notificationId, userId }) => emitNotification(context, notificationId, [userId]),
    }),
    createJobHandler(liveFanOutJob, { run: (payload) => notifyFollowerBatch(context, payload) }),
  ];
}
