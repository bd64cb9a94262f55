import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { listIds } from '../support/collect-pages';
import { useTestServer } from '../support/test-server';
import { createTestUser, createTestUsers } from '../support/test-users';

const NOT_FOUND = { code: 'not_found' };
const server = useTestServer();

it('hides both users and ends their follows, which an unblock does not restore', async () => {
  const [blocker, blockedUser] = await createTestUsers(server, 2);
  const [blockerInput, blockedInput] = [blocker, blockedUser].map(({ id }) => ({ params: { id } }));
  await blocker.api.followUser(blockedInput);
  await blockedUser.api.followUser(blockerInput);

  await blocker.api.blockUser(blockedInput);
  await blocker.api.blockUser(blockedInput);

  await expect(blocker.api.getUser(blockedInput)).rejects.toMatchObject(NOT_FOUND);
  await expect(blockedUser.api.getUser(blockerInput)).rejects.toMatchObject(NOT_FOUND);
  expect(listIds((await blocker.api.listBlockedUsers()).items)).toEqual([blockedUser.id]);
  expect((await blockedUser.api.listBlockedUsers()).items).toEqual([]);

  await blocker.api.unblockUser(blockedInput);
  expect((await blocker.api.getUser(blockedInput)).user).toMatchObject({
    followerCount: 0,
    followingCount: 0,
  });
  expect((await blocker.api.listBlockedUsers()).items).toEqual([]);
});

it('ends only the caller’s side of a mutual block', async () => {
  const [firstUser, secondUser] = await createTestUsers(server, 2);
  const params = { id: secondUser.id };
  await firstUser.api.blockUser({ params });
  await secondUser.api.blockUser({ params: { id: firstUser.id } });

  await firstUser.api.unblockUser({ params });

  await expect(firstUser.api.getUser({ params })).rejects.toMatchObject(NOT_FOUND);
});

it('rejects a block of oneself or of an unknown user', async () => {
  const { id, api } = await createTestUser(server);
  await expect(api.blockUser({ params: { id } })).rejects.toMatchObject({ status: 422 });
  await expect(api.blockUser({ params: { id: randomUUID() } })).rejects.toMatchObject(NOT_FOUND);
});
