import type { Post } from '@riffcue/contracts';
import { listBarStartTimes } from '@riffcue/music';
import { useMemo } from 'react';

import { useParsedTab } from '@/features/notation';

import { createLoopGrid, type LoopGrid } from '../model/loop-grid';

export function useLoopGrid({ chordMarks, tabText, tabSyncPoints, durationMs }: Post): LoopGrid {
  const tab = useParsedTab(tabText);
  return useMemo(() => {
    const chordTimesMs = chordMarks.map((mark) => mark.atMs);
    return createLoopGrid(chordTimesMs, listBarStartTimes(tab, tabSyncPoints), durationMs);
  }, [chordMarks, tab, tabSyncPoints, durationMs]);
}
