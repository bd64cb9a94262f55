import { readFile, truncate } from 'node:fs/promises';
import path from 'node:path';

import {
  buildSeekArgs,
  buildUntrustedInputArgs,
  type FfmpegRunner,
  isDecodingError,
} from './ffmpeg-runner';
import type { MediaSource } from './media-source';
import type { TimeSpan } from './timing';
import { InvalidMediaError } from '../../../infra/media-processor';

/** Interleaved 32-bit float samples without a header. */
const PCM_FILE_NAME = 'audio.pcm';
/** Decoding starts this early, because the first frames after a seek are incomplete. */
const PREROLL_MS = 500;
/** A longer timestamp gap is filled with silence. A shorter one is jitter, and is ignored. */
const MAX_TIMESTAMP_GAP_SECONDS = 0.02;

export interface PcmFormat {
  sampleRateHz: number;
  channelCount: 1 | 2;
}

export interface DecodedAudio {
  /** Interleaved. */
  samples: Float32Array;
  /** ffmpeg's log, which holds the reports of measuring filters. */
  log: string;
}

export function countSamples(durationMs: number, sampleRateHz: number): number {
  return Math.round((durationMs * sampleRateHz) / 1000);
}

function buildDecodeArgs(
  source: MediaSource,
  { startMs, durationMs }: TimeSpan,
  { sampleRateHz, channelCount }: PcmFormat,
  extraFilters: string[],
): string[] {
  const seekMs = Math.max(0, startMs - PREROLL_MS);
  const startSample = countSamples(startMs - seekMs, sampleRateHz);
  const endSample = startSample + countSamples(durationMs, sampleRateHz);
  const filters = [
    `aresample=${sampleRateHz}:async=1:first_pts=0:min_hard_comp=${MAX_TIMESTAMP_GAP_SECONDS}`,
    `aformat=sample_fmts=flt:channel_layouts=${channelCount === 1 ? 'mono' : 'stereo'}`,
    `atrim=start_sample=${startSample}:end_sample=${endSample}`,
    ...extraFilters,
  ];
  return [
    ...buildSeekArgs(seekMs),
    ...buildUntrustedInputArgs(source.filePath),
    '-af',
    filters.join(','),
  ];
}

async function decodeFirstUsableStream(
  runner: FfmpegRunner,
  { audioStreams }: MediaSource,
  decodeArgs: string[],
): Promise<string> {
  for (const { index } of audioStreams.filter((stream) => stream.codec_name)) {
    try {
      const outputArgs = ['-map', `0:${index}`, '-f', 'f32le', PCM_FILE_NAME];
      return (await runner.runFfmpeg([...decodeArgs, ...outputArgs], { logLevel: 'info' })).stderr;
    } catch (error) {
      if (!isDecodingError(error)) throw error;
    }
  }
  const message = `None of the ${audioStreams.length} audio streams can be decoded`;
  throw new InvalidMediaError('unsupported_codec', message);
}

/** Decodes exactly span of the first decodable audio stream, with silence where it has no audio. */
export async function decodePcm(
  runner: FfmpegRunner,
  source: MediaSource,
  span: TimeSpan,
  format: PcmFormat,
  extraFilters: string[] = [],
): Promise<DecodedAudio> {
  const valueCount = countSamples(span.durationMs, format.sampleRateHz) * format.channelCount;
  if (source.audioStreams.length === 0) return { samples: new Float32Array(valueCount), log: '' };

  const decodeArgs = buildDecodeArgs(source, span, format, extraFilters);
  const log = await decodeFirstUsableStream(runner, source, decodeArgs);
  const pcmPath = path.join(runner.workDirectory, PCM_FILE_NAME);
  // Extending a file appends zero bytes, which are silence.
  await truncate(pcmPath, valueCount * Float32Array.BYTES_PER_ELEMENT);
  const { buffer, byteOffset } = await readFile(pcmPath);
  return { samples: new Float32Array(buffer, byteOffset, valueCount), log };
}
