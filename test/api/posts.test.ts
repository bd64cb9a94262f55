import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { getUploadOffset, uploadFile } from '../../dev/upload-client';
import {
  buildPostInput,
  publishTestPost,
  uploadTestFile,
  waitForPostStatus,
} from '../support/test-posts';
import { useTestServer } from '../support/test-server';
import { listStoredKeys } from '../support/test-storage';
import { createTestUser } from '../support/test-users';

const TAB_TEXT = [
  'e|-0-3-5-|',
  'B|-------|',
  'G|-------|',
  'D|-------|',
  'A|-------|',
  'E|-------|',
].join('\n');
const TAB_SYNC_POINTS = [
  { atMs: 100, eventIndex: 0 },
  { atMs: 900, eventIndex: 2 },
];
const FILE = Buffer.alloc(1000);

const server = useTestServer();
let author;
let viewer;

beforeAll(async () => {
  const gear = [
    { type: 'instrument', name: 'Telecaster' },
    { type: 'amp', name: 'Deluxe Reverb' },
  ];
  author = await createTestUser(server, { skillLevel: 'advanced', gear });
  viewer = await createTestUser(server, { gear });
});

function createPost(overrides, idempotencyKey) {
  return author.api.createPost({ body: buildPostInput(overrides), idempotencyKey });
}

function buildPositions(count, fields) {
  return Array.from({ length: count }, (_, atMs) => ({ atMs, ...fields }));
}

function expectFieldError(request, field) {
  return expect(request).rejects.toMatchObject({
    status: 422,
    fields: { [field]: expect.any(String) },
  });
}

describe('createPost', () => {
  it('stores every field and shows the post to others only once it is published', async () => {
    const details = {
      caption: "Rock'); --",
      tuning: 'Drop D',
      capoFret: 2,
      tabText: TAB_TEXT,
      tabSyncPoints: TAB_SYNC_POINTS,
    };
    const chordMarks = [
      { atMs: 2000, chord: 'G/B' },
      { atMs: 0, chord: 'Am' },
    ];
    const gearIds = author.gear.map((item) => item.id).reverse();
    const { post, uploadUrl } = await createPost({ ...details, chordMarks, gearIds });
    const params = { id: post.id };
    expect(post).toMatchObject({ status: 'uploading', videoUrl: null, waveformPeaks: [] });
    await expect(viewer.api.getPost({ params })).rejects.toMatchObject({ status: 404 });

    await uploadFile(uploadUrl, author.token, FILE);
    await waitForPostStatus(author, post.id, 'published');

    expect((await viewer.api.getPost({ params })).post).toMatchObject({
      ...details,
      author: { handle: author.handle },
      difficulty: 'advanced',
      durationMs: 4000,
      chordMarks: chordMarks.toReversed(),
      gearIds,
      gearItems: author.gear.toReversed(),
      videoUrl: expect.stringContaining('signature='),
    });
  });

  it('publishes a post with every field at its limit', async () => {
    const fields = {
      caption: '🎸'.repeat(300),
      tuning: '🎸'.repeat(30),
      capoFret: 12,
      tabText: `${TAB_TEXT}\n\n`.padEnd(5000, 'z'),
      chordMarks: buildPositions(200, { chord: 'C#maj7#11/G#' }),
      tabSyncPoints: buildPositions(2000, { eventIndex: 0 }),
    };

    const post = await publishTestPost(author, { ...fields, trimEndMs: 90_000 }, FILE);

    expect(post).toMatchObject({ ...fields, durationMs: 90_000 });
  });

  it('stores no tuning for drums and no blank tab', async () => {
    const { post } = await createPost({ instrument: 'drums', tabText: ' \n ' });
    expect(post).toMatchObject({ tuning: '', tabText: null });
  });

  it.each([
    ['trimEndMs', { trimEndMs: 95_000 }],
    ['trimEndMs', { trimStartMs: 1001 }],
    ['fileSizeBytes', { fileSizeBytes: 200 * 1024 * 1024 + 1 }],
    ['caption', { caption: '🎸'.repeat(301) }],
    ['tuning', { tuning: '' }],
    ['tuning', { tuning: 'E'.repeat(31) }],
    ['tabText', { tabText: '-'.repeat(5001) }],
    ['capoFret', { capoFret: 13 }],
    ['chordMarks', { chordMarks: buildPositions(201, { chord: 'Am' }) }],
    ['chordMarks', { chordMarks: [{ atMs: 0, chord: 'C#maj13#11/G#' }] }],
    ['chordMarks', { chordMarks: ['C', 'G'].map((chord) => ({ atMs: 0, chord })) }],
    [
      'tabSyncPoints',
      { tabText: TAB_TEXT, tabSyncPoints: buildPositions(2001, { eventIndex: 0 }) },
    ],
    ['tabSyncPoints', { tabText: TAB_TEXT, tabSyncPoints: TAB_SYNC_POINTS.toReversed() }],
    ['chordMarks', { chordMarks: [{ atMs: 0, chord: 'H7' }] }],
    ['chordMarks', { chordMarks: [{ atMs: 4001, chord: 'Am' }] }],
    ['tabSyncPoints', { tabText: TAB_TEXT, tabSyncPoints: [{ atMs: 0, eventIndex: 3 }] }],
  ])('rejects an invalid %s (case %#)', (field, overrides) =>
    expectFieldError(createPost(overrides), field),
  );

  it("rejects another user's gear", () =>
    expectFieldError(createPost({ gearIds: [viewer.gear[0].id] }), 'gearIds'));

  it('creates one post for concurrent and late requests with one Idempotency-Key', async () => {
    const results = await Promise.all(Array.from({ length: 6 }, () => createPost({}, 'key-1')));
    const [{ post, uploadUrl }] = results;
    expect(results).toEqual(Array(6).fill(results[0]));

    await uploadFile(uploadUrl, author.token, FILE);
    const publishedPost = await waitForPostStatus(author, post.id, 'published');
    expect(await createPost({}, 'key-1')).toEqual({ post: publishedPost, uploadUrl });
    expect(await getUploadOffset(uploadUrl, author.token)).toBe(FILE.length);

    const otherResult = await viewer.api.createPost({
      body: buildPostInput(),
      idempotencyKey: 'key-1',
    });
    expect(otherResult.post.authorId).toBe(viewer.id);
  });

  it('processes a post whose uploadId is already complete, and uses that upload once', async () => {
    const { uploadId } = await uploadTestFile(author, FILE);
    await expectFieldError(createPost({ uploadId, fileSizeBytes: 999 }), 'fileSizeBytes');
    await expect(
      viewer.api.createPost({ body: buildPostInput({ uploadId }) }),
    ).rejects.toMatchObject({ status: 404 });

    const { post } = await createPost({ uploadId });
    await waitForPostStatus(author, post.id, 'published');
    await expect(createPost({ uploadId })).rejects.toMatchObject({ status: 404 });
  });
});

