import { diffArrays } from 'diff/lib/diff/array.js';

import type { SyncPoint } from './tab-cues';
import type { Tab } from '../tab/tab-types';

const BAR_LINE = '|';

/** Bar lines are compared too, so that repeated notes match within their own bar. */
function listTokens({ events, bars }: Tab): string[] {
  return events.flatMap(({ notes, barIndex }, eventIndex) => [
    ...(bars[barIndex]?.firstEventIndex === eventIndex ? [BAR_LINE] : []),
    notes.map(({ stringIndex, text }) => `${stringIndex}:${text}`).join(),
  ]);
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

  for (const change of diffArrays(listTokens(previousTab), listTokens(nextTab))) {
    const eventCount = change.value.filter((token) => token !== BAR_LINE).length;
    if (change.removed) removedCount += eventCount;
    else if (change.added) addedCount += eventCount;
    else {
      mapRun(removedCount, addedCount);
      mapRun(eventCount, eventCount);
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
