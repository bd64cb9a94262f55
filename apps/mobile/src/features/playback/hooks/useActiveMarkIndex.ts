import { useMemo, useSyncExternalStore } from 'react';

import { createActiveMarkTracker } from '../engine/active-mark-tracker';
import type { PlaybackController } from '../engine/playback-types';

/** Returns the index of the active mark, or -1. marks must be sorted by atMs and memoized. */
export function useActiveMarkIndex(
  { anchorStore }: PlaybackController,
  marks: readonly { atMs: number }[],
): number {
  const tracker = useMemo(() => createActiveMarkTracker(anchorStore, marks), [anchorStore, marks]);
  return useSyncExternalStore(tracker.subscribe, tracker.getIndex);
}
