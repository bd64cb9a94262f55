import { randomBytes } from 'node:crypto';
import { request as createHttpRequest } from 'node:http';

import { MAX_FILE_SIZE_BYTES } from '@riffcue/contracts';
import { HOUR_MS } from '@riffcue/server';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import {
  buildTusHeaders,
  getUploadOffset,
  sendUploadHead,
  sendUploadPatch,
  uploadFile,
} from '../../dev/upload-client';
import { downloadMedia } from '../support/inspect-media';
import { startSecondServer } from '../support/start-test-server';
import {
  buildPostInput,
  uploadTestFile,
  uploadTestPost,
  waitForPostStatus,
} from '../support/test-posts';
import { useTestServer } from '../support/test-server';
import { listStoredKeys } from '../support/test-storage';
import { createTestUser } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const FILE = randomBytes(2_500_000);

const server = useTestServer();
let owner;

beforeAll(async () => {
  owner = await createTestUser(server);
});

function createPost(user = owner) {
  return user.api.createPost({ body: buildPostInput({ fileSizeBytes: FILE.length }) });
}

/** Starts a PATCH of FILE that stops sending at byteCount, and waits until those bytes are stored. */
async function startStalledPatch(uploadUrl, byteCount, user = owner) {
  const headers = { ...buildTusHeaders(user.token, 0), 'Content-Length': FILE.length };
  const request = createHttpRequest(uploadUrl, { method: 'PATCH', headers });
  const response = new Promise((resolve) => request.on('response', resolve).on('error', resolve));
  onTestFinished(() => request.destroy());
  request.write(FILE.subarray(0, byteCount));
  await waitUntil(`the offset is ${byteCount}`, async () => {
    const [row] = await server.queryRows('SELECT received_bytes FROM uploads WHERE id = $1', [
      uploadUrl.split('/').at(-1),
    ]);
    return row.received_bytes === byteCount;
  });
  return { request, response };
}

async function expectPublishedFile(post) {
  const { videoUrl } = await waitForPostStatus(owner, post.id, 'published');
  expect((await downloadMedia(videoUrl)).equals(FILE)).toBe(true);
}

describe('resuming', () => {
  let secondServer;

  beforeAll(async () => {
    secondServer = await startSecondServer(server);
  });
  afterAll(() => secondServer.stop());

  it('goes on from the offset after a dropped connection', async () => {
    const { post, uploadUrl } = await createPost();
    (await startStalledPatch(uploadUrl, 1_300_000)).request.destroy();
    expect(await getUploadOffset(uploadUrl, owner.token)).toBe(1_300_000);
    await uploadFile(uploadUrl, owner.token, FILE);
    await expectPublishedFile(post);
  });

  it.each(['the same', 'another'])(
    'takes over from a stalled request on %s server',
    async (target) => {
      const { post, uploadUrl } = await createPost();
      const { response } = await startStalledPatch(uploadUrl, 70_000);
      const resumeUrl =
        target === 'another' ? uploadUrl.replace(server.url, secondServer.url) : uploadUrl;
      await uploadFile(resumeUrl, owner.token, FILE);
      expect((await response).headers['upload-offset']).toBe('70000');
      await expectPublishedFile(post);
    },
  );

  it('holds more locks than the pool has connections, and survives losing their connection', async () => {
    const posts = await Promise.all(Array.from({ length: 10 }, () => createPost()));
    const patches = await Promise.all(
      posts.map(({ uploadUrl }) => startStalledPatch(uploadUrl, 100)),
    );
    const terminatedRows = await server.queryRows(
      `SELECT pg_terminate_backend(pid) FROM pg_locks JOIN pg_database ON pg_database.oid = database
       WHERE locktype = 'advisory' AND datname = current_database() GROUP BY pid HAVING count(*) = 10`,
    );
    expect(terminatedRows).toHaveLength(1);

    await Promise.all(patches.map((patch) => patch.response));
    await uploadFile(posts[0].uploadUrl, owner.token, FILE);
    await expectPublishedFile(posts[0].post);
  });
});

it('refuses a wrong offset and bytes past fileSizeBytes before storing any', async () => {
  const createUpload = (fileSizeBytes) => owner.api.createUpload({ body: { fileSizeBytes } });
  await expect(createUpload(MAX_FILE_SIZE_BYTES + 1)).rejects.toMatchObject({
    fields: { fileSizeBytes: 'Max 200 MB' },
  });

  const { uploadUrl } = await createUpload(100);
  expect((await sendUploadPatch(uploadUrl, owner.token, 1, Buffer.alloc(99))).status).toBe(409);
  expect((await sendUploadPatch(uploadUrl, owner.token, 0, Buffer.alloc(101))).status).toBe(413);
  expect(await getUploadOffset(uploadUrl, owner.token)).toBe(0);
});

