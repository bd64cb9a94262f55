import type { TrimRange } from '@riffcue/contracts';

import { clamp } from '@/lib/clamp';

/** Keeps the edges apart. A range below the minimum duration is possible, and is reported. */
const MIN_EDGE_DISTANCE_MS = 500;

/** Returns range with `edge` moved to positionMs, inside the video and clear of the other edge. */
export function moveTrimEdge(
  { trimStartMs, trimEndMs }: TrimRange,
  edge: keyof TrimRange,
  positionMs: number,
  videoDurationMs: number,
): TrimRange {
  const [minimumMs, maximumMs] =
    edge === 'trimStartMs'
      ? [0, trimEndMs - MIN_EDGE_DISTANCE_MS]
      : [trimStartMs + MIN_EDGE_DISTANCE_MS, videoDurationMs];
  return { trimStartMs, trimEndMs, [edge]: clamp(Math.round(positionMs), minimumMs, maximumMs) };
}
