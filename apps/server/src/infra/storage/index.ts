export { downloadObject, readRequiredObject } from './download-object';
export { createMediaUrlSigner, MEDIA_PATH, type MediaUrlSigner } from './media-url-signer';
export type { ByteRange, ObjectStorage } from './object-storage';
export { createS3Client } from './s3-storage';
export {
  cancelOrphanDeletion,
  createStorageDeletionHandler,
  enqueueStorageDeletion,
  scheduleOrphanDeletion,
} from './storage-deletion';
export { getAvatarPrefix, getPostPrefix, getUploadPrefix, getUserPrefix } from './storage-keys';
export { createObjectStorage, storageUrlSchema } from './storage-url';
