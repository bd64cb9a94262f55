import type { TabSyncPoint } from '@riffcue/contracts';
import { temporal, type TemporalState } from 'zundo';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TimelineMarks } from '@/features/drafts';

import { type EditorMark, toChordMark } from '../model/chord-marks';
import type { TabTapState, TapUnit } from '../model/tab-taps';

const MAX_UNDO_COUNT = 500;

export type EditorTrack = 'chords' | 'tab';

/** What an undo restores. Only a change of marks or syncPoints creates an undo step. */
interface EditorSnapshot extends TabTapState {
  marks: EditorMark[];
  track: EditorTrack;
  /** Identifies the selected item of the track. */
  selectedAtMs: number | null;
  /** The time of each tap made so far along progression. */
  tapTimesMs: number[];
}

interface EditorState extends EditorSnapshot {
  progression: string[];
  isTappingAlong: boolean;
  tapUnit: TapUnit;
  isSnapEnabled: boolean;
}

export type EditorStore = StoreApi<EditorState> & {
  temporal: StoreApi<TemporalState<EditorSnapshot>>;
};

export function hasSameTimeline(left: EditorSnapshot, right: EditorSnapshot): boolean {
  return left.marks === right.marks && left.syncPoints === right.syncPoints;
}

/** Suggestions that were not dismissed count as marks, so that leaving the editor loses none. */
export function selectTimeline({ marks, syncPoints }: EditorState): TimelineMarks {
  return { chordMarks: marks.map(toChordMark), tabSyncPoints: syncPoints };
}

export function selectSelectedMark({
  track,
  marks,
  selectedAtMs,
}: EditorState): EditorMark | undefined {
  return track === 'chords' ? marks.find((mark) => mark.atMs === selectedAtMs) : undefined;
}

export function selectTrackItems({
  track,
  marks,
  syncPoints,
}: EditorState): readonly (EditorMark | TabSyncPoint)[] {
  return track === 'chords' ? marks : syncPoints;
}

export function createEditorStore(
  { chordMarks, tabSyncPoints }: TimelineMarks,
  initialTrack: EditorTrack = 'chords',
): EditorStore {
  const initialState: EditorState = {
    marks: chordMarks,
    syncPoints: tabSyncPoints,
    track: initialTrack,
    selectedAtMs: null,
    tapTimesMs: [],
    nextEventIndex: 0,
    previousTap: null,
    progression: [],
    isTappingAlong: false,
    tapUnit: 'bar',
    isSnapEnabled: true,
  };
  return createStore<EditorState>()(
    temporal(() => initialState, {
      limit: MAX_UNDO_COUNT,
      partialize: ({
        progression,
        isTappingAlong,
        tapUnit,
        isSnapEnabled,
        ...snapshot
      }): EditorSnapshot => snapshot,
      equality: hasSameTimeline,
    }),
  );
}
