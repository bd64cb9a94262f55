import { chmod } from 'node:fs/promises';
import path from 'node:path';

import { createFfmpegProcessor } from '@riffcue/server';
import { beforeAll, describe, expect, it } from 'vitest';

import { ffmpegProcessor, renderMedia, withFfmpeg } from '../support/ffmpeg';
import { uploadTestPost, waitForPostStatus } from '../support/test-posts';
import { useTestServer } from '../support/test-server';
import { listStoredKeys } from '../support/test-storage';
import { createTestUser } from '../support/test-users';
import { generateTestVideo } from '../support/test-video';

const server = useTestServer({ services: { mediaProcessor: ffmpegProcessor } });
let author;
let validVideo;

beforeAll(async () => {
  author = await createTestUser(server);
  validVideo = await generateTestVideo({
    videoFilter: 'noise=alls=30:allf=t',
    outputOptions: '-movflags +faststart',
  });
});

function convertVideo(outputOptions) {
  return renderMedia(`-i input ${outputOptions}`.split(' '), { input: validVideo });
}

function keepFirstHalf(content) {
  return content.subarray(0, content.length / 2);
}

async function expectFailure(content, failureCode) {
  const details = { caption: 'Kept', chordMarks: [{ atMs: 3500, chord: 'Am' }], tabText: 'e|-0-|' };
  const { post } = await uploadTestPost(author, details, content);
  expect(await waitForPostStatus(author, post.id, 'failed')).toMatchObject({
    ...details,
    failureCode,
  });
  await expect(author.api.retryPost({ params: { id: post.id } })).rejects.toMatchObject({
    code: 'invalid_state',
  });
  await server.waitForJobs();
  expect(await listStoredKeys(server, author)).toEqual([]);
}

it.each([
  ['a text file', 'not_a_video', () => Buffer.from('Am G C F')],
  ['an audio file', 'no_video_track', () => convertVideo('-vn -c copy -f mp4')],
  [
    'audio with cover art',
    'no_video_track',
    () =>
      convertVideo('-vf trim=end_frame=1 -c:v mjpeg -c:a copy -disposition:v attached_pic -f mp4'),
  ],
  ['a 2 s video', 'too_short', () => convertVideo('-t 2 -c copy -f mp4')],
  ['half of an MP4 with its header', 'truncated', () => keepFirstHalf(validVideo)],
  [
    'half of an MP4 without its header',
    'truncated',
    () => convertVideo('-c copy -f mp4').then(keepFirstHalf),
  ],
  [
    'half of a Matroska file',
    'truncated',
    () => convertVideo('-c copy -f matroska').then(keepFirstHalf),
  ],
  [
    'an MP4 whose second half is zeros',
    'truncated',
    () => Buffer.from(validVideo).fill(0, validVideo.length >> 1),
  ],
  [
    'an unknown video codec',
    'unsupported_codec',
    () => Buffer.from(validVideo.toString('latin1').replaceAll('avc1', 'xxxx'), 'latin1'),
  ],
  [
    '17 streams',
    'too_many_streams',
    () => convertVideo(`-map 0:v ${'-map 0:a '.repeat(16)}-c copy -f mp4`),
  ],
  [
    'a 6000 × 6000 frame',
    'too_many_pixels',
    () =>
      convertVideo('-vf trim=end_frame=1,pad=6000:6000 -an -preset ultrafast -threads 1 -f mp4'),
  ],
])(
  '%s fails as %s, keeps the details and leaves no file',
  async (_, failureCode, createContent) => {
    await expectFailure(await createContent(), failureCode);
  },
);

it('does not follow a playlist to another file', async () => {
  await withFfmpeg({ 'other.mp4': validVideo }, async ({ workDirectory }) => {
    const lines = [
      '#EXTM3U',
      '#EXT-X-TARGETDURATION:4',
      '#EXTINF:4,',
      path.join(workDirectory, 'other.mp4'),
      '#EXT-X-ENDLIST',
    ];
    await expectFailure(Buffer.from(lines.join('\n')), 'not_a_video');
  });
});

describe('checkPrerequisites', () => {
  it('names a missing program and its remedy', async () => {
    await expect(createFfmpegProcessor('/nonexistent/ffmpeg').checkPrerequisites()).rejects.toThrow(
      /^"\/nonexistent\/ffmpeg" cannot be run\. Install ffmpeg 5\.1 .* FFMPEG_PATH/,
    );
  });

  it.each([
    ['58. 76', /is too old/],
    ['61.  1', /lacks the libx264 encoder.* the lut3d filter/],
  ])('rejects a build with libavformat %s and no components', async (version, expectedMessage) => {
    const script = Buffer.from(`#!/bin/sh\necho "libavformat ${version}.100"\n`);
    await withFfmpeg({ ffmpeg: script, ffprobe: script }, async ({ workDirectory }) => {
      for (const name of ['ffmpeg', 'ffprobe']) await chmod(path.join(workDirectory, name), 0o755);
      const processor = createFfmpegProcessor(path.join(workDirectory, 'ffmpeg'));
      await expect(processor.checkPrerequisites()).rejects.toThrow(expectedMessage);
    });
  });
});
