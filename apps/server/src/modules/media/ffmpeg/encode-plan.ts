import { fitFrameSize, type FrameSize, getDisplaySize } from './frame-geometry';
import type { MediaSource } from './media-source';
import { MAX_FRAME_RATE, type TimeSpan, TIMESTAMP_TOLERANCE_MS } from './timing';

const MAX_ENCODED_FRAME_SIZE = { shortSidePx: 720, longSidePx: 1920 };
const FRAME_RATES = [24, 25, 30, 50, MAX_FRAME_RATE];
const DEFAULT_FRAME_RATE = 30;
/** Half a frame at 30 fps, the most that rounding to that rate or a higher one moves a frame. */
const MAX_FRAME_SHIFT_MS = 17;

export interface EncodePlan extends TimeSpan, FrameSize {
  frameRate: number;
  frameCount: number;
}

/** Returns the lowest constant rate that keeps the source's frames and their alignment. */
function chooseFrameRate({ videoPackets }: MediaSource, span: TimeSpan): number {
  const timesMs = videoPackets
    .map((packet) => packet.timeMs - span.startMs)
    .filter((timeMs) => timeMs >= 0 && timeMs < span.durationMs)
    .sort((left, right) => left - right);
  const intervalsMs = timesMs
    .slice(1)
    .map((timeMs, index) => timeMs - (timesMs[index] ?? 0))
    .sort((left, right) => left - right);
  const medianIntervalMs = intervalsMs[Math.floor(intervalsMs.length / 2)];
  if (medianIntervalMs === undefined) return DEFAULT_FRAME_RATE;

  const frameRate = FRAME_RATES.find((candidateRate) => {
    const intervalMs = 1000 / candidateRate;
    const getShiftMs = (timeMs: number): number =>
      Math.abs(timeMs - Math.round(timeMs / intervalMs) * intervalMs);
    if (intervalMs > medianIntervalMs + TIMESTAMP_TOLERANCE_MS) return false;
    if (candidateRate >= DEFAULT_FRAME_RATE) return true;
    return (
      intervalMs >= medianIntervalMs - TIMESTAMP_TOLERANCE_MS &&
      timesMs.every((timeMs) => getShiftMs(timeMs) <= MAX_FRAME_SHIFT_MS)
    );
  });
  return frameRate ?? MAX_FRAME_RATE;
}

/** The plan's durationMs is the whole frames that fit in span, so it holds nothing past the trim. */
export function planVideoEncode(source: MediaSource, span: TimeSpan): EncodePlan {
  const frameRate = chooseFrameRate(source, span);
  const frameCount = Math.floor(
    ((span.durationMs + TIMESTAMP_TOLERANCE_MS / 2) * frameRate) / 1000,
  );
  return {
    ...fitFrameSize(getDisplaySize(source.videoStream), MAX_ENCODED_FRAME_SIZE),
    startMs: span.startMs,
    durationMs: (frameCount * 1000) / frameRate,
    frameRate,
    frameCount,
  };
}
