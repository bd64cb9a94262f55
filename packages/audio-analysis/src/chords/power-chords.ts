import { findStrongestInterval, listIntervalFrames, THIRD_INTERVALS } from './intervals';
import type { Segment } from './segment-decoder';
import { computeMeanFrame, type Frames } from '../signal/frames';

/** A missing third counts only so far as root and fifth are themselves heard throughout. */
const CLARITY_EXPONENT = 7;
const MAX_THIRD_LEVEL = 0.4;
const MAX_EXTRA_LEVEL = 0.6;
const EXTRA_INTERVALS = [2, 5, 9, 10];
/** The frames at each end of a segment still hold the neighbouring chord. */
const OVERLAP_FRAME_COUNT = 2;

/**
 * Power chords come in runs. In a riff made of them, a faint third is the overdrive's own. Among
 * full chords, a missing third is more often one that was not heard.
 */
const MIN_RIFF_SHARE = 0.4;
const RIFF_IMPURITY_LIMIT = 3;
const ISOLATED_IMPURITY_LIMIT = 0.075;

/** Returns how strongly notes other than root and fifth sound. Below 1 is a clear power chord. */
function measureImpurity(intervalFrames: Frames): number {
  const mean = computeMeanFrame(
    intervalFrames,
    OVERLAP_FRAME_COUNT,
    intervalFrames.length - OVERLAP_FRAME_COUNT,
  );
  const thirdLevel = findStrongestInterval(mean, THIRD_INTERVALS) / MAX_THIRD_LEVEL;
  const extraLevel = findStrongestInterval(mean, EXTRA_INTERVALS) / MAX_EXTRA_LEVEL;
  return (
    Math.max(thirdLevel, extraLevel) / Math.min(mean[0] ?? 0, mean[7] ?? 0) ** CLARITY_EXPONENT
  );
}

/** Judges whole segments, because an arpeggio often starts with root and fifth alone. */
export function selectPowerChords(triads: readonly Segment[], pitchClassFrames: Frames): Segment[] {
  const impurities = triads.map((triad) =>
    measureImpurity(listIntervalFrames(triad, pitchClassFrames)),
  );
  const selectBelow = (limit: number): Segment[] =>
    triads.filter((_, index) => (impurities[index] ?? limit) < limit);
  const isRiff = selectBelow(1).length >= MIN_RIFF_SHARE * triads.length;
  return selectBelow(isRiff ? RIFF_IMPURITY_LIMIT : ISOLATED_IMPURITY_LIMIT);
}
