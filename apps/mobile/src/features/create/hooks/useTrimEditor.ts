import type { TrimRange } from '@riffcue/contracts';
import { useEffect, useState } from 'react';

import { getTrimmedDurationMs, type PostDraft, updateDraft } from '@/features/drafts';
import { type Playback, usePlayback } from '@/features/playback';

import { moveTrimEdge } from '../model/trim-range';

interface TrimEditor {
  playback: Playback;
  range: TrimRange;
  /** Shows the edge at positionMs without storing it, since a drag reports every frame. */
  dragEdge: (edge: keyof TrimRange, positionMs: number) => void;
  endDrag: () => void;
  setEdge: (edge: keyof TrimRange, positionMs: number) => void;
}

export function useTrimEditor(draft: PostDraft, uri: string | null): TrimEditor {
  const [drag, setDrag] = useState<{ edge: keyof TrimRange; range: TrimRange } | null>(null);
  const range = drag?.range ?? draft;
  const playback = usePlayback({
    uri,
    startMs: range.trimStartMs,
    durationMs: getTrimmedDurationMs(range),
    isLoopEnabled: true,
  });

  useEffect(() => {
    if (drag) playback.scrubTo(drag.range[drag.edge] - drag.range.trimStartMs);
  }, [drag, playback]);

  return {
    playback,
    range,
    dragEdge: (edge, positionMs) =>
      setDrag({ edge, range: moveTrimEdge(draft, edge, positionMs, draft.video.durationMs) }),
    endDrag() {
      if (!drag) return;
      updateDraft(() => drag.range);
      setDrag(null);
      playback.endScrub();
    },
    setEdge: (edge, positionMs) =>
      updateDraft(() => moveTrimEdge(draft, edge, positionMs, draft.video.durationMs)),
  };
}
