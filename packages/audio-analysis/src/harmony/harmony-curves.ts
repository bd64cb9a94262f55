import type { ChordFeatures } from '../chords/chord-features';
import { matchTriadTemplates } from '../chords/triads';
import { computeFlux } from '../features/onsets';
import type { DetectedNotes } from '../notes/detect-notes';
import { createRangeSummer, type Frames, getFrame } from '../signal/frames';
import {
  computeDotProduct,
  createVector,
  findMaximum,
  findNthLargest,
  normalizeVector,
} from '../signal/vector';

/** Each has one value for each pitch frame. */
export interface HarmonyCurves {
  /** The probability that a note is held. */
  pitched: Float32Array;
  /** The evidence for two pitch classes held together. */
  dyads: Float32Array;
  /** The evidence for three pitch classes sounding at once. */
  triads: Float32Array;
  fifths: Float32Array;
  bassProbabilities: Float32Array;
  residualShares: Float32Array;
  chromaStability: Float32Array;
  noteStability: Float32Array;
  triadFit: Float32Array;
  /** The largest rise of a pitch class's probability. */
  attacks: Float32Array;
  /** The second largest rise: a strum starts several notes together. */
  jointAttacks: Float32Array;
}

/** Consecutive notes of a solo line overlap for fewer frames than this. */
const HELD_FRAME_COUNT = 3;
/** About 0.5 s: longer than most notes of a solo, and shorter than most chords. */
const STABILITY_LAG_FRAMES = 10;
const TRIAD_FIT_RADIUS_FRAMES = 12;
const ATTACK_RADIUS_FRAMES = 2;

/** Returns each pitch class's lowest probability in HELD_FRAME_COUNT frames from startFrame on. */
function findHeldProbabilities(frames: Frames, startFrame: number): Float32Array {
  const heldFrames = frames.slice(startFrame, startFrame + HELD_FRAME_COUNT);
  return createVector(12, (pitchClass) =>
    heldFrames.reduce((minimum, frame) => Math.min(minimum, frame[pitchClass] ?? 0), 1),
  );
}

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

export function computeHarmonyCurves(
  { chroma, residualShares }: ChordFeatures,
  { pitchClassFrames, bassProbabilities }: DetectedNotes,
): HarmonyCurves {
  const heldFrames = pitchClassFrames.map((_, frame) =>
    findHeldProbabilities(pitchClassFrames, frame),
  );
  const rises = pitchClassFrames.map((_, frame) =>
    computeFlux(pitchClassFrames, frame - ATTACK_RADIUS_FRAMES, frame + ATTACK_RADIUS_FRAMES),
  );
  return {
    pitched: Float32Array.from(heldFrames, findMaximum),
    // The exponents discount uncertain notes.
    dyads: Float32Array.from(heldFrames, (frame) => findNthLargest(frame, 2) ** 3),
    triads: Float32Array.from(pitchClassFrames, (frame) => findNthLargest(frame, 3) ** 3),
    fifths: measureFifths(pitchClassFrames),
    bassProbabilities,
    residualShares,
    chromaStability: measureStability(chroma.treble),
    noteStability: measureStability(pitchClassFrames),
    triadFit: measureTriadFit(pitchClassFrames),
    attacks: Float32Array.from(rises, findMaximum),
    jointAttacks: Float32Array.from(rises, (rise) => findNthLargest(rise, 2)),
  };
}
