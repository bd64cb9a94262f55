import { findMinimumBy, groupConsecutive } from '../collections';
import { splitSourceLines } from '../source-lines';
import type { SyncPoint } from './tab-cues';
import { type EventSource, listEventSources, type NoteSource } from '../tab/event-sources';

interface IndexedNote extends NoteSource {
  eventIndex: number;
}

interface UpgradedIndex {
  eventIndex: number | null;
  /** True when the version 1 event is no longer an event. */
  isMoved: boolean;
}

/** Returns the nearest note in the source's bar or, when that bar has none, in its staff. */
function findNearestNote(
  lines: readonly string[],
  { staff, notes: [origin] }: EventSource,
  notesByLine: readonly IndexedNote[][],
): IndexedNote | undefined {
  if (!origin) return undefined;
  const line = lines[origin.lineIndex] ?? '';
  const staffNotes = notesByLine.slice(staff.firstLineIndex, staff.lastLineIndex + 1).flat();
  const barStart = line.lastIndexOf('|', origin.column);
  const barEnd = `${line}|`.indexOf('|', origin.column);
  const barNotes = staffNotes.filter(({ column }) => column > barStart && column < barEnd);
  return findMinimumBy(barNotes.length > 0 ? barNotes : staffNotes, ({ column }) =>
    Math.abs(column - origin.column),
  );
}

function upgradeEvent(
  lines: readonly string[],
  source: EventSource,
  notesByLine: readonly IndexedNote[][],
): UpgradedIndex | null {
  const columnByLineIndex = new Map(source.notes.map((note) => [note.lineIndex, note.column]));
  const coveringNotes = source.notes.flatMap(({ lineIndex, column }) =>
    (notesByLine[lineIndex] ?? []).filter(
      (note) => column >= note.column && column <= note.lastColumn,
    ),
  );
  const sameNote = coveringNotes.find(
    ({ lineIndex, column }) => columnByLineIndex.get(lineIndex) === column,
  );
  const note = sameNote ?? coveringNotes[0] ?? findNearestNote(lines, source, notesByLine);
  return note ? { eventIndex: note.eventIndex, isMoved: !sameNote } : null;
}

/**
 * Converts points from event numbering version 1 to version 2. A point stays on the note at the
 * same line and column of tabText. One whose event is gone moves to the bend that absorbed it or
 * to the nearest note of its staff, unless an adjacent point is there already. Points without any
 * such note are dropped, and a text without events keeps no pauses.
 */
export function upgradeSyncPoints(tabText: string, points: readonly SyncPoint[]): SyncPoint[] {
  const lines = splitSourceLines(tabText);
  const unrepairedSources = listEventSources(lines, 1);
  // Version 1 reads irregular rows only in a text that has no other events.
  const sources =
    unrepairedSources.length > 0 ? unrepairedSources : listEventSources(lines, 1, true);
  const upgradedSources = listEventSources(lines, 2);
  if (upgradedSources.length === 0) return [];
  const notesByLine = lines.map((): IndexedNote[] => []);
  upgradedSources.forEach(({ notes }, eventIndex) => {
    for (const note of notes) notesByLine[note.lineIndex]?.push({ eventIndex, ...note });
  });

  const upgradedPoints = points.flatMap<SyncPoint & UpgradedIndex>(({ atMs, eventIndex }) => {
    if (eventIndex === null) return { atMs, eventIndex, isMoved: false };
    const source = sources[eventIndex];
    const upgradedIndex = source && upgradeEvent(lines, source, notesByLine);
    return upgradedIndex ? { atMs, ...upgradedIndex } : [];
  });
  return groupConsecutive(upgradedPoints, (left, right) => left.eventIndex === right.eventIndex)
    .flatMap((run) => {
      const unmovedPoints = run.filter(({ isMoved }) => !isMoved);
      return unmovedPoints.length > 0 ? unmovedPoints : run.slice(0, 1);
    })
    .map(({ atMs, eventIndex }) => ({ atMs, eventIndex }));
}
