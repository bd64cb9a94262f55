import { findMinimumBy } from '../collections';
import type { Tab } from '../tab/tab-types';

export interface SyncPoint {
  atMs: number;
  /** An index into Tab.events, or null while no tab is played. */
  eventIndex: number | null;
}

/** The start of one event or pause. A pause has the column of the event before it. */
export interface TabCue extends SyncPoint {
  column: number;
}

/** Expands syncPoints: events between two points that move forward are timed by column. */
export function listTabCues(tab: Tab, syncPoints: readonly SyncPoint[]): TabCue[] {
  const cues: TabCue[] = [];
  syncPoints.forEach(({ atMs, eventIndex }, pointIndex) => {
    const event = tab.events[eventIndex ?? -1];
    if (eventIndex === null || !event) {
      cues.push({ atMs, eventIndex: null, column: cues[cues.length - 1]?.column ?? 0 });
      return;
    }
    cues.push({ atMs, eventIndex, column: event.column });

    const nextPoint = syncPoints[pointIndex + 1];
    const nextEventIndex = nextPoint?.eventIndex ?? -1;
    const nextEvent = tab.events[nextEventIndex];
    if (!nextPoint || !nextEvent) return;
    const msPerColumn = (nextPoint.atMs - atMs) / (nextEvent.column - event.column);
    tab.events.slice(eventIndex + 1, nextEventIndex).forEach(({ column }, offset) => {
      cues.push({
        atMs: Math.round(atMs + (column - event.column) * msPerColumn),
        eventIndex: eventIndex + 1 + offset,
        column,
      });
    });
  });
  return cues;
}

/** Returns the time nearest to nearMs at which eventIndex sounds, or null when it never does. */
export function findEventTime(
  cues: readonly TabCue[],
  eventIndex: number,
  nearMs: number,
): number | null {
  const eventCues = cues.filter((cue) => cue.eventIndex === eventIndex);
  return findMinimumBy(eventCues, (cue) => Math.abs(cue.atMs - nearMs))?.atMs ?? null;
}

/** Returns each time at which the first event of a bar sounds, in ascending order. */
export function listBarStartTimes(tab: Tab, syncPoints: readonly SyncPoint[]): number[] {
  const firstEventIndexes = new Set(tab.bars.map((bar) => bar.firstEventIndex));
  return listTabCues(tab, syncPoints)
    .filter(({ eventIndex }) => eventIndex !== null && firstEventIndexes.has(eventIndex))
    .map(({ atMs }) => atMs);
}
