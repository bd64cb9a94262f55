import { randomUUID } from 'node:crypto';

import { expect, it, vi } from 'vitest';

import { collectPages, listIds } from '../support/collect-pages';
import { findCounterMismatches } from '../support/database-checks';
import { insertTestFollows, insertTestUsers } from '../support/insert-test-users';
import { useTestServer } from '../support/test-server';
import { createTestUser, createTestUsers } from '../support/test-users';

const server = useTestServer({ environment: { DATABASE_POOL_SIZE: '8' } });

function buildRequest(user, query = {}) {
  return { params: { id: user.id }, query };
}

it('sets the state idempotently and counts on both profiles', async () => {
  const [follower, followee] = await createTestUsers(server, 2);
  await follower.api.followUser(buildRequest(followee));
  await follower.api.followUser(buildRequest(followee));

  expect((await follower.api.getUser(buildRequest(followee))).user).toMatchObject({
    isFollowing: true,
    isFollower: false,
    followerCount: 1,
    followingCount: 0,
  });
  expect((await followee.api.getUser(buildRequest(follower))).user).toMatchObject({
    isFollowing: false,
    isFollower: true,
    followerCount: 0,
    followingCount: 1,
  });

  await follower.api.unfollowUser(buildRequest(followee));
  await follower.api.unfollowUser(buildRequest(followee));

  expect((await followee.api.getCurrentUser()).user.followerCount).toBe(0);
  expect((await follower.api.getCurrentUser()).user.followingCount).toBe(0);
});

it('refuses a self-follow and an unknown user', async () => {
  const user = await createTestUser(server);
  await expect(
    user.api.followUser(buildRequest({ id: user.id.toUpperCase() })),
  ).rejects.toMatchObject({
    status: 422,
    fields: { id: 'You can’t follow yourself' },
  });
  await expect(user.api.followUser(buildRequest({ id: randomUUID() }))).rejects.toMatchObject({
    status: 404,
  });
});

it('removes a follower and keeps the opposite follow', async () => {
  const [owner, follower] = await createTestUsers(server, 2);
  await follower.api.followUser(buildRequest(owner));
  await owner.api.followUser(buildRequest(follower));

  await owner.api.removeFollower(buildRequest(follower));

  expect((await owner.api.listFollowers(buildRequest(owner))).items).toEqual([]);
  expect((await owner.api.listFollowing(buildRequest(owner))).items).toMatchObject([
    { id: follower.id, isFollowing: true, isFollower: false },
  ]);
});

it('pages and searches followers that share a timestamp', async () => {
  const owner = await createTestUser(server);
  const followers = await insertTestUsers(server, 45, 'fan_', 'Fan');
  await insertTestFollows(server, listIds(followers), owner.id);
  await server.queryRows(`UPDATE users SET display_name = 'Zoë Núñez' WHERE handle = 'fan_7'`);
  const listHandles = async (q) =>
    (
      await collectPages((cursor) => owner.api.listFollowers(buildRequest(owner, { q, cursor })))
    ).map((user) => user.handle);

  const handles = await listHandles();
  expect(handles).toHaveLength(45);
  expect(new Set(handles).size).toBe(45);
  expect(await listHandles('FAN')).toEqual(handles);
  expect(await listHandles('zoe nun')).toEqual(['fan_7']);
  expect(await listHandles('@fan_45')).toEqual(['fan_45']);
  expect(await listHandles('%')).toEqual([]);
});

it('keeps counters equal to rows after 200 concurrent follows and unfollows', async () => {
  const users = await createTestUsers(server, 5);
  // Each iteration changes one pair in both directions at once.
  const requests = Array.from({ length: 100 }, (_, index) => {
    const first = users[index % 5];
    const second = users[(index + 1 + (Math.floor(index / 5) % 4)) % 5];
    return [
      first.api[index % 3 ? 'followUser' : 'unfollowUser'](buildRequest(second)),
      second.api[index % 7 < 4 ? 'followUser' : 'unfollowUser'](buildRequest(first)),
    ];
  });
  const transactionErrors = [];
  const { database } = server.context;
  const { runTransaction } = database;
  // runTransaction retries after a deadlock, so a successful response alone does not rule one out.
  const spy = vi.spyOn(database, 'runTransaction').mockImplementation((callback) =>
    runTransaction((transaction) =>
      callback(transaction).catch((error) => {
        transactionErrors.push(error);
        throw error;
      }),
    ),
  );
  await Promise.all(requests.flat());
  expect(spy).toHaveBeenCalled();
  spy.mockRestore();

  expect(transactionErrors).toEqual([]);
  expect(
    await server.queryRows('SELECT FROM follows WHERE followee_id = ANY ($1)', [listIds(users)]),
  ).not.toEqual([]);
  expect(await findCounterMismatches(server)).toEqual([]);
});

it('leaves no follow when a follow and a block run concurrently', async () => {
  const [blocker, ...followers] = await createTestUsers(server, 7);
  await Promise.allSettled(
    followers.flatMap((follower) => [
      follower.api.followUser(buildRequest(blocker)),
      blocker.api.blockUser(buildRequest(follower)),
    ]),
  );

  expect((await blocker.api.listBlockedUsers({ query: {} })).items).toHaveLength(6);
  expect((await blocker.api.getCurrentUser()).user.followerCount).toBe(0);
});
