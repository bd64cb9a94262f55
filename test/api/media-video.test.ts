import { beforeAll, describe, expect, it } from 'vitest';

import { ffmpegProcessor } from '../support/ffmpeg';
import {
  decodeChannel,
  downloadMedia,
  findBeepTimesMs,
  hashFrames,
  inspectVideoTrack,
  probeMedia,
} from '../support/inspect-media';
import { publishTestPost } from '../support/test-posts';
import { useTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';
import {
  BACKGROUND_RGB,
  BEEP_EXPRESSION,
  generateTestVideo,
  MARKER_RGB,
  setDisplayMatrix,
} from '../support/test-video';

const ROTATE_90_MATRIX = [0, 1, -1, 0];
const DEVICE_OPTIONS =
  '-metadata location=+48.8584+002.2945/ -metadata title=PhoneModel -metadata:s:v handler_name=PhoneModel ' +
  '-metadata creation_time=2020-01-01T00:00:00Z -bsf:v h264_metadata=sei_user_data=086f3693b7b34f2c965321492feee5b8+PhoneModel';

const server = useTestServer({ services: { mediaProcessor: ffmpegProcessor } });
let author;

beforeAll(async () => {
  author = await createTestUser(server);
});

function expectValuesNear(actual, expected, tolerance) {
  const isNear = actual.every((value, index) => Math.abs(value - expected[index]) <= tolerance);
  expect(isNear && actual.length === expected.length, `[${actual}] is near [${expected}]`).toBe(
    true,
  );
}

/** Publishes source and asserts the properties that every published video has. */
async function publishAndVerify(source, trimStartMs, trimEndMs, colorTolerance = 6) {
  const post = await publishTestPost(author, { trimStartMs, trimEndMs }, source);
  const output = await downloadMedia(post.videoUrl);
  const { streams, format } = await probeMedia(output);
  expect(streams).toMatchObject([
    {
      codec_name: 'h264',
      pix_fmt: expect.stringMatching(/^yuvj?420p$/),
      color_transfer: 'bt709',
      start_pts: 0,
    },
    { codec_name: 'aac', sample_rate: '48000', channels: 2, start_pts: 0 },
  ]);
  expect(output.indexOf('moov')).toBeLessThan(output.indexOf('mdat'));
  expect(output.includes('PhoneModel')).toBe(false);
  expect(JSON.stringify([streams, format])).not.toMatch(/"location|creation_time/);
  expectValuesNear(
    streams.map((stream) => stream.duration * 1000),
    [post.durationMs, post.durationMs],
    1.5,
  );

  const expectedTimesMs = [0, 1000, 2000, 3000, 4000, 5000]
    .map((timeMs) => timeMs - trimStartMs)
    .filter((timeMs) => timeMs >= 0 && timeMs < post.durationMs);
  const { flashTimesMs, topLeftRgb, bottomRightRgb } = await inspectVideoTrack(output);
  const beepTimesMs = findBeepTimesMs(await decodeChannel(output));
  expectValuesNear(beepTimesMs, expectedTimesMs, 8);
  expectValuesNear(flashTimesMs, beepTimesMs, 20);
  expectValuesNear(
    [...topLeftRgb, ...bottomRightRgb],
    [...MARKER_RGB, ...BACKGROUND_RGB],
    colorTolerance,
  );
  return { post, output, videoStream: streams[0] };
}

describe('encoding', () => {
  it('cuts between keyframes, rotates, and keeps nothing that was trimmed away', async () => {
    const videoFilter =
      "drawbox=color=black:thickness=fill:enable='not(between(t,0.49,3.69))',transpose=cclock";
    const source = await generateTestVideo({
      videoFilter,
      outputOptions: `-bf 2 ${DEVICE_OPTIONS}`,
    });
    const { post, output, videoStream } = await publishAndVerify(
      setDisplayMatrix(source, ROTATE_90_MATRIX),
      500,
      3700,
    );

    expect(post).toMatchObject({ durationMs: 3200, widthPx: 72, heightPx: 128 });
    expect(videoStream).toMatchObject({ width: 72, height: 128, nb_frames: '96' });
    expect((await inspectVideoTrack(output)).blackDurationMs).toBe(0);
  });

  it.each([
    [240, 137, '60/1'],
    [24, 500, '24/1'],
    [24, 521, '30/1'],
  ])('delivers %i fps trimmed at %i ms as %s fps', async (frameRate, trimStartMs, expected) => {
    const source = await generateTestVideo({ frameRate });
    const { videoStream } = await publishAndVerify(source, trimStartMs, 3800);
    expect(videoStream.avg_frame_rate).toBe(expected);
  });

  it('converts full-range 4:4:4 video with odd dimensions in Matroska without a duration', async () => {
    const videoFilter = 'scale=73:129:out_range=pc,format=yuv444p';
    const source = await generateTestVideo({
      videoFilter,
      outputOptions: '-c:a flac -live 1 -f matroska',
    });
    const { post, videoStream } = await publishAndVerify(source, 0, 9000);
    expect(post).toMatchObject({ durationMs: 4000, widthPx: 72, heightPx: 128 });
    expect(videoStream.color_range).toBe('tv');
  });

  // Each EOTF's inverse, for linear light that has SDR white at 203 cd/m² stored in ld(0).
  it.each([
    [
      'arib-std-b67',
      'st(0,pow(ld(0)*0.203,1/1.2));if(lt(ld(0),1/12),sqrt(3*ld(0)),0.178833*log(12*ld(0)-0.284669)+0.559911)',
    ],
    [
      'smpte2084',
      'st(0,pow(ld(0)*0.0203,0.159302));pow((0.835938+18.851563*ld(0))/(1+18.6875*ld(0)),78.84375)',
    ],
  ])('restores the colours of 10-bit %s video', async (transfer, inverseEotf) => {
    const applyCurve = (curve) => `lutrgb=r='${curve}':g='${curve}':b='${curve}'`;
    const videoFilter = [
      'format=gbrp16le',
      applyCurve('maxval*pow(val/maxval,2.4)'),
      'colorchannelmixer=.6274:.3293:.0433:0:.0691:.9195:.0114:0:.0164:.088:.8956',
      applyCurve(`st(0,val/maxval);maxval*(${inverseEotf})`),
      'scale=out_color_matrix=bt2020:out_range=tv,format=yuv420p10le',
      `setparams=color_primaries=bt2020:color_trc=${transfer}:colorspace=bt2020nc`,
    ].join(',');
    const source = await generateTestVideo({ frameRate: 10, videoFilter });
    const { videoStream } = await publishAndVerify(source, 0, 3000, 14);
    expect(videoStream).toMatchObject({ color_primaries: 'bt709', color_space: 'bt709' });
  });

  it('holds the last frame while the audio goes on', async () => {
    const source = await generateTestVideo({ videoFilter: 'trim=end=3.3' });
    expect((await publishAndVerify(source, 0, 4000)).post.durationMs).toBe(4000);
  });
});

describe('stream copy', () => {
  /** Drops some frames and jitters the others, except around the flashes. */
  const VARIABLE_RATE_FILTER =
    "select='not(eq(mod(n,30),17))',settb=1/90000,setpts='PTS+gt(mod(T,1),0.2)*mod(N*7,5)*60'";
  const VARIABLE_RATE_OPTIONS = '-fps_mode passthrough -enc_time_base:v';

  it.each([
    {
      name: 'an Android recording whose video starts late and ends early',
      options: {
        durationMs: 3750,
        videoFilter: `${VARIABLE_RATE_FILTER},trim=start=0.06:end=3.66,scale=out_range=pc,transpose=cclock`,
        outputOptions: `${VARIABLE_RATE_OPTIONS} 1/90000 ${DEVICE_OPTIONS}`,
      },
    },
    {
      name: 'an iOS recording with B-frames whose audio ends early',
      options: {
        durationMs: 3700,
        videoFilter: `${VARIABLE_RATE_FILTER},transpose=cclock`,
        audioChannels: [BEEP_EXPRESSION],
        audioFilter: 'atrim=end=3.66,aresample=44100',
        outputOptions: `${VARIABLE_RATE_OPTIONS} 1/600 -video_track_timescale 600 -bf 2 -f mov ${DEVICE_OPTIONS}`,
      },
    },
  ])('copies $name', async ({ options }) => {
    const source = setDisplayMatrix(await generateTestVideo(options), ROTATE_90_MATRIX);
    const playerDurationMs = Math.floor((await probeMedia(source)).format.duration * 1000);
    const { post, output } = await publishAndVerify(source, 0, playerDurationMs);

    expect(post).toMatchObject({ widthPx: 72, heightPx: 128 });
    expect(await hashFrames(output)).toEqual(await hashFrames(source));
  });

  it('copies exactly the frames from a keyframe to trimEndMs', async () => {
    const source = await generateTestVideo({
      durationMs: 5000,
      videoFilter: 'noise=alls=4:allf=t',
    });
    const { output, videoStream } = await publishAndVerify(source, 1000, 4510);
    expect(videoStream.nb_frames).toBe('105');
    expect(await hashFrames(output)).toEqual((await hashFrames(source)).slice(30, 135));
  });
});

it('makes an upright thumbnail from the only part that is not black', async () => {
  const videoFilter = "drawbox=color=black:thickness=fill:enable='lt(t,3.3)',transpose=cclock";
  const source = setDisplayMatrix(await generateTestVideo({ videoFilter }), ROTATE_90_MATRIX);
  const post = await publishTestPost(author, {}, source);

  const { topLeftRgb } = await inspectVideoTrack(await downloadMedia(post.thumbnailUrl));
  expectValuesNear(topLeftRgb, MARKER_RGB, 8);
  // The lowest 6 bits of a ThumbHash are the mean brightness.
  expect(Buffer.from(post.thumbhash, 'base64')[0] % 64).toBeGreaterThan(16);
});

it('drops chord marks past the end of a source that is shorter than trimEndMs', async () => {
  const chordMarks = [
    { atMs: 4000, chord: 'C' },
    { atMs: 5000, chord: 'G' },
  ];
  const post = await publishTestPost(
    author,
    { trimEndMs: 6000, chordMarks },
    await generateTestVideo(),
  );
  expect(post).toMatchObject({ durationMs: 4000, chordMarks: chordMarks.slice(0, 1) });
});

it('keeps a chord mark and a sync point at trimEndMs when the end is rounded to a frame', async () => {
  const buildTimeline = (endMs) => ({
    chordMarks: [{ atMs: endMs, chord: 'G' }],
    tabText: ['e', 'B', 'G', 'D', 'A', 'E'].map((name) => `${name}|--0--2--|`).join('\n'),
    tabSyncPoints: [
      { atMs: 0, eventIndex: 0 },
      { atMs: endMs, eventIndex: 1 },
    ],
  });

  const post = await publishTestPost(
    author,
    { trimStartMs: 500, trimEndMs: 3720, ...buildTimeline(3220) },
    await generateTestVideo(),
  );

  expect(post).toMatchObject({ durationMs: 3200, ...buildTimeline(3200) });
});
