import type { Frames } from '../signal/frames';
import { computeSum, createVector, findMaximum, findNthLargest } from '../signal/vector';

/** One value for each pitch frame. */
export interface Polyphony {
  /** The probability that a note is held. */
  pitched: Float32Array;
  /** The evidence for two pitch classes held together. */
  dyads: Float32Array;
  /** The evidence for three pitch classes sounding at once. */
  triads: Float32Array;
}

/** Consecutive notes of a solo line overlap for fewer frames than this. */
const HELD_FRAME_COUNT = 3;
/** Added to the pitched frames, so that a few stray detections do not count as harmony. */
const PRIOR_FRAME_COUNT = 8;

/** Returns each pitch class's lowest probability in HELD_FRAME_COUNT frames from startFrame on. */
function findHeldProbabilities(frames: Frames, startFrame: number): Float32Array {
  const heldFrames = frames.slice(startFrame, startFrame + HELD_FRAME_COUNT);
  return createVector(12, (pitchClass) =>
    heldFrames.reduce((minimum, frame) => Math.min(minimum, frame[pitchClass] ?? 0), 1),
  );
}

/** The exponents discount uncertain notes. */
export function measurePolyphony(pitchClassFrames: Frames): Polyphony {
  const heldFrames = pitchClassFrames.map((_, frame) =>
    findHeldProbabilities(pitchClassFrames, frame),
  );
  return {
    pitched: Float32Array.from(heldFrames, findMaximum),
    dyads: Float32Array.from(heldFrames, (frame) => findNthLargest(frame, 2) ** 3),
    triads: Float32Array.from(pitchClassFrames, (frame) => findNthLargest(frame, 3) ** 2),
  };
}

export function countPitchedFrames(pitched: Float32Array): number {
  return computeSum(pitched) + PRIOR_FRAME_COUNT;
}

/** Returns the evidence for dyads and triads per pitched frame, from startFrame up to endFrame. */
export function computeHarmonyLevel(
  { pitched, dyads, triads }: Polyphony,
  startFrame = 0,
  endFrame = Infinity,
): number {
  const selectRange = (values: Float32Array): Float32Array => values.subarray(startFrame, endFrame);
  return (
    (computeSum(selectRange(dyads)) + computeSum(selectRange(triads))) /
    countPitchedFrames(selectRange(pitched))
  );
}
