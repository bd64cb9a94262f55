import type { Instrument } from '@riffcue/contracts';
import type { Tab } from '@riffcue/music';
import { useEffect, useMemo, useState } from 'react';

import { showToast } from '@/components/ui';
import type { TimelineMarks } from '@/features/drafts';
import { useParsedTab } from '@/features/notation';
import { type Playback, usePlayback } from '@/features/playback';
import { useLatestCallback } from '@/lib/useLatestCallback';

import { createEditorActions, type EditorActions } from '../store/editor-actions';
import {
  createEditorStore,
  type EditorStore,
  hasSameTimeline,
  selectTimeline,
} from '../store/editor-store';

export interface EditorOptions {
  videoUri: string | null;
  /** The offset in the video file that every atMs counts from. */
  trimStartMs: number;
  durationMs: number;
  instrument: Instrument;
  tabText: string | null;
  /** Read once, when the editor mounts. */
  initialTimeline: TimelineMarks;
  onChange: (timeline: TimelineMarks) => void;
}

/** What the parts of the editor share. */
export interface Editor {
  store: EditorStore;
  actions: EditorActions;
  playback: Playback;
  tab: Tab;
}

export function useEditor(
  {
    videoUri,
    trimStartMs,
    durationMs,
    instrument,
    tabText,
    initialTimeline,
    onChange,
  }: EditorOptions,
  onsetTimesMs: readonly number[] | null,
): Editor {
  const tab = useParsedTab(tabText);
  const initialTrack = instrument === 'drums' && tab.events.length > 0 ? 'tab' : 'chords';
  const [store] = useState(() => createEditorStore(initialTimeline, initialTrack));
  const playback = usePlayback({ uri: videoUri, startMs: trimStartMs, durationMs });

  const reportChange = useLatestCallback(onChange);
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (!hasSameTimeline(state, previousState)) reportChange(selectTimeline(state));
      }),
    [store, reportChange],
  );

  const editor = useMemo(() => {
    const actions = createEditorActions({
      store,
      tab,
      onsetTimesMs,
      durationMs: playback.durationMs,
      getPositionMs: playback.getPositionMs,
      onLimitExceeded: (message) => showToast(message, 'error'),
    });
    return { store, actions, playback, tab };
  }, [store, playback, tab, onsetTimesMs]);

  useEffect(
    () =>
      editor.playback.stateStore.subscribe((state, previousState) => {
        // Playback leaves the selected item behind: the next key adds a chord, not renames one.
        if (state.isPlaying !== previousState.isPlaying) editor.actions.selectItem(null);
        // Playing again after the end rewinds. The clock moves just after hasEnded changes.
        if (previousState.hasEnded && !state.hasEnded && state.isPlaying) {
          queueMicrotask(editor.actions.resetToPlayhead);
        }
      }),
    [editor],
  );
  return editor;
}
