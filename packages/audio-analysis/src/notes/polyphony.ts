import { type Frames, getFrame } from '../signal/frames';
import { computeSum, createVector, findMaximum } from '../signal/vector';

/** One value for each pitch frame. */
export interface Polyphony {
  /** The probability that a note is held. */
  pitched: Float32Array;
  /** The evidence for two pitch classes held together, or three sounding at once. */
  harmonic: Float32Array;
}

export interface HarmonySettings {
  /** Consecutive notes of a solo line overlap for fewer frames than this. */
  heldFrameCount: number;
  /** The weight of three simultaneous pitch classes relative to two held ones. */
  triadWeight: number;
  weightWithoutBass: number;
}

const PITCHED_FRAME_COUNT = 3;
/** Added to the pitched frames, so that a few stray detections do not count as harmony. */
const PRIOR_FRAME_COUNT = 8;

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

export function measurePolyphony(
  pitchClassFrames: Frames,
  { heldFrameCount, triadWeight }: HarmonySettings,
): Polyphony {
  return {
    pitched: createVector(pitchClassFrames.length, (frame) =>
      findMaximum(findHeldProbabilities(pitchClassFrames, frame, PITCHED_FRAME_COUNT)),
    ),
    harmonic: createVector(
      pitchClassFrames.length,
      (frame) =>
        measureEvidence(findHeldProbabilities(pitchClassFrames, frame, heldFrameCount), 2) +
        triadWeight * measureEvidence(getFrame(pitchClassFrames, frame), 3),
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
export function computeAccompanimentLevel(
  polyphony: Polyphony,
  bassShare: number,
  { weightWithoutBass }: HarmonySettings,
): number {
  return computeHarmonyLevel(polyphony) * Math.min(1, weightWithoutBass + bassShare);
}
