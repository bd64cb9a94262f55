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

/** A segment that is still open, with the best sequence of segments before it. */
interface Hypothesis {
  stateIndex: number;
  startFrame: number;
  /** The path's score at startFrame minus the state's cumulative frame score at startFrame. */
  baseScore: number;
  previous: Hypothesis | null;
}

interface StateHistory {
  cumulativeScore: number;
  /** Indexed by startFrame. */
  hypotheses: Hypothesis[];
  /** The hypothesis with the highest baseScore. */
  best: Hypothesis;
}

interface Ending {
  hypothesis: Hypothesis;
  score: number;
}

function findBestEnding(
  state: StateHistory,
  endFrame: number,
  durationBonuses: readonly DurationBonus[],
): Ending {
  let hypothesis = state.best;
  let score = hypothesis.baseScore;
  for (const { frameCount, bonus } of durationBonuses) {
    const candidate = frameCount <= endFrame && state.hypotheses[endFrame - frameCount];
    if (candidate && candidate.baseScore + bonus > score) {
      hypothesis = candidate;
      score = candidate.baseScore + bonus;
    }
  }
  return { hypothesis, score: score + state.cumulativeScore };
}

/** endings and transitionBonuses are indexed by the state that ends. */
function findBestPredecessor(
  endings: readonly Ending[],
  transitionBonuses: readonly number[] = [],
): { previous: Hypothesis | null; score: number } {
  let previous = null;
  let bestScore = -Infinity;
  for (const { hypothesis, score } of endings) {
    const totalScore = score + (transitionBonuses[hypothesis.stateIndex] ?? 0);
    if (totalScore > bestScore) {
      previous = hypothesis;
      bestScore = totalScore;
    }
  }
  return { previous, score: bestScore };
}

function traceSegments(last: Hypothesis | null, frameCount: number): Segment[] {
  const segments: Segment[] = [];
  for (let hypothesis = last; hypothesis; hypothesis = hypothesis.previous) {
    const { stateIndex, startFrame } = hypothesis;
    segments.unshift({ stateIndex, startFrame, endFrame: segments[0]?.startFrame ?? frameCount });
  }
  return segments;
}

/** Semi-Markov Viterbi decoding: returns the segmentation with the highest total score. */
export function decodeSegments(
  frameScores: Frames,
  { changePenalties, transitionBonuses = [], durationBonuses = [] }: SegmentPriors,
): Segment[] {
  const states = Array.from(getFrame(frameScores, 0), (_, stateIndex): StateHistory => {
    const first = { stateIndex, startFrame: 0, baseScore: 0, previous: null };
    return { cumulativeScore: 0, hypotheses: [first], best: first };
  });

  let endings: Ending[] = [];
  frameScores.forEach((scores, frameIndex) => {
    const startFrame = frameIndex + 1;
    endings = states.map((state, stateIndex) => {
      state.cumulativeScore += scores[stateIndex] ?? 0;
      return findBestEnding(state, startFrame, durationBonuses);
    });
    states.forEach((state, stateIndex) => {
      const { previous, score } = findBestPredecessor(endings, transitionBonuses[stateIndex]);
      const baseScore = score - (changePenalties[startFrame] ?? 0) - state.cumulativeScore;
      const hypothesis = { stateIndex, startFrame, baseScore, previous };
      state.hypotheses.push(hypothesis);
      if (baseScore > state.best.baseScore) state.best = hypothesis;
    });
  });
  return traceSegments(findBestPredecessor(endings).previous, frameScores.length);
}
