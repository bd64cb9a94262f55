import { decodeSegments, type Segment } from './segment-decoder';
import { formatTriad, getRootPitchClass, isMinorTriad } from './triads';
import { computeMeanFrame, type Frames } from '../signal/frames';
import { copyVector, createVector, findMaximum } from '../signal/vector';

export interface ChordSegment {
  symbol: string;
  startFrame: number;
  endFrame: number;
}

/** A chord that a triad may turn out to be. Intervals are semitones above the root. */
interface Variant {
  suffix: string;
  addedInterval: number;
  replacesThird: boolean;
}

const SUSPENSIONS: Variant[] = [
  { suffix: 'sus4', addedInterval: 5, replacesThird: true },
  { suffix: 'sus2', addedInterval: 2, replacesThird: true },
];
const MAJOR_VARIANTS = [
  { suffix: '7', addedInterval: 10, replacesThird: false },
  { suffix: 'maj7', addedInterval: 11, replacesThird: false },
  ...SUSPENSIONS,
];
const MINOR_VARIANTS = [{ suffix: 'm7', addedInterval: 10, replacesThird: false }, ...SUSPENSIONS];
const THIRD_INTERVALS = [3, 4];

/** How far the evidence must favour a variant over the plain triad, relative to the clearest note. */
const SEVENTH_MARGIN = 0.3;
const SUSPENSION_MARGIN = 0.4;
const THIRD_WEIGHT = 1.5;
const VARIANT_CHANGE_PENALTY = 4;

/** Relative to the clearest note. */
const MIN_POWER_CHORD_LEVEL = 0.4;
/** Relative to the weaker of root and fifth. Overdrive adds a faint major third by itself. */
const MAX_POWER_CHORD_THIRD = 0.2;
const MAX_POWER_CHORD_EXTRA = 0.3;
const EXTRA_INTERVALS = [2, 5, 9, 10];
/** The frames at each end of a segment still hold the neighbouring chord. */
const OVERLAP_FRAME_COUNT = 2;

function findStrongestInterval(probabilities: Float32Array, intervals: readonly number[]): number {
  return Math.max(...intervals.map((interval) => probabilities[interval] ?? 0));
}

/** Judged over a whole segment, because an arpeggio often starts with root and fifth alone. */
function isPowerChord(intervalFrames: Frames): boolean {
  const mean = computeMeanFrame(
    intervalFrames,
    OVERLAP_FRAME_COUNT,
    intervalFrames.length - OVERLAP_FRAME_COUNT,
  );
  const level = Math.min(mean[0] ?? 0, mean[7] ?? 0);
  return (
    level > MIN_POWER_CHORD_LEVEL * findMaximum(mean) &&
    findStrongestInterval(mean, THIRD_INTERVALS) < MAX_POWER_CHORD_THIRD * level &&
    findStrongestInterval(mean, EXTRA_INTERVALS) < MAX_POWER_CHORD_EXTRA * level
  );
}

/** Returns a score that is positive where the variant fits better than the plain triad. */
function scoreVariant(
  { addedInterval, replacesThird }: Variant,
  probabilities: Float32Array,
): number {
  const counterevidence = replacesThird
    ? SUSPENSION_MARGIN * findMaximum(probabilities) +
      THIRD_WEIGHT * findStrongestInterval(probabilities, THIRD_INTERVALS)
    : SEVENTH_MARGIN * findMaximum(probabilities);
  return (probabilities[addedInterval] ?? 0) - counterevidence;
}

/** Names the chords within one triad's segment: several where it moves, as from Dsus4 to D. */
export function resolveQualities(
  { stateIndex: triadIndex, startFrame, endFrame }: Segment,
  pitchClassFrames: Frames,
): ChordSegment[] {
  const rootPitchClass = getRootPitchClass(triadIndex);
  const intervalFrames = pitchClassFrames
    .slice(startFrame, endFrame)
    .map((frame) => createVector(12, (interval) => frame[(rootPitchClass + interval) % 12] ?? 0));
  if (isPowerChord(intervalFrames))
    return [{ symbol: formatTriad(triadIndex, '5'), startFrame, endFrame }];

  const variants = isMinorTriad(triadIndex) ? MINOR_VARIANTS : MAJOR_VARIANTS;
  // State 0 is the plain triad.
  const frameScores = intervalFrames.map((frame) =>
    copyVector([0, ...variants.map((variant) => scoreVariant(variant, frame))]),
  );
  const changePenalties = createVector(frameScores.length, () => VARIANT_CHANGE_PENALTY);
  return decodeSegments(frameScores, { changePenalties }).map((part) => ({
    symbol: formatTriad(triadIndex, variants[part.stateIndex - 1]?.suffix),
    startFrame: startFrame + part.startFrame,
    endFrame: startFrame + part.endFrame,
  }));
}
