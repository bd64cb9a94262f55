import { clamp } from '@/lib/clamp';

/** A known position from which the position at any nearby instant is extrapolated. */
export interface ClockAnchor {
  positionMs: number;
  /** From `Date.now()`, which has the same origin on the JS and the UI runtime. */
  timestampMs: number;
  /** Milliseconds of video per millisecond of wall time; 0 while the video is not advancing. */
  rate: number;
  minimumMs: number;
  maximumMs: number;
}

export function createStoppedAnchor(positionMs: number): ClockAnchor {
  return { positionMs, timestampMs: 0, rate: 0, minimumMs: positionMs, maximumMs: positionMs };
}

export function computePositionMs(anchor: ClockAnchor, timestampMs: number): number {
  'worklet';
  const positionMs = anchor.positionMs + (timestampMs - anchor.timestampMs) * anchor.rate;
  return clamp(positionMs, anchor.minimumMs, anchor.maximumMs);
}

/** Returns the timestamp at which the clock reaches positionMs, or Infinity if it never does. */
export function computeArrivalTimestampMs(anchor: ClockAnchor, positionMs: number): number {
  if (anchor.rate === 0 || positionMs > anchor.maximumMs) return Infinity;
  return anchor.timestampMs + Math.ceil((positionMs - anchor.positionMs) / anchor.rate);
}
