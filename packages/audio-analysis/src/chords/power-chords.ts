import { findStrongestInterval, listIntervalFrames, THIRD_INTERVALS } from './intervals';
import type { Segment } from './segment-decoder';
import { computeMeanFrame, type Frames } from '../signal/frames';

/**
 * Power chords come in runs. In a riff made of them, a faint third is the overdrive's own. Among
 * full chords, a missing third is more often one that was not heard.
 */
export interface PowerChordSettings {
  /** A missing third counts only so far as root and fifth are themselves heard throughout. */
  clarityExponent: number;
  maxThirdLevel: number;
  /** The share of clear power chords from which the audio counts as a riff. */
  minRiffShare: number;
  riffImpurityLimit: number;
  isolatedImpurityLimit: number;
}

const EXTRA_INTERVALS = [2, 5, 9, 10];
/** The limit for EXTRA_INTERVALS as a multiple of maxThirdLevel. */
const EXTRA_LEVEL_RATIO = 1.5;
/** The frames at each end of a segment still hold the neighbouring chord. */
const OVERLAP_FRAME_COUNT = 2;

/** Returns how strongly notes other than root and fifth sound. Below 1 is a clear power chord. */
function measureImpurity(
  intervalFrames: Frames,
  { clarityExponent, maxThirdLevel }: PowerChordSettings,
): number {
  const mean = computeMeanFrame(
    intervalFrames,
    OVERLAP_FRAME_COUNT,
    intervalFrames.length - OVERLAP_FRAME_COUNT,
  );
  const thirdLevel = findStrongestInterval(mean, THIRD_INTERVALS) / maxThirdLevel;
  const extraLevel =
    findStrongestInterval(mean, EXTRA_INTERVALS) / (EXTRA_LEVEL_RATIO * maxThirdLevel);
  return Math.max(thirdLevel, extraLevel) / Math.min(mean[0] ?? 0, mean[7] ?? 0) ** clarityExponent;
}

/** Judges whole segments, because an arpeggio often starts with root and fifth alone. */
export function selectPowerChords(
  triads: readonly Segment[],
  pitchClassFrames: Frames,
  settings: PowerChordSettings,
): Segment[] {
  const impurities = triads.map((triad) =>
    measureImpurity(listIntervalFrames(triad, pitchClassFrames), settings),
  );
  const selectBelow = (limit: number): Segment[] =>
    triads.filter((_, index) => (impurities[index] ?? limit) < limit);
  const isRiff = selectBelow(1).length >= settings.minRiffShare * triads.length;
  return selectBelow(isRiff ? settings.riffImpurityLimit : settings.isolatedImpurityLimit);
}
