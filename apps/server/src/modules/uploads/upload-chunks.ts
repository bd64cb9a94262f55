import path from 'node:path';

import type { UploadRow } from './uploads.queries';
import type { ServerContext } from '../../infra/context';
import { downloadObject, getUploadPrefix } from '../../infra/storage';

/** An upload is stored as objects of this size. Only the last one is shorter. */
export const CHUNK_SIZE_BYTES = 1024 * 1024;
const DOWNLOAD_CONCURRENCY = 8;

/** A chunk is named by its end, so extending the last one never overwrites acknowledged bytes. */
export function getChunkKey(upload: UploadRow, endOffset: number): string {
  return `${getUploadPrefix(upload.ownerId, upload.id)}/${endOffset}`;
}

/** Joins the chunks of a complete upload into a file in directory. Resolves to the file's path. */
export async function downloadUpload(
  { storage }: ServerContext,
  upload: UploadRow,
  directory: string,
): Promise<string> {
  const filePath = path.join(directory, 'source');
  let nextOffset = 0;

  async function downloadRemainingChunks(): Promise<void> {
    while (nextOffset < upload.fileSizeBytes) {
      const startOffset = nextOffset;
      nextOffset = Math.min(startOffset + CHUNK_SIZE_BYTES, upload.fileSizeBytes);
      await downloadObject(storage, getChunkKey(upload, nextOffset), filePath, startOffset);
    }
  }

  const downloads = Array.from({ length: DOWNLOAD_CONCURRENCY }, downloadRemainingChunks);
  // Nothing may still be writing when a failure makes the caller remove directory.
  await Promise.allSettled(downloads);
  await Promise.all(downloads);
  return filePath;
}
