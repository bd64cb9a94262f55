export { createMediaUrlSigner, type MediaUrlSigner } from './media-url-signer';
export { type ObjectStorage, StorageUnavailableError } from './object-storage';
export { getAvatarPrefix, getPostPrefix, getUploadPrefix, getUserPrefix } from './storage-keys';
export { createObjectStorage, storageUrlSchema } from './storage-url';
