import type { Post } from '@riffcue/contracts';
import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, type ReactNode, useReducer } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { cn } from '@/lib/class-names';
import { useLayoutSize } from '@/lib/useLayoutSize';

import { BlurredThumbnail } from './BlurredThumbnail';
import { PlaybackStatus } from './PlaybackStatus';
import { PlayerView } from './PlayerView';
import type { Playback } from '../hooks/usePlayback';
import { chooseContentFit } from '../model/content-fit';

const BACKDROP_BLUR_RADIUS_PX = 24;

interface VideoSurfaceProps {
  playback: Playback;
  /** Without it, the video is shown whole and has no poster. */
  media?: Pick<Post, 'thumbnailUrl' | 'thumbhash' | 'widthPx' | 'heightPx'>;
  /** Blurred behind a local video, which has no thumbhash. */
  backdropFrame?: ImageProps['source'];
  isMirrored?: boolean;
  /** Fills the surface however much of the video that crops. */
  isZoomed?: boolean;
  className?: string;
  /** Drawn over the video, never mirrored. */
  children?: ReactNode;
}

export function VideoSurface({
  playback,
  media,
  backdropFrame,
  isMirrored = false,
  isZoomed = false,
  className,
  children,
}: VideoSurfaceProps): ReactElement {
  const [layoutSize, onLayout] = useLayoutSize();
  const windowSize = useWindowDimensions();
  const [loadCount, reloadPlayer] = useReducer((count: number) => count + 1, 0);

  const videoSize = { width: media?.widthPx ?? 0, height: media?.heightPx ?? 0 };
  const containerSize = layoutSize.height > 0 ? layoutSize : windowSize;
  const contentFit = isZoomed ? 'cover' : chooseContentFit(videoSize, containerSize);
  const poster = media?.thumbnailUrl ? (
    <Image
      accessibilityLabel=""
      source={media.thumbnailUrl}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  ) : null;

  return (
    <View className={cn('overflow-hidden bg-black', className)} onLayout={onLayout}>
      <View
        aria-hidden
        pointerEvents="none"
        style={[StyleSheet.absoluteFill, { transform: [{ scaleX: isMirrored ? -1 : 1 }] }]}
      >
        <BlurredThumbnail thumbhash={media?.thumbhash ?? null} />
        {backdropFrame ? (
          <Image
            accessibilityLabel=""
            source={backdropFrame}
            blurRadius={BACKDROP_BLUR_RADIUS_PX}
            style={[StyleSheet.absoluteFill, { opacity: 0.7 }]}
          />
        ) : null}
        {playback.uri === null ? (
          poster
        ) : (
          <PlayerView
            key={`${loadCount} ${playback.uri}`}
            controller={playback}
            source={playback.uri}
            contentFit={contentFit}
            poster={poster}
          />
        )}
      </View>
      {children}
      <PlaybackStatus playback={playback} onRetry={reloadPlayer} />
    </View>
  );
}
