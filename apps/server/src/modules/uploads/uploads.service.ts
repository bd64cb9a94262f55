import {
  deleteUploadRow,
  insertUpload,
  isUploadAttached,
  lockNextExpiredUpload,
  lockUpload,
  selectUpload,
  updateUploadExpiry,
  type UploadRow,
} from './uploads.queries';
import { ApiError, createNotFoundError } from '../../infra/api-error';
import { addMilliseconds, DAY_MS } from '../../infra/clock';
import type { ServerContext } from '../../infra/context';
import type { Queryable } from '../../infra/database/database';
import { acquireTransactionLock } from '../../infra/database/database.queries';
import { processBatches } from '../../infra/jobs/process-batches';
import { enqueueStorageDeletion, getUploadPrefix } from '../../infra/storage';

export const UPLOADS_PATH = '/uploads';
const UPLOAD_IDLE_TIMEOUT_MS = DAY_MS;
/** Counts a user's original files in storage: uploads in progress and those not yet published. */
const MAX_UNFINISHED_UPLOAD_COUNT = 20;

/** Each method runs in the transaction that changes the upload. */
export interface UploadListener {
  onUploadCompleted(transaction: Queryable, upload: UploadRow): Promise<void>;
  onUploadExpired(transaction: Queryable, upload: UploadRow): Promise<void>;
}

export function getUploadUrl({ config }: ServerContext, uploadId: string): string {
  return `${config.publicUrl}${UPLOADS_PATH}/${uploadId}`;
}

export function computeUploadExpiry({ clock }: ServerContext): Date {
  return addMilliseconds(clock.now(), UPLOAD_IDLE_TIMEOUT_MS);
}

export async function createUpload(
  context: ServerContext,
  transaction: Queryable,
  ownerId: string,
  fileSizeBytes: number,
): Promise<UploadRow> {
  await acquireTransactionLock(transaction, `create_upload:${ownerId}`);
  const values = { ownerId, fileSizeBytes, expiresAt: computeUploadExpiry(context) };
  const upload = await insertUpload(transaction, values, MAX_UNFINISHED_UPLOAD_COUNT);
  if (upload) return upload;
  throw new ApiError(
    'too_many_uploads',
    `User ${ownerId} has MAX_UNFINISHED_UPLOAD_COUNT (${MAX_UNFINISHED_UPLOAD_COUNT}) uploads`,
  );
}

/** Throws not_found unless ownerId owns the file, and invalid_state while bytes are missing. */
export async function loadCompleteUpload(
  { database }: ServerContext,
  ownerId: string,
  uploadId: string,
): Promise<UploadRow> {
  const upload = await selectUpload(database.read, uploadId);
  if (upload?.ownerId !== ownerId || !upload.hasFile) throw createNotFoundError('Upload', uploadId);
  if (upload.isComplete) return upload;
  const message = `Upload ${uploadId} has ${upload.receivedBytes} of ${upload.fileSizeBytes} bytes`;
  throw new ApiError('invalid_state', message);
}

/** Throws not_found unless ownerId owns the file, and invalid_state when a post uses it. */
export async function lockUnattachedUpload(
  transaction: Queryable,
  ownerId: string,
  uploadId: string,
): Promise<UploadRow> {
  const upload = await lockUpload(transaction, uploadId);
  if (upload?.ownerId !== ownerId || !upload.hasFile) throw createNotFoundError('Upload', uploadId);
  if (await isUploadAttached(transaction, uploadId)) {
    throw new ApiError('invalid_state', `Upload ${uploadId} belongs to a post`);
  }
  return upload;
}

export function postponeUploadExpiry(
  context: ServerContext,
  transaction: Queryable,
  uploadId: string,
): Promise<void> {
  return updateUploadExpiry(transaction, uploadId, computeUploadExpiry(context));
}

/** Deletes a locked upload's file. Its row is kept while a post refers to it. */
export async function releaseUpload(transaction: Queryable, upload: UploadRow): Promise<void> {
  if (await isUploadAttached(transaction, upload.id)) {
    await updateUploadExpiry(transaction, upload.id, null);
  } else {
    await deleteUploadRow(transaction, upload.id);
  }
  if (upload.hasFile) {
    await enqueueStorageDeletion(transaction, getUploadPrefix(upload.ownerId, upload.id));
  }
}

export function deleteUpload(
  { database }: ServerContext,
  ownerId: string,
  uploadId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) =>
    releaseUpload(transaction, await lockUnattachedUpload(transaction, ownerId, uploadId)),
  );
}

export async function expireUploads(
  { database, clock }: ServerContext,
  listener: UploadListener,
): Promise<void> {
  async function expireNextUpload(transaction: Queryable): Promise<boolean> {
    const upload = await lockNextExpiredUpload(transaction, clock.now());
    if (!upload) return false;
    await listener.onUploadExpired(transaction, upload);
    await releaseUpload(transaction, upload);
    return true;
  }

  await processBatches(() => database.runTransaction(expireNextUpload));
}
