import { type Frames, getFrame } from '../signal/frames';
import { computeSum, createVector, findMaximum } from '../signal/vector';

/** One value for each pitch frame. */
export interface Polyphony {
  /** The probability that a note is held. */
  pitched: Float32Array;
  /** From 0 to 4: the evidence for two pitch classes held together, or three sounding at once. */
  harmonic: Float32Array;
}

/** Consecutive notes of a solo line overlap for less than this. */
const HELD_FRAME_COUNT = 4;
const TRIAD_WEIGHT = 3;
/** Added to the pitched frames, so that a few stray detections do not count as harmony. */
const PRIOR_FRAME_COUNT = 8;
const WEIGHT_WITHOUT_BASS = 0.3;

/** Returns each pitch class's lowest probability in frameCount frames from startFrame on. */
function findHeldProbabilities(
  frames: Frames,
  startFrame: number,
  frameCount: number,
): Float32Array {
  const heldFrames = frames.slice(startFrame, startFrame + frameCount);
  return createVector(12, (pitchClass) =>
    heldFrames.reduce((minimum, frame) => Math.min(minimum, frame[pitchClass] ?? 0), 1),
  );
}

/** Returns the cubed probability that pitchClassCount sound, which discounts uncertain notes. */
function measureEvidence(probabilities: Float32Array, pitchClassCount: number): number {
  return (probabilities.toSorted().at(-pitchClassCount) ?? 0) ** 3;
}

export function measurePolyphony(pitchClassFrames: Frames): Polyphony {
  return {
    pitched: createVector(pitchClassFrames.length, (frame) =>
      findMaximum(findHeldProbabilities(pitchClassFrames, frame, HELD_FRAME_COUNT - 1)),
    ),
    harmonic: createVector(
      pitchClassFrames.length,
      (frame) =>
        measureEvidence(findHeldProbabilities(pitchClassFrames, frame, HELD_FRAME_COUNT), 2) +
        TRIAD_WEIGHT * measureEvidence(getFrame(pitchClassFrames, frame), 3),
    ),
  };
}

/** Returns the harmonic evidence per pitched frame from startFrame up to endFrame. */
export function computeHarmonyLevel(
  { pitched, harmonic }: Polyphony,
  startFrame = 0,
  endFrame = Infinity,
): number {
  const sumRange = (values: Float32Array): number =>
    computeSum(values.subarray(startFrame, endFrame));
  return sumRange(harmonic) / (sumRange(pitched) + PRIOR_FRAME_COUNT);
}

/** Discounts harmony that has no bass notes under it, such as the double stops of a solo. */
export function computeAccompanimentLevel(polyphony: Polyphony, bassShare: number): number {
  return computeHarmonyLevel(polyphony) * Math.min(1, WEIGHT_WITHOUT_BASS + bassShare);
}
