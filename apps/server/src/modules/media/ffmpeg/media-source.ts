import type { FfmpegRunner } from './ffmpeg-runner';
import {
  type FfprobeReport,
  MAX_REPORTED_PACKET_COUNT,
  readFfprobeReport,
  type StreamReport,
} from './ffprobe-report';
import { InvalidMediaError } from '../../../infra/media-processor';

const SUPPORTED_VIDEO_CODECS = [
  'h264',
  'hevc',
  'vp8',
  'vp9',
  'av1',
  'mpeg4',
  'h263',
  'prores',
  'mjpeg',
];
/** The one Dolby Vision profile whose base layer has wrong colours without Dolby's decoder. */
const INCOMPATIBLE_DOLBY_VISION_PROFILE = 5;
const TRUNCATION_TOLERANCE_MS = 250;

export interface Packet {
  /** Presentation time from the start of the file, which is also the origin of a trim range. */
  timeMs: number;
  endMs: number;
  sizeBytes: number;
  isKeyframe: boolean;
  /** The packet is decoded, but the container's edit list hides it. */
  isHidden: boolean;
}

/** A file that has passed validation. */
export interface MediaSource {
  filePath: string;
  container: 'mov' | 'matroska';
  /** The end of the longest audio or video track. */
  durationMs: number;
  videoStream: StreamReport;
  videoEndMs: number;
  /** In decoding order. Empty when the file has too many packets to list. */
  videoPackets: Packet[];
  /** In order of preference. */
  audioStreams: StreamReport[];
}

interface Track {
  stream: StreamReport;
  packets: Packet[];
  /** The end of the packets that are present, and the end that the header states. */
  endMs: number;
  declaredEndMs: number | undefined;
}

function describeTrack({ packets, format }: FfprobeReport, stream: StreamReport): Track {
  const toPositionMs = (timeSeconds: number): number =>
    (timeSeconds - (format.start_time ?? 0)) * 1000;
  const declaredEndMs = stream.duration && toPositionMs((stream.start_time ?? 0) + stream.duration);
  if (packets.length >= MAX_REPORTED_PACKET_COUNT) {
    return { stream, packets: [], endMs: declaredEndMs ?? Infinity, declaredEndMs };
  }
  const trackPackets = packets
    .filter((packet) => packet.stream_index === stream.index)
    .map(({ pts_time = 0, duration_time = 0, size, flags }) => ({
      timeMs: toPositionMs(pts_time),
      endMs: toPositionMs(pts_time + duration_time),
      sizeBytes: size,
      isKeyframe: flags.includes('K'),
      isHidden: flags.includes('D'),
    }));
  const packetEndMs = trackPackets.reduce((endMs, packet) => Math.max(endMs, packet.endMs), 0);
  // Only the header records how long the last frame of a variable-rate track is shown.
  const hasAllPackets = trackPackets.length === stream.nb_frames;
  const endMs =
    hasAllPackets && declaredEndMs
      ? declaredEndMs
      : Math.min(packetEndMs, declaredEndMs || Infinity);
  return { stream, packets: trackPackets, endMs, declaredEndMs };
}

/** Returns the streams of codecType, the default ones first. Cover art is left out. */
function listStreams({ streams }: FfprobeReport, codecType: 'video' | 'audio'): StreamReport[] {
  return streams
    .filter((stream) => stream.codec_type === codecType && !stream.disposition.attached_pic)
    .toSorted((left, right) => right.disposition.default - left.disposition.default);
}

function assertSupportedCodec({ codec_name, side_data_list }: StreamReport): void {
  if (!SUPPORTED_VIDEO_CODECS.includes(codec_name)) {
    throw new InvalidMediaError(
      'unsupported_codec',
      `Video codec "${codec_name}" is not supported`,
    );
  }
  if (
    side_data_list.some((sideData) => sideData.dv_profile === INCOMPATIBLE_DOLBY_VISION_PROFILE)
  ) {
    throw new InvalidMediaError('unsupported_codec', 'Dolby Vision profile 5 is not supported');
  }
}

function assertNotTruncated(endMs: number, declaredEndMs = 0): void {
  if (endMs < declaredEndMs - TRUNCATION_TOLERANCE_MS) {
    const message = `Packets end at ${Math.round(endMs)} ms, before declaredEndMs (${declaredEndMs})`;
    throw new InvalidMediaError('truncated', message);
  }
}

/** Reads the file's packet headers without decoding it, and rejects a file that cannot publish. */
export async function probeMediaSource(
  runner: FfmpegRunner,
  filePath: string,
): Promise<MediaSource> {
  const report = await readFfprobeReport(runner, filePath);
  const [videoStream] = listStreams(report, 'video');
  if (!videoStream) throw new InvalidMediaError('no_video_track', 'The file has no video stream');
  assertSupportedCodec(videoStream);

  const audioStreams = listStreams(report, 'audio');
  const videoTrack = describeTrack(report, videoStream);
  const tracks = [videoTrack, ...audioStreams.map((stream) => describeTrack(report, stream))];
  const endMs = Math.max(...tracks.map((track) => track.endMs));
  const declaredDurationMs = report.format.duration && report.format.duration * 1000;
  const container = report.format.format_name.startsWith('mov') ? 'mov' : 'matroska';

  // Matroska states one duration for the whole file, and none when it was written as a stream.
  if (container === 'matroska') assertNotTruncated(endMs, declaredDurationMs);
  else for (const track of tracks) assertNotTruncated(track.endMs, track.declaredEndMs);
  if (videoStream.width === 0 || !videoStream.pix_fmt) {
    throw new InvalidMediaError('truncated', `Stream ${videoStream.index} has no decodable frame`);
  }

  return {
    filePath,
    container,
    durationMs: Number.isFinite(endMs) ? endMs : (declaredDurationMs ?? endMs),
    videoStream,
    videoEndMs: videoTrack.endMs,
    videoPackets: videoTrack.packets,
    audioStreams,
  };
}
