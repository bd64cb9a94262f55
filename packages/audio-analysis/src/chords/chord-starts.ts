import type { Onset } from '../features/onsets';
import { PITCH_FRAME_MS } from '../features/resolutions';
import type { HarmonyCurves } from '../harmony/harmony-curves';
import { computeHarmonyLevel } from '../harmony/harmony-features';
import type { ChordSegment } from '../naming/qualities';
import { findMaximumIndex } from '../signal/vector';

/** A frame counts as part of the chord when its evidence exceeds this share of minLevel. */
const ACTIVE_LEVEL_SHARE = 0.5;
const PITCHED_WEIGHT = 0.3;
/** About 2 s. A shorter gap after a chord change is a rest within the bar. */
const MIN_PAUSE_FRAMES = 45;
const SNAP_DEVIATION_MS = 90;
const MAX_SNAP_DISTANCE_MS = 250;

/**
 * Returns the frame on which the chord begins to sound, after any silence or speech in its segment.
 * minLevel is the harmony level from which a segment counts as a chord.
 */
export function findFirstActiveFrame(
  { startFrame, endFrame }: ChordSegment,
  previousSegment: ChordSegment | undefined,
  curves: HarmonyCurves,
  minLevel: number,
): number {
  const { pitched, dyads, triads } = curves;
  let activeFrame = startFrame;
  let sum = 0;
  let maxSum = 0;
  for (let frame = endFrame - 1; frame >= startFrame; frame--) {
    sum +=
      (dyads[frame] ?? 0) +
      (triads[frame] ?? 0) +
      PITCHED_WEIGHT * (pitched[frame] ?? 0) ** 2 -
      ACTIVE_LEVEL_SHARE * minLevel;
    if (sum > maxSum) [maxSum, activeFrame] = [sum, frame];
  }
  const followsHarmony =
    computeHarmonyLevel(curves, previousSegment?.startFrame, startFrame) >= minLevel;
  const isRest = followsHarmony && activeFrame - startFrame < MIN_PAUSE_FRAMES;
  return isRest ? startFrame : activeFrame;
}

/** Returns the time of the strongest onset near frame, or the frame's own time when there is none. */
export function snapToOnset(frame: number, onsets: readonly Onset[]): number {
  const frameMs = Math.round(frame * PITCH_FRAME_MS);
  const nearbyOnsets = onsets.filter(
    ({ atMs }) => Math.abs(atMs - frameMs) <= MAX_SNAP_DISTANCE_MS,
  );
  const scores = nearbyOnsets.map(
    ({ atMs, strength }) => strength * Math.exp(-0.5 * ((atMs - frameMs) / SNAP_DEVIATION_MS) ** 2),
  );
  return nearbyOnsets[findMaximumIndex(scores)]?.atMs ?? frameMs;
}
