import type { TabSyncPoint } from '@riffcue/contracts';
import { findEventTime, findTabCursor, listTabCues, type Tab, type TabCue } from '@riffcue/music';
import { useMemo } from 'react';
import { type DerivedValue, type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { useLatestCallback } from '@/lib/useLatestCallback';

export interface TabPlaybackProps {
  syncPoints: readonly TabSyncPoint[];
  positionMs: SharedValue<number>;
  /** Called with the time of a tapped note, if that note is synced. */
  onSeek?: (atMs: number) => void;
}

interface TabCursor {
  cues: TabCue[];
  /** -1 while no event sounds; it changes once for each note. Undefined without sync points. */
  activeEventIndex: DerivedValue<number> | undefined;
  /** Undefined when there is nothing to seek to. */
  seekToEvent: ((eventIndex: number) => void) | undefined;
}

export function useTabCursor(
  tab: Tab,
  { syncPoints, positionMs, onSeek }: TabPlaybackProps,
): TabCursor {
  const cues = useMemo(() => listTabCues(tab, syncPoints), [tab, syncPoints]);
  const activeEventIndex = useDerivedValue(() => findTabCursor(cues, positionMs.get()).eventIndex);
  const seekToEvent = useLatestCallback((eventIndex: number) => {
    const atMs = findEventTime(cues, eventIndex, positionMs.get());
    if (atMs !== null) onSeek?.(atMs);
  });
  return {
    cues,
    activeEventIndex: cues.length > 0 ? activeEventIndex : undefined,
    seekToEvent: onSeek && cues.length > 0 ? seekToEvent : undefined,
  };
}
