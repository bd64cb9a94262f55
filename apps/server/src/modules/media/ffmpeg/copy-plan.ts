import type { StreamReport } from './ffprobe-report';
import {
  fitFrameSize,
  type FrameSize,
  getDisplaySize,
  hasOnlyRightAngleRotation,
} from './frame-geometry';
import type { MediaSource, Packet } from './media-source';
import { MAX_FRAME_RATE, type TimeSpan, TIMESTAMP_TOLERANCE_MS } from './timing';
import { isHdrTransfer } from './tone-mapping';

const DELIVERABLE_PROFILES = ['Constrained Baseline', 'Baseline', 'Main', 'High'];
const MAX_COPIED_FRAME_SIZE = { shortSidePx: 1080, longSidePx: 1920 };
const MAX_COPIED_BITRATE_KBPS = 6000;
/** A phone's camera starts and stops at most this long after or before its microphone. */
const MAX_TRACK_OFFSET_MS = 250;

/** The first and last frames are held so that the video track fills the span. */
export interface CopyPlan extends TimeSpan, FrameSize {
  /** The source time of the first frame. */
  keyframeTimeMs: number;
  frameCount: number;
}

function isDeliverable(stream: StreamReport): boolean {
  const displaySize = getDisplaySize(stream);
  const fittedSize = fitFrameSize(displaySize, MAX_COPIED_FRAME_SIZE);
  // Players honour the full-range flag reliably only beside a colour description.
  const isTaggedFullRange = stream.pix_fmt === 'yuvj420p' && stream.color_space !== undefined;
  return (
    stream.codec_name === 'h264' &&
    DELIVERABLE_PROFILES.includes(stream.profile) &&
    (stream.pix_fmt === 'yuv420p' || isTaggedFullRange) &&
    !isHdrTransfer(stream.color_transfer) &&
    stream.field_order === 'progressive' &&
    stream.sample_aspect_ratio === '1:1' &&
    hasOnlyRightAngleRotation(stream) &&
    fittedSize.widthPx === displaySize.widthPx &&
    fittedSize.heightPx === displaySize.heightPx
  );
}

/** Returns the index of the keyframe at which a copy starts exactly at startMs, or -1. */
function findStartIndex(packets: Packet[], startMs: number): number {
  return packets.findIndex(({ isKeyframe, timeMs }, index) => {
    const delayMs = timeMs - startMs;
    const maxDelayMs = index === 0 ? MAX_TRACK_OFFSET_MS : TIMESTAMP_TOLERANCE_MS;
    return isKeyframe && delayMs >= -TIMESTAMP_TOLERANCE_MS && delayMs <= maxDelayMs;
  });
}

/**
 * Returns each prefix of packets that a copy can stop after. With B-frames, decoding order differs
 * from presentation order, and a prefix qualifies only when no later packet is shown within it.
 */
function listCutPoints(
  packets: Packet[],
  videoEndMs: number,
): { frameCount: number; endMs: number }[] {
  const sortedTimesMs = packets.map((packet) => packet.timeMs).sort((left, right) => left - right);
  let latestTimeMs = -Infinity;
  return packets.flatMap((packet, index) => {
    latestTimeMs = Math.max(latestTimeMs, packet.timeMs);
    const endMs = Math.min(sortedTimesMs[index + 1] ?? Infinity, videoEndMs);
    return latestTimeMs === sortedTimesMs[index] ? { frameCount: index + 1, endMs } : [];
  });
}

/** Returns null unless the video stream is deliverable as it is and can be cut exactly to span. */
export function planVideoCopy(source: MediaSource, span: TimeSpan): CopyPlan | null {
  // Matroska has no sample table, so ffmpeg cannot seek in it to a given keyframe.
  if (source.container !== 'mov' || !isDeliverable(source.videoStream)) return null;
  const startIndex = findStartIndex(source.videoPackets, span.startMs);
  const keyframe = source.videoPackets[startIndex];
  if (!keyframe) return null;

  const packets = source.videoPackets.slice(startIndex);
  const spanEndMs = span.startMs + span.durationMs;
  const endLimitMs = spanEndMs + TIMESTAMP_TOLERANCE_MS;
  const cutPoint = listCutPoints(packets, source.videoEndMs).findLast(
    ({ endMs }) => endMs <= endLimitMs,
  );
  if (!cutPoint) return null;

  // A player can report a duration that ends inside the last frame. The user chose no cut there.
  const isEndUntrimmed = packets.every(
    ({ timeMs, isHidden }) => isHidden || timeMs < spanEndMs - TIMESTAMP_TOLERANCE_MS,
  );
  const isFrameLost = packets.some(({ timeMs }) => timeMs > cutPoint.endMs && timeMs <= endLimitMs);

  const copiedPackets = packets.slice(0, cutPoint.frameCount);
  const sizeBits = copiedPackets.reduce((total, packet) => total + packet.sizeBytes * 8, 0);
  const canCopy =
    (isEndUntrimmed || !isFrameLost) &&
    spanEndMs - cutPoint.endMs <= MAX_TRACK_OFFSET_MS &&
    copiedPackets.every((packet) => !packet.isHidden && packet.timeMs >= keyframe.timeMs) &&
    sizeBits / span.durationMs <= MAX_COPIED_BITRATE_KBPS &&
    cutPoint.frameCount <= (MAX_FRAME_RATE * (span.durationMs + TIMESTAMP_TOLERANCE_MS)) / 1000;
  if (!canCopy) return null;

  return {
    ...span,
    ...getDisplaySize(source.videoStream),
    keyframeTimeMs: keyframe.timeMs,
    frameCount: cutPoint.frameCount,
  };
}
