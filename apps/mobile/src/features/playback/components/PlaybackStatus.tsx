import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { getIsOnline, subscribeToConnectivity, useIsOnline } from '@/api';
import { Button, Spinner, Text } from '@/components/ui';

import { type Playback, usePlaybackState } from '../hooks/usePlayback';

function PlaybackError({ onRetry }: { onRetry: () => void }): ReactElement {
  const isOnline = useIsOnline();
  useEffect(
    () =>
      subscribeToConnectivity(() => {
        if (getIsOnline()) onRetry();
      }),
    [onRetry],
  );
  return (
    <View className="max-w-[200px] items-center gap-2.5 rounded-tile bg-background/90 p-4">
      <Text variant="label" className="text-center">
        {isOnline ? 'Couldn’t play this video' : 'This video plays once you’re connected'}
      </Text>
      <Button label="Retry" size="small" variant="muted" onPress={onRetry} />
    </View>
  );
}

interface PlaybackStatusProps {
  playback: Playback;
  onRetry: () => void;
}

/** Draws the buffering or error state over a video, and retries when the network returns. */
export function PlaybackStatus({ playback, onRetry }: PlaybackStatusProps): ReactElement | null {
  const isBuffering = usePlaybackState(playback, (state) => state.isBuffering);
  const hasError = usePlaybackState(playback, (state) => state.hasError);
  if (!isBuffering && !hasError) return null;
  return (
    <View
      pointerEvents={hasError ? 'box-none' : 'none'}
      className="absolute inset-0 items-center justify-center"
    >
      {hasError ? (
        <PlaybackError onRetry={onRetry} />
      ) : (
        <View className="rounded-full bg-background/60 p-3">
          <Spinner size="large" color="foreground" />
        </View>
      )}
    </View>
  );
}
