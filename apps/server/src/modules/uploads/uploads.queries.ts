import type { Queryable } from '../../infra/database/database';

const LOCK_RELEASE_CHANNEL = 'upload_lock_release';

export interface UploadRow {
  id: string;
  ownerId: string;
  fileSizeBytes: number;
  receivedBytes: number;
  isComplete: boolean;
  /** False once the file has been deleted from storage. */
  hasFile: boolean;
}

const UPLOAD_COLUMNS = `id, owner_id AS "ownerId", file_size_bytes AS "fileSizeBytes",
  received_bytes AS "receivedBytes", received_bytes = file_size_bytes AS "isComplete",
  expires_at IS NOT NULL AS "hasFile"`;

export async function selectUpload(
  queryable: Queryable,
  uploadId: string,
): Promise<UploadRow | undefined> {
  const { rows } = await queryable.query<UploadRow>(
    `SELECT ${UPLOAD_COLUMNS} FROM uploads WHERE id = $1`,
    [uploadId],
  );
  return rows[0];
}

/** A transaction that changes both an upload and its post locks the upload first. */
export async function lockUpload(
  transaction: Queryable,
  uploadId: string,
): Promise<UploadRow | undefined> {
  const { rows } = await transaction.query<UploadRow>(
    `SELECT ${UPLOAD_COLUMNS} FROM uploads WHERE id = $1 FOR NO KEY UPDATE`,
    [uploadId],
  );
  return rows[0];
}

/** Skips the file of a post that waits for a worker, however long the workers were stopped. */
export async function lockNextExpiredUpload(
  transaction: Queryable,
  now: Date,
): Promise<UploadRow | undefined> {
  const { rows } = await transaction.query<UploadRow>(
    `SELECT ${UPLOAD_COLUMNS} FROM uploads
     WHERE expires_at <= $1
       AND NOT EXISTS (SELECT FROM posts WHERE upload_id = uploads.id AND status = 'processing')
     ORDER BY expires_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`,
    [now],
  );
  return rows[0];
}

/** Inserts nothing, and returns undefined, when the owner already has maxFileCount files. */
export async function insertUpload(
  transaction: Queryable,
  upload: { ownerId: string; fileSizeBytes: number; expiresAt: Date },
  maxFileCount: number,
): Promise<UploadRow | undefined> {
  const { rows } = await transaction.query<UploadRow>(
    `INSERT INTO uploads (owner_id, file_size_bytes, expires_at)
     SELECT $1, $2, $3
     WHERE (SELECT count(*) FROM uploads WHERE owner_id = $1 AND expires_at IS NOT NULL) < $4
     RETURNING ${UPLOAD_COLUMNS}`,
    [upload.ownerId, upload.fileSizeBytes, upload.expiresAt, maxFileCount],
  );
  return rows[0];
}

/** Returns undefined when the file was deleted or another request has moved the offset. */
export async function advanceUploadOffset(
  transaction: Queryable,
  upload: UploadRow,
  receivedBytes: number,
  expiresAt: Date,
): Promise<UploadRow | undefined> {
  const { rows } = await transaction.query<UploadRow>(
    `UPDATE uploads SET received_bytes = $3, expires_at = $4
     WHERE id = $1 AND received_bytes = $2 AND expires_at IS NOT NULL
     RETURNING ${UPLOAD_COLUMNS}`,
    [upload.id, upload.receivedBytes, receivedBytes, expiresAt],
  );
  return rows[0];
}

export async function updateUploadExpiry(
  transaction: Queryable,
  uploadId: string,
  expiresAt: Date | null,
): Promise<void> {
  await transaction.query(
    'UPDATE uploads SET expires_at = $2 WHERE id = $1 AND expires_at IS NOT NULL',
    [uploadId, expiresAt],
  );
}

export async function isUploadAttached(transaction: Queryable, uploadId: string): Promise<boolean> {
  const { rowCount } = await transaction.query('SELECT FROM posts WHERE upload_id = $1', [
    uploadId,
  ]);
  return rowCount === 1;
}

export async function deleteUploadRow(transaction: Queryable, uploadId: string): Promise<void> {
  await transaction.query('DELETE FROM uploads WHERE id = $1', [uploadId]);
}

export async function tryAdvisoryLock(connection: Queryable, uploadId: string): Promise<boolean> {
  const { rowCount } = await connection.query(
    `SELECT WHERE pg_try_advisory_lock(hashtextextended('upload:' || $1, 0))`,
    [uploadId],
  );
  return rowCount === 1;
}

export async function releaseAdvisoryLock(connection: Queryable, uploadId: string): Promise<void> {
  await connection.query(`SELECT pg_advisory_unlock(hashtextextended('upload:' || $1, 0))`, [
    uploadId,
  ]);
}

export async function listenForReleaseRequests(connection: Queryable): Promise<void> {
  await connection.query(`LISTEN ${LOCK_RELEASE_CHANNEL}`);
}

export async function sendReleaseRequest(connection: Queryable, uploadId: string): Promise<void> {
  await connection.query('SELECT pg_notify($1, $2)', [LOCK_RELEASE_CHANNEL, uploadId]);
}
