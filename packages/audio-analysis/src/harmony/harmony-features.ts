import type { HarmonyCurves } from './harmony-curves';
import { computeDotProduct, computeSum } from '../signal/vector';

/** Added to the pitched frames, so that a few stray detections do not count as harmony. */
const PRIOR_FRAME_COUNT = 8;
const LOG_FLOOR = 0.01;

/** Returns the evidence for dyads and triads per pitched frame, from startFrame up to endFrame. */
export function computeHarmonyLevel(
  { pitched, dyads, triads }: HarmonyCurves,
  startFrame = 0,
  endFrame = Infinity,
): number {
  const sumRange = (curve: Float32Array): number =>
    computeSum(curve.subarray(startFrame, endFrame));
  return (sumRange(dyads) + sumRange(triads)) / (sumRange(pitched) + PRIOR_FRAME_COUNT);
}

/** Returns the harmony model's input for the frames from startFrame up to endFrame. */
export function computeHarmonyFeatures(
  curves: HarmonyCurves,
  startFrame = 0,
  endFrame = Infinity,
): Float32Array {
  const selectRange = (curve: Float32Array): Float32Array => curve.subarray(startFrame, endFrame);
  const sumRange = (curve: Float32Array): number => computeSum(selectRange(curve));
  const pitchedFrameCount = sumRange(curves.pitched) + PRIOR_FRAME_COUNT;
  const averageWherePitched = (curve: Float32Array): number =>
    computeDotProduct(selectRange(curve), selectRange(curves.pitched)) / pitchedFrameCount;
  return Float32Array.of(
    Math.log(LOG_FLOOR + sumRange(curves.dyads) / pitchedFrameCount),
    Math.log(LOG_FLOOR + sumRange(curves.triads) / pitchedFrameCount),
    Math.log(LOG_FLOOR + averageWherePitched(curves.fifths)),
    averageWherePitched(curves.bassProbabilities),
    averageWherePitched(curves.residualShares),
    averageWherePitched(curves.chromaStability),
    averageWherePitched(curves.noteStability),
    averageWherePitched(curves.triadFit),
    sumRange(curves.jointAttacks) / (sumRange(curves.attacks) + 1),
  );
}
