import { createVideoPlayer, type SourceLoadEventPayload, type VideoPlayer } from 'expo-video';

import type { VideoFrame } from '../local-media-store';

const LOAD_TIMEOUT_MS = 20_000;

/** Loads uri in a temporary player, which is released once `inspect` has settled. */
async function inspectVideo<Result>(
  uri: string,
  inspect: (player: VideoPlayer, source: SourceLoadEventPayload) => Result | Promise<Result>,
): Promise<Result> {
  const player = createVideoPlayer(null);
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const source = await new Promise<SourceLoadEventPayload>((resolve, reject) => {
      timer = setTimeout(
        () => reject(new Error(`${uri} did not load within ${LOAD_TIMEOUT_MS} ms`)),
        LOAD_TIMEOUT_MS,
      );
      player.addListener('sourceLoad', (event) => event.videoSource && resolve(event));
      player.addListener('statusChange', ({ error }) => error && reject(new Error(error.message)));
      player.replaceAsync(uri).catch(reject);
    });
    return await inspect(player, source);
  } finally {
    clearTimeout(timer);
    player.release();
  }
}

export function readDurationMs(uri: string): Promise<number> {
  return inspectVideo(uri, (_player, source) => Math.round(source.duration * 1000));
}

export function generateFrames(
  uri: string,
  timesMs: number[],
  heightPx: number,
): Promise<VideoFrame[]> {
  const timesSeconds = timesMs.map((timeMs) => timeMs / 1000);
  return inspectVideo(uri, (player) =>
    player.generateThumbnailsAsync(timesSeconds, { maxHeight: heightPx, maxWidth: 2 * heightPx }),
  );
}
