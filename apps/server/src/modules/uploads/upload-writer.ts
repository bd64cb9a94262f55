import { buffer as readToBuffer } from 'node:stream/consumers';

import { CHUNK_SIZE_BYTES, getChunkKey } from './upload-chunks';
import { advanceUploadOffset, selectUpload, type UploadRow } from './uploads.queries';
import { computeUploadExpiry, type UploadListener } from './uploads.service';
import { ApiError, createNotFoundError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import { getUploadPrefix, readRequiredObject } from '../../infra/storage';

/** A request body that pauses this long has its buffered bytes stored. */
const IDLE_FLUSH_TIMEOUT_MS = 500;

async function isSettledWithin(promise: Promise<unknown>, timeoutMs: number): Promise<boolean> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<boolean>(
    (resolve) => (timer = setTimeout(() => resolve(false), timeoutMs)),
  );
  try {
    return await Promise.race([promise.then(() => true), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Returns a buffer of CHUNK_SIZE_BYTES that starts with the upload's unfinished last chunk. */
async function loadChunkBuffer({ storage }: ServerContext, upload: UploadRow): Promise<Buffer> {
  const chunkBuffer = Buffer.alloc(CHUNK_SIZE_BYTES);
  if (upload.receivedBytes % CHUNK_SIZE_BYTES > 0) {
    const content = await readRequiredObject(storage, getChunkKey(upload, upload.receivedBytes));
    (await readToBuffer(content)).copy(chunkBuffer);
  }
  return chunkBuffer;
}

/**
 * Stores the chunk that ends at endOffset, then advances the offset. The last offset commits with
 * the listener's work, so no crash leaves a complete upload whose post is never processed.
 */
async function commitChunk(
  context: ServerContext,
  listener: UploadListener,
  upload: UploadRow,
  chunk: Buffer,
  endOffset: number,
): Promise<UploadRow> {
  const { storage, database } = context;
  await storage.writeObject(getChunkKey(upload, endOffset), chunk);
  const advancedUpload = await database.runTransaction(async (transaction) => {
    const row = await advanceUploadOffset(
      transaction,
      upload,
      endOffset,
      computeUploadExpiry(context),
    );
    if (row?.isComplete) await listener.onUploadCompleted(transaction, row);
    return row;
  });

  if (!advancedUpload) {
    if ((await selectUpload(database.read, upload.id))?.hasFile) {
      throw new ApiError(
        'invalid_state',
        `Another request moved the offset of upload ${upload.id}`,
      );
    }
    await storage.deletePrefix(getUploadPrefix(upload.ownerId, upload.id));
    throw createNotFoundError('Upload', upload.id);
  }
  if (upload.receivedBytes % CHUNK_SIZE_BYTES > 0) {
    await storage.deleteObject(getChunkKey(upload, upload.receivedBytes));
  }
  return advancedUpload;
}

/** Appends body to the upload through one buffer of CHUNK_SIZE_BYTES. Resolves to the new offset. */
export async function appendToUpload(
  context: ServerContext,
  listener: UploadListener,
  initialUpload: UploadRow,
  body: AsyncIterable<Buffer>,
): Promise<number> {
  const chunkBuffer = await loadChunkBuffer(context, initialUpload);
  const pieces = body[Symbol.asyncIterator]();
  let upload = initialUpload;
  let offset = upload.receivedBytes;

  async function flushChunk(): Promise<void> {
    if (offset === upload.receivedBytes) return;
    const chunk = chunkBuffer.subarray(0, offset % CHUNK_SIZE_BYTES || CHUNK_SIZE_BYTES);
    upload = await commitChunk(context, listener, upload, chunk, offset);
  }

  async function readPiece(): Promise<Buffer | undefined> {
    const result = pieces.next();
    if (!(await isSettledWithin(result, IDLE_FLUSH_TIMEOUT_MS))) await flushChunk();
    return (await result).value;
  }

  for (let piece = await readPiece(); piece; piece = await readPiece()) {
    while (piece.length > 0) {
      const copiedBytes = piece.copy(chunkBuffer, offset % CHUNK_SIZE_BYTES);
      piece = piece.subarray(copiedBytes);
      offset += copiedBytes;
      if (offset % CHUNK_SIZE_BYTES === 0) await flushChunk();
    }
  }
  await flushChunk();
  return offset;
}
