import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { CopyPlan } from './copy-plan';
import type { EncodePlan } from './encode-plan';
import {
  buildSeekArgs,
  buildUntrustedInputArgs,
  type FfmpegRunner,
  formatSeconds,
  isDecodingError,
} from './ffmpeg-runner';
import type { MediaSource } from './media-source';
import { TIMESTAMP_TOLERANCE_MS } from './timing';
import { getToneMappingLut, isHdrTransfer } from './tone-mapping';
import { InvalidMediaError } from '../../../infra/media-processor';

export const VIDEO_TRACK_FILE_NAME = 'video-track.mp4';
const LUT_FILE_NAME = 'tone-mapping.cube';

const MAX_BITRATE_KBPS = 4000;
const RATE_BUFFER_MS = 2000;
const INITIAL_RATE_BUFFER_FILL = 0.5;
const KEYFRAME_INTERVAL_SECONDS = 3;
/** How much of the video's end may be missing, and is filled with the last frame. */
const MAX_MISSING_END_MS = 300;

/**
 * The superfast preset, plus the macroblock tree, which gains the most quality for its time, and
 * minus the adaptive decisions that gain little on camera footage.
 */
const X264_ARGS = [
  ...['-c:v', 'libx264', '-preset', 'superfast', '-crf', '17'],
  '-x264-params',
  [
    'mbtree=1:rc-lookahead=24:aq-mode=2:aq-strength=0.7:chroma-qp-offset=-2',
    'bframes=3:b-adapt=0:scenecut=0:weightp=0:weightb=0:partitions=none',
    `vbv-init=${INITIAL_RATE_BUFFER_FILL}`,
  ].join(':'),
];

/** Keeps slices and parameter sets. Devices put their own data in the other NAL unit types. */
const NAL_UNIT_FILTER = 'filter_units=pass_types=1-5|7-8';

function buildOutputArgs({ videoStream }: MediaSource, frameCount: number): string[] {
  return [
    ...['-map', `0:${videoStream.index}`, '-frames:v', `${frameCount}`],
    ...['-map_metadata', '-1', '-map_chapters', '-1', VIDEO_TRACK_FILE_NAME],
  ];
}

/** Writes VIDEO_TRACK_FILE_NAME without re-encoding. Rejects at the first malformed packet. */
export async function copyVideoTrack(
  runner: FfmpegRunner,
  source: MediaSource,
  plan: CopyPlan,
): Promise<void> {
  // The first frame moves to time 0, and the others keep their distance from plan.startMs.
  const shift = `-STARTPTS+gt(N\\,0)*${formatSeconds(plan.keyframeTimeMs - plan.startMs)}/TB`;
  await runner.runFfmpeg([
    '-xerror',
    // Seeking stops at the last keyframe at or before the position.
    ...buildSeekArgs(plan.keyframeTimeMs + TIMESTAMP_TOLERANCE_MS),
    ...buildUntrustedInputArgs(source.filePath),
    ...['-c:v', 'copy', '-time_base:v', '1/90000'],
    ...['-bsf:v', `${NAL_UNIT_FILTER},setts=pts=PTS${shift}:dts=DTS${shift}`],
    ...buildOutputArgs(source, plan.frameCount),
  ]);
}

function buildVideoFilters(source: MediaSource, plan: EncodePlan): string[] {
  const audioOnlyEndMs = Math.max(0, plan.startMs + plan.durationMs - source.videoEndMs);
  const scaleFilter = `scale=${plan.widthPx}:${plan.heightPx}:flags=bicubic`;
  const colorFilters = isHdrTransfer(source.videoStream.color_transfer)
    ? [
        `${scaleFilter}:in_color_matrix=bt2020`,
        // lut3d has SIMD code for 16-bit samples, and none for 10-bit ones.
        'format=gbrp16le',
        `lut3d=${LUT_FILE_NAME}`,
        'scale=out_color_matrix=bt709:out_range=tv',
        'format=yuv420p',
        'setparams=color_primaries=bt709:color_trc=bt709:colorspace=bt709',
      ]
    : [`${scaleFilter}:out_range=tv`, 'format=yuv420p'];
  return [
    `fps=${plan.frameRate}:start_time=0`,
    ...colorFilters,
    'setsar=1',
    'sidedata=mode=delete',
    `tpad=stop_mode=clone:stop_duration=${formatSeconds(audioOnlyEndMs + MAX_MISSING_END_MS)}`,
  ];
}

/** Lowers the rate so that the mean, including the initial buffer, stays within MAX_BITRATE_KBPS. */
function buildRateLimitArgs(durationMs: number): string[] {
  const initialBufferMs = RATE_BUFFER_MS * INITIAL_RATE_BUFFER_FILL;
  const rateKbps = Math.floor((MAX_BITRATE_KBPS * durationMs) / (durationMs + initialBufferMs));
  return ['-maxrate', `${rateKbps}k`, '-bufsize', `${(rateKbps * RATE_BUFFER_MS) / 1000}k`];
}

/** Writes VIDEO_TRACK_FILE_NAME as upright 8-bit SDR H.264 at a constant frame rate. */
export async function encodeVideoTrack(
  runner: FfmpegRunner,
  source: MediaSource,
  plan: EncodePlan,
): Promise<void> {
  const transfer = source.videoStream.color_transfer;
  if (isHdrTransfer(transfer)) {
    await writeFile(path.join(runner.workDirectory, LUT_FILE_NAME), getToneMappingLut(transfer));
  }
  const { stdout } = await runner
    .runFfmpeg([
      ...['-progress', 'pipe:1'],
      // The fps filter makes the cut, so that the frame on screen at startMs is not dropped.
      '-noaccurate_seek',
      ...buildSeekArgs(plan.startMs),
      ...buildUntrustedInputArgs(source.filePath),
      ...['-vf', buildVideoFilters(source, plan).join(',')],
      ...X264_ARGS,
      ...['-g', `${plan.frameRate * KEYFRAME_INTERVAL_SECONDS}`],
      ...buildRateLimitArgs(plan.durationMs),
      ...buildOutputArgs(source, plan.frameCount),
    ])
    .catch((cause) => {
      if (!isDecodingError(cause)) throw cause;
      throw new InvalidMediaError('truncated', 'The video stream cannot be decoded', { cause });
    });

  // ffmpeg exits with code 0 when decoding stops early.
  const encodedFrameCount = Number(
    stdout
      .toString()
      .match(/(?<=^frame=)\d+/gm)
      ?.at(-1),
  );
  if (encodedFrameCount !== plan.frameCount) {
    const message = `encodedFrameCount (${encodedFrameCount}) differs from frameCount (${plan.frameCount})`;
    throw new InvalidMediaError('truncated', message);
  }
}

/**
 * Returns the output options that end the muxed video track exactly at durationMs. MP4 derives each
 * frame's duration from the next frame's time, so this changes only the last one.
 */
export function buildVideoMuxArgs(durationMs: number): string[] {
  const remainingTime = `${formatSeconds(durationMs)}/TB-max(PTS\\,DTS-STARTDTS)`;
  return ['-bsf:v', `setts=pts=PTS:dts=DTS:duration=${remainingTime}`];
}
