import type { Post } from '@riffcue/contracts';
import { useEffect } from 'react';

import { type Playback, usePlayback, usePlaybackState } from '@/features/playback';
import { usePlayerPreferences } from '@/features/preferences';

import { refreshPostMedia } from '../api/post-requests';
import { usePracticeSettings } from '../store/practice-settings';

/** Longer than a swipe, so that the rewind is neither seen nor competes with the next video. */
const REWIND_DELAY_MS = 500;

interface PostPlaybackOptions {
  isActive: boolean;
  isLoopEnabled: boolean;
  isPanelOpen: boolean;
}

/** The remembered playback rate and the loop range apply only while the panel is open. */
export function usePostPlayback(
  { id, videoUrl, durationMs }: Post,
  { isActive, isLoopEnabled, isPanelOpen }: PostPlaybackOptions,
): Playback {
  const hasCountIn = usePlayerPreferences((preferences) => preferences.hasCountIn);
  const { playbackRate } = usePracticeSettings(id);
  const playback = usePlayback({
    uri: videoUrl,
    durationMs,
    isLoopEnabled,
    hasCountIn,
    shouldAutoplay: isActive,
  });
  const { getPositionMs, seekTo, setLoopRange, setPlaybackRate } = playback;
  const hasError = usePlaybackState(playback, (state) => state.hasError);

  useEffect(() => {
    if (hasError && isActive) void refreshPostMedia(id);
  }, [hasError, id, isActive]);

  useEffect(() => {
    setPlaybackRate(isPanelOpen ? playbackRate : 1);
    if (!isPanelOpen) setLoopRange(null);
  }, [isPanelOpen, playbackRate, setLoopRange, setPlaybackRate]);

  useEffect(() => {
    if (isActive || getPositionMs() === 0) return;
    const timer = setTimeout(() => seekTo(0), REWIND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isActive, getPositionMs, seekTo]);

  return playback;
}
