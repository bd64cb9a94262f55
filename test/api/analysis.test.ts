import type { Analysis, CreateAnalysisInput } from '@riffcue/contracts';
import { afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { createFakeMediaProcessor } from '../../dev/server/fake-media-processor';
import { LESSON_CHORDS, LESSON_TAB, renderLessonVideo } from '../support/audio/lesson-video';
import { findMaxTimingErrorMs } from '../support/audio/timing-error';
import { ffmpegProcessor } from '../support/ffmpeg';
import {
  buildPostInput,
  publishTestPost,
  uploadTestFile,
  waitForPostStatus,
} from '../support/test-posts';
import { useTestServer } from '../support/test-server';
import { createTestUser, createTestUsers, type TestUser } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

/** The G shape sounds as A. */
const NOTATION = { instrument: 'guitar', tuning: 'Half-step down', capoFret: 3 } as const;
const PLACEHOLDER_FILE = Buffer.from('not a video');

type Source = CreateAnalysisInput['source'];

async function startAnalysis(user: TestUser, source: Source, tabText?: string) {
  const task =
    tabText === undefined ? { kind: 'chords' as const } : { kind: 'tab' as const, tabText };
  const { analysis } = await user.api.createAnalysis({ body: { ...NOTATION, ...task, source } });
  return { params: { id: analysis.id } };
}

function waitForStatus(
  user: TestUser,
  request: { params: { id: string } },
  status: Analysis['status'],
) {
  return waitUntil(`the analysis is ${status}`, async () => {
    const { analysis } = await user.api.getAnalysis(request);
    return analysis.status === status ? analysis : undefined;
  });
}

async function runAnalysis(user: TestUser, source: Source, tabText?: string) {
  const { result } = await waitForStatus(
    user,
    await startAnalysis(user, source, tabText),
    'completed',
  );
  return result!;
}

async function uploadSource(
  user: TestUser,
  content = PLACEHOLDER_FILE,
  trimStartMs = 0,
  trimEndMs = 4000,
) {
  const { uploadId } = await uploadTestFile(user, content);
  return { uploadId, trimStartMs, trimEndMs };
}

describe('analysis of a video', () => {
  const server = useTestServer({ services: { mediaProcessor: ffmpegProcessor } });
  const trimStartMs = 1000;
  const shiftTimes = (timesMs: number[]) => timesMs.map((atMs) => atMs - trimStartMs);
  let lesson: Awaited<ReturnType<typeof renderLessonVideo>>;
  let user: TestUser;
  const uploadLesson = () => uploadSource(user, lesson.video, trimStartMs, lesson.durationMs);

  beforeAll(async () => {
    lesson = await renderLessonVideo(NOTATION.tuning, NOTATION.capoFret);
    user = await createTestUser(server);
  });

  it('names chords for the capo and tuning, timed from trimStartMs', async () => {
    const result = await runAnalysis(user, await uploadLesson());

    expect(result.chordMarks.map(({ chord }) => chord)).toEqual(LESSON_CHORDS);
    expect(findMaxTimingErrorMs(result.chordMarks, shiftTimes(lesson.chordTimesMs))).toBeLessThan(
      50,
    );
    expect(result.onsetTimesMs).toEqual(
      expect.arrayContaining(result.chordMarks.map(({ atMs }) => atMs)),
    );
    expect(Math.max(...result.waveformPeaks)).toBe(255);
  });

  it('aligns a tab alike on an upload and on the post that reuses it', async () => {
    const source = await uploadLesson();
    const { tabSyncPoints } = await runAnalysis(user, source, LESSON_TAB);
    const body = buildPostInput({
      ...NOTATION,
      ...source,
      fileSizeBytes: lesson.video.length,
      tabText: LESSON_TAB,
      tabSyncPoints,
    });
    const { post } = await user.api.createPost({ body });
    await waitForPostStatus(user, post.id, 'published');

    const postResult = await runAnalysis(user, { postId: post.id }, LESSON_TAB);

    for (const points of [tabSyncPoints, postResult.tabSyncPoints]) {
      expect(points.map(({ eventIndex }) => eventIndex)).toEqual([...lesson.eventTimesMs.keys()]);
      expect(findMaxTimingErrorMs(points, shiftTimes(lesson.eventTimesMs))).toBeLessThan(50);
    }
  });

  it('returns onsets but no sync points for a tab that does not match', async () => {
    const result = await runAnalysis(
      user,
      await uploadLesson(),
      LESSON_TAB.replace(/\d/g, (fret) => `${Number(fret) + 1}`),
    );
    expect(result.tabSyncPoints).toEqual([]);
    expect(result.onsetTimesMs.length).toBeGreaterThanOrEqual(lesson.eventTimesMs.length);
  });

  it('ends as unreadable for a file that is not a video', async () => {
    const request = await startAnalysis(user, await uploadSource(user));
    expect(await waitForStatus(user, request, 'unreadable')).toMatchObject({ result: null });
  });
});

describe('analysis life cycle', () => {
  const mediaProcessor = createFakeMediaProcessor();
  const rateLimitRules = { analysis: { maxCount: 5, windowSeconds: 600 } };
  const server = useTestServer({
    services: { mediaProcessor, rateLimitRules },
    environment: { LOG_LEVEL: 'silent' },
  });
  const listAnalysisIds = async (user: TestUser) =>
    (await server.queryRows('SELECT id FROM analyses WHERE owner_id = $1', [user.id])).map(
      (row) => row.id,
    );

  afterEach(() => vi.restoreAllMocks());

  it('suggests nothing for 90 s of silence, and answers requests meanwhile', async () => {
    const user = await createTestUser(server);
    const request = await startAnalysis(
      user,
      await uploadSource(user, PLACEHOLDER_FILE, 0, 90_000),
    );
    // A blocked event loop could not answer while the status is `analyzing`.
    for (let count = 0; count < 3; count++) await waitForStatus(user, request, 'analyzing');
    const { result } = await waitForStatus(user, request, 'completed');
    expect(result).toMatchObject({ chordMarks: [], onsetTimesMs: [] });
  });

  it('aborts a running job when its analysis is deleted', async () => {
    const decodeAudio = vi
      .spyOn(mediaProcessor, 'decodeAudio')
      .mockImplementation(
        ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
      );
    const user = await createTestUser(server);
    const request = await startAnalysis(user, await uploadSource(user));
    await waitUntil('decoding starts', () => decodeAudio.mock.lastCall);
    expect((await user.api.getAnalysis(request)).analysis.status).toBe('decoding');

    await user.api.deleteAnalysis(request);

    await server.waitForJobs();
    expect(decodeAudio.mock.calls.map(([{ signal }]) => signal.aborted)).toEqual([true]);
    await expect(user.api.getAnalysis(request)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('ends as failed after a second error', async () => {
    const decodeAudio = vi
      .spyOn(mediaProcessor, 'decodeAudio')
      .mockRejectedValue(new Error('ffmpeg crashed'));
    const user = await createTestUser(server);
    await waitForStatus(user, await startAnalysis(user, await uploadSource(user)), 'failed');
    expect(decodeAudio).toHaveBeenCalledTimes(2);
  });

  describe('requests', () => {
    // ffmpeg refuses PLACEHOLDER_FILE, so these jobs end without starting an analysis process.
    beforeEach(
      () =>
        void vi
          .spyOn(mediaProcessor, 'decodeAudio')
          .mockImplementation(ffmpegProcessor.decodeAudio),
    );

    it('hides uploads and analyses from a non-owner, and refuses their posts', async () => {
      const [owner, nonOwner] = await createTestUsers(server, 2);
      const source = await uploadSource(owner);
      const post = await publishTestPost(owner, {}, PLACEHOLDER_FILE);
      const request = await startAnalysis(owner, source);

      await expect(startAnalysis(nonOwner, source)).rejects.toMatchObject({ code: 'not_found' });
      await expect(startAnalysis(nonOwner, { postId: post.id })).rejects.toMatchObject({
        code: 'forbidden',
      });
      await expect(nonOwner.api.getAnalysis(request)).rejects.toMatchObject({ code: 'not_found' });
      await expect(nonOwner.api.deleteAnalysis(request)).rejects.toMatchObject({
        code: 'not_found',
      });
      expect(await listAnalysisIds(owner)).toEqual([request.params.id]);
    });

    it('refuses an incomplete upload and an unpublished post', async () => {
      const user = await createTestUser(server);
      const { uploadId } = await user.api.createUpload({ body: { fileSizeBytes: 100 } });
      const { post } = await user.api.createPost({ body: buildPostInput() });
      for (const source of [{ uploadId, trimStartMs: 0, trimEndMs: 4000 }, { postId: post.id }]) {
        await expect(startAnalysis(user, source)).rejects.toMatchObject({ code: 'invalid_state' });
      }
    });

    it.each([
      [95_000, undefined, { source: 'Max 90 seconds' }],
      [1000, undefined, { source: 'Min 3 seconds' }],
      [4000, 'just words', { tabText: 'There are no notes in this tab to sync' }],
      [
        4000,
        'HH|x-x-x-x-|\nSD|--o---o-|\nBD|o---o---|',
        { tabText: expect.stringContaining('Tap along') },
      ],
      [4000, '-'.repeat(5001), { tabText: 'Max 5,000 characters' }],
    ])('rejects invalid input %#', async (trimEndMs, tabText, fields) => {
      const user = await createTestUser(server);
      const source = await uploadSource(user, PLACEHOLDER_FILE, 0, trimEndMs);
      await expect(startAnalysis(user, source, tabText)).rejects.toMatchObject({
        status: 422,
        fields,
      });
    });

    it('rate-limits each user', async () => {
      const user = await createTestUser(server);
      const source = await uploadSource(user);
      for (let count = 0; count < rateLimitRules.analysis.maxCount; count++)
        await startAnalysis(user, source);
      await expect(startAnalysis(user, source)).rejects.toMatchObject({ code: 'rate_limited' });
    });

    it('deletes analyses with their upload, post or account, and after an hour', async () => {
      const user = await createTestUser(server);
      await startAnalysis(user, await uploadSource(user));
      server.clock.advanceBy(61 * 60_000);
      const source = await uploadSource(user);
      const post = await publishTestPost(user, {}, PLACEHOLDER_FILE);
      await startAnalysis(user, source);
      await startAnalysis(user, { postId: post.id });
      const remaining = await startAnalysis(user, await uploadSource(user));

      await server.runRecurringJob('prune_analyses');
      await user.api.deleteUpload({ params: { id: source.uploadId } });
      await user.api.deletePost({ params: { id: post.id } });
      expect(await listAnalysisIds(user)).toEqual([remaining.params.id]);

      await user.api.deleteAccount();
      await server.waitForJobs();
      expect(await listAnalysisIds(user)).toEqual([]);
    });
  });
});
