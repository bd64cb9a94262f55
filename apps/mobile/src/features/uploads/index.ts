export { uploadDraftVideo } from './api/upload-draft-video';
export { confirmDraftReplacement } from './components/confirm-draft-replacement';
export { UnpublishedPostActions } from './components/UnpublishedPostActions';
export { UploadStatusCards } from './components/UploadStatusCards';
export { usePostsWithJobStatus } from './hooks/usePostsWithJobStatus';
export { startUploadQueue } from './queue/start-upload-queue';
export { discardPostJob, publishDraft, replaceDraft } from './queue/upload-queue';
