import { createStore, get } from 'idb-keyval';

export const videoBlobStore = createStore('riffcue-videos', 'videos');

export async function readVideoBlob(videoId: string): Promise<Blob> {
  const blob = await get<Blob>(videoId, videoBlobStore);
  if (!blob) throw new Error(`videoId ${videoId} is not in IndexedDB`);
  return blob;
}
