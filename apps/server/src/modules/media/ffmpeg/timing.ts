import { MIN_DURATION_MS, type TrimRange } from '@riffcue/contracts';

import { InvalidMediaError } from '../../../infra/media-processor';

export const MAX_FRAME_RATE = 60;
/** Trim positions are whole milliseconds, and frame times are not. */
export const TIMESTAMP_TOLERANCE_MS = 1;
/** A player's duration can exceed the tracks' by the padding of an audio frame or two. */
const DURATION_TOLERANCE_MS = 50;

/** A part of the source. Both values may be fractional. */
export interface TimeSpan {
  startMs: number;
  durationMs: number;
}

/** Returns the part of the trim range that the source covers, or throws too_short. */
export function resolveTimeSpan(
  { trimStartMs, trimEndMs }: TrimRange,
  sourceDurationMs: number,
): TimeSpan {
  const requestedMs = trimEndMs - trimStartMs;
  const availableMs = Math.min(requestedMs, sourceDurationMs - trimStartMs);
  const requiredMs = Math.min(requestedMs, MIN_DURATION_MS);
  if (availableMs < requiredMs - DURATION_TOLERANCE_MS) {
    throw new InvalidMediaError(
      'too_short',
      `sourceDurationMs (${Math.round(sourceDurationMs)}) minus trimStartMs (${trimStartMs}) is less than ${requiredMs}`,
    );
  }
  return { startMs: trimStartMs, durationMs: Math.max(availableMs, requiredMs) };
}
