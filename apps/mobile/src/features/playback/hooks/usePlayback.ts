import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useIsInBackground } from '@/lib/useIsInBackground';

import { useAnimatedPosition } from './useAnimatedPosition';
import { createPlaybackController } from '../engine/playback-controller';
import type { PlaybackController, PlaybackState } from '../engine/playback-types';

interface PlaybackOptions {
  uri: string | null;
  /** The length of the played range. */
  durationMs: number;
  /** The offset in the file that every position is relative to. */
  startMs?: number;
  isLoopEnabled?: boolean;
  /** When true, each pass of a loop range waits for a mounted `CountIn`. */
  hasCountIn?: boolean;
  /** Plays on mount and resumes on return to the screen. Changing it to false pauses. */
  shouldAutoplay?: boolean;
}

export interface Playback extends PlaybackController {
  /** The source to load; null while the screen is unfocused, which releases the player. */
  uri: string | null;
  durationMs: number;
  positionMs: SharedValue<number>;
}

/** Returns the controls and the clock of the video that one `VideoSurface` shows. */
export function usePlayback({
  uri,
  durationMs,
  startMs = 0,
  isLoopEnabled = false,
  hasCountIn = false,
  shouldAutoplay = false,
}: PlaybackOptions): Playback {
  const isFocused = useIsFocused();
  const isSuspended = useIsInBackground() || !isFocused;
  const settings = useMemo(
    () => ({ startMs, durationMs, isLoopEnabled, hasCountIn, isSuspended }),
    [startMs, durationMs, isLoopEnabled, hasCountIn, isSuspended],
  );
  const [controller] = useState(() => createPlaybackController(settings));
  const positionMs = useAnimatedPosition(controller.anchorStore);

  useLayoutEffect(() => controller.updateSettings(settings), [controller, settings]);

  // React runs all clean-ups of a commit first, so one video pauses before the next one plays.
  useLayoutEffect(() => {
    if (!shouldAutoplay) return;
    controller.play();
    return controller.pause;
  }, [controller, shouldAutoplay]);

  useLayoutEffect(() => {
    if (isSuspended && !shouldAutoplay) controller.pause();
  }, [controller, isSuspended, shouldAutoplay]);

  const loadedUri = isFocused ? uri : null;
  return useMemo(
    () => ({ ...controller, positionMs, durationMs, uri: loadedUri }),
    [controller, positionMs, durationMs, loadedUri],
  );
}

export function usePlaybackState<Selection>(
  playback: PlaybackController,
  selector: (state: PlaybackState) => Selection,
): Selection {
  return useStore(playback.stateStore, selector);
}
