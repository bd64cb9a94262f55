import { expect, it } from 'vitest';

import { sendUploadPatch } from '../../dev/upload-client';
import { findCounterMismatches, findTablesContaining } from '../support/database-checks';
import { insertLiveSession } from '../support/insert-live-session';
import { insertTestPost } from '../support/insert-test-post';
import { buildAvatarInput } from '../support/test-avatar';
import { joinTestSession, sendSocketEvent } from '../support/test-live';
import { publishTestPost } from '../support/test-posts';
import { useTestServer } from '../support/test-server';
import { connectTestSocket, waitForDisconnect, waitForSocketEvent } from '../support/test-socket';
import { listStoredKeys } from '../support/test-storage';
import { createTestUser, createTestUsers, signInAgain, type TestUser } from '../support/test-users';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

async function interactWithPost({ api }: TestUser, author: TestUser, postId: string) {
  const params = { id: postId };
  await api.followUser({ params: { id: author.id } });
  await api.likePost({ params });
  await api.savePost({ params });
  await api.createComment({ params, body: { text: 'Nice riff' } });
  await api.createReport({ body: { targetType: 'post', targetId: postId, reason: 'spam' } });
}

/** Returns a user who has every kind of record and file, and the texts that identify them. */
async function createActiveUser() {
  const user = await createTestUser(server, { gear: [{ type: 'amp', name: 'Unique amp' }] });
  const [otherUser, blockedUser] = await createTestUsers(server, 2);
  const overrides = { gearIds: [user.gear[0].id], chordMarks: [{ atMs: 0, chord: 'Am' }] };
  const post = await publishTestPost(user, overrides, Buffer.alloc(100));
  const otherPost = await insertTestPost(server, otherUser);
  await interactWithPost(user, otherUser, otherPost.id);
  await interactWithPost(otherUser, user, post.id);

  const { uploadId, uploadUrl } = await user.api.createUpload({ body: { fileSizeBytes: 100 } });
  await sendUploadPatch(uploadUrl, user.token, 0, Buffer.alloc(50));
  await user.api.updateAvatar({ body: await buildAvatarInput() });
  await user.api.createAnalysis({
    body: {
      kind: 'chords',
      source: { postId: post.id },
      instrument: 'piano',
      tuning: '',
      capoFret: 0,
    },
  });
  await user.api.blockUser({ params: { id: blockedUser.id } });
  await user.api.updateNotificationSettings({ body: { live: false } });
  await server.guest.requestPasswordReset({ body: { email: user.email } });
  const sessionId = await insertLiveSession(server, otherUser);
  const { socket } = await joinTestSession(server, user, sessionId);
  await sendSocketEvent(socket, 'chat:send', { sessionId, text: 'Hello' });
  const ownSessionId = await insertLiveSession(server, user);
  await server.waitForJobs();

  const identifiers = [
    user.id,
    user.email,
    user.handle,
    user.gear[0].id,
    post.id,
    uploadId,
    ownSessionId,
  ];
  return { user, otherUser, otherPost, identifiers };
}

it('leaves no row or file of the account and corrects counters and scores', async () => {
  const { user, otherUser, otherPost, identifiers } = await createActiveUser();
  expect((await findTablesContaining(server, identifiers)).length).toBeGreaterThan(20);
  expect(await listStoredKeys(server, user)).toHaveLength(4);

  await user.api.deleteAccount();
  await server.waitForJobs();
  expect(await listStoredKeys(server, user)).toEqual([]);
  await server.runDelayedJobs();

  expect(await findTablesContaining(server, identifiers)).toEqual([]);
  expect(await findCounterMismatches(server)).toEqual([]);
  expect((await otherUser.api.getCurrentUser()).user).toMatchObject({
    followerCount: 0,
    followingCount: 0,
    postCount: 1,
  });
  expect((await otherUser.api.getPost({ params: otherPost })).post).toMatchObject({
    likeCount: 0,
    commentCount: 0,
  });
});

it('completes a deletion whose first attempt failed halfway', async () => {
  const { user, otherUser, identifiers } = await createActiveUser();
  // A row that references the user's post makes the step that deletes posts fail.
  await server.queryRows('CREATE TABLE post_references (post_id uuid REFERENCES posts)');
  await server.queryRows('INSERT INTO post_references SELECT id FROM posts');

  await user.api.deleteAccount();
  await server.waitForJobs();
  const remainingTables = await findTablesContaining(server, [user.id]);
  expect(remainingTables).toContain('posts');
  expect(remainingTables).not.toContain('follows');
  await expect(otherUser.api.getUser({ params: { id: user.id } })).rejects.toMatchObject({
    status: 404,
  });

  await server.queryRows('DELETE FROM post_references');
  await server.runDelayedJobs();
  await server.runDelayedJobs();
  expect(await findTablesContaining(server, identifiers)).toEqual([]);
  expect(await listStoredKeys(server, user)).toEqual([]);
  expect(await findCounterMismatches(server)).toEqual([]);
});

it('ends sessions, sockets and the live session, and frees the email', async () => {
  const [user, viewer] = await createTestUsers(server, 2);
  const sessionId = await insertLiveSession(server, user);
  const endEvent = waitForSocketEvent(
    (await joinTestSession(server, viewer, sessionId)).socket,
    'live:end',
  );
  const disconnection = waitForDisconnect(await connectTestSocket(server, user));

  await user.api.deleteAccount();

  await expect(user.api.getCurrentUser()).rejects.toMatchObject({ code: 'unauthenticated' });
  await expect(signInAgain(server, user)).rejects.toMatchObject({ code: 'invalid_credentials' });
  const session = await server.guest.signUp({
    body: { email: user.email, password: user.password },
  });
  expect(session.user.id).not.toBe(user.id);
  expect(await endEvent).toEqual({ sessionId });
  await disconnection;
});
