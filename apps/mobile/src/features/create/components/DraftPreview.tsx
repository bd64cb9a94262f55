import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '@/components/ui';
import { type Playback, usePlaybackState, VideoSurface } from '@/features/playback';

import { useVideoFrames } from '../hooks/useLocalVideo';

interface DraftPreviewProps {
  playback: Playback;
  children?: ReactNode;
}

export function DraftPreview({ playback, children }: DraftPreviewProps): ReactElement {
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);
  const [backdropFrame] = useVideoFrames(playback.uri, 0, 0, 1);
  return (
    <VideoSurface
      playback={playback}
      backdropFrame={backdropFrame}
      className="flex-1 rounded-tile border border-border"
    >
      {children}
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Play'}
        variant="overlay"
        isFilled
        iconSize={16}
        className="absolute right-2.5 top-2.5"
        onPress={() => playback.togglePlay()}
      />
    </VideoSurface>
  );
}
