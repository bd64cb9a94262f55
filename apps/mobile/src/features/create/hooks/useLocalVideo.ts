import { useEffect, useState } from 'react';

import { getServices } from '@/services';
import type { VideoFrame } from '@/services/local-media-store';

const FRAME_HEIGHT_PX = 160;

/** Returns null until the URI is known, and for a video that is no longer stored. */
export function useLocalVideoUri(videoId: string): string | null {
  const { localMediaStore } = getServices();
  const [resolved, setResolved] = useState<{ videoId: string; uri: string }>();
  useEffect(() => {
    void localMediaStore.getVideoUri(videoId).then(
      (uri) => setResolved({ videoId, uri }),
      () => setResolved(undefined),
    );
  }, [localMediaStore, videoId]);
  return resolved?.videoId === videoId ? resolved.uri : null;
}

/** Returns the middle frame of each of frameCount equal spans; empty while they are generated. */
export function useVideoFrames(
  uri: string | null,
  startMs: number,
  endMs: number,
  frameCount: number,
): VideoFrame[] {
  const { localMediaStore } = getServices();
  const [frames, setFrames] = useState<VideoFrame[]>([]);
  useEffect(() => {
    if (!uri) return;
    let isCurrent = true;
    const timesMs = Array.from(
      { length: frameCount },
      (_, index) => startMs + ((index + 0.5) * (endMs - startMs)) / frameCount,
    );
    void localMediaStore
      .generateFrames(uri, timesMs, FRAME_HEIGHT_PX)
      // Frames are decoration: the player and the server report an unreadable video.
      .catch(() => [])
      .then((generatedFrames) => isCurrent && setFrames(generatedFrames));
    return () => {
      isCurrent = false;
    };
  }, [localMediaStore, uri, startMs, endMs, frameCount]);
  return frames;
}
