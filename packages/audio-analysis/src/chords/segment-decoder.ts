import { type Frames, getFrame } from '../signal/frames';
import { addScaled, allocateVector, findMaximum, findMaximumIndex } from '../signal/vector';

/** The frames from startFrame up to, not including, endFrame. */
export interface Segment {
  stateIndex: number;
  startFrame: number;
  endFrame: number;
}

/** previousStates is indexed by frame × stateCount + stateIndex. */
function traceSegments(
  previousStates: Uint8Array,
  stateCount: number,
  lastStateIndex: number,
): Segment[] {
  const segments: Segment[] = [];
  let stateIndex = lastStateIndex;
  let endFrame = previousStates.length / stateCount;
  for (let frame = endFrame - 1; frame >= 0; frame--) {
    const previousIndex = previousStates[frame * stateCount + stateIndex] ?? 0;
    if (frame > 0 && previousIndex === stateIndex) continue;
    segments.unshift({ stateIndex, startFrame: frame, endFrame });
    stateIndex = previousIndex;
    endFrame = frame;
  }
  return segments;
}

/**
 * Viterbi decoding: returns the segmentation with the highest total score. A change of state costs
 * changePenalties[frame] plus transitionPenalties[fromIndex][toIndex], neither of them negative.
 */
export function decodeSegments(
  frameScores: Frames,
  changePenalties: Float32Array,
  transitionPenalties: Frames = [],
): Segment[] {
  const stateCount = getFrame(frameScores, 0).length;
  const maxTransitionPenalty = Math.max(0, ...transitionPenalties.map(findMaximum));
  const previousStates = new Uint8Array(frameScores.length * stateCount);
  const zeroPenalties = allocateVector(stateCount);
  const previousScores = allocateVector(stateCount);
  const pathScores = allocateVector(stateCount);

  frameScores.forEach((scores, frame) => {
    previousScores.set(pathScores);
    for (let index = 0; index < stateCount; index++)
      previousStates[frame * stateCount + index] = index;
    // A state below this score loses every transition to the best state.
    const minPredecessorScore = findMaximum(previousScores) - maxTransitionPenalty;
    for (let fromIndex = 0; fromIndex < stateCount; fromIndex++) {
      const previousScore = previousScores[fromIndex] ?? 0;
      if (previousScore < minPredecessorScore) continue;
      const exitScore = previousScore - (changePenalties[frame] ?? 0);
      const penalties = transitionPenalties[fromIndex] ?? zeroPenalties;
      for (let toIndex = 0; toIndex < stateCount; toIndex++) {
        const score = exitScore - (penalties[toIndex] ?? 0);
        if (score <= (pathScores[toIndex] ?? 0)) continue;
        pathScores[toIndex] = score;
        previousStates[frame * stateCount + toIndex] = fromIndex;
      }
    }
    addScaled(pathScores, scores, 1);
  });
  return traceSegments(previousStates, stateCount, findMaximumIndex(pathScores));
}
