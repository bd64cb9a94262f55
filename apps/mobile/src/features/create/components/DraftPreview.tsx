import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '@/components/ui';
import { type Playback, usePlaybackState, VideoSurface } from '@/features/playback';

interface DraftPreviewProps {
  playback: Playback;
  children?: ReactNode;
}

export function DraftPreview({ playback, children }: DraftPreviewProps): ReactElement {
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);
  return (
    <VideoSurface playback={playback} className="flex-1 rounded-tile border border-border">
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
