import path from 'node:path';

import { beforeAll, expect, it } from 'vitest';

import { ffmpegProcessor, renderMedia, withFfmpeg } from '../support/ffmpeg';
import {
  decodeChannel,
  downloadMedia,
  findBeepTimesMs,
  measureLoudness,
  measureRmsDb,
  probeMedia,
} from '../support/inspect-media';
import { publishTestPost } from '../support/test-posts';
import { useTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';
import { BEEP_EXPRESSION, generateTestVideo } from '../support/test-video';

const server = useTestServer({ services: { mediaProcessor: ffmpegProcessor } });
let author;

beforeAll(async () => {
  author = await createTestUser(server);
});

async function publishVideo(source, overrides) {
  const post = await publishTestPost(author, overrides, source);
  return { post, output: await downloadMedia(post.videoUrl) };
}

it('raises quiet audio to -16 LUFS and keeps a 26 dB step in level', async () => {
  const audioChannels = ['0.02*sin(2*PI*440*t)*if(lt(t,2),0.05,1)'];
  const { post, output } = await publishVideo(await generateTestVideo({ audioChannels }));

  expect((await measureLoudness(output)).loudnessLufs).toBeCloseTo(-16, 0);
  const samples = await decodeChannel(output);
  expect(measureRmsDb(samples, 2100, 3900) - measureRmsDb(samples, 100, 1900)).toBeCloseTo(26, 0);
  expect(post.waveformPeaks).toHaveLength(240);
  expect(post.waveformPeaks[60] / post.waveformPeaks[180]).toBeCloseTo(0.05, 2);
});

it('stops the gain below -1 dBTP when the peaks leave no room for -16 LUFS', async () => {
  const audioChannels = ['0.005*sin(2*PI*220*t)+0.3*lt(mod(t,0.7),0.0005)'];
  const { output } = await publishVideo(await generateTestVideo({ audioChannels }));

  const { loudnessLufs, truePeakDbtp } = await measureLoudness(output);
  expect(truePeakDbtp).toBeLessThanOrEqual(-1);
  expect(truePeakDbtp).toBeGreaterThan(-2);
  expect(loudnessLufs).toBeLessThan(-20);
});

it('encodes at 320 kbps with no fault where parallel segments join', async () => {
  const strums = '(0.2*sin(2*PI*196*t)+0.1*sin(2*PI*1245*t))*exp(-6*mod(t,0.23))';
  const source = await generateTestVideo({
    durationMs: 10_000,
    frameRate: 10,
    audioChannels: [`${strums}+0.02*random(0)`, `${strums}+0.03*random(0)*random(0)`],
    outputOptions: '-c:a pcm_f32le -f mov',
  });
  const { output } = await publishVideo(source, { trimEndMs: 10_000 });
  const { streams } = await probeMedia(output);
  expect(streams[1].bit_rate / 320_000).toBeCloseTo(1, 1);

  const [expected, actual] = await Promise.all([decodeChannel(source), decodeChannel(output)]);
  const gain = 10 ** ((measureRmsDb(actual, 0, 10_000) - measureRmsDb(expected, 0, 10_000)) / 20);
  const errors = expected.map((sample, index) => sample - actual[index] / gain);
  for (let startMs = 20; startMs < 9980; startMs += 10) {
    const snrDb =
      measureRmsDb(expected, startMs, startMs + 10) - measureRmsDb(errors, startMs, startMs + 10);
    expect(snrDb, `SNR at ${startMs} ms`).toBeGreaterThan(15);
  }
});

it('centres an instrument that is on the right channel only', async () => {
  const audioChannels = ['0.001*random(0)', BEEP_EXPRESSION];
  const { output } = await publishVideo(await generateTestVideo({ audioChannels }));

  const [left, right] = await Promise.all([decodeChannel(output, 0), decodeChannel(output, 1)]);
  expect(measureRmsDb(left, 0, 4000)).toBeCloseTo(measureRmsDb(right, 0, 4000), 1);
  expect((await measureLoudness(output)).loudnessLufs).toBeCloseTo(-16, 0);
});

it('skips an undecodable default track, and keeps the stereo image of the next one', async () => {
  const input = await generateTestVideo({
    audioChannels: [BEEP_EXPRESSION, `${BEEP_EXPRESSION}/4`],
  });
  const args = '-i input -map 0 -map 0:a -c copy -c:a:0 alac -f mov'.split(' ');
  const withAlacTrack = await renderMedia(args, { input });
  // apac is the sample entry of an iPhone's spatial audio track.
  const source = Buffer.from(withAlacTrack.toString('latin1').replaceAll('alac', 'apac'), 'latin1');
  const { output } = await publishVideo(source);

  const [left, right] = await Promise.all([decodeChannel(output, 0), decodeChannel(output, 1)]);
  expect(findBeepTimesMs(left)).toHaveLength(4);
  expect(measureRmsDb(left, 0, 4000) - measureRmsDb(right, 0, 4000)).toBeCloseTo(12, 0);
});

it.each([
  ['no audio track', { audioChannels: [] }],
  ['audio that ends before trimStartMs', { audioFilter: 'atrim=end=0.2' }],
])('publishes a video with %s as silence', async (_, options) => {
  const { post, output } = await publishVideo(await generateTestVideo(options), {
    trimStartMs: 1000,
  });
  expect(Math.max(...post.waveformPeaks)).toBe(0);
  expect((await probeMedia(output)).streams[1]).toMatchObject({
    codec_name: 'aac',
    duration: '3.000000',
  });
});

it('decodeAudio has the time base of the published video when the audio track starts late', async () => {
  const input = await generateTestVideo({
    audioFilter: 'atrim=start=1.5',
    outputOptions: '-copyts',
  });
  const trimRange = { trimStartMs: 730, trimEndMs: 3930 };
  const { output } = await publishVideo(input, trimRange);
  const samples = await withFfmpeg({ input }, ({ workDirectory }) =>
    ffmpegProcessor.decodeAudio({
      ...trimRange,
      filePath: path.join(workDirectory, 'input'),
      workDirectory,
      sampleRateHz: 48_000,
      signal: new AbortController().signal,
    }),
  );

  const expectedTimesMs = [expect.closeTo(1270, -0.7), expect.closeTo(2270, -0.7)];
  expect(samples).toHaveLength(3200 * 48);
  expect(findBeepTimesMs(samples)).toEqual(expectedTimesMs);
  expect(findBeepTimesMs(await decodeChannel(output))).toEqual(expectedTimesMs);
});
