import {
  type ChordMark,
  MAX_CHORD_MARK_COUNT,
  MAX_TAB_SYNC_POINT_COUNT,
  type TabSyncPoint,
} from '@riffcue/contracts';
import type { Tab } from '@riffcue/music';

import { clamp } from '@/lib/clamp';

import { type EditorStore, type EditorTrack, selectTrackItems } from './editor-store';
import { type EditorMark, insertMark, mergeSuggestions, toChordMark } from '../model/chord-marks';
import { applyTabTap, findResumeEventIndex, type TapUnit } from '../model/tab-taps';
import { limitMove, snapToOnset, type TimedItem } from '../model/timed-items';

interface EditorDependencies {
  store: EditorStore;
  tab: Tab;
  durationMs: number;
  onsetTimesMs: readonly number[] | null;
  getPositionMs: () => number;
  /** Receives user-facing text when an edit would exceed a limit. */
  onLimitExceeded: (message: string) => void;
}

export interface EditorActions {
  selectTrack: (track: EditorTrack) => void;
  selectItem: (atMs: number | null) => void;
  /** Clears the selection and makes tapping resume at the playhead. Call it after a seek. */
  resetToPlayhead: () => void;
  /** Returns where the item at fromMs lands when it is dragged to toMs. */
  resolveDrag: (fromMs: number, toMs: number) => number;
  /** Moves and selects the item at fromMs; returns its new time. */
  moveItem: (fromMs: number, toMs: number) => number;
  deleteItems: (isDeleted: (item: TimedItem & { isSuggested?: boolean }) => boolean) => void;
  /** Places chord at the playhead and returns its time, or null when it was refused. */
  placeChord: (chord: string) => number | null;
  renameSelectedChord: (chord: string) => void;
  startTapAlong: (progression: string[]) => void;
  stopTapAlong: () => void;
  tapNextChord: () => void;
  /** Returns the first suggestion that was added, if any. */
  addSuggestions: (suggestions: readonly ChordMark[]) => EditorMark | undefined;
  acceptSuggestions: (isAccepted: (mark: EditorMark) => boolean) => void;
  setTapUnit: (tapUnit: TapUnit) => void;
  /** Assigns eventIndex to the selected point, or else makes it the next one to tap. */
  chooseEvent: (eventIndex: number) => void;
  /** Marks eventIndex at the playhead; null marks a pause. */
  tapEvent: (eventIndex: number | null) => void;
  replaceSyncPoints: (syncPoints: TabSyncPoint[]) => void;
  toggleSnap: () => void;
}

