import { randomBytes } from 'node:crypto';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { createApiClient } from '../../dev/api-client';
import { getUploadOffset, sendUploadPatch, uploadFile } from '../../dev/upload-client';
import { findCounterMismatches } from '../support/database-checks';
import { type ServerProcess, startServerProcess } from '../support/server-process';
import { buildPostInput, publishTestPost, waitForPostStatus } from '../support/test-posts';
import { useTestServer } from '../support/test-server';
import { connectTestSocket, waitForSocketEvent } from '../support/test-socket';
import { createTestUser, createTestUsers } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });
let secondApi: ServerProcess;

beforeAll(async () => {
  secondApi = await startServerProcess(server.context.config, {
    SERVER_ROLES: 'api',
    DATABASE_POOL_SIZE: '4',
  });
});
afterAll(() => secondApi.stop());

it('resumes on one API process an upload that began on the other', async () => {
  const user = await createTestUser(server);
  const content = randomBytes(300_000);
  const { post, uploadUrl } = await user.api.createPost({
    body: buildPostInput({ fileSizeBytes: content.length }),
  });
  await sendUploadPatch(uploadUrl, user.token, 0, content.subarray(0, 123_456));

  const secondUploadUrl = uploadUrl.replace(server.url, secondApi.url);
  expect(await getUploadOffset(secondUploadUrl, user.token)).toBe(123_456);
  await uploadFile(secondUploadUrl, user.token, content);

  // The fake media processor publishes the uploaded bytes unchanged.
  const { videoUrl } = await waitForPostStatus(user, post.id, 'published');
  const response = await fetch(videoUrl!.replace(server.url, secondApi.url));
  expect(content.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

it('delivers a notification to a socket on the other API process', async () => {
  const [followee, follower] = await createTestUsers(server, 2);
  const delivery = waitForSocketEvent(await connectTestSocket(secondApi, followee), 'notification');
  await follower.api.followUser({ params: { id: followee.id } });
  expect(await delivery).toMatchObject({ type: 'follow', actorId: follower.id });
});

it('loses no acknowledged write when database connections drop, and recovers in both processes', async () => {
  const [author, commenter] = await createTestUsers(server, 2);
  const params = { id: (await publishTestPost(author)).id };
  const notifiedTexts = new Set();
  (await connectTestSocket(secondApi, author)).on('notification', ({ text }) =>
    notifiedTexts.add(text),
  );

  const acknowledgedIds: string[] = [];
  const failureStatuses = new Set<number>();
  const clients = [server, secondApi, server, secondApi].map(({ url }) =>
    createApiClient(url, commenter.token),
  );
  let isWriting = true;
  const writers = clients.map(async (api) => {
    while (isWriting) {
      await api.createComment({ params, body: { text: 'During' } }).then(
        ({ comment }) => acknowledgedIds.push(comment.id),
        (error) => failureStatuses.add(error.status),
      );
    }
  });
  await waitUntil('writes are acknowledged', () => acknowledgedIds.length >= 10);
  await waitUntil('a write fails', async () => {
    await server
      .queryRows(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid() AND usename = current_user`,
      )
      // The connection of this query can be among those that the previous one terminated.
      .catch(() => undefined);
    return failureStatuses.size > 0;
  }).finally(() => (isWriting = false));
  await Promise.all(writers);
  expect([...failureStatuses]).toEqual([503]);

  await expect
    .poll(
      async () => {
        await commenter.api.createComment({ params, body: { text: 'After' } });
        return notifiedTexts.has('After');
      },
      { timeout: 60_000, interval: 500 },
    )
    .toBe(true);
  const storedIds = (await server.queryRows('SELECT id FROM comments')).map(({ id }) => id);
  expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
  expect(await findCounterMismatches(server)).toEqual([]);
  expect((await publishTestPost(author)).status).toBe('published');
});
