import { clear, del, set } from 'idb-keyval';

import type { LocalMediaStore } from '@/services/local-media-store';

import { readVideoBlob, videoBlobStore } from './video-blobs';
import { generateFrames, readDurationMs } from './video-inspection';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function createBrowserLocalMediaStore(): LocalMediaStore {
  const uriByVideoId = new Map<string, string>();

  async function getVideoUri(videoId: string): Promise<string> {
    const uri = uriByVideoId.get(videoId) ?? URL.createObjectURL(await readVideoBlob(videoId));
    uriByVideoId.set(videoId, uri);
    return uri;
  }

  return {
    readSizeBytes: async (uri) => (await fetchBlob(uri)).size,
    readDurationMs,
    generateFrames,
    getVideoUri,

    async storeVideo(temporaryUri) {
      const videoId = crypto.randomUUID();
      await set(videoId, await fetchBlob(temporaryUri), videoBlobStore);
      URL.revokeObjectURL(temporaryUri);
      return videoId;
    },

    async saveToLibrary(videoId) {
      const href = await getVideoUri(videoId);
      Object.assign(document.createElement('a'), { href, download: 'riffcue' }).click();
      return true;
    },

    deleteVideo: (videoId) => del(videoId, videoBlobStore),
    deleteAllVideos: () => clear(videoBlobStore),
  };
}
