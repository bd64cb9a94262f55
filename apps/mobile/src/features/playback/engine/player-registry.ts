import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { registerAccountData } from '@/features/session';
import { getServices } from '@/services';

/** Bounds what a preloading player downloads before it is watched. */
const FORWARD_BUFFER_SECONDS = 10;

let playerCount = 0;
let isCacheClearPending = false;

/** Android refuses to clear the cache while a player exists. */
async function clearCacheWhenIdle(): Promise<void> {
  if (!isCacheClearPending || playerCount > 0) return;
  isCacheClearPending = false;
  await getServices().videoCache.clear();
}

registerAccountData({
  clear() {
    isCacheClearPending = true;
    return clearCacheWhenIdle();
  },
});

export function createPlayer(source: string | number, preservesPitch: boolean): VideoPlayer {
  const player = createVideoPlayer(
    typeof source === 'string' ? { uri: source, useCaching: /^https?:/.test(source) } : source,
  );
  playerCount += 1;
  player.preservesPitch = preservesPitch;
  player.keepScreenOnWhilePlaying = true;
  // Takes the audio focus only while audible. The session category ignores the silent switch.
  player.audioMixingMode = 'auto';
  player.bufferOptions = { preferredForwardBufferDuration: FORWARD_BUFFER_SECONDS };
  return player;
}

export async function releasePlayer(player: VideoPlayer): Promise<void> {
  try {
    // Unloading frees the decoder and ends the download without waiting for garbage collection.
    await player.replaceAsync(null);
  } finally {
    player.release();
    playerCount -= 1;
  }
  await clearCacheWhenIdle();
}
