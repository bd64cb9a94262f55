import { findStrongestInterval, listIntervalFrames, THIRD_INTERVALS } from './intervals';
import { type PowerChordSettings, selectPowerChords } from './power-chords';
import { decodeSegments, type Segment } from './segment-decoder';
import { formatTriad, isMinorTriad } from './triads';
import { computeMeanFrame, type Frames } from '../signal/frames';
import { copyVector, createVector, findMaximum } from '../signal/vector';

export interface ChordSegment {
  symbol: string;
  startFrame: number;
  endFrame: number;
}

export interface NamingSettings extends PowerChordSettings {
  /** As SEVENTH_MARGIN, for a sus chord. */
  suspensionMargin: number;
  /** The weight of a sounding third as evidence against a sus chord. */
  thirdWeight: number;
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

/** How far the evidence must favour a seventh over the plain triad, relative to the clearest note. */
const SEVENTH_MARGIN = 0.3;
const VARIANT_CHANGE_PENALTY = 5;
const MAX_LEAD_IN_THIRD = 0.25;
const MAX_LEAD_IN_FRAMES = 26;

/** Returns a score that is positive where the variant fits better than the plain triad. */
function scoreVariant(
  { addedInterval, replacesThird }: Variant,
  probabilities: Float32Array,
  { suspensionMargin, thirdWeight }: NamingSettings,
): number {
  const counterevidence = replacesThird
    ? suspensionMargin * findMaximum(probabilities) +
      thirdWeight * findStrongestInterval(probabilities, THIRD_INTERVALS)
    : SEVENTH_MARGIN * findMaximum(probabilities);
  return (probabilities[addedInterval] ?? 0) - counterevidence;
}

/** An opening plain triad without a third is only the first notes of the variant's arpeggio. */
function dropLeadIn(parts: Segment[], intervalFrames: Frames): Segment[] {
  const [first, ...others] = parts;
  if (first?.stateIndex !== 0 || others.length === 0) return parts;
  const mean = computeMeanFrame(intervalFrames, 0, first.endFrame);
  return findStrongestInterval(mean, THIRD_INTERVALS) < MAX_LEAD_IN_THIRD * findMaximum(mean) &&
    first.endFrame <= MAX_LEAD_IN_FRAMES
    ? others
    : parts;
}

function resolveVariants(
  { stateIndex: triadIndex, startFrame }: Segment,
  intervalFrames: Frames,
  settings: NamingSettings,
): ChordSegment[] {
  const variants = isMinorTriad(triadIndex) ? MINOR_VARIANTS : MAJOR_VARIANTS;
  // State 0 is the plain triad.
  const frameScores = intervalFrames.map((frame) =>
    copyVector([0, ...variants.map((variant) => scoreVariant(variant, frame, settings))]),
  );
  const changePenalties = createVector(frameScores.length, () => VARIANT_CHANGE_PENALTY);
  const parts = decodeSegments(frameScores, { changePenalties });
  return dropLeadIn(parts, intervalFrames).map((part, index) => ({
    symbol: formatTriad(triadIndex, variants[part.stateIndex - 1]?.suffix),
    startFrame: startFrame + (index === 0 ? 0 : part.startFrame),
    endFrame: startFrame + part.endFrame,
  }));
}

/** Names the chords within each triad's segment: several where it moves, as from Dsus4 to D. */
export function resolveQualities(
  triads: readonly Segment[],
  pitchClassFrames: Frames,
  settings: NamingSettings,
): ChordSegment[] {
  const powerChords = selectPowerChords(triads, pitchClassFrames, settings);
  return triads.flatMap((triad) =>
    powerChords.includes(triad)
      ? { ...triad, symbol: formatTriad(triad.stateIndex, '5') }
      : resolveVariants(triad, listIntervalFrames(triad, pitchClassFrames), settings),
  );
}
