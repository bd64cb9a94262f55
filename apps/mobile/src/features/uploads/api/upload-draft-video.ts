import { callApi, hasErrorCode } from '@/api';
import { type PostDraft, updateDraft } from '@/features/drafts';

import { type TransferOptions, transferVideo } from './tus-client';

/** Uploads the video of the current draft without creating a post, and returns the uploadId. */
export async function uploadDraftVideo(
  { video, upload: startedUpload }: Pick<PostDraft, 'video' | 'upload'>,
  options: TransferOptions,
): Promise<string> {
  const upload =
    startedUpload ??
    (await callApi('createUpload', { body: { fileSizeBytes: video.fileSizeBytes } }));
  updateDraft((draft) => (draft.video.id === video.id ? { upload } : {}));
  try {
    await transferVideo(video, upload.uploadUrl, options);
    return upload.uploadId;
  } catch (error) {
    if (!startedUpload || !hasErrorCode(error, 'not_found')) throw error;
    return uploadDraftVideo({ video, upload: null }, options);
  }
}

/** Frees the private upload of a draft. The server expires it if this request fails. */
export function deleteDraftUpload({ upload }: PostDraft): void {
  if (upload) callApi('deleteUpload', { params: { id: upload.uploadId } }).catch(() => undefined);
}
