import { type File, FileMode } from 'expo-file-system';

import { waitForDelay } from '@/lib/delay';

import type { UploadTransport } from '../upload-transport';
import { deleteIfExists, getRemainderFile, getVideoFile } from './video-files';

const COPY_CHUNK_SIZE_BYTES = 1024 * 1024;

async function copyFromOffset(source: File, destination: File, offsetBytes: number): Promise<void> {
  destination.create({ overwrite: true });
  const reader = source.open(FileMode.ReadOnly);
  const writer = destination.open(FileMode.WriteOnly);
  try {
    reader.offset = offsetBytes;
    for (
      let remainingBytes = source.size - offsetBytes;
      remainingBytes > 0;
      remainingBytes -= COPY_CHUNK_SIZE_BYTES
    ) {
      writer.writeBytes(reader.readBytes(Math.min(remainingBytes, COPY_CHUNK_SIZE_BYTES)));
      // File handles are synchronous, so the copy yields to touches and renders between chunks.
      await waitForDelay(0);
    }
  } finally {
    reader.close();
    writer.close();
  }
}

/** expo-file-system sends whole files only, so a resumed upload sends a copy of the remainder. */
export function createNativeUploadTransport(): UploadTransport {
  return {
    async sendVideo({ url, headers, videoId, offsetBytes, signal, onProgress }) {
      const videoFile = getVideoFile(videoId);
      const remainderFile = getRemainderFile(videoId);
      const isResumed = offsetBytes > 0;
      try {
        if (isResumed) await copyFromOffset(videoFile, remainderFile, offsetBytes);
        const { status } = await (isResumed ? remainderFile : videoFile).upload(url, {
          httpMethod: 'PATCH',
          sessionType: 'background',
          headers,
          signal,
          onProgress: ({ bytesSent }) => onProgress(bytesSent),
        });
        return status;
      } finally {
        deleteIfExists(remainderFile);
      }
    },
  };
}
