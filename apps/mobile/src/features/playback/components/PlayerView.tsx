import { type VideoPlayer, VideoView } from 'expo-video';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Platform } from 'react-native';

import { observeFrameLag } from '../engine/frame-lag';
import type { PlaybackController } from '../engine/playback-types';
import { createPlayer, releasePlayer } from '../engine/player-registry';

/** A browser's video element does not stretch between opposite insets. */
const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

interface PlayerViewProps {
  controller: PlaybackController;
  /** A URI or a bundled asset. It must not change while mounted; use it as the `key`. */
  source: string | number;
  contentFit?: 'cover' | 'contain';
  preservesPitch?: boolean;
  /** Covers the video until its first frame is rendered. */
  poster?: ReactNode;
}

/** Owns one native player, which controller drives for as long as this view is mounted. */
export function PlayerView({
  controller: { attachPlayer, detachPlayer, setFrameLag },
  source,
  contentFit,
  preservesPitch = true,
  poster,
}: PlayerViewProps): ReactElement {
  const viewRef = useRef<VideoView>(null);
  const [player, setPlayer] = useState<VideoPlayer | null>(null);
  const [hasRenderedFrame, setHasRenderedFrame] = useState(false);

  // As a layout effect, this mounts VideoView and its listeners before any load event can fire.
  useLayoutEffect(() => {
    const createdPlayer = createPlayer(source, preservesPitch);
    setPlayer(createdPlayer);
    return () => {
      detachPlayer();
      void releasePlayer(createdPlayer);
    };
  }, [source, preservesPitch, detachPlayer]);

  // In a browser, a player ignores commands until the effects of its VideoView have run.
  useEffect(() => {
    if (player) attachPlayer(player);
  }, [player, attachPlayer]);

  useEffect(() => {
    if (Platform.OS !== 'web' || !player) return;
    return observeFrameLag(viewRef.current?.nativeRef.current, setFrameLag);
  }, [player, setFrameLag]);

  return (
    <>
      {player && (
        <VideoView
          ref={viewRef}
          player={player}
          style={VIDEO_STYLE}
          contentFit={contentFit}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          playsInline
          // Android's default SurfaceView can be neither mirrored nor clipped.
          surfaceType="textureView"
          onFirstFrameRender={() => setHasRenderedFrame(true)}
        />
      )}
      {!hasRenderedFrame && poster}
    </>
  );
}
