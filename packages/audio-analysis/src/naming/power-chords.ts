import { rotateToRoot } from './intervals';
import type { Segment } from '../chords/segment-decoder';
import { computeMeanFrame, type Frames } from '../signal/frames';
import { findMaximum, findNthLargest } from '../signal/vector';

/** How much each interval counts against a power chord. Overdrive itself adds a faint 3, b7 and 9. */
const IMPURITY_WEIGHTS = [0, 0, 0.7, 1, 0.5, 1, 0, 0, 0, 1, 0.7, 0];
/** In a riff, a chord is a full one if another note is this probable, relative to root and fifth. */
const MAX_RIFF_NOTE_SHARE = 0.7;
const MIN_ISOLATED_PURITY = 0.92;
/** Speech and silence around a riff do not lower its mean purity. */
const MIN_ACTIVE_PROBABILITY = 0.5;
/** The frames at each end of a segment still hold the neighbouring chord. */
const OVERLAP_FRAME_COUNT = 2;

interface PowerChordFit {
  triad: Segment;
  /** By how much both root and fifth are more probable than any other note. */
  purity: number;
  hasOtherNote: boolean;
}

function measureFit(triad: Segment, pitchClassFrames: Frames): PowerChordFit {
  const { stateIndex: triadIndex, startFrame, endFrame } = triad;
  const mean = rotateToRoot(
    computeMeanFrame(
      pitchClassFrames,
      startFrame + OVERLAP_FRAME_COUNT,
      endFrame - OVERLAP_FRAME_COUNT,
    ),
    triadIndex,
  );
  const dyadProbability = Math.min(mean[0] ?? 0, mean[7] ?? 0);
  const impurities = mean.map(
    (probability, interval) => probability * (IMPURITY_WEIGHTS[interval] ?? 0),
  );
  return {
    triad,
    purity: dyadProbability - findMaximum(impurities),
    hasOtherNote: findNthLargest(mean, 3) >= MAX_RIFF_NOTE_SHARE * dyadProbability,
  };
}

/**
 * Classifies whole segments, because an arpeggio often starts with root and fifth alone. Power chords
 * come in riffs: among full chords, a missing third is more often one that was not heard.
 */
export function selectPowerChords(
  triads: readonly Segment[],
  pitchClassFrames: Frames,
  minRiffPurity: number,
): Segment[] {
  const fits = triads.map((triad) => measureFit(triad, pitchClassFrames));
  const puritySum = fits.reduce(
    (sum, { triad, purity }) => sum + (triad.endFrame - triad.startFrame) * purity,
    0,
  );
  const activeFrameCount = pitchClassFrames.filter(
    (frame) => findMaximum(frame) > MIN_ACTIVE_PROBABILITY,
  ).length;
  const isRiff = puritySum > minRiffPurity * activeFrameCount;
  return fits
    .filter(({ purity, hasOtherNote }) => (isRiff ? !hasOtherNote : purity >= MIN_ISOLATED_PURITY))
    .map(({ triad }) => triad);
}
