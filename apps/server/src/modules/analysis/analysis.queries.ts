import type { Analysis, AnalysisResult, CreateAnalysisInput } from '@riffcue/contracts';

import type { Queryable } from '../../infra/database/database';

export interface AnalysisTask {
  id: string;
  ownerId: string;
  request: CreateAnalysisInput;
}

export async function insertAnalysis(
  queryable: Queryable,
  { id, ownerId, request }: AnalysisTask,
  expiresAt: Date,
): Promise<void> {
  const { source } = request;
  const [uploadId, postId] = 'postId' in source ? [null, source.postId] : [source.uploadId, null];
  await queryable.query(
    `INSERT INTO analyses (id, owner_id, upload_id, post_id, request, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [id, ownerId, uploadId, postId, request, expiresAt],
  );
}

export async function selectAnalysis(
  queryable: Queryable,
  ownerId: string,
  analysisId: string,
): Promise<Analysis | undefined> {
  const { rows } = await queryable.query<Analysis>(
    'SELECT id, status, result FROM analyses WHERE id = $1 AND owner_id = $2',
    [analysisId, ownerId],
  );
  return rows[0];
}

/** Returns undefined, and changes nothing, when the analysis was deleted or has ended. */
export async function updateUnfinishedAnalysis(
  queryable: Queryable,
  analysisId: string,
  status: Analysis['status'],
  result: AnalysisResult | null = null,
): Promise<AnalysisTask | undefined> {
  const { rows } = await queryable.query<AnalysisTask>(
    `UPDATE analyses SET status = $2, result = $3
     WHERE id = $1 AND status IN ('queued', 'decoding', 'analyzing')
     RETURNING id, owner_id AS "ownerId", request`,
    [analysisId, status, result],
  );
  return rows[0];
}

/** Returns whether a row was deleted. */
export async function deleteAnalysisRow(
  queryable: Queryable,
  ownerId: string,
  analysisId: string,
): Promise<boolean> {
  const { rowCount } = await queryable.query(
    'DELETE FROM analyses WHERE id = $1 AND owner_id = $2',
    [analysisId, ownerId],
  );
  return rowCount === 1;
}
