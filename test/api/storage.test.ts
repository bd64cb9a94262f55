import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { createProductionServices, DAY_MS } from '@riffcue/server';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { getUploadOffset, sendUploadPatch, uploadFile } from '../../dev/upload-client';
import { downloadMedia } from '../support/inspect-media';
import {
  buildPostInput,
  publishTestPost,
  uploadTestFile,
  uploadTestPost,
  waitForPostStatus,
} from '../support/test-posts';
import { useTestServer } from '../support/test-server';
import { listStoredKeys } from '../support/test-storage';
import { createTestUser } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const FILE = randomBytes(2_200_000);
const WEEK_MS = 7 * DAY_MS;

/** Returns the URL of an S3 endpoint that is full for writes and resets every other connection. */
async function startFailingS3Server() {
  const httpServer = createServer((request, response) => {
    if (request.method === 'PUT') response.writeHead(507, { Connection: 'close' }).end();
    else request.destroy();
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => httpServer.close());
  return `s3://key:secret@bucket?endpoint=http://127.0.0.1:${httpServer.address().port}`;
}

// This file is not a directory, so every operation below its path fails.
const stores = [{ name: 'directory', environment: {}, getFailingUrl: () => import.meta.url }];
if (process.env.TEST_S3_URL) {
  const storageUrl = new URL(process.env.TEST_S3_URL);
  storageUrl.pathname = `/test-${randomUUID()}`;
  stores.push({
    name: 'S3',
    environment: { STORAGE_URL: storageUrl.href },
    getFailingUrl: startFailingS3Server,
  });
}

describe.each(stores)('$name storage', ({ environment, getFailingUrl }) => {
  const server = useTestServer({ environment: { ...environment, LOG_LEVEL: 'silent' } });
  let author;
  let publishedPost;

  beforeAll(async () => {
    author = await createTestUser(server);
    publishedPost = await publishTestPost(author, {}, FILE);
  });
  afterEach(() => vi.restoreAllMocks());
  afterAll(() => server.context.storage.deletePrefix('users'));

  /** Sends the named operations to a failing store until the mocks are restored. */
  async function breakStorage(...operations) {
    const config = { ...server.context.config, storageUrl: await getFailingUrl() };
    const failingStorage = createProductionServices(config).storage;
    for (const operation of operations) {
      vi.spyOn(server.context.storage, operation).mockImplementation(failingStorage[operation]);
    }
  }

  it('overwrites, reads and deletes objects, and reports a missing one as null', async () => {
    const { storage } = server.context;
    await storage.writeObject('users/a/file', Buffer.from('old'));
    await storage.writeObject('users/a/file', Buffer.from('0123456789'));
    expect(await storage.getObjectSize('users/a/file')).toBe(10);
    expect(await readText(await storage.readObject('users/a/file', { start: 2, end: 4 }))).toBe(
      '234',
    );

    await storage.deleteObject('users/a/file');
    await storage.deleteObject('users/a/file');
    expect(await storage.getObjectSize('users/a/file')).toBeNull();
    expect(await storage.readObject('users/a/file')).toBeNull();
  });

  it('deletes a prefix with more than a page of objects, and no longer prefix', async () => {
    const { storage } = server.context;
    const keys = [
      ...Array.from({ length: 105 }, (_, index) => `users/b/${index % 3}/${index}`),
      'users/bb/0',
    ];
    await Promise.all(keys.map((key) => storage.writeObject(key, Buffer.from('x'))));
    await storage.deletePrefix('users/b');
    expect(await listStoredKeys(server, { id: 'b' })).toEqual([]);
    expect(await listStoredKeys(server, { id: 'bb' })).toEqual(['0']);
  });

  it('keeps only the video and the thumbnail of a published post', async () => {
    const user = await createTestUser(server);
    const prefix = `posts/${(await publishTestPost(user, {}, FILE)).id}`;
    await server.waitForJobs();
    expect(await listStoredKeys(server, user)).toEqual([
      `${prefix}/thumbnail.jpg`,
      `${prefix}/video.mp4`,
    ]);
  });

  it.each([
    ['bytes=0-1', 206, 0, 2],
    ['bytes=2199000-', 206, 2_199_000, FILE.length],
    ['bytes=-100', 206, FILE.length - 100, FILE.length],
    ['bytes=2199990-9999999', 206, 2_199_990, FILE.length],
    ['invalid', 200, 0, FILE.length],
  ])('answers Range: %s with status %i', async (range, status, startOffset, endOffset) => {
    const response = await fetch(publishedPost.videoUrl, { headers: { Range: range } });
    expect(response.status).toBe(status);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'video/mp4',
      'cache-control': expect.stringMatching(/^private, max-age=\d+, immutable$/),
      ...(status === 206 && {
        'content-range': `bytes ${startOffset}-${endOffset - 1}/${FILE.length}`,
      }),
    });
    expect(
      Buffer.from(await response.arrayBuffer()).equals(FILE.subarray(startOffset, endOffset)),
    ).toBe(true);
  });

  it('answers HEAD with the size, and a range past the end with 416', async () => {
    const { videoUrl } = publishedPost;
    expect((await fetch(videoUrl, { method: 'HEAD' })).headers.get('Content-Length')).toBe(
      `${FILE.length}`,
    );
    expect((await fetch(videoUrl, { headers: { Range: `bytes=${FILE.length}-` } })).status).toBe(
      416,
    );
  });

  it('refuses a media URL that is unsigned, names another key or has expired', async () => {
    const { videoUrl } = publishedPost;
    expect((await fetch(videoUrl.split('?')[0])).status).toBe(403);
    expect((await fetch(videoUrl.replace('video.mp4', 'thumbnail.jpg'))).status).toBe(403);
    server.clock.advanceBy(2 * WEEK_MS);
    onTestFinished(() => server.clock.advanceBy(-2 * WEEK_MS));
    expect((await fetch(videoUrl)).status).toBe(403);
  });

  it('leaves no file of a post that is deleted during processing', async () => {
    const user = await createTestUser(server);
    const { mediaProcessor } = server.context;
    const { transcodeVideo } = mediaProcessor;
    let resumeTranscode;
    const transcodeSpy = vi
      .spyOn(mediaProcessor, 'transcodeVideo')
      .mockImplementation(async (request) => {
        await new Promise((resolve) => (resumeTranscode = resolve));
        return transcodeVideo(request);
      });
    await server.waitForJobs();
    const deletionSpy = vi.spyOn(server.context.storage, 'deletePrefix');

    const { post } = await uploadTestPost(user, {}, FILE);
    await waitUntil('processing starts', () => transcodeSpy.mock.calls.length > 0);
    await user.api.deletePost({ params: { id: post.id } });
    await waitUntil(
      'both deletion jobs have run',
      () => deletionSpy.mock.settledResults.filter(({ type }) => type === 'fulfilled').length === 2,
    );
    resumeTranscode();
    await server.waitForJobs();
    expect(await listStoredKeys(server, user)).toEqual([]);
  });

  it('answers 503 while the store fails, keeps acknowledged bytes, and recovers', async () => {
    const body = buildPostInput({ fileSizeBytes: FILE.length });
    const { post, uploadUrl } = await author.api.createPost({ body });
    await sendUploadPatch(uploadUrl, author.token, 0, FILE.subarray(0, 5000));

    await breakStorage('writeObject', 'getObjectSize');
    const response = await sendUploadPatch(
      uploadUrl,
      author.token,
      5000,
      FILE.subarray(5000, 6000),
    );
    expect([response.status, (await response.json()).error.code]).toEqual([
      503,
      'service_unavailable',
    ]);
    expect(await getUploadOffset(uploadUrl, author.token)).toBe(5000);
    expect((await fetch(publishedPost.videoUrl)).status).toBe(503);

    vi.restoreAllMocks();
    await uploadFile(uploadUrl, author.token, FILE);
    const { videoUrl } = await waitForPostStatus(author, post.id, 'published');
    expect((await downloadMedia(videoUrl)).equals(FILE)).toBe(true);
  });

  it('fails a post as retryable while the store fails, and publishes it on retry', async () => {
    const { uploadId } = await uploadTestFile(author, Buffer.alloc(1000));
    await breakStorage('writeObject');
    const { post } = await author.api.createPost({ body: buildPostInput({ uploadId }) });
    const params = { id: post.id };
    await waitUntil('every attempt has failed', async () => {
      // Skips the delay between attempts.
      await server.queryRows(
        `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()), pg_notify('jobs:insert', '{}')
         FROM graphile_worker.jobs WHERE task_identifier = 'transcode_post'`,
      );
      return (await author.api.getPost({ params })).post.failureCode === 'processing_failed';
    });

    vi.restoreAllMocks();
    await Promise.all([author.api.retryPost({ params }), author.api.retryPost({ params })]);
    expect(await waitForPostStatus(author, post.id, 'published')).toMatchObject({
      failureCode: null,
    });
  });
});
