import { diffArrays } from 'diff/lib/diff/array.js';

import type { SyncPoint } from './tab-cues';
import type { Tab } from '../tab/tab-types';

/** A signature includes the start of a bar, so that repeated notes match within their own bar. */
function listEventSignatures({ events, bars }: Tab): string[] {
  return events.map(({ notes, barIndex }, eventIndex) => {
    const prefix = bars[barIndex]?.firstEventIndex === eventIndex ? '|' : '';
    return prefix + notes.map(({ stringIndex, text }) => `${stringIndex}:${text}`).join();
  });
}

/** Maps unchanged events to their new index, and replaced events to their replacements in order. */
function mapEventIndexes(previousTab: Tab, nextTab: Tab): Map<number, number> {
  const nextIndexByPreviousIndex = new Map<number, number>();
  let previousIndex = 0;
  let nextIndex = 0;
  let removedCount = 0;
  let addedCount = 0;
  const mapRun = (previousCount: number, nextCount: number): void => {
    for (let offset = 0; offset < Math.min(previousCount, nextCount); offset += 1) {
      nextIndexByPreviousIndex.set(previousIndex + offset, nextIndex + offset);
    }
    previousIndex += previousCount;
    nextIndex += nextCount;
  };

  for (const change of diffArrays(listEventSignatures(previousTab), listEventSignatures(nextTab))) {
    if (change.removed) removedCount += change.count;
    else if (change.added) addedCount += change.count;
    else {
      mapRun(removedCount, addedCount);
      mapRun(change.count, change.count);
      removedCount = 0;
      addedCount = 0;
    }
  }
  mapRun(removedCount, addedCount);
  return nextIndexByPreviousIndex;
}

/** Keeps each point on its event after a text edit, and drops the points of deleted events. */
export function remapSyncPoints(
  previousTab: Tab,
  nextTab: Tab,
  syncPoints: readonly SyncPoint[],
): SyncPoint[] {
  if (syncPoints.length === 0) return [];
  const nextIndexByPreviousIndex = mapEventIndexes(previousTab, nextTab);
  const nextPoints = syncPoints.flatMap(({ atMs, eventIndex }) => {
    const nextIndex = eventIndex === null ? null : nextIndexByPreviousIndex.get(eventIndex);
    return nextIndex === undefined ? [] : { atMs, eventIndex: nextIndex };
  });
  return nextPoints.some(({ eventIndex }) => eventIndex !== null) ? nextPoints : [];
}
