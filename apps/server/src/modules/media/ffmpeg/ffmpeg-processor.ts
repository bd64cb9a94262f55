import path from 'node:path';

import { computeWaveformPeaks } from '../waveform';
import { AAC_FILE_NAME, buildAacMuxArgs, encodeAac } from './aac-encoder';
import { decodeNormalizedAudio } from './audio-normalization';
import { planVideoCopy } from './copy-plan';
import { planVideoEncode } from './encode-plan';
import { checkFfmpegPrerequisites } from './ffmpeg-prerequisites';
import { FfmpegExitError, type FfmpegRunner, withFfmpegRunner } from './ffmpeg-runner';
import type { FrameSize } from './frame-geometry';
import { type MediaSource, probeMediaSource } from './media-source';
import { decodePcm } from './pcm-decoder';
import { createThumbnail } from './thumbnail';
import { resolveTimeSpan, type TimeSpan } from './timing';
import {
  buildVideoMuxArgs,
  copyVideoTrack,
  encodeVideoTrack,
  VIDEO_TRACK_FILE_NAME,
} from './video-track';
import type { MediaProcessor, TranscodeResult } from '../../../infra/media-processor';

const OUTPUT_FILE_NAME = 'output.mp4';

async function muxTracks(runner: FfmpegRunner, durationMs: number): Promise<void> {
  await runner.runFfmpeg([
    ...['-i', VIDEO_TRACK_FILE_NAME, '-f', 'aac', '-i', AAC_FILE_NAME],
    ...buildVideoMuxArgs(durationMs),
    ...buildAacMuxArgs(durationMs),
    ...['-c', 'copy', '-map_metadata', '-1', '-fflags', '+bitexact'],
    ...['-movflags', '+faststart', OUTPUT_FILE_NAME],
  ]);
}

/** Runs each step as soon as its inputs exist: the two tracks, then the thumbnail and the muxing. */
async function buildRendition<Plan extends TimeSpan & FrameSize>(
  runner: FfmpegRunner,
  source: MediaSource,
  plan: Plan,
  writeVideoTrack: (runner: FfmpegRunner, source: MediaSource, plan: Plan) => Promise<void>,
): Promise<TranscodeResult> {
  const samples = decodeNormalizedAudio(runner, source, plan);
  const videoTrack = writeVideoTrack(runner, source, plan);
  const audioTrack = encodeAac(runner, samples, plan.durationMs);
  const [waveformPeaks, thumbnail] = await Promise.all([
    samples.then(computeWaveformPeaks),
    videoTrack.then(() => createThumbnail(runner, plan)),
    Promise.all([videoTrack, audioTrack]).then(() => muxTracks(runner, plan.durationMs)),
  ]);
  return {
    ...thumbnail,
    videoPath: path.join(runner.workDirectory, OUTPUT_FILE_NAME),
    durationMs: Math.round(plan.durationMs),
    widthPx: plan.widthPx,
    heightPx: plan.heightPx,
    waveformPeaks,
  };
}

export function createFfmpegProcessor(ffmpegPath: string): MediaProcessor {
  return {
    checkPrerequisites: () => checkFfmpegPrerequisites(ffmpegPath),

    async transcodeVideo(request) {
      const source = await withFfmpegRunner(ffmpegPath, request, (runner) =>
        probeMediaSource(runner, request.filePath),
      );
      const span = resolveTimeSpan(request, source.durationMs);
      const copyPlan = planVideoCopy(source, span);
      if (copyPlan) {
        try {
          return await withFfmpegRunner(ffmpegPath, request, (runner) =>
            buildRendition(runner, source, copyPlan, copyVideoTrack),
          );
        } catch (error) {
          // A malformed packet stops a copy, whereas the decoder can conceal it.
          if (!(error instanceof FfmpegExitError)) throw error;
        }
      }
      return withFfmpegRunner(ffmpegPath, request, (runner) =>
        buildRendition(runner, source, planVideoEncode(source, span), encodeVideoTrack),
      );
    },

    decodeAudio: (request) =>
      withFfmpegRunner(ffmpegPath, request, async (runner) => {
        const source = await probeMediaSource(runner, request.filePath);
        const span = resolveTimeSpan(request, source.durationMs);
        const format = { sampleRateHz: request.sampleRateHz, channelCount: 1 } as const;
        return (await decodePcm(runner, source, span, format)).samples;
      }),
  };
}
