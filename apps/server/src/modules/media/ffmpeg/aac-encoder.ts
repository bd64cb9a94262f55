import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type FfmpegRunner, formatSeconds } from './ffmpeg-runner';
import { countSamples, type PcmFormat } from './pcm-decoder';

export const OUTPUT_PCM_FORMAT: PcmFormat = { sampleRateHz: 48_000, channelCount: 2 };
export const AAC_FILE_NAME = 'audio.aac';

const { sampleRateHz, channelCount } = OUTPUT_PCM_FORMAT;
const SAMPLES_PER_FRAME = 1024;
const MAX_SEGMENT_COUNT = 4;
const MIN_SEGMENT_FRAME_COUNT = 200;
/** Frames encoded and dropped on each side of a segment, so that adjacent encoders' windows agree. */
const OVERLAP_FRAME_COUNT = 16;

const AAC_ARGS = [
  ...['-c:a', 'aac', '-b:a', '320k', '-aac_coder', 'fast'],
  // Noise substitution and intensity stereo cost 20 dB of SNR, for bits that 320 kbps can spare.
  ...['-aac_pns', '0', '-aac_is', '0'],
  // At this bitrate, mid/side coding and temporal noise shaping cost time and gain no SNR.
  ...['-aac_ms', '0', '-aac_tns', '0'],
];

function getFrameBytes(samples: Float32Array, startFrame: number, endFrame: number): Uint8Array {
  const { buffer, byteOffset, byteLength } = samples.subarray(
    startFrame * SAMPLES_PER_FRAME * channelCount,
    endFrame * SAMPLES_PER_FRAME * channelCount,
  );
  return new Uint8Array(buffer, byteOffset, byteLength);
}

/** Resolves to frameCount ADTS frames, from startFrame of the stream that one encoder would write. */
async function encodeSegment(
  runner: FfmpegRunner,
  pendingSamples: Promise<Float32Array>,
  startFrame: number,
  frameCount: number,
): Promise<Buffer> {
  const leadFrameCount = Math.min(startFrame, OVERLAP_FRAME_COUNT);
  const endFrame = startFrame + frameCount + OVERLAP_FRAME_COUNT;
  const args = [
    ...['-f', 'f32le', '-ar', `${sampleRateHz}`, '-ac', `${channelCount}`, '-i', 'pipe:0'],
    ...AAC_ARGS,
    // With amount=0 this filter changes no byte. It only drops packets.
    '-bsf:a',
    `noise=amount=0:drop=not(between(n\\,${leadFrameCount}\\,${leadFrameCount + frameCount - 1}))`,
    ...['-fflags', '+bitexact', '-flags', '+bitexact', '-f', 'adts', 'pipe:1'],
  ];
  const readInput = async (): Promise<Uint8Array> =>
    getFrameBytes(await pendingSamples, startFrame - leadFrameCount, endFrame);
  return (await runner.runFfmpeg(args, { readInput })).stdout;
}

/**
 * Encodes pendingSamples to AAC_FILE_NAME. ffmpeg's AAC encoder uses one thread and is the
 * slowest step of a stream copy, so segments are encoded in parallel and joined at frame boundaries.
 */
export async function encodeAac(
  runner: FfmpegRunner,
  pendingSamples: Promise<Float32Array>,
  durationMs: number,
): Promise<void> {
  // The encoder writes one priming frame before the first sample.
  const totalFrameCount = 1 + Math.ceil(countSamples(durationMs, sampleRateHz) / SAMPLES_PER_FRAME);
  const segmentFrameCount = Math.max(
    MIN_SEGMENT_FRAME_COUNT,
    Math.ceil(totalFrameCount / MAX_SEGMENT_COUNT),
  );
  const segments = await Promise.all(
    Array.from({ length: Math.ceil(totalFrameCount / segmentFrameCount) }, (_, index) =>
      encodeSegment(runner, pendingSamples, index * segmentFrameCount, segmentFrameCount),
    ),
  );
  await writeFile(path.join(runner.workDirectory, AAC_FILE_NAME), segments);
}

/**
 * Returns the output options that make the muxed audio track last exactly durationMs. The priming
 * frame gets a negative time and the last frame is shortened, so an edit list hides both.
 */
export function buildAacMuxArgs(durationMs: number): string[] {
  const frameTime = `(N-1)*${SAMPLES_PER_FRAME}/${sampleRateHz}`;
  const frameDuration = `min(DURATION\\,(${formatSeconds(durationMs)}-${frameTime})/TB)`;
  return [
    // In ffmpeg 5.1, TB is correct only when the stream already has the muxer's time base.
    ...['-time_base:a', `1/${sampleRateHz}`],
    ...['-bsf:a', `setts=ts=${frameTime}/TB:duration=${frameDuration}`],
  ];
}
