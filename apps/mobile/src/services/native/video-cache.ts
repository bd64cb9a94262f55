import { clearVideoCacheAsync, setVideoCacheSizeAsync } from 'expo-video';

import type { VideoCache } from '../video-cache';

const MAX_CACHE_SIZE_BYTES = 500 * 1024 * 1024;

/** Call at start-up: the size can be set only while no video player exists. */
export function createNativeVideoCache(): VideoCache {
  void setVideoCacheSizeAsync(MAX_CACHE_SIZE_BYTES);
  return { clear: clearVideoCacheAsync };
}
