import type { TabSyncPoint, TrimRange } from '@riffcue/contracts';
import { listTabCues, parseTab, remapSyncPoints } from '@riffcue/music';

import type { PostDraft, SyncedTimeline, TimelineMarks } from './post-draft';

interface Timed {
  atMs: number;
}

function shiftItems<Item extends Timed>(items: Item[], offsetMs: number): Item[] {
  return items.map((item) => ({ ...item, atMs: item.atMs + offsetMs }));
}

function splitByRange<Item extends Timed>(
  items: readonly Item[],
  { trimStartMs, trimEndMs }: TrimRange,
): Record<'before' | 'inside' | 'after', Item[]> {
  return {
    before: items.filter(({ atMs }) => atMs < trimStartMs),
    inside: items.filter(({ atMs }) => atMs >= trimStartMs && atMs <= trimEndMs),
    after: items.filter(({ atMs }) => atMs > trimEndMs),
  };
}

/** Returns the sync points of timeline with each eventIndex remapped to tabText. */
export function getSyncPointsForTab(
  { tabSyncPoints, syncedTabText }: SyncedTimeline,
  tabText: string | null,
): TabSyncPoint[] {
  if (tabText === syncedTabText) return tabSyncPoints;
  return remapSyncPoints(parseTab(syncedTabText ?? ''), parseTab(tabText ?? ''), tabSyncPoints);
}

/** Adds a point for the first and last note in range, where the trim cuts an interpolated run. */
function trimSyncPoints(draft: PostDraft): TabSyncPoint[] {
  const { tabText } = draft.details;
  const points = getSyncPointsForTab(draft.sourceTimeline, tabText);
  const { before, inside, after } = splitByRange(points, draft);
  const cues = splitByRange(listTabCues(parseTab(tabText ?? ''), points), draft).inside;
  const boundaryPoints = [
    ...(before.length > 0 ? cues.slice(0, 1) : []),
    ...(after.length > 0 ? cues.slice(-1) : []),
  ].map(({ atMs, eventIndex }) => ({ atMs: Math.round(atMs), eventIndex }));
  const pointByTime = new Map([...boundaryPoints, ...inside].map((point) => [point.atMs, point]));
  return [...pointByTime.values()].sort((left, right) => left.atMs - right.atMs);
}

/** Returns the marks inside the trim range, with atMs counted from trimStartMs. */
export function getTrimmedTimeline(draft: PostDraft): TimelineMarks {
  const { before, inside } = splitByRange(draft.sourceTimeline.chordMarks, draft);
  const chordMarks = shiftItems(inside, -draft.trimStartMs);
  const heldMark = before.at(-1);
  if (heldMark && chordMarks[0]?.atMs !== 0) chordMarks.unshift({ ...heldMark, atMs: 0 });
  return { chordMarks, tabSyncPoints: shiftItems(trimSyncPoints(draft), -draft.trimStartMs) };
}

/** Returns the source timeline with the marks inside the trim range replaced by trimmedTimeline. */
export function mergeTrimmedTimeline(
  draft: PostDraft,
  trimmedTimeline: TimelineMarks,
): SyncedTimeline {
  const { tabText } = draft.details;
  const chords = splitByRange(draft.sourceTimeline.chordMarks, draft);
  const points = splitByRange(getSyncPointsForTab(draft.sourceTimeline, tabText), draft);
  const editedChords = shiftItems(trimmedTimeline.chordMarks, draft.trimStartMs);
  const editedPoints = shiftItems(trimmedTimeline.tabSyncPoints, draft.trimStartMs);
  // Marks outside the range are dropped where they would bring back one that the user removed.
  const startsWithChord = editedChords[0]?.atMs === draft.trimStartMs;
  return {
    syncedTabText: tabText,
    chordMarks: [...(startsWithChord ? chords.before : []), ...editedChords, ...chords.after],
    tabSyncPoints:
      editedPoints.length > 0 ? [...points.before, ...editedPoints, ...points.after] : [],
  };
}
