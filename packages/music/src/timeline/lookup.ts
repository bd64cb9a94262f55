import type { TabCue } from './tab-cues';

export interface TabCursor {
  /** The sounding event, or -1 before the first cue and during a pause. */
  eventIndex: number;
  /** A fractional column that moves evenly between events. A pause shows the next event. */
  column: number;
}

/** Returns the index of the last mark with atMs <= positionMs, or -1. marks must be sorted. */
export function findActiveMarkIndex(
  marks: readonly { atMs: number }[],
  positionMs: number,
): number {
  'worklet';
  let low = 0;
  let high = marks.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((marks[middle]?.atMs ?? Infinity) <= positionMs) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

export function findTabCursor(cues: readonly TabCue[], positionMs: number): TabCursor {
  'worklet';
  const cueIndex = findActiveMarkIndex(cues, positionMs);
  const cue = cues[cueIndex];
  const nextCue = cues[cueIndex + 1];
  if (!cue || cue.eventIndex === null) {
    return { eventIndex: -1, column: nextCue?.column ?? cue?.column ?? 0 };
  }
  if (!nextCue || nextCue.column <= cue.column) {
    return { eventIndex: cue.eventIndex, column: cue.column };
  }
  const progress = (positionMs - cue.atMs) / (nextCue.atMs - cue.atMs);
  return {
    eventIndex: cue.eventIndex,
    column: cue.column + progress * (nextCue.column - cue.column),
  };
}
