import { findStrongerThird, rotateToRoot } from './intervals';
import { selectPowerChords } from './power-chords';
import type { ChordEvidence } from '../chords/chord-evidence';
import { decodeSegments, type Segment } from '../chords/segment-decoder';
import { formatTriad, isMinorTriad } from '../chords/triads';
import { computeMeanFrame, type Frames } from '../signal/frames';
import { allocateVector, createVector, findMaximum } from '../signal/vector';

export interface ChordSegment {
  symbol: string;
  startFrame: number;
  endFrame: number;
}

export interface NamingSettings {
  /** The mean purity from which the audio counts as a riff of power chords. */
  minRiffPurity: number;
  /** How far the evidence must favour a seventh over the plain triad, relative to the clearest note. */
  seventhMargin: number;
  /** As seventhMargin, for a sus chord. */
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

const CHANGE_PENALTY = 6;
const BAR_LINE_CHANGE_PENALTY = 3;
const MAX_LEAD_IN_THIRD = 0.25;
const MAX_LEAD_IN_FRAMES = 26;

/** Returns 0 for the plain triad, followed by each variant's score relative to it. */
function scoreVariants(
  variants: readonly Variant[],
  probabilities: Float32Array,
  { seventhMargin, suspensionMargin, thirdWeight }: NamingSettings,
): Float32Array {
  const maxProbability = findMaximum(probabilities);
  const seventhThreshold = seventhMargin * maxProbability;
  const suspensionThreshold =
    suspensionMargin * maxProbability + thirdWeight * findStrongerThird(probabilities);
  const scores = allocateVector(1 + variants.length);
  variants.forEach(({ addedInterval, replacesThird }, index) => {
    const threshold = replacesThird ? suspensionThreshold : seventhThreshold;
    scores[index + 1] = (probabilities[addedInterval] ?? 0) - threshold;
  });
  return scores;
}

/** An opening plain triad without a third is only the first notes of the variant's arpeggio. */
function dropLeadIn(parts: Segment[], intervalFrames: Frames): Segment[] {
  const [first, ...others] = parts;
  if (first?.stateIndex !== 0 || others.length === 0) return parts;
  const mean = computeMeanFrame(intervalFrames, 0, first.endFrame);
  return findStrongerThird(mean) < MAX_LEAD_IN_THIRD * findMaximum(mean) &&
    first.endFrame <= MAX_LEAD_IN_FRAMES
    ? others
    : parts;
}

function resolveVariants(
  { stateIndex: triadIndex, startFrame, endFrame }: Segment,
  { pitchClassFrames, barLineFrames }: ChordEvidence,
  settings: NamingSettings,
): ChordSegment[] {
  const intervalFrames = pitchClassFrames
    .slice(startFrame, endFrame)
    .map((frame) => rotateToRoot(frame, triadIndex));
  const variants = isMinorTriad(triadIndex) ? MINOR_VARIANTS : MAJOR_VARIANTS;
  const frameScores = intervalFrames.map((frame) => scoreVariants(variants, frame, settings));
  const changePenalties = createVector(frameScores.length, (frame) =>
    barLineFrames.has(startFrame + frame) ? BAR_LINE_CHANGE_PENALTY : CHANGE_PENALTY,
  );
  const parts = decodeSegments(frameScores, changePenalties);
  return dropLeadIn(parts, intervalFrames).map((part, index) => ({
    symbol: formatTriad(triadIndex, variants[part.stateIndex - 1]?.suffix),
    startFrame: startFrame + (index === 0 ? 0 : part.startFrame),
    endFrame: startFrame + part.endFrame,
  }));
}

/** Names the chords within each triad's segment: several where it moves, as from Dsus4 to D. */
export function resolveQualities(
  triads: readonly Segment[],
  evidence: ChordEvidence,
  settings: NamingSettings,
): ChordSegment[] {
  const powerChords = selectPowerChords(triads, evidence.pitchClassFrames, settings.minRiffPurity);
  return triads.flatMap((triad) =>
    powerChords.includes(triad)
      ? { ...triad, symbol: formatTriad(triad.stateIndex, '5') }
      : resolveVariants(triad, evidence, settings),
  );
}
