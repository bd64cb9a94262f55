import { parseChordSymbol, parseTab } from '@riffcue/music';
import { z } from 'zod';

import {
  MAX_CHORD_MARK_COUNT,
  MAX_DURATION_MS,
  MAX_TAB_SYNC_POINT_COUNT,
  MAX_TAB_TEXT_LENGTH,
} from './limits';
import { limitText, normalizeLineBreaks } from './text';

export const CHORD_FORMAT_HINT = 'Start with A to G, like Am, F#m7 or G/B';

/** Accepts a chord as typed and outputs its stored symbol. */
const chordSymbolSchema = z
  .string()
  .refine((text) => parseChordSymbol(text) !== null, CHORD_FORMAT_HINT)
  .overwrite((text) => parseChordSymbol(text)?.symbol ?? text);

/** Milliseconds from the start of the trimmed video. */
const positionSchema = z.int().min(0).max(MAX_DURATION_MS);

function isStrictlyIncreasing(items: readonly { atMs: number }[]): boolean {
  return items.every((item, index) => item.atMs > (items[index - 1]?.atMs ?? -Infinity));
}

export const chordMarkSchema = z.object({ atMs: positionSchema, chord: chordSymbolSchema });
export type ChordMark = z.infer<typeof chordMarkSchema>;

/** Accepts marks in any order and outputs them sorted by atMs. */
export const chordMarkListSchema = z
  .array(chordMarkSchema)
  .max(MAX_CHORD_MARK_COUNT, `Max ${MAX_CHORD_MARK_COUNT} chords`)
  .overwrite((marks) => [...marks].sort((left, right) => left.atMs - right.atMs))
  .refine(isStrictlyIncreasing, 'Two chords start at the same time');

export const tabSyncPointSchema = z.object({
  atMs: positionSchema,
  /** An index into `parseTab(tabText).events`, or null while no tab is played. */
  eventIndex: z.int().min(0).max(MAX_TAB_TEXT_LENGTH).nullable(),
});
export type TabSyncPoint = z.infer<typeof tabSyncPointSchema>;

export const tabSyncPointListSchema = z
  .array(tabSyncPointSchema)
  .max(MAX_TAB_SYNC_POINT_COUNT, `Max ${MAX_TAB_SYNC_POINT_COUNT} sync points`)
  .refine(isStrictlyIncreasing, 'Sync points must run forward in time');

/** Not trimmed: leading spaces align chord names with the staff. */
export const tabTextSchema = limitText(
  z.string().overwrite(normalizeLineBreaks),
  MAX_TAB_TEXT_LENGTH,
);

export interface Timeline {
  chordMarks: readonly ChordMark[];
  tabText: string | null;
  tabSyncPoints: readonly TabSyncPoint[];
}

/** Returns user-facing messages, by field, for positions past durationMs or past the tab's end. */
export function findTimelineErrors(
  { chordMarks, tabText, tabSyncPoints }: Timeline,
  durationMs: number,
): Partial<Record<'chordMarks' | 'tabSyncPoints', string>> {
  const eventCount = tabSyncPoints.length > 0 ? parseTab(tabText ?? '').events.length : 0;
  return {
    ...(chordMarks.some((mark) => mark.atMs > durationMs) && {
      chordMarks: 'A chord sits past the end of the clip',
    }),
    ...(tabSyncPoints.some((point) => point.atMs > durationMs) && {
      tabSyncPoints: 'A sync point sits past the end of the clip',
    }),
    ...(tabSyncPoints.some((point) => (point.eventIndex ?? 0) >= eventCount) && {
      tabSyncPoints: 'A sync point has no note in the tab',
    }),
  };
}