describe('updatePost', () => {
  let post;
  const updatePost = (body) => author.api.updatePost({ params: { id: post.id }, body });

  beforeEach(async () => {
    const chordMarks = [{ atMs: 500, chord: 'C' }];
    post = await publishTestPost(author, {
      chordMarks,
      tabText: TAB_TEXT,
      tabSyncPoints: TAB_SYNC_POINTS,
    });
  });

  it.each([
    ['chordMarks', { chordMarks: [{ atMs: 4001, chord: 'C' }] }],
    ['tuning', { tuning: '' }],
    ['tabSyncPoints', { tabText: TAB_TEXT.replace('5', '7') }],
    ['tabSyncPoints', { tabText: null }],
    ['gearIds', { caption: 'Not saved', gearIds: [crypto.randomUUID()] }],
  ])('rejects a change that invalidates %s (case %#)', async (field, body) => {
    await expectFieldError(updatePost(body), field);
    expect(await author.api.getPost({ params: { id: post.id } })).toEqual({ post });
  });

  it('changes the given fields and keeps the others', async () => {
    expect((await updatePost({ caption: 'New' })).post).toEqual({ ...post, caption: 'New' });

    const changes = {
      instrument: 'piano',
      chordMarks: [{ atMs: 4000, chord: 'F#m7' }],
      tabText: null,
      tabSyncPoints: [],
    };
    expect((await updatePost(changes)).post).toEqual({
      ...post,
      ...changes,
      caption: 'New',
      tuning: '',
    });
  });
});

it('deletes a post with its media and every row that refers to it', async () => {
  const owner = await createTestUser(server);
  const post = await publishTestPost(owner, { chordMarks: [{ atMs: 0, chord: 'E' }] });
  const params = { id: post.id };
  await viewer.api.likePost({ params });
  await viewer.api.savePost({ params });
  await viewer.api.createComment({ params, body: { text: 'Nice tone' } });
  expect((await viewer.api.getPost({ params })).post).toMatchObject({
    likeCount: 1,
    isLiked: true,
    isSaved: true,
  });

  expect((await owner.api.deletePost({ params })).post).toMatchObject({
    id: post.id,
    isLiked: false,
  });
  await server.waitForJobs();

  await expect(viewer.api.getPost({ params })).rejects.toMatchObject({ status: 404 });
  expect((await fetch(post.videoUrl)).status).toBe(404);
  expect(await listStoredKeys(server, owner)).toEqual([]);
  expect(await server.queryRows('SELECT FROM uploads WHERE owner_id = $1', [owner.id])).toEqual([]);
  for (const table of ['chord_marks', 'likes', 'saves', 'comments', 'notifications']) {
    expect(await server.queryRows(`SELECT FROM ${table} WHERE post_id = $1`, [post.id])).toEqual(
      [],
    );
  }
});
