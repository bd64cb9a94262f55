import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { LocalMediaStore } from '../local-media-store';
import { deleteIfExists, getRemainderFile, getVideoDirectory, getVideoFile } from './video-files';
import { generateFrames, readDurationMs } from './video-inspection';

export function createNativeLocalMediaStore(): LocalMediaStore {
  return {
    readSizeBytes: async (uri) => new File(uri).size,
    readDurationMs,
    generateFrames,

    async storeVideo(temporaryUri) {
      const source = new File(temporaryUri);
      // AVFoundation selects the container format by file extension.
      const videoId = randomUUID() + (source.extension || '.mp4');
      getVideoDirectory().create({ idempotent: true });
      // A file outside the app's cache is the user's original, which must stay where it is.
      if (source.uri.startsWith(Paths.cache.uri)) await source.move(getVideoFile(videoId));
      else await source.copy(getVideoFile(videoId));
      return videoId;
    },

    getVideoUri: async (videoId) => getVideoFile(videoId).uri,

    async saveToLibrary(videoId) {
      const isWriteOnly = true;
      const { granted } = await requestPermissionsAsync(isWriteOnly, []);
      if (granted) await Asset.create(getVideoFile(videoId).uri);
      return granted;
    },

    async deleteVideo(videoId) {
      deleteIfExists(getVideoFile(videoId));
      deleteIfExists(getRemainderFile(videoId));
    },

    deleteAllVideos: async () => deleteIfExists(getVideoDirectory()),
  };
}
