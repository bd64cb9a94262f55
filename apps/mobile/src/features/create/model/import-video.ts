import { fileSizeSchema, MIN_DURATION_MS, getDurationError } from '@riffcue/contracts';

import type { LocalVideo } from '@/features/drafts';
import { getServices } from '@/services';

/** A file that cannot be posted. The message is user-facing. */
export class VideoRejectedError extends Error {}

/** Validates a recorded or picked file and moves it to durable storage. */
export async function importVideo(temporaryUri: string, isRecording: boolean): Promise<LocalVideo> {
  const { localMediaStore } = getServices();

  const fileSizeBytes = await localMediaStore.readSizeBytes(temporaryUri);
  const sizeError = fileSizeSchema.safeParse(fileSizeBytes).error?.issues[0]?.message;
  if (sizeError) throw new VideoRejectedError(`${sizeError}. Pick another video.`);

  const durationMs = await localMediaStore.readDurationMs(temporaryUri).catch(() => NaN);
  if (!Number.isFinite(durationMs)) {
    throw new VideoRejectedError('We can’t play this file. Pick an MP4 or MOV video.');
  }
  if (durationMs < MIN_DURATION_MS) {
    throw new VideoRejectedError(`${getDurationError(durationMs)}. This clip is too short.`);
  }

  const id = await localMediaStore.storeVideo(temporaryUri);
  return { id, fileSizeBytes, durationMs, isRecording };
}
