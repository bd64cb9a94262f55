import type { Readable } from 'node:stream';

import { HTTP_STATUS_BY_ERROR_CODE } from '@riffcue/contracts';
import { DataStore, ERRORS, type Locker, Server, Upload } from '@tus/server';

import { appendToUpload } from './upload-writer';
import { selectUpload, type UploadRow } from './uploads.queries';
import { type UploadListener, UPLOADS_PATH } from './uploads.service';
import { createNotFoundError, toApiError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';

/** How long a request may go on writing after another one asks for its lock. */
const LOCK_DRAIN_TIMEOUT_MS = 200;

/**
 * Keeps the offset in PostgreSQL and the bytes in ObjectStorage. Unlike tus's own stores, it
 * completes an upload in a transaction, and never reports a storage fault as a missing upload.
 */
class ChunkedUploadStore extends DataStore {
  constructor(
    private readonly context: ServerContext,
    private readonly listener: UploadListener,
  ) {
    super();
  }

  private async loadUpload(uploadId: string): Promise<UploadRow> {
    const upload = await selectUpload(this.context.database.read, uploadId);
    if (!upload) throw createNotFoundError('Upload', uploadId);
    // A complete upload still reports its offset, so a client that missed the last response stops.
    if (!upload.hasFile && !upload.isComplete) throw ERRORS.FILE_NO_LONGER_EXISTS;
    return upload;
  }

  override async getUpload(uploadId: string): Promise<Upload> {
    const { fileSizeBytes, receivedBytes } = await this.loadUpload(uploadId);
    return new Upload({ id: uploadId, size: fileSizeBytes, offset: receivedBytes });
  }

  override async write(body: Readable, uploadId: string, offset: number): Promise<number> {
    const upload = await this.loadUpload(uploadId);
    if (upload.receivedBytes !== offset) throw ERRORS.INVALID_OFFSET;
    return upload.isComplete ? offset : appendToUpload(this.context, this.listener, upload, body);
  }
}

export function createTusServer(
  context: ServerContext,
  listener: UploadListener,
  locker: Locker,
): Server {
  return new Server({
    path: UPLOADS_PATH,
    datastore: new ChunkedUploadStore(context, listener),
    locker,
    lockDrainTimeout: LOCK_DRAIN_TIMEOUT_MS,
    // The app's CORS middleware decides which origins are allowed.
    allowedOrigins: () => false,
    onResponseError(_request, error) {
      // Protocol errors are plain objects that carry their own status.
      if (!(error instanceof Error) || 'status_code' in error) return undefined;
      const apiError = toApiError(error);
      const status = HTTP_STATUS_BY_ERROR_CODE[apiError.code];
      if (status >= 500) context.logger.error({ error }, 'Upload request failed');
      return { status_code: status, body: JSON.stringify(apiError.toResponse()) };
    },
  });
}
