import { MIN_DURATION_MS, type PostFailureCode } from '@riffcue/contracts';

import { getErrorMessage, hasErrorCode } from '@/api';

import type { UploadFailure } from './upload-job';

const MESSAGE_BY_FAILURE_CODE: Record<PostFailureCode, string> = {
  not_a_video: 'This file isn’t a video.',
  no_video_track: 'This file has sound but no picture.',
  unsupported_codec: 'We can’t read this video’s format.',
  truncated: 'This video is damaged or cut off.',
  too_short: `This clip is shorter than ${MIN_DURATION_MS / 1000} seconds.`,
  too_many_pixels: 'This video’s resolution is too high. Use 4K or lower.',
  too_many_streams: 'This file has too many tracks. Export it as a plain video.',
  upload_expired: 'The upload was left unfinished for too long.',
  processing_failed: 'Something went wrong on our side.',
};

/** The LocalMediaStore no longer has the whole file of a video. */
export class MissingVideoError extends Error {}

export function getPostFailure(failureCode: PostFailureCode): UploadFailure {
  return {
    message: MESSAGE_BY_FAILURE_CODE[failureCode],
    recovery: failureCode === 'processing_failed' ? 'retry' : 'replace_video',
  };
}

export function getRequestFailure(error: unknown): UploadFailure {
  if (error instanceof MissingVideoError) {
    return { message: 'The clip is no longer on this phone.', recovery: 'replace_video' };
  }
  return {
    message: getErrorMessage(error),
    recovery: hasErrorCode(error, 'validation_failed', 'payload_too_large')
      ? 'edit_draft'
      : 'retry',
  };
}
