import { countPitchedFrames, measurePolyphony } from './polyphony';
import type { ChordFeatures } from '../chords/chord-features';
import { matchTriadTemplates } from '../chords/triads';
import { computeFlux } from '../features/onsets';
import type { DetectedNotes } from '../notes/detect-notes';
import { createRangeSummer, type Frames, getFrame } from '../signal/frames';
import {
  computeDotProduct,
  computeSum,
  createVector,
  findMaximum,
  findNthLargest,
  normalizeVector,
} from '../signal/vector';

/** About 0.5 s: longer than most notes of a solo, and shorter than most chords. */
const STABILITY_LAG_FRAMES = 10;
const TRIAD_FIT_RADIUS_FRAMES = 12;
const ATTACK_RADIUS_FRAMES = 2;
const LOG_FLOOR = 0.01;

/** Returns the cosine between each frame and the one STABILITY_LAG_FRAMES later. */
function measureStability(frames: Frames): Float32Array {
  const unitFrames = frames.map(normalizeVector);
  return Float32Array.from(unitFrames, (frame, index) =>
    computeDotProduct(frame, getFrame(unitFrames, index + STABILITY_LAG_FRAMES)),
  );
}

/** Returns how well the notes around each frame fit one triad, as an arpeggio's do. */
function measureTriadFit(pitchClassFrames: Frames): Float32Array {
  const sumRange = createRangeSummer(pitchClassFrames);
  return createVector(pitchClassFrames.length, (frame) => {
    const notes = sumRange(frame - TRIAD_FIT_RADIUS_FRAMES, frame + TRIAD_FIT_RADIUS_FRAMES + 1);
    return findMaximum(matchTriadTemplates(normalizeVector(notes)));
  });
}

/** Returns the probability that each frame holds a fifth. Double stops are more often thirds. */
function measureFifths(pitchClassFrames: Frames): Float32Array {
  return Float32Array.from(pitchClassFrames, (frame) =>
    findMaximum(frame.map((probability, root) => probability * (frame[(root + 7) % 12] ?? 0))),
  );
}

/** Returns the share of attacks on which a second pitch class starts too. */
function computeJointAttackShare(pitchClassFrames: Frames): number {
  const rises = pitchClassFrames.map((_, frame) =>
    computeFlux(pitchClassFrames, frame - ATTACK_RADIUS_FRAMES, frame + ATTACK_RADIUS_FRAMES),
  );
  const sumRises = (rank: number): number =>
    rises.reduce((sum, rise) => sum + findNthLargest(rise, rank), 0);
  return sumRises(2) / (sumRises(1) + 1);
}

/** Returns the input of the model that tells harmony from a solo line, drums or speech. */
export function computeHarmonyFeatures(
  { chroma, residualShares }: ChordFeatures,
  { pitchClassFrames, bassShare }: DetectedNotes,
): Float32Array {
  const { pitched, dyads, triads } = measurePolyphony(pitchClassFrames);
  const pitchedFrameCount = countPitchedFrames(pitched);
  const averageWherePitched = (values: Float32Array): number =>
    computeDotProduct(values, pitched) / pitchedFrameCount;
  return Float32Array.of(
    Math.log(LOG_FLOOR + computeSum(dyads) / pitchedFrameCount),
    Math.log(LOG_FLOOR + computeSum(triads) / pitchedFrameCount),
    Math.log(LOG_FLOOR + averageWherePitched(measureFifths(pitchClassFrames))),
    averageWherePitched(residualShares),
    averageWherePitched(measureStability(chroma.treble)),
    averageWherePitched(measureStability(pitchClassFrames)),
    averageWherePitched(measureTriadFit(pitchClassFrames)),
    computeJointAttackShare(pitchClassFrames),
    bassShare,
  );
}
