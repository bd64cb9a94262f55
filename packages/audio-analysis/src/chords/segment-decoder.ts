import { type Frames, getFrame } from '../signal/frames';

/** The frames from startFrame up to, not including, endFrame. */
export interface Segment {
  stateIndex: number;
  startFrame: number;
  endFrame: number;
}

export interface DurationBonus {
  frameCount: number;
  bonus: number;
}

export interface SegmentPriors {
  /** Indexed by the frame that a segment starts on. */
  changePenalties: Float32Array;
  /** Indexed by the state that starts, then by the state that ends. */
  transitionBonuses?: readonly (readonly number[])[];
  durationBonuses?: readonly DurationBonus[];
}

/** The best paths through one state. Each array is indexed by frame boundary. */
interface StateHistory {
  stateIndex: number;
  cumulativeScore: number;
  /** The score of the best path that enters the state at a boundary, minus cumulativeScore there. */
  baseScores: Float64Array;
  /** The state that this path leaves. */
  previousStates: Int32Array;
  /** The startFrame of the best segment that ends at a boundary. */
  startFrames: Int32Array;
  /** The index of the highest of baseScores. */
  bestStartFrame: number;
  /** The score of the best path that ends at the current boundary. */
  endScore: number;
}

function updateEnding(
  state: StateHistory,
  endFrame: number,
  durationBonuses: readonly DurationBonus[],
): void {
  const { baseScores } = state;
  let startFrame = state.bestStartFrame;
  let bestScore = baseScores[startFrame] ?? 0;
  for (const { frameCount, bonus } of durationBonuses) {
    if (frameCount === 0 || frameCount > endFrame) continue;
    const score = (baseScores[endFrame - frameCount] ?? 0) + bonus;
    if (score > bestScore) {
      startFrame = endFrame - frameCount;
      bestScore = score;
    }
  }
  state.startFrames[endFrame] = startFrame;
  state.endScore = bestScore + state.cumulativeScore;
}

/** transitionBonuses is indexed by the state that ends. */
function updateEntry(
  state: StateHistory,
  startFrame: number,
  predecessors: readonly StateHistory[],
  transitionBonuses: readonly number[] | undefined,
  changePenalty: number,
): void {
  let bestScore = -Infinity;
  for (const { stateIndex, endScore } of predecessors) {
    const score = endScore + (transitionBonuses?.[stateIndex] ?? 0);
    if (score > bestScore) {
      state.previousStates[startFrame] = stateIndex;
      bestScore = score;
    }
  }
  const baseScore = bestScore - changePenalty - state.cumulativeScore;
  state.baseScores[startFrame] = baseScore;
  if (baseScore > (state.baseScores[state.bestStartFrame] ?? 0)) state.bestStartFrame = startFrame;
}

function findBestState(states: readonly StateHistory[]): StateHistory {
  return states.reduce((best, state) => (state.endScore > best.endScore ? state : best));
}

function traceSegments(states: readonly StateHistory[], frameCount: number): Segment[] {
  const segments: Segment[] = [];
  let state: StateHistory | undefined = findBestState(states);
  let endFrame = frameCount;
  while (state && endFrame > 0) {
    const startFrame: number = state.startFrames[endFrame] ?? 0;
    segments.unshift({ stateIndex: state.stateIndex, startFrame, endFrame });
    state = states[state.previousStates[startFrame] ?? 0];
    endFrame = startFrame;
  }
  return segments;
}

/** Semi-Markov Viterbi decoding: returns the segmentation with the highest total score. */
export function decodeSegments(
  frameScores: Frames,
  { changePenalties, transitionBonuses = [], durationBonuses = [] }: SegmentPriors,
): Segment[] {
  const boundaryCount = frameScores.length + 1;
  const states = Array.from(getFrame(frameScores, 0), (_, stateIndex): StateHistory => ({
    stateIndex,
    cumulativeScore: 0,
    baseScores: new Float64Array(boundaryCount),
    previousStates: new Int32Array(boundaryCount),
    startFrames: new Int32Array(boundaryCount),
    bestStartFrame: 0,
    endScore: 0,
  }));
  const maxBonus = Math.max(0, ...transitionBonuses.flat());

  frameScores.forEach((scores, frameIndex) => {
    const boundary = frameIndex + 1;
    for (const state of states) {
      state.cumulativeScore += scores[state.stateIndex] ?? 0;
      updateEnding(state, boundary, durationBonuses);
    }
    const best = findBestState(states);
    const nearBestStates = states.filter(({ endScore }) => endScore + maxBonus >= best.endScore);
    const changePenalty = changePenalties[boundary] ?? 0;
    for (const state of states) {
      const bonuses = transitionBonuses[state.stateIndex];
      // Pruning is exact unless the transition from the best state has a negative bonus.
      const predecessors = (bonuses?.[best.stateIndex] ?? 0) >= 0 ? nearBestStates : states;
      updateEntry(state, boundary, predecessors, bonuses, changePenalty);
    }
  });
  return traceSegments(states, frameScores.length);
}