it('does not let a guest or another user read, write or delete an upload', async () => {
  const nonOwner = await createTestUser(server);
  const body = { fileSizeBytes: 100 };
  const { uploadId, uploadUrl } = await owner.api.createUpload({ body });
  expect((await sendUploadHead(uploadUrl, 'invalid')).status).toBe(401);
  expect((await sendUploadHead(uploadUrl, nonOwner.token)).status).toBe(404);
  expect((await sendUploadPatch(uploadUrl, nonOwner.token, 0, Buffer.alloc(9))).status).toBe(404);
  await expect(nonOwner.api.deleteUpload({ params: { id: uploadId } })).rejects.toMatchObject({
    status: 404,
  });

  const ownUpload = await nonOwner.api.createUpload({ body });
  await sendUploadPatch(`${ownUpload.uploadUrl}?/${uploadId}`, nonOwner.token, 0, Buffer.alloc(9));
  expect(await getUploadOffset(ownUpload.uploadUrl, nonOwner.token)).toBe(9);
  expect(await getUploadOffset(uploadUrl, owner.token)).toBe(0);
});

it('limits a user to 20 unfinished uploads until one is deleted', async () => {
  const user = await createTestUser(server);
  const createUpload = () => user.api.createUpload({ body: { fileSizeBytes: 1 } });
  const { uploadId } = await uploadTestFile(user, Buffer.alloc(10));
  const results = await Promise.allSettled(Array.from({ length: 21 }, createUpload));
  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual([
    'too_many_uploads',
    'too_many_uploads',
  ]);

  await user.api.deleteUpload({ params: { id: uploadId } });
  await expect(createUpload()).resolves.toHaveProperty('uploadUrl');
  await server.waitForJobs();
  expect(await listStoredKeys(server, user)).toEqual([]);
});

it('leaves no file when the post is deleted during its upload', async () => {
  const user = await createTestUser(server);
  const { post, uploadUrl } = await createPost(user);
  const { request, response } = await startStalledPatch(uploadUrl, 1000, user);
  await user.api.deletePost({ params: { id: post.id } });
  await server.waitForJobs();

  request.write(FILE.subarray(1000, 2000));
  expect((await response).statusCode).toBe(404);
  expect(await listStoredKeys(server, user)).toEqual([]);
});

it('expires an upload 24 hours after its last byte', async () => {
  const user = await createTestUser(server);
  const unattachedUpload = await uploadTestFile(user, Buffer.alloc(1000));
  const { post, uploadUrl } = await createPost(user);
  async function advanceClock(hourCount) {
    server.clock.advanceBy(hourCount * HOUR_MS);
    await server.runRecurringJob('expire_uploads');
  }

  await advanceClock(23);
  await sendUploadPatch(uploadUrl, user.token, 0, FILE.subarray(0, 500));
  await advanceClock(23);
  expect(await getUploadOffset(uploadUrl, user.token)).toBe(500);
  expect((await sendUploadHead(unattachedUpload.uploadUrl, user.token)).status).toBe(404);
  const body = buildPostInput({ uploadId: unattachedUpload.uploadId });
  await expect(user.api.createPost({ body })).rejects.toMatchObject({ status: 404 });

  await advanceClock(1);
  expect((await sendUploadHead(uploadUrl, user.token)).status).toBe(410);
  expect((await sendUploadPatch(uploadUrl, user.token, 500, Buffer.alloc(1))).status).toBe(410);
  expect(await waitForPostStatus(user, post.id, 'failed')).toMatchObject({
    failureCode: 'upload_expired',
  });
  await server.waitForJobs();
  expect(await listStoredKeys(server, user)).toEqual([]);
});

describe('while no worker runs', () => {
  const apiServer = useTestServer({ environment: { SERVER_ROLES: 'api' } });

  it('does not expire the upload of a post that waits for processing', async () => {
    const user = await createTestUser(apiServer);
    const { post } = await uploadTestPost(user, {}, Buffer.alloc(1000));

    apiServer.clock.advanceBy(25 * HOUR_MS);
    await apiServer.runRecurringJob('expire_uploads');

    expect((await user.api.getPost({ params: { id: post.id } })).post.status).toBe('processing');
  });
});
