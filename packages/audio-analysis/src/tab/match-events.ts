import type { Onset } from '../features/onsets';
import { type Frames, getFrame } from '../signal/frames';
import { findMaximumIndex } from '../signal/vector';

export interface EventMatch {
  onset: Onset;
  eventIndex: number;
  similarity: number;
  /** The summed strength of all onsets up to and including `onset`. */
  cumulativeStrength: number;
}

/** A sequence of matches, linked from its last to its first. */
interface Path extends EventMatch {
  score: number;
  previous: Path | undefined;
}

/** A path, or the start of the audio, with the score that it carries to the current onset. */
interface Origin {
  path: Path | undefined;
  score: number;
}

/** The best paths that end on one event. */
interface EventState {
  /** Best when it pays for every onset since its end. */
  playing?: Path;
  /** Best when it pays PAUSE_COST instead. */
  paused?: Path;
}

/** A match gains what its similarity exceeds this by. */
export const CHANCE_SIMILARITY = 0.33;
const STRENGTH_EXPONENT = 0.4;
/** Below SKIP_COST, so that a wrong note in the tab still gets the onset played in its place. */
const MAX_WRONG_NOTE_COST = 0.12;
const MATCH_COST = 0.02;
/** For each unit of strength of the onsets between two matches, up to PAUSE_COST. */
const EXTRA_ONSET_COST = 0.1;
const PAUSE_COST = 0.5;
const SKIP_COST = 0.15;
export const MAX_SKIPPED_EVENT_COUNT = 3;
const REPEAT_COST = 0.2;
const RESTART_COST = 0.6;
const JUMP_COST = 1.5;
const MIN_GAP_MS = 85;
const SHORT_GAP_COST = 0.5;

export function scoreMatch({ strength }: Onset, similarity: number): number {
  return (
    strength ** STRENGTH_EXPONENT * Math.max(-MAX_WRONG_NOTE_COST, similarity - CHANCE_SIMILARITY) -
    MATCH_COST
  );
}

function computeExtraOnsetCost(path: Path, cumulativeStrength: number): number {
  return EXTRA_ONSET_COST * (cumulativeStrength - path.cumulativeStrength);
}

function selectBestOrigin(origins: readonly Origin[]): Origin {
  return origins.reduce((best, origin) => (origin.score > best.score ? origin : best));
}

function carryPath(path: Path | undefined, atMs: number, cumulativeStrength: number): Origin {
  if (!path) return { path, score: -Infinity };
  const gapCost = SHORT_GAP_COST * Math.max(0, 1 - (atMs - path.onset.atMs) / MIN_GAP_MS);
  const onsetCost = Math.min(PAUSE_COST, computeExtraOnsetCost(path, cumulativeStrength));
  return { path, score: path.score - gapCost - onsetCost };
}

/** origins is indexed by event; a jump comes from bestOrigin. */
function findOrigin(eventIndex: number, origins: readonly Origin[], bestOrigin: Origin): Origin {
  let path: Path | undefined;
  let score = -Math.min(JUMP_COST, SKIP_COST * eventIndex);
  const jumpScore = bestOrigin.score - (eventIndex === 0 ? RESTART_COST : JUMP_COST);
  if (jumpScore > score) {
    path = bestOrigin.path;
    score = jumpScore;
  }
  for (let skipCount = 0; skipCount <= MAX_SKIPPED_EVENT_COUNT; skipCount++) {
    // A negative index wraps around to the end of the tab.
    const index = eventIndex - 1 - skipCount;
    const origin = origins.at(index);
    const cost = SKIP_COST * skipCount + (index < 0 ? REPEAT_COST : 0);
    if (origin && origin.score - cost > score) {
      path = origin.path;
      score = origin.score - cost;
    }
  }
  return { path, score };
}

function updateEventState(state: EventState, path: Path): void {
  const { playing, paused } = state;
  if (
    !playing ||
    path.score > playing.score - computeExtraOnsetCost(playing, path.cumulativeStrength)
  ) {
    state.playing = path;
  }
  if (!paused || path.score > paused.score) state.paused = path;
}

function traceBestPath(states: readonly EventState[]): EventMatch[] {
  const finalScores = states.map(
    ({ paused }, eventIndex) =>
      (paused?.score ?? -Infinity) -
      Math.min(JUMP_COST, SKIP_COST * (states.length - 1 - eventIndex)),
  );
  const matches: EventMatch[] = [];
  for (let path = states[findMaximumIndex(finalScores)]?.paused; path; path = path.previous)
    matches.push(path);
  return matches.reverse();
}

/**
 * Returns the best-scoring assignment of events to onsets, in time order. A path steps through the
 * events, and may skip a few, pause, return to the first event or jump to any other.
 */
export function matchEvents(onsets: readonly Onset[], similarities: Frames): EventMatch[] {
  const states = Array.from(similarities[0] ?? [], (): EventState => ({}));
  if (states.length === 0) return [];

  let cumulativeStrength = 0;
  onsets.forEach((onset, onsetIndex) => {
    const origins = states.map(({ playing, paused }) =>
      selectBestOrigin([
        carryPath(playing, onset.atMs, cumulativeStrength),
        carryPath(paused, onset.atMs, cumulativeStrength),
      ]),
    );
    const bestOrigin = selectBestOrigin(origins);
    const eventSimilarities = getFrame(similarities, onsetIndex);
    cumulativeStrength += onset.strength;

    states.forEach((state, eventIndex) => {
      const origin = findOrigin(eventIndex, origins, bestOrigin);
      const similarity = eventSimilarities[eventIndex] ?? 0;
      const score = origin.score + scoreMatch(onset, similarity);
      updateEventState(state, {
        onset,
        eventIndex,
        similarity,
        cumulativeStrength,
        score,
        previous: origin.path,
      });
    });
  });
  return traceBestPath(states);
}
