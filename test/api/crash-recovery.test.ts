import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';

import { connectClient } from '@riffcue/server';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { buildTusHeaders, getUploadOffset, uploadFile } from '../../dev/upload-client';
import { findCounterMismatches, findTablesContaining } from '../support/database-checks';
import { startServerProcess } from '../support/server-process';
import {
  buildPostInput,
  publishTestPost,
  uploadTestPost,
  waitForPostStatus,
} from '../support/test-posts';
import { useTestServer } from '../support/test-server';
import { listStoredKeys } from '../support/test-storage';
import { createTestUsers } from '../support/test-users';
import { generateTestVideo } from '../support/test-video';
import { waitUntil } from '../support/wait-until';

const RECOVERY_TIMEOUT_MS = 60_000;

// This server only sets up and observes. All jobs run in the child process that is killed.
const server = useTestServer({ environment: { SERVER_ROLES: 'api' } });
const startChild = () =>
  startServerProcess(server.context.config, {
    SERVER_ROLES: 'api,worker',
    DATABASE_POOL_SIZE: '6',
  });

async function listWorkDirectories(processId: number) {
  return (await readdir(tmpdir())).filter((name) => name.startsWith(`riffcue-work-${processId}-`));
}

async function countBlockedQueries() {
  const rows = await server.queryRows(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length;
}

async function expectPublishedOnce(author, postIds: string[]) {
  const { items } = await author.api.listUserPosts({ params: { id: author.id } });
  expect(items.map(({ id, status }) => `${id} ${status}`).sort()).toEqual(
    postIds.map((id) => `${id} published`).sort(),
  );
  expect(await listStoredKeys(server, author)).toEqual(
    postIds.flatMap((id) => [`posts/${id}/thumbnail.jpg`, `posts/${id}/video.mp4`]).sort(),
  );
}

describe('after SIGKILL during an upload, processing and an account deletion', () => {
  let killedChild, restartedChild, video, uploader, author, deletedUser, upload, likedPost;
  const processingPostIds: string[] = [];
  const acknowledgedBytes = 10_000;

  beforeAll(async () => {
    [killedChild, video, [uploader, author, deletedUser]] = await Promise.all([
      startChild(),
      generateTestVideo(),
      createTestUsers(server, 3),
    ]);
    [likedPost] = await Promise.all([publishTestPost(uploader), publishTestPost(deletedUser)]);
    const params = { id: likedPost.id };
    await deletedUser.api.followUser({ params: { id: uploader.id } });
    await deletedUser.api.createComment({ params, body: { text: 'Nice' } });
    for (const user of [deletedUser, author]) await user.api.likePost({ params });

    // These row locks hold the deletion and the publications just before their last step.
    const lockHolder = await connectClient(server.context.config.databaseUrl);
    await lockHolder.query('BEGIN');
    await lockHolder.query('SELECT FROM posts WHERE author_id = $1 FOR UPDATE', [deletedUser.id]);
    await lockHolder.query('SELECT FROM user_stats WHERE user_id = $1 FOR UPDATE', [author.id]);
    await deletedUser.api.deleteAccount();
    processingPostIds.push((await uploadTestPost(author)).post.id);
    await waitUntil('two jobs wait for the locks', async () => (await countBlockedQueries()) >= 2);

    upload = await uploader.api.createPost({
      body: buildPostInput({ fileSizeBytes: video.length }),
    });
    const headers = { ...buildTusHeaders(uploader.token, 0), 'Content-Length': video.length };
    request(upload.uploadUrl.replace(server.url, killedChild.url), { method: 'PATCH', headers })
      .on('error', () => undefined)
      .write(video.subarray(0, acknowledgedBytes));
    await waitUntil('the first bytes are stored', async () => {
      const rows = await server.queryRows('SELECT FROM uploads WHERE received_bytes = $1', [
        acknowledgedBytes,
      ]);
      return rows.length > 0;
    });

    processingPostIds.push((await uploadTestPost(author)).post.id);
    await waitUntil(
      'the second transcode runs, or has reached the lock between two polls',
      async () =>
        (await listWorkDirectories(killedChild.processId)).length > 0 ||
        (await countBlockedQueries()) > 2,
    );
    await killedChild.stop('SIGKILL');
    await lockHolder.end();

    const deadlineMs = Date.now() + RECOVERY_TIMEOUT_MS;
    restartedChild = await startChild();
    await waitUntil(
      'the interrupted jobs have finished',
      async () => {
        const rows = await server.queryRows(
          `SELECT FROM posts WHERE status = 'processing' UNION ALL SELECT FROM users WHERE id = $1`,
          [deletedUser.id],
        );
        return rows.length === 0;
      },
      deadlineMs - Date.now(),
    );
    await server.waitForJobs();
  }, 240_000);

  afterAll(() => Promise.all([killedChild?.stop('SIGKILL'), restartedChild?.stop()]));

  it('resumes the upload from the stored offset', async () => {
    const uploadUrl = upload.uploadUrl.replace(server.url, restartedChild.url);
    expect(await getUploadOffset(uploadUrl, uploader.token)).toBe(acknowledgedBytes);
    await uploadFile(uploadUrl, uploader.token, video);
    await waitForPostStatus(uploader, upload.post.id, 'published');
    await server.waitForJobs();
    await expectPublishedOnce(uploader, [likedPost.id, upload.post.id]);
  });

  it('publishes each interrupted post once and leaves no work directory', async () => {
    await expectPublishedOnce(author, processingPostIds);
    expect(await listWorkDirectories(killedChild.processId)).toEqual([]);
  });

  it('completes the account deletion', async () => {
    expect(await listStoredKeys(server, deletedUser)).toEqual([]);
    const tables = await findTablesContaining(server, [deletedUser.id, deletedUser.email]);
    expect(tables.filter((name) => !name.startsWith('graphile_worker.'))).toEqual([]);
  });

  it('keeps every counter equal to its rows', async () => {
    const { post } = await uploader.api.getPost({ params: { id: likedPost.id } });
    expect(post).toMatchObject({ likeCount: 1, commentCount: 0 });
    expect(await findCounterMismatches(server)).toEqual([]);
  });
});
