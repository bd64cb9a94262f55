import { z } from 'zod';

import {
  buildUntrustedInputArgs,
  FfmpegExitError,
  type FfmpegRunner,
  MAX_SOURCE_PIXEL_COUNT,
  MAX_SOURCE_STREAM_COUNT,
} from './ffmpeg-runner';
import { InvalidMediaError } from '../../../infra/media-processor';

/** Bounds the report's size. A phone recording has this many packets after about 20 minutes. */
export const MAX_REPORTED_PACKET_COUNT = 100_000;

const numericSchema = z.coerce.number().optional();

const packetSchema = z.object({
  stream_index: z.int(),
  pts_time: numericSchema,
  duration_time: numericSchema,
  size: z.coerce.number(),
  /** Contains K for a keyframe, and D for a packet that the edit list hides. */
  flags: z.string(),
});

const streamSchema = z.object({
  index: z.int(),
  codec_type: z.string().optional(),
  codec_name: z.string().default(''),
  profile: z.string().default(''),
  start_time: numericSchema,
  duration: numericSchema,
  nb_frames: numericSchema,
  width: z.int().default(0),
  height: z.int().default(0),
  sample_aspect_ratio: z.string().default('1:1'),
  pix_fmt: z.string().optional(),
  field_order: z.string().default('progressive'),
  color_space: z.string().optional(),
  color_transfer: z.string().default(''),
  disposition: z.object({ default: z.int(), attached_pic: z.int() }),
  side_data_list: z
    .array(
      z.object({
        displaymatrix: z.string().optional(),
        rotation: z.number().optional(),
        dv_profile: z.int().optional(),
      }),
    )
    .default([]),
});
export type StreamReport = z.infer<typeof streamSchema>;

const formatSchema = z.object({
  format_name: z.string(),
  start_time: numericSchema,
  duration: numericSchema,
});

/** ffprobe's JSON output. Times are in seconds, and packets are in decoding order. */
const ffprobeReportSchema = z.object({
  packets: z.array(packetSchema).default([]),
  streams: z.array(streamSchema).default([]),
  format: formatSchema,
});
export type FfprobeReport = z.infer<typeof ffprobeReportSchema>;

const REPORT_ENTRIES = [
  `packet=${Object.keys(packetSchema.shape).join(',')}`,
  `format=${Object.keys(formatSchema.shape).join(',')}`,
  'stream',
].join(':');

function classifyProbeFailure(cause: FfmpegExitError): InvalidMediaError {
  if (
    /exceeds specified max pixel count|Picture size [1-9]\d+x[1-9]\d+ is invalid/.test(cause.stderr)
  ) {
    const message = `A frame exceeds MAX_SOURCE_PIXEL_COUNT (${MAX_SOURCE_PIXEL_COUNT})`;
    return new InvalidMediaError('too_many_pixels', message, { cause });
  }
  if (cause.stderr.includes('exceeds max_streams')) {
    const message = `The file exceeds MAX_SOURCE_STREAM_COUNT (${MAX_SOURCE_STREAM_COUNT})`;
    return new InvalidMediaError('too_many_streams', message, { cause });
  }
  return /moov atom not found|error reading header|File ended prematurely/.test(cause.stderr)
    ? new InvalidMediaError('truncated', 'The container header is incomplete', { cause })
    : new InvalidMediaError('not_a_video', 'The file is not MP4, QuickTime or Matroska', { cause });
}

export async function readFfprobeReport(
  runner: FfmpegRunner,
  filePath: string,
): Promise<FfprobeReport> {
  const { stdout } = await runner
    .runFfprobe([
      ...['-show_entries', REPORT_ENTRIES, '-of', 'json=compact=1'],
      ...['-read_intervals', `%+#${MAX_REPORTED_PACKET_COUNT}`],
      ...buildUntrustedInputArgs(filePath),
    ])
    .catch((error) => {
      throw error instanceof FfmpegExitError ? classifyProbeFailure(error) : error;
    });
  return ffprobeReportSchema.parse(JSON.parse(stdout.toString()));
}
