import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

import { PlayerView } from './PlayerView';
import clickTrack from '../assets/count-in.m4a';
import { useActiveMarkIndex } from '../hooks/useActiveMarkIndex';
import { type Playback, usePlayback, usePlaybackState } from '../hooks/usePlayback';

/** clickTrack holds four decaying sine bursts at this interval, the first one a fifth higher. */
const TRACK_BEAT_MS = 600;
const BEATS = [0, 1, 2, 3].map((index) => ({ atMs: index * TRACK_BEAT_MS }));

interface CountInProps {
  playback: Playback;
  beatMs: number;
}

/**
 * Plays and shows four beats whenever playback waits for a count-in. The clicks are one file played
 * at the rate that gives beatMs, so the audio clock spaces them evenly however busy JS is.
 */
export function CountIn({ playback, beatMs }: CountInProps): ReactElement {
  const { finishCountIn } = playback;
  const isCountingIn = usePlaybackState(playback, (state) => state.isCountingIn);
  const clicks = usePlayback({ uri: null, durationMs: BEATS.length * TRACK_BEAT_MS });
  const beatIndex = useActiveMarkIndex(clicks, BEATS);

  useEffect(() => clicks.setPlaybackRate(TRACK_BEAT_MS / beatMs), [clicks, beatMs]);

  useEffect(() => {
    if (!isCountingIn) return;
    const unsubscribe = clicks.stateStore.subscribe(({ isPlaying, hasError }) => {
      if (!isPlaying || hasError) finishCountIn();
    });
    clicks.play();
    return () => {
      unsubscribe();
      clicks.pause();
      clicks.seekTo(0);
    };
  }, [clicks, finishCountIn, isCountingIn]);

  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      {playback.uri !== null && (
        <View className="hidden">
          <PlayerView controller={clicks} source={clickTrack} preservesPitch={false} />
        </View>
      )}
      {isCountingIn && (
        <View
          role="timer"
          aria-label="Count-in"
          className="h-[88px] w-[88px] items-center justify-center rounded-full border-2 border-primary bg-background/80"
        >
          <Text variant="display" allowFontScaling={false} className="text-primary">
            {beatIndex + 1}
          </Text>
        </View>
      )}
    </View>
  );
}
