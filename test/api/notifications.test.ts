import { beforeEach, expect, it } from 'vitest';

import { enqueueLiveNotifications } from '../../apps/server/src/modules/notifications';
import { collectPages, listIds } from '../support/collect-pages';
import { insertLiveSession } from '../support/insert-live-session';
import { insertTestPost } from '../support/insert-test-post';
import { insertTestFollows, insertTestUsers } from '../support/insert-test-users';
import { useTestServer } from '../support/test-server';
import { connectTestSocket, waitForSocketEvent } from '../support/test-socket';
import { createTestUsers, type TestUser } from '../support/test-users';

const server = useTestServer();
let recipient: TestUser;
let actor: TestUser;
let post: { id: string };

beforeEach(async () => {
  [recipient, actor] = await createTestUsers(server, 2);
  post = await insertTestPost(server, recipient);
});

const actionByType = {
  follow: () => actor.api.followUser({ params: { id: recipient.id } }),
  like: () => actor.api.likePost({ params: post }),
  comment: () => actor.api.createComment({ params: post, body: { text: 'Great tone' } }),
};

async function listTypes(user = recipient) {
  return (await user.api.listNotifications()).items.map(({ type }) => type);
}

it.each(['follow', 'like', 'comment'] as const)(
  'delivers a %s notification to the recipient’s socket only, and lists it',
  async (type) => {
    const event = waitForSocketEvent(await connectTestSocket(server, recipient), 'notification');
    const actorSocket = await connectTestSocket(server, actor);
    const actorEvents: string[] = [];
    actorSocket.onAny((name) => actorEvents.push(name));

    await actionByType[type]();

    const notification = await event;
    expect(notification).toMatchObject({
      type,
      actor: { handle: actor.handle },
      targetId: type === 'follow' ? actor.id : post.id,
      post:
        type === 'follow'
          ? null
          : { category: 'riff', thumbnailUrl: expect.stringContaining('thumbnail.jpg') },
      text: type === 'comment' ? 'Great tone' : null,
      read: false,
    });
    expect((await recipient.api.listNotifications()).items).toEqual([notification]);
    await actorSocket.emitWithAck('unknown');
    expect(actorEvents).toEqual([]);
  },
);

it.each(['follow', 'like', 'comment'] as const)(
  'omits only %s notifications when that type is off',
  async (disabledType) => {
    await recipient.api.updateNotificationSettings({ body: { [disabledType]: false } });
    for (const runAction of Object.values(actionByType)) await runAction();

    expect(await listTypes()).toEqual(
      ['comment', 'like', 'follow'].filter((type) => type !== disabledType),
    );
  },
);

it('updates only the settings that a request names', async () => {
  await recipient.api.updateNotificationSettings({ body: { like: false, live: false } });
  await recipient.api.updateNotificationSettings({ body: { like: true, follow: false } });

  const { settings } = await recipient.api.getNotificationSettings();
  expect(settings).toEqual({ follow: false, like: true, comment: true, live: false });
});

it('creates no notification for a user’s own like or comment', async () => {
  await recipient.api.likePost({ params: post });
  await recipient.api.createComment({ params: post, body: { text: 'Thanks' } });
  expect(await listTypes()).toEqual([]);
});

it('does not notify again after an unlike and like, or an unfollow and follow', async () => {
  await Promise.all([actionByType.follow(), actionByType.like()]);
  const firstPage = await recipient.api.listNotifications();

  await actor.api.unlikePost({ params: post });
  await actor.api.unfollowUser({ params: { id: recipient.id } });
  await Promise.all([actionByType.follow(), actionByType.like()]);

  expect(firstPage.items).toHaveLength(2);
  expect(await recipient.api.listNotifications()).toEqual(firstPage);
});

it('marks throughId and older notifications as read, over all pages', async () => {
  for (let index = 0; index < 22; index++) await actionByType.comment();
  expect(await recipient.api.getUnreadCount()).toEqual({ unreadCount: 22 });
  const throughId = (await recipient.api.listNotifications()).items[1].id;

  expect(await recipient.api.markNotificationsRead({ body: { throughId } })).toEqual({
    unreadCount: 1,
  });
  const items = await collectPages((cursor) =>
    recipient.api.listNotifications({ query: { cursor } }),
  );
  expect(items.map(({ read }) => read)).toEqual([false, ...Array(21).fill(true)]);
});

it('hides and does not count the notifications of a blocked user', async () => {
  await actionByType.like();
  await recipient.api.blockUser({ params: { id: actor.id } });

  expect(await listTypes()).toEqual([]);
  expect(await recipient.api.getUnreadCount()).toEqual({ unreadCount: 0 });
});

it('notifies each follower of a live session once, over several batches', async () => {
  const host = actor;
  const [mutualFollower, mutedFollower] = await createTestUsers(server, 2);
  for (const { api } of [recipient, mutualFollower, mutedFollower])
    await api.followUser({ params: { id: host.id } });
  await host.api.followUser({ params: { id: mutualFollower.id } });
  await mutedFollower.api.updateNotificationSettings({ body: { live: false } });
  await insertTestFollows(server, listIds(await insertTestUsers(server, 1100, 'fan')), host.id);
  const sockets = await Promise.all(
    [recipient, mutualFollower].map((user) => connectTestSocket(server, user)),
  );
  const events = sockets.map((socket) =>
    waitForSocketEvent(socket, 'notification', ({ type }) => type === 'live'),
  );
  const sessionId = await insertLiveSession(server, host);

  const announcement = { hostId: host.id, sessionId, title: 'Sunday jam' };
  await enqueueLiveNotifications(server.context.database.write, announcement);
  await enqueueLiveNotifications(server.context.database.write, announcement);
  await server.waitForJobs();

  expect(await Promise.all(events)).toMatchObject(
    [false, true].map((isFollower) => ({
      targetId: sessionId,
      text: 'Sunday jam',
      actor: { id: host.id, isFollower },
    })),
  );
  expect(await server.queryRows(`SELECT FROM notifications WHERE type = 'live'`)).toHaveLength(
    1102,
  );
  expect(await listTypes(mutedFollower)).toEqual([]);
});