export function createEditorActions({
  store: { getState, setState },
  tab,
  durationMs,
  onsetTimesMs,
  getPositionMs,
  onLimitExceeded,
}: EditorDependencies): EditorActions {
  /** Rounds timeMs and, with snapping on, moves it to a nearby onset later than afterMs. */
  function snapTime(timeMs: number, afterMs = -1): number {
    const onsets = getState().isSnapEnabled ? (onsetTimesMs ?? []) : [];
    const snappedMs = snapToOnset(
      timeMs,
      onsets.filter((onsetMs) => onsetMs > afterMs),
    );
    return clamp(Math.round(snappedMs), 0, durationMs);
  }

  function resetToPlayhead(): void {
    const { syncPoints, tapUnit } = getState();
    const nextEventIndex = findResumeEventIndex(tab, syncPoints, getPositionMs(), tapUnit);
    const tapTimesMs = getState().tapTimesMs.filter((atMs) => atMs < getPositionMs());
    setState({ selectedAtMs: null, previousTap: null, nextEventIndex, tapTimesMs });
  }

  function updateMark(atMs: number | null, changes: Partial<ChordMark>): void {
    const marks = getState().marks.map((mark) =>
      mark.atMs === atMs ? { ...toChordMark(mark), ...changes } : mark,
    );
    setState({ marks });
  }

  function updateSyncPoint(atMs: number, changes: Partial<TabSyncPoint>): void {
    const syncPoints = getState().syncPoints.map((point) =>
      point.atMs === atMs ? { ...point, ...changes } : point,
    );
    setState({ syncPoints, previousTap: null });
  }

  function placeChord(chord: string): number | null {
    const atMs = snapTime(getPositionMs());
    const marks = insertMark(getState().marks, { atMs, chord });
    if (marks.length > MAX_CHORD_MARK_COUNT) {
      onLimitExceeded(`Max ${MAX_CHORD_MARK_COUNT} chords`);
      return null;
    }
    setState({ marks, selectedAtMs: null });
    return atMs;
  }

  return {
    selectTrack(track) {
      setState({ track });
      resetToPlayhead();
    },
    selectItem: (selectedAtMs) => setState({ selectedAtMs }),
    resetToPlayhead,
    resolveDrag: (fromMs, toMs) =>
      limitMove(selectTrackItems(getState()), fromMs, snapTime(toMs), durationMs),
    moveItem(fromMs, toMs) {
      const atMs = limitMove(selectTrackItems(getState()), fromMs, toMs, durationMs);
      const updateItem = getState().track === 'chords' ? updateMark : updateSyncPoint;
      if (atMs !== fromMs) updateItem(fromMs, { atMs });
      setState({ selectedAtMs: atMs });
      return atMs;
    },
    deleteItems(isDeleted) {
      const { track, marks, syncPoints } = getState();
      if (track === 'chords') setState({ marks: marks.filter((mark) => !isDeleted(mark)) });
      else setState({ syncPoints: syncPoints.filter((point) => !isDeleted(point)) });
      if (getState().marks.length === 0) setState({ tapTimesMs: [] });
      resetToPlayhead();
    },
    placeChord,
    renameSelectedChord: (chord) => updateMark(getState().selectedAtMs, { chord }),
    startTapAlong: (progression) =>
      setState({ progression, isTappingAlong: true, tapTimesMs: [], selectedAtMs: null }),
    stopTapAlong: () => setState({ isTappingAlong: false }),
    tapNextChord() {
      const { progression, tapTimesMs } = getState();
      const chord = progression[tapTimesMs.length % progression.length];
      const atMs = chord === undefined ? null : placeChord(chord);
      if (atMs !== null) setState({ tapTimesMs: [...tapTimesMs, atMs] });
    },
    addSuggestions(suggestions) {
      const marks = mergeSuggestions(getState().marks, suggestions);
      const firstSuggestion = marks.find((mark) => mark.isSuggested);
      if (firstSuggestion) setState({ marks, track: 'chords', selectedAtMs: null });
      return firstSuggestion;
    },
    acceptSuggestions: (isAccepted) =>
      setState({
        marks: getState().marks.map((mark) => (isAccepted(mark) ? toChordMark(mark) : mark)),
        selectedAtMs: null,
      }),
    setTapUnit(tapUnit) {
      setState({ tapUnit });
      resetToPlayhead();
    },
    chooseEvent(eventIndex) {
      const { selectedAtMs } = getState();
      if (selectedAtMs === null) setState({ nextEventIndex: eventIndex });
      else updateSyncPoint(selectedAtMs, { eventIndex });
    },
    tapEvent(eventIndex) {
      const state = getState();
      const previousMs = state.previousTap?.atMs ?? -1;
      const atMs = snapTime(getPositionMs(), eventIndex === null ? Infinity : previousMs);
      const tapState = applyTabTap(
        tab,
        state,
        { atMs, eventIndex, unit: state.tapUnit },
        durationMs,
      );
      if (tapState.syncPoints.length > MAX_TAB_SYNC_POINT_COUNT) {
        onLimitExceeded(`Max ${MAX_TAB_SYNC_POINT_COUNT} sync points`);
      } else {
        setState({ ...tapState, selectedAtMs: null });
      }
    },
    replaceSyncPoints(syncPoints) {
      setState({ syncPoints, track: 'tab' });
      resetToPlayhead();
    },
    toggleSnap: () => setState({ isSnapEnabled: !getState().isSnapEnabled }),
  };
}
