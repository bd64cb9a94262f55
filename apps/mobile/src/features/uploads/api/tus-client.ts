import { REQUEST_TIMEOUT_MS } from '@riffcue/contracts';
import axios from 'axios';

import { ApiError, getAuthToken, probeServer } from '@/api';
import type { LocalVideo } from '@/features/drafts';
import { getServices } from '@/services';

import { MissingVideoError } from '../model/upload-failures';

export interface TransferOptions {
  signal: AbortSignal;
  /** Receives the share of the file that the server has, from 0 to 1. */
  onProgress: (progress: number) => void;
}

function assertSuccessStatus(status: number, method: string): void {
  if (status < 300) return;
  const message = `${method} on uploadUrl returned status ${status}`;
  if (status === 404 || status === 410) throw new ApiError('not_found', message);
  throw new ApiError(status === 413 ? 'payload_too_large' : 'service_unavailable', message);
}

function buildHeaders(): Record<string, string> {
  return { Authorization: `Bearer ${getAuthToken()}`, 'Tus-Resumable': '1.0.0' };
}

async function readOffsetBytes(uploadUrl: string, signal: AbortSignal): Promise<number> {
  const response = await axios.head(uploadUrl, {
    headers: buildHeaders(),
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  assertSuccessStatus(response.status, 'HEAD');
  return Number(response.headers['upload-offset']);
}

async function assertVideoIsStored({ id, fileSizeBytes }: LocalVideo): Promise<void> {
  const { localMediaStore } = getServices();
  const sizeBytes = await localMediaStore
    .getVideoUri(id)
    .then(localMediaStore.readSizeBytes)
    .catch(() => 0);
  if (sizeBytes !== fileSizeBytes) {
    throw new MissingVideoError(`Video ${id} has ${sizeBytes} of fileSizeBytes (${fileSizeBytes})`);
  }
}

/**
 * Sends the bytes of video that the server lacks, by tus 1.0. Rejects with an ApiError, whose code
 * is `not_found` for an expired upload, or a MissingVideoError, unless `signal` aborted it.
 */
export async function transferVideo(
  video: LocalVideo,
  uploadUrl: string,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  try {
    // A PATCH can succeed with only part of its body stored, so the offset decides completion.
    for (;;) {
      const offsetBytes = await readOffsetBytes(uploadUrl, signal);
      onProgress(offsetBytes / video.fileSizeBytes);
      if (offsetBytes === video.fileSizeBytes) return;

      const status = await getServices().uploadTransport.sendVideo({
        url: uploadUrl,
        headers: {
          ...buildHeaders(),
          'Content-Type': 'application/offset+octet-stream',
          'Upload-Offset': String(offsetBytes),
        },
        videoId: video.id,
        offsetBytes,
        signal,
        onProgress: (sentBytes) => onProgress((offsetBytes + sentBytes) / video.fileSizeBytes),
      });
      assertSuccessStatus(status, 'PATCH');
    }
  } catch (error) {
    if (error instanceof ApiError || signal.aborted) throw error;
    await assertVideoIsStored(video);
    await probeServer();
    throw new ApiError('network_error', `Transfer of video ${video.id} failed: ${String(error)}`);
  }
}
