import type { Post } from '@riffcue/contracts';
import type { ReactElement } from 'react';

import { CountIn, type Playback, usePlaybackState } from '@/features/playback';

import { useLoopGrid } from '../../hooks/useLoopGrid';
import { computeCountInBeatMs } from '../../model/loop-grid';

interface LoopCountInProps {
  post: Post;
  playback: Playback;
}

/** Counts in each pass of the loop range at the post's tempo. */
export function LoopCountIn({ post, playback }: LoopCountInProps): ReactElement | null {
  const grid = useLoopGrid(post);
  const hasLoopRange = usePlaybackState(playback, (state) => state.loopRange !== null);
  const playbackRate = usePlaybackState(playback, (state) => state.playbackRate);
  if (!hasLoopRange) return null;
  return <CountIn playback={playback} beatMs={computeCountInBeatMs(grid, playbackRate)} />;
}
